import * as AppleAuthentication from "expo-apple-authentication";
import { randomUUID } from "expo-crypto";

import type { IdentityProvider } from "../identityProvider";

const { EMAIL, FULL_NAME } = AppleAuthentication.AppleAuthenticationScope;

function isCancellation(error: unknown): boolean {
  return error instanceof Error && "code" in error && error.code === "ERR_REQUEST_CANCELED";
}

export const expoAppleSignIn: IdentityProvider = {
  isAvailable: () => AppleAuthentication.isAvailableAsync(),

  async signIn() {
    const nonce = randomUUID();
    try {
      const { identityToken, authorizationCode, fullName } = await AppleAuthentication.signInAsync({
        requestedScopes: [FULL_NAME, EMAIL],
        nonce,
      });
      if (!identityToken) throw new Error("Sign in with Apple returned no identityToken");
      const displayName = [fullName?.givenName, fullName?.familyName].filter(Boolean).join(" ");
      return {
        identityToken,
        nonce,
        authorizationCode: authorizationCode ?? undefined,
        displayName: displayName || undefined,
      };
    } catch (error) {
      if (isCancellation(error)) return null;
      throw error;
    }
  },
};
