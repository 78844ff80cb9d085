import { useEffect } from 'react';

import { useIsRegistered } from '@/features/auth/hooks/useDevice';
import { useServices } from '@/shared/context/useServices';

import { startSyncScheduler } from '../services/syncScheduler';

export function useSyncScheduler(): void {
  const context = useServices();
  const isRegistered = useIsRegistered();
  useEffect(() => (isRegistered ? startSyncScheduler(context) : undefined), [context, isRegistered]);
}
