import { createRoute } from "@hono/zod-openapi";

import { runOrganizationRead, runOrganizationWrite } from "../../database/organizationTransaction";
import { authenticated } from "../../http/authentication";
import { getAccess } from "../../http/organizationAccess";
import {
  createRouter,
  describeErrors,
  describeJsonBody,
  describeJsonResponse,
  orgParamsSchema,
} from "../../http/router";
import { organizationSchema } from "../../schemas/organization";
import { getOrganization, organizationChangesSchema, updateOrganization } from "./settings";

export const organizationSettingsRoutes = createRouter();

organizationSettingsRoutes.openapi(
  createRoute({
    ...authenticated,
    method: "get",
    path: "/orgs/{org}",
    summary: "Get the organization",
    request: { params: orgParamsSchema },
    responses: {
      200: describeJsonResponse(organizationSchema, "The organization."),
      ...describeErrors(401, 403, 422),
    },
  }),
  async (c) => {
    const access = getAccess(c, c.req.valid("param").org);
    return c.json(await runOrganizationRead(c.var.dependencies, access, getOrganization), 200);
  },
);

organizationSettingsRoutes.openapi(
  createRoute({
    ...authenticated,
    method: "patch",
    path: "/orgs/{org}",
    summary: "Change the name, logo or two-factor requirement (admin)",
    request: { params: orgParamsSchema, body: describeJsonBody(organizationChangesSchema) },
    responses: {
      200: describeJsonResponse(organizationSchema, "The organization."),
      ...describeErrors(401, 403, 422),
    },
  }),
  async (c) => {
    const access = getAccess(c, c.req.valid("param").org, "admin");
    const organization = await runOrganizationWrite(c.var.dependencies, access, (transaction) =>
      updateOrganization(transaction, c.req.valid("json")),
    );
    return c.json(organization, 200);
  },
);
