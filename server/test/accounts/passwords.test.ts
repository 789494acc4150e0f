import { describe, expect, it } from "vitest";

import { parsePasswordResetCode } from "@domain/accountLinks";

import { RATE_LIMIT_RULES } from "../../src/modules/auth/rateLimits";
import { insertUser } from "../support/builders";
import { createTestServer } from "../support/testServer";
import {
  buildRefusal,
  createEnrolledUser,
  createSignedInUser,
  dumpTable,
  generateEmail,
  generatePassword,
  getCaller,
  insertPasswordUser,
  logIn,
  MINUTE_MS,
  refreshTokens,
} from "./support/accounts";
import { createFakeIdentityProvider } from "./support/fakeIdentityProvider";
import { getLink, startSmtpInbox } from "./support/smtpInbox";

const inbox = await startSmtpInbox();
const { createCredential, settings } = await createFakeIdentityProvider();
const server = await createTestServer({
  environment: { SMTP_URL: inbox.url },
  overrides: { identityProviders: { apple: settings, google: settings, appleGrants: null } },
});
const serverWithoutMail = await createTestServer();

function requestReset(email: string, target = server) {
  return target.request("POST", "/auth/password/forgot", { body: { email } });
}

async function receiveResetCode(email: string) {
  await requestReset(email);
  return parsePasswordResetCode(getLink(await inbox.takeMessage(email)));
}

function resetPassword(code: string | null, password: string = generatePassword()) {
  return server.request("POST", "/auth/password/reset", { body: { code, password } });
}

function changePassword(
  user: { uid: string; password: string },
  newPassword: string = generatePassword(),
) {
  const body = { currentPassword: user.password, newPassword };
  return server.request("POST", "/me/password", { as: user, body });
}

describe("POST /auth/password/forgot", () => {
  it("emails an https link to the server's page", async () => {
    const { email } = await insertPasswordUser(server);

    await requestReset(email);

    expect(getLink(await inbox.takeMessage(email))).toMatch(
      /^https:\/\/torquemark\.example\.com\/link\/reset-password\?code=/,
    );
  });

  it("succeeds for an email without an account", async () => {
    expect((await requestReset(generateEmail())).status).toBe(204);
  });

  it("creates no code for an account without a password", async () => {
    const user = await insertUser(server);

    await requestReset(user.email);

    expect(await dumpTable(server, "one_time_tokens")).not.toContain(user.uid);
  });

  it("limits the requests for one email", async () => {
    const email = generateEmail();
    for (let count = 0; count < RATE_LIMIT_RULES.resetEmailsByEmail.points; count++) {
      await requestReset(email);
    }

    expect((await requestReset(email)).status).toBe(429);
  });

  it("refuses a malformed email", async () => {
    expect((await requestReset("no-at-sign")).status).toBe(422);
  });

  it("says so when the server sends no email", async () => {
    const response = await requestReset(generateEmail(), serverWithoutMail);

    expect(response).toMatchObject(buildRefusal(503, "mail_unavailable"));
  });
});

describe("POST /auth/password/reset", () => {
  it("sets the password", async () => {
    const { email } = await insertPasswordUser(server);
    const password = generatePassword();

    await resetPassword(await receiveResetCode(email), password);

    expect((await logIn(server, { email, password })).status).toBe(200);
  });

  it("signs the user in", async () => {
    const user = await insertPasswordUser(server);

    const { accessToken } = (await resetPassword(await receiveResetCode(user.email))).body;

    expect((await getCaller(server, accessToken)).uid).toBe(user.uid);
  });

  it("challenges an enrolled user", async () => {
    const { email } = await createEnrolledUser(server);

    const response = await resetPassword(await receiveResetCode(email));

    expect(response.body).toEqual({ totpChallenge: expect.any(String) });
  });

  it("ends earlier sign-ins", async () => {
    const user = await createSignedInUser(server);

    await resetPassword(await receiveResetCode(user.email));

    expect((await refreshTokens(server, user.refreshToken)).status).toBe(401);
  });

  it("unlinks a provider, which someone with the old password may have linked", async () => {
    const user = await createSignedInUser(server);
    const body = await createCredential("google");
    await server.request("POST", "/me/identities/google", { as: user, body });

    await resetPassword(await receiveResetCode(user.email));

    const { accessToken } = (await server.request("POST", "/auth/google", { body })).body;
    expect((await getCaller(server, accessToken)).uid).not.toBe(user.uid);
  });

  it("accepts a code once", async () => {
    const code = await receiveResetCode((await insertPasswordUser(server)).email);

    const responses = await Promise.all([resetPassword(code), resetPassword(code)]);

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 422]);
  });

  it("refuses a code after an hour", async () => {
    const code = await receiveResetCode((await insertPasswordUser(server)).email);
    server.advanceClock(60 * MINUTE_MS);

    expect(await resetPassword(code)).toMatchObject(buildRefusal(422, "invalid_reset_code"));
  });

  it("refuses a two-factor challenge as the code", async () => {
    const { totpChallenge } = (await logIn(server, await createEnrolledUser(server))).body;

    expect((await resetPassword(totpChallenge)).body.code).toBe("invalid_reset_code");
  });

  it("keeps the code when the password is too short", async () => {
    const code = await receiveResetCode((await insertPasswordUser(server)).email);

    const responses = [await resetPassword(code, "short"), await resetPassword(code)];

    expect(responses.map(({ status }) => status)).toEqual([422, 200]);
  });
});

describe("POST /me/password", () => {
  it("changes the password", async () => {
    const user = await createSignedInUser(server);
    const password = generatePassword();

    await changePassword(user, password);

    expect((await logIn(server, { ...user, password })).status).toBe(200);
  });

  it("ends the other sign-ins", async () => {
    const user = await createSignedInUser(server);
    const otherTokens = (await logIn(server, user)).body;

    await changePassword(user);

    expect((await refreshTokens(server, otherTokens.refreshToken)).status).toBe(401);
  });

  it("keeps the caller's sign-in", async () => {
    const user = await createSignedInUser(server);

    await changePassword(user);

    expect((await refreshTokens(server, user.refreshToken)).status).toBe(200);
  });

  it("cancels an open password reset", async () => {
    const user = await createSignedInUser(server);
    const code = await receiveResetCode(user.email);

    await changePassword(user);

    expect((await resetPassword(code)).status).toBe(422);
  });

  it("refuses a wrong current password", async () => {
    const user = await createSignedInUser(server);

    const response = await changePassword({ ...user, password: "wrong" });

    expect(response).toMatchObject(buildRefusal(401, "invalid_credentials"));
  });

  it("refuses a short new password", async () => {
    expect((await changePassword(await createSignedInUser(server), "short")).status).toBe(422);
  });

  it("refuses an account without a password", async () => {
    const { uid } = await insertUser(server);

    const response = await changePassword({ uid, password: generatePassword() });

    expect(response).toMatchObject(buildRefusal(409, "no_password"));
  });
});
