import type { ActivityContext } from "@/services/activity/activityEntry";
import { buildTimeline } from "@/services/activity/buildTimeline";
import type { AuditEvent, Member } from "@/services/api/types";
import { DEFAULT_STEPS } from "@/test/support/checklists";

const getTime = (minute: number) => new Date(Date.UTC(2027, 0, 4, 9, minute)).toISOString();

const CONTEXT: ActivityContext = {
  workOrder: { id: "order", assetId: "asset", createdBy: "manager" },
  steps: DEFAULT_STEPS,
  members: [
    { uid: "manager", displayName: "Manager" },
    { uid: "first", displayName: "First Technician" },
    { uid: "second", displayName: "Second Technician" },
  ] as Member[],
  groups: [],
  rootCauses: [
    { id: "wear", orgId: "org", category: "mechanical", code: "M-01", label: "Wear", active: true },
  ],
  nowMs: Date.parse(getTime(0)),
};

const ORDER = { entity: "workOrder", entityId: "order" } as const;
const EVIDENCE = { entity: "evidence", entityId: "photo" } as const;
const PHOTO = { stepId: "isolate", slotId: "lock", mediaType: "photo", remotePath: "a.jpg" };
const PHOTO_CREATION = { ...EVIDENCE, newValues: { ...PHOTO, marks: [], deletedAt: null } };

/** By default an event is the first technician's save of one step, a minute after the last. */
function getEntries(...events: Partial<AuditEvent>[]) {
  return buildTimeline(
    CONTEXT,
    events.map((overrides, index) => ({
      id: String(index),
      entity: "stepResult",
      entityId: "measure",
      outcome: "applied",
      actorUid: "first",
      deviceTime: getTime(index),
      serverTime: getTime(index),
      oldValues: null,
      newValues: {},
      ...overrides,
    })),
  );
}

describe("step values", () => {
  it("shows only the changed fields, with label, unit and old value", () => {
    const [entry] = getEntries({
      oldValues: { voltage: 24, pressure: 7.5 },
      newValues: { voltage: 24, pressure: 8 },
    });

    expect(entry).toMatchObject({
      actorName: "First Technician",
      action: "edited “Pressure and voltage”",
      changes: [{ label: "Pressure", oldValue: "7.5 bar", newValue: "8 bar" }],
    });
  });

  it("shows a cleared value", () => {
    const [entry] = getEntries({ oldValues: { voltage: 0 }, newValues: {} });

    expect(entry!.changes).toMatchObject([{ oldValue: "0 V", newValue: "Not answered" }]);
  });

  it("marks a value that fails its check", () => {
    const [entry] = getEntries({ entityId: "isolate", newValues: { locked: false } });

    expect(entry!.changes).toMatchObject([{ newValue: "No", failure: "failed" }]);
  });

  it.each(["superseded", "refused"] as const)("shows what was kept for a %s value", (outcome) => {
    const [entry] = getEntries(
      { newValues: { voltage: 24 } },
      { outcome, newValues: { voltage: 12 } },
    );

    expect(entry).toMatchObject({ outcome, changes: [{ newValue: "12 V", keptValue: "24 V" }] });
  });

  it("leaves out the refused values that the order has anyway", () => {
    const [entry] = getEntries(
      { newValues: { voltage: 24, pressure: 8 } },
      { outcome: "refused", newValues: { voltage: 24, pressure: 7 } },
    );

    expect(entry!.changes).toMatchObject([{ label: "Pressure" }]);
  });

  it("shows a refused value of a step that the checklist lacks", () => {
    const [entry] = getEntries({ outcome: "refused", entityId: "gone", newValues: { torque: 40 } });

    expect(entry).toMatchObject({
      action: "filled in an unknown step",
      changes: [{ label: "torque", newValue: "40" }],
    });
  });
});

