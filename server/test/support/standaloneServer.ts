/**
 * The production server on a temporary database, as a child process for the app's contract suite
 * and simulation. It sends its address, and answers each message with the result of a command.
 */
import { randomUUID } from "node:crypto";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";

import type { TemplateStep } from "@domain/checklist";
import type { Role } from "@domain/permissions";

import { runProgram } from "../../src/cli/program";
import { parseConfig } from "../../src/config";
import { createOwnerDatabase } from "../../src/database/transaction";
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
import { createTemporaryDatabase, runMaintenanceQuery } from "./postgres";
import type { TestServer } from "./testServer";

const database = await createTemporaryDatabase();
const mediaDirectory = await mkdtemp(join(tmpdir(), "torquemark-media-"));
const environment = {
  DATABASE_URL: database.url,
  HOST: "127.0.0.1",
  PORT: "0",
  PUBLIC_URL: "https://torquemark.example.com",
  SECRET_KEY: randomUUID(),
  MEDIA_DIRECTORY: mediaDirectory,
  LOG_LEVEL: "error",
};

async function startInstance() {
  const dependencies = createDependencies(parseConfig(environment));
  const { port, stop } = await startServer(dependencies);
  environment.PORT = String(port);
  return { dependencies, db: createOwnerDatabase(dependencies.pool), stop };
}

let instance = await startInstance();
let backup: Awaited<ReturnType<typeof createTemporaryDatabase>> | undefined;

const password = randomUUID();
const passwordHash = await hashPassword(password);

async function insertLogin(server: TestServer, orgId: string, role: Role, groupIds: string[] = []) {
  const { uid, email } = await insertUser(server, { passwordHash });
  await insertMember(server, orgId, { uid, role, groupIds });
  return { uid, email, password };
}

async function createTeam(steps: TemplateStep[]) {
  const server = instance as unknown as TestServer;
  const { id: orgId } = await insertOrganization(server);
  const { id: groupId } = await insertGroup(server, orgId);
  return {
    orgId,
    groupId,
    admin: await insertLogin(server, orgId, "admin"),
    manager: await insertLogin(server, orgId, "manager"),
    technician: await insertLogin(server, orgId, "technician", [groupId]),
    secondTechnician: await insertLogin(server, orgId, "technician", [groupId]),
    template: await insertTemplate(server, orgId, { steps }),
    rootCauses: [await insertRootCause(server, orgId)],
  };
}

/** PostgreSQL copies a database only while nothing is connected to it. */
async function createBackup() {
  await instance.stop();
  await backup?.drop();
  backup = await createTemporaryDatabase(`template ${database.name}`);
  instance = await startInstance();
}

async function restoreBackup() {
  await instance.stop();
  await database.drop();
  await runMaintenanceQuery(`create database ${database.name} template ${backup!.name}`);
  const exitCode = await runProgram(["database", "finish-restore"], {
    environment,
    workingDirectory: mediaDirectory,
    printOutput: () => {},
    printMessage: console.error,
  });
  if (exitCode !== 0) throw new Error(`finish-restore exited with code ${exitCode}`);
  instance = await startInstance();
}

const COMMANDS = { createTeam, createBackup, restoreBackup };

process.on("message", async (message: { name: keyof typeof COMMANDS; steps: TemplateStep[] }) => {
  process.send!((await COMMANDS[message.name](message.steps)) ?? {});
});
process.once("disconnect", async () => {
  await instance.stop();
  await database.drop();
  await backup?.drop();
  await rm(mediaDirectory, { recursive: true });
});
process.send!({ apiUrl: `http://127.0.0.1:${environment.PORT}` });
