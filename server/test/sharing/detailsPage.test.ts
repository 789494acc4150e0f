import { readdir } from "node:fs/promises";

import { describe, expect, it } from "vitest";

import { getMarkPath, type Mark } from "@domain/drawing";

import { insertAsset, insertTeam } from "../support/builders";
import { insertEvidenceRow } from "../support/evidenceRows";
import {
  buildForm,
  buildJpeg,
  buildPdf,
  buildVideo,
  computeSha256,
  createTemporaryDirectory,
  uploadFile,
} from "../support/mediaFiles";
import { createTestServer } from "../support/testServer";
import { insertSharedOrder, RECEIVED_AT } from "./sharedOrders";

const mediaDirectory = await createTemporaryDirectory();
const server = await createTestServer({ environment: { MEDIA_DIRECTORY: mediaDirectory } });
const team = await insertTeam(server);

async function getPage({ detailsPath }: { detailsPath: string }) {
  return (await server.request("GET", detailsPath)).text;
}

async function getPageWithPhoto(overrides: Parameters<typeof insertEvidenceRow>[3] = {}) {
  const order = await insertSharedOrder(server, team);
  const remotePath = await uploadFile(server, team.technician, await buildJpeg());
  await insertEvidenceRow(server, order.workOrder, remotePath, overrides);
  return { page: await getPage(order), fileName: remotePath.split("/")[1] };
}

async function postForm({ detailsPath }: { detailsPath: string }, form: FormData) {
  const response = await server.app.request(detailsPath, { method: "POST", body: form });
  return { status: response.status, page: await response.text() };
}

describe("GET /r/{token}/details", () => {
  it("shows a passed outcome", async () => {
    expect(await getPage(await insertSharedOrder(server, team))).toContain(
      "Passed · 2 of 2 checks",
    );
  });

  it("lists each failed check", async () => {
    const order = await insertSharedOrder(server, team, {}, { intact: false, voltage: 31.5 });

    const page = await getPage(order);

    expect(page).toContain("Failed · 2 of 2 checks");
    expect(page).toContain("Step 1: Intact — No");
    expect(page).toContain("Step 2: Voltage — 31.5 V (pass: 20 to 30 V)");
  });

  it("shows a flagged order as failed although its checks pass", async () => {
    const page = await getPage(await insertSharedOrder(server, team, { flagged: true }));

    expect(page).toContain("<strong>Failed</strong><p>Flagged as failed by a manager</p>");
  });

  it("names the asset, the customer and the cause", async () => {
    const asset = await insertAsset(server, team.orgId, { customerName: "Example Bakery" });

    const page = await getPage(await insertSharedOrder(server, team, { assetId: asset.id }));

    expect(page).toContain(asset.serial);
    expect(page).toContain("Example Bakery");
    expect(page).toContain(team.rootCause.label);
  });

  it("shows the PDF's SHA-256", async () => {
    const order = await insertSharedOrder(server, team);

    expect(await getPage(order)).toContain(computeSha256(order.pdf.content));
  });

  it("shows when the server received the report, and names the zone", async () => {
    const page = await getPage(await insertSharedOrder(server, team));

    expect(page).toContain(`<time datetime="${RECEIVED_AT}">4 Mar 2026, 15:10 UTC</time>`);
  });

  it("draws marks over a photo and links to its original", async () => {
    // prettier-ignore
    const mark: Mark = { tool: "arrow", points: [[0.1, 0.1], [0.5, 0.5]] };
    const size = { width: 1920, height: 1080 };

    const { page, fileName } = await getPageWithPhoto({ ...size, marks: [mark] });

    expect(page).toContain(`<path d="${getMarkPath(mark, size)}"`);
    expect(page).toContain(`<a href="media/${fileName}">Original without marks</a>`);
  });

  it("shows a video with its poster", async () => {
    const order = await insertSharedOrder(server, team);
    const posterPath = await uploadFile(server, team.technician, await buildJpeg());
    const videoPath = await uploadFile(server, team.technician, buildVideo());
    await insertEvidenceRow(server, order.workOrder, videoPath, { mediaType: "video", posterPath });

    expect(await getPage(order)).toContain(
      `<video src="media/${videoPath.split("/")[1]}" poster="media/${posterPath.split("/")[1]}"`,
    );
  });

  it("omits deleted evidence", async () => {
    const { page, fileName } = await getPageWithPhoto({ deletedAt: RECEIVED_AT });

    expect(page).not.toContain(fileName);
  });

  it("refers to no other host", async () => {
    const { page } = await getPageWithPhoto();

    expect(page).not.toMatch(/https?:\/\/|="\/\//);
  });

  it("field case: users' text stays text", async () => {
    const text = '<img src=x> & "ñ" 温度';
    const asset = await insertAsset(server, team.orgId, { brand: text });
    const overrides = { assetId: asset.id, diagnosisNotes: text };

    const page = await getPage(await insertSharedOrder(server, team, overrides, { notes: text }));

    expect(page).not.toContain("<img src=x>");
    expect(page.match(/&lt;img src=x&gt; &amp; &quot;ñ&quot; 温度/g)).toHaveLength(3);
  });
});

describe("POST /r/{token}/details", () => {
  it("confirms the original PDF", async () => {
    const order = await insertSharedOrder(server, team);

    expect((await postForm(order, buildForm(order.pdf))).page).toContain("This is the original");
  });

  it("rejects a copy with one changed byte", async () => {
    const order = await insertSharedOrder(server, team);
    const content = Buffer.from(order.pdf.content);
    content[500]! ^= 1;

    const { page } = await postForm(order, buildForm({ ...order.pdf, content }));

    expect(page).toContain("This is not the original");
  });

  it("stores nothing", async () => {
    const order = await insertSharedOrder(server, team);
    const filePaths = await readdir(mediaDirectory, { recursive: true });

    await postForm(order, buildForm(buildPdf()));

    expect(await readdir(mediaDirectory, { recursive: true })).toEqual(filePaths);
  });

  it("asks for a file when the form has none", async () => {
    const response = await postForm(
      await insertSharedOrder(server, team),
      buildForm(buildPdf(), "other"),
    );

    expect(response).toEqual({ status: 422, page: expect.stringContaining("Choose a PDF.") });
  });

  it("answers 404 after a revocation", async () => {
    const order = await insertSharedOrder(server, team);
    await order.revokeLink();

    expect((await postForm(order, buildForm(order.pdf))).status).toBe(404);
  });

  it("is allowed by the page's content security policy", async () => {
    const { detailsPath } = await insertSharedOrder(server, team);

    const { headers } = await server.request("GET", detailsPath);

    expect(headers.get("content-security-policy")).toContain("form-action 'self'");
  });
});
