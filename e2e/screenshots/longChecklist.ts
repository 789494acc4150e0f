import { randomUUID } from "node:crypto";

import type { FieldDef, TemplateStep } from "@/domain/checklist";

import { createApiClient } from "../support/apiClient";
import type { ApiServer } from "../support/apiServer";
import { expect, test } from "../support/fixtures";
import { InspectionPage } from "../support/inspectionPage";
import { savePdf } from "../support/pdf";

const LONG_TEXT = "The unit trips on high temperature after twenty minutes under load. ";
const LONG_TITLE = "Check the secondary glycol circuit, its expansion vessel and both strainers";
const READING_LABEL = "Differential pressure across the secondary plate heat exchanger";
const CONDITIONS = ["Clean", "Light scale on the inlet side only", "Blocked, needs replacement"];
const FLUIDS = ["Water", "Brine", "Ethylene glycol", "Propylene glycol", "Oil", "Ammonia", "Other"];

const buildReading = (id: string, label: string, unit: string): FieldDef => ({
  id,
  label,
  unit,
  type: "number",
  required: true,
  min: -1000.5,
  max: 250000,
  passMin: 1200.25,
  passMax: 180000,
});

const FIRST_STEP: TemplateStep = {
  id: "circuit",
  order: 0,
  title: LONG_TITLE,
  instructions: LONG_TEXT.repeat(3),
  fields: [
    buildReading("pressure", READING_LABEL, "mm of water"),
    { id: "strainer", label: "Strainer", type: "choice", options: CONDITIONS, required: true },
    { id: "fluid", label: "Fluid", type: "choice", options: FLUIDS, required: true },
    { id: "remarks", label: "Remarks", type: "text", required: false },
  ],
  evidence: [{ id: "photo", mediaType: "photo", hint: LONG_TEXT.repeat(2), minCount: 1 }],
};

/** 29 steps of 1 to 9 readings. */
const OTHER_STEPS: TemplateStep[] = Array.from({ length: 29 }, (_, index) => ({
  id: `zone-${index}`,
  order: index + 1,
  title: `Zone ${index + 1}`,
  instructions: "",
  fields: Array.from({ length: (index % 9) + 1 }, (_, fieldIndex) =>
    buildReading(`outlet-${fieldIndex}`, `Outlet ${fieldIndex + 1}`, "Pa"),
  ),
  evidence: [],
}));

/** Returns the number of an order in which only the first step is left. */
async function createLongOrder(api: ApiServer) {
  const manager = await createApiClient(api.url, "manager");
  const template = await manager.request("POST", "/orgs/{org}/templates", {
    name: LONG_TITLE,
    steps: [FIRST_STEP, ...OTHER_STEPS],
  });
  const [{ asset_id: assetId, assignee_uid: assigneeUid }] = await api.runSql(
    "SELECT asset_id, assignee_uid FROM work_orders WHERE number = 1073",
  );
  const woId = randomUUID();
  const updatedAt = new Date().toISOString();
  const order = await manager.request("PUT", `/orgs/{org}/work-orders/${woId}`, {
    assetId,
    assigneeUid,
    templateId: template.id,
    templateVersion: template.version,
    priority: "normal",
    deadline: updatedAt,
    updatedAt,
  });
  await manager.request("POST", "/orgs/{org}/batch", {
    writes: OTHER_STEPS.map(({ id: stepId, fields, order }) => {
      const value = order % 3 === 0 && order < 10 ? 900 : 125000.75;
      const values = Object.fromEntries(fields.map(({ id }) => [id, value]));
      return { entity: "stepResult", woId, stepId, body: { values, updatedAt } };
    }),
  });
  return order.number;
}

test("long text and 30 steps", async ({ app, page, api, capture }) => {
  const inspection = new InspectionPage(page);
  const scrollToText = (text: string) => () =>
    inspection
      .getText(text)
      .first()
      .evaluate((element) => element.scrollIntoView());
  const orderNumber = await createLongOrder(api);
  await app.signIn("technician");
  await inspection.openOrder(orderNumber);
  await capture("work-order");

  await inspection.pressButton("Continue step 1");
  await capture("step");
  await inspection.getInput(READING_LABEL).fill("125000.75");
  await inspection.chooseAnswer("Strainer", CONDITIONS[1]!);
  await capture("step-fields", { prepare: scrollToText(READING_LABEL) });
  await inspection.pressButton(/^Fluid/);
  await capture("step-options");
  await page.getByRole("radio", { name: "Brine" }).click();
  await inspection.getInput("Remarks").fill(LONG_TEXT.repeat(100));
  for (const position of [1, 2, 3, 4, 5]) await inspection.takePhoto(position);
  await capture("step-photos", {
    prepare: () => inspection.getButton("Add photo").scrollIntoViewIfNeeded(),
  });
  await inspection.pressButton(/^Photo 2,/);
  await capture("photo");
  await inspection.pressButton("Draw");
  await inspection.drawMark("Arrow", [0.15, 0.85], [0.4, 0.62]);
  await inspection.pressButton("Go back");
  await capture("drawing-discard");
  await inspection.pressButton("Discard");
  await inspection.pressButton("Go back");
  await inspection.pressButton("Go back");

  await inspection.pressButton("Diagnosis");
  await inspection.chooseCause("Refrigerant leak");
  await inspection.getInput("Notes").fill(LONG_TEXT.repeat(30));
  await inspection.pressButton("Review and close");
  await expect(inspection.getText("Sign-off")).toBeVisible();
  await capture("close-review");
  await inspection.closeOrder();
  await inspection.pressButton("Share PDF");
  await savePdf("longChecklist", "report.pdf", (await app.takeSharedPdf()).bytes);
});
