import { exchangeStaleRecoveryToken } from '@/features/auth/services/recoveryToken';
import { uploadPriorDecisions } from '@/features/invoicing/services/priorDecisions';
import { LONG_REQUEST_TIMEOUT_MS, readData } from '@/shared/api/client';
import { hasErrorCode } from '@/shared/api/errors';
import type { DeviceRecord } from '@/shared/api/types';
import type { ServiceContext } from '@/shared/context/ServiceContext';
import { type Database, runTransaction } from '@/shared/database/database';
import { listPendingRecords, saveRecordResult } from '@/shared/database/outbox';
import { findSyncState, saveSyncState } from '@/shared/database/syncState';
import { decodeInstant } from '@/shared/utils/dates';
import { requireValue } from '@/shared/utils/errors';
import { createTaskQueue } from '@/shared/utils/taskQueue';

import { applyPullPage } from './applyPullPage';
import { pruneHistory } from './pruneHistory';

/** Batches start small and double, so that a connection too slow for a full one still makes progress in each cycle. */
const INITIAL_BATCH_SIZE = 5;
const MAX_BATCH_SIZE = 100;
/** Far below the server's limit on a body. */
const MAX_BATCH_CHARACTERS = 1_500_000;

const enqueueCycle = createTaskQueue();

/** Pushes every pending record, then pulls. A cycle starts after the previous one has ended. */
export function runSyncCycle(context: ServiceContext): Promise<void> {
  return enqueueCycle(context.database, () => exchangeRecords(context));
}

async function exchangeRecords(context: ServiceContext): Promise<void> {
  const { session, database } = context;
  const login = session.findAnyLogin();
  if (!login) return;
  try {
    do {
      await pushPendingRecords(context, login.userId);
      await pullChanges(context, login.userId);
    } while (listPendingRecords(database, 1).length > 0);
  } catch (error) {
    if (hasErrorCode(error, 'not_a_member', 'device_not_permitted')) await session.removeLogin(login.userId);
    // The session itself removes a login whose refresh is refused. Another member's login then takes over.
    if (session.findLogin(login.userId)) throw error;
    await exchangeRecords(context);
  }
}

async function pushPendingRecords(context: ServiceContext, userId: string): Promise<void> {
  const { database, session } = context;
  const api = session.createApi({ userId, timeoutMs: LONG_REQUEST_TIMEOUT_MS });
  await exchangeStaleRecoveryToken(context, api);
  await uploadPriorDecisions(database, api);
  for (let batchSize = INITIAL_BATCH_SIZE; ; batchSize = Math.min(2 * batchSize, MAX_BATCH_SIZE)) {
    const records = selectBatch(database, batchSize);
    const epoch = findSyncState(database)?.epoch;
    // Without an epoch the device could not tell that a restore had undone its push, so it pulls first.
    if (!epoch) return;
    if (records.length === 0) return finishReplay(database);
    try {
      const { results, server_time } = await readData(api.POST('/sync/push', { body: { epoch, records } }));
      runTransaction(database, () => {
        records.forEach((record, index) => {
          const result = requireValue(results[index], `the result of record ${record.id}`);
          saveRecordResult(database, record.sequence_number, result, decodeInstant(server_time));
        });
      });
    } catch (error) {
      // The pull that follows receives the new epoch and queues the replay.
      if (hasErrorCode(error, 'epoch_changed')) return;
      throw error;
    }
  }
}

/**
 * A pull skips a row that has a pending record, and the server does not send it again for a replayed record that its
 * backup already held. So the pull after a replay starts from the beginning.
 */
function finishReplay(database: Database): void {
  const state = findSyncState(database);
  if (state?.isReplaying) saveSyncState(database, { ...state, cursor: `${state.epoch}:0`, isReplaying: false });
}

/** The first record is included whatever its size. */
function selectBatch(database: Database, batchSize: number): DeviceRecord[] {
  const batch: DeviceRecord[] = [];
  let characterCount = 0;
  for (const record of listPendingRecords(database, batchSize)) {
    characterCount += JSON.stringify(record).length;
    if (characterCount > MAX_BATCH_CHARACTERS && batch.length > 0) break;
    batch.push(record);
  }
  return batch;
}

async function pullChanges(context: ServiceContext, userId: string): Promise<void> {
  const api = context.session.createApi({ userId });
  for (;;) {
    const since = findSyncState(context.database)?.cursor;
    const page = await readData(api.GET('/sync/pull', { params: { query: { since } } }));
    applyPullPage(context, page);
    if (page.has_more) continue;
    pruneHistory(context.database, decodeInstant(page.server_time));
    return exchangeStaleRecoveryToken(context, api);
  }
}
