import type { UserSession } from "@/services/auth/userSession";
import type { Unsubscribe } from "@/services/device/syncTriggers";

/** Syncs now, and again on each reconnect, return to the foreground and server event. */
export function startAutomaticSync(userSession: UserSession, orgId: string | null): Unsubscribe {
  const { context, credentials, scheduler, syncStore } = userSession;
  const { syncTriggers, pushGateway } = context.device;

  async function getAccessToken(): Promise<string> {
    // Tokens are opaque, so a request is the way to have an expired one refreshed.
    await context.api.request("get", "/me");
    return credentials.getTokens().accessToken;
  }

  function connectEvents(): void {
    pushGateway.register(orgId === null ? null : { orgId, getAccessToken });
  }

  function resume(): void {
    connectEvents();
    void userSession.syncNow();
  }

  const subscriptions = [
    pushGateway.onMessage(scheduler.requestSync),
    syncTriggers.onNetworkChange((isConnected) => {
      if (isConnected) resume();
      else syncStore.setState({ isOffline: true });
    }),
    syncTriggers.onAppStateChange((isForeground) => {
      if (isForeground) resume();
      else pushGateway.register(null);
    }),
  ];
  scheduler.start();
  void syncTriggers.scheduleBackgroundSync();
  void userSession.recoverInterruptedWork();
  resume();

  return () => {
    subscriptions.forEach((unsubscribe) => unsubscribe());
    pushGateway.register(null);
    scheduler.stop();
  };
}
