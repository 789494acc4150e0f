import type { ChildProcess } from "node:child_process";
import { networkInterfaces } from "node:os";

import accounts from "../accounts.json";
import { DEFAULT_API_PORT, DEFAULT_METRO_PORT, DEFAULT_PRINT_PORT } from "../ports";
import { startPrintServer } from "../print/printServer";
import {
  assertServerPrerequisites,
  EXPO_CLI_PATH,
  EXPO_ENVIRONMENT,
  getDatabaseUrl,
  loadEnvironmentFile,
  ROOT_DIRECTORY,
} from "./environment";
import { getFreePort, waitUntilServing } from "./network";
import { startProcessGroup, stopProcessGroup } from "./processGroup";

const stopFunctions: (() => Promise<void>)[] = [];
let isStopping = false;

async function stopAndExit(exitCode: number): Promise<void> {
  if (isStopping) return;
  isStopping = true;
  await Promise.allSettled(stopFunctions.map((stop) => stop()));
  process.exit(exitCode);
}

function startChild(command: string, commandArguments: string[], variables: object): ChildProcess {
  const child = startProcessGroup(command, commandArguments, {
    cwd: ROOT_DIRECTORY,
    env: { ...process.env, ...variables },
    stdio: ["ignore", "inherit", "inherit"],
  });
  stopFunctions.push(() => stopProcessGroup(child));
  child.on("exit", () => void stopAndExit(1));
  return child;
}

async function readPortSetting(variableName: string, defaultPort: number): Promise<number> {
  const value = process.env[variableName] || defaultPort;
  try {
    return await getFreePort(Number(value));
  } catch {
    throw new Error(`Port ${value} is not available. Free it, or set ${variableName} to another.`);
  }
}

function printSummary(apiPort: number, metroPort: number): void {
  const lanAddress = Object.values(networkInterfaces())
    .flat()
    .find((entry) => entry?.family === "IPv4" && !entry.internal)?.address;
  console.log(`\nApp:   http://localhost:${metroPort}`);
  if (lanAddress) console.log(`Phone: exp://${lanAddress}:${metroPort}`);
  console.log(`API:   http://localhost:${apiPort}\n\nTest logins:`);
  for (const { email, password, role, organization } of accounts) {
    const membership = role ? `${role}, ${organization}` : "no membership";
    console.log(`  ${email.padEnd(36)}${password}  ${membership}`);
  }
  console.log("\nThe orange tab on the app's right edge opens the dev menu. Mail is printed here.");
  console.log("Press Ctrl+C to stop.\n");
}

async function startDevelopment(): Promise<void> {
  loadEnvironmentFile();
  await assertServerPrerequisites();
  const apiPort = await readPortSetting("PORT", DEFAULT_API_PORT);
  const metroPort = await readPortSetting("METRO_PORT", DEFAULT_METRO_PORT);
  const printPort = await readPortSetting("PRINT_PORT", DEFAULT_PRINT_PORT);

  try {
    stopFunctions.push((await startPrintServer(printPort)).stop);
  } catch (error) {
    console.warn(`The browser preview cannot print reports. ${(error as Error).message}`);
  }

  const api = startChild("npm", ["run", "dev", "--silent", "--prefix", "server"], {
    DATABASE_URL: getDatabaseUrl(),
    PORT: apiPort,
  });
  const metro = startChild(
    process.execPath,
    [EXPO_CLI_PATH, "start", "dev", "--port", String(metroPort)],
    { ...EXPO_ENVIRONMENT, EXPO_PUBLIC_API_PORT: apiPort, EXPO_PUBLIC_PRINT_PORT: printPort },
  );
  await waitUntilServing(`http://localhost:${apiPort}/health`, api);
  await waitUntilServing(`http://localhost:${metroPort}/status`, metro);
  printSummary(apiPort, metroPort);
}

for (const signal of ["SIGINT", "SIGTERM", "SIGHUP"]) process.on(signal, () => void stopAndExit(0));

startDevelopment().catch((error: Error) => {
  if (!isStopping) console.error(error.message);
  return stopAndExit(1);
});
