import { getAssetTitle } from "@domain/asset";
import { getCheckResults, isFailingValue } from "@domain/checks";

import { formatValue } from "../../src/modules/sharedReports/page/format";
import type { RootCause } from "../../src/schemas/rootCause";
import type { SeedStep } from "./inspection";
import type { OrderPlan } from "./orderPlans";
import { createReportWriter, REPORT_COLORS, type ReportWriter } from "./reportWriter";

const DATE_FORMAT = new Intl.DateTimeFormat("en-GB", { dateStyle: "medium" });

interface SeedReport {
  organizationName: string;
  technicianName: string;
  number: number;
  plan: OrderPlan;
  rootCause: RootCause;
  steps: readonly SeedStep[];
}

function addOutcome(writer: ReportWriter, steps: readonly SeedStep[]): void {
  const checks = steps.flatMap(({ step, answers }) => getCheckResults([step], [answers]));
  const failedCount = checks.filter((check) => check.isFailed).length;
  const [outcome, color] =
    failedCount > 0
      ? [`Failed · ${failedCount}`, REPORT_COLORS.danger]
      : [`Passed · ${checks.length}`, REPORT_COLORS.success];
  writer.addText(`${outcome} of ${checks.length} checks`, { size: 16, isBold: true, color });
}

async function addStep(writer: ReportWriter, { step, answers, evidence }: SeedStep): Promise<void> {
  writer.addHeading(step.title);
  for (const field of step.fields) {
    const value = answers.values[field.id];
    if (value === undefined) continue;
    const color = isFailingValue(field, value) ? REPORT_COLORS.danger : undefined;
    writer.addRow(field.label, formatValue(field, value), color);
  }
  if (evidence.length > 0) await writer.addPhotoRow(evidence.map(({ picture }) => picture.content));
}

/** A plain stand-in for the PDF that the phone prints from HTML, which would need a browser. */
export async function buildReportPdf(report: SeedReport): Promise<Buffer> {
  const { organizationName, technicianName, number, plan, rootCause, steps } = report;
  const writer = await createReportWriter(`Inspection report #${number}`);

  writer.addText(organizationName, { isBold: true });
  writer.addText("Inspection report", { size: 22, isBold: true });
  writer.addText(`Work order #${number} · ${plan.checklistName}`, { color: REPORT_COLORS.muted });
  addOutcome(writer, steps);

  writer.addHeading(getAssetTitle(plan.asset));
  writer.addRow("Serial", plan.asset.serial);
  writer.addRow("Customer", plan.asset.site.customerName ?? organizationName);
  writer.addRow("Location", plan.asset.location);
  writer.addRow("Technician", technicianName);
  writer.addRow("Date", DATE_FORMAT.format(plan.startedAt));

  writer.addHeading("Root cause");
  writer.addText(`${rootCause.code} ${rootCause.label}`, { isBold: true });
  writer.addText(plan.finding.notes);

  for (const step of steps) await addStep(writer, step);
  return Buffer.from(await writer.save());
}
