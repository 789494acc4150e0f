import path from "node:path";

import { expect, type Page, test as baseTest } from "@playwright/test";

import { type ApiServer, startApiServer } from "./apiServer";
import { captureScreen } from "./captureScreen";
import { createDatabase, dropDatabase } from "./databases";
import { PreviewApp } from "./previewApp";
import { getRunEnvironment } from "./runEnvironment";

interface CaptureOptions {
  /** Defaults to the test's `page`. */
  page?: Page;
  /** Runs after each resize, for example to scroll to an element. */
  prepare?: () => Promise<unknown>;
}

interface Fixtures {
  /** The real dev server, on this test's own copy of the seeded database. */
  api: ApiServer;
  /** The preview on `page`, signed out. */
  app: PreviewApp;
  /** Opens another phone that talks to `apiUrl`. */
  openApp: (apiUrl: string) => Promise<PreviewApp>;
  /** Saves the screen under screenshots/<test file name>/. */
  capture: (screenName: string, options?: CaptureOptions) => Promise<void>;
}

export { expect };

export const test = baseTest.extend<Fixtures>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from this pattern
  api: async ({}, provide, testInfo) => {
    const { templateDatabaseName, mediaDirectory } = getRunEnvironment();
    const databaseName = await createDatabase(templateDatabaseName);
    try {
      const server = await startApiServer(databaseName, mediaDirectory);
      await provide(server);
      await server.stop();
      if (testInfo.status !== testInfo.expectedStatus) {
        await testInfo.attach("server output", { body: server.getOutput() });
      }
    } finally {
      await dropDatabase(databaseName);
    }
  },

  app: async ({ api, page }, provide) => {
    const app = await PreviewApp.open(page, api.url);
    await provide(app);
    expect(app.pageErrors).toEqual([]);
  },

  openApp: async ({ browser }, provide) => {
    const apps: PreviewApp[] = [];
    await provide(async (apiUrl) => {
      const app = await PreviewApp.open(await browser.newPage(), apiUrl);
      apps.push(app);
      return app;
    });
    for (const app of apps) await app.page.close();
    expect(apps.flatMap((app) => app.pageErrors)).toEqual([]);
  },

  capture: async ({ page }, provide, testInfo) => {
    const scenarioName = path.basename(testInfo.file, ".ts");
    testInfo.slow();
    await provide((screenName, options = {}) =>
      captureScreen(options.page ?? page, scenarioName, screenName, options.prepare),
    );
  },
});
