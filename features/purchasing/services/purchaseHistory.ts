import { getDevice } from '@/features/auth/repositories/deviceRepository';
import { readData } from '@/shared/api/client';
import type { ServiceContext } from '@/shared/context/ServiceContext';
import { estimateServerTime } from '@/shared/database/syncState';
import { DAY_MS, encodeInstant } from '@/shared/utils/dates';

import type { Purchase } from '../repositories/purchaseRepository';
import { decodePurchase } from './purchasingEncoding';

/** How long a device keeps a received purchase. */
export const RETENTION_DAYS = 90;

export interface PurchasePage {
  purchases: Purchase[];
  hasMore: boolean;
}

/** Fetches the page after `lastPurchase`, or the newest purchases that the device no longer keeps. */
export async function fetchOlderPurchases(
  context: ServiceContext,
  { supplierId, lastPurchase }: { supplierId?: string; lastPurchase?: Purchase }
): Promise<PurchasePage> {
  const query = {
    branch_id: getDevice(context.database).branchId,
    supplier_id: supplierId,
    received_before: encodeInstant(lastPurchase?.receivedAt ?? estimateServerTime(context) - RETENTION_DAYS * DAY_MS),
    last_id: lastPurchase?.id,
  };
  const page = await readData(context.api.GET('/purchases', { params: { query } }));
  return { purchases: page.purchases.map(decodePurchase), hasMore: page.has_more };
}
