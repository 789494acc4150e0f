import type { ApiClient } from "@/services/api/apiClient";
import type { Membership, User } from "@/services/api/types";
import { defineSetting } from "@/services/database/settings";

/** Cached in the user's database, so the app starts offline. */
export interface Account {
  user: User;
  memberships: Membership[];
  /** The selected organization. Null while the user has none, or has yet to pick one. */
  orgId: string | null;
}

export type Profile = Omit<Account, "orgId">;

export const cachedAccount = defineSetting<Account>("account");

export async function fetchProfile(api: ApiClient): Promise<Profile> {
  const [user, { memberships }] = await Promise.all([
    api.request("get", "/me"),
    api.request("get", "/me/memberships"),
  ]);
  return { user, memberships };
}

/** Keeps `preferredOrgId` if the user is a member of it, and selects a sole membership. */
export function buildAccount(profile: Profile, preferredOrgId: string | null): Account {
  const orgIds = profile.memberships.map((membership) => membership.orgId);
  const defaultOrgId = orgIds.length === 1 ? (orgIds[0] ?? null) : null;
  const isMember = preferredOrgId !== null && orgIds.includes(preferredOrgId);
  return { ...profile, orgId: isMember ? preferredOrgId : defaultOrgId };
}

export function getSelectedMembership({ memberships, orgId }: Account): Membership | null {
  return memberships.find((membership) => membership.orgId === orgId) ?? null;
}

/** True while the selected organization is blocked until the user enrolls a second factor. */
export function isEnrollmentRequired(account: Account): boolean {
  return getSelectedMembership(account)?.requireTotp === true && !account.user.totpEnrolled;
}
