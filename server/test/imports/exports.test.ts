import { randomUUID } from "node:crypto";

import { read } from "@e965/xlsx";
import { describe, expect, it } from "vitest";

import { runOperatorWrite } from "../../src/database/organizationTransaction";
import {
  exportAssets,
  exportRootCauses,
  exportTemplates,
} from "../../src/modules/exports/exportCatalog";
import { exportWorkOrders } from "../../src/modules/exports/exportWorkOrders";
import { importAssets } from "../../src/modules/imports/importAssets";
import { importRootCauses, ROOT_CAUSE_FORMAT } from "../../src/modules/imports/importRootCauses";
import { importTemplates } from "../../src/modules/imports/importTemplates";
import { CHECKLIST_FORMAT } from "../../src/modules/imports/parseChecklists";
import { ASSET_FORMAT } from "../../src/modules/imports/planAssetChanges";
import { createOrganization } from "../../src/modules/organizationCreation/createOrganization";
import { readTable } from "../../src/modules/spreadsheets/readTable";
import { SPREADSHEET_FORMATS } from "../../src/modules/spreadsheets/sheet";
import { writeTable } from "../../src/modules/spreadsheets/writeTable";
import { insertAsset, insertOrganization, insertTeam, insertWorkOrder } from "../support/builders";
import { createTestServer } from "../support/testServer";

const server = await createTestServer();

const FORMULA_TABLE = { sheetName: "Assets", columns: ["brand"], rows: [{ brand: "=1+1" }] };

it.each(["=1+1", "+1", "-1+A1", "@SUM(A1)", " =1", "\t=1"])(
  "field case: exports %j to CSV as literal text",
  (brand) => {
    const csv = writeTable({ ...FORMULA_TABLE, rows: [{ brand }] }, "csv").toString();

    expect(csv).toContain(`'${brand}`);
  },
);

it("field case: exports =1+1 to XLSX as a text cell with no formula", () => {
  const cell = read(writeTable(FORMULA_TABLE, "xlsx")).Sheets.Assets?.A2;

  expect(cell).toMatchObject({ t: "s", v: "=1+1" });
  expect(cell).not.toHaveProperty("f");
});

describe.each(SPREADSHEET_FORMATS)("an export to %s", (format) => {
  it.each([
    "=1+1",
    "'=1+1",
    "''=1+1",
    "'quoted",
    "000123",
    "-5",
    "8.93901E+18",
    "#N/A",
    'a;b,"c"\td',
    "two\nlines",
    '<img src=x> & "ñ" 温度 👩‍🎨',
    "e\u0301\u00A0x",
    "_x0041_",
  ])("imports an asset with the text %j back unchanged", async (text) => {
    const { id: orgId } = await insertOrganization(server);
    await insertAsset(server, orgId, { brand: text, serial: text, qrValue: text });

    const result = await runOperatorWrite(server.dependencies, orgId, async (transaction) => {
      const table = await readTable(
        writeTable(await exportAssets(transaction), format),
        ASSET_FORMAT,
      );
      return importAssets(transaction, table, { isDryRun: false });
    });

    expect(result).toMatchObject({ errors: [], warnings: [], changes: [{ action: "unchanged" }] });
  });

  it("imports the starter checklists back unchanged", async () => {
    const result = await runOperatorWrite(
      server.dependencies,
      randomUUID(),
      async (transaction) => {
        await createOrganization(transaction, { name: "Test Services" });
        const table = await readTable(
          writeTable(await exportTemplates(transaction), format),
          CHECKLIST_FORMAT,
        );
        return importTemplates(transaction, table, { isDryRun: false, defaultName: "Unused" });
      },
    );

    expect(result.errors).toEqual([]);
    expect(result.changes.map(({ action }) => action)).toEqual([
      "unchanged",
      "unchanged",
      "unchanged",
    ]);
  });

  it("imports the starter causes back unchanged", async () => {
    const result = await runOperatorWrite(
      server.dependencies,
      randomUUID(),
      async (transaction) => {
        await createOrganization(transaction, { name: "Test Services" });
        const table = await readTable(
          writeTable(await exportRootCauses(transaction), format),
          ROOT_CAUSE_FORMAT,
        );
        return importRootCauses(transaction, table, { isDryRun: false });
      },
    );

    expect(result.errors).toEqual([]);
    expect(new Set(result.changes.map(({ action }) => action))).toEqual(new Set(["unchanged"]));
  });
});

it("exports a work order with its asset, people, cause and readings", async () => {
  const team = await insertTeam(server);
  await insertWorkOrder(server, team);
  await insertWorkOrder(server, team, {
    status: "completed",
    closedBy: team.manager.uid,
    rootCauseId: team.rootCause.id,
    readings: [{ key: "voltage|V", label: "Voltage", value: 24.5, unit: "V" }],
  });

  const { rows } = await runOperatorWrite(server.dependencies, team.orgId, (transaction) =>
    exportWorkOrders(transaction, "completed"),
  );

  expect(rows).toMatchObject([
    {
      number: 1002,
      serial: team.asset.serial,
      checklist: "Pump check",
      assignee: "Test technician",
      closed_by: "Test manager",
      cause_label: "Loose terminal",
      readings: "Voltage: 24.5 V",
    },
  ]);
});
