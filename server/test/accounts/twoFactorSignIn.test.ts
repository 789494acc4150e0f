import { describe, expect, it } from "vitest";

import { RATE_LIMIT_RULES } from "../../src/modules/auth/rateLimits";
import { createTestServer } from "../support/testServer";
import {
  buildRefusal,
  createEnrolledUser,
  generateCode,
  getCaller,
  logIn,
  logInWithCode,
  MINUTE_MS,
  WRONG_CODE,
} from "./support/accounts";

const server = await createTestServer();

const ATTEMPT_LIMIT = RATE_LIMIT_RULES.codeAttemptsByUser.points;

function verifyCode(totpChallenge: string, code: string) {
  return server.request("POST", "/auth/totp/verify", { body: { totpChallenge, code } });
}

describe("signing in with two-factor", () => {
  it("answers the password with a challenge and no tokens", async () => {
    const response = await logIn(server, await createEnrolledUser(server));

    expect(response.body).toEqual({ totpChallenge: expect.any(String) });
  });

  it("returns tokens for a current code", async () => {
    const user = await createEnrolledUser(server);

    const { accessToken } = (await logInWithCode(server, user, generateCode(server, user.secret)))
      .body;

    expect((await getCaller(server, accessToken)).uid).toBe(user.uid);
  });

  it("ignores spaces in a code", async () => {
    const user = await createEnrolledUser(server);
    const code = generateCode(server, user.secret);

    expect((await logInWithCode(server, user, `${code.slice(0, 3)} ${code.slice(3)}`)).status).toBe(
      200,
    );
  });

  it("refuses a stale code", async () => {
    const user = await createEnrolledUser(server);
    const code = generateCode(server, user.secret);
    server.advanceClock(2 * MINUTE_MS);

    expect(await logInWithCode(server, user, code)).toMatchObject(
      buildRefusal(401, "invalid_code"),
    );
  });

  it("accepts a code once, also in parallel", async () => {
    const user = await createEnrolledUser(server);
    const code = generateCode(server, user.secret);

    const responses = await Promise.all([
      logInWithCode(server, user, code),
      logInWithCode(server, user, code),
    ]);

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 401]);
  });

  it("accepts a recovery code in lowercase without hyphens", async () => {
    const user = await createEnrolledUser(server);

    const code = user.recoveryCodes[0].toLowerCase().replaceAll("-", "");

    expect((await logInWithCode(server, user, code)).status).toBe(200);
  });

  it("accepts a recovery code once", async () => {
    const user = await createEnrolledUser(server);
    await logInWithCode(server, user, user.recoveryCodes[0]);

    expect((await logInWithCode(server, user, user.recoveryCodes[0])).body.code).toBe(
      "invalid_code",
    );
  });

  it("keeps the challenge after a wrong code", async () => {
    const user = await createEnrolledUser(server);
    const { totpChallenge } = (await logIn(server, user)).body;
    await verifyCode(totpChallenge, WRONG_CODE);

    expect((await verifyCode(totpChallenge, user.recoveryCodes[0])).status).toBe(200);
  });

  it("accepts a challenge once", async () => {
    const user = await createEnrolledUser(server);
    const { totpChallenge } = (await logIn(server, user)).body;
    await verifyCode(totpChallenge, user.recoveryCodes[0]);

    const response = await verifyCode(totpChallenge, user.recoveryCodes[1]);

    expect(response).toMatchObject(buildRefusal(401, "challenge_expired"));
  });

  it("refuses a challenge after 10 minutes", async () => {
    const user = await createEnrolledUser(server);
    const { totpChallenge } = (await logIn(server, user)).body;
    server.advanceClock(10 * MINUTE_MS);

    const response = await verifyCode(totpChallenge, generateCode(server, user.secret));

    expect(response).toMatchObject(buildRefusal(401, "challenge_expired"));
  });

  it("limits wrong codes across challenges", async () => {
    const user = await createEnrolledUser(server);
    for (let attempt = 0; attempt < ATTEMPT_LIMIT; attempt++)
      await logInWithCode(server, user, WRONG_CODE);

    expect((await logInWithCode(server, user, generateCode(server, user.secret))).status).toBe(429);
  });

  it("does not take a challenge as an access token", async () => {
    const { totpChallenge } = (await logIn(server, await createEnrolledUser(server))).body;

    const headers = { authorization: `Bearer ${totpChallenge}` };

    expect((await server.request("GET", "/me", { headers })).status).toBe(401);
  });

  it("refuses a blank code", async () => {
    expect((await verifyCode("challenge", " ")).status).toBe(422);
  });
});
