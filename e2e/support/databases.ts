import { randomUUID } from "node:crypto";

import { Client } from "pg";

import { getDatabaseUrl } from "@/dev/scripts/environment";

/** Returns the address of another database on the `DATABASE_URL` server. */
export function getUrlOfDatabase(databaseName: string) {
  const url = new URL(getDatabaseUrl());
  url.pathname = databaseName;
  return url.href;
}

export async function runSql(databaseName: string, sql: string, parameters: unknown[] = []) {
  const client = new Client(getUrlOfDatabase(databaseName));
  await client.connect();
  try {
    return (await client.query(sql, parameters)).rows;
  } finally {
    await client.end();
  }
}

/** Returns the name of a new database: empty, or a copy of `templateName`. */
export async function createDatabase(templateName = "template0") {
  const databaseName = `torquemark_e2e_${randomUUID().slice(0, 8)}`;
  await runSql("postgres", `CREATE DATABASE ${databaseName} TEMPLATE ${templateName}`);
  return databaseName;
}

export async function dropDatabase(databaseName: string) {
  await runSql("postgres", `DROP DATABASE IF EXISTS ${databaseName} WITH (FORCE)`);
}
