/** For an install whose database has outlived its secure storage, as after a restore onto another phone. */
import { type ApiClient, readData } from '@/shared/api/client';
import type { Schemas } from '@/shared/api/types';
import type { ServiceContext } from '@/shared/context/ServiceContext';
import { hasRole } from '@/shared/session/roles';
import { hasStoredSession } from '@/shared/session/Session';
import { RuleError } from '@/shared/utils/errors';

import {
  deleteDeviceSecret,
  findDevice,
  findDeviceSecret,
  findStoreId,
  getDevice,
} from '../repositories/deviceRepository';
import { signIn, type VerifiedUser } from './signIn';

/**
 * A backup that is restored onto the same iPhone brings back the keystore and an outdated database, but no session.
 * Selling from it would repeat invoice numbers, so it is treated like a restore onto another phone.
 */
export async function discardRestoredIdentity({ database, platform }: ServiceContext): Promise<void> {
  const device = findDevice(database);
  if (device && !(await hasStoredSession(platform))) await deleteDeviceSecret(platform, device.id);
}

export function isDeviceSecretLost({ database, platform }: ServiceContext): boolean {
  const device = findDevice(database);
  return device !== undefined && findDeviceSecret(platform, device.id) === null;
}

export function requireStoreOwner({ database }: ServiceContext, { account }: VerifiedUser): void {
  const { membership } = account;
  if (membership && membership.store.id === findStoreId(database) && hasRole(membership.member, 'owner')) return;
  throw new RuleError('auth.recovery.ownerRequired', `userId=${account.user_id} does not own this device's store`);
}

export function requestRetirement(api: ApiClient, deviceId: string): Promise<Schemas['DeviceResponse']> {
  return readData(api.POST('/devices/{device_id}/retire', { params: { path: { device_id: deviceId } } }));
}

/** The server binds an owner without the secret only to a retired device, which can upload but never sell. */
export async function recoverDevice(context: ServiceContext, owner: VerifiedUser): Promise<void> {
  await requestRetirement(owner.api, getDevice(context.database).id);
  await signIn(context, owner);
}
