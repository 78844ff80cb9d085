import { EventEmitter } from 'eventemitter3';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { ApiClient } from '../api/client';
import { type Database, openDatabase } from '../database/database';
import type { PlatformServices } from '../platform/PlatformServices';
import { Session } from '../session/Session';

interface AppEvents {
  /** Can be emitted inside a transaction, so a listener must defer its work. */
  syncRequested: [];
  syncCompleted: [];
  lowStock: [productIds: string[]];
}

export interface SyncStatus {
  /** Whether the server answered the last sync cycle. */
  isOnline: boolean;
  isSyncing: boolean;
  /** Why the last sync cycle failed, if it did. */
  error?: unknown;
}

/** The dependencies that every service receives as its first parameter. */
export interface ServiceContext {
  platform: PlatformServices;
  database: Database;
  session: Session;
  /** Acts as the active user. */
  api: ApiClient;
  events: EventEmitter<AppEvents>;
  syncStatus: StoreApi<SyncStatus>;
}

export async function createServiceContext(platform: PlatformServices): Promise<ServiceContext> {
  const [database, session] = await Promise.all([openDatabase(platform.sqlite), Session.load(platform)]);
  return {
    platform,
    database,
    session,
    api: session.createApi(),
    events: new EventEmitter(),
    syncStatus: createStore<SyncStatus>(() => ({ isOnline: true, isSyncing: false })),
  };
}
