import { describe, expect, it } from "vitest";

import { insertTeam } from "../support/builders";
import { insertEvidenceRow } from "../support/evidenceRows";
import {
  buildJpeg,
  buildVideo,
  createTemporaryDirectory,
  readBytes,
  uploadFile,
} from "../support/mediaFiles";
import { createTestServer } from "../support/testServer";
import { insertCompletedOrder, insertSharedOrder } from "./sharedOrders";

const server = await createTestServer({
  environment: { MEDIA_DIRECTORY: await createTemporaryDirectory() },
});
const team = await insertTeam(server);

async function insertSharedPhoto(overrides: Parameters<typeof insertEvidenceRow>[3] = {}) {
  const order = await insertSharedOrder(server, team);
  const photo = await buildJpeg();
  const remotePath = await uploadFile(server, team.technician, photo);
  await insertEvidenceRow(server, order.workOrder, remotePath, overrides);
  return { ...order, photo, remotePath, photoPath: order.getMediaPath(remotePath) };
}

describe("GET /r/{token}", () => {
  it("acceptance 8: the shared link loads the PDF without a sign-in", async () => {
    const { sharePath, pdf } = await insertCompletedOrder(server, team);
    const { body: link } = await server.request("POST", sharePath, { as: team.technician });

    const response = await server.app.request(link.url);

    expect([response.status, response.headers.get("content-type")]).toEqual([200, pdf.contentType]);
    expect(await readBytes(response)).toEqual(pdf.content);
  });

  it("shows the PDF inline under the order's number", async () => {
    const { pdfPath, workOrder } = await insertSharedOrder(server, team);

    const { headers } = await server.request("GET", pdfPath);

    expect(headers.get("content-disposition")).toBe(
      `inline; filename="Report ${workOrder.number}.pdf"`,
    );
  });

  it.each(["0".repeat(32), "short", "%00"])("answers 404 for the token %s", async (token) => {
    const response = await server.request("GET", `/r/${token}`);

    expect(response).toMatchObject({ status: 404, body: { code: "not_found" } });
  });

  it("explains a revoked link to a browser", async () => {
    const { pdfPath, revokeLink } = await insertSharedOrder(server, team);
    await revokeLink();

    const response = await server.request("GET", pdfPath, {
      headers: { accept: "text/html,application/xhtml+xml,*/*;q=0.8" },
    });

    expect(response.status).toBe(404);
    expect(response.text).toContain("<h1>This link is no longer available</h1>");
  });
});

describe("GET /r/{token}/media/{fileName}", () => {
  it("serves the untouched original of a photo", async () => {
    const { photoPath, photo } = await insertSharedPhoto();

    expect(await readBytes(await server.app.request(photoPath))).toEqual(photo.content);
  });

  it("serves a range of a video", async () => {
    const { workOrder, getMediaPath } = await insertSharedOrder(server, team);
    const videoPath = await uploadFile(server, team.technician, buildVideo(1000));
    await insertEvidenceRow(server, workOrder, videoPath, { mediaType: "video" });

    const { status, headers } = await server.request("GET", getMediaPath(videoPath), {
      headers: { range: "bytes=0-1" },
    });

    expect([status, headers.get("content-range")]).toEqual([206, "bytes 0-1/1000"]);
  });

  it("serves the poster of a video", async () => {
    const posterPath = await uploadFile(server, team.technician, await buildJpeg());
    const { getMediaPath } = await insertSharedPhoto({ posterPath });

    expect((await server.request("GET", getMediaPath(posterPath))).status).toBe(200);
  });

  it("does not serve deleted evidence", async () => {
    const { photoPath } = await insertSharedPhoto({ deletedAt: new Date().toISOString() });

    expect((await server.request("GET", photoPath)).status).toBe(404);
  });

  it("does not serve another order's evidence", async () => {
    const { remotePath } = await insertSharedPhoto();
    const otherOrder = await insertSharedOrder(server, team);

    expect((await server.request("GET", otherOrder.getMediaPath(remotePath))).status).toBe(404);
  });
});

describe.each(["pdfPath", "detailsPath", "photoPath"] as const)("the shared %s", (pathName) => {
  it("is not cached, indexed or named in a referrer", async () => {
    const { headers } = await server.request("GET", (await insertSharedPhoto())[pathName]);

    expect(Object.fromEntries(headers)).toMatchObject({
      "cache-control": "no-store",
      "x-robots-tag": "noindex, nofollow",
      "referrer-policy": "no-referrer",
      "x-content-type-options": "nosniff",
    });
  });

  it("answers 404 after a revocation", async () => {
    const order = await insertSharedPhoto();

    await order.revokeLink();

    expect((await server.request("GET", order[pathName])).status).toBe(404);
  });
});
