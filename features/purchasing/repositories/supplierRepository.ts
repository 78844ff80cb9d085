import { eq } from 'drizzle-orm';

import type { Database } from '@/shared/database/database';
import { suppliers } from '@/shared/database/schema/purchasing';
import { upsertRow } from '@/shared/database/upsertRow';
import { requireValue } from '@/shared/utils/errors';

export type Supplier = typeof suppliers.$inferSelect;

export function findSupplier(database: Database, supplierId: string | null | undefined): Supplier | undefined {
  return supplierId ? database.select().from(suppliers).where(eq(suppliers.id, supplierId)).get() : undefined;
}

export function getSupplier(database: Database, supplierId: string): Supplier {
  return requireValue(findSupplier(database, supplierId), `supplier ${supplierId}`);
}

export function listSuppliers(database: Database): Supplier[] {
  return database.select().from(suppliers).where(eq(suppliers.isDeleted, false)).orderBy(suppliers.name).all();
}

export function upsertSupplier(database: Database, supplier: Supplier): void {
  upsertRow(database, suppliers, supplier);
}
