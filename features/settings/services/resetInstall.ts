import { getDevice } from '@/features/auth/repositories/deviceRepository';
import { findChain } from '@/features/invoicing/repositories/chainRepository';
import { deletePrivateKey } from '@/features/invoicing/services/signingKey';
import type { ServiceContext } from '@/shared/context/ServiceContext';
import { deleteAllRows } from '@/shared/database/deleteAllRows';
import { listPendingRecords, requeueRecords } from '@/shared/database/outbox';
import { RuleError } from '@/shared/utils/errors';

/** Pushes and pulls. It is a parameter because the sync feature depends on this one. */
export type SyncRecords = (context: ServiceContext) => Promise<unknown>;

/**
 * Turns a retired device into an unregistered install, once the server holds every record. A record that the server
 * refuses is stored there too. Only the active owner stays signed in.
 */
export async function resetInstall(context: ServiceContext, syncRecords: SyncRecords): Promise<void> {
  const { database, platform, session } = context;
  const device = getDevice(database);
  if (device.retiredAt === null) throw new Error(`deviceId=${device.id} is not retired`);
  requeueRecords(database, 'failed');
  await syncRecords(context);
  const { logins, activeUserId } = session.store.getState();
  if (activeUserId === null || listPendingRecords(database, 1).length > 0) {
    throw new RuleError('settings.retired.uploadIncomplete', `deviceId=${device.id} did not complete its last sync`);
  }
  const chain = findChain(database);
  deleteAllRows(database);
  const otherLogins = logins.filter(login => login.userId !== activeUserId);
  await Promise.all([session.deletePin(activeUserId), ...otherLogins.map(login => session.removeLogin(login.userId))]);
  if (chain) await deletePrivateKey(platform, chain.keyId);
}
