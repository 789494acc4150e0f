import { parseArgs } from "node:util";

import { FakeApi } from "@/test/fakeApi/fakeApi";
import type { Backend } from "@/test/support/backend";
import { startRealBackend } from "@/test/support/realBackend";

import { runSimulation } from "./runSimulation";

const { values: options } = parseArgs({
  options: {
    seed: { type: "string", default: String(Date.now()) },
    fake: { type: "string", default: "10000" },
    real: { type: "string", default: "500" },
  },
});

async function runAndPrint(title: string, historyCount: number, getBackend: () => Backend) {
  if (historyCount === 0) return;
  const startTimeMs = Date.now();
  console.log(`${title}: ${historyCount} histories, seed ${options.seed}`);
  const eventCounts = await runSimulation({ getBackend, historyCount, seed: Number(options.seed) });
  console.table(Object.fromEntries(Object.entries(eventCounts).sort()));
  console.log(`No violation, in ${Math.round((Date.now() - startTimeMs) / 1000)} s`);
}

async function main() {
  await runAndPrint("Fake API", Number(options.fake), () => new FakeApi());
  const backend = await startRealBackend();
  try {
    await runAndPrint("Real server", Number(options.real), () => backend);
  } finally {
    await backend.stop();
  }
}

// Node also exits when a deadlock leaves nothing to wait for, which must not look like success.
process.exitCode = 1;
main().then(() => (process.exitCode = 0), console.error);
