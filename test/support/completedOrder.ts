import type { WorkOrderWrite } from "@/services/api/types";

import { closeInspection, completeInspection } from "./inspectionActions";
import type { Scenario } from "./scenario";

/** Creates an order that the first technician completes and closes, on a phone of their own. */
export async function createCompletedOrder(
  scenario: Scenario,
  fields: Partial<WorkOrderWrite> = {},
  options: Parameters<typeof completeInspection>[2] = {},
) {
  const workOrder = await scenario.createWorkOrder(fields);
  const phone = await scenario.signIn();
  await completeInspection(phone, workOrder.id, options);
  await closeInspection(phone, workOrder.id);
  await phone.sync();
  return workOrder;
}
