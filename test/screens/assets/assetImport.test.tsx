import { act, screen } from "@testing-library/react-native";

import { LIMITS } from "@/domain/limits";
import type { AssetImportResult } from "@/services/api/types";
import { assetImportScreen } from "@/test/support/pages/assetScreens";
import { findButton, findText, pressButton } from "@/test/support/pages/controls";
import { renderApp } from "@/test/support/renderApp";
import { createScenario } from "@/test/support/scenario";

const ROW = { kind: "equipment", brand: "Halden", model: "M7 fan motor", serial: "HM7-1" } as const;

const VALID_RESULT: AssetImportResult = {
  applied: false,
  createdCount: 1,
  updatedCount: 0,
  unchangedCount: 0,
  errorCount: 0,
  errors: [],
  warnings: [],
  preview: [{ ...ROW, row: 2, action: "create", name: null }],
};

/** The server answers every file with `result`, and registers `ROW` unless it is a dry run. */
async function openImport(result = VALID_RESULT) {
  const scenario = await createScenario();
  const phone = await scenario.signIn(scenario.team.manager);
  const dryRunValues: (string | null)[] = [];
  phone.device.network.intercept(async (request, send) => {
    const { pathname, searchParams } = new URL(request.url);
    if (!pathname.endsWith("/assets/import")) return send(request);
    dryRunValues.push(searchParams.get("dryRun"));
    const applied = searchParams.get("dryRun") === "false";
    if (applied) await scenario.createAsset(ROW);
    return new Response(JSON.stringify({ ...result, applied }));
  });
  renderApp(phone);
  await assetImportScreen.open();
  return { phone, dryRunValues };
}

it("previews a file without importing it", async () => {
  const { phone, dryRunValues } = await openImport();

  await assetImportScreen.chooseFile(phone);

  expect(await findText("Row 2 · SN HM7-1")).toBeOnTheScreen();
  expect(dryRunValues).toEqual(["true"]);
});

it("lists the imported assets in the Assets tab", async () => {
  const { phone } = await openImport();
  await assetImportScreen.chooseFile(phone);

  await pressButton("Import 1 asset");
  await pressButton("Done");

  expect(await findText("SN HM7-1")).toBeOnTheScreen();
});

it("lists errors by row and column, and offers no import", async () => {
  const errors = [{ row: 4, column: "serial", message: "A spreadsheet has shortened this." }];
  const { phone } = await openImport({ ...VALID_RESULT, errorCount: 1, errors });

  await assetImportScreen.chooseFile(phone);

  expect(await findText("Row 4 · serial")).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: /^Import/ })).toBeNull();
});

it("refuses a file over the limit without uploading it", async () => {
  const { phone, dryRunValues } = await openImport();

  await assetImportScreen.chooseFile(phone, new Uint8Array(LIMITS.importBytes + 1));

  expect(await findText(/larger than 20 MB/)).toBeOnTheScreen();
  expect(dryRunValues).toEqual([]);
});

it("says that it needs a connection", async () => {
  const { phone } = await openImport();

  await act(async () => phone.device.setOffline(true));

  expect(await findText("Importing needs a connection")).toBeOnTheScreen();
});

it("checks the same file again after a lost connection", async () => {
  const { phone } = await openImport();
  await act(async () => phone.device.setOffline(true));
  await assetImportScreen.chooseFile(phone);
  await findText(/^No answer from the server/);

  await act(async () => phone.device.setOffline(false));
  await pressButton("Check file");

  expect(await findButton("Import 1 asset")).toBeOnTheScreen();
});
