import { createHash } from "node:crypto";

import { SYNC_ERROR_CODES } from "@/domain/errorCodes";
import { getMediaPath, type MediaContentType } from "@/domain/media";
import { canCreateShareToken, canManage } from "@/domain/permissions";
import type { BatchWrite } from "@/services/api/types";

import { applyWrite, replaceWithReceipt } from "./applyWrite";
import type { FakeApi } from "./fakeApi";
import { createForbiddenError, createJsonResponse, HttpError, type RouteInput } from "./http";
import { listChanges } from "./listChanges";

export function addAccountRoutes(api: FakeApi) {
  const { router, accounts } = api;

  router.add("POST /auth/login", async ({ request }) => {
    const { email, password } = await request.json();
    return accounts.logIn(email, password);
  });
  router.add("POST /auth/refresh", async ({ request }) =>
    accounts.refresh((await request.json()).refreshToken),
  );
  router.add("POST /auth/logout", async ({ request }) =>
    accounts.logOut((await request.json()).refreshToken),
  );
  router.add("GET /me", ({ request }) => {
    const { password, ...user } = accounts.authenticate(request);
    return user;
  });
  router.add("GET /me/memberships", ({ request }) => {
    const { uid, totpEnrolled } = accounts.authenticate(request);
    const memberships = [...api.organizations.values()].flatMap((organization) => {
      const member = organization.members.get(uid);
      if (!member?.active) return [];
      const { id: orgId, name: orgName, requireTotp } = organization.getSettings();
      return {
        orgId,
        orgName,
        requireTotp,
        totpEnrolled,
        role: member.role,
        groupIds: member.groupIds,
      };
    });
    return { memberships };
  });
}

export function addSyncRoutes(api: FakeApi) {
  const { router } = api;
  const authorize = ({ request, params }: RouteInput) => api.authorize(request, params.org!);

  const addPutRoute = (entity: BatchWrite["entity"], path: string) =>
    router.add(`PUT /orgs/{org}/${path}`, async (input) => {
      const idempotencyKey = input.request.headers.get("Idempotency-Key") ?? undefined;
      const write = { entity, ...input.params, idempotencyKey, body: await input.request.json() };
      const result = applyWrite(authorize(input), write as BatchWrite);
      return createJsonResponse(result.error ?? result[entity], result.status);
    });
  addPutRoute("asset", "assets/{id}");
  addPutRoute("workOrder", "work-orders/{id}");
  addPutRoute("stepResult", "step-results/{woId}/{stepId}");
  addPutRoute("evidence", "evidence/{id}");

  router.add("POST /orgs/{org}/batch", async (input) => {
    const { writes, preferReceipts }: { writes: BatchWrite[]; preferReceipts?: boolean } =
      await input.request.json();
    const context = authorize(input);
    const results = writes.map((write) => {
      const result = applyWrite(context, write);
      return preferReceipts ? replaceWithReceipt(result, write) : result;
    });
    return { results, serverTime: new Date(context.nowMs).toISOString() };
  });
  router.add("GET /orgs/{org}/changes", (input) => {
    const { organization, actor, nowMs } = authorize(input);
    return listChanges(organization, actor, input.query.get("since"), nowMs);
  });
  router.add("GET /orgs/{org}/work-orders/{id}", (input) => {
    const { organization, actor } = authorize(input);
    const workOrder = organization.getVisibleWorkOrder(actor, input.params.id!);
    const { signatures } = organization.metadata.get(workOrder.id)!;
    return {
      ...organization.hideShareToken(actor, workOrder),
      ...organization.getResults(workOrder.id),
      signatures,
    };
  });
  router.add("GET /orgs/{org}/work-orders/{id}/activity", (input) => {
    const { organization, actor } = authorize(input);
    const { id } = organization.getVisibleWorkOrder(actor, input.params.id!);
    const events = organization.auditEvents.filter((event) => event.woId === id);
    return { events: events.map(({ woId, ...event }) => event) };
  });
}

/** Reads a multipart body that has a single part. */
async function readFilePart(request: Request) {
  const body = Buffer.from(await request.arrayBuffer());
  const headerEnd = body.indexOf("\r\n\r\n");
  const contentType = /Content-Type: (\S+)/i.exec(body.subarray(0, headerEnd).toString())?.[1];
  const bytes = body.subarray(headerEnd + 4, body.lastIndexOf("\r\n--"));
  return { bytes, contentType: contentType as MediaContentType };
}

export function addMediaRoutes(api: FakeApi) {
  api.router.add("POST /media", async ({ request, query }) => {
    const { organization } = api.authorize(request, query.get("orgId") ?? "");
    const { bytes, contentType } = await readFilePart(request);
    const sha256 = createHash("sha256").update(bytes).digest("hex");
    if (sha256 !== query.get("sha256")) {
      throw new HttpError(422, SYNC_ERROR_CODES.checksumMismatch, "The file arrived damaged.");
    }
    const remotePath = getMediaPath({ orgId: organization.id, sha256, contentType });
    organization.media.set(remotePath, bytes);
    return { remotePath, sha256, byteSize: bytes.length };
  });
  api.router.add("GET /media/{org}/{fileName}", ({ request, params }) => {
    const bytes = api
      .authorize(request, params.org!)
      .organization.media.get(`${params.org}/${params.fileName}`);
    if (!bytes) throw createForbiddenError();
    return new Response(new Uint8Array(bytes));
  });
}

export function addShareRoutes(api: FakeApi) {
  const { router } = api;

  function loadWorkOrder({ request, params }: RouteInput) {
    const owner = [...api.organizations.values()].find(({ workOrders }) =>
      workOrders.get(params.id!),
    );
    const context = api.authorize(request, owner?.id ?? "");
    return {
      ...context,
      workOrder: context.organization.getVisibleWorkOrder(context.actor, params.id!),
    };
  }

  router.add("POST /work-orders/{id}/share", (input) => {
    const { organization, actor, workOrder, createId } = loadWorkOrder(input);
    if (!canCreateShareToken(actor, workOrder)) throw createForbiddenError();
    if (workOrder.status !== "completed") throw new HttpError(409, "order_not_closed");

    const token = workOrder.shareToken ?? createId().replace(/-/g, "");
    organization.workOrders.save({ ...workOrder, shareToken: token, shareRevoked: false });
    const url = `${api.apiUrl}/r/${token}`;
    return { token, url, detailsUrl: `${url}/details` };
  });
  router.add("DELETE /work-orders/{id}/share", (input) => {
    const { organization, actor, workOrder } = loadWorkOrder(input);
    if (!canManage(actor.role)) throw createForbiddenError();
    organization.workOrders.save({ ...workOrder, shareToken: null, shareRevoked: true });
  });
  router.add("GET /r/{token}", ({ params }) => {
    for (const { workOrders, media } of api.organizations.values()) {
      const reportPath = workOrders
        .list()
        .find((order) => order.shareToken === params.token)?.reportPath;
      const headers = { "Content-Type": "application/pdf" };
      if (reportPath) return new Response(new Uint8Array(media.get(reportPath)!), { headers });
    }
    throw new HttpError(404, "not_found");
  });
}
