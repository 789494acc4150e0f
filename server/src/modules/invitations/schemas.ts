import { z } from "@hono/zod-openapi";

import { INVITATION_STATES } from "@domain/account";

import { INVITATION_STATUSES } from "../../database/schema/invitations";
import { tokenPairSchema } from "../../schemas/account";
import { roleSchema } from "../../schemas/organization";
import { idSchema, nameSchema, timestampSchema } from "../../schemas/primitives";
import { emailSchema, newPasswordSchema, secretSchema } from "../auth/credentialSchemas";
import { groupIdsSchema } from "../members/schemas";

export const invitationSchema = z
  .object({
    id: idSchema,
    orgId: idSchema,
    email: z.string(),
    role: roleSchema,
    groupIds: z.array(idSchema),
    status: z.enum(INVITATION_STATUSES),
    expiresAt: timestampSchema,
  })
  .openapi("Invitation", { description: "It never includes the secret." });

export const invitationWriteSchema = z.object({
  email: emailSchema,
  role: roleSchema,
  groupIds: groupIdsSchema.optional(),
});

export const invitationPreviewSchema = z
  .object({
    orgName: z.string(),
    role: roleSchema,
    email: z.string(),
    state: z.enum(INVITATION_STATES),
    hasAccount: z.boolean().openapi({
      description: "True when the invited email has an account, which must sign in to accept.",
    }),
    expiresAt: timestampSchema,
  })
  .openapi("InvitationPreview");

const newAccountSchema = z.object({ displayName: nameSchema, password: newPasswordSchema });

export const acceptanceRequestSchema = z.object({
  secret: secretSchema,
  account: newAccountSchema
    .optional()
    .openapi({ description: "Creates the invited email's account. Ignored when signed in." }),
  confirmOtherEmail: z.boolean().optional().openapi({
    description: "Lets a signed-in account whose email differs from the invited one accept.",
  }),
});

export const acceptanceSchema = z
  .object({
    orgId: idSchema,
    tokens: z
      .union([tokenPairSchema, z.null()])
      .openapi({ description: "Set when the request created the account." }),
  })
  .openapi("InvitationAcceptance");

export type Invitation = z.infer<typeof invitationSchema>;
export type InvitationWrite = z.infer<typeof invitationWriteSchema>;
export type InvitationPreview = z.infer<typeof invitationPreviewSchema>;
export type NewAccount = z.infer<typeof newAccountSchema>;
export type Acceptance = z.infer<typeof acceptanceSchema>;
