import { getStateFromPath, type LinkingOptions } from "@react-navigation/native";

import { APP_LINK_SCHEME, WEB_LINK_PATH } from "@/domain/accountLinks";

import type { RootStackParamList } from "./routes";

const LINK_CONFIG = {
  screens: {
    Invitation: { path: "invitation", alias: [`${WEB_LINK_PATH}/invitation`] },
    ResetPassword: { path: "reset-password", alias: [`${WEB_LINK_PATH}/reset-password`] },
    WorkOrder: "work-orders/:workOrderId",
    Step: "work-orders/:workOrderId/steps/:stepId",
    AssetDetail: "assets/:assetId",
  },
} satisfies LinkingOptions<RootStackParamList>["config"];

type LinkedRouteName = keyof typeof LINK_CONFIG.screens;

export type LinkTarget = {
  [Name in LinkedRouteName]: { name: Name; params: RootStackParamList[Name] };
}[LinkedRouteName];

const LINK_PREFIX_PATTERN = new RegExp(`^(${APP_LINK_SCHEME}://|https?://[^/]+)`, "i");

/** Returns the screen that `url` opens, or null when it is not a link of this app. */
export function parseLink(url: string): LinkTarget | null {
  try {
    const path = url.replace(LINK_PREFIX_PATTERN, "");
    const route = getStateFromPath<RootStackParamList>(path, LINK_CONFIG)?.routes[0];
    return route ? ({ name: route.name, params: route.params } as LinkTarget) : null;
  } catch {
    // Decoding throws on a malformed percent escape.
    return null;
  }
}
