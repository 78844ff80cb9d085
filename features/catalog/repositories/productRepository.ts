import { and, eq, max } from 'drizzle-orm';

import type { Database } from '@/shared/database/database';
import { products } from '@/shared/database/schema/catalog';
import { upsertRow } from '@/shared/database/upsertRow';

export type Product = typeof products.$inferSelect;

export function findProduct(database: Database, productId: string | undefined): Product | undefined {
  return productId ? database.select().from(products).where(eq(products.id, productId)).get() : undefined;
}

export function listActiveProducts(database: Database): Product[] {
  return database
    .select()
    .from(products)
    .where(eq(products.isArchived, false))
    .orderBy(products.sortOrder, products.nameAr)
    .all();
}

export function listQuickKeys(database: Database): Product[] {
  return database
    .select()
    .from(products)
    .where(and(eq(products.isArchived, false), eq(products.isQuickKey, true)))
    .orderBy(products.sortOrder, products.nameAr)
    .all();
}

export function getNextSortOrder(database: Database): number {
  return (
    (database
      .select({ last: max(products.sortOrder) })
      .from(products)
      .get()?.last ?? -1) + 1
  );
}

export function upsertProduct(database: Database, product: Product): void {
  upsertRow(database, products, product);
}
