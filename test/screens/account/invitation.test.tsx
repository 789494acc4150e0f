import { screen } from "@testing-library/react-native";

import { formatAppLink, formatWebLink } from "@/domain/accountLinks";
import { createAccountScenario } from "@/test/support/accountScenario";
import { openLink, setInitialLink } from "@/test/support/links";
import { invitationScreen, signInScreen } from "@/test/support/pages/accountScreens";
import { findButton, findTab, findText, pressButton } from "@/test/support/pages/controls";
import { killAndReopenApp, renderApp } from "@/test/support/renderApp";

async function createOutsider() {
  const scenario = await createAccountScenario();
  const outsider = scenario.api.accounts.addUser({ displayName: "Outside User" });
  return { ...scenario, outsider, phone: scenario.createPhone() };
}

describe("signed out", () => {
  it("shows the organization and the role of a link that starts the app", async () => {
    const { phone, invite } = await createOutsider();
    setInitialLink(
      formatWebLink("https://api.example.com", "invitation", invite({ role: "manager" })),
    );

    renderApp(phone);

    expect(await findText("Northgate Service")).toBeOnTheScreen();
    expect(screen.getByText("Manager")).toBeOnTheScreen();
  });

  it("creates the account of a new person and opens the organization", async () => {
    const { phone, invite } = await createOutsider();
    renderApp(phone);
    await signInScreen.pasteInvitation(invite());

    await invitationScreen.createAccount("Invited Technician", "a long new password");

    await findTab("Panel");
    expect(phone.state.user.displayName).toBe("Invited Technician");
  });

  it("refuses an incomplete code", async () => {
    const { phone, invite } = await createOutsider();
    renderApp(phone);

    await signInScreen.pasteInvitation(invite().slice(0, -5));

    expect(await findText("Paste the whole code or link")).toBeOnTheScreen();
  });

  it("comes back after an existing account has signed in", async () => {
    const { phone, invite, outsider } = await createOutsider();
    renderApp(phone);
    await signInScreen.pasteInvitation(invite({ email: outsider.email }));
    await pressButton("Sign in to accept");

    await signInScreen.signIn(outsider);

    expect(await findButton("Accept invitation")).toBeOnTheScreen();
  });

  it("comes back after a cold start", async () => {
    const { phone, invite } = await createOutsider();
    renderApp(phone);
    await signInScreen.pasteInvitation(invite());
    await invitationScreen.waitUntilShown();

    await killAndReopenApp(phone);

    expect(await invitationScreen.waitUntilShown()).toBeOnTheScreen();
  });

  it("is removed from the phone when the user leaves it", async () => {
    const { phone, invite } = await createOutsider();
    renderApp(phone);
    await signInScreen.pasteInvitation(invite());
    await invitationScreen.waitUntilShown();

    await pressButton("Go back");

    expect(phone.device.secureStore.items.size).toBe(0);
  });

  it("loads on a retry after a connection failure", async () => {
    const { phone, invite } = await createOutsider();
    phone.device.network.dropNextRequest("/preview");
    renderApp(phone);
    await signInScreen.pasteInvitation(invite());

    await pressButton("Try again");

    expect(await invitationScreen.waitUntilShown()).toBeOnTheScreen();
  });

  it.each([
    ["expired", "This invitation has expired"],
    ["revoked", "This invitation was withdrawn"],
    ["accepted", "This invitation was already used"],
  ] as const)("explains an invitation that is %s", async (state, expectedTitle) => {
    const { phone, invite } = await createOutsider();
    renderApp(phone);

    await signInScreen.pasteInvitation(invite({ state }));

    expect(await findText(expectedTitle)).toBeOnTheScreen();
  });
});

describe("signed in", () => {
  async function acceptAsOutsider(getEmail: (emails: Record<"own" | "taken", string>) => string) {
    const scenario = await createOutsider();
    const { phone, outsider, technician, invite } = scenario;
    await phone.signIn(outsider);
    renderApp(phone);
    await findText("Ask your organization for an invitation");
    const email = getEmail({ own: outsider.email, taken: technician.email });
    await openLink(formatAppLink("invitation", invite({ email })));
    await pressButton("Accept invitation");
    return scenario;
  }

  it("opens the organization after accepting", async () => {
    await acceptAsOutsider(({ own }) => own);

    expect(await findTab("Panel")).toBeOnTheScreen();
  });

  it("joins with another address only after a confirmation", async () => {
    const { phone } = await acceptAsOutsider(() => "work-address@example.com");
    await findText("Join with another email?");
    expect(phone.state.memberships).toEqual([]);

    await pressButton("Join with this account");

    expect(await findTab("Panel")).toBeOnTheScreen();
  });

  it("offers to switch accounts when the invited email has its own", async () => {
    await acceptAsOutsider(({ taken }) => taken);

    expect(await findButton("Sign out to switch")).toBeOnTheScreen();
  });
});
