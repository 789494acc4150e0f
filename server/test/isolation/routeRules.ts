import { randomUUID } from "node:crypto";

import type { Role } from "@domain/permissions";

import { CHECKLIST_STEPS } from "../support/builders";
import { buildForm, computeSha256 } from "../support/mediaFiles";
import { buildAssetBody, buildEvidenceBody, getTime } from "../support/syncClient";
import type { RouteFixture, RouteRequest } from "./routeFixture";

/** Routes that need no access token. A secret in the request protects those that hold data. */
export const PUBLIC_ROUTES = [
  "GET /health",
  "POST /auth/login",
  "POST /auth/refresh",
  "POST /auth/logout",
  "POST /auth/totp/verify",
  "POST /auth/apple",
  "POST /auth/google",
  "POST /auth/password/forgot",
  "POST /auth/password/reset",
  "POST /invitations/{id}/preview",
  "POST /invitations/{id}/accept",
  "GET /link/invitation",
  "GET /link/reset-password",
  "GET /.well-known/apple-app-site-association",
  "GET /.well-known/assetlinks.json",
  "GET /r/{token}",
  "GET /r/{token}/details",
  "POST /r/{token}/details",
  "GET /r/{token}/media/{fileName}",
];

const withBody = (body: object) => () => ({ body });
const withCredential = (provider: "apple" | "google") => (fixture: RouteFixture) => ({
  body: fixture.credentials[provider],
});

/** Routes that act only on the caller's own account. */
export const ACCOUNT_ROUTES: Record<string, (fixture: RouteFixture) => RouteRequest> = {
  "POST /auth/totp/enroll": withBody({}),
  "POST /auth/totp/confirm": withBody({ code: "123456" }),
  "POST /auth/totp/remove": withBody({ code: "123456" }),
  "POST /me/identities/apple": withCredential("apple"),
  "POST /me/identities/google": withCredential("google"),
  "POST /me/password": withBody({ currentPassword: randomUUID(), newPassword: randomUUID() }),
  "GET /me": () => ({}),
  "PATCH /me": withBody({ displayName: "Renamed User" }),
  "GET /me/memberships": () => ({}),
  "POST /me/delete": withBody({}),
};

type OrganizationRule = [
  lowestRole: Role,
  buildValidRequest: (fixture: RouteFixture) => RouteRequest,
];

const TEMPLATE_BODY = { name: "Motor check", steps: CHECKLIST_STEPS };
const ASSET_FILE = {
  content: Buffer.from("kind,brand,model,serial\nequipment,Acme,P-300,S-1\n"),
  contentType: "text/csv",
};

function withId(id: string, body?: object): RouteRequest {
  return { parameters: { id }, body };
}

/** Routes that reach an organization's data. */
export const ORGANIZATION_ROUTES: Record<string, OrganizationRule> = {
  "GET /orgs/{org}": ["technician", () => ({})],
  "GET /orgs/{org}/changes": ["technician", () => ({})],
  "GET /orgs/{org}/events": ["technician", () => ({})],
  "POST /orgs/{org}/batch": ["technician", () => ({ body: { writes: [] } })],
  "GET /orgs/{org}/work-orders/{id}": ["technician", ({ activeOrder }) => withId(activeOrder.id)],
  "GET /orgs/{org}/work-orders/{id}/activity": [
    "technician",
    ({ activeOrder }) => withId(activeOrder.id),
  ],
  "PUT /orgs/{org}/work-orders/{id}": [
    "technician",
    ({ activeOrder }) => withId(activeOrder.id, { status: "in_progress", updatedAt: getTime(1) }),
  ],
  "PUT /orgs/{org}/step-results/{woId}/{stepId}": [
    "technician",
    ({ activeOrder }) => ({
      parameters: { woId: activeOrder.id, stepId: "measure" },
      body: { values: { voltage: 24 }, updatedAt: getTime(1) },
    }),
  ],
  "PUT /orgs/{org}/evidence/{id}": [
    "technician",
    ({ activeOrder, photoPath }) =>
      withId(randomUUID(), buildEvidenceBody(activeOrder.id, photoPath)),
  ],
  "POST /media": [
    "technician",
    ({ orgId, photo }) => ({
      parameters: { orgId, sha256: computeSha256(photo.content) },
      body: buildForm(photo),
    }),
  ],
  "GET /media/{org}/{fileName}": [
    "technician",
    ({ completedOrder }) => ({
      parameters: { fileName: completedOrder.reportPath!.split("/")[1] },
    }),
  ],
  "POST /work-orders/{id}/share": ["technician", ({ completedOrder }) => withId(completedOrder.id)],

  "DELETE /work-orders/{id}/share": ["manager", ({ completedOrder }) => withId(completedOrder.id)],
  "PUT /orgs/{org}/assets/{id}": ["manager", ({ asset }) => withId(asset.id, buildAssetBody())],
  "POST /orgs/{org}/assets/import": [
    "manager",
    () => ({ parameters: { dryRun: "false" }, body: buildForm(ASSET_FILE) }),
  ],
  "GET /orgs/{org}/templates": ["manager", () => ({})],
  "POST /orgs/{org}/templates": ["manager", () => ({ body: TEMPLATE_BODY })],
  "PUT /orgs/{org}/templates/{id}": [
    "manager",
    ({ template }) => withId(template.id, TEMPLATE_BODY),
  ],
  "GET /orgs/{org}/templates/{id}/versions/{version}": [
    "manager",
    ({ template }) => ({ parameters: { id: template.id, version: 1 } }),
  ],
  "GET /orgs/{org}/root-causes": ["manager", () => ({})],
  "POST /orgs/{org}/root-causes": [
    "manager",
    () => ({ body: { category: "mechanical", code: "M-9", label: "Worn seal" } }),
  ],
  "PATCH /orgs/{org}/root-causes/{id}": [
    "manager",
    ({ rootCause }) => withId(rootCause.id, { active: false }),
  ],

  "PATCH /orgs/{org}": ["admin", () => ({ body: { name: "Renamed Services" } })],
  "GET /orgs/{org}/invitations": ["admin", () => ({})],
  "POST /orgs/{org}/invitations": [
    "admin",
    () => ({ body: { email: "new@example.com", role: "technician" } }),
  ],
  "DELETE /orgs/{org}/invitations/{id}": ["admin", ({ invitation }) => withId(invitation.id)],
  "GET /orgs/{org}/members": ["admin", () => ({})],
  "PATCH /orgs/{org}/members/{id}": [
    "admin",
    ({ colleague }) => withId(colleague.uid, { role: "manager" }),
  ],
  "DELETE /orgs/{org}/members/{id}": ["admin", ({ colleague }) => withId(colleague.uid)],
  "DELETE /orgs/{org}/members/{id}/totp": ["admin", ({ colleague }) => withId(colleague.uid)],
  "GET /orgs/{org}/groups": ["admin", () => ({})],
  "POST /orgs/{org}/groups": ["admin", () => ({ body: { name: "Night shift" } })],
  "PATCH /orgs/{org}/groups/{id}": [
    "admin",
    ({ group }) => withId(group.id, { name: "Day shift" }),
  ],
  "DELETE /orgs/{org}/groups/{id}": ["admin", ({ group }) => withId(group.id)],
};

/** Returns the route's valid request on the records of `fixture`, under the path of `orgId`. */
export function buildValidRequest(routeName: string, fixture: RouteFixture, orgId = fixture.orgId) {
  const request = (ORGANIZATION_ROUTES[routeName]?.[1] ?? ACCOUNT_ROUTES[routeName])?.(fixture);
  return { ...request, parameters: { org: orgId, ...request?.parameters } };
}
