import { eq } from "drizzle-orm";
import { describe, expect, it } from "vitest";

import accounts from "../../../dev/accounts.json";
import { seedEmptyDatabase } from "../../dev/seed/seedDatabase";
import { changeCounters, organizations } from "../../src/database/schema/organizations";
import { users } from "../../src/database/schema/users";
import { workOrders } from "../../src/database/schema/workOrders";
import { createTemporaryDirectory } from "../support/mediaFiles";
import { createTestServer } from "../support/testServer";

const DAY_MS = 24 * 3_600_000;

const environment = { MEDIA_DIRECTORY: await createTemporaryDirectory() };
const emptyServer = await createTestServer({ environment });
const server = await createTestServer({ environment });
await seedEmptyDatabase(server.dependencies);
const orders = await server.db.select().from(workOrders);

async function signIn({ email, password }: { email: string; password: string }) {
  const { body } = await server.request("POST", "/auth/login", { body: { email, password } });
  return { authorization: `Bearer ${body.accessToken}` };
}

describe("the dev seed", () => {
  it.each(accounts)("gives $email its membership in $organization", async (account) => {
    const headers = await signIn(account);

    const { body } = await server.request("GET", "/me/memberships", { headers });

    const { role, organization: orgName } = account;
    expect(body.memberships).toEqual(
      role ? expect.arrayContaining([expect.objectContaining({ role, orgName })]) : [],
    );
  });

  it("has passing and failed orders in every status", () => {
    const states = new Set(orders.map(({ status, failed }) => `${status} ${failed}`));

    expect(states.size).toBe(6);
  });

  it("has about a year of history, none of it in the future", () => {
    const agesInDays = orders.flatMap(({ closedAt }) =>
      closedAt ? (Date.now() - Date.parse(closedAt)) / DAY_MS : [],
    );

    expect(Math.min(...agesInDays)).toBeGreaterThan(0);
    expect(Math.max(...agesInDays)).toBeGreaterThan(330);
  });

  it("stores a PDF for a completed order", async () => {
    const { reportPath, createdBy } = orders.find((order) => order.status === "completed")!;

    const { text } = await server.request("GET", `/media/${reportPath}`, {
      as: { uid: createdBy },
    });

    expect(text).toMatch(/^%PDF-.*%%EOF$/s);
  });

  it("leaves the change counter at the last revision", async () => {
    const { orgId } = orders[0]!;
    const revisions = orders
      .filter((order) => order.orgId === orgId)
      .map((order) => order.revision);

    const [counter] = await server.db
      .select()
      .from(changeCounters)
      .where(eq(changeCounters.orgId, orgId));

    expect(counter!.revision).toBeGreaterThanOrEqual(Math.max(...revisions));
  });

  it("does not seed a database twice", async () => {
    await seedEmptyDatabase(server.dependencies);

    expect(await server.db.$count(organizations)).toBe(2);
  });

  it("leaves the database empty when it fails", async () => {
    const { dependencies, db } = emptyServer;
    const write = () => Promise.reject(new Error("disk full"));

    await expect(
      seedEmptyDatabase({ ...dependencies, mediaStore: { ...dependencies.mediaStore, write } }),
    ).rejects.toThrow("disk full");

    expect([await db.$count(users), await db.$count(organizations)]).toEqual([0, 0]);
  });
});
