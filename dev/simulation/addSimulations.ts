import { AxiosError } from "axios";

import type { Camera } from "@/services/device/camera";
import type { DeviceServices } from "@/services/device/deviceServices";
import type { LocationProvider } from "@/services/device/locationProvider";
import type { SyncTriggers } from "@/services/device/syncTriggers";

import { onSettingChange, useDevSettings } from "./devSettings";

const LOW_STORAGE_BYTES = 120 * 1024 * 1024;
const LONG_VIDEO_DURATION_MS = 75_000;

const getSettings = useDevSettings.getState;

function blockWhileOffline<Request, Result>(
  send: (request: Request) => Promise<Result>,
): (request: Request) => Promise<Result> {
  return async (request) => {
    if (getSettings().isOffline) throw new AxiosError("Network Error", AxiosError.ERR_NETWORK);
    return send(request);
  };
}

function simulateCamera(camera: Camera): Camera {
  return {
    ...camera,
    getPermission: async () => (getSettings().isCameraDenied ? "blocked" : camera.getPermission()),
    requestPermission: async () =>
      getSettings().isCameraDenied ? "blocked" : camera.requestPermission(),
    async openSettings() {
      if (getSettings().isCameraDenied) useDevSettings.setState({ isCameraDenied: false });
      else await camera.openSettings();
    },
    async capture(mediaType) {
      if (getSettings().isCameraDenied) throw new Error("Missing camera permission");
      const capture = await camera.capture(mediaType);
      return capture?.mediaType === "video" && getSettings().isVideoTooLong
        ? { ...capture, durationMs: LONG_VIDEO_DURATION_MS }
        : capture;
    },
  };
}

function simulateLocation(location: LocationProvider): LocationProvider {
  return {
    ...location,
    getRecentPosition: async () =>
      getSettings().isLocationDenied ? null : location.getRecentPosition(),
    getCurrentPosition: async () =>
      getSettings().isLocationDenied ? null : location.getCurrentPosition(),
  };
}

function simulateSyncTriggers(triggers: SyncTriggers): SyncTriggers {
  return {
    ...triggers,
    onNetworkChange(listener) {
      const subscriptions = [
        triggers.onNetworkChange(listener),
        onSettingChange("isOffline", () => listener(!getSettings().isOffline)),
      ];
      return () => subscriptions.forEach((unsubscribe) => unsubscribe());
    },
    onAppStateChange(listener) {
      const subscriptions = [
        triggers.onAppStateChange(listener),
        // A real permission changes in the Settings app, from which the user then returns.
        onSettingChange("isCameraDenied", () => listener(true)),
      ];
      return () => subscriptions.forEach((unsubscribe) => unsubscribe());
    },
  };
}

/** Wraps `services` so that the dev menu's switches take effect, on a phone and in a browser. */
export function addSimulations(services: DeviceServices): DeviceServices {
  const { files, fileTransfer } = services;
  return {
    ...services,
    httpAdapter: blockWhileOffline(services.httpAdapter),
    fileTransfer: {
      upload: blockWhileOffline(fileTransfer.upload),
      download: blockWhileOffline(fileTransfer.download),
    },
    files: {
      ...files,
      getAvailableBytes: async () =>
        getSettings().isStorageLow ? LOW_STORAGE_BYTES : files.getAvailableBytes(),
    },
    camera: simulateCamera(services.camera),
    location: simulateLocation(services.location),
    syncTriggers: simulateSyncTriggers(services.syncTriggers),
  };
}
