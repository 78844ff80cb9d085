import { and, count, eq, isNotNull, lte, sql } from 'drizzle-orm';

import type { Database } from '@/shared/database/database';
import { inJsonArray } from '@/shared/database/inJsonArray';
import { prepareQuery } from '@/shared/database/prepareQuery';
import { replaceRows } from '@/shared/database/replaceRows';
import { RowCache } from '@/shared/database/RowCache';
import { products } from '@/shared/database/schema/catalog';
import { stockLevels } from '@/shared/database/schema/inventory';
import type { Thousandths } from '@/shared/utils/quantity';

export type StockLevel = typeof stockLevels.$inferSelect;

const levelCache = new RowCache(stockLevels, stockLevels.productId, level => level.productId);
const getLevelsQuery = prepareQuery(database =>
  database
    .select()
    .from(stockLevels)
    .where(inJsonArray(stockLevels.productId, sql.placeholder('productIds')))
);
const getReorderLevelsQuery = prepareQuery(database =>
  database
    .select({ id: products.id, reorderLevel: products.reorderLevel, isArchived: products.isArchived })
    .from(products)
    .where(inJsonArray(products.id, sql.placeholder('productIds')))
);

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

/** By product id. A product without moves has no entry. */
export function getAllStockLevels(database: Database): ReadonlyMap<string, StockLevel> {
  return levelCache.getRows(database);
}

export function getStockLevels(database: Database, productIds: string[]): Map<string, StockLevel> {
  const levels = getLevelsQuery(database).all({ productIds: JSON.stringify(productIds) });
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
  const rows = getReorderLevelsQuery(database).all({ productIds: JSON.stringify(productIds) });
  return new Map(rows.filter(row => !row.isArchived).map(row => [row.id, row.reorderLevel]));
}

export function upsertStockLevels(database: Database, levels: StockLevel[]): void {
  levelCache.updateRows(database, () => {
    replaceRows(database, stockLevels, levels);
    return levels.map(level => level.productId);
  });
}
