import { describe, expect, it } from "vitest";

import { runOperatorWrite } from "../../src/database/organizationTransaction";
import { importRootCauses, ROOT_CAUSE_FORMAT } from "../../src/modules/imports/importRootCauses";
import { importTemplates } from "../../src/modules/imports/importTemplates";
import { CHECKLIST_FORMAT } from "../../src/modules/imports/parseChecklists";
import { listRootCauses } from "../../src/modules/rootCauses/service";
import { readTable } from "../../src/modules/spreadsheets/readTable";
import { listTemplates } from "../../src/modules/templates/service";
import { insertOrganization, insertRootCause } from "../support/builders";
import { readExample } from "../support/spreadsheets";
import { createTestServer } from "../support/testServer";

const server = await createTestServer();

async function createOrgId() {
  return (await insertOrganization(server)).id;
}

describe("a checklist import", () => {
  const EXAMPLE = readExample("checklist.csv");

  async function importChecklist(orgId: string, content: string) {
    const table = await readTable(Buffer.from(content), CHECKLIST_FORMAT);
    return runOperatorWrite(server.dependencies, orgId, async (transaction) => ({
      ...(await importTemplates(transaction, table, { isDryRun: false, defaultName: "Pump" })),
      templates: await listTemplates(transaction),
    }));
  }

  async function importMaximum(text: string, delimiter: string) {
    const rows = [
      ["step", "type", "label", "max"],
      ["Run", "number", "Speed", `"${text}"`],
    ];
    return importChecklist(await createOrgId(), rows.map((row) => row.join(delimiter)).join("\n"));
  }

  it("builds steps, fields and evidence slots from the rows", async () => {
    const { templates } = await importChecklist(await createOrgId(), EXAMPLE);

    expect(templates[0]?.steps).toMatchObject([
      {
        title: "Isolate the pump",
        fields: [{ type: "bool", passCheck: true }],
        evidence: [{ mediaType: "photo", minCount: 1 }],
      },
      {
        instructions: "Open the strainer and look under the seal housing.",
        fields: [{}, { options: ["Clean", "Fouled", "Torn"] }, { type: "bool" }],
        evidence: [{ minCount: 2 }],
      },
      {
        fields: [
          { unit: "bar", min: 0, max: 16, passMin: 3.5, passMax: 5.25 },
          { min: -20 },
          { type: "text", required: false },
        ],
        evidence: [{ mediaType: "video" }],
      },
    ]);
  });

  it("makes no version for an unchanged checklist", async () => {
    const orgId = await createOrgId();
    await importChecklist(orgId, EXAMPLE);

    expect((await importChecklist(orgId, EXAMPLE)).templates).toMatchObject([{ version: 1 }]);
  });

  it("makes the next version for a changed checklist", async () => {
    const orgId = await createOrgId();
    await importChecklist(orgId, EXAMPLE);

    expect((await importChecklist(orgId, EXAMPLE.replace("5.25", "5.5"))).templates).toMatchObject([
      { version: 2 },
    ]);
  });

  it("refuses to drop stored values for which the file has no column", async () => {
    const orgId = await createOrgId();
    await importChecklist(orgId, EXAMPLE);

    const result = await importChecklist(orgId, EXAMPLE.replace("pass_max", "upper limit"));

    expect(result).toMatchObject({ errors: [{ column: "pass_max" }], templates: [{ version: 1 }] });
  });

  it("continues the step above when the step cell is empty", async () => {
    const { templates } = await importChecklist(
      await createOrgId(),
      "step,type,label\nRun,text,Noise\n,photo,Gauge",
    );

    expect(templates[0]?.steps).toMatchObject([
      { fields: [{ label: "Noise" }], evidence: [{ hint: "Gauge" }] },
    ]);
  });

  it("field case: reads a decimal comma", async () => {
    const { templates } = await importMaximum("8,5", ";");

    expect(templates[0]?.steps[0]?.fields[0]?.max).toBe(8.5);
  });

  it("reads 1.234 as a decimal in a comma-separated file", async () => {
    const { templates } = await importMaximum("1.234", ",");

    expect(templates[0]?.steps[0]?.fields[0]?.max).toBe(1.234);
  });

  it.each([
    ["1,234", ",", "is ambiguous"],
    ["1,234", ";", "is ambiguous"],
    ["1.234", ";", "is ambiguous"],
    ["12 bar", ",", "is not a number"],
    ["1e999", ",", "is not a number"],
  ])("refuses the number %s in a file separated by %s", async (text, delimiter, expectedCause) => {
    const { errors } = await importMaximum(text, delimiter);

    expect(errors).toEqual([
      { row: 2, column: "max", message: expect.stringContaining(expectedCause) },
    ]);
  });

  it.each([
    ["an unknown type", "yes_no,", "tick,", 6, "type"],
    ["a pass limit outside the range", "5.25", "17", 8, "pass_max"],
    ["a choice with one option", "Clean|Fouled|Torn", "Clean", 5, "options"],
    ["a unit on a text row", "Remarks,", "Remarks,bar", 10, "unit"],
    ["a fractional min_count", ",,2", ",,1.5", 7, "min_count"],
    ["a step that returns after another", "Run test,,video", "Isolate the pump,,video", 11, "step"],
    [
      "two instructions for one step",
      "Run test,,text",
      "Run test,Listen.,text",
      10,
      "instructions",
    ],
  ])("locates %s and stores nothing", async (_case, original, replacement, row, column) => {
    const result = await importChecklist(
      await createOrgId(),
      EXAMPLE.replace(original, replacement),
    );

    expect(result).toMatchObject({ errors: [{ row, column }], templates: [] });
  });
});

describe("a cause import", () => {
  async function importCauses(orgId: string, content: string) {
    const table = await readTable(Buffer.from(content), ROOT_CAUSE_FORMAT);
    return runOperatorWrite(server.dependencies, orgId, async (transaction) => ({
      ...(await importRootCauses(transaction, table, { isDryRun: false })),
      causes: await listRootCauses(transaction),
    }));
  }

  it("adds nothing when it is repeated", async () => {
    const orgId = await createOrgId();
    const first = await importCauses(orgId, readExample("root-causes.csv"));

    const second = await importCauses(orgId, readExample("root-causes.csv"));

    expect(first.causes).toHaveLength(5);
    expect(second.causes).toEqual(first.causes);
  });

  it("updates the cause with the same code and leaves it deactivated", async () => {
    const orgId = await createOrgId();
    const { id } = await insertRootCause(server, orgId, { code: "E-01", active: false });

    const { causes } = await importCauses(
      orgId,
      "category,code,label\nElectrical,e-01,Burnt contact",
    );

    expect(causes).toMatchObject([{ id, code: "E-01", label: "Burnt contact", active: false }]);
  });

  it("refuses a repeated code and stores nothing", async () => {
    const result = await importCauses(
      await createOrgId(),
      "category,code,label\nelectrical,E-01,A\nelectrical,e-01,B",
    );

    expect(result).toMatchObject({ errors: [{ row: 3, column: "code" }], causes: [] });
  });
});
