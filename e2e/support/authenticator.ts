import type { Page } from "@playwright/test";
import { TOTP } from "otpauth";

const STEP_MS = 30_000;

/** Reads the setup key from the enrollment screen, as a user's authenticator app would. */
export async function readAuthenticator(page: Page) {
  const secret = (await page.getByTestId("totp-secret").innerText()).replace(/\s/g, "");
  const totp = new TOTP({ secret });
  return {
    getCode: () => totp.generate(),
    /** The server accepts a code only once, and accepts the next step's code early. */
    getNextCode: () => totp.generate({ timestamp: Date.now() + STEP_MS }),
  };
}
