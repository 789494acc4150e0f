import { BackgroundTaskResult, registerTaskAsync } from "expo-background-task";
import { addNetworkStateListener } from "expo-network";
import { defineTask } from "expo-task-manager";
import { AppState } from "react-native";

import { defineBackgroundSyncTask, expoSyncTriggers } from "@/services/device/expo/syncTriggers";

jest.mock("expo-background-task", () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: jest.fn(),
}));
jest.mock("expo-network", () => ({ addNetworkStateListener: jest.fn() }));
jest.mock("expo-task-manager", () => ({ defineTask: jest.fn() }));

const getLastCall = (mock: unknown) => (mock as jest.Mock).mock.lastCall;

it("counts a network without internet as connected, since the server may be on it", () => {
  const listener = jest.fn();
  expoSyncTriggers.onNetworkChange(listener);

  getLastCall(addNetworkStateListener)[0]({ isConnected: true, isInternetReachable: false });

  expect(listener).toHaveBeenCalledWith(true);
});

it.each([
  ["active", true],
  ["inactive", false],
  ["background", false],
])("reports the app state %s with isForeground %s", (state, isForeground) => {
  const listener = jest.fn();
  expoSyncTriggers.onAppStateChange(listener);

  getLastCall(AppState.addEventListener)[1](state);

  expect(listener).toHaveBeenCalledWith(isForeground);
});

it("registers the task that it defined", async () => {
  defineBackgroundSyncTask(async () => true);

  await expoSyncTriggers.scheduleBackgroundSync();

  expect(registerTaskAsync).toHaveBeenCalledWith(getLastCall(defineTask)[0], {
    minimumInterval: 15,
  });
});

it("only warns when the system refuses the task", async () => {
  const warn = jest.spyOn(console, "warn").mockImplementation();
  jest.mocked(registerTaskAsync).mockRejectedValueOnce(new Error("Restricted"));

  await expoSyncTriggers.scheduleBackgroundSync();

  expect(warn).toHaveBeenCalledTimes(1);
});

it.each([
  ["succeeds", async () => true, BackgroundTaskResult.Success],
  ["fails", async () => false, BackgroundTaskResult.Failed],
  ["throws", () => Promise.reject(new Error("Locked")), BackgroundTaskResult.Failed],
])("tells the system when a background sync %s", async (_title, runSync, expectedResult) => {
  defineBackgroundSyncTask(runSync);

  expect(await getLastCall(defineTask)[1]()).toBe(expectedResult);
});
