import { randomUUID } from "node:crypto";

import { serializeReportContent } from "@/domain/reportContent";
import { freeStorage } from "@/services/media/storage";
import { getCurrentTimestamp } from "@/services/sync/localEdit";
import { captureEvidence } from "@/services/workOrders/captureEvidence";
import { commitClose } from "@/services/workOrders/closeCommands";
import { deleteEvidence } from "@/services/workOrders/evidenceCommands";
import { saveStepInputs } from "@/services/workOrders/stepInputs";
import { saveDiagnosis, updateWorkOrder } from "@/services/workOrders/workOrderCommands";
import type { Phone } from "@/test/support/phone";

import { CLOCK_OFFSETS_MS, type Action, type ActionType } from "./history";
import { countEvent, createOrder, listAssignments, SIMULATION_STEPS, type World } from "./world";

export const REPORT_PREFIX = "%PDF-1.4\n";

const FIELD_KEYS = SIMULATION_STEPS.flatMap((step) =>
  step.fields.map((field) => ({ stepId: step.id, fieldId: field.id })),
);

interface OrderAction {
  world: World;
  phone: Phone;
  woId: string;
  optionSelector: number;
}

const pickOption = <Option>(options: readonly Option[], selector: number) =>
  options[selector % options.length];

/** Saves a unique text. The earlier text of the field stops counting before the save begins. */
async function saveMarker(
  { world, phone, woId }: OrderAction,
  fieldId: string,
  save: (marker: string) => Promise<void>,
) {
  const key = `${phone.workspace.uid}/${woId}/${fieldId}`;
  const marker = randomUUID();
  world.savedWork.delete(key);
  await save(marker);
  world.savedWork.set(key, { woId, marker });
  countEvent(world, "values saved");
}

function editField(action: OrderAction, { stepId, fieldId }: (typeof FIELD_KEYS)[number]) {
  return saveMarker(action, fieldId, (marker) =>
    saveStepInputs(action.phone.workspace, { woId: action.woId, stepId }, { [fieldId]: marker }),
  );
}

function writeDiagnosis(action: OrderAction) {
  const rootCauseId = action.world.team.rootCauses[0]!.id;
  return saveMarker(action, "diagnosisNotes", (diagnosisNotes) =>
    saveDiagnosis(action.phone.workspace, action.woId, { rootCauseId, diagnosisNotes }),
  );
}

async function capturePhoto({ world, phone, woId }: OrderAction) {
  const target = { woId, stepId: "first", slotId: "photo", mediaType: "photo" } as const;
  const id = (await captureEvidence(phone.workspace, target))!;
  const { remotePath } = (await phone.getInspection(woId)).evidence.find((item) => item.id === id)!;
  world.savedWork.set(`${phone.workspace.uid}/${id}`, { woId, marker: id, mediaPath: remotePath });
  countEvent(world, "photos saved");
}

async function deletePhoto({ world, phone, woId, optionSelector }: OrderAction) {
  const photo = pickOption((await phone.getInspection(woId)).evidence, optionSelector);
  if (!photo) return;
  world.savedWork.delete(`${phone.workspace.uid}/${photo.id}`);
  await deleteEvidence(phone.workspace, photo);
}

/** Fills in what is missing, then closes with a report that spells out the results it shows. */
async function closeOrder(action: OrderAction) {
  const { phone, woId } = action;
  const { workOrder, stepStatuses } = await phone.getInspection(woId);
  for (const { stepId, missingFields, missingEvidence } of stepStatuses) {
    for (const field of missingFields) await editField(action, { stepId, fieldId: field.id });
    if (missingEvidence.length > 0) await capturePhoto(action);
  }
  if (workOrder.rootCauseId === null) await writeDiagnosis(action);

  const inspection = await phone.getInspection(woId);
  const report = Buffer.from(REPORT_PREFIX + serializeReportContent(inspection));
  await commitClose(phone.workspace, {
    inspection,
    closedAt: await getCurrentTimestamp(phone.workspace),
    pdfUri: phone.device.disk.writeTemporaryFile("pdf", report),
  });
  countEvent(action.world, "closes");
}

const ORDER_ACTIONS = {
  editStep: (action) => editField(action, pickOption(FIELD_KEYS, action.optionSelector)!),
  capturePhoto,
  deletePhoto,
  writeDiagnosis,
  closeOrder,
  reassignOrder: ({ world, phone, woId, optionSelector }) =>
    updateWorkOrder(
      phone.workspace,
      woId,
      pickOption(listAssignments(world.team), optionSelector)!,
    ),
  toggleFlag: ({ phone, woId, optionSelector }) =>
    updateWorkOrder(phone.workspace, woId, { flagged: optionSelector % 2 === 0 }),
} satisfies Partial<Record<ActionType, (action: OrderAction) => Promise<void>>>;

const MANAGER_ACTION_TYPES: ActionType[] = ["reassignOrder", "toggleFlag", "createOrder"];

export function getActingPhone(world: World, { type, phoneIndex }: Action) {
  return world.phones[MANAGER_ACTION_TYPES.includes(type) ? 0 : phoneIndex]!;
}

export async function performAction(world: World, phone: Phone, action: Action) {
  const { type, orderSelector, optionSelector } = action;
  if (type === "sync") return phone.sync();
  if (type === "freeStorage") return void (await freeStorage(phone.workspace));
  if (type === "createOrder")
    return createOrder(world, pickOption(listAssignments(world.team), optionSelector)!);
  if (type === "skewClock") {
    phone.device.clock.offsetMs = pickOption(CLOCK_OFFSETS_MS, optionSelector)!;
    return;
  }

  const activeOrders = await phone.workspace.database.read((reader) =>
    reader.getAll<{ id: string }>(
      "SELECT id FROM work_orders WHERE status <> 'completed' ORDER BY number IS NULL, number, rowid",
    ),
  );
  const woId = pickOption(activeOrders, orderSelector)?.id;
  if (woId) await ORDER_ACTIONS[type]({ world, phone, woId, optionSelector });
}
