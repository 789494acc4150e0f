import type { InvitationCode } from "@/domain/accountLinks";
import type { InvitationPreview } from "@/services/api/types";
import type { Runtime } from "@/services/runtime";

import { deletePendingInvitation } from "./pendingInvitation";

export interface AcceptOptions {
  /** Creates this account. Only for a caller who is signed out. */
  account?: { displayName: string; password: string };
  confirmOtherEmail?: boolean;
}

export function fetchInvitation(
  { api }: Runtime,
  { id, secret }: InvitationCode,
): Promise<InvitationPreview> {
  return api.request("post", "/invitations/{id}/preview", { params: { id }, body: { secret } });
}

/** Joins the organization and opens it. */
export async function acceptInvitation(
  { api, device, session }: Runtime,
  { id, secret }: InvitationCode,
  options: AcceptOptions,
): Promise<void> {
  const { orgId, tokens } = await api.request("post", "/invitations/{id}/accept", {
    params: { id },
    body: { secret, ...options },
  });
  await deletePendingInvitation(device);
  await (tokens ? session.completeSignIn(tokens, orgId) : session.refreshAccount(orgId));
}
