import { createRoute, z } from "@hono/zod-openapi";

import { authenticated } from "../../http/authentication";
import {
  createRouter,
  describeErrors,
  describeJsonBody,
  describeJsonResponse,
} from "../../http/router";
import { getClientAddress } from "../auth/clientAddress";
import {
  emailSchema,
  newPasswordSchema,
  passwordSchema,
  secretSchema,
  signInResultSchema,
} from "../auth/credentialSchemas";
import { changePassword } from "./passwordChange";
import { requestPasswordReset, resetPassword } from "./passwordReset";

export const passwordRoutes = createRouter();

passwordRoutes.openapi(
  createRoute({
    method: "post",
    path: "/auth/password/forgot",
    summary: "Email a password reset link",
    request: { body: describeJsonBody(z.object({ email: emailSchema })) },
    responses: {
      204: { description: "The answer is the same whether or not the email has an account." },
      ...describeErrors(422, 429, 503),
    },
  }),
  async (c) => {
    await requestPasswordReset(c.var.dependencies, c.req.valid("json").email, getClientAddress(c));
    return c.body(null, 204);
  },
);

passwordRoutes.openapi(
  createRoute({
    method: "post",
    path: "/auth/password/reset",
    summary: "Set a new password with an emailed code",
    request: {
      body: describeJsonBody(z.object({ code: secretSchema, password: newPasswordSchema })),
    },
    responses: {
      200: describeJsonResponse(
        signInResultSchema,
        "Every earlier sign-in has ended, and Apple and Google are unlinked.",
      ),
      ...describeErrors(422),
    },
  }),
  async (c) => {
    const { code, password } = c.req.valid("json");
    return c.json(await resetPassword(c.var.dependencies, code, password), 200);
  },
);

passwordRoutes.openapi(
  createRoute({
    ...authenticated,
    method: "post",
    path: "/me/password",
    summary: "Change the password",
    request: {
      body: describeJsonBody(
        z.object({ currentPassword: passwordSchema, newPassword: newPasswordSchema }),
      ),
    },
    responses: {
      204: { description: "Changed. Every other sign-in has ended." },
      ...describeErrors(401, 409, 422, 429),
    },
  }),
  async (c) => {
    const change = { ...c.req.valid("json"), clientAddress: getClientAddress(c) };
    await changePassword(c.var.dependencies, c.var.auth, change);
    return c.body(null, 204);
  },
);
