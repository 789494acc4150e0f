import { defineConfig } from "@playwright/test";

import { findChromium } from "@/dev/print/findChromium";
import { loadEnvironmentFile } from "@/dev/scripts/environment";

loadEnvironmentFile();

export default defineConfig({
  testDir: ".",
  outputDir: "../test-results",
  globalSetup: "./support/globalSetup.ts",
  forbidOnly: Boolean(process.env.CI),
  // Each test runs an API server and one or two browsers.
  workers: 2,
  timeout: 180_000,
  expect: { timeout: 20_000 },
  reporter: "list",
  use: {
    launchOptions: { executablePath: findChromium() },
    viewport: { width: 390, height: 844 },
    locale: "en-GB",
    timezoneId: "Europe/London",
    permissions: ["clipboard-read", "clipboard-write"],
    contextOptions: { reducedMotion: "reduce" },
    actionTimeout: 20_000,
    screenshot: "only-on-failure",
  },
  projects: [
    { name: "e2e", testMatch: "*.spec.ts" },
    {
      name: "screenshots",
      testDir: "screenshots",
      testMatch: "*.ts",
      grep: new RegExp(process.env.SCENARIO ?? "", "i"),
      use: { deviceScaleFactor: 2 },
    },
  ],
});
