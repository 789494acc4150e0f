import { signInAsync } from "expo-apple-authentication";
import { Platform } from "react-native";

import { expoAppleSignIn } from "@/services/device/expo/appleSignIn";
import { createGoogleSignIn } from "@/services/device/expo/googleSignIn";

const mockGoogleSignin = {
  configure: jest.fn(),
  hasPlayServices: jest.fn(),
  signIn: jest.fn(),
  signOut: jest.fn(),
};
const mockLoadGoogleLibrary = jest.fn(() => ({ GoogleSignin: mockGoogleSignin }));

jest.mock("@react-native-google-signin/google-signin", () => mockLoadGoogleLibrary());
jest.mock("expo-apple-authentication", () => ({
  AppleAuthenticationScope: { FULL_NAME: 0, EMAIL: 1 },
  signInAsync: jest.fn(),
}));
jest.mock("expo-crypto", () => ({ randomUUID: () => String(Math.random()) }));

describe("Apple", () => {
  const nativeSignIn = signInAsync as jest.Mock;
  const noName = { givenName: null, familyName: null };

  it("returns the nonce that Apple put into the token", async () => {
    nativeSignIn.mockImplementation(async ({ nonce }) => ({ identityToken: `token:${nonce}` }));

    const credential = await expoAppleSignIn.signIn();

    expect(credential?.identityToken).toBe(`token:${credential?.nonce}`);
  });

  it.each([
    ["first", { givenName: "Demo", familyName: "Technician" }, "Demo Technician"],
    ["later", noName, undefined],
  ])("passes on the name that a %s sign-in gives", async (_title, fullName, displayName) => {
    nativeSignIn.mockResolvedValue({ identityToken: "token", fullName });

    expect((await expoAppleSignIn.signIn())?.displayName).toBe(displayName);
  });

  it("returns null when the user cancels", async () => {
    nativeSignIn.mockRejectedValue(Object.assign(new Error(), { code: "ERR_REQUEST_CANCELED" }));

    expect(await expoAppleSignIn.signIn()).toBeNull();
  });

  it("rejects on any other failure", async () => {
    nativeSignIn.mockRejectedValue(Object.assign(new Error("No"), { code: "ERR_REQUEST_FAILED" }));

    await expect(expoAppleSignIn.signIn()).rejects.toThrow("No");
  });
});

describe("Google", () => {
  const clientIds = { googleWebClientId: "web", googleIosClientId: "ios" };

  it("is unavailable in a build that has no client ID", async () => {
    expect(await createGoogleSignIn({}).isAvailable()).toBe(false);
  });

  it("needs the iOS client ID on iOS only", async () => {
    const provider = createGoogleSignIn({ googleWebClientId: "web" });

    expect(await provider.isAvailable()).toBe(Platform.OS === "android");
  });

  it("does not load the native library to check availability", async () => {
    jest.resetModules();
    mockLoadGoogleLibrary.mockClear();

    await createGoogleSignIn(clientIds).isAvailable();

    expect(mockLoadGoogleLibrary).not.toHaveBeenCalled();
  });

  it("returns the identity token and the name", async () => {
    const data = { idToken: "token", user: { name: "Demo Technician" } };
    mockGoogleSignin.signIn.mockResolvedValue({ type: "success", data });

    const credential = await createGoogleSignIn(clientIds).signIn();

    expect(credential).toEqual({ identityToken: "token", displayName: "Demo Technician" });
  });

  it("returns null when the user cancels", async () => {
    mockGoogleSignin.signIn.mockResolvedValue({ type: "cancelled", data: null });

    expect(await createGoogleSignIn(clientIds).signIn()).toBeNull();
  });
});
