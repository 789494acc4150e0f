import { saveStepInputs } from "@/services/workOrders/stepInputs";
import { createAssignedOrder } from "@/test/support/assignedOrder";

let stopRuntime: (() => void) | undefined;

beforeEach(() => {
  jest.useFakeTimers({ doNotFake: ["nextTick", "queueMicrotask", "setImmediate"] });
});

afterEach(() => {
  stopRuntime?.();
  jest.useRealTimers();
});

async function startApp() {
  const order = await createAssignedOrder();
  stopRuntime = order.phone.runtime.start();
  await jest.advanceTimersByTimeAsync(1_000);
  return order;
}

/** Leaves an edit in the queue whose next attempt is 30 s away. */
async function startAppWithDelayedEdit() {
  const order = await startApp();
  order.phone.device.network.isOffline = true;
  await saveStepInputs(order.phone.workspace, order.measureStep, { voltage: "24" });
  await jest.advanceTimersByTimeAsync(7_000);
  order.phone.device.network.isOffline = false;
  return order;
}

describe("automatic sync", () => {
  it("runs soon after an edit", async () => {
    const { phone, measureStep } = await startApp();

    await saveStepInputs(phone.workspace, measureStep, { voltage: "24" });
    await jest.advanceTimersByTimeAsync(1_000);

    expect(await phone.listQueue()).toEqual([]);
  });

  it("waits out the retry delay and then runs", async () => {
    const { phone } = await startAppWithDelayedEdit();

    await jest.advanceTimersByTimeAsync(20_000);
    const itemsDuringDelay = await phone.listQueue();
    await jest.advanceTimersByTimeAsync(15_000);

    expect(itemsDuringDelay).toHaveLength(2);
    expect(await phone.listQueue()).toEqual([]);
  });

  it("records a timeout on the items of a request that gets no answer", async () => {
    const { phone, measureStep } = await startApp();
    phone.device.network.interceptNext("/batch", () => new Promise<never>(() => {}));

    await saveStepInputs(phone.workspace, measureStep, { voltage: "24" });
    await jest.advanceTimersByTimeAsync(61_000);

    expect((await phone.listQueue()).map((item) => item.errorCode)).toEqual(["timeout", "timeout"]);
  });

  it("runs at once when the network returns", async () => {
    const { phone } = await startAppWithDelayedEdit();

    phone.device.setOffline(false);
    await jest.advanceTimersByTimeAsync(100);

    expect(await phone.listQueue()).toEqual([]);
  });

  it("runs at once when the app returns to the foreground", async () => {
    const { phone } = await startAppWithDelayedEdit();

    phone.device.syncTriggers.emitAppStateChange(true);
    await jest.advanceTimersByTimeAsync(100);

    expect(await phone.listQueue()).toEqual([]);
  });

  it("pulls when the server sends an event", async () => {
    const { scenario, phone } = await startApp();
    const { id: workOrderId, orgId } = await scenario.createWorkOrder();

    phone.device.pushGateway.emit({ type: "assigned", orgId, workOrderId });
    await jest.advanceTimersByTimeAsync(1_000);

    expect(await phone.findInspection(workOrderId)).not.toBeNull();
  });
});
