import { describe, expect, it, onTestFinished } from "vitest";

import { createConsoleMailer } from "../../dev/consoleMailer";
import { createDevApp } from "../../dev/createDevApp";
import { ensureDatabase } from "../../dev/ensureDatabase";
import { createFakeIdentityIssuer } from "../../dev/fakeIdentityIssuer";
import { createTemporaryDirectory } from "../support/mediaFiles";
import { generateName, getDatabaseUrl, runMaintenanceQuery } from "../support/postgres";
import { createTestServer } from "../support/testServer";

const mailer = createConsoleMailer();
const identityIssuer = createFakeIdentityIssuer();
const server = await createTestServer({
  overrides: { mailer, identityProviders: identityIssuer.identityProviders },
});
const devApp = createDevApp(server.dependencies, mailer, identityIssuer);

async function postJson(path: string, body: object) {
  const response = await devApp.request(path, {
    method: "POST",
    headers: { "content-type": "application/json" },
    body: JSON.stringify(body),
  });
  return { status: response.status, body: await response.json() };
}

describe("the dev app", () => {
  it.each(["apple", "google"])("issues a token that /auth/%s accepts", async (provider) => {
    const nonce = "0123456789abcdef0123456789abcdef";
    const request = { provider, email: "visitor@example.com", nonce };
    const { identityToken } = (await postJson("/dev/identity-token", request)).body;

    const response = await postJson(`/auth/${provider}`, { identityToken, nonce });

    expect(response).toMatchObject({ status: 200, body: { accessToken: expect.any(String) } });
  });

  it("refuses to issue a token for an unknown provider", async () => {
    const request = { provider: "other", email: "visitor@example.com" };

    expect((await postJson("/dev/identity-token", request)).status).toBe(422);
  });

  it("lists the mail that was sent", async () => {
    const message = { to: "visitor@example.com", subject: "Subject", text: "Text", html: "Text" };
    await mailer.send(message);

    expect(await (await devApp.request("/dev/mail")).json()).toEqual({ messages: [message] });
  });

  it.each([
    ["http://localhost:8081", "http://localhost:8081"],
    ["http://workstation.test:8081", "http://workstation.test:8081"],
    ["https://example.com", null],
  ])("answers the origin %s with the CORS origin %s", async (origin, expectedOrigin) => {
    const response = await devApp.request("http://workstation.test:3000/health", {
      headers: { origin },
    });

    expect(response.headers.get("access-control-allow-origin")).toBe(expectedOrigin);
  });

  it("has routes that the production app lacks", async () => {
    expect((await server.request("GET", "/dev/mail")).status).toBe(404);
  });
});

describe("ensureDatabase", async () => {
  const emptyDirectory = await createTemporaryDirectory();

  it("creates a missing database", async () => {
    const name = generateName();
    onTestFinished(async () => void (await runMaintenanceQuery(`drop database if exists ${name}`)));

    await ensureDatabase(getDatabaseUrl(name));

    const { rowCount } = await runMaintenanceQuery(
      `select from pg_database where datname = '${name}'`,
    );
    expect(rowCount).toBe(1);
  });

  it("says what to do when PostgreSQL is unreachable", async () => {
    const socketDirectory = encodeURIComponent(emptyDirectory);

    await expect(ensureDatabase(`postgres://user@${socketDirectory}/torquemark`)).rejects.toThrow(
      /^Cannot connect to PostgreSQL at .* Start it, or set DATABASE_URL/,
    );
  });
});
