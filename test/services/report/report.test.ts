import type { TemplateStep } from "@/domain/checklist";
import { closeWorkOrder } from "@/services/report/closeWorkOrder";
import { html, toCssString } from "@/services/report/html";
import { formatZonedTime } from "@/services/report/reportTime";
import { updateEvidence } from "@/services/workOrders/evidenceCommands";
import type { StepInputs } from "@/services/workOrders/stepInputs";
import { saveDiagnosis } from "@/services/workOrders/workOrderCommands";
import { createAssignedOrder } from "@/test/support/assignedOrder";
import { buildField, buildSlot, buildStep } from "@/test/support/checklists";
import { completeInspection } from "@/test/support/inspectionActions";
import type { Phone } from "@/test/support/phone";
import { createScenario } from "@/test/support/scenario";

const HOSTILE_TEXT = `<img src=x> & "ñ" 温度`;

afterEach(() => jest.restoreAllMocks());

async function printReport(phone: Phone, woId: string) {
  await closeWorkOrder(phone.workspace, woId);
  return phone.device.printer.printedHtml.at(-1)!;
}

const toText = (markup: string) => markup.replace(/<[^>]*>/g, " ").replace(/\s+/g, " ");

async function createCompleteOrder(options: { steps?: TemplateStep[]; inputs?: StepInputs } = {}) {
  const scenario = await createScenario(options.steps);
  const { id: woId, assetId } = await scenario.createWorkOrder();
  const phone = await scenario.signIn();
  await completeInspection(phone, woId, options);
  return { scenario, phone, woId, assetId };
}

describe("the outcome", () => {
  it("is passed when no check fails", async () => {
    const { phone, woId } = await createCompleteOrder();

    expect(toText(await printReport(phone, woId))).toContain("Passed · 2 of 2 checks");
  });

  it("names a reading that is out of tolerance", async () => {
    const { phone, woId } = await createCompleteOrder({ inputs: { pressure: "9" } });

    const text = toText(await printReport(phone, woId));

    expect(text).toContain("Failed · 1 of 2 checks Step 2: Pressure — 9 bar");
    expect(text).toContain("Pressure 9 bar out of tolerance 0 to 12 bar 7 to 8.5 bar");
  });

  it("names six failed checks and counts the others", async () => {
    const ids = [..."abcdefgh"];
    const fields = ids.map((id) => buildField({ id, label: `Outlet ${id}`, passMax: 10 }));
    const inputs = Object.fromEntries(ids.map((id) => [id, "11"]));
    const { phone, woId } = await createCompleteOrder({ steps: [buildStep({ fields })], inputs });

    const text = toText(await printReport(phone, woId));

    expect(text).toContain("Outlet f — 11 and 2 more failed checks");
  });

  it("says when only a manager's flag fails the order", async () => {
    const { phone, woId } = await createAssignedOrder({ flagged: true });
    await completeInspection(phone, woId);

    expect(toText(await printReport(phone, woId))).toContain(
      "Failed Flagged as failed by a manager",
    );
  });
});

it("names the step of a measurement whose label repeats", async () => {
  const steps = ["Inlet", "Outlet"].map((title, order) =>
    buildStep({ id: title, title, order, fields: [buildField()] }),
  );
  const { phone, woId } = await createCompleteOrder({ steps, inputs: { voltage: "24" } });

  expect(toText(await printReport(phone, woId))).toMatch(/Voltage Inlet 24 .* Voltage Outlet 24/);
});

it("prints a long answer in full", async () => {
  const remarks = "The seal weeps under load. ".repeat(300).trim();
  const { phone, woId } = await createCompleteOrder({ inputs: { remarks } });

  expect(toText(await printReport(phone, woId))).toContain(`Remarks ${remarks}`);
});

it("prints each answer of a step with many fields once, in order", async () => {
  const labels = Array.from({ length: 8 }, (_, index) => `Check ${index}`);
  const fields = labels.map((label, index) => buildField({ id: `f${index}`, label, type: "bool" }));
  const { phone, woId } = await createCompleteOrder({ steps: [buildStep({ fields })] });

  expect((await printReport(phone, woId)).match(/Check \d/g)).toEqual(labels);
});

it("shows the asset's previous reading", async () => {
  const { scenario, phone, woId, assetId } = await createCompleteOrder({
    inputs: { pressure: "7.6" },
  });
  await printReport(phone, woId);
  const nextOrder = await scenario.createWorkOrder({ assetId });
  await phone.sync();
  await completeInspection(phone, nextOrder.id);

  expect(await printReport(phone, nextOrder.id)).toContain("previous 7.6 bar");
});

