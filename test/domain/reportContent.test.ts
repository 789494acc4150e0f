import { getMeasurementFields } from "@/domain/readings";
import { serializeReportContent, type ReportContent } from "@/domain/reportContent";
import { buildField, buildStep } from "@/test/support/checklists";

const workOrder = { assetId: "asset", rootCauseId: "cause", diagnosisNotes: "", flagged: false };
const photo = { id: "1", stepId: "a", slotId: "photo", sha256: "hash", marks: [], deletedAt: null };
const content: ReportContent = {
  workOrder,
  stepResults: [{ stepId: "a", values: { voltage: 24, locked: true } }],
  evidence: [photo],
};

describe("serializeReportContent", () => {
  it.each<[string, Partial<ReportContent>]>([
    [
      "the order of values",
      { stepResults: [{ stepId: "a", values: { locked: true, voltage: 24 } }] },
    ],
    [
      "an empty step result",
      { stepResults: [...content.stepResults, { stepId: "b", values: {} }] },
    ],
    ["deleted evidence", { evidence: [photo, { ...photo, id: "2", deletedAt: "2027-01-10" }] }],
  ])("ignores %s", (_, changes) => {
    expect(serializeReportContent({ ...content, ...changes })).toBe(
      serializeReportContent(content),
    );
  });

  it.each<[string, Partial<ReportContent>]>([
    ["the asset", { workOrder: { ...workOrder, assetId: "other" } }],
    ["the notes", { workOrder: { ...workOrder, diagnosisNotes: "Leak" } }],
    ["the flag", { workOrder: { ...workOrder, flagged: true } }],
    ["a value", { stepResults: [{ stepId: "a", values: { voltage: 25, locked: true } }] }],
    ["a photo", { evidence: [{ ...photo, sha256: "other" }] }],
    ["a mark", { evidence: [{ ...photo, marks: [{ tool: "pen", points: [[0, 0]] }] }] }],
  ])("changes with %s", (_, changes) => {
    expect(serializeReportContent({ ...content, ...changes })).not.toBe(
      serializeReportContent(content),
    );
  });
});

describe("reading keys", () => {
  const getKey = (overrides: Parameters<typeof buildField>[0]) =>
    getMeasurementFields([buildStep({ fields: [buildField(overrides)] })])[0]!.readingKey;

  it("match across template versions that changed the field ID and the label's case", () => {
    expect(getKey({ id: "a", label: "Oil temperature" })).toBe(
      getKey({ id: "b", label: "Oil Temperature " }),
    );
  });

  it("never match across units", () => {
    expect(getKey({ unit: "mV" })).not.toBe(getKey({ unit: "MV" }));
  });

  it("differ for the same label in two steps", () => {
    const steps = ["Before", "After"].map((title) =>
      buildStep({ id: title, title, fields: [buildField()] }),
    );

    expect(new Set(getMeasurementFields(steps).map((entry) => entry.readingKey)).size).toBe(2);
  });
});
