import { desc, eq, sql } from 'drizzle-orm';

import { getDevice } from '@/features/auth/repositories/deviceRepository';
import type { Schemas } from '@/shared/api/types';
import type { Database } from '@/shared/database/database';
import { prepareQuery } from '@/shared/database/prepareQuery';
import { branches, stores } from '@/shared/database/schema/stores';
import { upsertRow } from '@/shared/database/upsertRow';
import { requireValue } from '@/shared/utils/errors';

export type Store = typeof stores.$inferSelect;
export type Branch = typeof branches.$inferSelect;

const getStoreQuery = prepareQuery(database => database.select().from(stores));
const getBranchQuery = prepareQuery(database =>
  database
    .select()
    .from(branches)
    .where(eq(branches.id, sql.placeholder('branchId')))
);

export function getStore(database: Database): Store {
  return requireValue(getStoreQuery(database).get(), 'the store');
}

/** Returns the branch that this device is registered in. */
export function getBranch(database: Database): Branch {
  const { branchId } = getDevice(database);
  return requireValue(getBranchQuery(database).get({ branchId }), `branch ${branchId}`);
}

export function listActiveBranches(database: Database): Branch[] {
  return database.select().from(branches).where(eq(branches.isActive, true)).orderBy(branches.name).all();
}

/** Active branches first. */
export function listBranches(database: Database): Branch[] {
  return database.select().from(branches).orderBy(desc(branches.isActive), branches.name).all();
}

export function saveStore(database: Database, store: Schemas['StoreResponse']): void {
  upsertRow(database, stores, {
    id: store.id,
    legalNameAr: store.legal_name_ar,
    legalNameEn: store.legal_name_en,
    vatNumber: store.vat_number,
    crNumber: store.cr_number,
    businessDayStartHour: store.business_day_start_hour,
    cashierDiscountLimitPercent: store.cashier_discount_limit_percent,
    labelLayouts: store.label_layouts,
    receiptFooter: store.receipt_footer,
  });
}

export function saveBranch(database: Database, branch: Schemas['BranchResponse']): void {
  const { building_number, postal_code, is_active, ...fields } = branch;
  upsertRow(database, branches, {
    ...fields,
    buildingNumber: building_number,
    postalCode: postal_code,
    isActive: is_active,
  });
}
