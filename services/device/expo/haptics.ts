import { notificationAsync, NotificationFeedbackType, selectionAsync } from "expo-haptics";

import type { Haptics } from "../haptics";

const ignoreError = (): void => {};

export const expoHaptics: Haptics = {
  playSelection: () => void selectionAsync().catch(ignoreError),
  playSuccess: () => void notificationAsync(NotificationFeedbackType.Success).catch(ignoreError),
};
