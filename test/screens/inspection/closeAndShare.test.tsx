import { act, screen } from "@testing-library/react-native";

import { getMediaFilePath } from "@/services/media/mediaFiles";
import { saveDiagnosis } from "@/services/workOrders/workOrderCommands";
import { createAssignedOrder } from "@/test/support/assignedOrder";
import {
  closeInspection,
  completeInspection,
  completeSteps,
} from "@/test/support/inspectionActions";
import {
  findButton,
  findField,
  findText,
  pressButton,
  waitUntil,
} from "@/test/support/pages/controls";
import { reportScreen, workOrderScreen } from "@/test/support/pages/inspectionScreens";
import type { Phone } from "@/test/support/phone";

async function openReviewOffline() {
  const order = await createAssignedOrder();
  const { phone, woId } = order;
  await completeInspection(phone, woId, { inputs: { pressure: "8.2" } });
  phone.device.setOffline(true);
  await reportScreen.open(phone, woId);
  return { ...order, device: phone.device };
}

async function createSyncedClose() {
  const order = await createAssignedOrder();
  await completeInspection(order.phone, order.woId);
  await closeInspection(order.phone, order.woId);
  await order.phone.sync();
  return order;
}

/** Returns the links of the shared message. */
async function shareLink({ device }: Phone) {
  const messageCount = device.sharing.sharedMessages.length;
  await pressButton("Share link");
  await waitUntil(() => expect(device.sharing.sharedMessages).toHaveLength(messageCount + 1));
  return [...device.sharing.sharedMessages.at(-1)!.match(/http\S+/g)!];
}

describe("closing", () => {
  it("acceptance 6: opens Diagnosis in place of closing without a root cause", async () => {
    const { phone, woId } = await createAssignedOrder();
    await completeSteps(phone, woId);
    await reportScreen.open(phone, woId);

    await pressButton("Close order");

    expect(await findField("Search causes")).toBeOnTheScreen();
    expect((await phone.getInspection(woId)).workOrder.status).toBe("in_progress");
  });

  it("acceptance 7: completes the order with a report of its photo, readings and cause", async () => {
    const { scenario, phone, woId, device } = await openReviewOffline();

    await reportScreen.closeOrder();

    const { workOrder } = await phone.getInspection(woId);
    const cause = scenario.team.rootCauses.find(({ id }) => id === workOrder.rootCauseId)!;
    const [report] = device.printer.printedHtml;
    expect(workOrder.status).toBe("completed");
    expect(report).toContain("data:image/jpeg;base64,/9j/");
    expect(report).toContain("8.2 bar");
    expect(report).toContain(cause.label);
  });

  it("shows a printing failure and closes on the next try", async () => {
    const { device } = await openReviewOffline();
    device.printer.nextOutcome = new Error("Printing timed out");
    await pressButton("Close order");
    await findText("The order is not closed");

    await pressButton("Close order");

    expect(await findText("Order closed")).toBeOnTheScreen();
  });

  it("field case: closes again after the app died while the PDF was built", async () => {
    const { phone, woId, device } = await openReviewOffline();
    device.printer.nextOutcome = "hang";
    await pressButton("Close order");
    await waitUntil(() => expect(device.printer.nextOutcome).toBeNull());

    await workOrderScreen.killAndReopen(phone, woId);
    await findText("In progress");
    await pressButton(/Close & report/);
    await reportScreen.closeOrder();

    expect(device.printer.printedHtml).toEqual([expect.stringContaining("8.2 bar")]);
  });

  it("is blocked, with the reason, until a missing photo has downloaded", async () => {
    const { phone, woId } = await createAssignedOrder();
    await completeInspection(phone, woId);
    await phone.sync();
    const [photo] = (await phone.getInspection(woId)).evidence;
    const { uid, device } = phone.workspace;
    await device.files.deleteFile(getMediaFilePath(uid, photo!.remotePath));
    phone.device.setOffline(true);
    await reportScreen.open(phone, woId);

    await findText(/1 photo is not on this phone \(Isolate and lock out\)/);
    expect(await findButton("Close order")).toBeDisabled();
    await act(async () => phone.device.setOffline(false));

    await waitUntil(() =>
      expect(screen.getByRole("button", { name: "Close order" })).toBeEnabled(),
    );
  });
});

