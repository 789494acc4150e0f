import type { Context } from "hono";
import type { JSX } from "hono/jsx/jsx-runtime";

import { renderPage } from "../../../pages/renderPage";
import type { SharedReport } from "../queries";
import type { Verification } from "../verifyPdf";
import { DETAILS_STYLES } from "./detailsStyles";
import { StepCard } from "./StepCard";
import { SummaryCard } from "./SummaryCard";
import { LOCALIZE_TIMESTAMPS_SCRIPT } from "./Timestamp";
import { VerificationCard } from "./VerificationCard";

function RootCauseCard({ report }: { report: SharedReport }): JSX.Element | null {
  const { rootCause, diagnosisNotes } = report;
  if (!rootCause) return null;
  return (
    <section class="card">
      <div class="section-heading">
        <h2>Root cause</h2>
        <span class="badge category">{rootCause.category}</span>
      </div>
      <div>
        <strong>
          {rootCause.code} {rootCause.label}
        </strong>
        {diagnosisNotes && <p class="notes">{diagnosisNotes}</p>}
      </div>
    </section>
  );
}

export function renderDetailsPage(
  c: Context,
  token: string,
  report: SharedReport,
  verification?: Verification,
): Promise<Response> {
  return renderPage(c, {
    title: `Inspection report #${report.number}`,
    status: verification?.result === "refused" ? verification.error.status : 200,
    isWide: true,
    styles: DETAILS_STYLES,
    script: LOCALIZE_TIMESTAMPS_SCRIPT,
    content: (
      <>
        <SummaryCard report={report} pdfUrl={`../${token}`} />
        <RootCauseCard report={report} />
        {report.checklist.steps.map((step, stepIndex) => (
          <StepCard report={report} step={step} stepIndex={stepIndex} />
        ))}
        <VerificationCard pdfSha256={report.pdf.sha256} verification={verification} />
        <footer class="muted">
          <span>
            {report.organization.name} · Work order #{report.number}
          </span>
          <span>Made with Torquemark</span>
        </footer>
      </>
    ),
  });
}
