import { count, eq } from 'drizzle-orm';

import type { Database } from '@/shared/database/database';
import { replaceRows } from '@/shared/database/replaceRows';
import { categories, products } from '@/shared/database/schema/catalog';

export type Category = typeof categories.$inferSelect;

export function findCategory(database: Database, categoryId: string): Category | undefined {
  return database.select().from(categories).where(eq(categories.id, categoryId)).get();
}

export function listCategories(database: Database): Category[] {
  return database
    .select()
    .from(categories)
    .where(eq(categories.isDeleted, false))
    .orderBy(categories.sortOrder, categories.id)
    .all();
}

export function countProductsByCategory(database: Database): Map<string | null, number> {
  const rows = database
    .select({ categoryId: products.categoryId, productCount: count() })
    .from(products)
    .where(eq(products.isArchived, false))
    .groupBy(products.categoryId)
    .all();
  return new Map(rows.map(row => [row.categoryId, row.productCount]));
}

export function upsertCategories(database: Database, rows: Category[]): void {
  replaceRows(database, categories, rows);
}
