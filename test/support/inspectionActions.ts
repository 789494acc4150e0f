import type { FieldDef } from "@/domain/checklist";
import type { FieldInput } from "@/domain/fieldValidation";
import { getCurrentTimestamp } from "@/services/sync/localEdit";
import { captureEvidence } from "@/services/workOrders/captureEvidence";
import { commitClose } from "@/services/workOrders/closeCommands";
import { saveStepInputs, type StepInputs } from "@/services/workOrders/stepInputs";
import { saveDiagnosis } from "@/services/workOrders/workOrderCommands";
import { listRootCauses } from "@/services/database/referenceRecords";

import type { Phone } from "./phone";

function getPassingInput(field: FieldDef): FieldInput {
  if (field.type === "number")
    return String(field.passMin ?? field.min ?? field.passMax ?? field.max ?? 1);
  if (field.type === "bool") return true;
  return field.options?.[0] ?? "Checked";
}

interface CompletionOptions {
  /** Defaults to all steps. */
  stepCount?: number;
  /** Inputs by field ID, in place of passing ones. */
  inputs?: StepInputs;
}

/** Fills in whatever the first steps still lack. */
export async function completeSteps(phone: Phone, woId: string, options: CompletionOptions = {}) {
  const { template, stepStatuses } = await phone.getInspection(woId);
  for (const [index, step] of template.steps.slice(0, options.stepCount).entries()) {
    const { missingFields, missingEvidence } = stepStatuses[index]!;
    const key = { woId, stepId: step.id };
    const passingInputs = Object.fromEntries(
      missingFields.map((field) => [field.id, getPassingInput(field)]),
    );
    await saveStepInputs(phone.workspace, key, { ...passingInputs, ...options.inputs });

    for (const { slot, missingCount } of missingEvidence) {
      for (let captureCount = 0; captureCount < missingCount; captureCount++) {
        await captureEvidence(phone.workspace, {
          ...key,
          slotId: slot.id,
          mediaType: slot.mediaType,
        });
      }
    }
  }
}

/** Completes every step and sets a root cause, which defaults to the first by code. */
export async function completeInspection(
  phone: Phone,
  woId: string,
  options: Pick<CompletionOptions, "inputs"> & { rootCauseId?: string } = {},
) {
  const { database, orgId } = phone.workspace;
  const [firstCause] = await database.read((reader) => listRootCauses(reader, orgId));
  await completeSteps(phone, woId, options);
  await saveDiagnosis(phone.workspace, woId, {
    rootCauseId: options.rootCauseId ?? firstCause!.id,
  });
}

/** Closes a complete order on the phone, with a blank report. */
export async function closeInspection(phone: Phone, woId: string) {
  await commitClose(phone.workspace, {
    inspection: await phone.getInspection(woId),
    closedAt: await getCurrentTimestamp(phone.workspace),
    pdfUri: await phone.device.services.printer.printToFile("<html></html>"),
  });
}
