import { describe, expect, it } from "vitest";

import { createTestServer } from "../support/testServer";
import {
  buildRefusal,
  createSignedInUser,
  DAY_MS,
  dumpTable,
  getCaller,
  logIn,
  refreshTokens,
} from "./support/accounts";

const server = await createTestServer();

async function rotateToken(refreshToken: string): Promise<string> {
  return (await refreshTokens(server, refreshToken)).body.refreshToken;
}

function logOut(refreshToken: string) {
  return server.request("POST", "/auth/logout", { body: { refreshToken } });
}

describe("POST /auth/refresh", () => {
  it("returns an access token of the same sign-in", async () => {
    const { uid, sessionId, refreshToken } = await createSignedInUser(server);

    const { accessToken } = (await refreshTokens(server, refreshToken)).body;

    expect(await getCaller(server, accessToken)).toEqual({ uid, sessionId });
  });

  it("rotates the refresh token", async () => {
    const { refreshToken } = await createSignedInUser(server);

    expect((await refreshTokens(server, refreshToken)).body).toEqual({
      accessToken: expect.any(String),
      refreshToken: expect.not.stringContaining(refreshToken),
    });
  });

  it("accepts the previous token again after lost responses", async () => {
    const { refreshToken } = await createSignedInUser(server);
    await rotateToken(refreshToken);
    await rotateToken(refreshToken);

    const receivedToken = await rotateToken(refreshToken);

    expect((await refreshTokens(server, receivedToken)).status).toBe(200);
  });

  it("refuses a successor that a retry replaced", async () => {
    const { refreshToken } = await createSignedInUser(server);
    const replacedToken = await rotateToken(refreshToken);
    await rotateToken(refreshToken);

    expect((await refreshTokens(server, replacedToken)).status).toBe(401);
  });

  it("ends the sign-in when an older token is reused", async () => {
    const { refreshToken: oldestToken } = await createSignedInUser(server);
    const currentToken = await rotateToken(await rotateToken(oldestToken));

    await refreshTokens(server, oldestToken);

    expect((await refreshTokens(server, currentToken)).status).toBe(401);
  });

  it("refuses a token after 90 idle days", async () => {
    const { refreshToken } = await createSignedInUser(server);
    server.advanceClock(90 * DAY_MS);

    expect((await refreshTokens(server, refreshToken)).status).toBe(401);
  });

  it("counts the idle days from the last refresh", async () => {
    const { refreshToken } = await createSignedInUser(server);
    server.advanceClock(89 * DAY_MS);
    const nextToken = await rotateToken(refreshToken);
    server.advanceClock(89 * DAY_MS);

    expect((await refreshTokens(server, nextToken)).status).toBe(200);
  });

  it("refuses an unknown token", async () => {
    expect(await refreshTokens(server, "unknown")).toMatchObject(buildRefusal(401, "unauthorized"));
  });

  it("refuses an empty token", async () => {
    expect((await refreshTokens(server, "")).status).toBe(422);
  });

  it.each(["sessions", "refresh_tokens"])("stores no plain token in %s", async (tableName) => {
    const { refreshToken } = await createSignedInUser(server);

    expect(await dumpTable(server, tableName)).not.toContain(refreshToken);
  });
});

describe("POST /auth/logout", () => {
  it("ends the sign-in", async () => {
    const { refreshToken } = await createSignedInUser(server);

    await logOut(refreshToken);

    expect((await refreshTokens(server, refreshToken)).status).toBe(401);
  });

  it("leaves the user's other sign-ins", async () => {
    const user = await createSignedInUser(server);
    const otherTokens = (await logIn(server, user)).body;

    await logOut(user.refreshToken);

    expect((await refreshTokens(server, otherTokens.refreshToken)).status).toBe(200);
  });

  it("succeeds for an unknown token", async () => {
    expect((await logOut("unknown")).status).toBe(204);
  });

  it("refuses an empty token", async () => {
    expect((await logOut("")).status).toBe(422);
  });
});
