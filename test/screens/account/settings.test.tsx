import { screen } from "@testing-library/react-native";

import { createAccountScenario } from "@/test/support/accountScenario";
import {
  closeInspection,
  completeInspection,
  completeSteps,
} from "@/test/support/inspectionActions";
import { settingsScreen, signInScreen } from "@/test/support/pages/accountScreens";
import {
  fillField,
  findField,
  findText,
  pressButton,
  waitUntil,
} from "@/test/support/pages/controls";
import { renderApp } from "@/test/support/renderApp";

async function createSignedInPhone() {
  const scenario = await createAccountScenario();
  const { id: woId } = await scenario.createWorkOrder();
  return { ...scenario, woId, phone: await scenario.signIn() };
}

async function createPhoneWithPendingWork() {
  const scenario = await createSignedInPhone();
  await completeSteps(scenario.phone, scenario.woId, { stepCount: 1 });
  scenario.phone.device.setOffline(true);
  return scenario;
}

describe("profile", () => {
  it("shows the new name after saving it", async () => {
    renderApp((await createSignedInPhone()).phone);
    await settingsScreen.choose("Edit name");

    await fillField("Your name", " Senior Technician ");
    await pressButton("Save name");

    expect(await findText("Senior Technician")).toBeOnTheScreen();
  });

  it("keeps the typed name when the save fails", async () => {
    const { phone } = await createSignedInPhone();
    phone.device.network.dropNextRequest("PATCH /me");
    renderApp(phone);
    await settingsScreen.choose("Edit name");

    await fillField("Your name", "Senior Technician");
    await pressButton("Save name");

    await findText(/Check your connection/);
    expect(await findField("Your name")).toHaveDisplayValue("Senior Technician");
  });

  it("asks before going back drops a typed name", async () => {
    renderApp((await createSignedInPhone()).phone);
    await settingsScreen.choose("Edit name");
    await fillField("Your name", "Senior Technician");

    await pressButton("Go back");

    expect(await findText("Discard your changes?")).toBeOnTheScreen();
  });

  it("changes the password", async () => {
    const { phone, technician } = await createSignedInPhone();
    renderApp(phone);
    await settingsScreen.choose(/Change password/);

    await fillField("Current password", technician.password);
    await fillField("New password", "a long new password");
    await pressButton("Save password");

    await findText("Password changed");
    expect(technician.password).toBe("a long new password");
  });

  it("shows a provider as linked after its prompt", async () => {
    const { phone } = await createSignedInPhone();
    phone.device.googleSignIn.outcome = { identityToken: "token" };
    renderApp(phone);

    await settingsScreen.choose(/Link Google/);

    expect(await findText("Linked")).toBeOnTheScreen();
  });

  it("deletes the account only after a confirmation", async () => {
    const { phone, api, technician } = await createSignedInPhone();
    renderApp(phone);
    await settingsScreen.choose("Delete account");
    await fillField("Password", technician.password);
    await pressButton("Delete my account");
    expect(api.accounts.users.has(technician.uid)).toBe(true);

    await pressButton("Delete forever");

    await signInScreen.waitUntilShown();
    expect(api.accounts.users.has(technician.uid)).toBe(false);
  });
});

describe("storage", () => {
  it("frees the files of a closed order that the server holds", async () => {
    const { phone, woId } = await createSignedInPhone();
    await completeInspection(phone, woId);
    await closeInspection(phone, woId);
    await phone.sync();
    renderApp(phone);

    await settingsScreen.choose(/Free up space/);

    expect(await findText(/Nothing to remove/)).toBeOnTheScreen();
  });
});

describe("signing out", () => {
  it("returns to sign-in when nothing is pending", async () => {
    renderApp((await createSignedInPhone()).phone);
    await settingsScreen.choose("Sign out");

    await pressButton("Yes, sign out");

    expect(await signInScreen.waitUntilShown()).toBeOnTheScreen();
  });

  it("warns that unsynced work will be lost", async () => {
    renderApp((await createPhoneWithPendingWork()).phone);

    await settingsScreen.choose("Sign out");

    expect(await findText("Unsynced work will be lost")).toBeOnTheScreen();
  });

  it("counts the work of an organization that is not open", async () => {
    const { phone, woId, joinSecondOrganization } = await createSignedInPhone();
    await joinSecondOrganization();
    await phone.sync();
    await completeSteps(phone, woId, { stepCount: 1 });
    phone.device.setOffline(true);
    renderApp(phone);
    await settingsScreen.switchOrganization(/Eastbank/);
    await waitUntil(() => expect(screen.getByRole("tab", { name: "Panel" })).toBeSelected());

    await settingsScreen.choose("Sign out");

    expect(await findText(/You have 4 items/)).toBeOnTheScreen();
  });

  it("drops the warning once syncing first has sent the work", async () => {
    const { phone } = await createPhoneWithPendingWork();
    renderApp(phone);
    await settingsScreen.choose("Sign out");
    phone.device.network.isOffline = false;

    await pressButton("Sync first");

    expect(await findText(/All your work has been sent/)).toBeOnTheScreen();
  });

  it("says that an order could not be closed when syncing first reopens it", async () => {
    const { phone, woId, updateWorkOrder } = await createPhoneWithPendingWork();
    await completeInspection(phone, woId);
    await closeInspection(phone, woId);
    await updateWorkOrder(woId, { flagged: true });
    renderApp(phone);
    await settingsScreen.choose("Sign out");
    phone.device.network.isOffline = false;

    await pressButton("Sync first");

    expect(await findText(/1 order could not be closed/)).toBeOnTheScreen();
  });

  it("says why syncing first failed", async () => {
    renderApp((await createPhoneWithPendingWork()).phone);
    await settingsScreen.choose("Sign out");

    await pressButton("Sync first");

    expect(await findText("No answer from the server.")).toBeOnTheScreen();
  });
});
