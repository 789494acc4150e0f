import { eq } from "drizzle-orm";
import { describe, expect, it } from "vitest";

import { ROLES } from "@domain/permissions";

import { runOperatorWrite } from "../../src/database/organizationTransaction";
import { sessions } from "../../src/database/schema/credentials";
import { organizations } from "../../src/database/schema/organizations";
import { insertMember } from "../support/builders";
import { updateMember } from "../support/syncClient";
import { operations } from "./openApiOperations";
import { callRoute, createRouteFixture, createRouteServer } from "./routeFixture";
import {
  ACCOUNT_ROUTES,
  buildValidRequest,
  ORGANIZATION_ROUTES,
  PUBLIC_ROUTES,
} from "./routeRules";

const server = await createRouteServer();

// A denied request changes nothing, so the tests of denials share these.
const own = await createRouteFixture(server);
const other = await createRouteFixture(server);
const withRemovedAdmin = await createRouteFixture(server);
await updateMember(server, withRemovedAdmin.admin, { active: false });
const withTotpRequired = await createRouteFixture(server);
await runOperatorWrite(server.dependencies, withTotpRequired.orgId, ({ db }) =>
  db.update(organizations).set({ requireTotp: true }),
);

const endedSignIn = { uid: own.admin.uid, sessionId: await server.insertSession(own.admin.uid) };
await server.db.delete(sessions).where(eq(sessions.id, endedSignIn.sessionId));
const unassignedTechnician = await insertMember(server, own.orgId);

const FORBIDDEN = { status: 403, code: "forbidden" };
const UNAUTHORIZED = { status: 401, code: "unauthorized" };

const operationNames = operations.map(({ name }) => name).sort();

it("has an access rule for every documented route", () => {
  const ruleNames = [
    ...PUBLIC_ROUTES,
    ...Object.keys(ACCOUNT_ROUTES),
    ...Object.keys(ORGANIZATION_ROUTES),
  ];

  expect(ruleNames.sort()).toEqual(operationNames);
});

it("documents every route that it serves", () => {
  const servedNames = server.app.routes
    .filter(({ method, path }) => !(method === "ALL" && path === "/*") && path !== "/openapi.json")
    .map(({ method, path }) => `${method} ${path.replace(/:(\w+)/g, "{$1}")}`);

  expect([...new Set(servedNames)].sort()).toEqual(operationNames);
});

describe.each(operations.filter(({ name }) => name in ACCOUNT_ROUTES))("$name", (operation) => {
  const request = buildValidRequest(operation.name, own);

  it("refuses a signed-out caller", async () => {
    expect(await callRoute(server, operation, request)).toEqual(UNAUTHORIZED);
  });

  it("refuses the access token of an ended sign-in", async () => {
    expect(await callRoute(server, operation, request, endedSignIn)).toEqual(UNAUTHORIZED);
  });
});

describe.each(operations.filter(({ name }) => name in ORGANIZATION_ROUTES))(
  "$name",
  (operation) => {
    const [lowestRole] = ORGANIZATION_ROUTES[operation.name]!;
    const lowerRoles = ROLES.slice(ROLES.indexOf(lowestRole) + 1);
    const allowedRoles = ROLES.filter((role) => !lowerRoles.includes(role));
    const call = (fixture, caller?, orgId?) =>
      callRoute(server, operation, buildValidRequest(operation.name, fixture, orgId), caller);

    it.each(allowedRoles)("allows the %s", async (role) => {
      const fixture = await createRouteFixture(server);

      expect(await call(fixture, fixture[role])).toEqual({
        status: expect.toBeOneOf([200, 201, 204]),
      });
    });

    it.each(lowerRoles)("forbids the %s", async (role) => {
      expect(await call(own, own[role])).toEqual(FORBIDDEN);
    });

    it("refuses a signed-out caller", async () => {
      expect(await call(own)).toEqual(UNAUTHORIZED);
    });

    it("refuses the access token of an ended sign-in", async () => {
      expect(await call(own, endedSignIn)).toEqual(UNAUTHORIZED);
    });

    if (lowestRole === "technician" && /\{(id|woId)\}/.test(operation.path)) {
      it("forbids a technician who does not have the order", async () => {
        expect(await call(own, unassignedTechnician)).toEqual(FORBIDDEN);
      });
    }

    it("forbids the admin of another organization", async () => {
      expect(await call(own, other.admin)).toEqual(FORBIDDEN);
    });

    if (/\{org\}.*\{/.test(operation.path)) {
      it("forbids another organization's record under the caller's organization", async () => {
        expect(await call(own, other.admin, other.orgId)).toEqual(FORBIDDEN);
      });
    }

    it("refuses a removed member", async () => {
      const result = await call(withRemovedAdmin, withRemovedAdmin.admin);

      expect(result).toEqual({ status: 403, code: "membership_removed" });
    });

    it("refuses a member who has not enrolled the required second factor", async () => {
      const result = await call(withTotpRequired, withTotpRequired.admin);

      expect(result).toEqual({ status: 403, code: "totp_required" });
    });
  },
);

it("answers 403 and not 422 to an invalid body from another organization", async () => {
  const response = await server.request("POST", `/orgs/${own.orgId}/batch`, {
    as: other.admin,
    body: {},
  });

  expect(response.status).toBe(403);
});
