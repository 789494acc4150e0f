import { parseConfig } from "./config";
import { createDependencies } from "./dependencies";
import { loadEnvironmentFile } from "./environmentFile";
import { createLogger } from "./logger";
import { startServer, stopOnSignal } from "./server";

try {
  loadEnvironmentFile();
  stopOnSignal(await startServer(createDependencies(parseConfig(process.env))));
} catch (error) {
  createLogger("error", process.stderr).fatal({ err: error }, "The server could not start");
  process.exitCode = 1;
}
