import { screen } from "@testing-library/react-native";

import { formatAppLink } from "@/domain/accountLinks";
import { HttpError } from "@/test/fakeApi/http";
import { createAccountScenario, createSecret } from "@/test/support/accountScenario";
import { createAssignedOrder } from "@/test/support/assignedOrder";
import { completeSteps } from "@/test/support/inspectionActions";
import { setInitialLink } from "@/test/support/links";
import { signInScreen } from "@/test/support/pages/accountScreens";
import {
  fillField,
  findButton,
  findField,
  findTab,
  findText,
  pressButton,
} from "@/test/support/pages/controls";
import { renderApp } from "@/test/support/renderApp";

async function createSignedOutPhone() {
  const scenario = await createAccountScenario();
  return { ...scenario, phone: scenario.createPhone() };
}

describe("with a password", () => {
  it("opens the user's only organization", async () => {
    const { phone, technician } = await createSignedOutPhone();
    renderApp(phone);

    await signInScreen.signIn(technician);

    expect(await findTab("Panel")).toBeSelected();
  });

  it("names each empty field", async () => {
    const { phone } = await createSignedOutPhone();
    renderApp(phone);

    await pressButton("Sign in");

    expect(await findText("Enter your email")).toBeOnTheScreen();
    expect(await findText("Enter your password")).toBeOnTheScreen();
  });

  it("shows the server's refusal and keeps the email", async () => {
    const { phone, technician } = await createSignedOutPhone();
    renderApp(phone);

    await signInScreen.signIn({ email: technician.email, password: "not the password" });

    expect(await findText("The email or password is wrong.")).toBeOnTheScreen();
    expect(await findField("Email")).toHaveDisplayValue(technician.email);
  });

  it("asks for a retry when the server is unreachable", async () => {
    const { phone, technician } = await createSignedOutPhone();
    phone.device.setOffline(true);
    renderApp(phone);

    await signInScreen.signIn(technician);

    expect(await findText(/Check your connection and try again/)).toBeOnTheScreen();
  });

  it("signs in on a retry after a failure", async () => {
    const { phone, technician } = await createSignedOutPhone();
    phone.device.network.dropNextRequest("POST /auth/login");
    renderApp(phone);
    await signInScreen.signIn(technician);
    await findText(/try again/);

    await pressButton("Sign in");

    expect(await findTab("Panel")).toBeOnTheScreen();
  });
});

describe("with Apple or Google", () => {
  it("hides a provider that the phone lacks", async () => {
    const { phone } = await createSignedOutPhone();
    phone.device.appleSignIn.isAvailable = false;

    renderApp(phone);

    await findButton("Sign in with Google");
    expect(screen.queryByText("Sign in with Apple")).toBeNull();
  });

  it("asks a new identity to get an invitation", async () => {
    const { phone, api } = await createSignedOutPhone();
    const { uid } = api.accounts.addUser({ displayName: "New User" });
    api.router.add("POST /auth/google", () => api.accounts.createSignIn(uid));
    phone.device.googleSignIn.outcome = { identityToken: "token" };
    renderApp(phone);

    await signInScreen.signInWith("Google");

    expect(await findText("Ask your organization for an invitation")).toBeOnTheScreen();
  });

  it("shows no error when the user cancels", async () => {
    const { phone } = await createSignedOutPhone();
    renderApp(phone);

    await signInScreen.signInWith("Apple");

    expect(screen.queryByRole("alert")).toBeNull();
  });

  it("replaces the provider's technical error with a sentence", async () => {
    const { phone } = await createSignedOutPhone();
    phone.device.googleSignIn.outcome = new Error("DEVELOPER_ERROR");
    renderApp(phone);

    await signInScreen.signInWith("Google");

    expect(await findText("Google could not sign you in. Try again.")).toBeOnTheScreen();
  });
});

describe("after signing in", () => {
  it("lets a member of several organizations pick one", async () => {
    const { phone, technician, joinSecondOrganization } = await createSignedOutPhone();
    const orgId = await joinSecondOrganization();
    renderApp(phone);
    await signInScreen.signIn(technician);

    await pressButton(/Eastbank Cooling/);

    await findTab("Panel");
    expect(phone.state.orgId).toBe(orgId);
  });

  it("says that pending work is kept when the sign-in expires", async () => {
    const { scenario, phone, woId } = await createAssignedOrder();
    await completeSteps(phone, woId, { stepCount: 1 });
    scenario.api.accounts.endSignIns(scenario.team.technician.uid);

    renderApp(phone);

    expect(await findText(/Your work is kept on this phone/)).toBeOnTheScreen();
  });

  it("opens the user's work after a locked secure store is unlocked", async () => {
    const { phone } = await createAssignedOrder();
    phone.device.secureStore.isLocked = true;
    await phone.restart();
    renderApp(phone);
    await findText("Your data couldn’t be opened");

    phone.device.secureStore.isLocked = false;
    await pressButton("Try again");

    expect(await findTab("Panel")).toBeOnTheScreen();
  });
});

describe("password reset", () => {
  it("requests a link for the email that was typed at sign-in", async () => {
    const { phone, api } = await createSignedOutPhone();
    const requestedEmails: string[] = [];
    api.router.add("POST /auth/password/forgot", async ({ request }) => {
      requestedEmails.push((await request.json()).email);
    });
    renderApp(phone);
    await fillField("Email", "someone@example.com ");
    await pressButton("Forgot password?");

    await pressButton("Send reset link");

    await findText("Check your email");
    expect(requestedEmails).toEqual(["someone@example.com"]);
  });

  it("signs in after a new password is set from the link", async () => {
    const { phone, api, technician } = await createSignedOutPhone();
    api.router.add("POST /auth/password/reset", () => api.accounts.createSignIn(technician.uid));
    setInitialLink(formatAppLink("reset-password", createSecret()));
    renderApp(phone);

    await fillField("New password", "a long new password");
    await pressButton("Set new password");

    expect(await findTab("Panel")).toBeOnTheScreen();
  });

  it("explains a link that has expired", async () => {
    const { phone, api } = await createSignedOutPhone();
    api.router.add("POST /auth/password/reset", () => {
      throw new HttpError(422, "invalid_reset_code", "This link has expired.");
    });
    setInitialLink(formatAppLink("reset-password", createSecret()));
    renderApp(phone);

    await fillField("New password", "a long new password");
    await pressButton("Set new password");

    expect(await findText("This link has expired.")).toBeOnTheScreen();
  });
});
