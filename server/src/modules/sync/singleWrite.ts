import { z } from "@hono/zod-openapi";
import type { Context } from "hono";
import type { ContentfulStatusCode } from "hono/utils/http-status";

import { runOrganizationWrite } from "../../database/organizationTransaction";
import { ApiError } from "../../errors";
import type { AppEnvironment } from "../../http/environment";
import { getAccess } from "../../http/organizationAccess";
import { idempotencyKeySchema, type BatchResult, type BatchWrite } from "../../schemas/batch";
import { applyWrites } from "./applyWrites";

export const idempotencyHeadersSchema = z.object({
  "idempotency-key": idempotencyKeySchema
    .optional()
    .openapi({ description: "A replay returns the first result and changes nothing." }),
});

/** Applies one write as the caller and returns its record. A refusal is thrown after the commit. */
export async function applySingleWrite<Write extends BatchWrite>(
  c: Context<AppEnvironment>,
  orgId: string,
  write: Write,
): Promise<NonNullable<BatchResult[Write["entity"]]>> {
  const idempotencyKey = c.req.header("idempotency-key");
  const [result] = await runOrganizationWrite(
    c.var.dependencies,
    getAccess(c, orgId),
    (transaction) => applyWrites(transaction, [{ ...write, idempotencyKey }]),
  );

  if (result?.error) {
    const { code, message, ...details } = result.error;
    throw new ApiError(result.status as ContentfulStatusCode, code, message, details);
  }
  const entity: Write["entity"] = write.entity;
  const record = result?.[entity];
  if (!record) throw new Error(`applyWrites returned no ${entity} record`);
  return record;
}
