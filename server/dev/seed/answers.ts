import type { FieldDef, FieldValue, StepAnswers, TemplateStep } from "@domain/checklist";

import { READING_TRENDS } from "./data/findings";
import type { OrderPlan } from "./orderPlans";
import { getStableFraction } from "./stableFraction";

function getHealthyValue(field: FieldDef, plan: OrderPlan): FieldValue | undefined {
  if (field.type === "bool") return true;
  if (field.type === "choice") return field.options?.[0];

  const trend = READING_TRENDS[field.id];
  if (!trend) return undefined;
  const wear = plan.inspectionsSinceRepair + getStableFraction(`${plan.key}/${field.id}`);
  return Number((trend.baseline + trend.drift * wear).toFixed(1));
}

export function buildAnswers(step: TemplateStep, plan: OrderPlan): StepAnswers {
  const values: StepAnswers["values"] = {};
  for (const field of step.fields) {
    const value = plan.finding.values[field.id] ?? getHealthyValue(field, plan);
    if (value !== undefined) values[field.id] = value;
  }
  return { stepId: step.id, values };
}
