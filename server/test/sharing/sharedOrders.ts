import { stepResults } from "../../src/database/schema/results";
import { insertWorkOrder, type Team } from "../support/builders";
import { buildPdf, uploadFile } from "../support/mediaFiles";
import type { TestServer } from "../support/testServer";

type OrderOverrides = Parameters<typeof insertWorkOrder>[2];

const CLOSED_AT = "2026-03-04T13:52:00.000Z";
export const RECEIVED_AT = "2026-03-04T15:10:00.000Z";

/** Inserts a completed order with an uploaded PDF. By default both of its checks pass. */
export async function insertCompletedOrder(
  server: TestServer,
  team: Team,
  overrides: OrderOverrides = {},
  { intact = true, voltage = 24, notes = "" } = {},
) {
  const pdf = buildPdf();
  const workOrder = await insertWorkOrder(server, team, {
    status: "completed",
    reportPath: await uploadFile(server, team.technician, pdf),
    rootCauseId: team.rootCause.id,
    closedBy: team.technician.uid,
    closedAt: CLOSED_AT,
    closeReceivedAt: RECEIVED_AT,
    ...overrides,
  });
  const sharedFields = {
    orgId: team.orgId,
    woId: workOrder.id,
    complete: true,
    updatedAt: CLOSED_AT,
    updatedBy: team.technician.uid,
    revision: workOrder.revision,
  };
  await server.db.insert(stepResults).values([
    { ...sharedFields, stepId: "visual", values: { intact } },
    { ...sharedFields, stepId: "measure", values: { voltage, notes } },
  ]);
  return { workOrder, pdf, sharePath: `/work-orders/${workOrder.id}/share` };
}

export async function insertSharedOrder(...parameters: Parameters<typeof insertCompletedOrder>) {
  const [server, team] = parameters;
  const order = await insertCompletedOrder(...parameters);
  const { body } = await server.request("POST", order.sharePath, { as: team.manager });
  return {
    ...order,
    pdfPath: `/r/${body.token}`,
    detailsPath: `/r/${body.token}/details`,
    getMediaPath: (remotePath: string) => `/r/${body.token}/media/${remotePath.split("/")[1]}`,
    revokeLink: () => server.request("DELETE", order.sharePath, { as: team.manager }),
  };
}
