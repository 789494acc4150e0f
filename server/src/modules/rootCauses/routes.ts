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
import {
  rootCauseCreateSchema,
  rootCauseSchema,
  rootCauseUpdateSchema,
} from "../../schemas/rootCause";
import { createRootCause, listRootCauses, updateRootCause } from "./service";

export const rootCauseRoutes = createRouter();

rootCauseRoutes.openapi(
  createRoute({
    ...authenticated,
    method: "get",
    path: "/orgs/{org}/root-causes",
    summary: "List the cause catalog, with deactivated causes (manager)",
    request: { params: orgParamsSchema },
    responses: {
      200: describeJsonResponse(
        z.object({ rootCauses: z.array(rootCauseSchema) }),
        "Sorted by code.",
      ),
      ...describeErrors(401, 403, 422),
    },
  }),
  async (c) => {
    const access = getAccess(c, c.req.valid("param").org, "manager");
    const rootCauses = await runOrganizationRead(c.var.dependencies, access, listRootCauses);
    return c.json({ rootCauses }, 200);
  },
);

rootCauseRoutes.openapi(
  createRoute({
    ...authenticated,
    method: "post",
    path: "/orgs/{org}/root-causes",
    summary: "Add a cause to the catalog (manager)",
    request: { params: orgParamsSchema, body: describeJsonBody(rootCauseCreateSchema) },
    responses: {
      201: describeJsonResponse(rootCauseSchema, "The new cause."),
      ...describeErrors(400, 401, 403, 409, 413, 422),
    },
  }),
  async (c) => {
    const access = getAccess(c, c.req.valid("param").org, "manager");
    const cause = await runOrganizationWrite(c.var.dependencies, access, (transaction) =>
      createRootCause(transaction, c.req.valid("json")),
    );
    return c.json(cause, 201);
  },
);

rootCauseRoutes.openapi(
  createRoute({
    ...authenticated,
    method: "patch",
    path: "/orgs/{org}/root-causes/{id}",
    summary: "Edit, deactivate or reactivate a cause (manager)",
    description: "A cause is never deleted, because completed work orders refer to it.",
    request: { params: orgRecordParamsSchema, body: describeJsonBody(rootCauseUpdateSchema) },
    responses: {
      200: describeJsonResponse(rootCauseSchema, "The cause."),
      ...describeErrors(400, 401, 403, 409, 413, 422),
    },
  }),
  async (c) => {
    const { org, id } = c.req.valid("param");
    const access = getAccess(c, org, "manager");
    const cause = await runOrganizationWrite(c.var.dependencies, access, (transaction) =>
      updateRootCause(transaction, id, c.req.valid("json")),
    );
    return c.json(cause, 200);
  },
);
