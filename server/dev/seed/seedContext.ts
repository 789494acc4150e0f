import type {
  OrganizationActor,
  OrganizationWriteTransaction,
} from "../../src/database/organizationTransaction";
import type { StarterContent } from "../../src/modules/organizationCreation/createOrganization";
import { applyWrites } from "../../src/modules/sync/applyWrites";
import { batchWriteSchema, type BatchResult, type BatchWrite } from "../../src/schemas/batch";
import type { SeedFiles } from "./seedFiles";
import type { Username } from "./seedTypes";

export interface SeedMember extends OrganizationActor {
  username: Username;
  displayName: string;
}

/** One organization while it is being seeded. */
export interface SeedContext extends StarterContent {
  transaction: OrganizationWriteTransaction;
  organizationName: string;
  files: SeedFiles;
  members: SeedMember[];
  groups: { id: string; name: string }[];
  assets: { id: string; serial: string }[];
}

export function getItem<Item, Key extends keyof Item>(
  items: readonly Item[],
  key: Key,
  value: Item[Key] | undefined,
): Item {
  const item = items.find((candidate) => candidate[key] === value);
  if (!item) throw new Error(`The seed has no item with ${String(key)} ${String(value)}`);
  return item;
}

/** Applies `writes` as if `actor`'s phone had sent them at `now`. Throws when one is refused. */
export async function applyWritesAs(
  transaction: OrganizationWriteTransaction,
  actor: OrganizationActor,
  now: Date,
  writes: readonly BatchWrite[],
): Promise<BatchResult[]> {
  const validWrites = writes.map((write) => batchWriteSchema.parse(write));
  const results = await applyWrites({ ...transaction, actor, now }, validWrites);
  const refusedIndex = results.findIndex((result) => result.error);
  if (refusedIndex === -1) return results;
  const [write, result] = [writes[refusedIndex], results[refusedIndex]];
  throw new Error(`The seed write ${JSON.stringify(write)} was refused: ${result?.error?.message}`);
}