describe("autosaves", () => {
  const FIRST_SAVE = { newValues: { voltage: 24 } };
  const SECOND_SAVE = { oldValues: { voltage: 24 }, newValues: { voltage: 24, pressure: 8 } };

  it("folds a run into one entry at the time of its last save", () => {
    expect(getEntries(FIRST_SAVE, SECOND_SAVE)).toMatchObject([
      { deviceTime: getTime(1), changes: [{ newValue: "24 V" }, { newValue: "8 bar" }] },
    ]);
  });

  it("folds across a photo", () => {
    const entries = getEntries(FIRST_SAVE, PHOTO_CREATION, SECOND_SAVE);

    expect(entries.map(({ kind }) => kind)).toEqual(["step", "photo"]);
  });

  it.each([
    ["another person", { actorUid: "second" }],
    ["a save after a long pause", { deviceTime: getTime(6) }],
    ["another step", { entityId: "restore" }],
    ["a refused save", { outcome: "refused" as const }],
  ])("starts a new entry for %s", (_, overrides) => {
    expect(getEntries(FIRST_SAVE, { ...SECOND_SAVE, ...overrides })).toHaveLength(2);
  });

  it("keeps a reading that was replaced within the run", () => {
    const [entry] = getEntries(
      { oldValues: { pressure: 8 }, newValues: { pressure: 9.4 } },
      { oldValues: { pressure: 9.4 }, newValues: { pressure: 8 } },
    );

    expect(entry!.changes).toEqual([
      { label: "Pressure", newValue: "8 bar", interimValues: ["9.4 bar"] },
    ]);
  });

  it("folds the saves of a diagnosis", () => {
    const entries = getEntries(
      { ...ORDER, oldValues: { rootCauseId: null }, newValues: { rootCauseId: "wear" } },
      { ...ORDER, oldValues: { diagnosisNotes: "" }, newValues: { diagnosisNotes: "Wo" } },
      { ...ORDER, oldValues: { diagnosisNotes: "Wo" }, newValues: { diagnosisNotes: "Worn" } },
    );

    expect(entries.map(({ changes }) => changes)).toEqual([
      [
        { label: "Root cause", newValue: "M-01 Wear" },
        { label: "Notes", newValue: "Worn" },
      ],
    ]);
  });
});

describe("the order", () => {
  it.each([
    ["created the order", { assetId: "asset" }],
    ["started the order", { status: "in_progress" }],
    ["closed the order", { status: "completed" }],
    ["flagged the order", { flagged: true }],
    ["removed the flag", { flagged: false }],
    ["edited the order", { priority: "high" }],
  ])("says that someone %s", (action, newValues) => {
    expect(getEntries({ ...ORDER, actorUid: "manager", newValues })).toMatchObject([{ action }]);
  });

  it("does not name the closer of the last order as the creator of a recurrence", () => {
    const [entry] = getEntries({ ...ORDER, newValues: { assetId: "asset" } });

    expect(entry!.action).toBe("closed the order that this one repeats");
  });

  it("names both people of a reassignment", () => {
    const [entry] = getEntries({
      ...ORDER,
      oldValues: { assigneeUid: "first" },
      newValues: { assigneeUid: "second" },
    });

    expect(entry!.changes).toEqual([
      { label: "Assignee", oldValue: "First Technician", newValue: "Second Technician" },
    ]);
  });

  it("shows what was kept for a superseded field", () => {
    const [entry] = getEntries(
      { ...ORDER, newValues: { priority: "high" } },
      { ...ORDER, outcome: "superseded", newValues: { priority: "low" } },
    );

    expect(entry!.changes).toEqual([{ label: "Priority", newValue: "Low", keptValue: "High" }]);
  });

  it("reports a revoked link", () => {
    const [entry] = getEntries({ entity: "shareLink", newValues: { shared: false } });

    expect(entry!.action).toBe("revoked the report link");
  });

  it("sorts work that arrived late by when it was done", () => {
    const entries = getEntries(
      { ...ORDER, deviceTime: getTime(30), newValues: { status: "completed" } },
      { outcome: "refused", deviceTime: getTime(10), newValues: { voltage: 12 } },
    );

    expect(entries.map(({ kind }) => kind)).toEqual(["close", "step"]);
  });
});

describe("evidence", () => {
  it.each([
    ["drew on", { marks: [{ tool: "pen", points: [[0, 0]] }] }],
    ["deleted", { deletedAt: getTime(1) }],
  ])("says that someone %s a photo", (verb, changes) => {
    const [entry] = getEntries(PHOTO_CREATION, {
      ...EVIDENCE,
      newValues: { ...PHOTO, ...changes },
    });

    expect(entry!.action).toBe(`${verb} a photo in “Isolate and lock out”`);
  });

  it("makes no entry for a location that arrived after its photo", () => {
    const location = { ...EVIDENCE, newValues: { ...PHOTO, lat: 52, lng: 4 } };

    expect(getEntries(PHOTO_CREATION, location)).toHaveLength(1);
  });

  it("keeps the file of a refused photo", () => {
    const [entry] = getEntries({ ...PHOTO_CREATION, outcome: "refused" });

    expect(entry).toMatchObject({ outcome: "refused", evidence: { remotePath: "a.jpg" } });
  });
});
