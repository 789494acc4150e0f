import type { TestProject } from "vitest/node";

import { migrateDatabase } from "../../src/database/migrate";
import { createTemporaryDatabase } from "./postgres";

declare module "vitest" {
  interface ProvidedContext {
    templateDatabaseName: string;
  }
}

/** Migrates one database, which every test file then clones. */
export default async function createTemplateDatabase(project: TestProject) {
  const database = await createTemporaryDatabase();
  try {
    await migrateDatabase(database.url);
  } catch (error) {
    await database.drop();
    throw error;
  }
  project.provide("templateDatabaseName", database.name);
  return database.drop;
}
