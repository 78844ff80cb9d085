import type { PullPage, Schemas } from '@/shared/api/types';
import type { ServiceContext } from '@/shared/context/ServiceContext';
import type { Database } from '@/shared/database/database';
import { listPendingPayloads } from '@/shared/database/outbox';
import { DAY_MS, decodeInstant } from '@/shared/utils/dates';

import { deletePurchase, deletePurchasesReceivedBefore, savePurchase } from '../repositories/purchaseRepository';
import { upsertSupplier } from '../repositories/supplierRepository';
import { RETENTION_DAYS } from './purchaseHistory';
import { decodePurchase, decodeSupplier } from './purchasingEncoding';

const RECORD_TYPES = [
  'supplier',
  'purchase_edit',
  'purchase_deletion',
  'purchase_receipt',
  'purchase_reversal',
] as const;

/** A row with a pending record is left as it is. The server sends it again once it has applied that record. */
export function applyPurchasingChanges({ database }: ServiceContext, page: PullPage): void {
  const { suppliers, purchases } = page.changes.purchasing;
  const pendingIds = new Set(RECORD_TYPES.flatMap(type => listPendingPayloads(database, type).map(({ id }) => id)));
  for (const supplier of suppliers) {
    if (!pendingIds.has(supplier.id)) upsertSupplier(database, decodeSupplier(supplier));
  }
  for (const purchase of purchases) {
    if (!pendingIds.has(purchase.id)) applyPurchase(database, purchase);
  }
  deletePurchasesReceivedBefore(database, decodeInstant(page.server_time) - RETENTION_DAYS * DAY_MS, [...pendingIds]);
}

function applyPurchase(database: Database, purchase: Schemas['PurchaseResponse']): void {
  if (purchase.status === 'deleted') deletePurchase(database, purchase.id);
  else savePurchase(database, decodePurchase(purchase));
}
