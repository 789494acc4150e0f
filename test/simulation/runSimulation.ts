import fc from "fast-check";

import type { Backend } from "@/test/support/backend";
import type { Phone } from "@/test/support/phone";

import { performActionWithFaults } from "./faults";
import { historyArbitrary, type Action } from "./history";
import { assertInvariants } from "./invariants";
import { countEvent, createWorld, type World } from "./world";

/** The first round sends everything, and the second delivers it to the phones that synced earlier. */
const HEALING_ROUND_COUNT = 2;

export interface SimulationOptions {
  getBackend(): Backend;
  historyCount: number;
  seed: number;
  /** Runs on each phone after each action. A test uses it to break the queue on purpose. */
  afterAction?(phone: Phone): Promise<void>;
}

async function runHistory(world: World, history: Action[], { afterAction }: SimulationOptions) {
  for (const action of history) {
    await performActionWithFaults(world, action);
    for (const phone of world.phones) await afterAction?.(phone);
  }
  for (let roundIndex = 0; roundIndex < HEALING_ROUND_COUNT; roundIndex++) {
    for (const phone of world.phones) await phone.sync();
  }
  await assertInvariants(world);
}

/** Rejects with the shortest failing history. Otherwise returns how often each event occurred. */
export async function runSimulation(options: SimulationOptions) {
  const eventCounts: World["eventCounts"] = {};

  const property = fc.asyncProperty(historyArbitrary, async (history) => {
    const world = await createWorld(options.getBackend(), eventCounts);
    try {
      await runHistory(world, history, options);
      countEvent(world, "histories");
      countEvent(world, "actions", history.length);
    } finally {
      for (const phone of world.phones) phone.device.dispose();
    }
  });
  await fc.assert(property, {
    numRuns: options.historyCount,
    seed: options.seed,
    includeErrorInReport: true,
  });
  return eventCounts;
}
