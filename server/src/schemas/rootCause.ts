import { z } from "@hono/zod-openapi";

import { ROOT_CAUSE_CATEGORIES } from "@domain/rootCause";

import { idSchema } from "./primitives";

export const rootCauseCategorySchema = z.enum(ROOT_CAUSE_CATEGORIES);

export const rootCauseSchema = z
  .object({
    id: idSchema,
    orgId: idSchema,
    category: rootCauseCategorySchema,
    code: z.string(),
    label: z.string(),
    active: z.boolean(),
  })
  .openapi("RootCause");

export type RootCause = z.infer<typeof rootCauseSchema>;
