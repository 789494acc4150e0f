import { z } from "@hono/zod-openapi";

import { idSchema } from "./primitives";

export const identityProviderSchema = z.enum(["apple", "google"]);

export const tokenPairSchema = z
  .object({ accessToken: z.string(), refreshToken: z.string() })
  .openapi("TokenPair");

export const userSchema = z
  .object({
    uid: idSchema,
    email: z.string(),
    displayName: z.string(),
    totpEnrolled: z.boolean(),
    hasPassword: z.boolean(),
    providers: z.array(identityProviderSchema),
  })
  .openapi("User");

export type TokenPair = z.infer<typeof tokenPairSchema>;
export type User = z.infer<typeof userSchema>;
