import { useIsFocused } from '@react-navigation/native';
import { useInfiniteQuery, type UseInfiniteQueryResult, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';

import type { Schemas } from '@/shared/api/types';
import type { ServiceContext } from '@/shared/context/ServiceContext';
import { useServices } from '@/shared/context/useServices';

import { fetchShiftsPage, type ReportFilter } from '../services/reportApi';

const REFRESH_INTERVAL_MS = 20_000;

/** Fetches a report, and refreshes it while its screen has focus: on a timer, and after this device syncs. */
export function useReport<Input, Data>(
  name: string,
  fetchReport: (context: ServiceContext, input: Input) => Promise<Data>,
  input: Input
): UseQueryResult<Data> {
  const context = useServices();
  const isFocused = useIsFocused();
  const query = useQuery({
    queryKey: ['reports', name, input],
    queryFn: () => fetchReport(context, input),
    enabled: isFocused,
    refetchInterval: REFRESH_INTERVAL_MS,
  });
  const { refetch } = query;

  useEffect(() => {
    if (!isFocused) return;
    const refreshReport = () => void refetch({ cancelRefetch: false });
    context.events.on('syncCompleted', refreshReport);
    return () => void context.events.off('syncCompleted', refreshReport);
  }, [context, isFocused, refetch]);

  return query;
}

/** Merges the loaded pages into one report. */
export function useShiftsReport(filter: ReportFilter): UseInfiniteQueryResult<Schemas['ShiftsReport']> {
  const context = useServices();
  return useInfiniteQuery({
    queryKey: ['reports', 'shifts', filter],
    queryFn: ({ pageParam }) => fetchShiftsPage(context, filter, pageParam),
    initialPageParam: null as string | null,
    getNextPageParam: page => page.next_end_date,
    select: ({ pages }) => pages.reduce((merged, page) => ({ ...merged, days: [...merged.days, ...page.days] })),
    refetchInterval: REFRESH_INTERVAL_MS,
  });
}
