import { randomUUID } from "node:crypto";

import type { TemplateStep } from "@/domain/checklist";
import { SYNC_ERROR_CODES } from "@/domain/errorCodes";
import type { Role } from "@/domain/permissions";
import type { Backend, Team } from "@/test/support/backend";

import { FakeAccounts } from "./fakeAccounts";
import { FakeOrganization } from "./fakeOrganization";
import { createForbiddenError, HttpError, Router } from "./http";
import { addAccountRoutes, addMediaRoutes, addShareRoutes, addSyncRoutes } from "./routes";
import type { WriteContext } from "./writeContext";

const ROOT_CAUSES = [
  { category: "mechanical", code: "M-01", label: "Bearing wear" },
  { category: "mechanical", code: "M-03", label: "Seal or gasket leak" },
  { category: "electrical", code: "E-01", label: "Loose connection" },
  { category: "environmental", code: "V-01", label: "Moisture or corrosion" },
  { category: "operational", code: "O-00", label: "No fault found" },
] as const;

/** The sign-in, sync, media and share routes, in memory. `test/contract` holds it to the server. */
export class FakeApi implements Backend {
  readonly apiUrl = "https://api.example.com";
  readonly router = new Router();
  readonly fetch = this.router.fetch;
  readonly organizations = new Map<string, FakeOrganization>();
  readonly accounts: FakeAccounts;
  getTime = () => Date.now();

  constructor(private readonly createId: () => string = () => randomUUID()) {
    this.accounts = new FakeAccounts(createId);
    addAccountRoutes(this);
    addSyncRoutes(this);
    addMediaRoutes(this);
    addShareRoutes(this);
  }

  authorize(request: Request, orgId: string): WriteContext {
    const user = this.accounts.authenticate(request);
    const organization = this.organizations.get(orgId);
    const member = organization?.members.get(user.uid);
    if (!organization || !member) throw createForbiddenError();
    if (!member.active) throw new HttpError(403, SYNC_ERROR_CODES.membershipRemoved);
    if (organization.getSettings().requireTotp && !user.totpEnrolled) {
      throw new HttpError(403, SYNC_ERROR_CODES.totpRequired);
    }
    return { organization, actor: member, nowMs: this.getTime(), createId: this.createId };
  }

  addMember(orgId: string, uid: string, role: Role, groupIds: string[] = []) {
    const { displayName, totpEnrolled } = this.accounts.users.get(uid)!;
    const member = { uid, orgId, role, groupIds, displayName, totpEnrolled, active: true };
    this.organizations.get(orgId)!.members.save(member);
  }

  async createTeam(steps: TemplateStep[], name = "Northgate Service"): Promise<Team> {
    const organization = new FakeOrganization(this.createId(), name);
    const orgId = organization.id;
    this.organizations.set(orgId, organization);
    const group = organization.groups.save({
      id: this.createId(),
      orgId,
      name: "Day shift",
      active: true,
    });

    const addLogin = (displayName: string, role: Role, groupIds: string[] = []) => {
      const { uid, email, password } = this.accounts.addUser({ displayName });
      this.addMember(orgId, uid, role, groupIds);
      return { uid, email, password };
    };

    return {
      orgId,
      groupId: group.id,
      admin: addLogin("Test Admin", "admin"),
      manager: addLogin("Test Manager", "manager"),
      technician: addLogin("Test Technician", "technician", [group.id]),
      secondTechnician: addLogin("Second Technician", "technician", [group.id]),
      template: organization.templates.save({
        id: this.createId(),
        orgId,
        name: "Quarterly inspection",
        version: 1,
        steps,
      }),
      rootCauses: ROOT_CAUSES.map((cause) =>
        organization.rootCauses.save({ ...cause, id: this.createId(), orgId, active: true }),
      ),
    };
  }
}
