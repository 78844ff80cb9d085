import { getDevice } from '@/features/auth/repositories/deviceRepository';
import { readData } from '@/shared/api/client';
import { NetworkError } from '@/shared/api/errors';
import type { ServiceContext } from '@/shared/context/ServiceContext';
import { estimateServerTime } from '@/shared/database/syncState';
import { HOUR_MS } from '@/shared/utils/dates';
import { logger } from '@/shared/utils/logger';
import { decodeQuantity } from '@/shared/utils/quantity';

import { findSalesRates, saveSalesRates } from '../repositories/salesRateRepository';

const MAX_AGE_MS = HOUR_MS;

/** Keeps the previous figures if the request fails. */
export async function refreshSalesRates(context: ServiceContext): Promise<void> {
  const query = { branch_id: getDevice(context.database).branchId };
  try {
    const rates = await readData(context.api.GET('/purchases/sales-rates', { params: { query } }));
    const dailyQuantities = Object.fromEntries(
      rates.map(rate => [rate.product_id, decodeQuantity(rate.daily_quantity)])
    );
    saveSalesRates(context.database, { dailyQuantities, fetchedAt: estimateServerTime(context) });
  } catch (error) {
    if (!(error instanceof NetworkError)) logger.error('Sales rate refresh failed', error);
  }
}

/** Refreshes stale figures after each sync, so that they are recent when the device goes offline. Returns a stop function. */
export function startSalesRateRefresh(context: ServiceContext): () => void {
  function refreshIfStale(): void {
    const fetchedAt = findSalesRates(context.database)?.fetchedAt ?? 0;
    if (estimateServerTime(context) - fetchedAt > MAX_AGE_MS) void refreshSalesRates(context);
  }
  context.events.on('syncCompleted', refreshIfStale);
  return () => context.events.off('syncCompleted', refreshIfStale);
}
