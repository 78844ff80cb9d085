import { useIsFocused } from '@react-navigation/native';
import { useInfiniteQuery, type UseInfiniteQueryResult, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useStore } from 'zustand';

import type { Schemas } from '@/shared/api/types';
import type { ServiceContext } from '@/shared/context/ServiceContext';
import { useServices } from '@/shared/context/useServices';

import { fetchReviewCounts } from '../services/review';

type FetchPage<Entry> = (
  context: ServiceContext,
  cursor: Schemas['PageCursor']
) => Promise<{ entries: Entry[]; next_cursor: Schemas['PageCursor'] | null }>;

/** Fetches again when the screen regains focus or the device reconnects. */
export function useReviewCounts(): UseQueryResult<Schemas['ReviewCounts']> {
  const context = useServices();
  const isFocused = useIsFocused();
  const isOnline = useStore(context.syncStatus, status => status.isOnline);
  return useQuery({
    queryKey: ['reviewCounts', isOnline],
    queryFn: () => fetchReviewCounts(context),
    enabled: isFocused,
  });
}

export function useReviewPages<Entry>(name: string, fetchPage: FetchPage<Entry>): UseInfiniteQueryResult<Entry[]> {
  const context = useServices();
  return useInfiniteQuery({
    queryKey: ['reviewPages', name],
    queryFn: ({ pageParam }) => fetchPage(context, pageParam),
    initialPageParam: {},
    getNextPageParam: page => page.next_cursor,
    select: ({ pages }) => pages.flatMap(page => page.entries),
  });
}
