import { FakeApi } from "@/test/fakeApi/fakeApi";
import type { Phone } from "@/test/support/phone";
import { startRealBackend } from "@/test/support/realBackend";

import { runSimulation } from "./runSimulation";

const SEED = 1;
const TIMEOUT_MS = 300_000;

jest.setTimeout(TIMEOUT_MS);

const createFakeApi = () => new FakeApi();

function runStatement(sql: string) {
  return (phone: Phone) => phone.workspace.database.write((transaction) => transaction.run(sql));
}

describe("three phones under faults", () => {
  it("lose nothing and converge on the fake API", async () => {
    const eventCounts = await runSimulation({
      getBackend: createFakeApi,
      historyCount: 100,
      seed: SEED,
    });

    expect(eventCounts.histories).toBe(100);
  });

  it("lose nothing and converge on the real server", async () => {
    const backend = await startRealBackend();

    const eventCounts = await runSimulation({
      getBackend: () => backend,
      historyCount: 10,
      seed: SEED,
    }).finally(backend.stop);

    expect(eventCounts.histories).toBe(10);
  });
});

describe("a queue that is broken on purpose", () => {
  it("is caught when it drops an item after a failed attempt", async () => {
    const afterAction = runStatement(
      "DELETE FROM queue_items WHERE attempts > 0 AND entity = 'stepResult'",
    );

    const simulation = runSimulation({
      getBackend: createFakeApi,
      historyCount: 100,
      seed: SEED,
      afterAction,
    });

    await expect(simulation).rejects.toThrow("is in neither the order nor its audit log");
  });

  it("is caught when it retries under a new idempotency key", async () => {
    const afterAction = runStatement(
      "UPDATE queue_items SET idempotency_key = hex(randomblob(16))",
    );

    const simulation = runSimulation({
      getBackend: createFakeApi,
      historyCount: 100,
      seed: SEED,
      afterAction,
    });

    await expect(simulation).rejects.toThrow("applied twice");
  });
});
