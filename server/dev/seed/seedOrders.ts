import { createHash } from "node:crypto";

import { serializeReportContent } from "@domain/reportContent";

import { recordStoredFiles } from "../../src/modules/media/uploadMedia";
import type { BatchWrite } from "../../src/schemas/batch";
import type { WorkOrder, WorkOrderWrite } from "../../src/schemas/workOrder";
import { buildSteps, type SeedStep } from "./inspection";
import type { OrderPlan } from "./orderPlans";
import { buildReportPdf } from "./report";
import { applyWritesAs, getItem, type SeedContext } from "./seedContext";
import { buildSignatures } from "./signatures";

async function createOrder(context: SeedContext, plan: OrderPlan): Promise<WorkOrder> {
  const { transaction, members, groups, assets, templates } = context;
  const template = getItem(templates, "name", plan.checklistName);
  const body: WorkOrderWrite = {
    assetId: getItem(assets, "serial", plan.asset.serial).id,
    templateId: template.id,
    templateVersion: template.version,
    assigneeUid: plan.assignee ? getItem(members, "username", plan.assignee).uid : null,
    groupId: plan.groupName ? getItem(groups, "name", plan.groupName).id : null,
    priority: plan.priority,
    deadline: plan.deadline.toISOString(),
    description: plan.description,
    flagged: plan.isFlagged ?? false,
    recurrence: plan.recurrence ?? null,
    updatedAt: plan.createdAt.toISOString(),
  };
  const manager = getItem(members, "username", "manager");
  const [result] = await applyWritesAs(transaction, manager, plan.createdAt, [
    { entity: "workOrder", id: plan.id, body },
  ]);
  if (!result?.workOrder) throw new Error(`Creating order ${plan.key} returned no workOrder`);
  return result.workOrder;
}

async function buildClose(
  context: SeedContext,
  plan: OrderPlan,
  workOrder: WorkOrder,
  steps: readonly SeedStep[],
  closedAt: string,
): Promise<WorkOrderWrite> {
  const { organizationName, files, members, rootCauses } = context;
  const rootCause = getItem(rootCauses, "code", plan.causeCode);
  const technicianName = getItem(members, "username", plan.assignee).displayName;
  const diagnosis = { rootCauseId: rootCause.id, diagnosisNotes: plan.finding.notes };

  const { number } = workOrder;
  const report = { organizationName, technicianName, number, plan, rootCause, steps };
  const pdf = await files.addFile(await buildReportPdf(report), "application/pdf");
  const reportContent = serializeReportContent({
    workOrder: { ...workOrder, ...diagnosis },
    stepResults: steps.map(({ answers }) => answers),
    evidence: steps
      .flatMap(({ evidence }) => evidence)
      .map(({ id, sha256, body }) => ({
        ...body,
        id,
        sha256,
        marks: body.marks ?? [],
        deletedAt: null,
      })),
  });

  return {
    ...diagnosis,
    status: "completed",
    reportPath: pdf.remotePath,
    reportDigest: createHash("sha256").update(reportContent).digest("hex"),
    signatures: buildSignatures(technicianName, closedAt),
    closedAt,
    updatedAt: closedAt,
  };
}

/** Builds what the assignee's phone would send, and stores the files that it refers to. */
async function buildTechnicianWrites(
  context: SeedContext,
  plan: OrderPlan,
  workOrder: WorkOrder,
): Promise<BatchWrite[]> {
  const template = getItem(context.templates, "name", plan.checklistName);
  const steps = await buildSteps(context.files, plan, template.steps);
  const startedAt = plan.startedAt.toISOString();
  const { id } = plan;

  const writes: BatchWrite[] = [
    { entity: "workOrder", id, body: { status: "in_progress", startedAt, updatedAt: startedAt } },
  ];
  for (const { answers, evidence, updatedAt } of steps) {
    const { stepId, values } = answers;
    for (const item of evidence) writes.push({ entity: "evidence", id: item.id, body: item.body });
    writes.push({ entity: "stepResult", woId: id, stepId, body: { values, updatedAt } });
  }
  if (plan.closedAt) {
    const body = await buildClose(context, plan, workOrder, steps, plan.closedAt.toISOString());
    writes.push({ entity: "workOrder", id, body });
  }
  return writes;
}

export async function seedOrders(context: SeedContext, plans: readonly OrderPlan[]): Promise<void> {
  const { transaction, files, members } = context;

  const orders: { plan: OrderPlan; workOrder: WorkOrder }[] = [];
  for (const plan of plans) orders.push({ plan, workOrder: await createOrder(context, plan) });

  const startedOrders = await Promise.all(
    orders
      .filter(({ plan }) => plan.completeStepCount > 0)
      .map(async ({ plan, workOrder }) => ({
        plan,
        writes: await buildTechnicianWrites(context, plan, workOrder),
      })),
  );
  await recordStoredFiles(transaction, await files.listFiles());

  for (const { plan, writes } of startedOrders) {
    const technician = getItem(members, "username", plan.assignee);
    await applyWritesAs(transaction, technician, plan.closedAt ?? transaction.now, writes);
  }
}
