import type { Database } from '@/shared/database/database';
import { salesRates } from '@/shared/database/schema/purchasing';
import { upsertRow } from '@/shared/database/upsertRow';

export type SalesRates = Omit<typeof salesRates.$inferSelect, 'id'>;

export function findSalesRates(database: Database): SalesRates | undefined {
  return database.select().from(salesRates).get();
}

export function saveSalesRates(database: Database, rates: SalesRates): void {
  upsertRow(database, salesRates, { ...rates, id: 1 });
}
