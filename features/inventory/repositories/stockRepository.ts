import { and, count, eq, inArray, isNotNull, lte, sql } from 'drizzle-orm';

import type { Database } from '@/shared/database/database';
import { products } from '@/shared/database/schema/catalog';
import { stockLevels } from '@/shared/database/schema/inventory';
import type { Thousandths } from '@/shared/utils/quantity';

export type StockLevel = typeof stockLevels.$inferSelect;

export function createEmptyLevel(productId: string): StockLevel {
  return {
    productId,
    quantity: 0,
    averageCost: 0,
    recentReceipts: [],
    movedAt: null,
    countedAt: null,
    hasPendingMoves: false,
    isAlerted: false,
  };
}

export function getStockLevel(database: Database, productId: string): StockLevel {
  const level = database.select().from(stockLevels).where(eq(stockLevels.productId, productId)).get();
  return level ?? createEmptyLevel(productId);
}

/** Returns the levels of `productIds`, or all levels, by product id. A product without moves has no entry. */
export function getStockLevels(database: Database, productIds?: string[]): Map<string, StockLevel> {
  const levels = database
    .select()
    .from(stockLevels)
    .where(productIds && inArray(stockLevels.productId, productIds))
    .all();
  return new Map(levels.map(level => [level.productId, level]));
}

export function listPendingProductIds(database: Database): string[] {
  const levels = database
    .select({ productId: stockLevels.productId })
    .from(stockLevels)
    .where(eq(stockLevels.hasPendingMoves, true))
    .all();
  return levels.map(level => level.productId);
}

/** Counts the active products that have moved and are at or below their reorder level. */
export function countLowStockProducts(database: Database): number {
  const row = database
    .select({ count: count() })
    .from(stockLevels)
    .innerJoin(products, eq(products.id, stockLevels.productId))
    .where(
      and(
        eq(products.isArchived, false),
        isNotNull(stockLevels.movedAt),
        lte(stockLevels.quantity, products.reorderLevel)
      )
    )
    .get();
  return row?.count ?? 0;
}

/** Archived products have no entry. */
export function getReorderLevels(database: Database, productIds: string[]): Map<string, Thousandths> {
  const rows = database
    .select({ id: products.id, reorderLevel: products.reorderLevel, isArchived: products.isArchived })
    .from(products)
    .where(inArray(products.id, productIds))
    .all();
  return new Map(rows.filter(row => !row.isArchived).map(row => [row.id, row.reorderLevel]));
}

export function upsertStockLevels(database: Database, levels: StockLevel[]): void {
  database
    .insert(stockLevels)
    .values(levels)
    .onConflictDoUpdate({
      target: stockLevels.productId,
      set: {
        quantity: sql`excluded.quantity`,
        averageCost: sql`excluded.average_cost`,
        recentReceipts: sql`excluded.recent_receipts`,
        movedAt: sql`excluded.moved_at`,
        countedAt: sql`excluded.counted_at`,
        hasPendingMoves: sql`excluded.has_pending_moves`,
        isAlerted: sql`excluded.is_alerted`,
      },
    })
    .run();
}
