import { z } from 'zod';

import type { ServiceContext } from '@/shared/context/ServiceContext';
import { runTransaction } from '@/shared/database/database';
import { type Actor, appendRecord } from '@/shared/database/outbox';
import { RuleError } from '@/shared/utils/errors';
import { nameField } from '@/shared/utils/fields';
import { encodeMoney } from '@/shared/utils/money';

import { type CashMovement, insertCashMovement } from '../repositories/cashMovementRepository';
import { getUsableShift } from './shiftAccess';

export const cashReasonSchema = z.object({ reason: nameField });

export function recordCashMovement(
  context: ServiceContext,
  actor: Actor,
  { direction, amount, reason }: Pick<CashMovement, 'direction' | 'amount' | 'reason'>
): void {
  const { database, platform } = context;
  if (amount <= 0) throw new RuleError('shifts.errors.amountRequired', `amount=${amount} is not positive`);
  runTransaction(database, () => {
    const id = platform.crypto.generateId();
    const shiftId = getUsableShift(database, actor.actorId).id;
    const { occurredAt } = appendRecord(context, actor, 'cash_movement', {
      id,
      shift_id: shiftId,
      direction,
      amount: encodeMoney(amount),
      reason,
    });
    insertCashMovement(database, { id, shiftId, direction, amount, reason, occurredAt });
  });
}
