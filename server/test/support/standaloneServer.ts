/**
 * The production server on a temporary database, as a child process for the app's contract suite
 * and simulation. It sends its address, and answers each message of checklist steps with a team.
 */
import { randomUUID } from "node:crypto";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";

import { drizzle } from "drizzle-orm/node-postgres";

import type { TemplateStep } from "@domain/checklist";
import type { Role } from "@domain/permissions";

import { parseConfig } from "../../src/config";
import { createDependencies } from "../../src/dependencies";
import { hashPassword } from "../../src/modules/auth/passwords";
import { startServer } from "../../src/server";
import {
  insertGroup,
  insertMember,
  insertOrganization,
  insertRootCause,
  insertTemplate,
  insertUser,
} from "./builders";
import { createTemporaryDatabase } from "./postgres";
import type { TestServer } from "./testServer";

const database = await createTemporaryDatabase();
const mediaDirectory = await mkdtemp(join(tmpdir(), "torquemark-media-"));
const dependencies = createDependencies(
  parseConfig({
    DATABASE_URL: database.url,
    HOST: "127.0.0.1",
    PORT: "0",
    PUBLIC_URL: "https://torquemark.example.com",
    SECRET_KEY: randomUUID(),
    MEDIA_DIRECTORY: mediaDirectory,
    LOG_LEVEL: "error",
  }),
);
const runningServer = await startServer(dependencies);
const db = drizzle({ client: dependencies.pool, casing: "snake_case" });
const server = { dependencies, db } as TestServer;

const password = randomUUID();
const passwordHash = await hashPassword(password);

async function insertLogin(orgId: string, role: Role, groupIds: string[] = []) {
  const { uid, email } = await insertUser(server, { passwordHash });
  await insertMember(server, orgId, { uid, role, groupIds });
  return { uid, email, password };
}

async function insertTeamWithLogins(steps: TemplateStep[]) {
  const { id: orgId } = await insertOrganization(server);
  const { id: groupId } = await insertGroup(server, orgId);
  return {
    orgId,
    groupId,
    admin: await insertLogin(orgId, "admin"),
    manager: await insertLogin(orgId, "manager"),
    technician: await insertLogin(orgId, "technician", [groupId]),
    secondTechnician: await insertLogin(orgId, "technician", [groupId]),
    template: await insertTemplate(server, orgId, { steps }),
    rootCauses: [await insertRootCause(server, orgId)],
  };
}

process.on("message", async (steps: TemplateStep[]) => {
  process.send!(await insertTeamWithLogins(steps));
});
process.once("disconnect", async () => {
  await runningServer.stop();
  await database.drop();
  await rm(mediaDirectory, { recursive: true });
});
process.send!({ apiUrl: `http://127.0.0.1:${runningServer.port}` });
