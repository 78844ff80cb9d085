import { desc, eq, gt, inArray, sql } from 'drizzle-orm';

import type { Database } from '@/shared/database/database';
import { inJsonArray } from '@/shared/database/inJsonArray';
import { prepareQuery } from '@/shared/database/prepareQuery';
import { replaceRows } from '@/shared/database/replaceRows';
import { priceChanges } from '@/shared/database/schema/catalog';

export type PriceChange = typeof priceChanges.$inferSelect;

export const MAX_CHANGES_PER_PRODUCT = 50;

const getChangesQuery = prepareQuery(database =>
  database
    .select()
    .from(priceChanges)
    .where(eq(priceChanges.productId, sql.placeholder('productId')))
    .orderBy(desc(priceChanges.changedAt))
    .limit(sql.placeholder('limit'))
);

const getExcessDeletion = prepareQuery(database => {
  const { id, productId, changedAt } = priceChanges;
  const ranked = database
    .select({ id, rank: sql`row_number() over (partition by ${productId} order by ${changedAt} desc)`.as('rank') })
    .from(priceChanges)
    .where(inJsonArray(productId, sql.placeholder('productIds')))
    .as('ranked');
  const excessIds = database.select({ id: ranked.id }).from(ranked).where(gt(ranked.rank, MAX_CHANGES_PER_PRODUCT));
  return database.delete(priceChanges).where(inArray(id, excessIds));
});

/** Newest first. */
export function listPriceChanges(
  database: Database,
  productId: string,
  limit = MAX_CHANGES_PER_PRODUCT
): PriceChange[] {
  return getChangesQuery(database).all({ productId, limit });
}

/** Saves `rows`, and keeps the newest MAX_CHANGES_PER_PRODUCT changes of each of their products. */
export function savePriceChanges(database: Database, rows: PriceChange[]): void {
  if (rows.length === 0) return;
  replaceRows(database, priceChanges, rows);
  getExcessDeletion(database).run({ productIds: JSON.stringify(rows.map(row => row.productId)) });
}
