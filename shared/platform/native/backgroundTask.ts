import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import { logger } from '@/shared/utils/logger';

/** Android's minimum. iOS chooses its own interval. */
const MINIMUM_INTERVAL_MINUTES = 15;

/** Call it while the entry module loads: the system starts the app without a screen to run the task. */
export function scheduleBackgroundTask(taskName: string, runTask: () => Promise<void>): void {
  defineTask(taskName, async () => {
    try {
      await runTask();
      return BackgroundTaskResult.Success;
    } catch (error) {
      logger.warn(`taskName=${taskName} failed`, error);
      return BackgroundTaskResult.Failed;
    }
  });
  registerTaskAsync(taskName, { minimumInterval: MINIMUM_INTERVAL_MINUTES }).catch((error: unknown) =>
    logger.warn(`taskName=${taskName} was not registered`, error)
  );
}
