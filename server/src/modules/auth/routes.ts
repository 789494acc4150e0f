import { createRoute, z } from "@hono/zod-openapi";

import {
  createRouter,
  describeErrors,
  describeJsonBody,
  describeJsonResponse,
} from "../../http/router";
import { tokenPairSchema } from "../../schemas/account";
import { getClientAddress } from "./clientAddress";
import { emailSchema, passwordSchema, secretSchema, signInResultSchema } from "./credentialSchemas";
import { signInWithPassword } from "./passwordSignIn";
import { endSession, refreshSession } from "./sessions";

const refreshTokenBody = describeJsonBody(z.object({ refreshToken: secretSchema }));

export const authRoutes = createRouter();

authRoutes.openapi(
  createRoute({
    method: "post",
    path: "/auth/login",
    summary: "Sign in with email and password",
    request: { body: describeJsonBody(z.object({ email: emailSchema, password: passwordSchema })) },
    responses: {
      200: describeJsonResponse(signInResultSchema, "The password is correct."),
      ...describeErrors(401, 422, 429),
    },
  }),
  async (c) => {
    const attempt = { ...c.req.valid("json"), clientAddress: getClientAddress(c) };
    return c.json(await signInWithPassword(c.var.dependencies, attempt), 200);
  },
);

authRoutes.openapi(
  createRoute({
    method: "post",
    path: "/auth/refresh",
    summary: "Exchange a refresh token for new tokens",
    description:
      "Retrying the previous token replaces its unused successor. Reusing any other token of the " +
      "sign-in ends it, as do 90 days without a refresh.",
    request: { body: refreshTokenBody },
    responses: {
      200: describeJsonResponse(tokenPairSchema, "The new tokens."),
      ...describeErrors(401, 422),
    },
  }),
  async (c) => {
    const { refreshToken } = c.req.valid("json");
    return c.json(await refreshSession(c.var.dependencies, refreshToken), 200);
  },
);

authRoutes.openapi(
  createRoute({
    method: "post",
    path: "/auth/logout",
    summary: "End a sign-in",
    request: { body: refreshTokenBody },
    responses: {
      204: { description: "The sign-in has ended, or had already." },
      ...describeErrors(422),
    },
  }),
  async (c) => {
    await endSession(c.var.dependencies, c.req.valid("json").refreshToken);
    return c.body(null, 204);
  },
);
