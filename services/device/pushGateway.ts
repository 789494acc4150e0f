import type { OrganizationEvent } from "@/services/api/types";

import type { Unsubscribe } from "./syncTriggers";

/** Identifies the subscriber. The gateway asks for a current access token at each connection. */
export interface PushToken {
  orgId: string;
  getAccessToken(): Promise<string>;
}

export interface PushGateway {
  /** Starts delivery for `token`, replacing the previous registration. Null stops delivery. */
  register(token: PushToken | null): void;
  /** A `changed` event is also emitted after each connection, to cover events that were missed. */
  onMessage(handler: (event: OrganizationEvent) => void): Unsubscribe;
}
