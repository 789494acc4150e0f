import { expect, it } from "vitest";

import { RATE_LIMIT_RULES } from "../../src/modules/auth/rateLimits";
import { createSignedInUser, generateEmail } from "../accounts/support/accounts";
import { createTestServer } from "../support/testServer";

// The other rules are tested with their routes, in `accounts/`.

const server = await createTestServer({ overrides: { mailer: { send: async () => {} } } });

/** Sends one request more than `limit`, and returns the statuses of the last two. */
async function exceedLimit(limit: number, sendRequest: () => Promise<{ status: number }>) {
  const statuses = [];
  for (let count = 0; count <= limit; count++) statuses.push((await sendRequest()).status);
  return statuses.slice(-2);
}

it("limits the reset emails that one address requests for different accounts", async () => {
  const statuses = await exceedLimit(RATE_LIMIT_RULES.resetEmailsByAddress.points, () =>
    server.request("POST", "/auth/password/forgot", { body: { email: generateEmail() } }),
  );

  expect(statuses).toEqual([204, 429]);
});

it("limits a day's wrong codes, also when they stay under the short limit", async () => {
  const user = await createSignedInUser(server);
  await server.request("POST", "/auth/totp/enroll", { as: user });

  const statuses = await exceedLimit(RATE_LIMIT_RULES.dailyCodeAttemptsByUser.points, async () => {
    await server.dependencies.rateLimits.reset("codeAttemptsByUser", user.uid);
    return server.request("POST", "/auth/totp/confirm", { as: user, body: { code: "wrong" } });
  });

  expect(statuses).toEqual([401, 429]);
});
