import { randomUUID } from "node:crypto";

import { createApiCaller, type ApiCaller } from "@/test/support/apiCaller";
import type { Backend, Team } from "@/test/support/backend";
import { buildField, buildSlot, buildStep } from "@/test/support/checklists";
import { Phone } from "@/test/support/phone";
import { saveAsset } from "@/services/assets/assetCommands";
import { createWorkOrder, type ManagerChanges } from "@/services/workOrders/workOrderCommands";

const buildTextField = (id: string) => buildField({ id, label: id, type: "text" });

/** Every field is text, so that each saved value can be unique and be traced. */
export const SIMULATION_STEPS = [
  buildStep({
    id: "first",
    order: 0,
    fields: ["a", "b"].map(buildTextField),
    evidence: [buildSlot()],
  }),
  buildStep({ id: "second", order: 1, fields: [buildTextField("c")] }),
];

/** Something that the app reported as saved, and that must therefore survive. */
export interface SavedWork {
  woId: string;
  /** A unique text, an evidence ID or an order ID. */
  marker: string;
  mediaPath?: string;
}

/** One organization and three phones: the manager's, then those of two technicians. */
export interface World {
  backend: Backend;
  team: Team;
  callAsManager: ApiCaller;
  phones: Phone[];
  /** Keyed by phone and field. A user's own later edit of a field replaces their earlier one. */
  savedWork: Map<string, SavedWork>;
  eventCounts: Record<string, number>;
}

export function countEvent({ eventCounts }: Pick<World, "eventCounts">, name: string, count = 1) {
  eventCounts[name] = (eventCounts[name] ?? 0) + count;
}

export function listAssignments({ technician, secondTechnician, groupId }: Team): ManagerChanges[] {
  return [
    { assigneeUid: technician.uid, groupId: null },
    { assigneeUid: null, groupId },
    { assigneeUid: secondTechnician.uid, groupId: null },
  ];
}

export async function createOrder({ team, phones, savedWork }: World, assignment: ManagerChanges) {
  const { workspace } = phones[0]!;
  const fields = { kind: "equipment", brand: "Halden", model: "M4", serial: randomUUID() } as const;
  const woId = await createWorkOrder(workspace, {
    ...assignment,
    assetId: await saveAsset(workspace, { fields }),
    templateId: team.template.id,
    templateVersion: team.template.version,
    priority: "normal",
    deadline: new Date().toISOString(),
  });
  savedWork.set(woId, { woId, marker: woId });
}

export async function createWorld(backend: Backend, eventCounts: World["eventCounts"]) {
  const team = await backend.createTeam(SIMULATION_STEPS);
  const logins = [team.manager, team.technician, team.secondTechnician];
  const world: World = {
    backend,
    team,
    callAsManager: await createApiCaller(backend, team.manager),
    phones: logins.map(() => new Phone(backend)),
    savedWork: new Map(),
    eventCounts,
  };

  for (const [index, login] of logins.entries()) await world.phones[index]!.signIn(login);
  for (const assignment of listAssignments(team).slice(0, 2)) await createOrder(world, assignment);
  for (const phone of world.phones) await phone.sync();
  return world;
}
