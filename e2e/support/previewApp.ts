import { expect, type Page } from "@playwright/test";

import { SCAN_EVENT_NAME } from "@/dev/browser/scanEvents";
import { DEV_SETTINGS_KEY, type DevSettings } from "@/dev/simulation/devSettings";

import { type AccountName, type Credentials, getCredentials } from "./accounts";
import { getRunEnvironment } from "./runEnvironment";

const FIRST_LOAD_TIMEOUT_MS = 120_000;

/** One phone: the preview in its own browser profile, and the controls around the app. */
export class PreviewApp {
  /** Uncaught exceptions. The fixtures fail a test that leaves any. */
  readonly pageErrors: Error[] = [];

  private constructor(readonly page: Page) {
    page.on("pageerror", (error) => this.pageErrors.push(error));
    // React reports an exception that an error boundary caught only on the console.
    page.on("console", (message) => {
      const isRequestFailure = message.text().startsWith("Failed to load resource");
      if (message.type() === "error" && !isRequestFailure) console.error(message.text());
    });
  }

  static async open(page: Page, apiUrl: string) {
    const { previewUrl, printUrl } = getRunEnvironment();
    const settings: Partial<DevSettings> = { apiUrl, printUrl, isMenuHidden: true };
    await page.addInitScript(
      ([key, json]) => localStorage.setItem(key, localStorage.getItem(key) ?? json),
      [DEV_SETTINGS_KEY, JSON.stringify(settings)] as const,
    );
    // With PREVIEW_URL set, a saved source file would otherwise reload the page in mid-test.
    await page.routeWebSocket(/\/(hot|message)\b/, () => {});
    const app = new PreviewApp(page);
    await page.goto(previewUrl, { timeout: FIRST_LOAD_TIMEOUT_MS });
    return app;
  }

  /** Fills in the sign-in form, and waits for the screen that follows it. */
  async signIn(account: AccountName | Credentials) {
    const { email, password } = getCredentials(account);
    const passwordField = this.page.getByLabel("Password", { exact: true });
    await this.page.getByLabel("Email", { exact: true }).fill(email);
    await passwordField.fill(password);
    await this.page.getByRole("button", { name: "Sign in", exact: true }).click();
    await expect(passwordField).toBeHidden();
  }

  /** Kills and reopens the app. Its database, files, tokens and dev settings remain. */
  async restart() {
    await this.page.goto(getRunEnvironment().previewUrl);
  }

  async updateSettings(changes: Partial<DevSettings>) {
    await this.page.evaluate(
      ([key, values]) => {
        const settings = JSON.parse(localStorage.getItem(key) ?? "{}");
        localStorage.setItem(key, JSON.stringify({ ...settings, ...values }));
        window.dispatchEvent(new StorageEvent("storage", { key }));
      },
      [DEV_SETTINGS_KEY, changes] as const,
    );
  }

  async setOffline(isOffline: boolean) {
    await this.updateSettings({ isOffline });
  }

  async scanCode(code: string) {
    await expect(this.page.getByTestId("code-scanner")).toBeAttached();
    await this.page.evaluate(
      ([name, detail]) => window.dispatchEvent(new CustomEvent(name, { detail })),
      [SCAN_EVENT_NAME, code] as const,
    );
  }

  /** Waits for the share sheet, returns its text and closes it. */
  async takeSharedMessage() {
    const message = await this.systemDialog.locator("p").innerText();
    await this.closeSystemDialog();
    return message;
  }

  /** Waits for the share sheet or the PDF viewer, returns its file and closes it. */
  async takeSharedPdf() {
    const link = this.systemDialog.getByRole("link");
    const dataUri = await link.evaluate(async ({ href }: HTMLAnchorElement) => {
      const reader = new FileReader();
      reader.readAsDataURL(await (await fetch(href)).blob());
      await new Promise((resolve) => (reader.onload = resolve));
      return String(reader.result);
    });
    const fileName = await link.innerText();
    await this.closeSystemDialog();
    return { fileName, bytes: Buffer.from(dataUri.slice(dataUri.indexOf(",") + 1), "base64") };
  }

  /** Answers the Apple or Google account prompt. */
  async chooseIdentity(email: string) {
    await this.systemDialog.getByRole("textbox").fill(email);
    await this.systemDialog.getByRole("button", { name: "Continue" }).click();
  }

  private get systemDialog() {
    return this.page.locator("dialog[open]");
  }

  private async closeSystemDialog() {
    await this.systemDialog.getByRole("button", { name: "Done" }).click();
  }
}
