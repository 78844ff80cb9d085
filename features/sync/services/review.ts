import { readData } from '@/shared/api/client';
import type { Schemas } from '@/shared/api/types';
import type { ServiceContext } from '@/shared/context/ServiceContext';
import { requeueRecords } from '@/shared/database/outbox';
import { splitIntoChunks } from '@/shared/utils/chunks';

const MAX_FLAGS_PER_REQUEST = 200;

/** All at once and in their original order, because a later record can depend on an earlier one. */
export function retryFailedRecords({ database, events }: ServiceContext): void {
  requeueRecords(database, 'failed');
  events.emit('syncRequested');
}

export function fetchReviewCounts({ api }: ServiceContext): Promise<Schemas['ReviewCounts']> {
  return readData(api.GET('/sync/review-counts'));
}

export function fetchFailedRecordPage(
  { api }: ServiceContext,
  cursor: Schemas['PageCursor']
): Promise<Schemas['FailedRecordPage']> {
  return readData(api.GET('/sync/failed-records', { params: { query: cursor } }));
}

export function fetchFlagPage({ api }: ServiceContext, cursor: Schemas['PageCursor']): Promise<Schemas['FlagPage']> {
  return readData(api.GET('/sync/flags', { params: { query: cursor } }));
}

export async function markFlagsReviewed({ api }: ServiceContext, flagIds: string[]): Promise<void> {
  for (const chunk of splitIntoChunks(flagIds, MAX_FLAGS_PER_REQUEST)) {
    await readData(api.POST('/sync/flags/review', { body: { flag_ids: chunk } }));
  }
}
