import { randomUUID } from "node:crypto";

import { describe, expect, it } from "vitest";

import { parseConfig } from "../../src/config";
import { createIdentityProviders } from "../../src/modules/identities/identityProviders";
import { buildEnvironment, createTestServer } from "../support/testServer";
import {
  buildRefusal,
  createEnrolledUser,
  createSignedInUser,
  generateEmail,
  getCaller,
  insertPasswordUser,
} from "./support/accounts";
import { createFakeIdentityProvider } from "./support/fakeIdentityProvider";

const { createCredential, settings } = await createFakeIdentityProvider();
const server = await createTestServer({
  overrides: { identityProviders: { apple: settings, google: settings, appleGrants: null } },
});

const unreachableSettings = { ...settings, keySet: () => Promise.reject(new Error("timeout")) };
const degradedServer = await createTestServer({
  environment: { LOG_LEVEL: "silent" },
  overrides: { identityProviders: { apple: null, google: unreachableSettings, appleGrants: null } },
});

type Provider = "apple" | "google";

async function signIn(provider: Provider, claims = {}, bodyOverrides = {}) {
  const body = { ...(await createCredential(provider, claims)), ...bodyOverrides };
  return server.request("POST", `/auth/${provider}`, { body });
}

async function signInAndGetUser(provider: Provider, claims = {}, bodyOverrides = {}) {
  const { accessToken } = (await signIn(provider, claims, bodyOverrides)).body;
  return (await server.request("GET", "/me", { as: await getCaller(server, accessToken) })).body;
}

async function linkIdentity(provider: Provider, user: { uid: string }, claims = {}) {
  const body = await createCredential(provider, claims);
  return server.request("POST", `/me/identities/${provider}`, { as: user, body });
}

describe.each(["apple", "google"] as const)("POST /auth/%s", (provider) => {
  it("creates an account for a new identity", async () => {
    const email = generateEmail();

    const user = await signInAndGetUser(provider, { email });

    expect(user).toMatchObject({ email, hasPassword: false, providers: [provider] });
  });

  it("identifies the user by subject when the email changes", async () => {
    const sub = randomUUID();
    const { uid } = await signInAndGetUser(provider, { sub });

    expect((await signInAndGetUser(provider, { sub, email: generateEmail() })).uid).toBe(uid);
  });

  it("creates one account for parallel first sign-ins", async () => {
    const claims = { sub: randomUUID() };

    const users = await Promise.all([1, 2, 3].map(() => signInAndGetUser(provider, claims)));

    expect(new Set(users.map(({ uid }) => uid)).size).toBe(1);
  });

  it("does not join the account that has the same email", async () => {
    const { uid, email } = await insertPasswordUser(server);

    expect((await signInAndGetUser(provider, { email })).uid).not.toBe(uid);
  });

  it("challenges an enrolled user", async () => {
    const sub = randomUUID();
    await linkIdentity(provider, await createEnrolledUser(server), { sub });

    expect((await signIn(provider, { sub })).body).toEqual({ totpChallenge: expect.any(String) });
  });

  it.each([
    ["another issuer", { iss: "https://issuer.example.com" }],
    ["another audience", { aud: "com.example.other" }],
    ["an expiry in the past", { exp: 1 }],
    ["no expiry", { exp: undefined }],
    ["no subject", { sub: undefined }],
  ])("refuses a token with %s", async (_description, claims) => {
    const response = await signIn(provider, claims);

    expect(response).toMatchObject(buildRefusal(401, "invalid_identity_token"));
  });

  it("refuses a token that another key signed", async () => {
    const credential = await (await createFakeIdentityProvider()).createCredential(provider);

    expect((await signIn(provider, {}, credential)).status).toBe(401);
  });

  it.each(["garbage", "a.b.c"])("refuses the token %j", async (identityToken) => {
    expect((await signIn(provider, {}, { identityToken })).status).toBe(401);
  });

  it("refuses a body without a token", async () => {
    expect((await signIn(provider, {}, { identityToken: undefined })).status).toBe(422);
  });
});

