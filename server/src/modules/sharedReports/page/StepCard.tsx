import type { JSX } from "hono/jsx/jsx-runtime";

import type { FieldDef, FieldValue, TemplateStep } from "@domain/checklist";
import { getCheckResults, isFailingValue, type CheckResult } from "@domain/checks";
import { isAnswered } from "@domain/fieldValidation";

import type { SharedReport } from "../queries";
import { EvidenceFigure } from "./EvidenceFigure";
import { formatCheckCount, formatPassRange, formatValue } from "./format";

function CheckBadge({ checks }: { checks: CheckResult[] }): JSX.Element | null {
  if (checks.length === 0) return null;
  const failedCount = checks.filter((check) => check.isFailed).length;
  if (failedCount === 0) return <span class="badge success">Passed</span>;
  return <span class="badge failed">{formatCheckCount(failedCount)} failed</span>;
}

function AnswerRow({ field, value }: { field: FieldDef; value: FieldValue }): JSX.Element {
  const isFailed = isFailingValue(field, value);
  const passRange = formatPassRange(field);
  return (
    <div>
      <dt>{field.label}</dt>
      <dd>
        <strong class={isFailed ? "failed-value" : undefined}>
          {formatValue(field, value)}
          {isFailed && " — failed"}
        </strong>
        {passRange && <span class="muted small">Pass: {passRange}</span>}
      </dd>
    </div>
  );
}

interface StepCardProps {
  report: SharedReport;
  step: TemplateStep;
  stepIndex: number;
}

export function StepCard({ report, step, stepIndex }: StepCardProps): JSX.Element {
  const values = report.stepResults.find(({ stepId }) => stepId === step.id)?.values ?? {};
  const answerRows = step.fields.flatMap((field) => {
    const value = values[field.id];
    return isAnswered(value) ? [<AnswerRow field={field} value={value} />] : [];
  });
  const figures = step.evidence.flatMap((slot) =>
    report.evidence
      .filter(({ stepId, slotId }) => stepId === step.id && slotId === slot.id)
      .map((evidence) => <EvidenceFigure evidence={evidence} hint={slot.hint} />),
  );

  return (
    <section class="card">
      <div class="section-heading">
        <h2>
          {stepIndex + 1} · {step.title}
        </h2>
        <CheckBadge checks={getCheckResults([step], report.stepResults)} />
      </div>
      {answerRows.length > 0 && <dl class="answers">{answerRows}</dl>}
      {figures.length > 0 && <div class="figures">{figures}</div>}
      {answerRows.length + figures.length === 0 && <p class="muted">Nothing recorded.</p>}
    </section>
  );
}
