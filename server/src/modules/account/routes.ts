import { createRoute, z } from "@hono/zod-openapi";

import { authenticated } from "../../http/authentication";
import {
  createRouter,
  describeErrors,
  describeJsonBody,
  describeJsonResponse,
} from "../../http/router";
import { userSchema } from "../../schemas/account";
import { membershipSchema } from "../../schemas/organization";
import { nameSchema } from "../../schemas/primitives";
import { getClientAddress } from "../auth/clientAddress";
import { passwordSchema, twoFactorCodeSchema } from "../auth/credentialSchemas";
import { runSignedInTransaction } from "../auth/users";
import { deleteAccount } from "./accountDeletion";
import { getProfile, listMemberships, renameUser } from "./profile";

export const accountRoutes = createRouter();

accountRoutes.openapi(
  createRoute({
    ...authenticated,
    method: "get",
    path: "/me",
    summary: "Get the signed-in user",
    responses: { 200: describeJsonResponse(userSchema, "The user."), ...describeErrors(401) },
  }),
  async (c) => {
    const { uid } = c.var.auth;
    const user = await runSignedInTransaction(c.var.dependencies, c.var.auth, (transaction) =>
      getProfile(transaction, uid),
    );
    return c.json(user, 200);
  },
);

accountRoutes.openapi(
  createRoute({
    ...authenticated,
    method: "patch",
    path: "/me",
    summary: "Change the signed-in user's name",
    request: { body: describeJsonBody(z.object({ displayName: nameSchema })) },
    responses: { 200: describeJsonResponse(userSchema, "The user."), ...describeErrors(401, 422) },
  }),
  async (c) => {
    const { uid } = c.var.auth;
    const user = await runSignedInTransaction(c.var.dependencies, c.var.auth, (transaction) =>
      renameUser(transaction, uid, c.req.valid("json").displayName),
    );
    return c.json(user, 200);
  },
);

accountRoutes.openapi(
  createRoute({
    ...authenticated,
    method: "get",
    path: "/me/memberships",
    summary: "List the signed-in user's organizations",
    responses: {
      200: describeJsonResponse(
        z.object({ memberships: z.array(membershipSchema) }),
        "The active memberships, by organization name.",
      ),
      ...describeErrors(401),
    },
  }),
  async (c) => {
    const { uid } = c.var.auth;
    const memberships = await runSignedInTransaction(
      c.var.dependencies,
      c.var.auth,
      (transaction) => listMemberships(transaction, uid),
    );
    return c.json({ memberships }, 200);
  },
);

accountRoutes.openapi(
  createRoute({
    ...authenticated,
    method: "post",
    path: "/me/delete",
    summary: "Delete the signed-in user's account",
    description: "Needs `password` when the account has one, and `code` when it has two-factor.",
    request: {
      body: describeJsonBody(
        z.object({ password: passwordSchema.optional(), code: twoFactorCodeSchema.optional() }),
      ),
    },
    responses: { 204: { description: "Deleted." }, ...describeErrors(401, 409, 422, 429) },
  }),
  async (c) => {
    const request = { ...c.req.valid("json"), clientAddress: getClientAddress(c) };
    await deleteAccount(c.var.dependencies, c.var.auth, request);
    return c.body(null, 204);
  },
);
