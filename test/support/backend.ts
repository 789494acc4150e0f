import type { TemplateStep } from "@/domain/checklist";
import type { ChecklistTemplate, RootCause } from "@/services/api/types";

import type { FetchHandler } from "./device/fakeNetwork";

export interface Login {
  uid: string;
  email: string;
  password: string;
}

/** A new organization. Both technicians are in the group. */
export interface Team {
  orgId: string;
  admin: Login;
  manager: Login;
  technician: Login;
  secondTechnician: Login;
  groupId: string;
  template: ChecklistTemplate;
  rootCauses: RootCause[];
}

/** The fake API or the real server. */
export interface Backend {
  apiUrl: string;
  fetch: FetchHandler;
  createTeam(steps: TemplateStep[]): Promise<Team>;
}
