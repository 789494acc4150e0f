import type { EvidenceDef, FieldDef, FieldType, TemplateStep } from "@domain/checklist";
import { isWithinRange } from "@domain/fieldValidation";
import { LIMITS } from "@domain/limits";
import { getMeasurementFields } from "@domain/readings";

import { getNameKey, normalizeCellText } from "../spreadsheets/sheet";

/** Separates a choice's options in a spreadsheet cell, so no option may contain it. */
export const OPTION_SEPARATOR = "|";

interface ChecklistProblem {
  /** Absent for a problem of the whole checklist. */
  step?: TemplateStep;
  /** Absent for a problem of the whole step. */
  item?: FieldDef | EvidenceDef;
  property?: keyof FieldDef;
  message: string;
}

type FieldProblem = Pick<ChecklistProblem, "property" | "message">;

const FIELD_TYPE_BY_PROPERTY: [keyof FieldDef, FieldType][] = [
  ["unit", "number"],
  ["min", "number"],
  ["max", "number"],
  ["passMin", "number"],
  ["passMax", "number"],
  ["options", "choice"],
  ["passCheck", "bool"],
];

/** Returns each item whose key equals that of an earlier item. */
function findDuplicates<Item>(
  items: readonly Item[],
  getKey: (item: Item) => string | number,
): Item[] {
  const seenKeys = new Set<string | number>();
  return items.filter((item) => {
    const key = getKey(item);
    const isDuplicate = seenKeys.has(key);
    seenKeys.add(key);
    return isDuplicate;
  });
}

function getRangeProblems({ min, max, passMin, passMax }: FieldDef): FieldProblem[] {
  if (min !== undefined && max !== undefined && min > max) {
    return [{ property: "min", message: `The minimum (${min}) is above the maximum (${max}).` }];
  }
  if (passMin !== undefined && passMax !== undefined && passMin > passMax) {
    return [
      {
        property: "passMin",
        message: `The pass minimum (${passMin}) is above the pass maximum (${passMax}).`,
      },
    ];
  }
  const passLimits = [
    ["passMin", passMin],
    ["passMax", passMax],
  ] as const;
  return passLimits.flatMap(([property, limit]) =>
    limit === undefined || isWithinRange(limit, min, max)
      ? []
      : [
          {
            property,
            message: `The pass limit ${limit} is outside the field's minimum and maximum.`,
          },
        ],
  );
}

function getOptionsMessage(options: readonly string[]): string | undefined {
  const [duplicate] = findDuplicates(options, normalizeCellText);
  if (options.length < 2)
    return `A choice needs at least two options, such as Good${OPTION_SEPARATOR}Worn.`;
  if (options.length > LIMITS.choiceOptionCount)
    return `A choice has at most ${LIMITS.choiceOptionCount} options.`;
  if (duplicate !== undefined) return `The option "${duplicate}" is listed twice.`;
  if (options.some((option) => option.includes(OPTION_SEPARATOR))) {
    return `An option cannot contain "${OPTION_SEPARATOR}".`;
  }
  if (options.some((option) => option.length > LIMITS.nameLength)) {
    return `An option has at most ${LIMITS.nameLength} characters.`;
  }
  return undefined;
}

function getFieldProblems(field: FieldDef): FieldProblem[] {
  const problems: FieldProblem[] = FIELD_TYPE_BY_PROPERTY.filter(
    ([property, type]) =>
      field.type !== type && field[property] !== undefined && field[property] !== false,
  ).map(([property, type]) => ({
    property,
    message: `Only a ${type} field can have ${property}.`,
  }));

  // Values are stored in a plain object keyed by field ID.
  if (field.id in Object.prototype) problems.push({ message: `The ID "${field.id}" is reserved.` });
  if (field.type === "number") problems.push(...getRangeProblems(field));
  const optionsMessage = field.type === "choice" && getOptionsMessage(field.options ?? []);
  if (optionsMessage) problems.push({ property: "options", message: optionsMessage });
  return problems;
}

function getStepProblems(step: TemplateStep): ChecklistProblem[] {
  const items = [...step.fields, ...step.evidence];
  if (items.length === 0)
    return [{ step, message: "A step needs at least one field, photo or video." }];
  if (
    step.fields.length > LIMITS.stepFieldCount ||
    step.evidence.length > LIMITS.stepEvidenceSlotCount
  ) {
    return [
      {
        step,
        message: `A step has at most ${LIMITS.stepFieldCount} fields and ${LIMITS.stepEvidenceSlotCount} photo or video slots.`,
      },
    ];
  }
  return [
    ...findDuplicates(items, (item) => item.id).map((item) => ({
      step,
      item,
      message: `The ID "${item.id}" is used twice in this step.`,
    })),
    ...step.fields.flatMap((item) =>
      getFieldProblems(item).map((problem) => ({ step, item, ...problem })),
    ),
  ];
}

/** Checks the rules that a checklist's JSON schema cannot express. */
export function validateSteps(steps: readonly TemplateStep[]): ChecklistProblem[] {
  if (steps.length === 0) return [{ message: "A checklist needs at least one step." }];
  if (steps.length > LIMITS.checklistStepCount) {
    return [
      {
        message: `A checklist has at most ${LIMITS.checklistStepCount} steps. This one has ${steps.length}.`,
      },
    ];
  }
  return [
    ...findDuplicates(steps, (step) => step.id).map((step) => ({
      step,
      message: `Another step has the ID "${step.id}".`,
    })),
    ...findDuplicates(steps, (step) => step.order).map((step) => ({
      step,
      message: `Another step has the order ${step.order}.`,
    })),
    ...findDuplicates(steps, (step) => getNameKey(step.title)).map((step) => ({
      step,
      message: `An earlier step is also titled "${step.title}". Merge the two or rename one.`,
    })),
    ...steps.flatMap(getStepProblems),
    ...findDuplicates(getMeasurementFields(steps), ({ readingKey }) => readingKey).map(
      ({ step, field }) => ({
        step,
        item: field,
        property: "label" as const,
        message:
          "Another measurement in this step has the same label and unit, so their trends would mix. Rename one.",
      }),
    ),
  ];
}

/** Returns the problem with its location, as in `Step "Run test", "Vibration": …`. */
export function describeProblem({ step, item, message }: ChecklistProblem): string {
  if (!step) return message;
  const itemLocation = item ? `, "${"label" in item ? item.label : item.hint}"` : "";
  return `Step "${step.title}"${itemLocation}: ${message}`;
}
