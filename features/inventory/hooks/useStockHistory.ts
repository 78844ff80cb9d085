import { useInfiniteQuery, type UseInfiniteQueryResult, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';

import type { Schemas } from '@/shared/api/types';
import { useServices } from '@/shared/context/useServices';
import { localMoves, serverLevels } from '@/shared/database/schema/inventory';
import { outbox } from '@/shared/database/schema/sync';
import { useLiveQuery } from '@/shared/hooks/useLiveQuery';

import { fetchVariances, type VarianceLine } from '../services/countVariance';
import { fetchCountPage, fetchMovePage, type HistoryMove, listDeviceMoves } from '../services/stockHistory';

interface MoveHistory {
  moves: HistoryMove[];
  /** Set when the server did not answer, so that `moves` holds only this device's. */
  isDeviceOnly: boolean;
  query: UseInfiniteQueryResult;
}

export function useMoveHistory(productId: string): MoveHistory {
  const context = useServices();
  const deviceMoves = useLiveQuery([localMoves, outbox], listDeviceMoves, productId);
  const query = useInfiniteQuery({
    queryKey: ['stockMoves', productId],
    queryFn: ({ pageParam }) => fetchMovePage(context, productId, pageParam),
    initialPageParam: null as number | null,
    getNextPageParam: page => page.nextCursor,
  });
  useRefetchAfterSync(query);
  if (query.isError && !query.isFetchNextPageError) return { moves: deviceMoves, isDeviceOnly: true, query };
  const serverMoves = query.data?.pages.flatMap(page => page.moves) ?? [];
  return { moves: [...deviceMoves.filter(move => move.isPending), ...serverMoves], isDeviceOnly: false, query };
}

export function useCountHistory(): { counts: Schemas['CountSummaryResponse'][]; query: UseInfiniteQueryResult } {
  const context = useServices();
  const query = useInfiniteQuery({
    queryKey: ['stockCounts'],
    queryFn: ({ pageParam }) => fetchCountPage(context, pageParam),
    initialPageParam: null as string | null,
    getNextPageParam: page => page.next_cursor,
  });
  useRefetchAfterSync(query);
  return { counts: query.data?.pages.flatMap(page => page.counts) ?? [], query };
}

export function useCountVariances(countId: string): UseQueryResult<VarianceLine[]> {
  const context = useServices();
  const query = useQuery({ queryKey: ['stockCountLines', countId], queryFn: () => fetchVariances(context, countId) });
  useRefetchAfterSync(query);
  return query;
}

/** Fetches again after a sync cycle that changed a level, or after any cycle if the last fetch failed. */
function useRefetchAfterSync({ refetch, isError }: { refetch: () => unknown; isError: boolean }): void {
  const { database, events } = useServices();
  useEffect(() => {
    let fetchedRevision = database.changes.getRevision([serverLevels]);
    function refetchIfStale(): void {
      const revision = database.changes.getRevision([serverLevels]);
      if (isError || revision !== fetchedRevision) refetch();
      fetchedRevision = revision;
    }
    events.on('syncCompleted', refetchIfStale);
    return () => void events.off('syncCompleted', refetchIfStale);
  }, [database, events, refetch, isError]);
}
