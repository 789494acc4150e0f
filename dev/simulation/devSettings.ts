import { create } from "zustand";

export interface DevSettings {
  /** Blocks the API only, so the preview still reloads. */
  isOffline: boolean;
  isCameraDenied: boolean;
  isLocationDenied: boolean;
  isStorageLow: boolean;
  isVideoTooLong: boolean;
  isMenuHidden: boolean;
  /** In a browser, the camera returns this file unchanged in place of a sample photo. */
  cameraPhotoUri: string | null;
  /** These two replace the default addresses at the next load, in a browser. */
  apiUrl: string | null;
  printUrl: string | null;
}

export const DEV_SETTINGS_KEY = "torquemark-dev-settings";

export const useDevSettings = create<DevSettings>(() => ({
  isOffline: false,
  isCameraDenied: false,
  isLocationDenied: false,
  isStorageLow: false,
  isVideoTooLong: false,
  isMenuHidden: false,
  cameraPhotoUri: null,
  apiUrl: null,
  printUrl: null,
}));

export function onSettingChange(name: keyof DevSettings, listener: () => void): () => void {
  return useDevSettings.subscribe((settings, previousSettings) => {
    if (settings[name] !== previousSettings[name]) listener();
  });
}
