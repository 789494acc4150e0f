import { FakeApi } from "@/test/fakeApi/fakeApi";
import { createApiCaller } from "@/test/support/apiCaller";
import type { Backend } from "@/test/support/backend";
import { startRealBackend } from "@/test/support/realBackend";
import { createScenarioOn } from "@/test/support/scenario";

export const SERVER_START_TIMEOUT_MS = 120_000;

export type CreateFixture = () => ReturnType<typeof createFixtureOn>;

/** One open order of the technician, with a caller for each role. */
async function createFixtureOn(backend: Backend) {
  const scenario = await createScenarioOn(backend);
  const workOrder = await scenario.createWorkOrder();
  const orgPath = `/orgs/${scenario.team.orgId}`;
  return {
    ...scenario,
    workOrder,
    orgPath,
    orderPath: `${orgPath}/work-orders/${workOrder.id}`,
    stepPath: `${orgPath}/step-results/${workOrder.id}/measure`,
    callAsTechnician: await createApiCaller(backend, scenario.team.technician),
  };
}

/** Runs the same tests against the fake API and against the real server. */
export function describeContract(
  title: string,
  defineTests: (createFixture: CreateFixture) => void,
) {
  describe(`${title} on the fake API`, () => {
    defineTests(() => createFixtureOn(new FakeApi()));
  });

  describe(`${title} on the real server`, () => {
    let backend: Awaited<ReturnType<typeof startRealBackend>>;
    beforeAll(async () => {
      backend = await startRealBackend();
    }, SERVER_START_TIMEOUT_MS);
    afterAll(() => backend.stop());

    defineTests(() => createFixtureOn(backend));
  });
}

export const getTimestamp = (offsetMs = 0) => new Date(Date.now() + offsetMs).toISOString();
