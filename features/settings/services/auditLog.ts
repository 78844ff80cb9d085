import { readData } from '@/shared/api/client';
import type { Schemas } from '@/shared/api/types';
import type { ServiceContext } from '@/shared/context/ServiceContext';

export interface AuditFilter {
  action?: Schemas['AuditAction'];
  actor_id?: string;
  branch_id?: string;
}

export function fetchAuditPage(
  { api }: ServiceContext,
  filter: AuditFilter,
  cursor: number | null
): Promise<Schemas['AuditPage']> {
  return readData(api.GET('/audit-entries', { params: { query: { ...filter, cursor } } }));
}
