import { LIGHT_COLORS } from "@/constants/theme";
import type { TemplateStep } from "@/domain/checklist";
import { formatClipDuration } from "@/domain/displayText";
import {
  getMarkPath,
  getMarkStrokeWidth,
  getPhotoSize,
  MARK_OUTLINE_SCALE,
} from "@/domain/drawing";
import { getSlotEvidence } from "@/domain/stepStatus";
import type { Evidence } from "@/services/api/types";
import { formatCoordinates } from "@/utils/formatInspection";
import { joinDetails } from "@/utils/formatText";

import { html, type Html } from "./html";
import type { ReportData } from "./reportData";
import { getImagePath } from "./reportImages";
import { renderPair } from "./reportParts";
import { formatZonedTime } from "./reportTime";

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
      <p class="muted">SHA-256 <span class="hash">${sha256}</span></p>
    </div>`;
}

function isPortrait(evidence: Evidence): boolean {
  const { width, height } = getPhotoSize(evidence);
  return height > width;
}

/** Returns the step's photos and video stills, two to a row. */
export function renderFigureRows(step: TemplateStep, data: ReportData): Html[] {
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
