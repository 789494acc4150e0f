import { createRoute, z } from "@hono/zod-openapi";

import { WEB_LINK_PATH } from "@domain/accountLinks";

import { createRouter, describeErrors, describeJsonResponse } from "../../http/router";
import { ApiError } from "../../errors";
import { renderPage } from "../../pages/renderPage";
import { buildLinkPage } from "./linkPage";

export const linkRoutes = createRouter();

for (const kind of ["invitation", "reset-password"] as const) {
  linkRoutes.openapi(
    createRoute({
      method: "get",
      path: `${WEB_LINK_PATH}/${kind}`,
      summary: `Show the page that opens the app for an emailed ${kind} link`,
      request: { query: z.object({ code: z.string().optional() }) },
      responses: {
        200: { description: "An HTML page with a button and the code to paste." },
        404: { description: "An HTML page that says the link is incomplete." },
      },
    }),
    (c) => renderPage(c, buildLinkPage(kind, c.req.valid("query").code ?? "")),
  );
}

linkRoutes.openapi(
  createRoute({
    method: "get",
    path: "/.well-known/apple-app-site-association",
    summary: "Let the iOS app open emailed links",
    responses: {
      200: describeJsonResponse(z.looseObject({}), "Apple's associated domains file."),
      ...describeErrors(404),
    },
  }),
  (c) => {
    const { APPLE_TEAM_ID, IOS_BUNDLE_ID } = c.var.dependencies.config;
    if (!APPLE_TEAM_ID || !IOS_BUNDLE_ID) {
      throw new ApiError(404, "not_found", "APPLE_TEAM_ID and IOS_BUNDLE_ID must be set.");
    }
    const appIDs = [`${APPLE_TEAM_ID}.${IOS_BUNDLE_ID}`];
    const components = [{ "/": `${WEB_LINK_PATH}/*` }];
    return c.json({ applinks: { details: [{ appIDs, components }] } }, 200);
  },
);

linkRoutes.openapi(
  createRoute({
    method: "get",
    path: "/.well-known/assetlinks.json",
    summary: "Let the Android app open emailed links",
    responses: {
      200: describeJsonResponse(z.array(z.looseObject({})), "Digital Asset Links statements."),
      ...describeErrors(404),
    },
  }),
  (c) => {
    const { ANDROID_PACKAGE_NAME, ANDROID_CERT_FINGERPRINTS } = c.var.dependencies.config;
    if (!ANDROID_PACKAGE_NAME || ANDROID_CERT_FINGERPRINTS.length === 0) {
      const message = "ANDROID_PACKAGE_NAME and ANDROID_CERT_FINGERPRINTS must be set.";
      throw new ApiError(404, "not_found", message);
    }
    const target = {
      namespace: "android_app",
      package_name: ANDROID_PACKAGE_NAME,
      sha256_cert_fingerprints: ANDROID_CERT_FINGERPRINTS,
    };
    return c.json([{ relation: ["delegate_permission/common.handle_all_urls"], target }], 200);
  },
);
