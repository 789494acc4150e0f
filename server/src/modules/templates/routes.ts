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
import { templateSchema, templateWriteSchema } from "../../schemas/template";
import { createTemplate, getTemplateVersion, listTemplates, updateTemplate } from "./service";

export const templateRoutes = createRouter();

templateRoutes.openapi(
  createRoute({
    ...authenticated,
    method: "get",
    path: "/orgs/{org}/templates",
    summary: "List the latest version of each checklist (manager)",
    request: { params: orgParamsSchema },
    responses: {
      200: describeJsonResponse(
        z.object({ templates: z.array(templateSchema) }),
        "Sorted by name.",
      ),
      ...describeErrors(401, 403, 422),
    },
  }),
  async (c) => {
    const access = getAccess(c, c.req.valid("param").org, "manager");
    const templates = await runOrganizationRead(c.var.dependencies, access, listTemplates);
    return c.json({ templates }, 200);
  },
);

templateRoutes.openapi(
  createRoute({
    ...authenticated,
    method: "get",
    path: "/orgs/{org}/templates/{id}/versions/{version}",
    summary: "Get one version of a checklist (manager)",
    request: {
      params: orgRecordParamsSchema.extend({
        version: z.coerce
          .number()
          .int()
          .min(1)
          .max(2 ** 31 - 1),
      }),
    },
    responses: {
      200: describeJsonResponse(templateSchema, "The version."),
      ...describeErrors(401, 403, 422),
    },
  }),
  async (c) => {
    const { org, id, version } = c.req.valid("param");
    const access = getAccess(c, org, "manager");
    const template = await runOrganizationRead(c.var.dependencies, access, (transaction) =>
      getTemplateVersion(transaction, id, version),
    );
    return c.json(template, 200);
  },
);

templateRoutes.openapi(
  createRoute({
    ...authenticated,
    method: "post",
    path: "/orgs/{org}/templates",
    summary: "Create a checklist (manager)",
    request: { params: orgParamsSchema, body: describeJsonBody(templateWriteSchema) },
    responses: {
      201: describeJsonResponse(templateSchema, "Version 1."),
      ...describeErrors(400, 401, 403, 409, 413, 422),
    },
  }),
  async (c) => {
    const access = getAccess(c, c.req.valid("param").org, "manager");
    const template = await runOrganizationWrite(c.var.dependencies, access, (transaction) =>
      createTemplate(transaction, c.req.valid("json")),
    );
    return c.json(template, 201);
  },
);

templateRoutes.openapi(
  createRoute({
    ...authenticated,
    method: "put",
    path: "/orgs/{org}/templates/{id}",
    summary: "Edit a checklist, as a new version (manager)",
    request: { params: orgRecordParamsSchema, body: describeJsonBody(templateWriteSchema) },
    responses: {
      200: describeJsonResponse(
        templateSchema,
        "The new version, or the latest if nothing changed.",
      ),
      ...describeErrors(400, 401, 403, 409, 413, 422),
    },
  }),
  async (c) => {
    const { org, id } = c.req.valid("param");
    const access = getAccess(c, org, "manager");
    const template = await runOrganizationWrite(c.var.dependencies, access, (transaction) =>
      updateTemplate(transaction, id, c.req.valid("json")),
    );
    return c.json(template, 200);
  },
);
