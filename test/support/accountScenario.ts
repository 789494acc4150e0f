import { randomBytes, randomUUID } from "node:crypto";

import { formatInvitationCode } from "@/domain/accountLinks";
import type { InvitationPreview } from "@/services/api/types";
import type { FakeApi } from "@/test/fakeApi/fakeApi";
import { HttpError } from "@/test/fakeApi/http";

import { createScenario } from "./scenario";

export const TOTP_SECRET = "JBSWY3DPEHPK3PXP";
export const TOTP_CODE = "123456";
export const RECOVERY_CODE = "ABCD-EFGH-JKMN-PQRS";

export const createSecret = () => randomBytes(32).toString("base64url");

function assertSecondFactor(code: string) {
  if (![TOTP_CODE, RECOVERY_CODE].includes(code)) {
    throw new HttpError(401, "invalid_code", "That code is not right.");
  }
}

function addTwoFactorRoutes({ router, accounts }: FakeApi) {
  router.add("POST /auth/totp/verify", async ({ request }) => {
    const { totpChallenge: uid, code } = await request.json();
    assertSecondFactor(code);
    return accounts.createSignIn(uid);
  });
  router.add("POST /auth/totp/enroll", async ({ request }) => {
    if (accounts.authenticate(request).totpEnrolled)
      assertSecondFactor((await request.json()).code);
    return { secret: TOTP_SECRET, otpauthUri: `otpauth://totp/Torquemark?secret=${TOTP_SECRET}` };
  });
  router.add("POST /auth/totp/confirm", async ({ request }) => {
    assertSecondFactor((await request.json()).code);
    accounts.authenticate(request).totpEnrolled = true;
    return { recoveryCodes: [RECOVERY_CODE] };
  });
  router.add("POST /auth/totp/remove", async ({ request }) => {
    assertSecondFactor((await request.json()).code);
    accounts.authenticate(request).totpEnrolled = false;
  });
}

function addProfileRoutes({ router, accounts }: FakeApi) {
  function authenticateWithPassword(request: Request, password: string) {
    const user = accounts.authenticate(request);
    if (user.password === password) return user;
    throw new HttpError(401, "invalid_credentials", "That password is not right.");
  }

  router.add("PATCH /me", async ({ request }) =>
    Object.assign(accounts.authenticate(request), await request.json()),
  );
  router.add("POST /me/password", async ({ request }) => {
    const { currentPassword, newPassword } = await request.json();
    authenticateWithPassword(request, currentPassword).password = newPassword;
  });
  router.add("POST /me/identities/google", ({ request }) =>
    Object.assign(accounts.authenticate(request), { providers: ["google"] }),
  );
  router.add("POST /me/delete", async ({ request }) => {
    accounts.users.delete(authenticateWithPassword(request, (await request.json()).password).uid);
  });
}

/** Returns the invitation's code. */
function addInvitation(api: FakeApi, orgId: string, fields: Partial<InvitationPreview>) {
  const id = randomUUID();
  const email = fields.email ?? "invited@example.com";
  const invitation: InvitationPreview = {
    orgName: api.organizations.get(orgId)!.getSettings().name,
    role: "technician",
    email,
    state: "pending",
    hasAccount: [...api.accounts.users.values()].some((user) => user.email === email),
    expiresAt: new Date().toISOString(),
    ...fields,
  };

  api.router.add(`POST /invitations/${id}/preview`, () => invitation);
  api.router.add(`POST /invitations/${id}/accept`, async ({ request }) => {
    const { account, confirmOtherEmail } = await request.json();
    const user = account
      ? api.accounts.addUser({ ...account, email })
      : api.accounts.authenticate(request);
    if (user.email !== email && invitation.hasAccount) throw new HttpError(409, "wrong_account");
    if (user.email !== email && !confirmOtherEmail)
      throw new HttpError(409, "confirmation_required");

    api.addMember(orgId, user.uid, invitation.role);
    invitation.state = "accepted";
    return { orgId, tokens: account ? api.accounts.createSignIn(user.uid) : null };
  });
  return formatInvitationCode({ id, secret: createSecret() });
}

/** A scenario whose fake API also answers the account routes, as far as the screens need. */
export async function createAccountScenario() {
  const scenario = await createScenario();
  const { api, team } = scenario;
  addTwoFactorRoutes(api);
  addProfileRoutes(api);

  return {
    ...scenario,
    technician: api.accounts.users.get(team.technician.uid)!,
    invite: (fields: Partial<InvitationPreview> = {}) => addInvitation(api, team.orgId, fields),

    /** Makes the technician a member of a second organization. */
    async joinSecondOrganization() {
      const { orgId } = await api.createTeam([], "Eastbank Cooling");
      api.addMember(orgId, team.technician.uid, "manager");
      return orgId;
    },
  };
}
