import { fireEvent, screen } from "@testing-library/react-native";

import { fillField, findText, openTab, pressButton, WAIT_OPTIONS } from "./controls";

export const signInScreen = {
  waitUntilShown: () => findText("Every step checked. Every report proven."),

  async signIn({ email, password }: { email: string; password: string }) {
    await fillField("Email", email);
    await fillField("Password", password);
    await pressButton("Sign in");
  },

  signInWith: (provider: "Apple" | "Google") => pressButton(`Sign in with ${provider}`),

  async pasteInvitation(code: string) {
    await pressButton("I have an invitation");
    await fillField("Invitation code", code);
    await pressButton("Continue");
  },
};

export const twoFactorCodeScreen = {
  async enterCode(code: string) {
    await fillField("6-digit code", code);
    await pressButton("Verify");
  },

  async enterRecoveryCode(code: string) {
    await pressButton("Use a recovery code");
    await fillField("Recovery code", code);
    await pressButton("Verify");
  },
};

export const enrollmentScreen = {
  waitUntilShown: () => findText("Setup key"),

  async confirmCode(code: string) {
    await fillField("6-digit code", code);
    await pressButton("Turn on two-factor");
  },
};

export const invitationScreen = {
  waitUntilShown: () => findText("You’re invited"),

  async createAccount(displayName: string, password: string) {
    await fillField("Your name", displayName);
    await fillField("Choose a password", password);
    await pressButton("Create account and join");
  },
};

export const settingsScreen = {
  async choose(name: string | RegExp) {
    await openTab("Settings");
    await pressButton(name);
  },

  async switchOrganization(name: RegExp) {
    await this.choose(/Switch organization/);
    fireEvent.press(await screen.findByRole("radio", { name }, WAIT_OPTIONS));
  },
};
