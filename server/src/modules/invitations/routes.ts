import { createRoute, z } from "@hono/zod-openapi";

import { runOrganizationRead, runOrganizationWrite } from "../../database/organizationTransaction";
import { authenticated } from "../../http/authentication";
import { getAccess } from "../../http/organizationAccess";
import {
  createRouter,
  describeErrors,
  describeJsonBody,
  describeJsonResponse,
  orgParamsSchema,
  orgRecordParamsSchema,
} from "../../http/router";
import { inviteByEmail } from "./invitationEmail";
import { listInvitations, revokeInvitation } from "./invitations";
import { invitationSchema, invitationWriteSchema } from "./schemas";

export const invitationRoutes = createRouter();

invitationRoutes.openapi(
  createRoute({
    ...authenticated,
    method: "get",
    path: "/orgs/{org}/invitations",
    summary: "List invitations (admin)",
    request: { params: orgParamsSchema },
    responses: {
      200: describeJsonResponse(
        z.object({ invitations: z.array(invitationSchema) }),
        "Every invitation, newest first.",
      ),
      ...describeErrors(401, 403, 422),
    },
  }),
  async (c) => {
    const access = getAccess(c, c.req.valid("param").org, "admin");
    const invitations = await runOrganizationRead(c.var.dependencies, access, listInvitations);
    return c.json({ invitations }, 200);
  },
);

invitationRoutes.openapi(
  createRoute({
    ...authenticated,
    method: "post",
    path: "/orgs/{org}/invitations",
    summary: "Invite someone by email (admin)",
    description: "Revokes earlier pending invitations of the same email.",
    request: { params: orgParamsSchema, body: describeJsonBody(invitationWriteSchema) },
    responses: {
      201: describeJsonResponse(invitationSchema, "The email was sent."),
      ...describeErrors(401, 403, 409, 422, 503),
    },
  }),
  async (c) => {
    const access = getAccess(c, c.req.valid("param").org, "admin");
    return c.json(await inviteByEmail(c.var.dependencies, access, c.req.valid("json")), 201);
  },
);

invitationRoutes.openapi(
  createRoute({
    ...authenticated,
    method: "delete",
    path: "/orgs/{org}/invitations/{id}",
    summary: "Revoke an invitation (admin)",
    request: { params: orgRecordParamsSchema },
    responses: { 204: { description: "Revoked." }, ...describeErrors(401, 403, 409, 422) },
  }),
  async (c) => {
    const { org, id } = c.req.valid("param");
    await runOrganizationWrite(c.var.dependencies, getAccess(c, org, "admin"), (transaction) =>
      revokeInvitation(transaction, id),
    );
    return c.body(null, 204);
  },
);
