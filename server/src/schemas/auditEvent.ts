import { z } from "@hono/zod-openapi";

import { idSchema, timestampSchema } from "./primitives";

const auditValuesSchema = z.record(z.string(), z.unknown());

export const auditEventSchema = z
  .object({
    id: z.string(),
    entity: z.enum(["workOrder", "stepResult", "evidence", "asset", "shareLink"]),
    entityId: z.string().openapi({ description: "For a step result, the step ID." }),
    outcome: z.enum(["applied", "superseded", "refused"]).openapi({
      description:
        "`superseded`: the write lost to a later one. `refused`: the order was already closed.",
    }),
    actorUid: idSchema,
    deviceTime: timestampSchema,
    serverTime: timestampSchema,
    oldValues: auditValuesSchema.nullable().openapi({
      description: "What the write replaced. Null when it created the record or was not applied.",
    }),
    newValues: auditValuesSchema.openapi({
      description:
        "The written fields: values by field ID for a step result, `{ shared }` for a share " +
        "link, otherwise fields of the write's body.",
    }),
  })
  .openapi("AuditEvent");

export type AuditEvent = z.infer<typeof auditEventSchema>;
