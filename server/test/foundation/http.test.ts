import { randomBytes, randomUUID } from "node:crypto";

import { DrizzleQueryError } from "drizzle-orm";
import { describe, expect, it } from "vitest";

import { LIMITS } from "@domain/limits";

import { systemClock } from "../../src/clock";
import { ACCESS_TOKEN_LIFETIME_SECONDS, createAccessTokens } from "../../src/http/accessTokens";
import { createLogger } from "../../src/logger";
import { insertTeam } from "../support/builders";
import { createTestServer } from "../support/testServer";

const PANEL_ORIGIN = "https://panel.example.com";

const logLines: string[] = [];
const logger = createLogger("info", { write: (line) => logLines.push(line) });
const server = await createTestServer({
  environment: { CORS_ORIGINS: PANEL_ORIGIN },
  overrides: { logger },
});
const team = await insertTeam(server);
const changesPath = `/orgs/${team.orgId}/changes`;

async function postBatchText(body: string, headers = {}) {
  const response = await server.app.request(`/orgs/${team.orgId}/batch`, {
    method: "POST",
    body,
    headers: {
      "content-type": "application/json",
      ...(await server.getAuthHeaders(team.manager)),
      ...headers,
    },
  });
  return { status: response.status, body: await response.json() };
}

it("reports health", async () => {
  expect(await server.request("GET", "/health")).toMatchObject({
    status: 200,
    body: { status: "ok" },
  });
});

it("serves its OpenAPI document", async () => {
  const response = await server.request("GET", "/openapi.json");

  expect(response.body.paths).toHaveProperty(["/orgs/{org}/changes", "get"]);
});

describe("an error has a code and a message", () => {
  const buildError = (status: number, code: string) => ({
    status,
    body: { code, message: expect.any(String) },
  });

  it("for an unknown path", async () => {
    expect(await server.request("GET", "/unknown")).toMatchObject(buildError(404, "not_found"));
  });

  it("for malformed JSON", async () => {
    expect(await postBatchText("{")).toEqual(buildError(400, "invalid_json"));
  });

  it("for a body that fails its schema", async () => {
    expect(await postBatchText("null")).toEqual(buildError(422, "invalid_request"));
  });

  it("for another content type", async () => {
    const response = await postBatchText("{}", { "content-type": "text/plain" });

    expect(response).toEqual(buildError(415, "unsupported_media_type"));
  });

  it("for a declared length over the limit", async () => {
    const response = await postBatchText("{}", { "content-length": `${LIMITS.jsonBodyBytes + 1}` });

    expect(response).toEqual(buildError(413, "too_large"));
  });

  it("for a body of unknown length over the limit", async () => {
    const response = await postBatchText(" ".repeat(LIMITS.jsonBodyBytes + 1));

    expect(response).toEqual(buildError(413, "too_large"));
  });
});

it("names the content type to send in place of a form", async () => {
  const headers = { "content-type": "application/x-www-form-urlencoded" };

  expect((await postBatchText("{}", headers)).body.message).toContain("application/json");
});

describe("an access token", () => {
  it("is refused after its lifetime, also when it was accepted before", async () => {
    const headers = await server.getAuthHeaders(team.manager);
    await server.request("GET", changesPath, { headers });
    server.advanceClock(ACCESS_TOKEN_LIFETIME_SECONDS * 1000);

    const response = await server.request("GET", changesPath, { headers });

    expect(response).toMatchObject({ status: 401, body: { code: "unauthorized" } });
  });

  it("is refused when another secret signed it", async () => {
    const otherTokens = createAccessTokens(randomBytes(32).toString("hex"), systemClock);
    const token = await otherTokens.sign({ uid: team.manager.uid, sessionId: randomUUID() });

    const response = await server.request("GET", changesPath, {
      headers: { authorization: `Bearer ${token}` },
    });

    expect(response.status).toBe(401);
  });

  it("is refused when its account no longer exists", async () => {
    const response = await server.request("GET", changesPath, { as: { uid: randomUUID() } });

    expect(response.status).toBe(401);
  });
});

it.each([
  [PANEL_ORIGIN, PANEL_ORIGIN],
  ["https://other.example.com", null],
])(
  "answers the origin %s with the allowed origin %s, also on an error",
  async (origin, expected) => {
    const response = await server.request("GET", changesPath, { headers: { origin } });

    expect(response.headers.get("access-control-allow-origin")).toBe(expected);
  },
);

describe("the log", () => {
  it.each(["/r/TOKEN", "/r/TOKEN/unknown", "/link/invitation?code=TOKEN"])(
    "omits the token of %s",
    async (path) => {
      const token = randomBytes(16).toString("hex");
      logLines.length = 0;

      await server.request("GET", path.replace("TOKEN", token));

      expect(logLines).toEqual([expect.not.stringContaining(token)]);
    },
  );

  it("omits the parameters of a failed query", () => {
    const error = new DrizzleQueryError("select $1", ["secret-value"], new Error("Timeout"));

    logger.error({ err: error }, "Request failed");

    expect(logLines.at(-1)).not.toContain("secret-value");
  });
});
