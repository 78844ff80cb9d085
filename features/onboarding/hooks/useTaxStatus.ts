import { useInfiniteQuery, type UseInfiniteQueryResult, useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { Schemas } from '@/shared/api/types';
import { useServices } from '@/shared/context/useServices';

import type { TaxDocument } from '../services/documentDetails';
import { fetchDocumentPage, fetchLatestDocument, fetchTaxStatus } from '../services/taxStatus';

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

/** Refetching a query that has no data would replace its offline state with a spinner each time. */
function getRefreshInterval(query: { state: { data: unknown } }): number | false {
  return query.state.data !== undefined && REFRESH_INTERVAL_MS;
}
