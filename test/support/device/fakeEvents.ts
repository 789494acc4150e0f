import type { OrganizationEvent } from "@/services/api/types";
import type { PushGateway, PushToken } from "@/services/device/pushGateway";
import type { SyncTriggers } from "@/services/device/syncTriggers";

import type { AppProcess } from "./appProcess";

export class FakeSyncTriggers {
  isBackgroundSyncScheduled = false;
  private readonly networkListeners = new Set<(isConnected: boolean) => void>();
  private readonly appStateListeners = new Set<(isForeground: boolean) => void>();

  emitNetworkChange(isConnected: boolean) {
    for (const listener of [...this.networkListeners]) listener(isConnected);
  }

  emitAppStateChange(isForeground: boolean) {
    for (const listener of [...this.appStateListeners]) listener(isForeground);
  }

  createService(appProcess: AppProcess): SyncTriggers {
    return {
      onNetworkChange: (listener) => appProcess.subscribe(this.networkListeners, listener),
      onAppStateChange: (listener) => appProcess.subscribe(this.appStateListeners, listener),
      scheduleBackgroundSync: async () => {
        this.isBackgroundSyncScheduled = true;
      },
    };
  }
}

export class FakePushGateway {
  token: PushToken | null = null;
  private readonly handlers = new Set<(event: OrganizationEvent) => void>();

  /** Delivers `event` only while the app is registered for its organization. */
  emit(event: OrganizationEvent) {
    if (event.orgId !== this.token?.orgId) return;
    for (const handler of [...this.handlers]) handler(event);
  }

  createService(appProcess: AppProcess): PushGateway {
    appProcess.onKill(() => (this.token = null));
    return {
      register: (token) => {
        if (appProcess.isAlive) this.token = token;
      },
      onMessage: (handler) => appProcess.subscribe(this.handlers, handler),
    };
  }
}
