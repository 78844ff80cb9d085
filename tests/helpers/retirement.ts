import { getDevice } from '@/features/auth/repositories/deviceRepository';
import { requestRetirement } from '@/features/auth/services/deviceRecovery';
import type { ServiceContext } from '@/shared/context/ServiceContext';

export async function retireOnServer({ api, database }: ServiceContext): Promise<void> {
  await requestRetirement(api, getDevice(database).id);
}
