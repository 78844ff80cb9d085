import {
  skipToken,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { Schemas } from '@/shared/api/types';
import { useServices } from '@/shared/context/useServices';

import { canResubmit, type TaxDocument } from '../services/documentDetails';
import { fetchDocumentPage, fetchLatestDocument, fetchProductIds, fetchTaxStatus } from '../services/taxStatus';

const REFRESH_INTERVAL_MS = 5000;

export function useTaxStatus(): UseQueryResult<Schemas['TaxStatus']> {
  const context = useServices();
  return useQuery({
    queryKey: ['taxStatus'],
    queryFn: () => fetchTaxStatus(context),
    refetchInterval: getRefreshInterval,
  });
}

export function useTaxDocuments(category: Schemas['DocumentCategory']): UseInfiniteQueryResult<TaxDocument[]> {
  const context = useServices();
  return useInfiniteQuery({
    queryKey: ['taxDocuments', category],
    queryFn: ({ pageParam }) => fetchDocumentPage(context, category, pageParam),
    initialPageParam: undefined as number | undefined,
    getNextPageParam: page => page.next_cursor,
    select: ({ pages }) => pages.flatMap(page => page.documents),
    refetchInterval: getRefreshInterval,
  });
}

export function useRemoteDocument(saleId: string): UseQueryResult<TaxDocument> {
  const context = useServices();
  return useQuery({
    queryKey: ['taxDocument', saleId],
    queryFn: () => fetchLatestDocument(context, saleId),
    refetchInterval: getRefreshInterval,
  });
}

/** The products on another device's rejected invoice. The server does not list those of a credit note. */
export function useRemoteProductIds(taxDocument: TaxDocument | undefined): string[] | undefined {
  const context = useServices();
  const invoiceNumber =
    taxDocument && canResubmit(taxDocument) && !taxDocument.is_credit_note && taxDocument.invoice_number;
  return useQuery({
    queryKey: ['taxDocumentProducts', invoiceNumber],
    queryFn: invoiceNumber ? () => fetchProductIds(context, invoiceNumber) : skipToken,
  }).data;
}

/** Refetching a query that has no data would replace its offline state with a spinner each time. */
function getRefreshInterval(query: { state: { data: unknown } }): number | false {
  return query.state.data !== undefined && REFRESH_INTERVAL_MS;
}
