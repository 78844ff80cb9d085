import type { ServiceContext } from '@/shared/context/ServiceContext';
import { runTransaction } from '@/shared/database/database';
import { type Actor, appendRecord } from '@/shared/database/outbox';
import { RuleError } from '@/shared/utils/errors';
import { encodeMoney, type Halalas } from '@/shared/utils/money';

import { findOpenShift, insertShift } from '../repositories/shiftRepository';

export function openShift(context: ServiceContext, actor: Actor, openingCash: Halalas): void {
  const { database, platform } = context;
  runTransaction(database, () => {
    if (findOpenShift(database))
      throw new RuleError('shifts.errors.alreadyOpen', 'The device already has an open shift');
    const id = platform.crypto.generateId();
    const { occurredAt } = appendRecord(context, actor, 'shift_open', { id, opening_cash: encodeMoney(openingCash) });
    insertShift(database, { id, cashierId: actor.actorId, openedAt: occurredAt, openingCash });
  });
}
