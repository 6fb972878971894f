import { schedule, shutdown } from "node-cron";
import { deleteExpiredRows } from "./deleteExpiredRows.js";
import { refreshDueSubscriptions } from "./refreshDueSubscriptions.js";

// Every instance runs these. Both tasks are safe to run concurrently.
const TASKS = [
  { cronExpression: "17 * * * *", runTask: deleteExpiredRows },
  { cronExpression: "* * * * *", runTask: refreshDueSubscriptions },
];

/** Schedules the periodic tasks. `stop()` waits up to 5 s for those that are running. */
export function startScheduler(dependencies) {
  const { logger } = dependencies;
  const abortController = new AbortController();
  for (const { cronExpression, runTask } of TASKS) {
    const options = { name: runTask.name, noOverlap: true, logger };
    schedule(cronExpression, () => runTask(dependencies, abortController.signal), options);
  }
  return {
    stop() {
      abortController.abort();
      return shutdown();
    },
  };
}
