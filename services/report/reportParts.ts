import type { FieldDef, FieldValue } from "@/domain/checklist";
import { isFailingValue } from "@/domain/checks";
import { getMeasurementFields } from "@/domain/readings";
import { getStepValues } from "@/services/workOrders/stepState";
import { formatFieldValue, getFailureLabel } from "@/utils/formatInspection";
import { formatMeasurement, formatRange } from "@/utils/formatNumber";

import { html, type Html } from "./html";
import type { ReportData } from "./reportData";

export interface Measurement {
  stepTitle: string;
  field: FieldDef;
  value: FieldValue | undefined;
  range: string | null;
  passRange: string | null;
  previousValue: string | null;
}

export function listMeasurements({ inspection, readingSeries }: ReportData): Measurement[] {
  return getMeasurementFields(inspection.template.steps).map(({ step, field, readingKey }) => {
    const previous = readingSeries[readingKey]?.points.at(-1);
    return {
      stepTitle: step.title,
      field,
      value: getStepValues(inspection, step.id)[field.id],
      range: formatRange(field.min, field.max, field.unit),
      passRange: formatRange(field.passMin, field.passMax, field.unit),
      previousValue: previous ? formatMeasurement(previous.value, field.unit) : null,
    };
  });
}

export function renderHeading(title: string, badge?: Html): Html {
  return html`<div class="heading">
    <table>
      <tr>
        <td><h2>${title}</h2></td>
        <td class="status">${badge}</td>
      </tr>
    </table>
  </div>`;
}

export function renderValueCell(
  field: FieldDef,
  value: FieldValue | undefined,
  columnCount: number,
): Html {
  const text = formatFieldValue(field, value);
  if (value === undefined) return html`<td class="muted" colspan="${columnCount}">${text}</td>`;
  if (!isFailingValue(field, value)) {
    const className = field.type === "text" ? "text" : "value";
    return html`<td class="${className}" colspan="${columnCount}">${text}</td>`;
  }

  const label = getFailureLabel(field);
  const failure = field.type === "number" ? html`<small>${label}</small>` : `— ${label}`;
  return html`<td class="value failed" colspan="${columnCount}">${text} ${failure}</td>`;
}

/** Sets two blocks side by side, on one page. */
export function renderPair(left: Html | undefined, right: Html | undefined): Html {
  return html`<table class="pair unbroken">
    <tr>
      <td>${left}</td>
      <td>${right}</td>
    </tr>
  </table>`;
}
