import { once } from "node:events";
import { createServer, type AddressInfo } from "node:net";

import { expect, it, onTestFinished } from "vitest";

import { insertOrganization } from "../support/builders";
import { createTestCli } from "../support/cli";
import { createTestServer } from "../support/testServer";

const server = await createTestServer();
const { runCommand } = createTestCli(server.dependencies.config.DATABASE_URL);

it.each([
  "organization create",
  "organization list",
  "organization update",
  "member invite",
  "member list",
  "member update",
  "member remove",
  "member reset-totp",
  "invitation list",
  "invitation revoke",
  "group create",
  "group list",
  "group rename",
  "group delete",
  "asset import",
  "asset export",
  "template list",
  "template import",
  "template export",
  "root-cause import",
  "root-cause export",
  "work-order export",
  "database finish-restore",
])("prints the help of %s with no configuration", async (command) => {
  const result = await runCommand([...command.split(" "), "--help"], { DATABASE_URL: "" });

  expect(result).toMatchObject({
    exitCode: 0,
    output: expect.stringContaining(`Usage: admin ${command}`),
  });
});

it("exits with 2 when an argument is missing", async () => {
  const result = await runCommand(["member", "list"]);

  expect(result).toMatchObject({ exitCode: 2, messages: expect.stringContaining("--org") });
});

it("exits with 3 and one line when the configuration is invalid", async () => {
  const result = await runCommand(["organization", "list"], { PUBLIC_URL: "" });

  expect(result).toMatchObject({
    exitCode: 3,
    messages: "error: Invalid configuration: PUBLIC_URL must be set. See .env.example.",
  });
});

it("exits with 3 and one line, without the password, when the database is unreachable", async () => {
  const listener = createServer((socket) => socket.destroy());
  await once(listener.listen(0, "127.0.0.1"), "listening");
  onTestFinished(() => void listener.close());
  const address = `127.0.0.1:${(listener.address() as AddressInfo).port}/main`;

  const result = await runCommand(["organization", "list"], {
    DATABASE_URL: `postgres://user:hidden@${address}`,
  });

  expect(result.exitCode).toBe(3);
  expect(result.messages).toMatch(new RegExp(`^error: Cannot use the database at ${address}: .+$`));
  expect(result.messages).not.toContain("hidden");
});

it("finds an organization by its name in any case", async () => {
  await insertOrganization(server, { name: "Harbor Works" });

  expect((await runCommand(["group", "list", "--org", "harbor works"])).exitCode).toBe(0);
});

it("exits with 1 for an unknown organization", async () => {
  const result = await runCommand(["group", "list", "--org", "Nowhere"]);

  expect(result).toMatchObject({
    exitCode: 1,
    messages: 'error: No organization matches "Nowhere". See "organization list".',
  });
});

it("asks for an ID when two organizations share a name", async () => {
  const { id } = await insertOrganization(server, { name: "Twin" });
  await insertOrganization(server, { name: "Twin" });

  const result = await runCommand(["group", "list", "--org", "Twin"]);

  expect(result).toMatchObject({ exitCode: 1, messages: expect.stringContaining(id) });
});

it("prints a control character in a name as text", async () => {
  await insertOrganization(server, { name: "Red\x1b[31m" });

  expect((await runCommand(["organization", "list"])).output).toContain("Red\\x1b[31m");
});
