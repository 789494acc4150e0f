import { setTimeout as delay } from "node:timers/promises";

import type { SSEStreamingApi } from "hono/streaming";

import { isAssignedTo, type Actor } from "@domain/permissions";

import type { OrganizationNotification } from "../../database/notifications";
import { checkAccess, type OrganizationAccess } from "../../database/organizationTransaction";
import type { Dependencies } from "../../dependencies";
import { ApiError } from "../../errors";
import type { OrganizationEvent } from "../../schemas/changes";

/** Shorter than the idle timeout of common proxies and mobile networks. */
const HEARTBEAT_INTERVAL_MS = 20_000;
/** Each `changed` event makes a device pull, so a burst of writes is sent as one event. */
const MIN_EVENT_INTERVAL_MS = 250;

function toEvents(notifications: OrganizationNotification[], actor: Actor): OrganizationEvent[] {
  const assignments = notifications
    .filter((notification) => notification.type === "assigned")
    .filter((assignment) => assignment.actorUid !== actor.uid && isAssignedTo(actor, assignment))
    .map(({ type, orgId, workOrderId }) => ({ type, orgId, workOrderId }));
  const change = notifications.find((notification) => notification.type === "changed");
  return change ? [...assignments, change] : assignments;
}

/**
 * Writes the organization's events to `stream` until the client leaves, the server stops, the
 * access token expires or the user loses access.
 */
export async function streamEvents(
  dependencies: Dependencies,
  access: OrganizationAccess,
  tokenExpiresAt: Date,
  stream: SSEStreamingApi,
): Promise<void> {
  const { notificationHub, clock, logger } = dependencies;
  const { closeSignal } = notificationHub;
  // The first event makes the device pull whatever changed before it was listening.
  const pending: OrganizationNotification[] = [{ type: "changed", orgId: access.orgId }];
  let isEnded = closeSignal.aborted;
  let stopWaiting: (() => void) | undefined;
  let unsubscribe: (() => void) | undefined;

  function end(): void {
    isEnded = true;
    stopWaiting?.();
  }

  const expiryTimer = setTimeout(end, tokenExpiresAt.getTime() - clock().getTime());
  const heartbeatTimer = setInterval(
    () => void stream.write(": heartbeat\n\n"),
    HEARTBEAT_INTERVAL_MS,
  );
  closeSignal.addEventListener("abort", end);
  stream.onAbort(end);

  try {
    unsubscribe = await notificationHub.subscribe(access.orgId, (notification) => {
      pending.push(notification);
      stopWaiting?.();
    });

    while (!isEnded) {
      if (pending.length === 0) await new Promise<void>((resolve) => (stopWaiting = resolve));
      if (isEnded) break;

      // Whatever ends a membership also notifies, so access is checked before anything is sent.
      const notifications = pending.splice(0);
      const actor = await checkAccess(dependencies, access);
      for (const event of toEvents(notifications, actor)) {
        await stream.writeSSE({ data: JSON.stringify(event) });
      }
      await delay(MIN_EVENT_INTERVAL_MS);
    }
  } catch (error) {
    // The response has started, so the client learns the reason when it reconnects.
    if (!(error instanceof ApiError)) logger.warn({ err: error }, "Event stream failed");
  } finally {
    unsubscribe?.();
    closeSignal.removeEventListener("abort", end);
    clearInterval(heartbeatTimer);
    clearTimeout(expiryTimer);
  }
}
