import { eq } from 'drizzle-orm';

import type { Database } from '@/shared/database/database';
import { categories } from '@/shared/database/schema/catalog';
import { upsertRow } from '@/shared/database/upsertRow';

export type Category = typeof categories.$inferSelect;

export function listCategories(database: Database): Category[] {
  return database.select().from(categories).where(eq(categories.isDeleted, false)).orderBy(categories.sortOrder).all();
}

export function upsertCategory(database: Database, category: Category): void {
  upsertRow(database, categories, category);
}
