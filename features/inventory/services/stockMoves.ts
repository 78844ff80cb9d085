import type { Schemas } from '@/shared/api/types';
import type { ServiceContext } from '@/shared/context/ServiceContext';
import type { AppendedRecord } from '@/shared/database/outbox';
import type { Halalas } from '@/shared/utils/money';
import type { Thousandths } from '@/shared/utils/quantity';

import { insertMoves, type NewMove } from '../repositories/moveRepository';
import { getStockLevels } from '../repositories/stockRepository';
import { projectLevels } from './levelProjection';
import { saveLevels } from './saveLevels';

export interface LocalMove extends Partial<Pick<NewMove, 'reason' | 'countedQuantity' | 'occurredAt'>> {
  productId: string;
  /** Negative when stock leaves the branch. */
  quantity: Thousandths;
  /** Defaults to a sale, or to a return if `quantity` is positive. */
  type?: Schemas['MoveType'];
  /** The total for `quantity`, with its sign. Without it, the move is valued at the average cost. */
  cost?: Halalas;
  /** The purchase id, by which a reversal finds its receipt. */
  referenceId?: string;
}

/** Applies the stock effect of an outbox record to the local levels, in that record's transaction. */
export function applyLocalMoves(context: ServiceContext, record: AppendedRecord, moves: LocalMove[]): void {
  if (moves.length === 0) return;
  const rows = moves.map((move): NewMove => ({
    ...record,
    ...move,
    type: move.type ?? (move.quantity > 0 ? 'return' : 'sale'),
  }));
  const levels = getStockLevels(
    context.database,
    moves.map(move => move.productId)
  );
  insertMoves(context.database, rows);
  saveLevels(context, levels, projectLevels(levels, rows));
}