it("shows the organization's logo as a PNG, which keeps its transparency", async () => {
  const { scenario, phone, woId } = await createCompleteOrder();
  const [photo] = (await phone.getInspection(woId)).evidence;
  scenario.organization.updateSettings({ logoPath: photo!.remotePath });
  await phone.sync();

  expect(await printReport(phone, woId)).toMatch(/src="data:image\/png;[^"]+" alt="Logo"/);
});

describe("evidence", () => {
  it("shows a photo with its coordinates, hash and marks", async () => {
    const { phone, woId } = await createCompleteOrder();
    const [photo] = (await phone.getInspection(woId)).evidence;
    const marks = [{ tool: "pen" as const, points: [[0.5, 0.5]] }];
    await updateEvidence(phone.workspace, photo!, { marks, lat: 52.3702, lng: 4.8952 });

    const report = await printReport(phone, woId);

    expect(toText(report)).toContain(`52.37020, 4.89520 SHA-256 ${photo!.sha256}`);
    expect(report).toContain('d="M960.0 720.0');
  });

  it("shows a video as a still with its duration", async () => {
    const steps = [buildStep({ evidence: [buildSlot({ mediaType: "video" })] })];
    const { phone, woId } = await createCompleteOrder({ steps });

    const report = await printReport(phone, woId);

    expect(report).toContain("data:image/jpeg;base64,");
    expect(report).toContain("Video · 0:10");
  });

  it("keeps the order open and names the step when a photo cannot be decoded", async () => {
    const { phone, woId } = await createCompleteOrder();
    phone.device.interceptCalls(({ name }) => {
      if (name === "imageProcessor.scaleToBase64") throw new Error("Could not decode the file");
    });

    await expect(closeWorkOrder(phone.workspace, woId)).rejects.toThrow(
      "A photo in “Isolate and lock out” could not be read",
    );
  });

  it("scales 60 detailed photos down until they fit in 10 MB", async () => {
    const steps = [buildStep({ evidence: [buildSlot({ minCount: 60 })] })];
    const { phone, woId } = await createCompleteOrder({ steps });
    const { device } = phone.workspace;
    const scaleToBase64 = async (_: string, { maxDimension }: { maxDimension: number }) =>
      "A".repeat(maxDimension ** 2 / 3);
    const imageProcessor = { ...device.imageProcessor, scaleToBase64 };

    await closeWorkOrder({ ...phone.workspace, device: { ...device, imageProcessor } }, woId);

    const images = phone.device.printer.printedHtml[0]!.match(/(?<=base64,)A+/g)!;
    expect(images).toHaveLength(60);
    expect(Buffer.byteLength(images.join(""), "base64")).toBeLessThan(10_000_000);
  });
});

describe("text", () => {
  it("field case: prints notes and answers as literal text", async () => {
    const { phone, woId } = await createCompleteOrder({ inputs: { remarks: HOSTILE_TEXT } });
    await saveDiagnosis(phone.workspace, woId, { diagnosisNotes: HOSTILE_TEXT });

    const report = await printReport(phone, woId);

    expect(report.match(/>&lt;img src=x&gt; &amp; &quot;ñ&quot; 温度</g)).toHaveLength(2);
  });

  it("escapes a value once, also inside nested markup", () => {
    const { markup } = html`<p>${["<", html`<b>${"&"}</b>`, null, false, 0]}</p>`;

    expect(markup).toBe("<p>&lt;<b>&amp;</b>0</p>");
  });

  it("keeps an organization's name from ending the style sheet", () => {
    expect(toCssString('A"</style>')).toBe('"A\\22 \\3c \\2f style\\3e "');
  });
});

describe("times", () => {
  const setUtcOffset = (offsetMinutes: number) =>
    jest.spyOn(Date.prototype, "getTimezoneOffset").mockReturnValue(-offsetMinutes);

  it("field case: shows a close at 23:30 in UTC−3 on that local date", async () => {
    const { phone, woId } = await createCompleteOrder();
    setUtcOffset(-180);
    phone.device.clock.freezeAt(Date.parse("2099-01-11T02:30:00Z"));

    expect(toText(await printReport(phone, woId))).toContain("Closed (UTC−3) 10 Jan 2099, 23:30");
  });

  it("names a zone that is not a whole number of hours", () => {
    setUtcOffset(330);

    expect(formatZonedTime("2027-01-10T20:00:00Z")).toBe("11 Jan 2027, 01:30 UTC+5:30");
  });
});
