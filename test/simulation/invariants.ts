import assert from "node:assert/strict";

import { serializeReportContent } from "@/domain/reportContent";
import { canViewWorkOrder } from "@/domain/visibility";
import type { AuditEvent, WorkOrder, WorkOrderDetail } from "@/services/api/types";
import { isClosedElsewhere } from "@/services/database/queueItems";
import { downloadWorkOrderDetail } from "@/services/workOrders/workOrderDetail";
import type { Phone } from "@/test/support/phone";

import { REPORT_PREFIX } from "./userActions";
import { countEvent, type World } from "./world";

interface ServerOrder {
  detail: WorkOrderDetail;
  events: AuditEvent[];
}

async function listOrderIds(phone: Phone) {
  const rows = await phone.workspace.database.read((reader) =>
    reader.getAll<{ id: string; isRevoked: number }>(
      "SELECT id, is_revoked AS isRevoked FROM work_orders",
    ),
  );
  return rows.filter((row) => !row.isRevoked).map((row) => row.id);
}

async function fetchServerOrders({ team, phones, callAsManager }: World) {
  const orders = new Map<string, ServerOrder>();
  for (const woId of await listOrderIds(phones[0]!)) {
    const path = `/orgs/${team.orgId}/work-orders/${woId}`;
    const detail = await callAsManager(`GET ${path}`);
    assert.equal(detail.status, 200, `order ${woId} is not on the server`);
    orders.set(woId, {
      detail: detail.body,
      events: (await callAsManager(`GET ${path}/activity`)).body.events,
    });
  }
  return orders;
}

/** With the network back, the only reason to stay queued is one that the user can act on. */
async function assertQueuesDrained(world: World) {
  for (const phone of world.phones) {
    const items = await phone.listQueue();
    assert.deepEqual(
      items.filter((item) => !isClosedElsewhere(item) || !item.lastError),
      [],
    );
    countEvent(world, "items refused as closed elsewhere", items.length);
  }
}

/** Queued items are no excuse here: those that remain are ones the server says it holds. */
async function assertNothingLost(
  { savedWork, callAsManager }: World,
  orders: Map<string, ServerOrder>,
) {
  for (const [key, { woId, marker, mediaPath }] of savedWork) {
    const isOnServer = JSON.stringify(orders.get(woId) ?? null).includes(marker);
    assert.ok(isOnServer, `saved work ${key} is in neither the order nor its audit log`);
    if (mediaPath) assert.equal((await callAsManager(`GET /media/${mediaPath}`)).status, 200);
  }
}

function assertNothingDuplicated({ detail, events }: ServerOrder) {
  const hashes = detail.evidence.map((evidence) => evidence.sha256);
  assert.equal(new Set(hashes).size, hashes.length, "a photo is stored twice");

  const writes = events
    .filter((event) => event.entity === "stepResult")
    .map(({ actorUid, entityId, newValues }) => JSON.stringify([actorUid, entityId, newValues]));
  assert.equal(new Set(writes).size, writes.length, "a step write was applied twice");
}

async function assertReportMatches({ callAsManager }: World, { detail }: ServerOrder) {
  if (detail.status !== "completed") return;
  const { body: report } = await callAsManager(`GET /media/${detail.reportPath}`);
  assert.equal(report, REPORT_PREFIX + serializeReportContent({ ...detail, workOrder: detail }));
}

function summarizeOrder(order: Omit<WorkOrder, "number"> & { number: number | null }) {
  const { number, status, progress, failed, assigneeUid, groupId, closedBy, reportPath } = order;
  return { number, status, progress, failed, assigneeUid, groupId, closedBy, reportPath };
}

async function assertConverged(phone: Phone, orders: Map<string, ServerOrder>) {
  const { actor } = phone.workspace;
  const visibleOrders = [...orders.values()]
    .map((order) => order.detail)
    .filter((order) => canViewWorkOrder(actor, order));
  assert.deepEqual(
    (await listOrderIds(phone)).sort(),
    visibleOrders.map((order) => order.id).sort(),
  );

  for (const detail of visibleOrders) {
    if (!(await phone.getInspection(detail.id)).hasResults) {
      await downloadWorkOrderDetail(phone.workspace, detail.id);
    }
    const inspection = await phone.getInspection(detail.id);
    assert.deepEqual(summarizeOrder(inspection.workOrder), summarizeOrder(detail));
    assert.equal(
      serializeReportContent(inspection),
      serializeReportContent({ ...detail, workOrder: detail }),
    );
  }
}

/** Checks the product's promise, once every phone has synced over a healthy network. */
export async function assertInvariants(world: World) {
  await assertQueuesDrained(world);
  const orders = await fetchServerOrders(world);
  await assertNothingLost(world, orders);
  for (const order of orders.values()) {
    assertNothingDuplicated(order);
    await assertReportMatches(world, order);
    countEvent(world, "reports checked", Number(order.detail.status === "completed"));
    countEvent(
      world,
      "writes superseded",
      order.events.filter(({ outcome }) => outcome === "superseded").length,
    );
  }
  for (const phone of world.phones) await assertConverged(phone, orders);
}
