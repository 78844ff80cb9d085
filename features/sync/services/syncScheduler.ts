import { NetworkError } from '@/shared/api/errors';
import type { ServiceContext } from '@/shared/context/ServiceContext';
import { logger } from '@/shared/utils/logger';

import { waitForChanges } from './longPoll';
import { runSyncCycle } from './syncCycle';

const MIN_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 15_000;
const IDLE_INTERVAL_MS = 60_000;

/**
 * Runs a sync cycle after a write, on a network change, on return to the foreground, when the server announces a
 * change, and on a timer. Returns a function that stops it.
 */
export function startSyncScheduler(context: ServiceContext): () => void {
  const { events, platform, syncStatus } = context;
  const stopController = new AbortController();
  let timer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;
  let isRequested = false;
  let isRunning = false;
  let isPolling = false;

  function scheduleCycle(delayMs: number): void {
    if (isRunning || stopController.signal.aborted) return;
    clearTimeout(timer);
    timer = setTimeout(() => void runCycle(), isRequested ? 0 : delayMs);
  }

  function requestCycle(): void {
    isRequested = true;
    scheduleCycle(0);
  }

  async function runCycle(): Promise<void> {
    isRequested = false;
    isRunning = true;
    syncStatus.setState({ isSyncing: true });
    try {
      await runSyncCycle(context).finally(() => (isRunning = false));
      failureCount = 0;
      syncStatus.setState({ isOnline: true, isSyncing: false, error: undefined });
      events.emit('syncCompleted');
      scheduleCycle(IDLE_INTERVAL_MS);
      void pollUntilNextCycle();
    } catch (error) {
      if (!(error instanceof NetworkError)) logger.error('Sync cycle failed', error);
      syncStatus.setState({ isOnline: false, isSyncing: false, error });
      scheduleCycle(Math.min(MIN_RETRY_DELAY_MS * 2 ** failureCount++, MAX_RETRY_DELAY_MS));
    }
  }

  async function pollUntilNextCycle(): Promise<void> {
    if (isPolling) return;
    isPolling = true;
    try {
      while (!isRunning && !isRequested) {
        if ((await waitForChanges(context, stopController.signal)) && !isRunning) requestCycle();
      }
    } catch {
      // The cycle finds out whether the server is unreachable, or only long polls are.
      scheduleCycle(MAX_RETRY_DELAY_MS);
    }
    isPolling = false;
  }

  events.on('syncRequested', requestCycle);
  const removeNetworkListener = platform.network.addChangeListener(requestCycle);
  const removeForegroundListener = platform.app.addForegroundListener(requestCycle);
  requestCycle();

  return function stopScheduler() {
    stopController.abort();
    clearTimeout(timer);
    events.off('syncRequested', requestCycle);
    removeNetworkListener();
    removeForegroundListener();
  };
}
