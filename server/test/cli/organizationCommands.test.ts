import { randomUUID } from "node:crypto";
import { readFileSync, writeFileSync } from "node:fs";
import { join } from "node:path";

import { eq } from "drizzle-orm";
import sharp from "sharp";
import { describe, expect, it } from "vitest";

import { parseInvitationCode } from "@domain/accountLinks";

import { organizations } from "../../src/database/schema/organizations";
import { insertOrganization } from "../support/builders";
import { createTestCli } from "../support/cli";
import { createTestServer } from "../support/testServer";

const server = await createTestServer();
const { runCommand, directory } = createTestCli(server.dependencies.config.DATABASE_URL);

describe("organization create", () => {
  function runCreate(name: string, email = "owner@example.com") {
    return runCommand(["organization", "create", "--name", name, "--admin-email", email]);
  }

  it("prints the first admin's invitation link", async () => {
    const { output } = await runCreate("Northside Service");

    const { id, secret } = parseInvitationCode(output)!;
    const preview = await server.request("POST", `/invitations/${id}/preview`, {
      body: { secret },
    });
    expect(preview.body).toMatchObject({
      orgName: "Northside Service",
      role: "admin",
      state: "pending",
    });
  });

  it("adds the starter checklists", async () => {
    const name = randomUUID();
    await runCreate(name);

    const { output } = await runCommand(["template", "list", "--org", name]);

    expect(output).toMatch(
      /Motor inspection +1 +5 .*\nNo cooling +1 +3 .*\nQuarterly inspection +1 +6 /,
    );
  });

  it('adds the cause "No fault found"', async () => {
    const name = randomUUID();
    await runCreate(name);

    await runCommand(["root-cause", "export", "starter.csv", "--org", name]);

    expect(readFileSync(join(directory, "starter.csv"), "utf8")).toContain(
      "operational,O-00,No fault found,yes",
    );
  });

  it("refuses a name that exists", async () => {
    const { name } = await insertOrganization(server, { name: randomUUID() });

    expect((await runCreate(name)).exitCode).toBe(1);
  });

  it("refuses an invalid email", async () => {
    expect((await runCreate(randomUUID(), "owner")).exitCode).toBe(2);
  });
});

describe("organization update", () => {
  async function runUpdate(stored: Parameters<typeof insertOrganization>[1], ...options: string[]) {
    const { id } = await insertOrganization(server, stored);
    const { exitCode } = await runCommand(["organization", "update", "--org", id, ...options]);
    const [organization] = await server.db
      .select()
      .from(organizations)
      .where(eq(organizations.id, id));
    return { exitCode, ...organization! };
  }

  it("changes only the name", async () => {
    const stored = { requireTotp: true, logoPath: "logo" };

    expect(await runUpdate(stored, "--name", "Renamed")).toMatchObject({
      ...stored,
      name: "Renamed",
    });
  });

  it("requires two-factor authentication", async () => {
    expect((await runUpdate({}, "--require-totp")).requireTotp).toBe(true);
  });

  it("makes two-factor authentication optional", async () => {
    expect((await runUpdate({ requireTotp: true }, "--no-require-totp")).requireTotp).toBe(false);
  });

  it("stores a scaled-down logo", async () => {
    await sharp({ create: { width: 2048, height: 1024, channels: 3, background: "navy" } }).toFile(
      join(directory, "logo.jpg"),
    );

    const { logoPath } = await runUpdate({}, "--logo", "logo.jpg");

    expect(await sharp(join(directory, "media", logoPath!)).metadata()).toMatchObject({
      format: "png",
      width: 512,
      height: 256,
    });
  });

  it("refuses a logo that is not an image", async () => {
    writeFileSync(join(directory, "text.png"), "not an image");

    expect(await runUpdate({}, "--logo", "text.png")).toMatchObject({
      exitCode: 1,
      logoPath: null,
    });
  });

  it("removes the logo", async () => {
    expect((await runUpdate({ logoPath: "logo" }, "--no-logo")).logoPath).toBeNull();
  });

  it("exits with 2 when there is nothing to change", async () => {
    expect((await runUpdate({})).exitCode).toBe(2);
  });
});
