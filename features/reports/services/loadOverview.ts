import type { Member } from '@/features/auth/repositories/memberRepository';
import { ApiError, NetworkError } from '@/shared/api/errors';
import type { Schemas } from '@/shared/api/types';
import type { ServiceContext } from '@/shared/context/ServiceContext';

import { fetchOverview, type ReportFilter } from './reportApi';

export interface CachedOverview {
  report: Schemas['OverviewReport'];
  branchId: ReportFilter['branchId'];
  /** The role and branches that the member had when the server produced `report`. */
  accessScope: string;
}

export type OverviewResult =
  { isOffline: false; report: Schemas['OverviewReport'] } | { isOffline: true; cached: CachedOverview | undefined };

/** Fetches the overview and caches it for `member`. Falls back to that cache when the server is unavailable. */
export async function loadOverview(
  context: ServiceContext,
  { member, filter }: { member: Member; filter: ReportFilter }
): Promise<OverviewResult> {
  const storage = context.platform.keyValueStorage;
  const storageKey = `lastOverview.${member.id}`;
  const accessScope = [member.role, ...[...member.branchIds].sort()].join();
  try {
    const report = await fetchOverview(context, filter);
    const cached: CachedOverview = { report, branchId: filter.branchId, accessScope };
    await storage.setItem(storageKey, JSON.stringify(cached));
    return { isOffline: false, report };
  } catch (error) {
    if (!isServerUnavailable(error)) throw error;
    const cached = JSON.parse((await storage.getItem(storageKey)) ?? 'null') as CachedOverview | null;
    return { isOffline: true, cached: cached?.accessScope === accessScope ? cached : undefined };
  }
}

function isServerUnavailable(error: unknown): boolean {
  return error instanceof NetworkError || (error instanceof ApiError && error.status >= 500);
}