describe("a signature", () => {
  it("goes in the report with its printed name", async () => {
    const { device } = await openReviewOffline();
    await reportScreen.addSignature("Customer", "Site supervisor");

    await reportScreen.closeOrder();

    expect(device.printer.printedHtml[0]).toContain("Site supervisor");
    expect(device.printer.printedHtml[0]).toContain('d="M25.0 50.0');
  });

  it("is cleared by a change to the results", async () => {
    const { phone, woId } = await openReviewOffline();
    await reportScreen.addSignature("Customer", "Site supervisor");

    await act(() => saveDiagnosis(phone.workspace, woId, { diagnosisNotes: "Seal replaced." }));

    await waitUntil(() => expect(screen.queryByText("Site supervisor")).not.toBeOnTheScreen());
  });
});

describe("the PDF", () => {
  it("opens offline", async () => {
    const { device } = await openReviewOffline();
    await reportScreen.closeOrder();

    await pressButton(/^Report \d+\.pdf/);

    await waitUntil(() => expect(device.sharing.openedPdfs).toHaveLength(1));
  });

  it("brings a warning when it was shared and its close is then refused", async () => {
    const { scenario, woId, device } = await openReviewOffline();
    await reportScreen.closeOrder();
    await pressButton("Share PDF");
    await waitUntil(() => expect(device.sharing.sharedPdfs).toHaveLength(1));
    await scenario.updateWorkOrder(woId, { flagged: true });

    await act(async () => device.setOffline(false));

    expect(await findText(/You shared the earlier PDF/)).toBeOnTheScreen();
  });
});

describe("the link", () => {
  it("waits for sync until the server has accepted the close", async () => {
    const { device } = await openReviewOffline();
    await reportScreen.closeOrder();
    expect(await findButton("Waiting for sync")).toBeDisabled();

    await act(async () => device.setOffline(false));

    expect(await findButton("Share link")).toBeEnabled();
  });

  it("acceptance 8: serves the PDF to someone who is not signed in", async () => {
    const { scenario, phone, woId } = await createSyncedClose();
    await reportScreen.open(phone, woId);

    const [url, detailsUrl] = await shareLink(phone);

    const response = await scenario.backend.fetch(new Request(url!));
    expect(await response.text()).toMatch(/^%PDF-/);
    expect(detailsUrl).toBe(`${url}/details`);
  });

  it("can be shared again offline", async () => {
    const { phone, woId } = await createSyncedClose();
    await reportScreen.open(phone, woId);
    const links = await shareLink(phone);

    await act(async () => phone.device.setOffline(true));

    expect(await shareLink(phone)).toEqual(links);
  });

  it("stops working when a manager revokes it", async () => {
    const { scenario, woId } = await createSyncedClose();
    const managerPhone = await scenario.signIn(scenario.team.manager);
    await reportScreen.open(managerPhone, woId);
    const [url] = await shareLink(managerPhone);

    await pressButton("Revoke link");
    await pressButton("Revoke");

    await findText("The link is revoked.");
    expect((await scenario.backend.fetch(new Request(url!))).status).toBe(404);
  });

  it("cannot be revoked by a technician", async () => {
    const { phone, woId } = await createSyncedClose();
    await reportScreen.open(phone, woId);

    await shareLink(phone);

    expect(screen.queryByRole("button", { name: "Revoke link" })).toBeNull();
  });

  it("cannot be shared by another technician", async () => {
    const { scenario, woId } = await createSyncedClose();

    await reportScreen.open(await scenario.signIn(scenario.team.secondTechnician), woId);

    expect(await findButton("Share link")).toBeDisabled();
  });
});
