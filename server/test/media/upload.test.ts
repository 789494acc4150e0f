import { randomUUID } from "node:crypto";
import { readdir } from "node:fs/promises";
import path from "node:path";

import { eq } from "drizzle-orm";
import { describe, expect, it } from "vitest";

import { LIMITS } from "@domain/limits";

import { media } from "../../src/database/schema/media";
import { insertMember, insertOrganization, insertTeam } from "../support/builders";
import {
  buildForm,
  buildJpeg,
  buildPdf,
  buildUndecodableJpeg,
  buildVideo,
  computeSha256,
  createTemporaryDirectory,
  requestUpload,
} from "../support/mediaFiles";
import { createTestServer } from "../support/testServer";

const mediaDirectory = await createTemporaryDirectory();
const server = await createTestServer({ environment: { MEDIA_DIRECTORY: mediaDirectory } });
const team = await insertTeam(server);

async function countCopies(sha256: string) {
  const filePaths = await readdir(mediaDirectory, { recursive: true });
  return {
    fileCount: filePaths.filter((filePath) => filePath.includes(sha256)).length,
    partialFileCount: (await readdir(path.join(mediaDirectory, ".partial"))).length,
    rowCount: await server.db.$count(media, eq(media.sha256, sha256)),
  };
}

async function postBody(body: RequestInit["body"], headers: Record<string, string> = {}) {
  const response = await server.app.request(`/media?orgId=${team.orgId}&sha256=${"0".repeat(64)}`, {
    method: "POST",
    headers: { ...(await server.getAuthHeaders(team.technician)), ...headers },
    body,
  });
  return { status: response.status, body: await response.json() };
}

describe("POST /media", () => {
  it("stores a file under its content address", async () => {
    const file = await buildJpeg();
    const sha256 = computeSha256(file.content);

    const response = await requestUpload(server, team.technician, file);

    expect(response).toEqual({
      status: 200,
      body: { remotePath: `${team.orgId}/${sha256}.jpg`, sha256, byteSize: file.content.length },
    });
  });

  it.each([
    ["pdf", buildPdf()],
    ["mp4", buildVideo()],
    ["mov", buildVideo(1000, "video/quicktime")],
  ])("accepts a .%s file", async (extension, file) => {
    const { body } = await requestUpload(server, team.technician, file);

    expect(path.extname(body.remotePath)).toBe(`.${extension}`);
  });

  it("field case: a repeated upload gives the same answer, one record and one file", async () => {
    const file = await buildJpeg();
    const firstResponse = await requestUpload(server, team.technician, file);

    const secondResponse = await requestUpload(server, team.technician, file);

    expect(secondResponse).toEqual(firstResponse);
    expect(await countCopies(computeSha256(file.content))).toEqual({
      fileCount: 1,
      partialFileCount: 0,
      rowCount: 1,
    });
  });

  it("field case: a file that is cut short is refused and not stored", async () => {
    const file = buildPdf();
    const sha256 = computeSha256(file.content);
    const truncatedFile = { ...file, content: file.content.subarray(0, 500) };

    const response = await requestUpload(server, team.technician, truncatedFile, sha256);

    expect(response).toMatchObject({ status: 422, body: { code: "checksum_mismatch" } });
    expect(await countCopies(sha256)).toEqual({ fileCount: 0, partialFileCount: 0, rowCount: 0 });
  });

  it("field case: a form that is cut short is refused", async () => {
    const form = new Response(buildForm(buildPdf()));
    const truncatedBody = (await form.arrayBuffer()).slice(0, 600);

    const response = await postBody(truncatedBody, {
      "content-type": form.headers.get("content-type")!,
    });

    expect(response).toMatchObject({ status: 400, body: { code: "incomplete_upload" } });
  });

  it("refuses a page that is declared as an image", async () => {
    const file = { content: Buffer.from("<html></html>"), contentType: "image/jpeg" };

    const response = await requestUpload(server, team.technician, file);

    expect(response).toMatchObject({ status: 422, body: { code: "content_mismatch" } });
  });

  it("refuses an empty file", async () => {
    const file = { content: Buffer.alloc(0), contentType: "image/jpeg" };

    expect((await requestUpload(server, team.technician, file)).status).toBe(422);
  });

  it.each(["text/html", "image/svg+xml"])("refuses the content type %s", async (contentType) => {
    const response = await requestUpload(server, team.technician, { ...buildPdf(), contentType });

    expect(response).toMatchObject({ status: 415, body: { code: "unsupported_media_type" } });
  });

  it("accepts a photo of exactly the limit", async () => {
    const file = buildUndecodableJpeg(LIMITS.photoBytes);

    expect((await requestUpload(server, team.technician, file)).status).toBe(200);
  });

  it("refuses a photo that is one byte over the limit", async () => {
    const file = buildUndecodableJpeg(LIMITS.photoBytes + 1);

    const response = await requestUpload(server, team.technician, file);

    expect(response).toEqual({
      status: 413,
      body: { code: "too_large", message: "The file is larger than 25 MB." },
    });
  });

  it("refuses a form without the file field", async () => {
    const response = await postBody(buildForm(buildPdf(), "attachment"));

    expect(response).toMatchObject({ status: 422, body: { code: "invalid_request" } });
  });

  it("refuses a form without a boundary", async () => {
    expect((await postBody("text", { "content-type": "multipart/form-data" })).status).toBe(422);
  });

  it("refuses a body that is not a form", async () => {
    expect((await postBody("{}", { "content-type": "application/json" })).status).toBe(422);
  });

  it("refuses a malformed sha256", async () => {
    expect((await requestUpload(server, team.technician, buildPdf(), "abc")).status).toBe(422);
  });

  it("says where orgId and sha256 belong when they are form fields", async () => {
    const file = buildPdf();
    const body = buildForm(file);
    body.set("orgId", team.orgId);
    body.set("sha256", computeSha256(file.content));
    const headers = await server.getAuthHeaders(team.technician);

    const response = await server.app.request("/media", { method: "POST", headers, body });

    expect((await response.json()).message).toBe(
      "Query parameter orgId: must be the organization's ID; " +
        "Query parameter sha256: must be the file's SHA-256, as 64 lowercase hexadecimal digits",
    );
  });

  it("names the accepted content types when the file declares none", async () => {
    const file = { ...buildPdf(), contentType: "application/octet-stream" };

    const response = await requestUpload(server, team.technician, file);

    expect(response.body.message).toContain("application/pdf");
  });

  it("refuses a signed-out caller", async () => {
    const query = `orgId=${team.orgId}&sha256=${"0".repeat(64)}`;

    expect((await server.request("POST", `/media?${query}`)).status).toBe(401);
  });

  it("refuses a member of another organization", async () => {
    const { uid } = (await insertTeam(server)).admin;

    expect((await requestUpload(server, { uid, orgId: team.orgId }, buildPdf())).status).toBe(403);
  });

  it("refuses an unknown organization", async () => {
    const uploader = { uid: team.admin.uid, orgId: randomUUID() };

    expect((await requestUpload(server, uploader, buildPdf())).status).toBe(403);
  });

  it("refuses an unenrolled member when two-factor authentication is required", async () => {
    const organization = await insertOrganization(server, { requireTotp: true });
    const member = await insertMember(server, organization.id);

    const response = await requestUpload(server, member, buildPdf());

    expect(response).toMatchObject({ status: 403, body: { code: "totp_required" } });
  });
});
