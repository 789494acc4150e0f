import { CAUSE_CATEGORY_APPEARANCE } from "@/constants/labels";
import { LIGHT_COLORS } from "@/constants/theme";
import { getCheckResults } from "@/domain/checks";
import { getInitials } from "@/domain/displayText";
import { getSignaturePath, SIGNATURE_SIZE } from "@/domain/drawing";
import { formatWorkOrderNumber } from "@/domain/workOrder";
import type { Signature } from "@/services/api/types";
import { formatCause, SIGNER_ROLE_LABELS } from "@/utils/formatInspection";
import { formatCount } from "@/utils/formatNumber";

import { html, type Html } from "./html";
import type { ReportData } from "./reportData";
import { listFailureReasons } from "./reportOutcome";
import { listMeasurements, renderHeading, renderPair, renderValueCell } from "./reportParts";
import { formatReportTime, formatTimeZone, formatZonedTime } from "./reportTime";

const NO_VALUE = "—";

const FAILED_ICON = html`<svg viewBox="0 0 24 24">
  <path
    d="M12 3 22 21H2Z"
    fill="currentColor"
    stroke="currentColor"
    stroke-width="2"
    stroke-linejoin="round"
  />
  <path d="M12 9v6m0 2v2" stroke="white" stroke-width="2" />
</svg>`;

const PASSED_ICON = html`<svg viewBox="0 0 24 24">
  <circle cx="12" cy="12" r="11" fill="currentColor" />
  <path d="m7 12.5 3.5 3.5 6.5-7.5" fill="none" stroke="white" stroke-width="2" />
</svg>`;

function renderTitle({ organization, images, inspection }: ReportData): Html {
  const { workOrder, template } = inspection;
  const logo = images.get(organization.logoPath ?? "");
  const logoOrInitials = logo
    ? html`<img src="${logo}" alt="Logo" />`
    : html`<span class="initials">${getInitials(organization.name)}</span>`;
  const checklist = `${template.name}, version ${template.version}`;

  return html`<table>
    <tr>
      <td>
        <b>${organization.name}</b>
        <h1>Inspection report</h1>
        <p class="muted">Work order ${formatWorkOrderNumber(workOrder)} · ${checklist}</p>
      </td>
      <td class="logo">${logoOrInitials}</td>
    </tr>
  </table>`;
}

function renderOutcome({ inspection }: ReportData): Html {
  const { workOrder, template, stepResults } = inspection;
  const checks = getCheckResults(template.steps, stepResults);
  const formatCheckCount = (count: number): string =>
    count === 0 ? "" : ` · ${count} of ${formatCount(checks.length, "check")}`;

  if (!workOrder.failed) {
    return html`<div class="outcome">
      ${PASSED_ICON}
      <h2>Passed${formatCheckCount(checks.length)}</h2>
      <p>${formatCount(template.steps.length, "step")} completed</p>
    </div>`;
  }

  const failedChecks = checks.filter((check) => check.isFailed);
  return html`<div class="outcome failed">
    ${FAILED_ICON}
    <h2>Failed${formatCheckCount(failedChecks.length)}</h2>
    ${listFailureReasons(inspection).map((reason) => html`<p>${reason}</p>`)}
  </div>`;
}

function renderFact(label: string, value: string | null | undefined): Html {
  return html`<td>
    <p class="muted">${label}</p>
    <b>${value || NO_VALUE}</b>
  </td>`;
}

function renderTimeFact(label: string, timestamp: string): Html {
  return renderFact(`${label} (${formatTimeZone(timestamp)})`, formatReportTime(timestamp));
}

function renderFacts({ inspection, technicianName, closedAt }: ReportData): Html {
  const { asset, workOrder } = inspection;
  const assetFacts = [
    renderFact("Brand", asset.brand),
    renderFact("Model", asset.model),
    renderFact("Serial", asset.serial),
    renderFact("Location", asset.location),
  ];
  const visitFacts = [
    renderFact("Technician", technicianName),
    renderTimeFact("Started", workOrder.startedAt ?? closedAt),
    renderTimeFact("Closed", closedAt),
    renderFact("Customer", asset.customerName),
  ];
  return html`<div class="facts">
    <table>
      <tr>
        ${assetFacts}
      </tr>
      <tr>
        ${visitFacts}
      </tr>
    </table>
  </div>`;
}

function renderRootCause({ rootCause, inspection }: ReportData): Html {
  const { diagnosisNotes } = inspection.workOrder;
  return html`${renderHeading("Root cause")}
    <p>
      <b>${formatCause(rootCause)}</b>
      <span class="badge">${CAUSE_CATEGORY_APPEARANCE[rootCause.category].label}</span>
    </p>
    ${diagnosisNotes.trim() !== "" && html`<p class="notes">${diagnosisNotes}</p>`}`;
}

function renderMeasurements(data: ReportData): Html | null {
  const measurements = listMeasurements(data);
  const labels = measurements.map(({ field }) => field.label);
  const isRepeated = (label: string): boolean =>
    labels.indexOf(label) !== labels.lastIndexOf(label);
  const rows = measurements.map(
    ({ stepTitle, field, value, range, passRange, previousValue }) =>
      html`<tr>
        <td>
          ${field.label} ${isRepeated(field.label) && html`<p class="muted">${stepTitle}</p>`}
        </td>
        ${renderValueCell(field, value, 1)}
        <td class="muted">${range ?? NO_VALUE}</td>
        <td class="muted">${passRange ?? NO_VALUE}</td>
        <td class="muted">${previousValue ?? NO_VALUE}</td>
      </tr>`,
  );
  if (rows.length === 0) return null;

  return html`${renderHeading("Measurements")}
    <table class="answers">
      <thead>
        <tr>
          <th class="label">Reading</th>
          <th>Value</th>
          <th>Range</th>
          <th class="pass-range">Pass range</th>
          <th>Previous</th>
        </tr>
      </thead>
      ${rows}
    </table>`;
}

function renderSignature({ role, name, strokes, signedAt }: Signature): Html {
  const { width, height } = SIGNATURE_SIZE;
  const path = getSignaturePath(strokes);
  return html`<svg class="signature" viewBox="0 0 ${width} ${height}">
      <path
        d="${path}"
        fill="none"
        stroke="${LIGHT_COLORS.ink}"
        stroke-width="2"
        stroke-linecap="round"
        stroke-linejoin="round"
      />
    </svg>
    <p class="signer"><b>${name}</b></p>
    <p class="muted">${SIGNER_ROLE_LABELS[role]} · ${formatZonedTime(signedAt)}</p>`;
}

function renderSignOff({ inspection }: ReportData): Html | null {
  const [left, right] = inspection.signatures.map(renderSignature);
  if (!left) return null;
  return html`<div class="unbroken">${renderHeading("Sign-off")} ${renderPair(left, right)}</div>`;
}

/** The first page: what a customer reads without going through the steps. */
export function renderSummary(data: ReportData): Html {
  return html`${[
    renderTitle(data),
    renderOutcome(data),
    renderFacts(data),
    renderRootCause(data),
    renderMeasurements(data),
    renderSignOff(data),
  ]}`;
}
