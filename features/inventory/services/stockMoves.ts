import type { ServiceContext } from '@/shared/context/ServiceContext';
import type { AppendedRecord } from '@/shared/database/outbox';

import { insertPendingMoves, type LocalMove } from '../repositories/stockRepository';

/** Applies the stock effect of an outbox record to the local levels, in that record's transaction. */
export function applyLocalMoves({ database }: ServiceContext, record: AppendedRecord, moves: LocalMove[]): void {
  if (moves.length > 0) insertPendingMoves(database, record.sequenceNumber, moves);
}
