import type { OrganizationEvent } from "@/services/api/types";
import type { PushGateway, PushToken } from "@/services/device/pushGateway";

import { onSettingChange, useDevSettings } from "./devSettings";

export interface FakePushGateway extends PushGateway {
  emitAssignment(workOrderId: string): void;
}

/** Adds the dev menu's assignment events to those of `realGateway`. */
export function createFakePushGateway(realGateway: PushGateway): FakePushGateway {
  const handlers = new Set<(event: OrganizationEvent) => void>();
  let currentToken: PushToken | null = null;

  const updateRegistration = (): void =>
    realGateway.register(useDevSettings.getState().isOffline ? null : currentToken);
  const emit = (event: OrganizationEvent): void => handlers.forEach((handler) => handler(event));

  onSettingChange("isOffline", updateRegistration);
  realGateway.onMessage(emit);

  return {
    register(token) {
      currentToken = token;
      updateRegistration();
    },
    onMessage(handler) {
      handlers.add(handler);
      return () => void handlers.delete(handler);
    },
    emitAssignment(workOrderId) {
      if (currentToken) emit({ type: "assigned", orgId: currentToken.orgId, workOrderId });
    },
  };
}
