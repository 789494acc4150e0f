import { z } from "@hono/zod-openapi";

import { memberSchema, roleSchema } from "../../schemas/organization";
import { idSchema } from "../../schemas/primitives";

const MAX_GROUP_COUNT = 200;

export const groupIdsSchema = z.array(idSchema).max(MAX_GROUP_COUNT);

export const memberDetailSchema = memberSchema
  .extend({ email: z.string() })
  .openapi("MemberDetail");

export const memberChangesSchema = z
  .strictObject({ role: roleSchema, groupIds: groupIdsSchema })
  .partial();

export type MemberDetail = z.infer<typeof memberDetailSchema>;
export type MemberChanges = z.infer<typeof memberChangesSchema>;
