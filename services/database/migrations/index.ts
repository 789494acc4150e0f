import { INITIAL_SCHEMA } from "./0001InitialSchema";

/** `PRAGMA user_version` counts the applied entries. Append only: a released entry never changes. */
export const MIGRATIONS: readonly string[] = [INITIAL_SCHEMA];
