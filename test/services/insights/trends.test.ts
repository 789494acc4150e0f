import { extractReadings, type Reading } from "@/domain/readings";
import { listTrends } from "@/services/insights/trends";
import { buildField, buildStep } from "@/test/support/checklists";
import { addReadingHistory, buildReading } from "@/test/support/orderHistory";
import { createScenario } from "@/test/support/scenario";

async function loadTrends(readingsByOrder: Reading[][]) {
  const scenario = await createScenario();
  const asset = await addReadingHistory(scenario, readingsByOrder);
  const { database } = (await scenario.signIn()).workspace;
  return database.read((reader) => listTrends(reader, asset.id));
}

/** Returns the readings of an order whose checklist has this one field. */
function measurePressure(fieldId: string, unit: string, value: number) {
  const step = buildStep({ fields: [buildField({ id: fieldId, label: "Pressure", unit })] });
  return extractReadings([step], [{ stepId: step.id, values: { [fieldId]: value } }]);
}

it("joins a measurement across checklist versions", async () => {
  const trends = await loadTrends([
    measurePressure("v1", "bar", 7),
    measurePressure("v2", "bar", 8),
  ]);

  expect(trends).toMatchObject([{ points: [{ value: 7 }, { value: 8 }] }]);
});

it("never joins readings in different units", async () => {
  const trends = await loadTrends([
    measurePressure("p", "bar", 7),
    measurePressure("p", "psi", 99),
  ]);

  expect(trends).toMatchObject([
    { unit: "bar", points: [{ value: 7 }] },
    { unit: "psi", points: [{ value: 99 }] },
  ]);
});

it("marks the readings outside the pass range, and none on its limits", async () => {
  const [trend] = await loadTrends([6.9, 7, 8.5, 8.6].map((value) => [buildReading(value)]));

  expect(trend!.points.map((point) => point.isOutOfTolerance)).toEqual([true, false, false, true]);
});

it("lists first what is out of tolerance now, and then what was before", async () => {
  const measure = (values: Record<string, number>) =>
    Object.entries(values).map(([label, value]) => buildReading(value, { label }));

  const trends = await loadTrends([
    measure({ Never: 8, Before: 9, Now: 8 }),
    measure({ Never: 8, Before: 8, Now: 9 }),
  ]);

  expect(trends.map(({ label }) => label)).toEqual(["Now", "Before", "Never"]);
});

it("keeps the latest 24 readings of a longer series", async () => {
  const [trend] = await loadTrends(Array.from({ length: 26 }, (_, index) => [buildReading(index)]));

  expect([trend!.readingCount, trend!.points.length, trend!.points[0]!.value]).toEqual([26, 24, 2]);
});

it("names the step of measurements that share a label and a unit", async () => {
  const steps = ["Inlet", "Outlet"].map((title) =>
    buildStep({ id: title, title, fields: [buildField()] }),
  );
  const stepResults = steps.map(({ id }) => ({ stepId: id, values: { voltage: 5 } }));

  const trends = await loadTrends([extractReadings(steps, stepResults)]);

  expect(trends.map(({ stepTitle }) => stepTitle)).toEqual(["inlet", "outlet"]);
});
