import { findMember, type Member } from '@/features/auth/repositories/memberRepository';
import type { Database } from '@/shared/database/database';
import { hasRole } from '@/shared/session/roles';
import { requireValue, RuleError } from '@/shared/utils/errors';

import { findOpenShift, type Shift } from '../repositories/shiftRepository';

export function canUseShift(member: Member, shift: Shift): boolean {
  return shift.cashierId === member.id || hasRole(member, 'manager');
}

/** Returns the open shift, provided that `memberId` is its cashier or a manager. */
export function getUsableShift(database: Database, memberId: string): Shift {
  const shift = findOpenShift(database);
  if (!shift) throw new RuleError('shifts.errors.notOpen', 'The device has no open shift');
  if (!canUseShift(requireValue(findMember(database, memberId), `member ${memberId}`), shift)) {
    throw new RuleError('shifts.errors.otherCashier', `shiftId=${shift.id} does not belong to memberId=${memberId}`);
  }
  return shift;
}
