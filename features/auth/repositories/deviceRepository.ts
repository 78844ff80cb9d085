import type { Schemas } from '@/shared/api/types';
import type { Database } from '@/shared/database/database';
import { prepareQuery } from '@/shared/database/prepareQuery';
import { devices, stores } from '@/shared/database/schema/stores';
import { upsertRow } from '@/shared/database/upsertRow';
import type { PlatformServices } from '@/shared/platform/PlatformServices';
import { decodeOptionalInstant } from '@/shared/utils/dates';
import { requireValue } from '@/shared/utils/errors';

export type Device = typeof devices.$inferSelect;

const getDeviceQuery = prepareQuery(database => database.select().from(devices));

export function findDevice(database: Database): Device | undefined {
  return getDeviceQuery(database).get();
}

export function getDevice(database: Database): Device {
  return requireValue(findDevice(database), 'the device registration');
}

/** Returns the id of the store that this install is registered in. */
export function findStoreId(database: Database): string | undefined {
  return database.select({ id: stores.id }).from(stores).get()?.id;
}

export function saveDevice(database: Database, device: Schemas['DeviceResponse']): void {
  upsertRow(database, devices, {
    id: device.id,
    branchId: device.branch_id,
    label: device.label,
    invoicePrefix: device.invoice_prefix,
    egsStatus: device.egs_status,
    certificateExpiresAt: decodeOptionalInstant(device.certificate_expires_at),
    retiredAt: decodeOptionalInstant(device.retired_at),
  });
}

/** The key names the device, because the iOS keychain can outlive an uninstall while the database does not. */
export function findDeviceSecret(platform: PlatformServices, deviceId: string): string | null {
  return platform.secureStorage.getItem(`deviceSecret.${deviceId}`);
}

export function saveDeviceSecret(platform: PlatformServices, deviceId: string, secret: string): void {
  platform.secureStorage.setItem(`deviceSecret.${deviceId}`, secret);
}

export function deleteDeviceSecret(platform: PlatformServices, deviceId: string): Promise<void> {
  return platform.secureStorage.removeItem(`deviceSecret.${deviceId}`);
}
