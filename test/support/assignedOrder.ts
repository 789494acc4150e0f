import type { WorkOrderWrite } from "@/services/api/types";
import type { CaptureTarget } from "@/services/workOrders/pendingCapture";

import { createScenario } from "./scenario";

/** One open order with the default checklist, on the phone of the technician it is assigned to. */
export async function createAssignedOrder(fields?: Partial<WorkOrderWrite>) {
  const scenario = await createScenario();
  const { id: woId } = await scenario.createWorkOrder(fields);
  const phone = await scenario.signIn();
  const lockSlot: CaptureTarget = { woId, stepId: "isolate", slotId: "lock", mediaType: "photo" };
  return { scenario, phone, woId, lockSlot, measureStep: { woId, stepId: "measure" } };
}
