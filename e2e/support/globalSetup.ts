import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";

import { startPrintServer } from "@/dev/print/printServer";
import { assertServerPrerequisites } from "@/dev/scripts/environment";

import { startApiServer } from "./apiServer";
import { writeContactSheets } from "./contactSheets";
import { createDatabase, dropDatabase } from "./databases";
import { startPreviewServer } from "./previewServer";
import { setRunEnvironment } from "./runEnvironment";

export default async function setUpRun() {
  await assertServerPrerequisites();
  const cleanupFunctions: (() => unknown)[] = [];
  const cleanUp = async () => {
    for (const cleanupFunction of cleanupFunctions.reverse()) await cleanupFunction();
  };

  try {
    const runDirectory = await mkdtemp(path.join(tmpdir(), "torquemark-e2e-"));
    cleanupFunctions.push(() => rm(runDirectory, { recursive: true, force: true }));

    const mediaDirectory = path.join(runDirectory, "media");
    const templateDatabaseName = await createDatabase();
    cleanupFunctions.push(() => dropDatabase(templateDatabaseName));
    const seedingServer = await startApiServer(templateDatabaseName, mediaDirectory);
    await seedingServer.stop();

    let previewUrl = process.env.PREVIEW_URL;
    if (!previewUrl) {
      const previewServer = await startPreviewServer(path.join(runDirectory, "preview"));
      cleanupFunctions.push(previewServer.stop);
      previewUrl = previewServer.url;
    }

    const printServer = await startPrintServer(0);
    cleanupFunctions.push(printServer.stop);

    const captureLogPath = path.join(runDirectory, "captures.txt");
    cleanupFunctions.push(() => writeContactSheets(captureLogPath));

    const printUrl = printServer.url;
    setRunEnvironment({
      previewUrl,
      printUrl,
      templateDatabaseName,
      mediaDirectory,
      captureLogPath,
    });
    return cleanUp;
  } catch (error) {
    await cleanUp();
    throw error;
  }
}
