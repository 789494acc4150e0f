import { createRoute, z } from "@hono/zod-openapi";

import { authenticated } from "../../http/authentication";
import {
  createRouter,
  describeErrors,
  describeJsonBody,
  describeJsonResponse,
} from "../../http/router";
import { tokenPairSchema } from "../../schemas/account";
import { secretSchema, twoFactorCodeSchema } from "../auth/credentialSchemas";
import { verifyChallenge } from "./challenge";
import { confirmEnrollment, removeEnrollment, startEnrollment } from "./enrollment";

const codeBodySchema = z.object({ code: twoFactorCodeSchema });

const enrollmentSchema = z
  .object({ otpauthUri: z.string(), secret: z.string() })
  .openapi("TotpEnrollment");

export const twoFactorRoutes = createRouter();

twoFactorRoutes.openapi(
  createRoute({
    method: "post",
    path: "/auth/totp/verify",
    summary: "Complete a sign-in with the second factor",
    request: { body: describeJsonBody(codeBodySchema.extend({ totpChallenge: secretSchema })) },
    responses: {
      200: describeJsonResponse(tokenPairSchema, "Signed in."),
      ...describeErrors(401, 422, 429),
    },
  }),
  async (c) => {
    const { totpChallenge, code } = c.req.valid("json");
    return c.json(await verifyChallenge(c.var.dependencies, totpChallenge, code), 200);
  },
);

twoFactorRoutes.openapi(
  createRoute({
    ...authenticated,
    method: "post",
    path: "/auth/totp/enroll",
    summary: "Start enrolling an authenticator",
    description: "Replacing an enrolled authenticator needs a current `code`.",
    request: { body: { ...describeJsonBody(codeBodySchema.partial()), required: false } },
    responses: {
      200: describeJsonResponse(enrollmentSchema, "The secret, which is never shown again."),
      ...describeErrors(401, 422, 429),
    },
  }),
  async (c) => {
    const { code } = c.req.valid("json");
    return c.json(await startEnrollment(c.var.dependencies, c.var.auth, code), 200);
  },
);

twoFactorRoutes.openapi(
  createRoute({
    ...authenticated,
    method: "post",
    path: "/auth/totp/confirm",
    summary: "Finish enrolling with a code from the new authenticator",
    request: { body: describeJsonBody(codeBodySchema) },
    responses: {
      200: describeJsonResponse(
        z.object({ recoveryCodes: z.array(z.string()) }),
        "Single-use recovery codes, which are never shown again. Other sign-ins have ended.",
      ),
      ...describeErrors(401, 409, 422, 429),
    },
  }),
  async (c) => {
    const { code } = c.req.valid("json");
    const recoveryCodes = await confirmEnrollment(c.var.dependencies, c.var.auth, code);
    return c.json({ recoveryCodes }, 200);
  },
);

twoFactorRoutes.openapi(
  createRoute({
    ...authenticated,
    method: "post",
    path: "/auth/totp/remove",
    summary: "Turn two-factor off",
    request: { body: describeJsonBody(codeBodySchema) },
    responses: { 204: { description: "Removed." }, ...describeErrors(401, 409, 422, 429) },
  }),
  async (c) => {
    await removeEnrollment(c.var.dependencies, c.var.auth, c.req.valid("json").code);
    return c.body(null, 204);
  },
);
