import { describe, expect, it } from "vitest";

import { insertMember, insertOrganization } from "../support/builders";
import { createTestServer } from "../support/testServer";
import {
  buildRefusal,
  createEnrolledUser,
  createSignedInUser,
  dumpTable,
  enrollTotp,
  generateCode,
  logIn,
  logInWithCode,
  refreshTokens,
  WRONG_CODE,
} from "./support/accounts";

const server = await createTestServer();

function postTotp(action: "enroll" | "confirm" | "remove", user: { uid: string }, code?: string) {
  return server.request("POST", `/auth/totp/${action}`, { as: user, body: { code } });
}

async function joinRequiringOrganization(uid: string) {
  const organization = await insertOrganization(server, { requireTotp: true });
  await insertMember(server, organization.id, { uid });
  return organization.id;
}

it("acceptance 12: refuses the organization's data until the member has enrolled", async () => {
  const user = await createSignedInUser(server);
  const orgId = await joinRequiringOrganization(user.uid);

  const beforeEnrollment = await server.request("GET", `/orgs/${orgId}/changes`, { as: user });
  await enrollTotp(server, user);
  const afterEnrollment = await server.request("GET", `/orgs/${orgId}/changes`, { as: user });

  expect(beforeEnrollment).toMatchObject(buildRefusal(403, "totp_required"));
  expect(afterEnrollment.status).toBe(200);
});

describe("POST /auth/totp/enroll", () => {
  it("returns an otpauth URI that holds the secret", async () => {
    const { otpauthUri, secret } = (await postTotp("enroll", await createSignedInUser(server)))
      .body;

    expect(otpauthUri).toMatch(new RegExp(`^otpauth://totp/Torquemark:.*secret=${secret}&`));
  });

  it("leaves two-factor off until it is confirmed", async () => {
    const user = await createSignedInUser(server);

    await postTotp("enroll", user);

    expect((await logIn(server, user)).body).toHaveProperty("accessToken");
  });

  it.each([undefined, WRONG_CODE])("refuses a replacement with the code %s", async (code) => {
    const response = await postTotp("enroll", await createEnrolledUser(server), code);

    expect(response).toMatchObject(buildRefusal(401, "invalid_code"));
  });

  it("keeps the old authenticator until its replacement is confirmed", async () => {
    const user = await createEnrolledUser(server);

    await postTotp("enroll", user, user.recoveryCodes[0]);

    expect((await logInWithCode(server, user, generateCode(server, user.secret))).status).toBe(200);
  });

  it("refuses the access token of a sign-in that has ended", async () => {
    const user = await createSignedInUser(server);
    await server.request("POST", "/auth/logout", { body: { refreshToken: user.refreshToken } });

    expect(await postTotp("enroll", user)).toMatchObject(buildRefusal(401, "unauthorized"));
  });

  it("refuses a blank code", async () => {
    expect((await postTotp("enroll", await createSignedInUser(server), "")).status).toBe(422);
  });
});

describe("POST /auth/totp/confirm", () => {
  it("returns 10 different recovery codes", async () => {
    const { recoveryCodes } = await createEnrolledUser(server);

    expect(new Set(recoveryCodes).size).toBe(10);
  });

  it("stores neither the secret nor a recovery code in plain text", async () => {
    const { secret, recoveryCodes } = await createEnrolledUser(server);

    const storedText = await dumpTable(server, "authenticators");

    expect(storedText).not.toContain(secret);
    expect(storedText).not.toContain(recoveryCodes[0]);
  });

  it("uses up the confirming code", async () => {
    const user = await createSignedInUser(server);
    const code = generateCode(server, (await postTotp("enroll", user)).body.secret);
    await postTotp("confirm", user, code);

    expect((await logInWithCode(server, user, code)).body.code).toBe("invalid_code");
  });

  it("ends the sign-ins that never passed the second factor", async () => {
    const user = await createSignedInUser(server);
    const otherTokens = (await logIn(server, user)).body;

    await enrollTotp(server, user);

    expect((await refreshTokens(server, otherTokens.refreshToken)).status).toBe(401);
  });

  it("retires the replaced authenticator's recovery codes", async () => {
    const user = await createEnrolledUser(server);
    const { secret } = (await postTotp("enroll", user, generateCode(server, user.secret))).body;

    await postTotp("confirm", user, generateCode(server, secret));

    expect((await logInWithCode(server, user, user.recoveryCodes[0])).body.code).toBe(
      "invalid_code",
    );
  });

  it("refuses a wrong code", async () => {
    const user = await createSignedInUser(server);
    await postTotp("enroll", user);

    const response = await postTotp("confirm", user, WRONG_CODE);

    expect(response).toMatchObject(buildRefusal(401, "invalid_code"));
  });

  it("refuses when no enrollment was started", async () => {
    const response = await postTotp("confirm", await createSignedInUser(server), "123456");

    expect(response).toMatchObject(buildRefusal(409, "enrollment_not_started"));
  });

  it("refuses a missing code", async () => {
    expect((await postTotp("confirm", await createSignedInUser(server))).status).toBe(422);
  });
});

describe("POST /auth/totp/remove", () => {
  it("turns two-factor off", async () => {
    const user = await createEnrolledUser(server);

    await postTotp("remove", user, generateCode(server, user.secret));

    expect((await logIn(server, user)).body).toHaveProperty("accessToken");
  });

  it("refuses a wrong code", async () => {
    const response = await postTotp("remove", await createEnrolledUser(server), WRONG_CODE);

    expect(response).toMatchObject(buildRefusal(401, "invalid_code"));
  });

  it("refuses while an organization requires two-factor", async () => {
    const user = await createEnrolledUser(server);
    await joinRequiringOrganization(user.uid);

    const response = await postTotp("remove", user, generateCode(server, user.secret));

    expect(response).toMatchObject(buildRefusal(409, "totp_mandatory"));
  });

  it("refuses a missing code", async () => {
    expect((await postTotp("remove", await createEnrolledUser(server))).status).toBe(422);
  });
});
