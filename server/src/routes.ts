import { BEARER_SCHEME_NAME } from "./http/authentication";
import { createRouter } from "./http/router";
import { healthRoutes } from "./modules/health/routes";
import { importRoutes } from "./modules/imports/routes";
import { mediaRoutes } from "./modules/media/routes";
import { rootCauseRoutes } from "./modules/rootCauses/routes";
import { sharedReportRoutes } from "./modules/sharedReports/routes";
import { shareLinkRoutes } from "./modules/shareLinks/routes";
import { templateRoutes } from "./modules/templates/routes";

export const routes = createRouter();

routes.route("/", healthRoutes);
routes.route("/", templateRoutes);
routes.route("/", rootCauseRoutes);
routes.route("/", importRoutes);
routes.route("/", mediaRoutes);
routes.route("/", shareLinkRoutes);
routes.route("/", sharedReportRoutes);

routes.openAPIRegistry.registerComponent("securitySchemes", BEARER_SCHEME_NAME, {
  type: "http",
  scheme: "bearer",
});

export function buildOpenApiDocument(): object {
  return routes.getOpenAPI31Document({
    openapi: "3.1.0",
    info: { title: "Torquemark API", version: "1.0.0" },
  });
}
