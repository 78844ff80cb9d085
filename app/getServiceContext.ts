import { discardRestoredIdentity } from '@/features/auth/services/deviceRecovery';
import { createServiceContext } from '@/shared/context/ServiceContext';
import type { PlatformServices } from '@/shared/platform/PlatformServices';
import { memoizeByIdentity } from '@/shared/utils/memoize';

/** The screens and the background task share one context: two sessions would revoke each other's tokens. */
export const getServiceContext = memoizeByIdentity(async (platform: PlatformServices) => {
  const context = await createServiceContext(platform);
  await discardRestoredIdentity(context);
  return context;
});
