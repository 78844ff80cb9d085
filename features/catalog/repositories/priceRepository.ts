import { and, eq, inArray, isNotNull, lte, ne, sql } from 'drizzle-orm';

import type { Database } from '@/shared/database/database';
import { inJsonArray } from '@/shared/database/inJsonArray';
import { prepareQuery } from '@/shared/database/prepareQuery';
import { replaceRows } from '@/shared/database/replaceRows';
import { productPrices, products } from '@/shared/database/schema/catalog';
import type { Instant } from '@/shared/utils/dates';
import type { Halalas } from '@/shared/utils/money';

import { productCache } from './productRepository';

export type ScopedPrice = typeof productPrices.$inferSelect;
export type PriceScope = ScopedPrice['scope'];

export interface ActivePrice {
  scope: PriceScope;
  price: Halalas;
}

/** The first scope that has an active price decides the price in effect. */
export const SCOPES_BY_PRECEDENCE: readonly PriceScope[] = ['branch_today', 'branch', 'store'];

const IS_ACTIVE = and(isNotNull(productPrices.price), eq(productPrices.isExpired, false));

const getPricesQuery = prepareQuery(database =>
  database
    .select()
    .from(productPrices)
    .where(eq(productPrices.productId, sql.placeholder('productId')))
);

const getEffectivePriceUpdate = prepareQuery(database => {
  const candidates = SCOPES_BY_PRECEDENCE.map(scope =>
    database
      .select({ price: productPrices.price })
      .from(productPrices)
      .where(and(eq(productPrices.productId, products.id), eq(productPrices.scope, scope), IS_ACTIVE))
  );
  return database
    .update(products)
    .set({ price: sql`coalesce(${sql.join([...candidates, products.price], sql`, `)})` })
    .where(inJsonArray(products.id, sql.placeholder('productIds')));
});

export function findScopedPrice(database: Database, productId: string, scope: PriceScope): ScopedPrice | undefined {
  const rows = getPricesQuery(database).all({ productId });
  return rows.find(row => row.scope === scope);
}

/** Returns the price in effect, followed by the prices that it overrides. */
export function listActivePrices(database: Database, productId: string): ActivePrice[] {
  const rows = getPricesQuery(database).all({ productId });
  const prices = rows.flatMap(({ scope, price, isExpired }) => (price === null || isExpired ? [] : { scope, price }));
  return SCOPES_BY_PRECEDENCE.flatMap(scope => prices.filter(price => price.scope === scope));
}

/** Returns the scope of the price in effect, by product id, for the products that have an active override. */
export function getOverrideScopes(database: Database): Map<string, PriceScope> {
  const rows = database
    .select({ productId: productPrices.productId, scope: productPrices.scope })
    .from(productPrices)
    .where(and(inArray(productPrices.scope, ['branch', 'branch_today']), IS_ACTIVE))
    .orderBy(eq(productPrices.scope, 'branch_today'))
    .all();
  return new Map(rows.map(row => [row.productId, row.scope]));
}

/** Saves `rows` and derives `products.price` again for their products. */
export function saveScopedPrices(database: Database, rows: ScopedPrice[]): void {
  replaceRows(database, productPrices, rows);
  updateEffectivePrices(database, rows);
}

/** Also reverts an expiry, so that a clock that was briefly ahead does not end a markdown for good. */
export function updateExpiredPrices(database: Database, now: Instant): void {
  const isExpired = sql`(${lte(productPrices.expiresAt, now)})`;
  const changedRows = database
    .update(productPrices)
    .set({ isExpired })
    .where(and(eq(productPrices.scope, 'branch_today'), ne(productPrices.isExpired, isExpired)))
    .returning({ productId: productPrices.productId })
    .all();
  updateEffectivePrices(database, changedRows);
}

function updateEffectivePrices(database: Database, changedRows: { productId: string }[]): void {
  if (changedRows.length === 0) return;
  const productIds = changedRows.map(row => row.productId);
  productCache.updateRows(database, () => {
    getEffectivePriceUpdate(database).run({ productIds: JSON.stringify(productIds) });
    return productIds;
  });
}
