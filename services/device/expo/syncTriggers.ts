import { BackgroundTaskResult, registerTaskAsync } from "expo-background-task";
import { addNetworkStateListener } from "expo-network";
import { defineTask } from "expo-task-manager";
import { AppState } from "react-native";

import type { SyncTriggers } from "../syncTriggers";

const BACKGROUND_SYNC_TASK_NAME = "torquemark-sync";
/** The shortest interval that either system allows. */
const BACKGROUND_SYNC_INTERVAL_MINUTES = 15;

/** Call this at an entry point's module scope: a background launch renders no component. */
export function defineBackgroundSyncTask(runSync: () => Promise<boolean>): void {
  defineTask(BACKGROUND_SYNC_TASK_NAME, async () => {
    const isSuccessful = await runSync().catch(() => false);
    return isSuccessful ? BackgroundTaskResult.Success : BackgroundTaskResult.Failed;
  });
}

export const expoSyncTriggers: SyncTriggers = {
  onNetworkChange(listener) {
    // `isInternetReachable` is false on Android for a server on the local network.
    const subscription = addNetworkStateListener((state) => listener(state.isConnected !== false));
    return () => subscription.remove();
  },

  onAppStateChange(listener) {
    const subscription = AppState.addEventListener("change", (state) =>
      listener(state === "active"),
    );
    return () => subscription.remove();
  },

  async scheduleBackgroundSync() {
    try {
      await registerTaskAsync(BACKGROUND_SYNC_TASK_NAME, {
        minimumInterval: BACKGROUND_SYNC_INTERVAL_MINUTES,
      });
    } catch (error) {
      console.warn(`registerTaskAsync failed for task ${BACKGROUND_SYNC_TASK_NAME}`, error);
    }
  },
};
