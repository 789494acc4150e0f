import { createForbiddenError } from "../errors";
import { runAccountTransaction, type DatabaseDependencies } from "./transaction";

/** For routes whose path has no organization. Throws 403 unless `uid` is or was its member. */
export async function getWorkOrderOrgId(
  dependencies: DatabaseDependencies,
  uid: string,
  workOrderId: string,
): Promise<string> {
  const { rows } = await runAccountTransaction(dependencies, uid, ({ client }) =>
    client.query<{ org_id: string | null }>("select work_order_org_id($1) as org_id", [
      workOrderId,
    ]),
  );
  const orgId = rows[0]?.org_id;
  if (!orgId) throw createForbiddenError();
  return orgId;
}
