import { openNodeSqlite } from '@/dev/standIns/nodeSqlite';
import { getDevice } from '@/features/auth/repositories/deviceRepository';
import type { Sale } from '@/features/sales/repositories/saleRepository';
import { runSyncCycle } from '@/features/sync/services/syncCycle';
import { hasErrorCode, NetworkError } from '@/shared/api/errors';
import { createServiceContext } from '@/shared/context/ServiceContext';
import { createOnlineDevice, type OnlineDevice } from '@/tests/helpers/onlineDevice';

import type { FaultyNetwork } from './FaultyNetwork';
import type { SimulationServer } from './SimulationServer';

/** A new session token can expire, or be lost in a restore, before its first use. */
export function ignoreTransientError(error: unknown): void {
  if (!(error instanceof NetworkError) && !hasErrorCode(error, 'invalid_token')) throw error;
}

/** One install of the app. Its SQLite file and its storage survive a restart, and nothing else does. */
export class SimulatedDevice {
  /** Set by `registerInstall`, and replaced by each restart. */
  app!: OnlineDevice;
  isOnline = true;
  clockErrorMs = 0;
  /** The invoice or credit note of each receipt that was shown, kept outside the device's database. */
  readonly receipts: Sale[] = [];
  readonly syncErrors: string[] = [];
  private sqlite: ReturnType<typeof openNodeSqlite>;
  private syncCycle: Promise<void> = Promise.resolve();
  private isRestarting = false;

  constructor(
    private readonly databasePath: string,
    private readonly server: SimulationServer,
    private readonly network: FaultyNetwork
  ) {
    this.sqlite = openNodeSqlite(databasePath);
  }

  get id(): string {
    return getDevice(this.app.database).id;
  }

  get branchId(): string {
    return getDevice(this.app.database).branchId;
  }

  /** Without `contact`, creates a store. */
  async registerInstall(options: { contact?: string; branchId?: string }): Promise<void> {
    const platform = {
      sqlite: this.sqlite,
      fetch: (request: Request) => this.sendRequest(request),
      clock: { getTime: () => this.server.getTime() + this.clockErrorMs },
    };
    this.app = await createOnlineDevice({ ...options, platform });
  }

  /** As in the app, one cycle runs at a time, and later operations do not wait for it. */
  async startSync(): Promise<void> {
    await this.syncCycle;
    this.syncCycle = runSyncCycle(this.app)
      .catch(ignoreTransientError)
      .catch((error: Error) => void this.syncErrors.push(String(error.stack)));
  }

  waitForSync(): Promise<void> {
    return this.syncCycle;
  }

  /** A request in flight reaches the server, and its response is lost. */
  async restartApp(): Promise<void> {
    await this.stopApp();
    this.sqlite = openNodeSqlite(this.databasePath);
    this.app = { ...this.app, ...(await createServiceContext({ ...this.app.platform, sqlite: this.sqlite })) };
    this.isRestarting = false;
  }

  private async stopApp(): Promise<void> {
    this.isRestarting = true;
    await this.syncCycle;
    this.sqlite.close();
  }

  private async sendRequest(request: Request): Promise<Response> {
    this.checkConnection();
    const response = await this.network.sendRequest(request);
    this.checkConnection();
    return response;
  }

  private checkConnection(): void {
    if (!this.isOnline || this.isRestarting) throw new TypeError('The device has no connection');
  }
}
