import { LIGHT_COLORS } from "@/constants/theme";
import type { FieldDef, FieldValue, TemplateStep } from "@/domain/checklist";
import { getCheckResults } from "@/domain/checks";
import {
  getMarkPath,
  getMarkStrokeWidth,
  getPhotoSize,
  MARK_OUTLINE_SCALE,
} from "@/domain/drawing";
import { getSlotEvidence } from "@/domain/stepStatus";
import type { Evidence } from "@/services/api/types";
import { getStepValues } from "@/services/workOrders/stepState";
import { formatClipDuration } from "@/utils/formatDate";
import { formatCoordinates, formatFailedCheckCount } from "@/utils/formatInspection";
import { joinDetails } from "@/utils/formatText";

import { html, type Html } from "./html";
import type { ReportData } from "./reportData";
import { getImagePath } from "./reportImages";
import {
  listMeasurements,
  renderHeading,
  renderPair,
  renderValueCell,
  type Measurement,
} from "./reportParts";
import { formatZonedTime } from "./reportTime";

const DETAIL_COLUMN_COUNT = 3;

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

/** The `viewBox` fits the frame exactly as `object-fit: contain` fits the photo under it. */
function renderMarks(evidence: Evidence): Html | null {
  if (evidence.marks.length === 0) return null;
  const size = getPhotoSize(evidence);
  const path = evidence.marks.map((mark) => getMarkPath(mark, size)).join("");
  const strokeWidth = getMarkStrokeWidth(size);
  return html`<svg
    viewBox="0 0 ${size.width} ${size.height}"
    fill="none"
    stroke-linecap="round"
    stroke-linejoin="round"
  >
    <path
      d="${path}"
      stroke="${LIGHT_COLORS.onSolid}"
      stroke-width="${strokeWidth * MARK_OUTLINE_SCALE}"
    />
    <path d="${path}" stroke="${LIGHT_COLORS.dangerSolid}" stroke-width="${strokeWidth}" />
  </svg>`;
}

function renderFigure(evidence: Evidence, hint: string, { images }: ReportData): Html {
  const { mediaType, durationMs, capturedAt, sha256 } = evidence;
  const image = images.get(getImagePath(evidence) ?? "");
  const videoLabel = joinDetails("Video", durationMs !== null && formatClipDuration(durationMs));

  return html`<div class="frame">
      ${image && html`<img src="${image}" alt="${hint}" />`} ${renderMarks(evidence)}
      ${mediaType === "video" && html`<span class="badge">${videoLabel}</span>`}
    </div>
    <div class="caption">
      <b>${hint}</b>
      <p class="muted">${joinDetails(formatZonedTime(capturedAt), formatCoordinates(evidence))}</p>
      <p class="muted hash">SHA-256 ${sha256}</p>
    </div>`;
}

function isPortrait(evidence: Evidence): boolean {
  const { width, height } = getPhotoSize(evidence);
  return height > width;
}

function renderFigureRows(step: TemplateStep, data: ReportData): Html[] {
  const figures = step.evidence.flatMap((slot) =>
    getSlotEvidence(data.inspection.evidence, step.id, slot.id).map((evidence) => ({
      isPortrait: isPortrait(evidence),
      content: renderFigure(evidence, slot.hint, data),
    })),
  );

  const rows: Html[] = [];
  for (let index = 0; index < figures.length; index += 2) {
    const [left, right] = figures.slice(index, index + 2);
    const className = left?.isPortrait || right?.isPortrait ? "unbroken tall" : "unbroken";
    rows.push(html`<div class="${className}">${renderPair(left?.content, right?.content)}</div>`);
  }
  return rows;
}

export function renderSteps(data: ReportData): Html[] {
  const measurements = new Map(listMeasurements(data).map((entry) => [entry.field, entry]));

  return data.inspection.template.steps.map((step, stepIndex) => {
    const values = getStepValues(data.inspection, step.id);
    const heading = renderHeading(`${stepIndex + 1} · ${step.title}`, renderStatus(step, data));
    const [firstBlock, ...otherBlocks] = [
      ...step.fields.map((field) => renderAnswer(field, values[field.id], measurements.get(field))),
      ...renderFigureRows(step, data),
    ];
    // WebKit ignores `page-break-after: avoid`, so the heading shares a block with what follows it.
    return html`<div class="unbroken">${heading} ${firstBlock}</div>
      ${otherBlocks}`;
  });
}
