import { NetworkError } from '@/shared/api/errors';
import type { ServiceContext } from '@/shared/context/ServiceContext';
import { logger } from '@/shared/utils/logger';

import { runSyncCycle } from './syncCycle';

const MIN_DELAY_MS = 1000;
const MAX_DELAY_MS = 15_000;

/**
 * Runs one sync cycle at a time: after a write, on a network change, on return to the foreground, and on a timer
 * whose delay doubles while nothing else triggers it. Returns a function that stops it.
 */
export function startSyncScheduler(context: ServiceContext): () => void {
  const { events, platform, syncStatus } = context;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let nextDelayMs = 0;
  let isRunning = false;
  let isStopped = false;

  function scheduleCycle(): void {
    if (isRunning || isStopped) return;
    clearTimeout(timer);
    timer = setTimeout(() => void runCycle(), nextDelayMs);
  }

  function requestCycle(): void {
    nextDelayMs = 0;
    scheduleCycle();
  }

  async function runCycle(): Promise<void> {
    isRunning = true;
    nextDelayMs = Math.min(Math.max(2 * nextDelayMs, MIN_DELAY_MS), MAX_DELAY_MS);
    syncStatus.setState({ isSyncing: true });
    try {
      await runSyncCycle(context);
      syncStatus.setState({ isOnline: true, isSyncing: false, error: undefined });
      events.emit('syncCompleted');
    } catch (error) {
      if (!(error instanceof NetworkError)) logger.error('Sync cycle failed', error);
      syncStatus.setState({ isOnline: false, isSyncing: false, error });
    }
    isRunning = false;
    scheduleCycle();
  }

  events.on('syncRequested', requestCycle);
  const removeNetworkListener = platform.network.addChangeListener(requestCycle);
  const removeForegroundListener = platform.app.addForegroundListener(requestCycle);
  scheduleCycle();

  return function stopScheduler() {
    isStopped = true;
    clearTimeout(timer);
    events.off('syncRequested', requestCycle);
    removeNetworkListener();
    removeForegroundListener();
  };
}
