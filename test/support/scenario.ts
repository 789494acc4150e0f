import { randomUUID } from "node:crypto";

import type { TemplateStep } from "@/domain/checklist";
import type {
  Asset,
  AssetWrite,
  WorkOrder,
  WorkOrderDetail,
  WorkOrderWrite,
} from "@/services/api/types";
import { FakeApi } from "@/test/fakeApi/fakeApi";

import { createApiCaller } from "./apiCaller";
import type { Backend, Login } from "./backend";
import { DEFAULT_STEPS } from "./checklists";
import { Phone } from "./phone";

const DAY_MS = 86_400_000;
const phones: Phone[] = [];

afterEach(() => {
  for (const phone of phones.splice(0)) phone.device.dispose();
});

/** One organization on `backend`, with functions that act as its manager at a desk. */
export async function createScenarioOn(backend: Backend, steps: TemplateStep[] = DEFAULT_STEPS) {
  const team = await backend.createTeam(steps);
  const callAsManager = await createApiCaller(backend, team.manager);

  async function requestRecord(method: string, path: string, fields?: object) {
    const body = fields && { updatedAt: new Date().toISOString(), ...fields };
    const response = await callAsManager(`${method} /orgs/${team.orgId}/${path}`, body);
    if (response.status !== 200) throw new Error(`${path}: ${JSON.stringify(response)}`);
    return response.body;
  }

  function createAsset(fields: Partial<AssetWrite> = {}): Promise<Asset> {
    const id = randomUUID();
    const defaults = { kind: "equipment", brand: "Corvane", model: "CX-30 compressor" };
    return requestRecord("PUT", `assets/${id}`, { ...defaults, serial: id.slice(0, 8), ...fields });
  }

  function createPhone() {
    const phone = new Phone(backend);
    phones.push(phone);
    return phone;
  }

  return {
    backend,
    team,
    callAsManager,
    createAsset,
    createPhone,

    /** By default it is for a new asset, assigned to the technician and due tomorrow. */
    async createWorkOrder(fields: Partial<WorkOrderWrite> = {}): Promise<WorkOrder> {
      return requestRecord("PUT", `work-orders/${randomUUID()}`, {
        assetId: fields.assetId ?? (await createAsset()).id,
        templateId: team.template.id,
        templateVersion: team.template.version,
        assigneeUid: team.technician.uid,
        priority: "normal",
        deadline: new Date(Date.now() + DAY_MS).toISOString(),
        ...fields,
      });
    },

    updateWorkOrder: (woId: string, fields: Partial<WorkOrderWrite>): Promise<WorkOrder> =>
      requestRecord("PUT", `work-orders/${woId}`, fields),

    fetchWorkOrder: (woId: string): Promise<WorkOrderDetail> =>
      requestRecord("GET", `work-orders/${woId}`),

    /** Returns a new phone on which this user has signed in and synced. */
    async signIn(login: Login = team.technician) {
      const phone = createPhone();
      await phone.signIn(login);
      return phone;
    },
  };
}

export type Scenario = Awaited<ReturnType<typeof createScenario>>;

/** A scenario on the fake API, whose state tests can read and change through `organization`. */
export async function createScenario(steps?: TemplateStep[]) {
  const api = new FakeApi();
  const scenario = await createScenarioOn(api, steps);
  return { ...scenario, api, organization: api.organizations.get(scenario.team.orgId)! };
}
