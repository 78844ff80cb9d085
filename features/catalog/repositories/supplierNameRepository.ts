import { eq } from 'drizzle-orm';

import type { Database } from '@/shared/database/database';
import { suppliers } from '@/shared/database/schema/purchasing';

export interface SupplierName {
  id: string;
  name: string;
}

export function listSupplierNames(database: Database): SupplierName[] {
  return database
    .select({ id: suppliers.id, name: suppliers.name })
    .from(suppliers)
    .where(eq(suppliers.isDeleted, false))
    .orderBy(suppliers.name)
    .all();
}
