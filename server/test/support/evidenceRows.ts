import { randomUUID } from "node:crypto";

import { parseMediaPath } from "@domain/media";

import { evidence } from "../../src/database/schema/results";
import type { workOrders } from "../../src/database/schema/workOrders";
import type { TestServer } from "./testServer";

/** Inserts a photo of the test checklist's first slot, unless `overrides` says otherwise. */
export async function insertEvidenceRow(
  server: TestServer,
  workOrder: typeof workOrders.$inferSelect,
  remotePath: string,
  overrides: Partial<typeof evidence.$inferInsert> = {},
) {
  await server.db.insert(evidence).values({
    id: randomUUID(),
    orgId: workOrder.orgId,
    woId: workOrder.id,
    stepId: "visual",
    slotId: "overview",
    assetId: workOrder.assetId,
    mediaType: "photo",
    remotePath,
    sha256: parseMediaPath(remotePath)!.sha256,
    capturedAt: workOrder.createdAt,
    capturedBy: workOrder.createdBy,
    updatedAt: workOrder.createdAt,
    revision: workOrder.revision,
    ...overrides,
  });
}
