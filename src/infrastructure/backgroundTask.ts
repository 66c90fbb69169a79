import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import type { BackgroundTask } from '../ports/device';

const TASK_NAME = 'background-sync';
const MINIMUM_INTERVAL_MINUTES = 15;

export const backgroundTask: BackgroundTask = {
  setHandler(handler) {
    defineTask(TASK_NAME, () =>
      handler().then(
        () => BackgroundTaskResult.Success,
        () => BackgroundTaskResult.Failed,
      ),
    );
  },
  scheduleTask: () => registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES }),
  cancelTask: () => unregisterTaskAsync(TASK_NAME),
};
