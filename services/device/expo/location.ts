import * as Location from "expo-location";

import type { Coordinates, LocationProvider } from "../locationProvider";
import { rejectAfterTimeout } from "./timeout";

const RECENT_POSITION_MAX_AGE_MS = 5 * 60_000;
const RECENT_POSITION_TIMEOUT_MS = 500;
const CURRENT_POSITION_TIMEOUT_MS = 15_000;

async function readPosition(
  getPosition: () => Promise<Location.LocationObject | null>,
  timeoutMs: number,
): Promise<Coordinates | null> {
  try {
    if (!(await Location.getForegroundPermissionsAsync()).granted) return null;
    const position = await rejectAfterTimeout(getPosition(), "Reading the position", timeoutMs);
    return position && { lat: position.coords.latitude, lng: position.coords.longitude };
  } catch {
    return null;
  }
}

export const expoLocation: LocationProvider = {
  async requestPermission() {
    try {
      const { status } = await Location.getForegroundPermissionsAsync();
      if (status === "undetermined") await Location.requestForegroundPermissionsAsync();
    } catch {
      // Evidence is saved without coordinates, as after a denial.
    }
  },

  getRecentPosition: () =>
    readPosition(
      () => Location.getLastKnownPositionAsync({ maxAge: RECENT_POSITION_MAX_AGE_MS }),
      RECENT_POSITION_TIMEOUT_MS,
    ),

  getCurrentPosition: () =>
    readPosition(
      () =>
        Location.getCurrentPositionAsync({
          accuracy: Location.Accuracy.High,
          // Android would otherwise interrupt every capture with a settings dialog.
          mayShowUserSettingsDialog: false,
        }),
      CURRENT_POSITION_TIMEOUT_MS,
    ),
};
