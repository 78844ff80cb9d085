import { useInfiniteQuery, type UseInfiniteQueryResult, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { fetchMembers } from '@/features/stores/services/members';
import type { Schemas } from '@/shared/api/types';
import { useServices } from '@/shared/context/useServices';

import { type AuditFilter, fetchAuditPage } from '../services/auditLog';
import { fetchDevices } from '../services/devices';

export function useStaffQuery(): UseQueryResult<Schemas['MemberWithContact'][]> {
  const context = useServices();
  return useQuery({ queryKey: ['members'], queryFn: () => fetchMembers(context) });
}

export function useDevicesQuery(): UseQueryResult<Schemas['DeviceResponse'][]> {
  const context = useServices();
  return useQuery({ queryKey: ['devices'], queryFn: () => fetchDevices(context) });
}

export function useAuditQuery(filter: AuditFilter): UseInfiniteQueryResult<Schemas['AuditEntryResponse'][]> {
  const context = useServices();
  return useInfiniteQuery({
    queryKey: ['auditEntries', filter],
    queryFn: ({ pageParam }) => fetchAuditPage(context, filter, pageParam),
    initialPageParam: null as number | null,
    getNextPageParam: page => page.next_cursor,
    select: ({ pages }) => pages.flatMap(page => page.entries),
  });
}
