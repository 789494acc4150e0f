import { CFB } from "@e965/xlsx";
import { eq } from "drizzle-orm";
import { describe, expect, it } from "vitest";

import { LIMITS } from "@domain/limits";

import { assets } from "../../src/database/schema/assets";
import { auditEvents } from "../../src/database/schema/audit";
import { MAX_DECOMPRESSED_BYTES } from "../../src/modules/spreadsheets/importLimits";
import { insertAsset, insertMember, insertOrganization, insertTeam } from "../support/builders";
import { followChanges } from "../support/changeFeed";
import { buildAssetCsv, buildWorkbook, readExample } from "../support/spreadsheets";
import { createTestServer } from "../support/testServer";

const server = await createTestServer();

const EXAMPLE = readExample("assets.csv");

async function insertManager() {
  return insertMember(server, (await insertOrganization(server)).id, { role: "manager" });
}

async function upload(
  member: { orgId: string; uid: string },
  content: string | Buffer,
  dryRun = "false",
) {
  const form = new FormData();
  form.set("file", new Blob([Buffer.from(content)]), "5f0c8a1e");
  const response = await server.app.request(
    `/orgs/${member.orgId}/assets/import?dryRun=${dryRun}`,
    {
      method: "POST",
      body: form,
      headers: await server.getAuthHeaders(member),
    },
  );
  return { status: response.status, body: JSON.parse(await response.text()) };
}

function selectAssets({ orgId }: { orgId: string }) {
  return server.db.select().from(assets).where(eq(assets.orgId, orgId)).orderBy(assets.revision);
}

describe("a valid file", () => {
  it("stores each row", async () => {
    const manager = await insertManager();

    const response = await upload(manager, EXAMPLE);

    expect(response.body).toMatchObject({ applied: true, createdCount: 4, errorCount: 0 });
    expect(await selectAssets(manager)).toMatchObject([
      { kind: "equipment", brand: "Corvane", model: "CX-45 compressor", qrValue: "WS-00101" },
      { serial: "HM7-004410", name: null },
      { serial: "000123", location: "Yard, north wall", customerName: "Brauhaus München" },
      { kind: "part", qrValue: expect.stringMatching(/^TM-[0-9A-F]{12}$/) },
    ]);
  });

  it("is recognized as XLSX by its content", async () => {
    const workbook = buildWorkbook({
      Assets: [
        ["brand", "model", "serial"],
        ["Halden", "M4", "A-1"],
      ],
    });

    expect((await upload(await insertManager(), workbook)).body.createdCount).toBe(1);
  });

  it("is previewed and not stored in a dry run", async () => {
    const manager = await insertManager();

    const response = await upload(manager, EXAMPLE, "true");

    expect(response.body).toMatchObject({ applied: false, createdCount: 4 });
    expect(response.body.preview[0]).toMatchObject({ row: 2, action: "create", serial: "00892-A" });
    expect(await selectAssets(manager)).toEqual([]);
  });

  it("field case: importing again adds nothing", async () => {
    const manager = await insertManager();
    await upload(manager, EXAMPLE);
    const firstAssets = await selectAssets(manager);

    const response = await upload(manager, EXAMPLE);

    expect(response.body).toMatchObject({ createdCount: 0, updatedCount: 0, unchangedCount: 4 });
    expect(await selectAssets(manager)).toEqual(firstAssets);
  });

  it("is stored once when it is sent twice at the same time", async () => {
    const manager = await insertManager();

    const responses = await Promise.all([upload(manager, EXAMPLE), upload(manager, EXAMPLE)]);

    expect(responses.map(({ body }) => body.createdCount).sort()).toEqual([0, 4]);
  });

  it("reaches the change feed", async () => {
    const manager = await insertManager();
    const readNextPage = await followChanges(server, manager);

    await upload(manager, EXAMPLE);

    expect((await readNextPage()).assets).toHaveLength(4);
  });

  it("can hold 10,000 assets", async () => {
    const manager = await insertManager();

    await upload(manager, buildAssetCsv(10_000));

    expect(await server.db.$count(assets, eq(assets.orgId, manager.orgId))).toBe(10_000);
  });
});

