import { eq, lte, sql } from 'drizzle-orm';

import type { Schemas } from '@/shared/api/types';
import type { Database } from '@/shared/database/database';
import { pendingMoves, stockLevels } from '@/shared/database/schema/inventory';
import { decodeMoney } from '@/shared/utils/money';
import { decodeQuantity, type Thousandths } from '@/shared/utils/quantity';

export type StockLevel = typeof stockLevels.$inferSelect;

export interface LocalMove {
  productId: string;
  /** Negative when stock leaves the branch. */
  quantity: Thousandths;
}

export function getStockLevel(database: Database, productId: string): StockLevel {
  const level = database.select().from(stockLevels).where(eq(stockLevels.productId, productId)).get();
  return level ?? { productId, quantity: 0, serverQuantity: 0, averageCost: 0 };
}

export function insertPendingMoves(database: Database, sequenceNumber: number, moves: LocalMove[]): void {
  database
    .insert(pendingMoves)
    .values(moves.map(move => ({ ...move, sequenceNumber })))
    .run();
  database
    .insert(stockLevels)
    .values(moves)
    .onConflictDoUpdate({ target: stockLevels.productId, set: { quantity: sql`quantity + excluded.quantity` } })
    .run();
}

/** Deletes the moves that the server has processed, and returns their product ids. */
export function deletePendingMoves(database: Database, lastSequenceNumber: number): string[] {
  const moves = database
    .delete(pendingMoves)
    .where(lte(pendingMoves.sequenceNumber, lastSequenceNumber))
    .returning({ productId: pendingMoves.productId })
    .all();
  return moves.map(move => move.productId);
}

export function saveServerLevel(database: Database, level: Schemas['StockLevelResponse']): void {
  const values = { serverQuantity: decodeQuantity(level.quantity), averageCost: decodeMoney(level.average_cost) };
  database
    .insert(stockLevels)
    .values({ productId: level.product_id, quantity: values.serverQuantity, ...values })
    .onConflictDoUpdate({ target: stockLevels.productId, set: values })
    .run();
}

export function recomputeLevel(database: Database, productId: string): void {
  const pendingSum = sql`(select coalesce(sum(quantity), 0) from ${pendingMoves} where product_id = ${productId})`;
  database
    .update(stockLevels)
    .set({ quantity: sql`${stockLevels.serverQuantity} + ${pendingSum}` })
    .where(eq(stockLevels.productId, productId))
    .run();
}
