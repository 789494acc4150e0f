import { CFB } from "@e965/xlsx";
import { describe, expect, it } from "vitest";

import { ASSET_FORMAT, planAssetChanges } from "../../src/modules/imports/planAssetChanges";
import { readTable } from "../../src/modules/spreadsheets/readTable";
import { buildWorkbook } from "../support/spreadsheets";

const HEADER = ["brand", "model", "serial", "customer_name"];
const CLEAN_FILE = "brand,model,serial,customer_name\nBrisk,12 kW,000123,München\n";
const EXPECTED_ASSET = {
  brand: "Brisk",
  model: "12 kW",
  serial: "000123",
  customerName: "München",
};

async function readAssets(content: string | Buffer) {
  const table = await readTable(Buffer.from(content), ASSET_FORMAT);
  const assets = planAssetChanges(table, []).map(({ record }) => record);
  return { assets, errors: table.errors, warnings: table.warnings };
}

function buildSerialWorkbook(serialCell: unknown) {
  return buildWorkbook({ Assets: [HEADER, ["Brisk", "12 kW", serialCell, "München"]] });
}

describe("a file as spreadsheets save it", () => {
  it.each([
    ["a serial with leading zeros", CLEAN_FILE],
    ["semicolons", CLEAN_FILE.replaceAll(",", ";")],
    ["a byte-order mark", `\uFEFF${CLEAN_FILE}`],
    ["Windows-1252 text", Buffer.from(CLEAN_FILE, "latin1")],
    ["UTF-16 with tabs", Buffer.from(`\uFEFF${CLEAN_FILE.replaceAll(",", "\t")}`, "utf16le")],
    ["Windows line ends", CLEAN_FILE.replaceAll("\n", "\r\n")],
    ["other header case", CLEAN_FILE.replace("serial,customer_name", "SERIAL,Customer Name")],
    ["blank rows", CLEAN_FILE.replaceAll("\n", "\n\n,,,\n")],
    ["a title above the header", `Assets, by site; "all"\n\n${CLEAN_FILE}`],
    ["a separator line", `sep=;\n${CLEAN_FILE.replaceAll(",", ";")}`],
    ["decomposed accents", CLEAN_FILE.normalize("NFD")],
    ["an XLSX text cell", buildSerialWorkbook("000123")],
    ["an XLSX number padded by its format", buildSerialWorkbook({ t: "n", v: 123, z: "000000" })],
    [
      "an XLSX cover sheet and title",
      buildWorkbook({
        Cover: [["Plant register"]],
        Assets: [["Assets"], [], HEADER, Object.values(EXPECTED_ASSET)],
      }),
    ],
  ])("field case: %s gives the same asset as the clean file", async (_case, content) => {
    expect(await readAssets(content)).toMatchObject({ assets: [EXPECTED_ASSET], errors: [] });
  });

  it("keeps every digit of a 15-digit XLSX number", async () => {
    const { assets } = await readAssets(buildSerialWorkbook(356938035643809));

    expect(assets).toMatchObject([{ serial: "356938035643809" }]);
  });

  it("keeps a quotation mark inside an unquoted value", async () => {
    const { assets } = await readAssets('brand,model,serial\nHalden,3" valve,A-1');

    expect(assets).toMatchObject([{ model: '3" valve' }]);
  });

  it("finds the only accent far into a Windows-1252 file", async () => {
    const content = `${CLEAN_FILE.replace("ü", "u")}${" ".repeat(1_000_000)}\nBrisk,12 kW,A-2,Peña`;

    const { assets } = await readAssets(Buffer.from(content, "latin1"));

    expect(assets[1]?.customerName).toBe("Peña");
  });
});

