import { act, screen } from "@testing-library/react-native";

import { saveStepInputs } from "@/services/workOrders/stepInputs";
import { createAssignedOrder } from "@/test/support/assignedOrder";
import {
  closeInspection,
  completeInspection,
  completeSteps,
} from "@/test/support/inspectionActions";
import { setInitialLink } from "@/test/support/links";
import { activityScreen } from "@/test/support/pages/activityScreen";
import { findButton, findText, pressButton, waitUntil } from "@/test/support/pages/controls";
import type { Phone } from "@/test/support/phone";
import { killAndReopenApp, renderApp } from "@/test/support/renderApp";

const REFUSED_LABEL = "Not applied: the order was already closed";

function openOrder(phone: Phone, woId: string) {
  setInitialLink(`torquemark://work-orders/${woId}`);
  renderApp(phone);
}

async function openActivity(phone: Phone, woId: string) {
  openOrder(phone, woId);
  await activityScreen.open();
}

/** The manager closes the order with 0 V. The technician's 24 V and photo then arrive. */
async function createRefusedWork() {
  const { scenario, phone, woId, measureStep } = await createAssignedOrder();
  await completeSteps(phone, woId, { stepCount: 1 });
  await saveStepInputs(phone.workspace, measureStep, { voltage: "24" });

  const managerPhone = await scenario.signIn(scenario.team.manager);
  await completeInspection(managerPhone, woId);
  await closeInspection(managerPhone, woId);
  await managerPhone.sync();
  await phone.sync();
  return { managerPhone: await scenario.signIn(scenario.team.manager), phone, woId };
}

describe("the timeline", () => {
  it("says who did what, the latest first", async () => {
    const { scenario, phone, woId } = await createAssignedOrder();
    await scenario.updateWorkOrder(woId, { priority: "high" });

    await openActivity(phone, woId);

    const [latest, earliest] = await activityScreen.findEntries();
    expect(latest).toHaveTextContent(/Manager edited the order.*Priority.*Normal.*High/);
    expect(earliest).toHaveTextContent(/Manager created the order/);
  });

  it("adds the time of receipt to work that reached the server much later", async () => {
    const { scenario, phone, woId } = await createAssignedOrder();
    scenario.api.getTime = () => Date.now() + 10 * 60_000;
    await scenario.updateWorkOrder(woId, { priority: "high" });

    await openActivity(phone, woId);

    const [latest, earliest] = await activityScreen.findEntries();
    expect(latest).toHaveTextContent(/· received /);
    expect(earliest).not.toHaveTextContent(/received/);
  });

  it("shows a change that a later sync brings", async () => {
    const { scenario, phone, woId } = await createAssignedOrder();
    await openActivity(phone, woId);
    await activityScreen.findEntries();
    await scenario.updateWorkOrder(woId, { priority: "high" });

    await act(() => phone.sync());

    expect(await activityScreen.findValue("Priority, from Normal to High")).toBeVisible();
  });

  it("opens offline after a restart, with the time of its download", async () => {
    const { phone, woId } = await createAssignedOrder();
    await openActivity(phone, woId);
    await activityScreen.findEntries();
    await act(async () => phone.device.setOffline(true));
    setInitialLink(`torquemark://work-orders/${woId}`);

    await killAndReopenApp(phone);
    await activityScreen.open();

    await findText("Anything newer couldn’t be downloaded.");
    expect(screen.getByText(/^As of .* at /)).toBeVisible();
    expect(await activityScreen.findEntries()).toHaveLength(1);
  });

  it("asks for a connection the first time, and loads when it is back", async () => {
    const { phone, woId } = await createAssignedOrder();
    phone.device.setOffline(true);
    await openActivity(phone, woId);
    await findText("Connect to see the activity");

    await act(async () => phone.device.setOffline(false));

    expect(await activityScreen.findEntries()).toHaveLength(1);
  });

  it("says that unsent changes are not shown yet", async () => {
    const { phone, woId } = await createAssignedOrder();
    await openActivity(phone, woId);
    await activityScreen.findEntries();
    await act(async () => phone.device.setOffline(true));

    await act(() => completeSteps(phone, woId, { stepCount: 1 }));

    expect(await findText(/^Changes saved on this phone appear here/)).toBeVisible();
  });
});

describe("work refused after the close", () => {
  it("is announced to a manager on the order", async () => {
    const { managerPhone, woId } = await createRefusedWork();

    openOrder(managerPhone, woId);

    expect(await findText(/^\d changes arrived after the close$/)).toBeVisible();
  });

  it("is listed by itself, with the values that were kept", async () => {
    const { managerPhone, woId } = await createRefusedWork();
    openOrder(managerPhone, woId);

    await pressButton("See what was not applied");

    expect(await activityScreen.findValue("Voltage, 24 V, Kept instead: 0 V")).toBeVisible();
    const entries = await activityScreen.findEntries();
    expect(screen.getAllByText(REFUSED_LABEL)).toHaveLength(entries.length);
  });

  it("lets a manager open a refused photo", async () => {
    const { managerPhone, woId } = await createRefusedWork();
    openOrder(managerPhone, woId);
    await pressButton("See what was not applied");

    await pressButton("Open photo");

    await waitUntil(() => expect(screen.getByLabelText(/added a photo in/)).toBeVisible());
    expect(screen.getByText(REFUSED_LABEL)).toBeVisible();
  });

  it("stays in the timeline that a technician sees", async () => {
    const { phone, woId } = await createRefusedWork();

    await openActivity(phone, woId);

    expect(await findButton(/^Not applied \(\d\)$/)).toBeVisible();
  });
});
