import { findDevice } from '@/features/auth/repositories/deviceRepository';
import { runSyncCycle } from '@/features/sync/services/syncCycle';
import type { PlatformServices } from '@/shared/platform/PlatformServices';

import { getServiceContext } from './getServiceContext';

/** The system can call this while no screen is mounted. */
export async function syncInBackground(platform: PlatformServices): Promise<void> {
  const context = await getServiceContext(platform);
  if (findDevice(context.database)) await runSyncCycle(context);
}
