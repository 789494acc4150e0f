import type { RequestInterceptor } from "@/test/support/device/fakeNetwork";
import type { Phone } from "@/test/support/phone";

import type { Action, NetworkFault } from "./history";
import { getActingPhone, performAction } from "./userActions";
import { countEvent, type World } from "./world";

function createFaultInterceptors(
  editStep: () => Promise<void>,
): Record<NetworkFault, RequestInterceptor> {
  return {
    none: (request, send) => send(request),
    lostRequest: () => Promise.reject(new Error("The request was lost")),
    async lostResponse(request, send) {
      await (await send(request)).arrayBuffer();
      throw new Error("The response was lost");
    },
    errorBeforeCommit: () => new Response("", { status: 503 }),
    async errorAfterCommit(request, send) {
      await (await send(request)).arrayBuffer();
      return new Response("", { status: 502 });
    },
    expiredToken(request, send) {
      request.headers.set("Authorization", "Bearer expired");
      return send(request);
    },
    loginPage: () => new Response("<html>Log in to continue</html>"),
    async editInFlight(request, send) {
      const response = await send(request);
      await editStep();
      return response;
    },
  };
}

function injectNetworkFaults(world: World, phone: Phone, action: Action) {
  const remainingFaults = [...action.faults];
  const interceptors = createFaultInterceptors(() =>
    performAction(world, phone, { ...action, type: "editStep" }),
  );
  return phone.device.network.intercept((request, send) => {
    const fault = remainingFaults.shift() ?? "none";
    if (fault !== "none") countEvent(world, `fault: ${fault}`);
    return interceptors[fault](request, send);
  });
}

/** Performs one action under its faults. After a crash the app is opened again. */
export async function performActionWithFaults(world: World, action: Action) {
  const phone = getActingPhone(world, action);
  const stopNetworkFaults = injectNetworkFaults(world, phone, action);
  let stopCrashes = () => {};
  let callIndex = 0;
  // A call that outlives the action can still crash the app just after the action has returned.
  let hasCrashed = false;

  const crash = new Promise<void>((resolve) => {
    stopCrashes = phone.device.interceptCalls(() => {
      if (callIndex++ !== action.crashIndex) return;
      phone.device.restart();
      hasCrashed = true;
      resolve();
    });
  });
  await Promise.race([performAction(world, phone, action), crash]);
  stopCrashes();
  stopNetworkFaults();

  if (!hasCrashed) return;
  countEvent(world, "fault: crash");
  await phone.restart();
  await phone.state.userSession.recoverInterruptedWork();
}
