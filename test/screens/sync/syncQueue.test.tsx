import { act, screen } from "@testing-library/react-native";

import { saveAsset } from "@/services/assets/assetCommands";
import { saveStepInputs } from "@/services/workOrders/stepInputs";
import { createAssignedOrder } from "@/test/support/assignedOrder";
import {
  closeInspection,
  completeInspection,
  completeSteps,
} from "@/test/support/inspectionActions";
import {
  findButton,
  findTab,
  findText,
  pressButton,
  waitUntil,
} from "@/test/support/pages/controls";
import { syncQueueScreen } from "@/test/support/pages/syncQueueScreen";
import type { Phone } from "@/test/support/phone";
import { renderApp } from "@/test/support/renderApp";
import { createScenario } from "@/test/support/scenario";

async function openQueue(phone: Phone) {
  renderApp(phone);
  await syncQueueScreen.open();
}

async function createOfflineWork() {
  const order = await createAssignedOrder();
  await completeSteps(order.phone, order.woId, { stepCount: 1 });
  order.phone.device.setOffline(true);
  return order;
}

/** Holds the next upload back until the returned function is called. */
function holdNextUpload(phone: Phone) {
  let releaseUpload = () => {};
  const release = new Promise<void>((resolve) => (releaseUpload = resolve));
  phone.device.network.interceptNext("POST /media", (request, send) =>
    release.then(() => send(request)),
  );
  return releaseUpload;
}

const waitForPhotoState = (state: RegExp) =>
  waitUntil(() => expect(syncQueueScreen.getItem("Photo")).toHaveTextContent(state));

describe("pending work", () => {
  it("acceptance 5: shows offline work as saved locally, then syncing, then synced", async () => {
    const { phone, woId } = await createAssignedOrder();
    phone.device.setOffline(true);
    await openQueue(phone);
    await findText("Nothing to send");

    await act(() => completeSteps(phone, woId, { stepCount: 1 }));
    await findText("4 items to send");
    await waitForPhotoState(/Saved locally/);

    const releaseUpload = holdNextUpload(phone);
    await act(async () => phone.device.setOffline(false));
    await waitForPhotoState(/Syncing/);

    releaseUpload();
    await waitForPhotoState(/Synced/);
    expect(await findText("Nothing to send")).toBeOnTheScreen();
  });

  it("shows a failed item's attempts, its error and the next try", async () => {
    await openQueue((await createOfflineWork()).phone);

    await waitForPhotoState(/1 attempt.*No answer from the server\. Next try in \d s/);
  });

  it("shows how much of a file has been uploaded", async () => {
    const { phone } = await createOfflineWork();
    await openQueue(phone);
    await waitForPhotoState(/1 attempt/);
    const itemId = (await phone.listQueue()).find((item) => item.entity === "media")!.id;

    const upload = { itemId, sentBytes: 11_000_000, totalBytes: 18_000_000 };
    act(() => phone.state.userSession.syncStore.setState({ upload }));

    expect(syncQueueScreen.getItem("Photo")).toHaveTextContent(/11 of 18 MB/);
  });

  it("sends at once on Retry now", async () => {
    const { phone } = await createOfflineWork();
    await openQueue(phone);
    await waitForPhotoState(/1 attempt/);
    phone.device.network.isOffline = false;

    await syncQueueScreen.retryNow();

    expect(await findText("Nothing to send")).toBeOnTheScreen();
  });

  it("counts the items on the Sync tab", async () => {
    renderApp((await createOfflineWork()).phone);

    await waitUntil(async () =>
      expect(await findTab("Sync")).toHaveAccessibleName("Sync, 4 items to send"),
    );
  });

  it("opens from the offline banner", async () => {
    renderApp((await createOfflineWork()).phone);

    await pressButton(/^Offline, 4 items saved locally/);

    expect(await findButton("Retry now")).toBeOnTheScreen();
  });

  it("tells a removed member that their work is kept", async () => {
    const { scenario, phone, woId } = await createAssignedOrder();
    await completeSteps(phone, woId, { stepCount: 1 });
    scenario.organization.updateMember(scenario.team.technician.uid, { active: false });

    renderApp(phone);

    expect(
      await findText(/4 items saved on this phone. You are no longer a member/),
    ).toBeOnTheScreen();
  });
});

