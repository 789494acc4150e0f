import { normalizeSerial } from "@/domain/asset";
import { isWorkOrderFailed } from "@/domain/checks";
import { getProgress, getStepStatus, isStepLocked } from "@/domain/stepStatus";
import { getCloseBlocker, getLaterStatus, getPanelRank } from "@/domain/workOrder";
import { buildField, buildSlot, buildStep, DEFAULT_STEPS } from "@/test/support/checklists";

const toStatuses = (...flags: boolean[]) => flags.map((isComplete) => ({ isComplete }));

describe("getStepStatus", () => {
  const photo = { stepId: "step", slotId: "photo", deletedAt: null };

  it("lists a required field that has no value", () => {
    const field = buildField();

    expect(getStepStatus(buildStep({ fields: [field] }), undefined, [])).toMatchObject({
      isComplete: false,
      missingFields: [field],
    });
  });

  it("does not need an optional field", () => {
    const step = buildStep({ fields: [buildField({ required: false })] });

    expect(getStepStatus(step, undefined, []).isComplete).toBe(true);
  });

  it("is incomplete while an optional field holds rejected text", () => {
    const step = buildStep({ fields: [buildField({ required: false })] });
    const answers = { stepId: "step", values: {}, rejectedInputs: { voltage: "12abc" } };

    expect(getStepStatus(step, answers, []).isComplete).toBe(false);
  });

  it("counts neither deleted evidence nor that of another slot", () => {
    const step = buildStep({ evidence: [buildSlot({ minCount: 2 })] });
    const evidence = [
      photo,
      { ...photo, deletedAt: "2027-01-10T00:00:00.000Z" },
      { ...photo, slotId: "other" },
    ];

    expect(getStepStatus(step, undefined, evidence).missingEvidence).toMatchObject([
      { missingCount: 1 },
    ]);
  });
});

describe("step order", () => {
  it("locks every step after the first incomplete one", () => {
    const statuses = toStatuses(true, false, true, true);

    expect(statuses.map((_, index) => isStepLocked(statuses, index))).toEqual([
      false,
      false,
      true,
      true,
    ]);
  });

  it("rounds progress to a whole percent", () => {
    expect(getProgress(toStatuses(true, true, false))).toBe(67);
  });
});

describe("isWorkOrderFailed", () => {
  it.each([
    ["a pass check set to No", { stepId: "isolate", values: { locked: false } }, true],
    ["a pass check set to Yes", { stepId: "isolate", values: { locked: true } }, false],
    ["a reading above the pass range", { stepId: "measure", values: { pressure: 8.6 } }, true],
    ["a reading on the pass limit", { stepId: "measure", values: { pressure: 8.5 } }, false],
  ])("judges %s", (_, answers, expected) => {
    expect(isWorkOrderFailed(false, DEFAULT_STEPS, [answers])).toBe(expected);
  });

  it("ignores No in a field that is not a pass check", () => {
    const steps = [buildStep({ fields: [buildField({ id: "refilled", type: "bool" })] })];

    expect(isWorkOrderFailed(false, steps, [{ stepId: "step", values: { refilled: false } }])).toBe(
      false,
    );
  });

  it("field case: stays failed while a manager has flagged the order", () => {
    expect(
      isWorkOrderFailed(true, DEFAULT_STEPS, [{ stepId: "isolate", values: { locked: true } }]),
    ).toBe(true);
  });
});

describe("status flow", () => {
  it("never moves backward", () => {
    expect(getLaterStatus("in_progress", "open")).toBe("in_progress");
  });

  it.each([
    [toStatuses(true, false), "cause", "steps_incomplete"],
    [toStatuses(true, true), null, "root_cause_missing"],
    [toStatuses(true, true), "cause", null],
  ])("gives steps %j with cause %j the close blocker %j", (statuses, rootCauseId, expected) => {
    expect(getCloseBlocker(statuses, rootCauseId)).toBe(expected);
  });
});

describe("getPanelRank", () => {
  it("ranks by failure, then by being in progress, then by priority", () => {
    const ranks = [
      getPanelRank({ failed: true, status: "open", priority: "low" }),
      getPanelRank({ failed: false, status: "in_progress", priority: "low" }),
      getPanelRank({ failed: false, status: "open", priority: "emergency" }),
      getPanelRank({ failed: true, status: "completed", priority: "high" }),
    ];

    expect(ranks).toEqual([...new Set(ranks)].sort((first, second) => first - second));
  });
});

describe("normalizeSerial", () => {
  it("ignores surrounding spaces and case, also outside ASCII", () => {
    expect(normalizeSerial(" mü-1 ")).toBe(normalizeSerial("MÜ-1"));
  });
});
