import type { Child } from "hono/jsx";
import type { JSX } from "hono/jsx/jsx-runtime";

import { getCheckResults, type CheckResult } from "@domain/checks";
import { getInitials } from "@domain/displayText";

import type { SharedReport } from "../queries";
import { Callout } from "./Callout";
import {
  formatByteSize,
  formatCheckCount,
  formatPassRange,
  formatValue,
  getMediaUrl,
} from "./format";
import { Timestamp } from "./Timestamp";

function describeFailedCheck({ stepIndex, field, value }: CheckResult): string {
  const description = `Step ${stepIndex + 1}: ${field.label} — ${formatValue(field, value)}`;
  const passRange = formatPassRange(field);
  return passRange ? `${description} (pass: ${passRange})` : description;
}

function Outcome({ report }: { report: SharedReport }): JSX.Element {
  const checks = getCheckResults(report.checklist.steps, report.stepResults);
  const failedChecks = checks.filter((check) => check.isFailed);
  const checkCount = formatCheckCount(checks.length);

  if (failedChecks.length === 0 && !report.flagged) {
    const heading = checks.length > 0 ? `Passed · ${checks.length} of ${checkCount}` : "Completed";
    return <Callout tone="success" heading={heading} />;
  }
  const heading =
    failedChecks.length > 0 ? `Failed · ${failedChecks.length} of ${checkCount}` : "Failed";
  return (
    <Callout tone="danger" heading={heading}>
      {failedChecks.map((check) => (
        <p>{describeFailedCheck(check)}</p>
      ))}
      {report.flagged && <p>Flagged as failed by a manager</p>}
    </Callout>
  );
}

function Fact({ label, children }: { label: string; children: Child }): JSX.Element | null {
  if (children === null) return null;
  return (
    <div>
      <dt>{label}</dt>
      <dd>{children}</dd>
    </div>
  );
}

interface SummaryCardProps {
  report: SharedReport;
  pdfUrl: string;
}

export function SummaryCard({ report, pdfUrl }: SummaryCardProps): JSX.Element {
  const { organization, asset, checklist } = report;
  return (
    <section class="card summary">
      <div class="report-header">
        <div>
          <p class="organization">{organization.name}</p>
          <h1>Inspection report</h1>
          <p class="muted small">
            Work order #{report.number} · {checklist.name}, version {checklist.version}
          </p>
        </div>
        {organization.logoPath ? (
          <img class="logo" src={getMediaUrl(organization.logoPath)} alt="" />
        ) : (
          <div class="initials" aria-hidden="true">
            {getInitials(organization.name)}
          </div>
        )}
      </div>
      <Outcome report={report} />
      <dl class="facts">
        <Fact label="Brand">{asset.brand}</Fact>
        <Fact label="Model">{asset.model}</Fact>
        <Fact label="Serial">{asset.serial}</Fact>
        <Fact label="Location">{asset.location}</Fact>
        <Fact label="Customer">{asset.customerName}</Fact>
        <Fact label="Technician">{report.technicianName}</Fact>
        <Fact label="Closed">
          <Timestamp value={report.closedAt} />
        </Fact>
        <Fact label="Received by server">
          <Timestamp value={report.receivedAt} />
        </Fact>
      </dl>
      <div class="actions">
        <a class="button" href={pdfUrl}>
          Open the PDF ({formatByteSize(report.pdf.byteSize)})
        </a>
        <a class="button secondary" href="#verify">
          Check your copy
        </a>
      </div>
    </section>
  );
}
