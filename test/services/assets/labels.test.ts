import { buildLabelSheetHtml, LABELS_PER_PAGE } from "@/services/labels/labelSheetHtml";
import { MAX_LABEL_COUNT, printLabels } from "@/services/labels/printLabels";
import { createScenario } from "@/test/support/scenario";

it("field case: keeps markup in an asset's text literal on its label", async () => {
  const text = '<img src=x> & "ñ" 温度';
  const scenario = await createScenario();
  const asset = await scenario.createAsset({
    brand: text,
    serial: text,
    name: text,
    qrValue: text,
  });

  const html = await buildLabelSheetHtml([asset], text);

  expect(html).not.toContain("<img");
  expect(html).toContain("&lt;img src=x&gt; &amp; &quot;ñ&quot; 温度");
});

it("starts a new page after a full one", async () => {
  const asset = await (await createScenario()).createAsset();

  const html = await buildLabelSheetHtml(Array(LABELS_PER_PAGE + 1).fill(asset), "");

  expect(html.match(/<section/g)).toHaveLength(2);
});

it("refuses more labels than one PDF holds, and names the limit", async () => {
  const scenario = await createScenario();
  const assets = Array(MAX_LABEL_COUNT + 1).fill(await scenario.createAsset());
  const phone = await scenario.signIn();

  await expect(printLabels(phone.workspace, assets)).rejects.toThrow("up to 600 labels");
  expect(phone.device.printer.printedHtml).toEqual([]);
});
