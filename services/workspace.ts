import type { Mutex } from "async-mutex";

import type { Actor } from "@/domain/permissions";

import type { ApiClient } from "./api/apiClient";
import type { Database } from "./database/database";
import type { DeviceServices } from "./device/deviceServices";

/** The services of one signed-in user, across all of their organizations. */
export interface UserContext {
  uid: string;
  device: DeviceServices;
  api: ApiClient;
  database: Database;
  /** Held while a file is stored but not yet referenced by a row, and while files are deleted. */
  mediaMutex: Mutex;
  /** Held during a capture or its recovery, because only one pending capture is stored. */
  captureMutex: Mutex;
  /** Schedules a sync shortly. */
  requestSync(): void;
}

/** A user in one organization. */
export interface OrganizationContext extends UserContext {
  orgId: string;
}

/** The organization that the user has selected, with their role and groups in it. */
export interface Workspace extends OrganizationContext {
  actor: Actor;
}
