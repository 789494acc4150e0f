import { z } from "@hono/zod-openapi";

import { assetSchema } from "./asset";
import { evidenceSchema } from "./evidence";
import { groupSchema, memberSchema, organizationSchema } from "./organization";
import { idSchema, timestampSchema } from "./primitives";
import { rootCauseSchema } from "./rootCause";
import { stepResultSchema } from "./stepResult";
import { templateSchema } from "./template";
import { workOrderSchema } from "./workOrder";

const snapshotProgressSchema = z.object({
  isActiveWorkComplete: z.boolean().openapi({
    description: "True once every visible active order has been sent with all that it refers to.",
  }),
  percent: z.int().min(0).max(100),
});

export const changesPageSchema = z
  .object({
    cursor: z.string().openapi({ description: "Opaque. Pass it as `since` in the next request." }),
    hasMore: z.boolean(),
    isReset: z.boolean().openapi({
      description:
        "True when the server was restored from a backup after it issued `since`. This page starts " +
        "a first download, which replaces every record received before, whatever its revision.",
    }),
    serverTime: timestampSchema,
    snapshotProgress: snapshotProgressSchema.nullable().openapi({
      description: "Set on the pages of a first download, and null on pages of later changes.",
    }),
    organization: z
      .union([organizationSchema, z.null()])
      .openapi({ description: "Null when unchanged." }),
    workOrders: z.array(workOrderSchema),
    stepResults: z.array(stepResultSchema),
    evidence: z.array(evidenceSchema),
    assets: z.array(assetSchema),
    templates: z.array(templateSchema),
    rootCauses: z.array(rootCauseSchema),
    members: z.array(memberSchema),
    groups: z.array(groupSchema),
    removedWorkOrderIds: z.array(idSchema),
  })
  .openapi("ChangesPage");

export const organizationEventSchema = z
  .discriminatedUnion("type", [
    z.object({ type: z.literal("changed"), orgId: idSchema }),
    z.object({ type: z.literal("assigned"), orgId: idSchema, workOrderId: idSchema }),
  ])
  .openapi("OrganizationEvent", { description: "The `data` of one server-sent event." });

export type ChangesPage = z.infer<typeof changesPageSchema>;
export type OrganizationEvent = z.infer<typeof organizationEventSchema>;
