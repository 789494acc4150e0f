import type { Runtime } from "@/services/runtime";
import { listQueueCounts } from "@/services/sync/queueQueries";
import { UserError } from "@/services/userError";

import type { FakePushGateway } from "../simulation/fakePushGateway";

/** Each user has a database until they sign out, and expo-sqlite holds only five in a browser. */
async function signOutUnlessWorkIsPending(runtime: Runtime): Promise<void> {
  const state = runtime.sessionStore.getState();
  if (state.status !== "signedIn") return;
  const queueCounts = await state.userSession.context.database.read(listQueueCounts);
  if (queueCounts.length === 0) await runtime.session.signOut();
}

export async function signInWithTestLogin(
  runtime: Runtime,
  { email, password }: { email: string; password: string },
): Promise<void> {
  const result = await runtime.api.request("post", "/auth/login", { body: { email, password } });
  if (!("accessToken" in result)) {
    throw new UserError("This login has two-factor authentication. Use the sign-in screen.");
  }
  await signOutUnlessWorkIsPending(runtime);
  await runtime.session.completeSignIn(result);
}

/** Announces the newest active order on the phone as if it had just been assigned. */
export async function emitAssignment(runtime: Runtime, gateway: FakePushGateway): Promise<void> {
  const state = runtime.sessionStore.getState();
  if (state.status !== "signedIn") throw new UserError("Sign in first.");
  const workOrder = await state.userSession.context.database.read((reader) =>
    reader.getFirst<{ id: string }>(
      `SELECT id FROM work_orders WHERE org_id = ? AND is_listed = 1 AND status <> 'completed'
       ORDER BY created_at DESC LIMIT 1`,
      [state.orgId],
    ),
  );
  if (!workOrder) throw new UserError("This login has no active work order.");
  gateway.emitAssignment(workOrder.id);
}
