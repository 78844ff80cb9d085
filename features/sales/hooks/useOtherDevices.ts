import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useStore } from 'zustand';

import type { Schemas } from '@/shared/api/types';
import { useServices } from '@/shared/context/useServices';
import { issuers } from '@/shared/database/schema/sales';
import { useLiveQuery } from '@/shared/hooks/useLiveQuery';
import { MINUTE_MS } from '@/shared/utils/dates';

import { listIssuers } from '../repositories/issuerRepository';
import type { ReceiptReference } from '../services/receiptReference';
import { refreshIssuers } from '../services/refreshIssuers';
import type { RefundableSale } from '../services/refundableSale';
import { fetchOrphanedSale, fetchOrphanedShifts } from '../services/retiredDevices';

const ISSUER_REFRESH_INTERVAL_MS = 15 * MINUTE_MS;

/** Refreshes the local list of the store's other devices on mount, on reconnect and periodically. */
export function useIssuerRefresh(): void {
  const context = useServices();
  useQuery({
    queryKey: ['issuers'],
    queryFn: () => refreshIssuers(context),
    enabled: useStore(context.syncStatus, status => status.isOnline),
    refetchInterval: ISSUER_REFRESH_INTERVAL_MS,
    notifyOnChangeProps: [],
  });
}

export function useHasRetiredDevices(): boolean {
  return useLiveQuery([issuers], listIssuers).some(issuer => issuer.isRetired);
}

export function useOrphanedSale(reference: ReceiptReference): UseQueryResult<RefundableSale> {
  const context = useServices();
  return useQuery({ queryKey: ['orphanedSale', reference], queryFn: () => fetchOrphanedSale(context, reference) });
}

export function useOrphanedShifts(): UseQueryResult<Schemas['OrphanedShiftResponse'][]> {
  const context = useServices();
  return useQuery({ queryKey: ['orphanedShifts'], queryFn: () => fetchOrphanedShifts(context) });
}
