import { DrizzleQueryError } from "drizzle-orm";
import { DatabaseError } from "pg";

/** Connection failure, rollback, lack of resources, shutdown, read-only standby, no database. */
const TRANSIENT_SQL_STATE_PATTERN = /^(08|40|53|55000|57|25006|3D000)/;
const NETWORK_ERROR_CODE_PATTERN =
  /^(ECONN(REFUSED|RESET)|EPIPE|ETIMEDOUT|ENOTFOUND|EAI_AGAIN|E(HOST|NET)UNREACH)$/;
/** `pg` gives these errors no code. */
const LOST_CONNECTION_MESSAGE_PATTERN =
  /^Connection terminated|is not queryable|^timeout exceeded when trying to connect/;

/** True when the same request can succeed later. */
export function isTransientDatabaseError(error: unknown): boolean {
  const cause = error instanceof DrizzleQueryError ? error.cause : error;
  if (cause instanceof DatabaseError) return TRANSIENT_SQL_STATE_PATTERN.test(cause.code ?? "");
  if (!(cause instanceof Error)) return false;
  if ("code" in cause) return NETWORK_ERROR_CODE_PATTERN.test(String(cause.code));
  return LOST_CONNECTION_MESSAGE_PATTERN.test(cause.message);
}
