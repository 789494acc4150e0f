import { z } from "@hono/zod-openapi";

import { ROLES } from "@domain/permissions";

import { idSchema, timestampSchema } from "./primitives";

export const roleSchema = z.enum(ROLES);

export const organizationSchema = z
  .object({
    id: idSchema,
    name: z.string(),
    requireTotp: z.boolean(),
    logoPath: z.string().nullable(),
    createdAt: timestampSchema,
  })
  .openapi("Organization");

export const memberSchema = z
  .object({
    uid: idSchema,
    orgId: idSchema,
    role: roleSchema,
    groupIds: z.array(idSchema),
    displayName: z.string(),
    totpEnrolled: z.boolean(),
    active: z.boolean().openapi({
      description: "False after removal. The record stays so that history keeps the name.",
    }),
  })
  .openapi("Member");

export const groupSchema = z
  .object({
    id: idSchema,
    orgId: idSchema,
    name: z.string(),
    active: z.boolean().openapi({
      description: "False after deletion. The record stays so that history keeps the name.",
    }),
  })
  .openapi("Group");

export const membershipSchema = z
  .object({
    orgId: idSchema,
    orgName: z.string(),
    role: roleSchema,
    groupIds: z.array(idSchema),
    requireTotp: z.boolean(),
    totpEnrolled: z.boolean(),
  })
  .openapi("Membership");

export type Organization = z.infer<typeof organizationSchema>;
export type Group = z.infer<typeof groupSchema>;
export type Membership = z.infer<typeof membershipSchema>;
