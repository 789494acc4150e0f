import { describe, expect, it } from "vitest";

import { RATE_LIMIT_RULES } from "../../src/modules/auth/rateLimits";
import { createTestServer } from "../support/testServer";
import { generateEmail, insertPasswordUser } from "./support/accounts";

const server = await createTestServer({ environment: { TRUSTED_PROXY_COUNT: "1" } });
const directServer = await createTestServer();

const EMAIL_LIMIT = RATE_LIMIT_RULES.wrongPasswordsByEmail.points;
const ADDRESS_LIMIT = RATE_LIMIT_RULES.wrongPasswordsByAddress.points;

function logInFrom(forwardedFor: string, body: object, target = server) {
  const headers = { "x-forwarded-for": forwardedFor };
  return target.request("POST", "/auth/login", { body, headers });
}

async function failLogins(address: string, email: string, attemptCount: number) {
  for (let attempt = 0; attempt < attemptCount; attempt++) {
    await logInFrom(address, { email, password: "wrong" });
  }
}

async function recordAddressFailures(address: string, failureCount: number, target = server) {
  for (let failure = 0; failure < failureCount; failure++) {
    await target.dependencies.rateLimits.consume("wrongPasswordsByAddress", address);
  }
}

describe("the limit for one email", () => {
  it("refuses the correct password, from any address, after too many wrong ones", async () => {
    const user = await insertPasswordUser(server);
    await failLogins("192.0.2.1", user.email, EMAIL_LIMIT);

    expect(await logInFrom("192.0.2.2", user)).toMatchObject({
      status: 429,
      body: { code: "rate_limited", message: "Too many attempts. Try again in 15 min." },
    });
  });

  it("applies to an email without an account too", async () => {
    const email = generateEmail();
    await failLogins("192.0.2.3", email, EMAIL_LIMIT);

    expect((await logInFrom("192.0.2.3", { email, password: "wrong" })).status).toBe(429);
  });

  it("starts again after a successful sign-in", async () => {
    const user = await insertPasswordUser(server);
    await failLogins("192.0.2.4", user.email, EMAIL_LIMIT - 1);
    await logInFrom("192.0.2.4", user);
    await failLogins("192.0.2.4", user.email, 1);

    expect((await logInFrom("192.0.2.4", user)).status).toBe(200);
  });

  it("holds for parallel guesses", async () => {
    const body = { email: generateEmail(), password: "wrong" };

    const responses = await Promise.all(
      Array.from({ length: EMAIL_LIMIT * 2 }, () => logInFrom("192.0.2.5", body)),
    );

    expect(responses.filter(({ status }) => status === 401)).toHaveLength(EMAIL_LIMIT);
  });
});

describe("the limit for one client address", () => {
  it("refuses every account after too many failures", async () => {
    const user = await insertPasswordUser(server);
    await recordAddressFailures("198.51.100.1", ADDRESS_LIMIT - 1);
    await failLogins("198.51.100.1", generateEmail(), 1);

    expect((await logInFrom("198.51.100.1", user)).status).toBe(429);
  });

  it("does not count successful sign-ins", async () => {
    const user = await insertPasswordUser(server);
    await recordAddressFailures("198.51.100.2", ADDRESS_LIMIT - 1);
    await logInFrom("198.51.100.2", user);

    expect((await logInFrom("198.51.100.2", user)).status).toBe(200);
  });

  it("uses the X-Forwarded-For entry that the trusted proxy appended", async () => {
    const user = await insertPasswordUser(server);
    await recordAddressFailures("198.51.100.3", ADDRESS_LIMIT);

    expect((await logInFrom("203.0.113.9, 198.51.100.3", user)).status).toBe(429);
  });

  it("ignores X-Forwarded-For when no proxy is trusted", async () => {
    const user = await insertPasswordUser(directServer);
    await recordAddressFailures("198.51.100.4", ADDRESS_LIMIT, directServer);

    expect((await logInFrom("198.51.100.4", user, directServer)).status).toBe(200);
  });
});
