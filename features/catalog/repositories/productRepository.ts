import { and, eq, inArray, max, type SQL, sql } from 'drizzle-orm';

import type { Database } from '@/shared/database/database';
import { replaceRows } from '@/shared/database/replaceRows';
import { RowCache } from '@/shared/database/RowCache';
import { products } from '@/shared/database/schema/catalog';
import { requireValue } from '@/shared/utils/errors';
import { memoizeByIdentity } from '@/shared/utils/memoize';

export type Product = typeof products.$inferSelect;

export const productCache = new RowCache(products, products.id, product => product.id);

const sortActiveProducts = memoizeByIdentity((rows: ReadonlyMap<string, Product>) =>
  [...rows.values()].filter(product => !product.isArchived).sort(compareProducts)
);

export function findProduct(database: Database, productId: string | undefined): Product | undefined {
  return productId ? database.select().from(products).where(eq(products.id, productId)).get() : undefined;
}

export function getProduct(database: Database, productId: string): Product {
  return requireValue(findProduct(database, productId), `product ${productId}`);
}

/** Returns the same array until a product changes, so callers must not modify it. */
export function listActiveProducts(database: Database): Product[] {
  return sortActiveProducts(productCache.getRows(database));
}

export function listArchivedProducts(database: Database): Product[] {
  return listProducts(database, { isArchived: true });
}

export function listQuickKeys(database: Database): Product[] {
  return listProducts(database, { isArchived: false, condition: eq(products.isQuickKey, true) });
}

export function listActiveProductsByCode(database: Database, field: 'barcode' | 'plu', codes: string[]): Product[] {
  return listProducts(database, { isArchived: false, condition: inArray(products[field], codes) });
}

export function getNextSortOrder(database: Database): number {
  const row = database
    .select({ last: max(products.sortOrder) })
    .from(products)
    .get();
  return (row?.last ?? -1) + 1;
}

export function upsertProducts(database: Database, rows: Product[]): void {
  productCache.updateRows(database, () => {
    replaceRows(database, products, rows);
    return rows.map(row => row.id);
  });
}

/** Sets each product's sort order to its index in `productIds`. */
export function updateSortOrders(database: Database, productIds: string[]): void {
  database
    .update(products)
    .set({ sortOrder: sql`entry.key` })
    .from(sql`json_each(${JSON.stringify(productIds)}) as entry`)
    .where(eq(products.id, sql`entry.value`))
    .run();
}

function listProducts(
  database: Database,
  { isArchived, condition }: { isArchived: boolean; condition?: SQL }
): Product[] {
  return database
    .select()
    .from(products)
    .where(and(eq(products.isArchived, isArchived), condition))
    .all()
    .sort(compareProducts);
}

function compareProducts(first: Product, second: Product): number {
  return (
    first.sortOrder - second.sortOrder || (`${first.nameAr} ${first.id}` < `${second.nameAr} ${second.id}` ? -1 : 1)
  );
}
