import { BEARER_SCHEME_NAME } from "./http/authentication";
import { createRouter } from "./http/router";
import { passwordRoutes } from "./modules/account/passwordRoutes";
import { accountRoutes } from "./modules/account/routes";
import { activityRoutes } from "./modules/activity/routes";
import { assetRoutes } from "./modules/assets/routes";
import { authRoutes } from "./modules/auth/routes";
import { changeRoutes } from "./modules/changes/routes";
import { eventRoutes } from "./modules/events/routes";
import { evidenceRoutes } from "./modules/evidence/routes";
import { groupRoutes } from "./modules/groups/routes";
import { healthRoutes } from "./modules/health/routes";
import { identityRoutes } from "./modules/identities/routes";
import { importRoutes } from "./modules/imports/routes";
import { invitationAcceptanceRoutes } from "./modules/invitations/acceptanceRoutes";
import { invitationRoutes } from "./modules/invitations/routes";
import { linkRoutes } from "./modules/links/routes";
import { mediaRoutes } from "./modules/media/routes";
import { memberRoutes } from "./modules/members/routes";
import { organizationSettingsRoutes } from "./modules/organizationSettings/routes";
import { rootCauseRoutes } from "./modules/rootCauses/routes";
import { shareLinkRoutes } from "./modules/shareLinks/routes";
import { sharedReportRoutes } from "./modules/sharedReports/routes";
import { stepResultRoutes } from "./modules/stepResults/routes";
import { batchRoutes } from "./modules/sync/routes";
import { templateRoutes } from "./modules/templates/routes";
import { twoFactorRoutes } from "./modules/twoFactor/routes";
import { workOrderRoutes } from "./modules/workOrders/routes";

export const routes = createRouter();

routes.route("/", healthRoutes);
routes.route("/", authRoutes);
routes.route("/", twoFactorRoutes);
routes.route("/", identityRoutes);
routes.route("/", passwordRoutes);
routes.route("/", accountRoutes);
routes.route("/", invitationAcceptanceRoutes);
routes.route("/", linkRoutes);
routes.route("/", organizationSettingsRoutes);
routes.route("/", invitationRoutes);
routes.route("/", memberRoutes);
routes.route("/", groupRoutes);
routes.route("/", templateRoutes);
routes.route("/", rootCauseRoutes);
routes.route("/", importRoutes);
routes.route("/", mediaRoutes);
routes.route("/", shareLinkRoutes);
routes.route("/", sharedReportRoutes);
routes.route("/", activityRoutes);
routes.route("/", assetRoutes);
routes.route("/", changeRoutes);
routes.route("/", eventRoutes);
routes.route("/", evidenceRoutes);
routes.route("/", stepResultRoutes);
routes.route("/", batchRoutes);
routes.route("/", workOrderRoutes);

routes.openAPIRegistry.registerComponent("securitySchemes", BEARER_SCHEME_NAME, {
  type: "http",
  scheme: "bearer",
});

export function buildOpenApiDocument(): object {
  return routes.getOpenAPI31Document({
    openapi: "3.1.0",
    info: {
      title: "Torquemark API",
      version: "1.0.0",
      description:
        "Sign in with `POST /auth/login` and send `accessToken` as a bearer token. It lasts 15 " +
        "minutes. `GET /me/memberships` lists the organization IDs. The client picks the " +
        "lowercase UUID of a new asset, work order or evidence record. Times are ISO 8601 with " +
        "an offset. An error is `{ code, message }`.",
    },
  });
}
