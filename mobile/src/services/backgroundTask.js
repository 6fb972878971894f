import * as BackgroundTask from "expo-background-task";
import * as TaskManager from "expo-task-manager";

const TASK_NAME = "backgroundRefresh";
// A lower bound: the operating system decides when the task runs.
const MINIMUM_INTERVAL_MINUTES = 4 * 60;

/** Call at module scope: a background launch loads the bundle but renders no component. */
export function defineBackgroundTask(runTask) {
  TaskManager.defineTask(TASK_NAME, async () => {
    try {
      await runTask();
      return BackgroundTask.BackgroundTaskResult.Success;
    } catch (error) {
      console.error(`Background task ${TASK_NAME} failed`, error);
      return BackgroundTask.BackgroundTaskResult.Failed;
    }
  });
}

export const backgroundTask = {
  async register() {
    const status = await BackgroundTask.getStatusAsync();
    if (status === BackgroundTask.BackgroundTaskStatus.Restricted) return;
    await BackgroundTask.registerTaskAsync(TASK_NAME, {
      minimumInterval: MINIMUM_INTERVAL_MINUTES,
    });
  },
};
