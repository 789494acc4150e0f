import Constants from "expo-constants";

import type { GoogleClientIds } from "./googleSignIn";

export interface BuildSettings extends GoogleClientIds {
  apiUrl: string;
}

/** Returns the settings that app.config.ts embedded when the app was built. */
export function getBuildSettings(): BuildSettings {
  const settings: Partial<BuildSettings> = Constants.expoConfig?.extra ?? {};
  if (!settings.apiUrl) {
    throw new Error("API_URL was not set when this app was built. See docs/releasing.md.");
  }
  return { ...settings, apiUrl: settings.apiUrl };
}
