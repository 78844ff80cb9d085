import { uploadPriorDecisions } from '@/features/invoicing/services/priorDecisions';
import { LONG_REQUEST_TIMEOUT_MS, readData } from '@/shared/api/client';
import { hasErrorCode } from '@/shared/api/errors';
import type { ServiceContext } from '@/shared/context/ServiceContext';
import { runTransaction } from '@/shared/database/database';
import { listPendingRecords, saveRecordResult } from '@/shared/database/outbox';
import { findSyncState } from '@/shared/database/syncState';
import { requireValue } from '@/shared/utils/errors';

import { applyPullPage } from './applyPullPage';

const PUSH_BATCH_SIZE = 50;
const LOST_ACCESS_CODES = ['invalid_token', 'not_a_member', 'device_not_permitted'];

/** Pushes every pending record, then pulls. Any member's login will do, because each record names its own actor. */
export async function runSyncCycle(context: ServiceContext): Promise<void> {
  const { session, database } = context;
  const login = session.findLogin() ?? session.store.getState().logins[0];
  if (!login) return;
  try {
    do {
      await pushPendingRecords(context, login.userId);
      await pullChanges(context, login.userId);
    } while (listPendingRecords(database, 1).length > 0);
  } catch (error) {
    if (!hasErrorCode(error, ...LOST_ACCESS_CODES)) throw error;
    await session.removeLogin(login.userId);
    await runSyncCycle(context);
  }
}

async function pushPendingRecords({ database, platform, session }: ServiceContext, userId: string): Promise<void> {
  const api = session.createApi({ userId, timeoutMs: LONG_REQUEST_TIMEOUT_MS });
  await uploadPriorDecisions(database, api);
  for (;;) {
    const records = listPendingRecords(database, PUSH_BATCH_SIZE);
    const epoch = findSyncState(database)?.epoch;
    // Without an epoch the device could not tell that a restore had undone its push, so it pulls first.
    if (records.length === 0 || !epoch) return;
    try {
      const { results } = await readData(api.POST('/sync/push', { body: { epoch, records } }));
      runTransaction(database, () => {
        records.forEach((record, index) => {
          const result = requireValue(results[index], `the result of record ${record.id}`);
          saveRecordResult(database, record.sequence_number, result, platform.clock.getTime());
        });
      });
    } catch (error) {
      // The pull that follows receives the new epoch and queues the replay.
      if (hasErrorCode(error, 'epoch_changed')) return;
      throw error;
    }
  }
}

async function pullChanges(context: ServiceContext, userId: string): Promise<void> {
  const api = context.session.createApi({ userId });
  for (;;) {
    const since = findSyncState(context.database)?.cursor;
    const page = await readData(api.GET('/sync/pull', { params: { query: { since } } }));
    applyPullPage(context, page);
    if (!page.has_more) return;
  }
}
