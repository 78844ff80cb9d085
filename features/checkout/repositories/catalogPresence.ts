import { eq } from 'drizzle-orm';

import type { Database } from '@/shared/database/database';
import { products } from '@/shared/database/schema/catalog';

export function hasActiveProduct(database: Database): boolean {
  return (
    database.select({ id: products.id }).from(products).where(eq(products.isArchived, false)).limit(1).get() !==
    undefined
  );
}
