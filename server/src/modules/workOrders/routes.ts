import { createRoute } from "@hono/zod-openapi";

import { runOrganizationRead } from "../../database/organizationTransaction";
import { authenticated } from "../../http/authentication";
import { getAccess } from "../../http/organizationAccess";
import {
  createRouter,
  describeErrors,
  describeJsonBody,
  describeJsonResponse,
  orgRecordParamsSchema,
} from "../../http/router";
import {
  workOrderDetailSchema,
  workOrderSchema,
  workOrderWriteSchema,
} from "../../schemas/workOrder";
import { applySingleWrite, idempotencyHeadersSchema } from "../sync/singleWrite";
import { getWorkOrderDetail } from "./workOrderDetail";

export const workOrderRoutes = createRouter();

workOrderRoutes.openapi(
  createRoute({
    ...authenticated,
    method: "put",
    path: "/orgs/{org}/work-orders/{id}",
    summary: "Create, edit, start or close a work order",
    request: {
      params: orgRecordParamsSchema,
      headers: idempotencyHeadersSchema,
      body: describeJsonBody(workOrderWriteSchema),
    },
    responses: {
      200: describeJsonResponse(workOrderSchema, "The stored record."),
      ...describeErrors(400, 401, 403, 409, 413, 422),
    },
  }),
  async (c) => {
    const { org, id } = c.req.valid("param");
    const body = c.req.valid("json");
    return c.json(await applySingleWrite(c, org, { entity: "workOrder", id, body }), 200);
  },
);

workOrderRoutes.openapi(
  createRoute({
    ...authenticated,
    method: "get",
    path: "/orgs/{org}/work-orders/{id}",
    summary: "Get a work order with its step results, evidence and signatures",
    request: { params: orgRecordParamsSchema },
    responses: {
      200: describeJsonResponse(workOrderDetailSchema, "The work order."),
      ...describeErrors(401, 403, 422),
    },
  }),
  async (c) => {
    const { org, id } = c.req.valid("param");
    const detail = await runOrganizationRead(c.var.dependencies, getAccess(c, org), (transaction) =>
      getWorkOrderDetail(transaction, id),
    );
    return c.json(detail, 200);
  },
);
