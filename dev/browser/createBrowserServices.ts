import { getAdapter } from "axios";
import { AppState } from "react-native";

import type { DeviceServices } from "@/services/device/deviceServices";
import { expoCryptography } from "@/services/device/expo/cryptography";
import { createEventStreamGateway } from "@/services/device/expo/eventStreamGateway";
import type { LocationProvider } from "@/services/device/locationProvider";
import type { SecureStore } from "@/services/device/secureStore";
import type { SyncTriggers } from "@/services/device/syncTriggers";

import { API_PORT, PRINT_PORT } from "../ports";
import { useDevSettings } from "../simulation/devSettings";
import { browserSqlite } from "./browserSqlite";
import { fakeCamera } from "./fakeCamera";
import { FakeCodeScanner } from "./FakeCodeScanner";
import { FakeDateTimePicker } from "./FakeDateTimePicker";
import { fakeDocumentPicker } from "./fakeDocumentPicker";
import { createFakeFileStore } from "./fakeFileStore";
import { fakeFileTransfer } from "./fakeFileTransfer";
import { createFakeIdentityProvider } from "./fakeIdentityProvider";
import { fakeImageProcessor } from "./fakeImageProcessor";
import { createFakePrinter } from "./fakePrinter";
import { fakeSharing } from "./fakeSharing";
import { persistDevSettings } from "./persistDevSettings";
import { reportFontScale } from "./reportFontScale";

const BACKGROUND_SYNC_INTERVAL_MS = 15 * 60_000;
const SAMPLE_POSITION = { lat: 53.46731, lng: -2.32452 };

const fakeSecureStore: SecureStore = {
  getItem: async (key) => localStorage.getItem(`secure-store.${key}`),
  setItem: async (key, value) => localStorage.setItem(`secure-store.${key}`, value),
  deleteItem: async (key) => localStorage.removeItem(`secure-store.${key}`),
};

const fakeLocation: LocationProvider = {
  requestPermission: async () => {},
  getRecentPosition: async () => SAMPLE_POSITION,
  getCurrentPosition: async () => SAMPLE_POSITION,
};

const fakeSyncTriggers: SyncTriggers = {
  onNetworkChange(listener) {
    const subscription = new AbortController();
    window.addEventListener("online", () => listener(true), { signal: subscription.signal });
    window.addEventListener("offline", () => listener(false), { signal: subscription.signal });
    return () => subscription.abort();
  },
  onAppStateChange(listener) {
    const subscription = AppState.addEventListener("change", (state) =>
      listener(state === "active"),
    );
    return () => subscription.remove();
  },
  scheduleBackgroundSync: async () => {},
};

export function defineBackgroundSyncTask(runSync: () => Promise<boolean>): void {
  setInterval(() => void runSync(), BACKGROUND_SYNC_INTERVAL_MS);
}

export function createServices(): DeviceServices {
  persistDevSettings();
  reportFontScale();
  const settings = useDevSettings.getState();
  const apiUrl = settings.apiUrl ?? `http://${location.hostname}:${API_PORT}`;
  return {
    apiUrl,
    httpAdapter: getAdapter("xhr"),
    getTime: () => Date.now(),
    appleSignIn: createFakeIdentityProvider(apiUrl, "Apple"),
    camera: fakeCamera,
    cryptography: expoCryptography,
    documentPicker: fakeDocumentPicker,
    files: createFakeFileStore(),
    fileTransfer: fakeFileTransfer,
    googleSignIn: createFakeIdentityProvider(apiUrl, "Google"),
    haptics: { playSelection: () => {}, playSuccess: () => {} },
    imageProcessor: fakeImageProcessor,
    location: fakeLocation,
    printer: createFakePrinter(settings.printUrl ?? `http://127.0.0.1:${PRINT_PORT}`),
    pushGateway: createEventStreamGateway(apiUrl, (url, options) => fetch(url, options)),
    secureStore: fakeSecureStore,
    sharing: fakeSharing,
    sqlite: browserSqlite,
    syncTriggers: fakeSyncTriggers,
    views: { CodeScanner: FakeCodeScanner, DateTimePicker: FakeDateTimePicker },
  };
}
