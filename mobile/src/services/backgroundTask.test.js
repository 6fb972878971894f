import * as BackgroundTask from "expo-background-task";
import { defineTask } from "expo-task-manager";
import { backgroundTask, defineBackgroundTask } from "./backgroundTask.js";

jest.mock("expo-task-manager", () => ({ defineTask: jest.fn() }));
jest.mock("expo-background-task", () => ({
  ...jest.requireActual("expo-background-task"),
  getStatusAsync: jest.fn(),
  registerTaskAsync: jest.fn(),
}));

const { BackgroundTaskResult, BackgroundTaskStatus } = BackgroundTask;

beforeEach(() => jest.clearAllMocks());

test("register registers the defined task", async () => {
  BackgroundTask.getStatusAsync.mockResolvedValue(BackgroundTaskStatus.Available);
  defineBackgroundTask(async () => {});

  await backgroundTask.register();

  const [taskName] = defineTask.mock.lastCall;
  expect(BackgroundTask.registerTaskAsync).toHaveBeenCalledWith(taskName, { minimumInterval: 240 });
});

test("register does nothing while background tasks are restricted", async () => {
  BackgroundTask.getStatusAsync.mockResolvedValue(BackgroundTaskStatus.Restricted);

  await backgroundTask.register();

  expect(BackgroundTask.registerTaskAsync).not.toHaveBeenCalled();
});

test("the task reports Failed when its body rejects", async () => {
  jest.spyOn(console, "error").mockImplementationOnce(() => {});
  defineBackgroundTask(() => Promise.reject(new Error("Storage is unavailable")));

  const [, executeTask] = defineTask.mock.lastCall;
  expect(await executeTask()).toBe(BackgroundTaskResult.Failed);
});
