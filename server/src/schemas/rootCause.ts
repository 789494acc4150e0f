import { z } from "@hono/zod-openapi";

import { ROOT_CAUSE_CATEGORIES } from "@domain/rootCause";

import { idSchema, nameSchema } from "./primitives";

const rootCauseCategorySchema = z.enum(ROOT_CAUSE_CATEGORIES);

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

export const rootCauseCreateSchema = z
  .object({ category: rootCauseCategorySchema, code: nameSchema, label: nameSchema })
  .openapi("RootCauseCreate");

export const rootCauseUpdateSchema = rootCauseCreateSchema
  .extend({ active: z.boolean() })
  .partial()
  .openapi("RootCauseUpdate", { description: "Only the changed fields." });

export type RootCauseCreate = z.infer<typeof rootCauseCreateSchema>;
export type RootCauseUpdate = z.infer<typeof rootCauseUpdateSchema>;
export type RootCause = z.infer<typeof rootCauseSchema>;
