import type { Schemas } from '@/shared/api/types';
import type { ServiceContext } from '@/shared/context/ServiceContext';
import type { Database } from '@/shared/database/database';
import { hasRole } from '@/shared/session/roles';
import { RuleError } from '@/shared/utils/errors';

import { findDevice } from '../repositories/deviceRepository';
import { listMembers, type Member } from '../repositories/memberRepository';
import { enrollUser, verifySignInCode } from './signIn';

/** A member who has signed in on this device. */
export type EnrolledMember = Pick<Member, 'id' | 'name' | 'role'> & { userId: string };

/** Returns the active members who may work in this device's branch. */
export function listBranchMembers(database: Database): Member[] {
  const device = findDevice(database);
  if (!device) return [];
  return listMembers(database).filter(
    member => member.status === 'active' && (hasRole(member, 'owner') || member.branchIds.includes(device.branchId))
  );
}

/** Deletes the login and PIN of each member who has been deactivated or removed from this device's branch. */
export async function removeRevokedLogins({ database, session }: ServiceContext): Promise<void> {
  const members = listBranchMembers(database);
  const revokedLogins = session.store
    .getState()
    .logins.filter(login => !members.some(({ id }) => id === login.memberId));
  await Promise.all(revokedLogins.map(login => session.removeLogin(login.userId)));
}

/** Signs a manager in by code, while the active member stays active. */
export async function enrollApprover(context: ServiceContext, body: Schemas['VerifyRequest']): Promise<EnrolledMember> {
  const user = await verifySignInCode(context, body);
  const { user_id: userId, membership } = user.account;
  if (!membership || !hasRole(membership.member, 'manager')) {
    throw new RuleError('auth.approval.notManager', `userId=${userId} is not an active manager or owner`);
  }
  await enrollUser(context, user);
  return { ...membership.member, userId };
}
