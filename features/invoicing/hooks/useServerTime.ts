import { useEffect, useReducer } from 'react';

import { useServices } from '@/shared/context/useServices';
import type { Database } from '@/shared/database/database';
import { syncState } from '@/shared/database/schema/sync';
import { findSyncState } from '@/shared/database/syncState';
import { useLiveQuery } from '@/shared/hooks/useLiveQuery';
import type { PlatformServices } from '@/shared/platform/PlatformServices';
import { type Instant, MINUTE_MS } from '@/shared/utils/dates';

/** The estimated server time. It is refreshed every minute, on return to the foreground and after each pull. */
export function useServerTime(): Instant {
  const { platform } = useServices();
  const [tickCount, incrementTickCount] = useReducer((count: number) => count + 1, 0);

  useEffect(() => {
    const timer = setInterval(incrementTickCount, MINUTE_MS);
    const removeForegroundListener = platform.app.addForegroundListener(incrementTickCount);
    return () => {
      clearInterval(timer);
      removeForegroundListener();
    };
  }, [platform]);

  return useLiveQuery([syncState], readServerTime, platform.clock, tickCount);
}

function readServerTime(database: Database, clock: PlatformServices['clock'], _tickCount: number): Instant {
  return clock.getTime() + (findSyncState(database)?.clockOffsetMs ?? 0);
}