describe("a serial that the spreadsheet damaged", () => {
  it.each([
    ["8.93901E+18 in CSV", CLEAN_FILE.replace("000123", "8.93901E+18"), "lost digits"],
    ["8,93901E+18 in CSV", "brand;model;serial\nBrisk;12 kW;8,93901E+18", "lost digits"],
    [
      "a 19-digit XLSX number",
      buildSerialWorkbook({ t: "n", v: 8.93901e18, z: "0" }),
      "lost digits",
    ],
    ["an XLSX date", buildSerialWorkbook({ t: "n", v: 45_000, z: "d-mmm" }), "into a date"],
    ["an XLSX formula error", buildSerialWorkbook({ t: "e", v: 0x17 }), "#REF!"],
    ["a formula error in CSV", CLEAN_FILE.replace("000123", "#N/A"), "#N/A"],
  ])("field case: %s is refused with its row and cause", async (_case, content, expectedCause) => {
    const { errors } = await readAssets(content);

    expect(errors).toEqual([
      { row: 2, column: "serial", message: expect.stringContaining(expectedCause) },
    ]);
  });
});

describe("an unusable file", () => {
  it.each([
    ["no content", "", "The file is empty."],
    ["only a header", HEADER.join(), "no rows below its header"],
    ["no header", "Brisk,12 kW,A-1", "needs the columns brand, model, serial"],
    ["a missing column", "brand,model\nBrisk,12 kW", "no serial column"],
    ["a repeated column", "brand,model,serial,Serial\nBrisk,12 kW,A-1,A-2", "2 serial columns"],
    [
      "an unquoted separator",
      "brand,model,serial\nBrisk,12,5 kW,A-1",
      "more values than the header",
    ],
    [
      "an unclosed quotation mark",
      `${CLEAN_FILE}\nBrisk,"12 kW,A-2\n`,
      "Row 4 opens a quotation mark",
    ],
    ["a NUL character", CLEAN_FILE.replace("Brisk", "Brisk\0"), "cannot be stored"],
    ["a 201-character brand", CLEAN_FILE.replace("Brisk", "B".repeat(201)), "at most 200"],
    ["binary content", Buffer.from("d0cf11e0a1b11ae100000000", "hex"), "not a CSV or XLSX file"],
    ["a cut-off workbook", buildSerialWorkbook("A-1").subarray(0, 500), "damaged"],
  ])("names the cause for %s", async (_case, content, expectedCause) => {
    const { errors } = await readAssets(content);

    expect(errors).toMatchObject([{ message: expect.stringContaining(expectedCause) }]);
  });
});

it("numbers rows as a spreadsheet does, past blank rows and line breaks in cells", async () => {
  const { errors } = await readAssets('Title\n\nbrand,model,serial\nBrisk,"12\nkW",A-1\n\n,M4,A-2');

  expect(errors).toMatchObject([{ row: 6, column: "brand" }]);
});

it("warns of a column that it does not import", async () => {
  const { warnings } = await readAssets("brand,model,serial,locaton\nBrisk,12 kW,A-1,Roof");

  expect(warnings).toEqual(['The column "locaton" is unknown and is not imported.']);
});

it("warns of a second sheet with assets", async () => {
  const rows = [HEADER, Object.values(EXPECTED_ASSET)];

  const { warnings } = await readAssets(buildWorkbook({ North: rows, South: rows }));

  expect(warnings).toEqual(['The sheet "South" is not imported. Only "North" is.']);
});

it("refuses a small workbook whose hyperlink covers every cell of the sheet", async () => {
  const archive = CFB.read(buildSerialWorkbook("A-1"), { type: "buffer" });
  const sheetPath = "/xl/worksheets/sheet1.xml";
  const hyperlinks = '<hyperlinks><hyperlink ref="A1:XFD1048576" location="A1"/></hyperlinks>';
  const xml = Buffer.from(CFB.find(archive, sheetPath).content).toString();
  CFB.utils.cfb_add(
    archive,
    sheetPath,
    Buffer.from(xml.replace("</sheetData>", `$&${hyperlinks}`)),
  );

  const { errors } = await readAssets(CFB.write(archive, { type: "buffer", fileType: "zip" }));

  expect(errors).toMatchObject([{ message: expect.stringContaining("too complex") }]);
}, 90_000);
