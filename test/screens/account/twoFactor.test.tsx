import { screen } from "@testing-library/react-native";
import { Linking } from "react-native";

import { HttpError } from "@/test/fakeApi/http";
import {
  createAccountScenario,
  RECOVERY_CODE,
  TOTP_CODE,
  TOTP_SECRET,
} from "@/test/support/accountScenario";
import { completeSteps } from "@/test/support/inspectionActions";
import { openLink } from "@/test/support/links";
import {
  enrollmentScreen,
  settingsScreen,
  signInScreen,
  twoFactorCodeScreen,
} from "@/test/support/pages/accountScreens";
import {
  fillField,
  findButton,
  findTab,
  findText,
  pressButton,
  waitUntil,
} from "@/test/support/pages/controls";
import { renderApp } from "@/test/support/renderApp";

async function signInAsTechnician({ isEnrolled = false, requireTotp = false }) {
  const scenario = await createAccountScenario();
  scenario.technician.totpEnrolled = isEnrolled;
  scenario.organization.updateSettings({ requireTotp });
  const phone = scenario.createPhone();
  renderApp(phone);
  await signInScreen.signIn(scenario.technician);
  return { ...scenario, phone };
}

describe("required enrollment", () => {
  it("acceptance 12: shows enrollment, and the Panel only once it is done", async () => {
    await signInAsTechnician({ requireTotp: true });
    await enrollmentScreen.waitUntilShown();
    expect(screen.queryByRole("tab", { name: "Panel" })).toBeNull();

    await enrollmentScreen.confirmCode(TOTP_CODE);
    await pressButton("I have saved them");

    expect(await findTab("Panel")).toBeOnTheScreen();
  });

  it("cannot be skipped with a link to a work order", async () => {
    await signInAsTechnician({ requireTotp: true });
    await enrollmentScreen.waitUntilShown();

    await openLink("torquemark://work-orders/any-order");

    expect(screen.getByText("Setup key")).toBeOnTheScreen();
  });

  it("stays on enrollment after a wrong code", async () => {
    await signInAsTechnician({ requireTotp: true });

    await enrollmentScreen.confirmCode("000000");

    expect(await findText("That code is not right.")).toBeOnTheScreen();
  });

  it("keeps the recovery codes in view while the organization opens", async () => {
    const { phone } = await signInAsTechnician({ requireTotp: true });

    await enrollmentScreen.confirmCode(TOTP_CODE);

    await waitUntil(() => expect(phone.state.user.totpEnrolled).toBe(true));
    expect(screen.getByText(RECOVERY_CODE)).toBeOnTheScreen();
  });

  it("says that pending work is kept when the requirement is turned on", async () => {
    const scenario = await createAccountScenario();
    const { id: woId } = await scenario.createWorkOrder();
    const phone = await scenario.signIn();
    await completeSteps(phone, woId, { stepCount: 1 });
    scenario.organization.updateSettings({ requireTotp: true });

    renderApp(phone);

    expect(await findText(/Your work is kept: 4 items/)).toBeOnTheScreen();
  });

  it("copies the secret without the spaces that group it", async () => {
    const { phone } = await signInAsTechnician({ requireTotp: true });

    await pressButton("Copy setup key");

    expect(phone.device.sharing.copiedTexts).toEqual([TOTP_SECRET]);
  });

  it("says so when no authenticator app is installed", async () => {
    await signInAsTechnician({ requireTotp: true });
    jest.mocked(Linking.openURL).mockRejectedValueOnce(new Error("No activity found"));

    await pressButton("Open authenticator");

    expect(await findText(/No authenticator app was found/)).toBeOnTheScreen();
  });
});

describe("signing in when enrolled", () => {
  it("accepts the authenticator's code, also with a space in it", async () => {
    await signInAsTechnician({ isEnrolled: true });

    await twoFactorCodeScreen.enterCode("123 456");

    expect(await findTab("Panel")).toBeOnTheScreen();
  });

  it("accepts a recovery code", async () => {
    await signInAsTechnician({ isEnrolled: true });

    await twoFactorCodeScreen.enterRecoveryCode(RECOVERY_CODE);

    expect(await findTab("Panel")).toBeOnTheScreen();
  });

  it("shows the server's message for a wrong code", async () => {
    await signInAsTechnician({ isEnrolled: true });

    await twoFactorCodeScreen.enterCode("000000");

    expect(await findText("That code is not right.")).toBeOnTheScreen();
  });

  it("returns to sign-in when the challenge has expired", async () => {
    const { api } = await signInAsTechnician({ isEnrolled: true });
    api.router.add("POST /auth/totp/verify", () => {
      throw new HttpError(401, "challenge_expired", "Sign in again.");
    });

    await twoFactorCodeScreen.enterCode(TOTP_CODE);

    expect(await signInScreen.waitUntilShown()).toBeOnTheScreen();
  });
});

describe("in Settings", () => {
  async function openTwoFactorSettings(options: { requireTotp?: boolean } = {}) {
    const scenario = await signInAsTechnician({ ...options, isEnrolled: true });
    await twoFactorCodeScreen.enterCode(TOTP_CODE);
    await settingsScreen.choose(/Two-factor authentication/);
    return scenario;
  }

  it("shows the recovery codes after a voluntary enrollment", async () => {
    await signInAsTechnician({});
    await settingsScreen.choose(/Two-factor authentication/);

    await enrollmentScreen.confirmCode(TOTP_CODE);

    expect(await findText(RECOVERY_CODE)).toBeOnTheScreen();
  });

  it("shows a new secret after the current code is given", async () => {
    await openTwoFactorSettings();
    await pressButton(/Replace authenticator/);

    await fillField("Authenticator or recovery code", TOTP_CODE);
    await pressButton("Continue");

    expect(await enrollmentScreen.waitUntilShown()).toBeOnTheScreen();
  });

  it("turns two-factor off with the current code", async () => {
    await openTwoFactorSettings();
    await pressButton(/Turn off two-factor/);

    await fillField("Authenticator or recovery code", TOTP_CODE);
    await pressButton("Turn off");

    expect(await findButton(/Two-factor authentication/)).toHaveTextContent(/Off/);
  });

  it("cannot turn it off while an organization requires it", async () => {
    await openTwoFactorSettings({ requireTotp: true });

    expect(await findButton(/Turn off two-factor/)).toBeDisabled();
  });
});
