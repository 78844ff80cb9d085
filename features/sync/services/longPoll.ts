import { readData } from '@/shared/api/client';
import type { ServiceContext } from '@/shared/context/ServiceContext';
import { findSyncState } from '@/shared/database/syncState';
import { requireValue } from '@/shared/utils/errors';

/** The server answers within 20 seconds. */
const LONG_POLL_TIMEOUT_MS = 30_000;

/** Resolves to true once the server has changes to pull. False means a timeout, or that a pull ran meanwhile. */
export async function waitForChanges({ database, session }: ServiceContext, signal: AbortSignal): Promise<boolean> {
  const { userId } = requireValue(session.findAnyLogin(), 'a login');
  const since = requireValue(findSyncState(database), 'a completed pull').cursor;
  const api = session.createApi({ userId, timeoutMs: LONG_POLL_TIMEOUT_MS });
  const notice = await readData(api.GET('/sync/changes', { params: { query: { since } }, signal }));
  return notice.has_changes && findSyncState(database)?.cursor === since;
}
