import { eq } from "drizzle-orm";
import { describe, expect, it } from "vitest";

import { organizations } from "../../src/database/schema/organizations";
import {
  insertAsset,
  insertGroup,
  insertMember,
  insertTeam,
  insertWorkOrder,
} from "../support/builders";
import { insertEvidenceRow } from "../support/evidenceRows";
import {
  buildJpeg,
  buildPdf,
  buildVideo,
  createTemporaryDirectory,
  uploadFile,
} from "../support/mediaFiles";
import { createTestServer } from "../support/testServer";

const server = await createTestServer({
  environment: { MEDIA_DIRECTORY: await createTemporaryDirectory() },
});
const team = await insertTeam(server);
const uploader = await insertMember(server, team.orgId);

async function uploadPhoto() {
  return uploadFile(server, uploader, await buildJpeg());
}

async function uploadEvidence(
  orderOverrides: Parameters<typeof insertWorkOrder>[2],
  evidenceOverrides: Parameters<typeof insertEvidenceRow>[3] = {},
) {
  const remotePath = await uploadPhoto();
  const workOrder = await insertWorkOrder(server, team, orderOverrides);
  await insertEvidenceRow(server, workOrder, remotePath, evidenceOverrides);
  return remotePath;
}

async function getStatus(remotePath: string, as?: { uid: string }) {
  return (await server.request("GET", `/media/${remotePath}`, { as })).status;
}

describe("a file that no record uses", () => {
  it("is readable by its uploader", async () => {
    expect(await getStatus(await uploadPhoto(), uploader)).toBe(200);
  });

  it("is readable by a manager", async () => {
    expect(await getStatus(await uploadPhoto(), team.manager)).toBe(200);
  });

  it("is forbidden to another technician", async () => {
    expect(await getStatus(await uploadPhoto(), team.technician)).toBe(403);
  });

  it("has a thumbnail that is forbidden to another technician", async () => {
    expect(await getStatus(`${await uploadPhoto()}?size=thumbnail`, team.technician)).toBe(403);
  });

  it("is forbidden to another organization's admin", async () => {
    expect(await getStatus(await uploadPhoto(), (await insertTeam(server)).admin)).toBe(403);
  });

  it("needs a sign-in", async () => {
    expect(await getStatus(await uploadPhoto())).toBe(401);
  });
});

describe("a technician who did not upload the file", () => {
  it("reads an asset's photo", async () => {
    const photoPath = await uploadPhoto();
    await insertAsset(server, team.orgId, { photoPath });

    expect(await getStatus(photoPath, team.technician)).toBe(200);
  });

  it("reads the organization's logo", async () => {
    const logoPath = await uploadPhoto();
    await server.db.update(organizations).set({ logoPath }).where(eq(organizations.id, team.orgId));

    expect(await getStatus(logoPath, team.technician)).toBe(200);
  });

  it("reads the evidence of their own order", async () => {
    const remotePath = await uploadEvidence({ assigneeUid: team.technician.uid });

    expect(await getStatus(remotePath, team.technician)).toBe(200);
  });

  it("reads the evidence of their group's order", async () => {
    const group = await insertGroup(server, team.orgId);
    const groupMember = await insertMember(server, team.orgId, { groupIds: [group.id] });
    const remotePath = await uploadEvidence({ assigneeUid: null, groupId: group.id });

    expect(await getStatus(remotePath, groupMember)).toBe(200);
  });

  it("reads the evidence of another technician's completed order", async () => {
    const remotePath = await uploadEvidence({ assigneeUid: uploader.uid, status: "completed" });

    expect(await getStatus(remotePath, team.technician)).toBe(200);
  });

  it("reads the poster of a video of their own order", async () => {
    const [posterPath, workOrder] = [await uploadPhoto(), await insertWorkOrder(server, team)];
    const videoPath = await uploadFile(server, uploader, buildVideo());
    await insertEvidenceRow(server, workOrder, videoPath, { mediaType: "video", posterPath });

    expect(await getStatus(posterPath, team.technician)).toBe(200);
  });

  it("reads the report of a completed order", async () => {
    const reportPath = await uploadFile(server, uploader, buildPdf());
    await insertWorkOrder(server, team, { status: "completed", assigneeUid: null, reportPath });

    expect(await getStatus(reportPath, team.technician)).toBe(200);
  });

  it("cannot read the evidence of another technician's active order", async () => {
    const remotePath = await uploadEvidence({ assigneeUid: uploader.uid });

    expect(await getStatus(remotePath, team.technician)).toBe(403);
  });

  it("cannot read deleted evidence", async () => {
    const remotePath = await uploadEvidence({}, { deletedAt: new Date().toISOString() });

    expect(await getStatus(remotePath, team.technician)).toBe(403);
  });
});

describe("a file name that names no upload", () => {
  it.each([`${"0".repeat(64)}.jpg`, "notes.txt", "..%2F.partial", "%00"])(
    "answers 403 for %s",
    async (fileName) => {
      expect(await getStatus(`${team.orgId}/${fileName}`, team.manager)).toBe(403);
    },
  );
});
