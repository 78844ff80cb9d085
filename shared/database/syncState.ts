import { desc } from 'drizzle-orm';

import type { ServiceContext } from '../context/ServiceContext';
import type { Instant } from '../utils/dates';
import type { Database } from './database';
import { prepareQuery } from './prepareQuery';
import { outbox, syncState } from './schema/sync';
import { upsertRow } from './upsertRow';

export type SyncState = Omit<typeof syncState.$inferSelect, 'id'>;

const getSyncStateQuery = prepareQuery(database => database.select().from(syncState));

export function findSyncState(database: Database): SyncState | undefined {
  return getSyncStateQuery(database).get();
}

export function saveSyncState(database: Database, state: Omit<typeof syncState.$inferInsert, 'id'>): void {
  upsertRow(database, syncState, { ...state, id: 1 });
}

/** The device's clock, corrected by the offset measured at the last pull. It is never earlier than that pull. */
export function estimateServerTime({ database, platform }: ServiceContext): Instant {
  const deviceTime = platform.clock.getTime();
  const state = findSyncState(database);
  if (!state) return deviceTime;
  if (deviceTime >= state.pulledAt) return deviceTime + state.clockOffsetMs;
  // The clock was set back, so the offset no longer applies. Records stay in order, which counts depend on.
  return Math.max(deviceTime, state.pulledAt + state.clockOffsetMs, getLastRecordTime(database) + 1);
}

function getLastRecordTime(database: Database): Instant {
  const row = database
    .select({ occurredAt: outbox.occurredAt })
    .from(outbox)
    .orderBy(desc(outbox.sequenceNumber))
    .limit(1)
    .get();
  return row?.occurredAt ?? 0;
}

/** The server's own time at the last pull. No device clock affects it. */
export function findLastPullTime(database: Database): Instant | undefined {
  const state = findSyncState(database);
  return state && state.pulledAt + state.clockOffsetMs;
}
