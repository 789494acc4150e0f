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
import { listMembers, removeMember, resetMemberTotp, updateMember } from "./members";
import { memberChangesSchema, memberDetailSchema } from "./schemas";

export const memberRoutes = createRouter();

memberRoutes.openapi(
  createRoute({
    ...authenticated,
    method: "get",
    path: "/orgs/{org}/members",
    summary: "List members (admin)",
    request: { params: orgParamsSchema },
    responses: {
      200: describeJsonResponse(
        z.object({ members: z.array(memberDetailSchema) }),
        "The active members, by name.",
      ),
      ...describeErrors(401, 403, 422),
    },
  }),
  async (c) => {
    const access = getAccess(c, c.req.valid("param").org, "admin");
    const members = await runOrganizationRead(c.var.dependencies, access, listMembers);
    return c.json({ members }, 200);
  },
);

memberRoutes.openapi(
  createRoute({
    ...authenticated,
    method: "patch",
    path: "/orgs/{org}/members/{id}",
    summary: "Change a member's role or groups (admin)",
    request: { params: orgRecordParamsSchema, body: describeJsonBody(memberChangesSchema) },
    responses: {
      200: describeJsonResponse(memberDetailSchema, "The member."),
      ...describeErrors(401, 403, 409, 422),
    },
  }),
  async (c) => {
    const { org, id } = c.req.valid("param");
    const member = await runOrganizationWrite(
      c.var.dependencies,
      getAccess(c, org, "admin"),
      (transaction) => updateMember(transaction, id, c.req.valid("json")),
    );
    return c.json(member, 200);
  },
);

memberRoutes.openapi(
  createRoute({
    ...authenticated,
    method: "delete",
    path: "/orgs/{org}/members/{id}",
    summary: "Remove a member (admin)",
    request: { params: orgRecordParamsSchema },
    responses: {
      204: { description: "Removed, effective on their next request." },
      ...describeErrors(401, 403, 409, 422),
    },
  }),
  async (c) => {
    const { org, id } = c.req.valid("param");
    await runOrganizationWrite(c.var.dependencies, getAccess(c, org, "admin"), (transaction) =>
      removeMember(transaction, id),
    );
    return c.body(null, 204);
  },
);

memberRoutes.openapi(
  createRoute({
    ...authenticated,
    method: "delete",
    path: "/orgs/{org}/members/{id}/totp",
    summary: "Reset a member's two-factor (admin)",
    description: "Only the operator can reset a user who also belongs to another organization.",
    request: { params: orgRecordParamsSchema },
    responses: {
      204: { description: "Reset. The member is signed out." },
      ...describeErrors(401, 403, 422),
    },
  }),
  async (c) => {
    const { org, id } = c.req.valid("param");
    await runOrganizationWrite(c.var.dependencies, getAccess(c, org, "admin"), (transaction) =>
      resetMemberTotp(transaction, id),
    );
    return c.body(null, 204);
  },
);
