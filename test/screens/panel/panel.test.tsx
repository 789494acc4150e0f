import { act, screen } from "@testing-library/react-native";

import type { TokenPair, WorkOrderWrite } from "@/services/api/types";
import { createCompletedOrder } from "@/test/support/completedOrder";
import { completeSteps } from "@/test/support/inspectionActions";
import { findButton, findTab, findText, pressButton } from "@/test/support/pages/controls";
import { panelScreen } from "@/test/support/pages/panelScreen";
import { renderApp } from "@/test/support/renderApp";
import { createScenario, type Scenario } from "@/test/support/scenario";

let scenario: Scenario;

beforeEach(async () => {
  scenario = await createScenario();
});

async function createOrderFor(model: string, fields: Partial<WorkOrderWrite> = {}) {
  return scenario.createWorkOrder({
    assetId: (await scenario.createAsset({ model })).id,
    ...fields,
  });
}

async function openPanel(login = scenario.team.technician) {
  const phone = await scenario.signIn(login);
  renderApp(phone);
  await findTab("Active, \\d");
  return phone;
}

describe("list", () => {
  it("acceptance 9: lists a failed order above an emergency, above an earlier deadline", async () => {
    await createOrderFor("Early pump", { deadline: new Date().toISOString() });
    await createOrderFor("Emergency chiller", { priority: "emergency" });
    await createOrderFor("Failed motor", { priority: "low", flagged: true });

    await openPanel();

    await panelScreen.waitForCards("Failed motor", "Emergency chiller", "Early pump");
  });

  it("shows an order's number, priority, deadline, progress and sync state", async () => {
    const deadline = new Date(Date.now() - 2 * 3_600_000).toISOString();
    const { id, number } = await scenario.createWorkOrder({ priority: "high", deadline });
    const phone = await scenario.signIn();
    await completeSteps(phone, id, { stepCount: 1 });
    phone.device.setOffline(true);

    renderApp(phone);

    const [card] = await panelScreen.findCards();
    expect(card).toHaveTextContent(
      new RegExp(`#${number}.*In progress.*High.*2 h overdue.*33%.*Saved locally`),
    );
  });

  it("says so when there are no orders", async () => {
    await openPanel();

    expect(await findText("No work orders yet.")).toBeOnTheScreen();
  });

  it("lists completed orders under their count tab", async () => {
    await createOrderFor("Waiting pump");
    await createCompletedOrder(scenario);
    await openPanel();

    await panelScreen.selectTab("Completed");

    await panelScreen.waitForCards("100%");
  });

  it("fetches new orders on pull to refresh", async () => {
    const phone = await openPanel();
    await act(() => phone.sync());
    await createOrderFor("New pump");

    await panelScreen.pullToRefresh();

    await panelScreen.waitForCards("New pump");
  });
});

describe("search", () => {
  it("narrows the list to matching assets", async () => {
    await createOrderFor("Pump");
    await createOrderFor("Chiller");
    await openPanel();

    await panelScreen.search("chill");

    await panelScreen.waitForCards("Chiller");
  });

  it("leads to a match in another tab", async () => {
    await createOrderFor("Pump");
    const { number } = await createCompletedOrder(scenario);
    await openPanel();

    await panelScreen.search(`#${number}`);
    await pressButton("Show 1 completed order");

    await panelScreen.waitForCards(`#${number}`);
  });

  it("offers a way back when nothing matches", async () => {
    await createOrderFor("Pump");
    await openPanel();

    await panelScreen.search("turbine");
    await pressButton("Show all orders");

    await panelScreen.waitForCards("Pump");
  });
});

describe("roles", () => {
  it("gives a technician Scan and no New order", async () => {
    await openPanel();

    expect(await findButton("Scan")).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: "New order" })).toBeNull();
  });

  it("lets a manager filter by assignee", async () => {
    await createOrderFor("Pump");
    await createOrderFor("Chiller", { assigneeUid: scenario.team.secondTechnician.uid });
    await openPanel(scenario.team.manager);

    await panelScreen.filterBy("Assignee", "Second Technician");

    await panelScreen.waitForCards("Second Technician");
  });

  it("counts the filters that are on, since their chips can be hidden", async () => {
    await openPanel(scenario.team.manager);

    await panelScreen.filterBy("Priority", "High");

    expect(await findButton("Sort and filter, 1 on")).toBeOnTheScreen();
  });

  it("lets a technician sort by the newest order", async () => {
    await createOrderFor("Urgent pump", { priority: "emergency" });
    await createOrderFor("New chiller");
    await openPanel();

    await pressButton("Sort");
    await pressButton("Newest first");

    await panelScreen.waitForCards("New chiller", "Urgent pump");
  });
});

describe("first download", () => {
  async function openPanelOffline() {
    const phone = scenario.createPhone();
    const { email, password } = scenario.team.technician;
    const tokens = await phone.runtime.api.request("post", "/auth/login", {
      body: { email, password },
    });
    await phone.runtime.session.completeSignIn(tokens as TokenPair);
    phone.device.setOffline(true);
    renderApp(phone);
    return phone;
  }

  it("asks for a connection instead of claiming that there are no orders", async () => {
    await openPanelOffline();

    expect(await findText("Connect to download your work")).toBeOnTheScreen();
    expect(screen.queryByText("No work orders yet.")).toBeNull();
  });

  it("shows the orders once the connection returns", async () => {
    await createOrderFor("Pump");
    const phone = await openPanelOffline();
    await findText("Connect to download your work");

    act(() => phone.device.setOffline(false));

    await panelScreen.waitForCards("Pump");
  });
});

describe("assignment notice", () => {
  async function assignOrder(fields: Partial<WorkOrderWrite> = {}) {
    const phone = await openPanel();
    const { id: workOrderId, orgId, number } = await createOrderFor("Chiller", fields);
    await act(async () => phone.device.pushGateway.emit({ type: "assigned", orgId, workOrderId }));
    return number;
  }

  it("names an order that was assigned to the user's group", async () => {
    const number = await assignOrder({ assigneeUid: null, groupId: scenario.team.groupId });

    expect(await findText(`Assigned to your group: #${number} Corvane Chiller`)).toBeOnTheScreen();
  });

  it("opens the order", async () => {
    const number = await assignOrder();
    await findText(/^Assigned to you:/);

    await pressButton(/^Open$/);

    expect(await findText(`Work order #${number}`)).toBeOnTheScreen();
  });
});
