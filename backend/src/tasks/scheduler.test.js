import { afterEach, beforeEach, expect, test, vi } from "vitest";
import { createMemoryLogger } from "@hopperwise/dev/backend/memoryLogger.js";
import { MS_PER_HOUR, MS_PER_MINUTE } from "../utils/time.js";
import { deleteExpiredRows } from "./deleteExpiredRows.js";
import { refreshDueSubscriptions } from "./refreshDueSubscriptions.js";
import { startScheduler } from "./scheduler.js";

vi.mock("./deleteExpiredRows.js");
vi.mock("./refreshDueSubscriptions.js");

let logger;
let scheduler;

beforeEach(() => {
  vi.resetAllMocks();
  vi.useFakeTimers({ now: new Date("2027-01-04T12:00:30Z") });
  logger = createMemoryLogger();
  scheduler = startScheduler({ logger });
});

afterEach(async () => {
  await scheduler.stop();
  vi.useRealTimers();
});

test("deletes expired rows once an hour", async () => {
  await vi.advanceTimersByTimeAsync(MS_PER_HOUR);
  expect(deleteExpiredRows).toHaveBeenCalledOnce();
});

test("refreshes subscriptions every minute, also after a failed run", async () => {
  refreshDueSubscriptions.mockRejectedValueOnce(new Error("Connection terminated"));
  await vi.advanceTimersByTimeAsync(3 * MS_PER_MINUTE);
  expect(refreshDueSubscriptions).toHaveBeenCalledTimes(3);
});

test("logs the error of a failed run", async () => {
  const error = new Error("Connection terminated");
  refreshDueSubscriptions.mockRejectedValueOnce(error);
  await vi.advanceTimersByTimeAsync(MS_PER_MINUTE);
  expect(logger.entries).toEqual([{ level: "error", values: [error] }]);
});

test("starts no task after stop", async () => {
  await scheduler.stop();
  await vi.advanceTimersByTimeAsync(MS_PER_HOUR);
  expect(refreshDueSubscriptions).not.toHaveBeenCalled();
});
