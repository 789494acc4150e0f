import { insertInvitation } from "../accounts/support/invitations";
import { insertSharedOrder } from "../sharing/sharedOrders";
import {
  insertGroup,
  insertMember,
  insertTeam,
  insertUser,
  insertWorkOrder,
} from "../support/builders";
import { buildJpeg, createTemporaryDirectory, uploadFile } from "../support/mediaFiles";
import { createTestServer, type TestServer } from "../support/testServer";
import type { Operation } from "./openApiOperations";

export interface RouteRequest {
  /** Path and query parameters. */
  parameters?: Record<string, unknown>;
  body?: unknown;
}

export async function createRouteServer() {
  return createTestServer({
    environment: { MEDIA_DIRECTORY: await createTemporaryDirectory() },
    overrides: { mailer: { send: async () => {} } },
  });
}

/** Inserts an organization with a record for every route to act on. */
export async function createRouteFixture(server: TestServer) {
  const team = await insertTeam(server);
  const photo = await buildJpeg();
  const enrolledUser = await insertUser(server, { totpEnrolled: true });
  const sharedOrder = await insertSharedOrder(server, team);
  return {
    ...team,
    photo,
    photoPath: await uploadFile(server, team.technician, photo),
    colleague: await insertMember(server, team.orgId, { uid: enrolledUser.uid }),
    group: await insertGroup(server, team.orgId),
    invitation: await insertInvitation(server, team.orgId),
    activeOrder: await insertWorkOrder(server, team),
    completedOrder: sharedOrder.workOrder,
    shareToken: sharedOrder.pdfPath.replace("/r/", ""),
  };
}

export type RouteFixture = Awaited<ReturnType<typeof createRouteFixture>>;

function buildUrl(operation: Operation, values: Record<string, unknown>) {
  const path = operation.path.replace(/\{(\w+)\}/g, (_, name) =>
    encodeURIComponent(String(values[name]).toWellFormed()),
  );
  const queryEntries = operation.parameters
    .filter((parameter) => parameter.in === "query" && values[parameter.name] !== undefined)
    .map(({ name }) => [name, String(values[name])]);
  return `${path}?${new URLSearchParams(queryEntries)}`;
}

/** Returns the status and, for an error, its code. */
export async function callRoute(
  server: TestServer,
  operation: Operation,
  { parameters = {}, body }: RouteRequest,
  caller?: { uid: string; sessionId?: string },
) {
  const isJson = body !== undefined && !(body instanceof FormData);
  const response = await server.app.request(buildUrl(operation, parameters), {
    method: operation.method,
    body: isJson ? JSON.stringify(body) : (body as FormData | undefined),
    headers: {
      ...(isJson && { "content-type": "application/json" }),
      ...(caller && (await server.getAuthHeaders(caller))),
    },
  });

  if (!response.ok && response.headers.get("content-type")?.includes("json")) {
    return { status: response.status, code: (await response.json()).code };
  }
  // The event stream never ends by itself.
  await response.body?.cancel();
  return { status: response.status };
}
