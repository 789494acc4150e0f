import { eq } from "drizzle-orm";

import { canManage } from "@domain/permissions";

import type { OrganizationTransaction } from "../../database/organizationTransaction";
import { changeCounters } from "../../database/schema/organizations";
import type { ChangesPage } from "../../schemas/changes";
import {
  decodeCursor,
  encodeCursor,
  hashGroups,
  SCAN_PHASES,
  type Cursor,
  type ScanPhase,
} from "./cursor";
import { readDelta } from "./readDelta";
import { SCAN_READERS } from "./readScan";
import { EMPTY_RECORDS, type PageRecords, type RawChangesPage } from "./records";
import { selectCurrentTemplates, selectReferenceData } from "./referenceData";

interface Page {
  records: PageRecords;
  next: Cursor;
}

const PERCENT_RANGES: Record<ScanPhase, [start: number, end: number]> = {
  activeOrders: [0, 20],
  lostOrders: [20, 20],
  assets: [20, 45],
  completedOrders: [45, 100],
};

/** IDs are random and each phase reads them in order, so the last ID measures it without a count. */
function getSnapshotProgress({ phases, afterId }: Cursor): ChangesPage["snapshotProgress"] {
  const [phase] = phases;
  const [start, end] = phase ? PERCENT_RANGES[phase] : [100, 100];
  const fraction = afterId === null ? 0 : parseInt(afterId.slice(0, 4), 16) / 0x10000;
  return {
    isActiveWorkComplete: phase !== "activeOrders",
    percent: Math.floor(start + (end - start) * fraction),
  };
}

/** A change of role or groups changes which orders are visible without changing any of them. */
function rescanOnAccessChange({ actor }: OrganizationTransaction, cursor: Cursor): Cursor {
  const access = { isManager: canManage(actor.role), groupsHash: hashGroups(actor) };
  const isRoleChanged = access.isManager !== cursor.isManager;
  if (!isRoleChanged && access.groupsHash === cursor.groupsHash) return cursor;

  const duePhases = new Set<ScanPhase>([...cursor.phases, "activeOrders", "lostOrders"]);
  // The role decides which share tokens the completed orders carry.
  if (isRoleChanged) duePhases.add("completedOrders");
  const phases = SCAN_PHASES.filter((phase) => duePhases.has(phase));
  return { ...cursor, ...access, phases, afterId: null };
}

async function readNextPage(transaction: OrganizationTransaction, cursor: Cursor): Promise<Page> {
  const [phase, ...laterPhases] = cursor.phases;
  if (phase) {
    const { records, afterId } = await SCAN_READERS[phase](transaction, cursor);
    const phases = afterId === null ? laterPhases : cursor.phases;
    return { records: { ...EMPTY_RECORDS, ...records }, next: { ...cursor, phases, afterId } };
  }
  if (cursor.revision === transaction.revision) return { records: EMPTY_RECORDS, next: cursor };

  const { records, revision } = await readDelta(transaction, cursor.revision);
  return { records, next: { ...cursor, revision } };
}

async function readFirstPage(transaction: OrganizationTransaction, epoch: string): Promise<Page> {
  const { orgId, actor, revision } = transaction;
  const [referenceData, templates, { records, next }] = await Promise.all([
    selectReferenceData(transaction, { after: -1, upTo: revision }),
    selectCurrentTemplates(transaction),
    readNextPage(transaction, {
      orgId,
      epoch,
      revision,
      isManager: canManage(actor.role),
      groupsHash: hashGroups(actor),
      phases: ["activeOrders", "assets", "completedOrders"],
      afterId: null,
      isFirstDownload: true,
    }),
  ]);
  return { records: { ...records, ...referenceData, templates }, next };
}

async function readEpoch({ db, orgId }: OrganizationTransaction): Promise<string> {
  const [counter] = await db.select().from(changeCounters).where(eq(changeCounters.orgId, orgId));
  if (!counter) throw new Error(`orgId ${orgId} has no change counter`);
  return counter.epoch;
}

export async function readChanges(
  transaction: OrganizationTransaction,
  since: string | undefined,
): Promise<RawChangesPage> {
  const cursor = since ? decodeCursor(since, transaction.orgId) : null;
  const epoch = await readEpoch(transaction);
  // A cursor ahead of the counter reveals a restore that did not start a new epoch.
  const isReset =
    cursor !== null && (cursor.epoch !== epoch || cursor.revision > transaction.revision);
  const { records, next } =
    cursor === null || isReset
      ? await readFirstPage(transaction, epoch)
      : await readNextPage(transaction, rescanOnAccessChange(transaction, cursor));

  const isScanning = next.phases.length > 0;
  return {
    cursor: encodeCursor({ ...next, isFirstDownload: next.isFirstDownload && isScanning }),
    hasMore: isScanning || next.revision < transaction.revision,
    isReset,
    serverTime: transaction.now.toISOString(),
    snapshotProgress: next.isFirstDownload ? getSnapshotProgress(next) : null,
    ...records,
  };
}
