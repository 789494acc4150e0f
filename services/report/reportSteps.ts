import type { FieldDef, FieldValue, TemplateStep } from "@/domain/checklist";
import { getCheckResults } from "@/domain/checks";
import { getStepValues } from "@/services/workOrders/stepState";
import { formatFailedCheckCount } from "@/utils/formatInspection";

import { html, type Html } from "./html";
import type { ReportData } from "./reportData";
import { renderFigureRows } from "./reportFigures";
import { listMeasurements, renderHeading, renderValueCell, type Measurement } from "./reportParts";

const DETAIL_COLUMN_COUNT = 3;
/** A page break leaves at least this many of a step's rows on each side. */
const MIN_ROWS_PER_PAGE = 3;
/** A longer answer is a paragraph, since a table row cannot continue on the next page. */
const MAX_CELL_TEXT_LENGTH = 200;

function renderStatus(step: TemplateStep, { inspection }: ReportData): Html {
  const checks = getCheckResults([step], inspection.stepResults);
  const failedCount = checks.filter((check) => check.isFailed).length;
  return failedCount > 0
    ? html`<span class="badge failed">${formatFailedCheckCount(failedCount)}</span>`
    : html`<span class="badge passed">${checks.length > 0 ? "Passed" : "Done"}</span>`;
}

function renderAnswer(
  field: FieldDef,
  value: FieldValue | undefined,
  measurement: Measurement | undefined,
): Html {
  const cells = measurement
    ? html`${renderValueCell(field, value, 1)}
        <td class="muted">${measurement.range}</td>
        <td class="muted pass-range">
          ${measurement.passRange && `pass ${measurement.passRange}`}
        </td>
        <td class="muted">
          ${measurement.previousValue && `previous ${measurement.previousValue}`}
        </td>`
    : renderValueCell(field, value, 1 + DETAIL_COLUMN_COUNT);

  return html`<table class="answers">
    <tr>
      <td class="label">${field.label}</td>
      ${cells}
    </tr>
  </table>`;
}

function isLongText(value: FieldValue | undefined): boolean {
  return typeof value === "string" && value.length > MAX_CELL_TEXT_LENGTH;
}

function renderLongAnswer(field: FieldDef, value: FieldValue | undefined): Html {
  return html`<p class="long-answer"><b>${field.label}</b></p>
    <p class="notes">${String(value)}</p>`;
}

/** WebKit ignores `page-break-after: avoid`, so the heading shares a block with what follows it. */
function paginateStep(heading: Html, rows: Html[], paragraphs: Html[], figures: Html[]): Html {
  if (rows.length >= 2 * MIN_ROWS_PER_PAGE) {
    return html`<div class="unbroken">${heading} ${rows.slice(0, MIN_ROWS_PER_PAGE)}</div>
      ${rows.slice(MIN_ROWS_PER_PAGE, -MIN_ROWS_PER_PAGE)}
      <div class="unbroken">${rows.slice(-MIN_ROWS_PER_PAGE)}</div>
      ${paragraphs} ${figures}`;
  }
  if (paragraphs.length > 0) {
    return html`<div class="unbroken">${heading} ${rows}</div>
      ${paragraphs} ${figures}`;
  }
  return html`<div class="unbroken">${heading} ${rows} ${figures[0]}</div>
    ${figures.slice(1)}`;
}

export function renderSteps(data: ReportData): Html[] {
  const measurements = new Map(listMeasurements(data).map((entry) => [entry.field, entry]));

  return data.inspection.template.steps.map((step, stepIndex) => {
    const values = getStepValues(data.inspection, step.id);
    const heading = renderHeading(`${stepIndex + 1} · ${step.title}`, renderStatus(step, data));
    const rows = step.fields
      .filter((field) => !isLongText(values[field.id]))
      .map((field) => renderAnswer(field, values[field.id], measurements.get(field)));
    const paragraphs = step.fields
      .filter((field) => isLongText(values[field.id]))
      .map((field) => renderLongAnswer(field, values[field.id]));
    return paginateStep(heading, rows, paragraphs, renderFigureRows(step, data));
  });
}
