import { expect } from "vitest";

import { createFakeIdentityProvider } from "../accounts/support/fakeIdentityProvider";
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

const identityProvider = await createFakeIdentityProvider();

export async function createRouteServer() {
  const { settings } = identityProvider;
  return createTestServer({
    environment: { MEDIA_DIRECTORY: await createTemporaryDirectory() },
    overrides: {
      mailer: { send: async () => {} },
      identityProviders: { apple: settings, google: settings, appleGrants: null },
    },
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
    credentials: {
      apple: await identityProvider.createCredential("apple"),
      google: await identityProvider.createCredential("google"),
    },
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

/** `encodeURIComponent` throws on an unpaired surrogate, which a client can send as three bytes. */
function encodeValue(value: unknown) {
  const parts = String(value).split(/\p{Surrogate}/u);
  return parts.map(encodeURIComponent).join("%ED%A0%80");
}

function buildUrl(operation: Operation, values: Record<string, unknown>) {
  const path = operation.path.replace(/\{(\w+)\}/g, (_, name) => encodeValue(values[name]));
  const queryEntries = operation.parameters
    .filter((parameter) => parameter.in === "query" && values[parameter.name] !== undefined)
    .map(({ name }) => `${name}=${encodeValue(values[name])}`);
  return `${path}?${queryEntries.join("&")}`;
}

/** Returns the status and, for an error, its code. Fails on an error without a code and message. */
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
    const error = await response.json();
    expect(error).toMatchObject({ code: expect.any(String), message: expect.any(String) });
    return { status: response.status, code: error.code };
  }
  // Only the routes that people open in a browser answer an error with a page.
  if (!response.ok) expect(operation.path).toMatch(/^\/(r|link)\//);
  // The event stream never ends by itself.
  await response.body?.cancel();
  return { status: response.status };
}