describe("a row with a stored serial", () => {
  const STORED = {
    serial: "AB-1",
    name: "Main pump",
    location: "Cellar",
    qrValue: "QR-1",
    kind: "part",
  } as const;

  it("updates that asset, whatever the serial's case", async () => {
    const manager = await insertManager();
    const { id } = await insertAsset(server, manager.orgId, STORED);

    await upload(manager, "brand,model,serial,location\nAcme,P-100,ab-1 ,Roof");

    expect(await selectAssets(manager)).toMatchObject([{ id, serial: "AB-1", location: "Roof" }]);
  });

  it("keeps the values of absent columns and empty cells", async () => {
    const manager = await insertManager();
    await insertAsset(server, manager.orgId, { ...STORED, photoPath: "photo" });

    await upload(manager, "brand,model,serial,location,qr_value\nHalden,M4,AB-1,,");

    expect(await selectAssets(manager)).toMatchObject([
      { ...STORED, brand: "Halden", photoPath: "photo" },
    ]);
  });

  it("leaves the replaced values in the audit log", async () => {
    const manager = await insertManager();
    const { id } = await insertAsset(server, manager.orgId, STORED);

    await upload(manager, "brand,model,serial,location\nAcme,P-100,AB-1,Roof");

    expect(
      await server.db.select().from(auditEvents).where(eq(auditEvents.entityId, id)),
    ).toMatchObject([
      { actorUid: manager.uid, oldValues: { location: "Cellar" }, newValues: { location: "Roof" } },
    ]);
  });
});

describe("a file with errors", () => {
  const INVALID_FILE = [
    "kind,brand,model,serial,qr_value",
    "equipment,Halden,M4,A-1,QR-1",
    "machine,,M4,A-2,",
    "part,Halden,M4,a-1,QR-1",
    "part,Halden,M4,A-3,TAKEN",
  ].join("\n");

  it("lists each with its row, column and cause", async () => {
    const manager = await insertManager();
    await insertAsset(server, manager.orgId, { serial: "B-7", qrValue: "TAKEN" });

    const response = await upload(manager, INVALID_FILE);

    expect(response.body.errors).toEqual([
      { row: 3, column: "kind", message: '"machine" is not one of: equipment, part.' },
      { row: 3, column: "brand", message: "The brand is missing." },
      { row: 4, column: "serial", message: "Row 2 has the same serial." },
      { row: 4, column: "qr_value", message: "Row 2 has the same qr_value." },
      {
        row: 5,
        column: "qr_value",
        message: "The asset with serial B-7 already has this QR value.",
      },
    ]);
  });

  it("stores none of its valid rows", async () => {
    const manager = await insertManager();

    const response = await upload(manager, INVALID_FILE);

    expect(response).toMatchObject({ status: 200, body: { applied: false } });
    expect(await selectAssets(manager)).toEqual([]);
  });

  it("lists the first 100 and counts the rest", async () => {
    const response = await upload(
      await insertManager(),
      buildAssetCsv(150).replaceAll("Halden", ""),
    );

    expect(response.body.errors).toHaveLength(100);
    expect(response.body.errorCount).toBe(150);
  });
});

describe("a refused request", () => {
  function buildOversizedArchive() {
    const archive = CFB.utils.cfb_new();
    CFB.utils.cfb_add(archive, "xl/sharedStrings.xml", Buffer.alloc(MAX_DECOMPRESSED_BYTES + 1));
    return CFB.write(archive, { type: "buffer", fileType: "zip", compression: true });
  }

  it.each([
    ["20 MB", () => Buffer.alloc(LIMITS.importBytes + 1, "a")],
    ["100,000 rows", () => buildAssetCsv(LIMITS.importRowCount + 1)],
    ["128 MB of data", buildOversizedArchive],
  ])("answers 413 for a file past %s", async (limit, buildFile) => {
    const response = await upload(await insertManager(), buildFile());

    expect(response).toMatchObject({
      status: 413,
      body: { message: expect.stringContaining(limit) },
    });
  });

  it("answers 403 to a technician", async () => {
    const team = await insertTeam(server);

    expect((await upload(team.technician, EXAMPLE)).status).toBe(403);
  });

  it("answers 422 when dryRun is not true or false", async () => {
    expect((await upload(await insertManager(), EXAMPLE, "")).status).toBe(422);
  });

  it("answers 422 without a file", async () => {
    const manager = await insertManager();

    const response = await server.request(
      "POST",
      `/orgs/${manager.orgId}/assets/import?dryRun=true`,
      { as: manager },
    );

    expect(response.status).toBe(422);
  });
});
