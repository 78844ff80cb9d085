import { useEffect } from 'react';

import { useServices } from '@/shared/context/useServices';
import { logger } from '@/shared/utils/logger';

import { useOpenShift } from './useOpenShift';

export function useKeepAwakeDuringShift(): void {
  const { app } = useServices().platform;
  const hasOpenShift = useOpenShift() !== undefined;
  useEffect(() => {
    if (!hasOpenShift) return;
    app.setKeepAwake(true).catch(logger.error);
    return () => void app.setKeepAwake(false).catch(logger.error);
  }, [app, hasOpenShift]);
}