describe("an order closed elsewhere", () => {
  async function createLateEdit() {
    const { scenario, phone, woId, measureStep } = await createAssignedOrder();
    await completeInspection(phone, woId);
    await phone.sync();
    const managerPhone = await scenario.signIn(scenario.team.manager);
    await closeInspection(managerPhone, woId);
    await managerPhone.sync();
    await saveStepInputs(phone.workspace, measureStep, { voltage: "24" });
    return { phone, woId };
  }

  it("shows the values that were not applied", async () => {
    await openQueue((await createLateEdit()).phone);

    await findText("Order closed elsewhere");
    expect(screen.getByText("24 V")).toBeOnTheScreen();
  });

  it("dismisses all of its items at once", async () => {
    const { phone, woId } = await createLateEdit();
    await saveStepInputs(phone.workspace, { woId, stepId: "restore" }, { remarks: "Late note" });
    await openQueue(phone);

    await pressButton(/Dismiss all 2/);

    expect(await findText("Nothing to send")).toBeOnTheScreen();
  });

  it("leaves the queue when it is dismissed", async () => {
    await openQueue((await createLateEdit()).phone);

    await pressButton("Dismiss");

    expect(await findText("Nothing to send")).toBeOnTheScreen();
  });
});

describe("a duplicate serial", () => {
  async function openQueueWithDuplicate() {
    const scenario = await createScenario();
    const phone = await scenario.signIn(scenario.team.manager);
    const fields = { kind: "equipment", brand: "Halden", model: "M4", serial: "ab-1 " } as const;
    await saveAsset(phone.workspace, { fields });
    await scenario.createAsset({ serial: "AB-1" });
    await phone.sync();
    await openQueue(phone);
  }

  it("is resolved by using the existing asset", async () => {
    await openQueueWithDuplicate();

    await pressButton("Use the existing asset");

    expect(await findText("Nothing to send")).toBeOnTheScreen();
  });

  it("is discarded only after a confirmation", async () => {
    await openQueueWithDuplicate();
    await pressButton("Discard");
    expect(screen.getByText("1 item to send")).toBeOnTheScreen();

    await pressButton("Discard item");

    expect(await findText("Nothing to send")).toBeOnTheScreen();
  });
});

describe("an order whose close was refused", () => {
  beforeEach(async () => {
    const { scenario, phone, woId } = await createAssignedOrder();
    await completeInspection(phone, woId);
    await closeInspection(phone, woId);
    await scenario.updateWorkOrder(woId, { flagged: true });
    await openQueue(phone);
  });

  it("is listed", async () => {
    expect(await findText(/must be closed again/)).toBeOnTheScreen();
  });

  it("is the headline once nothing is left to send", async () => {
    expect(await findText("1 order was not closed")).toBeOnTheScreen();
  });

  it("is counted on the Sync tab", async () => {
    expect(await findTab("Sync, 1 order was not closed")).toBeOnTheScreen();
  });
});

it("lets a former assignee dismiss the notice of a refused close", async () => {
  const { scenario, phone, woId } = await createAssignedOrder();
  await completeInspection(phone, woId);
  await closeInspection(phone, woId);
  const assigneeUid = scenario.team.secondTechnician.uid;
  await scenario.updateWorkOrder(woId, { flagged: true, assigneeUid });
  await openQueue(phone);
  await findText(/someone else must close it/);

  await pressButton("Dismiss");

  await waitUntil(() => expect(screen.queryByText(/was not closed/)).not.toBeOnTheScreen());
});

it("says that an item waits for a refused one", async () => {
  const { phone, woId } = await createAssignedOrder();
  await completeSteps(phone, woId, { stepCount: 1 });
  phone.device.disk.documents.clear();

  await openQueue(phone);

  expect(await findText("Waits for an item that needs attention.")).toBeOnTheScreen();
});

it("offers to redo a photo whose file is gone", async () => {
  const { phone, woId } = await createAssignedOrder();
  await completeSteps(phone, woId, { stepCount: 1 });
  phone.device.disk.documents.clear();

  await openQueue(phone);

  expect(await findButton("Remove and redo")).toBeOnTheScreen();
});
