import { devices } from '@/shared/database/schema/stores';
import { useLiveQuery } from '@/shared/hooks/useLiveQuery';

import { type Device, findDevice, getDevice } from '../repositories/deviceRepository';

export function useDevice(): Device {
  return useLiveQuery([devices], getDevice);
}

export function useIsRegistered(): boolean {
  return useLiveQuery([devices], findDevice) !== undefined;
}
