import { randomBytes } from "node:crypto";

import { Client } from "pg";

import { loadDevEnvironment } from "../../dev/devEnvironment";

const SERVER_URL = loadDevEnvironment().DATABASE_URL;

export function getDatabaseUrl(databaseName: string) {
  const url = new URL(SERVER_URL);
  url.pathname = `/${databaseName}`;
  return url.href;
}

export function generateName() {
  return `torquemark_test_${randomBytes(6).toString("hex")}`;
}

/** Runs one statement in the server's maintenance database. */
export async function runMaintenanceQuery(text: string) {
  const client = new Client(getDatabaseUrl("postgres"));
  await client.connect();
  try {
    return await client.query(text);
  } finally {
    await client.end();
  }
}

/** `options` is the rest of the `CREATE DATABASE` statement. */
export async function createTemporaryDatabase(options = "") {
  const name = generateName();
  await runMaintenanceQuery(`create database ${name} ${options}`);
  return {
    name,
    url: getDatabaseUrl(name),
    async drop() {
      await runMaintenanceQuery(`drop database if exists ${name} with (force)`);
    },
  };
}
