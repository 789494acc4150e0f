import { randomUUID } from "node:crypto";

import { afterEach, describe, expect, it } from "vitest";

import { insertMember, insertOrganization, insertTeam } from "../support/builders";
import { createTestServer } from "../support/testServer";
import {
  buildRefusal,
  createEnrolledUser,
  createSignedInUser,
  dumpTable,
  generateCode,
  getCaller,
  refreshTokens,
} from "./support/accounts";
import { startFakeAppleApi } from "./support/fakeAppleApi";
import { createFakeIdentityProvider } from "./support/fakeIdentityProvider";

const { createCredential, settings } = await createFakeIdentityProvider();
const appleApi = await startFakeAppleApi();
const server = await createTestServer({
  overrides: {
    identityProviders: { apple: settings, google: null, appleGrants: appleApi.settings },
  },
});

afterEach(() => {
  appleApi.state.isAvailable = true;
});

function deleteAccount(user: { uid: string; password?: string }, code?: string) {
  return server.request("POST", "/me/delete", {
    as: user,
    body: { password: user.password, code },
  });
}

async function createSignedInAdmin(orgId: string) {
  const user = await createSignedInUser(server);
  await insertMember(server, orgId, { uid: user.uid, role: "admin" });
  return user;
}

async function signInWithApple(authorizationCode?: string, sub: string = randomUUID()) {
  const body = { ...(await createCredential("apple", { sub })), authorizationCode };
  const { accessToken } = (await server.request("POST", "/auth/apple", { body })).body;
  return getCaller(server, accessToken);
}

describe("POST /me/delete", () => {
  it("erases the account's email", async () => {
    const user = await createSignedInUser(server);

    await deleteAccount(user);

    expect(await dumpTable(server, "users")).not.toContain(user.email);
  });

  it("ends every sign-in", async () => {
    const user = await createSignedInUser(server);

    await deleteAccount(user);

    expect((await refreshTokens(server, user.refreshToken)).status).toBe(401);
  });

  it("makes the access token useless at once", async () => {
    const { orgId } = await insertTeam(server);
    const user = await createSignedInAdmin(orgId);

    await deleteAccount(user);

    expect((await server.request("GET", `/orgs/${orgId}`, { as: user })).status).toBe(401);
  });

  it("refuses a wrong password", async () => {
    const user = await createSignedInUser(server);

    const response = await deleteAccount({ ...user, password: "wrong" });

    expect(response).toMatchObject(buildRefusal(401, "invalid_credentials"));
  });

  it("refuses an empty password", async () => {
    const user = await createSignedInUser(server);

    expect((await deleteAccount({ ...user, password: "" })).status).toBe(422);
  });

  it("refuses an enrolled user without a code", async () => {
    const response = await deleteAccount(await createEnrolledUser(server));

    expect(response).toMatchObject(buildRefusal(401, "invalid_code"));
  });

  it("deletes an enrolled user who gives a code", async () => {
    const user = await createEnrolledUser(server);

    expect((await deleteAccount(user, generateCode(server, user.secret))).status).toBe(204);
  });

  it("tells the last admin of an organization with members what to do", async () => {
    const organization = await insertOrganization(server, { name: "Pump Works" });
    await insertMember(server, organization.id);

    const response = await deleteAccount(await createSignedInAdmin(organization.id));

    expect(response).toMatchObject({
      status: 409,
      body: { code: "last_admin", message: expect.stringContaining("only admin of Pump Works") },
    });
  });

  it("deletes an admin who is the only member", async () => {
    const organization = await insertOrganization(server);

    expect((await deleteAccount(await createSignedInAdmin(organization.id))).status).toBe(204);
  });

  it("keeps one of two admins who delete their accounts in parallel", async () => {
    const { id: orgId } = await insertOrganization(server);
    await insertMember(server, orgId);
    const admins = [await createSignedInAdmin(orgId), await createSignedInAdmin(orgId)];

    const responses = await Promise.all(admins.map((admin) => deleteAccount(admin)));

    expect(responses.map(({ status }) => status).sort()).toEqual([204, 409]);
  });
});

describe("the Apple grant", () => {
  it("is revoked with the account", async () => {
    const user = await signInWithApple("first-code");

    await deleteAccount(user);

    expect(appleApi.state.revokedTokens).toContain("refresh-for-first-code");
  });

  it("survives a later sign-in without an authorization code", async () => {
    const sub = randomUUID();
    await signInWithApple("second-code", sub);

    await deleteAccount(await signInWithApple(undefined, sub));

    expect(appleApi.state.revokedTokens).toContain("refresh-for-second-code");
  });

  it("is stored encrypted", async () => {
    await signInWithApple("third-code");

    expect(await dumpTable(server, "identities")).not.toContain("third-code");
  });

  it("does not block the sign-in when Apple's API is down", async () => {
    appleApi.state.isAvailable = false;

    expect(await signInWithApple("fourth-code")).toHaveProperty("uid");
  });

  it("does not block the deletion when Apple's API is down", async () => {
    const user = await signInWithApple("fifth-code");
    appleApi.state.isAvailable = false;

    expect((await deleteAccount(user)).status).toBe(204);
  });
});
