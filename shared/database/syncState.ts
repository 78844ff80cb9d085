import type { ServiceContext } from '../context/ServiceContext';
import type { Instant } from '../utils/dates';
import type { Database } from './database';
import { syncState } from './schema/sync';
import { upsertRow } from './upsertRow';

export type SyncState = Omit<typeof syncState.$inferSelect, 'id'>;

export function findSyncState(database: Database): SyncState | undefined {
  return database.select().from(syncState).get();
}

export function saveSyncState(database: Database, state: SyncState): void {
  upsertRow(database, syncState, { ...state, id: 1 });
}

/** The device's clock, corrected by the offset measured at the last pull. */
export function estimateServerTime({ database, platform }: ServiceContext): Instant {
  return platform.clock.getTime() + (findSyncState(database)?.clockOffsetMs ?? 0);
}

/** The server's own time at the last pull. No device clock affects it. */
export function findLastPullTime(database: Database): Instant | undefined {
  const state = findSyncState(database);
  return state && state.pulledAt + state.clockOffsetMs;
}
