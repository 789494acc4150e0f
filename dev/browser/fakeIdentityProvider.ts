import axios from "axios";

import type { IdentityProvider } from "@/services/device/identityProvider";

import { createElement, showSystemDialog } from "./systemDialog";

/** Asks for an address, and has the dev server sign an identity token for it. */
export function createFakeIdentityProvider(
  apiUrl: string,
  providerName: "Apple" | "Google",
): IdentityProvider {
  const provider = providerName.toLowerCase();
  return {
    isAvailable: async () => true,

    async signIn() {
      const input = createElement(
        "input",
        { ariaLabel: `${providerName} email`, value: `${provider}-user@example.com` },
        "padding: 10px; font: inherit;",
      );
      const title = `${providerName} account`;
      if ((await showSystemDialog(title, input, ["Continue", "Cancel"])) !== "Continue")
        return null;

      const nonce = crypto.randomUUID();
      const { data } = await axios.post<{ identityToken: string }>(`${apiUrl}/dev/identity-token`, {
        provider,
        email: input.value,
        nonce,
      });
      return { ...data, nonce: providerName === "Apple" ? nonce : undefined };
    },
  };
}
