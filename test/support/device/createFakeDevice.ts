import { createHash, randomUUID } from "node:crypto";

import type { DeviceServices } from "@/services/device/deviceServices";

import { AppProcess, type CallInterceptor } from "./appProcess";
import { FakeCamera } from "./fakeCamera";
import { FakeDatabases } from "./fakeDatabases";
import { FakeDisk } from "./fakeDisk";
import { FakePushGateway, FakeSyncTriggers } from "./fakeEvents";
import { createFakeImageProcessor } from "./fakeImageProcessor";
import { FakeClock, FakeDocumentPicker, FakeIdentityProvider, FakeLocation } from "./fakeInputs";
import { FakeNetwork, type FetchHandler } from "./fakeNetwork";
import { FakeHaptics, FakePrinter, FakeSharing } from "./fakeOutputs";
import { FakeSecureStore } from "./fakeSecureStore";
import { FakeCodeScanner, FakeDateTimePicker } from "./fakeViews";

export interface FakeDeviceOptions {
  apiUrl: string;
  /** Receives every request that the app makes. */
  fetch: FetchHandler;
  /** Replaces random UUIDs, to make a run repeatable. */
  createId?: () => string;
  /** Keeps the databases in this existing directory instead of in memory. */
  databaseDirectory?: string;
}

export type FakeDevice = ReturnType<typeof createFakeDevice>;

/** A phone. `services` is what the app receives, and the other members control and inspect it. */
export function createFakeDevice(options: FakeDeviceOptions) {
  const createId = options.createId ?? (() => randomUUID());
  const disk = new FakeDisk();
  const fakes = {
    appleSignIn: new FakeIdentityProvider(),
    camera: new FakeCamera(disk, createId),
    clock: new FakeClock(),
    codeScanner: new FakeCodeScanner(),
    databases: new FakeDatabases(disk, options.databaseDirectory),
    dateTimePicker: new FakeDateTimePicker(),
    disk,
    documentPicker: new FakeDocumentPicker(disk),
    googleSignIn: new FakeIdentityProvider(),
    haptics: new FakeHaptics(),
    location: new FakeLocation(),
    network: new FakeNetwork(options.fetch, disk),
    printer: new FakePrinter(disk, createId),
    pushGateway: new FakePushGateway(),
    secureStore: new FakeSecureStore(),
    sharing: new FakeSharing(disk),
    syncTriggers: new FakeSyncTriggers(),
  };
  const callInterceptors = new Set<CallInterceptor>();

  const createServices = (owner: AppProcess): DeviceServices => ({
    apiUrl: options.apiUrl,
    httpAdapter: owner.bindFunction("httpAdapter", fakes.network.httpAdapter),
    getTime: fakes.clock.getTime,
    appleSignIn: owner.bindService("appleSignIn", fakes.appleSignIn.service),
    camera: owner.bindService("camera", fakes.camera.service),
    cryptography: { createId, hashText: owner.bindFunction("cryptography.hashText", hashText) },
    documentPicker: owner.bindService("documentPicker", fakes.documentPicker.service),
    files: owner.bindService("files", disk.createFileStore()),
    fileTransfer: owner.bindService("fileTransfer", fakes.network.fileTransfer),
    googleSignIn: owner.bindService("googleSignIn", fakes.googleSignIn.service),
    haptics: fakes.haptics.service,
    imageProcessor: owner.bindService("imageProcessor", createFakeImageProcessor(disk)),
    location: owner.bindService("location", fakes.location.service),
    printer: owner.bindService("printer", fakes.printer.service),
    pushGateway: fakes.pushGateway.createService(owner),
    secureStore: owner.bindService("secureStore", fakes.secureStore.service),
    sharing: owner.bindService("sharing", fakes.sharing.service),
    sqlite: fakes.databases.createDriver(owner),
    syncTriggers: fakes.syncTriggers.createService(owner),
    views: {
      CodeScanner: fakes.codeScanner.createComponent(),
      DateTimePicker: fakes.dateTimePicker.createComponent(),
    },
  });

  let appProcess = new AppProcess(callInterceptors);

  const device = {
    ...fakes,

    /** The services of the current app process. */
    services: createServices(appProcess),

    /** Switches the network and tells the app, as airplane mode does. */
    setOffline(isOffline: boolean) {
      fakes.network.isOffline = isOffline;
      fakes.syncTriggers.emitNetworkChange(!isOffline);
    },

    /** Returns a function that removes the interceptor. */
    interceptCalls(interceptor: CallInterceptor) {
      callInterceptors.add(interceptor);
      return () => void callInterceptors.delete(interceptor);
    },

    /**
     * Kills the app: calls on the previous services never settle, and an open transaction rolls
     * back. Returns new services over the same databases, files and secure store.
     */
    restart(): DeviceServices {
      appProcess.kill();
      appProcess = new AppProcess(callInterceptors);
      device.services = createServices(appProcess);
      return device.services;
    },

    /** Kills the app and frees the databases. */
    dispose() {
      appProcess.kill();
      fakes.databases.closeAll();
    },
  };
  return device;
}

async function hashText(text: string) {
  return createHash("sha256").update(text).digest("hex");
}
