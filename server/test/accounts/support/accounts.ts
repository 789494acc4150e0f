import { randomUUID } from "node:crypto";

import { TOTP } from "otpauth";

import { hashPassword } from "../../../src/modules/auth/passwords";
import { insertUser } from "../../support/builders";
import type { TestServer } from "../../support/testServer";

export const MINUTE_MS = 60_000;
export const DAY_MS = 24 * 60 * MINUTE_MS;

export const WRONG_CODE = "AAAA-AAAA-AAAA-AAAA";

const TOTP_STEP_MS = 30_000;

export function generateEmail() {
  return `${randomUUID()}@example.com`;
}

export function generatePassword() {
  return randomUUID();
}

export async function insertPasswordUser(
  server: TestServer,
  password: string = generatePassword(),
) {
  const { uid, email } = await insertUser(server, { passwordHash: await hashPassword(password) });
  return { uid, email, password };
}

export function logIn(
  server: TestServer,
  { email, password }: { email: string; password: string },
) {
  return server.request("POST", "/auth/login", { body: { email, password } });
}

export async function logInWithCode(
  server: TestServer,
  user: { email: string; password: string },
  code: string,
) {
  const { totpChallenge } = (await logIn(server, user)).body;
  return server.request("POST", "/auth/totp/verify", { body: { totpChallenge, code } });
}

export function refreshTokens(server: TestServer, refreshToken: string) {
  return server.request("POST", "/auth/refresh", { body: { refreshToken } });
}

/** Returns the subject of a real sign-in, to pass as a request's `as`. */
export async function getCaller(server: TestServer, accessToken: string) {
  const { uid, sessionId } = (await server.dependencies.accessTokens.verify(accessToken))!;
  return { uid, sessionId };
}

export async function createSignedInUser(server: TestServer) {
  const user = await insertPasswordUser(server);
  const { accessToken, refreshToken } = (await logIn(server, user)).body;
  return { ...user, ...(await getCaller(server, accessToken)), refreshToken };
}

export function generateCode(server: TestServer, secret: string) {
  return new TOTP({ secret }).generate({ timestamp: server.dependencies.clock().getTime() });
}

/** Moves the clock one step on afterwards, so that `generateCode` gives an unused code. */
export async function enrollTotp(server: TestServer, caller: { uid: string; sessionId: string }) {
  const { secret } = (await server.request("POST", "/auth/totp/enroll", { as: caller })).body;
  const body = { code: generateCode(server, secret) };
  const confirmation = await server.request("POST", "/auth/totp/confirm", { as: caller, body });
  server.advanceClock(TOTP_STEP_MS);
  return { secret, recoveryCodes: confirmation.body.recoveryCodes };
}

export async function createEnrolledUser(server: TestServer) {
  const user = await createSignedInUser(server);
  return { ...user, ...(await enrollTotp(server, user)) };
}

/** The shape of a refusal, for `toMatchObject`. */
export function buildRefusal(status: number, code: string) {
  return { status, body: { code } };
}

/** Returns every row of a table as text, to check what it does not hold. */
export async function dumpTable(server: TestServer, tableName: string) {
  return JSON.stringify((await server.dependencies.pool.query(`table ${tableName}`)).rows);
}
