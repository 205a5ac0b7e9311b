import {
  BackgroundTaskResult,
  BackgroundTaskStatus,
  getStatusAsync,
  registerTaskAsync,
  unregisterTaskAsync,
} from "expo-background-task";
import { defineTask } from "expo-task-manager";

const TASK_NAME = "sync";
// The shortest that Android accepts. Both systems treat it as a lower bound.
const MINIMUM_INTERVAL_MINUTES = 15;

/** Call it from the entry point: the system can start the app for the task without any view. */
export function defineBackgroundTask(runTask: () => Promise<void>): void {
  defineTask(TASK_NAME, () =>
    runTask().then(
      () => BackgroundTaskResult.Success,
      () => BackgroundTaskResult.Failed,
    ),
  );
}

export async function scheduleBackgroundTask(): Promise<void> {
  if ((await getStatusAsync()) !== BackgroundTaskStatus.Available) return;
  await registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES });
}

export function cancelBackgroundTask(): Promise<void> {
  return unregisterTaskAsync(TASK_NAME);
}
