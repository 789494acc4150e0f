import { createRoute } from "@hono/zod-openapi";

import { authenticated } from "../../http/authentication";
import {
  createRouter,
  describeErrors,
  describeJsonBody,
  describeJsonResponse,
} from "../../http/router";
import { userSchema } from "../../schemas/account";
import { signInResultSchema } from "../auth/credentialSchemas";
import { linkIdentity, signInWithIdentity } from "./identities";
import {
  appleCredentialSchema,
  googleCredentialSchema,
  verifyAppleCredential,
  verifyGoogleCredential,
} from "./providerCredentials";

const signInResponses = {
  200: describeJsonResponse(signInResultSchema, "An unknown identity gets a new account."),
  ...describeErrors(401, 409, 422, 503),
};

const linkResponses = {
  200: describeJsonResponse(userSchema, "The user, with the provider linked."),
  ...describeErrors(401, 409, 422, 503),
};

export const identityRoutes = createRouter();

identityRoutes.openapi(
  createRoute({
    method: "post",
    path: "/auth/apple",
    summary: "Sign in with Apple",
    request: { body: describeJsonBody(appleCredentialSchema) },
    responses: signInResponses,
  }),
  async (c) => {
    const identity = await verifyAppleCredential(c.var.dependencies, c.req.valid("json"));
    return c.json(await signInWithIdentity(c.var.dependencies, identity), 200);
  },
);

identityRoutes.openapi(
  createRoute({
    method: "post",
    path: "/auth/google",
    summary: "Sign in with Google",
    request: { body: describeJsonBody(googleCredentialSchema) },
    responses: signInResponses,
  }),
  async (c) => {
    const identity = await verifyGoogleCredential(c.var.dependencies, c.req.valid("json"));
    return c.json(await signInWithIdentity(c.var.dependencies, identity), 200);
  },
);

identityRoutes.openapi(
  createRoute({
    ...authenticated,
    method: "post",
    path: "/me/identities/apple",
    summary: "Link Apple sign-in to the signed-in account",
    request: { body: describeJsonBody(appleCredentialSchema) },
    responses: linkResponses,
  }),
  async (c) => {
    const identity = await verifyAppleCredential(c.var.dependencies, c.req.valid("json"));
    return c.json(await linkIdentity(c.var.dependencies, c.var.auth, identity), 200);
  },
);

identityRoutes.openapi(
  createRoute({
    ...authenticated,
    method: "post",
    path: "/me/identities/google",
    summary: "Link Google sign-in to the signed-in account",
    request: { body: describeJsonBody(googleCredentialSchema) },
    responses: linkResponses,
  }),
  async (c) => {
    const identity = await verifyGoogleCredential(c.var.dependencies, c.req.valid("json"));
    return c.json(await linkIdentity(c.var.dependencies, c.var.auth, identity), 200);
  },
);