describe("Apple's tokens", () => {
  it("are refused with another nonce", async () => {
    expect((await signIn("apple", { nonce: "another" })).status).toBe(401);
  });

  it("may have email_verified as a string", async () => {
    const email = generateEmail();

    expect((await signInAndGetUser("apple", { email, email_verified: "true" })).email).toBe(email);
  });

  it("give the account no email when it is unverified", async () => {
    expect((await signInAndGetUser("apple", { email_verified: "false" })).email).toBe("");
  });

  it("keep the name that came with the first sign-in", async () => {
    const sub = randomUUID();
    await signIn("apple", { sub }, { displayName: "Field Technician" });

    expect((await signInAndGetUser("apple", { sub })).displayName).toBe("Field Technician");
  });
});

describe("Google's tokens", () => {
  it("may spell the issuer without a scheme", async () => {
    expect((await signIn("google", { iss: "accounts.google.com" })).status).toBe(200);
  });

  it.each([false, "false", undefined])("are refused with email_verified %j", async (value) => {
    expect((await signIn("google", { email_verified: value })).status).toBe(401);
  });
});

describe.each(["apple", "google"] as const)("POST /me/identities/%s", (provider) => {
  it("lets the identity sign in to the caller's account", async () => {
    const user = await createSignedInUser(server);
    const sub = randomUUID();

    await linkIdentity(provider, user, { sub });

    expect((await signInAndGetUser(provider, { sub })).uid).toBe(user.uid);
  });

  it("succeeds when it is repeated", async () => {
    const user = await createSignedInUser(server);
    const sub = randomUUID();
    await linkIdentity(provider, user, { sub });

    expect((await linkIdentity(provider, user, { sub })).body.providers).toEqual([provider]);
  });

  it("refuses an identity of another account", async () => {
    const sub = randomUUID();
    await signIn(provider, { sub });

    const response = await linkIdentity(provider, await createSignedInUser(server), { sub });

    expect(response).toMatchObject(buildRefusal(409, "identity_in_use"));
  });

  it("refuses a second identity of the provider", async () => {
    const user = await createSignedInUser(server);
    await linkIdentity(provider, user);

    expect((await linkIdentity(provider, user)).body.code).toBe("provider_already_linked");
  });

  it("refuses an invalid token", async () => {
    const response = await linkIdentity(provider, await createSignedInUser(server), { exp: 1 });

    expect(response).toMatchObject(buildRefusal(401, "invalid_identity_token"));
  });

  it("refuses the access token of a sign-in that has ended", async () => {
    const user = await createSignedInUser(server);
    await server.request("POST", "/auth/logout", { body: { refreshToken: user.refreshToken } });

    expect(await linkIdentity(provider, user)).toMatchObject(buildRefusal(401, "unauthorized"));
  });
});

describe("a provider that cannot be used", () => {
  it("gives 409 when it is not configured", async () => {
    const body = await createCredential("apple");

    const response = await degradedServer.request("POST", "/auth/apple", { body });

    expect(response).toMatchObject(buildRefusal(409, "provider_unavailable"));
  });

  it("gives 503 when its key set cannot be loaded", async () => {
    const body = await createCredential("google");

    expect((await degradedServer.request("POST", "/auth/google", { body })).status).toBe(503);
  });

  it("stops the start when its configuration is incomplete", () => {
    const environment = buildEnvironment("postgres://localhost/unused");
    const config = parseConfig({ ...environment, APPLE_KEY_ID: "KEY1234567" });

    expect(() => createIdentityProviders(config)).toThrow("APPLE_PRIVATE_KEY");
  });

  it("stops the start when Apple's private key is malformed", () => {
    const config = parseConfig({
      ...buildEnvironment("postgres://localhost/unused"),
      IOS_BUNDLE_ID: "com.example.torquemark",
      APPLE_TEAM_ID: "TEAM123456",
      APPLE_KEY_ID: "KEY1234567",
      APPLE_PRIVATE_KEY: "-----BEGIN PRIVATE KEY-----",
    });

    expect(() => createIdentityProviders(config)).toThrow("must be a PKCS #8 key");
  });
});
