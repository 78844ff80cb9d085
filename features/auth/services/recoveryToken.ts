import { type ApiClient, readData } from '@/shared/api/client';
import type { ServiceContext } from '@/shared/context/ServiceContext';
import { createTaskQueue } from '@/shared/utils/taskQueue';

import { findDevice, findDeviceSecret } from '../repositories/deviceRepository';
import { findRecoveryToken, saveRecoveryToken, setRecoveryTokenStale } from '../repositories/recoveryTokenRepository';

/** Without it, the late response of an earlier exchange could replace a newer token. */
const enqueueExchange = createTaskQueue();

/** Lets a restored server regain this device's registration from the stored token, and stores a current one. */
export function exchangeRecoveryToken({ database, platform }: ServiceContext, api: ApiClient): Promise<void> {
  return enqueueExchange(database, async () => {
    const device = findDevice(database);
    const secret = device && findDeviceSecret(platform, device.id);
    if (!secret) return;
    const body = { device_id: device.id, secret, token: findRecoveryToken(database, device.id)?.token ?? null };
    const { token } = await readData(api.POST('/devices/recovery-token', { body }));
    saveRecoveryToken(database, device.id, token);
  });
}

export async function exchangeStaleRecoveryToken(context: ServiceContext, api: ApiClient): Promise<void> {
  const { database } = context;
  const device = findDevice(database);
  if (device && findRecoveryToken(database, device.id)?.isStale === false) return;
  await exchangeRecoveryToken(context, api);
  setRecoveryTokenStale(database, false);
}
