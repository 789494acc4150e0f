import { randomUUID } from "node:crypto";

import { describe, expect, it } from "vitest";

import { insertMedia, insertOrganization, insertTeam, insertUser } from "../support/builders";
import { createTestServer } from "../support/testServer";
import { buildRefusal } from "./support/accounts";

const server = await createTestServer();

function updateSettings(admin: { orgId: string; uid: string }, body: object) {
  return server.request("PATCH", `/orgs/${admin.orgId}`, { as: admin, body });
}

describe("GET /orgs/{org}", () => {
  it("shows the organization to any member", async () => {
    const { orgId, technician } = await insertTeam(server);

    const response = await server.request("GET", `/orgs/${orgId}`, { as: technician });

    expect(response.body).toMatchObject({ id: orgId, name: "Test Services", logoPath: null });
  });

  it("refuses an unknown organization", async () => {
    const options = { as: await insertUser(server) };

    expect((await server.request("GET", `/orgs/${randomUUID()}`, options)).status).toBe(403);
  });
});

describe("PATCH /orgs/{org}", () => {
  it("changes the name", async () => {
    const { admin } = await insertTeam(server);

    expect((await updateSettings(admin, { name: "Pump Works" })).body.name).toBe("Pump Works");
  });

  it("blocks unenrolled members once two-factor is required", async () => {
    const { orgId, admin, technician } = await insertTeam(server);

    await updateSettings(admin, { requireTotp: true });

    const response = await server.request("GET", `/orgs/${orgId}`, { as: technician });
    expect(response).toMatchObject(buildRefusal(403, "totp_required"));
  });

  it("sets an uploaded image as the logo", async () => {
    const { orgId, admin } = await insertTeam(server);
    const { path } = await insertMedia(server, orgId);

    expect((await updateSettings(admin, { logoPath: path })).body.logoPath).toBe(path);
  });

  it("removes the logo", async () => {
    const { orgId, admin } = await insertTeam(server);
    await updateSettings(admin, { logoPath: (await insertMedia(server, orgId)).path });

    expect((await updateSettings(admin, { logoPath: null })).body.logoPath).toBeNull();
  });

  it("refuses a logo that was not uploaded", async () => {
    const { orgId, admin } = await insertTeam(server);

    const response = await updateSettings(admin, { logoPath: `${orgId}/${"0".repeat(64)}.png` });

    expect(response).toMatchObject(buildRefusal(422, "media_missing"));
  });

  it("refuses a logo that is not an image", async () => {
    const { orgId, admin } = await insertTeam(server);
    const { path } = await insertMedia(server, orgId, { contentType: "application/pdf" });

    expect((await updateSettings(admin, { logoPath: path })).status).toBe(422);
  });

  it("refuses another organization's image", async () => {
    const { admin } = await insertTeam(server);
    const { path } = await insertMedia(server, (await insertOrganization(server)).id);

    expect((await updateSettings(admin, { logoPath: path })).status).toBe(403);
  });

  it("refuses a misspelled setting", async () => {
    const { admin } = await insertTeam(server);

    expect((await updateSettings(admin, { requireTOTP: true })).status).toBe(422);
  });
});
