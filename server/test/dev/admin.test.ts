import { execFile } from "node:child_process";
import { promisify } from "node:util";

import { expect, it } from "vitest";

import { insertOrganization } from "../support/builders";
import { createTestServer } from "../support/testServer";

const server = await createTestServer();

it("runs the command line of a checkout with no variable but DATABASE_URL", async () => {
  const { name } = await insertOrganization(server);
  const npmArguments = ["run", "admin", "--silent", "--", "organization", "list"];
  const env = { PATH: process.env.PATH, DATABASE_URL: server.environment.DATABASE_URL };

  const { stdout } = await promisify(execFile)("npm", npmArguments, { env });

  expect(stdout).toContain(name);
});
