import { getDevice, saveDevice } from '@/features/auth/repositories/deviceRepository';
import { requestRetirement } from '@/features/auth/services/deviceRecovery';
import { readData } from '@/shared/api/client';
import type { Schemas } from '@/shared/api/types';
import type { ServiceContext } from '@/shared/context/ServiceContext';
import type { Database } from '@/shared/database/database';

export function fetchDevices({ api }: ServiceContext): Promise<Schemas['DeviceResponse'][]> {
  return readData(api.GET('/devices'));
}

export async function renameDevice({ api, database }: ServiceContext, deviceId: string, label: string): Promise<void> {
  const options = { params: { path: { device_id: deviceId } }, body: { label } };
  saveIfOwnDevice(database, await readData(api.PUT('/devices/{device_id}', options)));
}

export async function retireDevice({ api, database }: ServiceContext, deviceId: string): Promise<void> {
  saveIfOwnDevice(database, await requestRetirement(api, deviceId));
}

function saveIfOwnDevice(database: Database, device: Schemas['DeviceResponse']): void {
  if (device.id === getDevice(database).id) saveDevice(database, device);
}
