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
import { groupSchema } from "../../schemas/organization";
import { nameSchema } from "../../schemas/primitives";
import { createGroup, deleteGroup, listGroups, renameGroup } from "./groups";

const groupWriteSchema = z.object({ name: nameSchema });

export const groupRoutes = createRouter();

groupRoutes.openapi(
  createRoute({
    ...authenticated,
    method: "get",
    path: "/orgs/{org}/groups",
    summary: "List groups (admin)",
    request: { params: orgParamsSchema },
    responses: {
      200: describeJsonResponse(z.object({ groups: z.array(groupSchema) }), "The groups, by name."),
      ...describeErrors(401, 403, 422),
    },
  }),
  async (c) => {
    const access = getAccess(c, c.req.valid("param").org, "admin");
    const groups = await runOrganizationRead(c.var.dependencies, access, listGroups);
    return c.json({ groups }, 200);
  },
);

groupRoutes.openapi(
  createRoute({
    ...authenticated,
    method: "post",
    path: "/orgs/{org}/groups",
    summary: "Create a group (admin)",
    request: { params: orgParamsSchema, body: describeJsonBody(groupWriteSchema) },
    responses: {
      201: describeJsonResponse(groupSchema, "The group."),
      ...describeErrors(401, 403, 409, 422),
    },
  }),
  async (c) => {
    const access = getAccess(c, c.req.valid("param").org, "admin");
    const group = await runOrganizationWrite(c.var.dependencies, access, (transaction) =>
      createGroup(transaction, c.req.valid("json").name),
    );
    return c.json(group, 201);
  },
);

groupRoutes.openapi(
  createRoute({
    ...authenticated,
    method: "patch",
    path: "/orgs/{org}/groups/{id}",
    summary: "Rename a group (admin)",
    request: { params: orgRecordParamsSchema, body: describeJsonBody(groupWriteSchema) },
    responses: {
      200: describeJsonResponse(groupSchema, "The group."),
      ...describeErrors(401, 403, 409, 422),
    },
  }),
  async (c) => {
    const { org, id } = c.req.valid("param");
    const group = await runOrganizationWrite(
      c.var.dependencies,
      getAccess(c, org, "admin"),
      (transaction) => renameGroup(transaction, id, c.req.valid("json").name),
    );
    return c.json(group, 200);
  },
);

groupRoutes.openapi(
  createRoute({
    ...authenticated,
    method: "delete",
    path: "/orgs/{org}/groups/{id}",
    summary: "Delete a group (admin)",
    request: { params: orgRecordParamsSchema },
    responses: { 204: { description: "Deleted." }, ...describeErrors(401, 403, 422) },
  }),
  async (c) => {
    const { org, id } = c.req.valid("param");
    await runOrganizationWrite(c.var.dependencies, getAccess(c, org, "admin"), (transaction) =>
      deleteGroup(transaction, id),
    );
    return c.body(null, 204);
  },
);
