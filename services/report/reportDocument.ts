import { formatWorkOrderNumber, getShortReference } from "@/domain/workOrder";
import { joinDetails } from "@/utils/formatText";

import { html } from "./html";
import type { ReportData } from "./reportData";
import { renderSteps } from "./reportSteps";
import { renderStyles } from "./reportStyles";
import { renderSummary } from "./reportSummary";

const EVIDENCE_NOTE =
  "Each SHA-256 identifies the full-size photo or video as it was saved, without drawn marks.";

/** Returns a self-contained HTML document that loads nothing and runs no script. */
export function renderReport(data: ReportData): string {
  const { workOrder, evidence } = data.inspection;
  const orderName = `Work order ${formatWorkOrderNumber(workOrder)}`;
  const footerText = joinDetails(
    data.organization.name,
    orderName,
    workOrder.number !== null && `Ref ${getShortReference(workOrder.id)}`,
  );

  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>Inspection report · ${orderName}</title>
        ${renderStyles(footerText)}
      </head>
      <body>
        ${renderSummary(data)}
        <div class="new-page">${renderSteps(data)}</div>
        <p class="end-note muted unbroken">
          End of the report on ${orderName}. ${evidence.length > 0 && EVIDENCE_NOTE}
        </p>
      </body>
    </html>`.markup;
}
