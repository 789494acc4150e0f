import { createRoute, z } from "@hono/zod-openapi";

import { BEARER_SCHEME_NAME, readAccessToken } from "../../http/authentication";
import {
  createRouter,
  describeErrors,
  describeJsonBody,
  describeJsonResponse,
} from "../../http/router";
import { idSchema } from "../../schemas/primitives";
import { acceptAsNewUser, acceptAsSignedInUser, previewInvitation } from "./acceptance";
import { acceptanceRequestSchema, acceptanceSchema, invitationPreviewSchema } from "./schemas";

const params = z.object({ id: idSchema });

const optionalBearerSecurity: Record<string, string[]>[] = [{}, { [BEARER_SCHEME_NAME]: [] }];

export const invitationAcceptanceRoutes = createRouter();

invitationAcceptanceRoutes.openapi(
  createRoute({
    method: "post",
    path: "/invitations/{id}/preview",
    summary: "Describe an invitation to the holder of its secret",
    description: "It changes nothing. It is a POST so that the secret stays out of the URL.",
    request: { params, body: describeJsonBody(acceptanceRequestSchema.pick({ secret: true })) },
    responses: {
      200: describeJsonResponse(invitationPreviewSchema, "The invitation, in any state."),
      ...describeErrors(404, 422),
    },
  }),
  async (c) => {
    const code = { id: c.req.valid("param").id, secret: c.req.valid("json").secret };
    return c.json(await previewInvitation(c.var.dependencies, code), 200);
  },
);

invitationAcceptanceRoutes.openapi(
  createRoute({
    method: "post",
    path: "/invitations/{id}/accept",
    summary: "Accept an invitation, signed in or with a new account",
    security: optionalBearerSecurity,
    request: { params, body: describeJsonBody(acceptanceRequestSchema) },
    responses: {
      200: describeJsonResponse(acceptanceSchema, "The membership was created."),
      ...describeErrors(401, 404, 409, 410, 422),
    },
  }),
  async (c) => {
    const { secret, account, confirmOtherEmail = false } = c.req.valid("json");
    const code = { id: c.req.valid("param").id, secret };
    const caller = await readAccessToken(c);
    const acceptance = caller
      ? await acceptAsSignedInUser(c.var.dependencies, code, caller, confirmOtherEmail)
      : await acceptAsNewUser(c.var.dependencies, code, account);
    return c.json(acceptance, 200);
  },
);
