import type { TokenPair } from "@/services/api/types";
import { getSelectedMembership } from "@/services/auth/account";
import { selectQueueItems } from "@/services/database/queueItems";
import { createRuntime, type Runtime } from "@/services/runtime";
import { findInspection, getInspection } from "@/services/workOrders/inspection";
import type { Workspace } from "@/services/workspace";

import type { Backend, Login } from "./backend";
import {
  createFakeDevice,
  type FakeDevice,
  type FakeDeviceOptions,
} from "./device/createFakeDevice";

/** The app's real runtime on a fake device. It syncs only when told to, unless it is rendered. */
export class Phone {
  readonly device: FakeDevice;
  runtime: Runtime;

  constructor(
    backend: Pick<Backend, "apiUrl" | "fetch">,
    options: Partial<FakeDeviceOptions> = {},
  ) {
    this.device = createFakeDevice({ apiUrl: backend.apiUrl, fetch: backend.fetch, ...options });
    this.runtime = createRuntime(this.device.services);
  }

  get state() {
    const state = this.runtime.sessionStore.getState();
    if (state.status !== "signedIn")
      throw new Error(`status must be signedIn, found ${state.status}`);
    return state;
  }

  get workspace(): Workspace {
    const { context } = this.state.userSession;
    const { orgId, role, groupIds } = getSelectedMembership(this.state)!;
    return { ...context, orgId, actor: { uid: context.uid, role, groupIds } };
  }

  /** Signs in and runs the first sync. */
  async signIn({ email, password }: Login) {
    const tokens = await this.runtime.api.request("post", "/auth/login", {
      body: { email, password },
    });
    await this.runtime.session.completeSignIn(tokens as TokenPair);
    await this.sync();
  }

  /** Runs one sync that ignores retry delays, as a reconnect does. */
  sync() {
    return this.state.userSession.syncNow();
  }

  /** Kills the app and opens it again. */
  async restart() {
    this.runtime = createRuntime(this.device.restart());
    await this.runtime.session.restore();
  }

  listQueue() {
    return this.state.userSession.context.database.read((reader) =>
      selectQueueItems(reader, "1 ORDER BY id"),
    );
  }

  findInspection(woId: string) {
    const { database, orgId } = this.workspace;
    return database.read((reader) => findInspection(reader, orgId, woId));
  }

  getInspection(woId: string) {
    const { database, orgId } = this.workspace;
    return database.read((reader) => getInspection(reader, orgId, woId));
  }
}
