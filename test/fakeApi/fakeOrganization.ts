import { canManage, canReadShareToken, type Actor } from "@/domain/permissions";
import { canViewWorkOrder } from "@/domain/visibility";
import type {
  Asset,
  AuditEvent,
  BatchResult,
  ChecklistTemplate,
  Evidence,
  Group,
  Member,
  Organization,
  RootCause,
  Signature,
  StepResult,
  WorkOrder,
} from "@/services/api/types";

import { createForbiddenError } from "./http";

/** Records with the revision of their last change. */
class Collection<Value> {
  private readonly entries = new Map<string, { value: Value; revision: number }>();

  constructor(
    private readonly getId: (value: Value) => string,
    private readonly takeRevision: () => number,
  ) {}

  get(id: string) {
    return this.entries.get(id)?.value;
  }

  list() {
    return this.listChangedSince(0);
  }

  listChangedSince(revision: number) {
    return [...this.entries.values()]
      .filter((entry) => entry.revision > revision)
      .map(({ value }) => value);
  }

  /** Stores a copy, so a record that has been returned never changes afterwards. */
  save(record: Value) {
    const revision = this.takeRevision();
    const value = "revision" in (record as object) ? { ...record, revision } : { ...record };
    this.entries.set(this.getId(value), { value, revision });
    return value;
  }
}

/** What the server knows about an order beyond its API record. */
export interface WorkOrderMetadata {
  fieldTimes: Record<string, string>;
  /** Every user and group that the order has been assigned to. */
  holderIds: Set<string>;
  signatures: Signature[];
}

export class FakeOrganization {
  revision = 0;
  private readonly createCollection = <Value>(getId: (value: Value) => string) =>
    new Collection(getId, () => ++this.revision);

  readonly settings = this.createCollection<Organization>(({ id }) => id);
  readonly members = this.createCollection<Member>(({ uid }) => uid);
  readonly groups = this.createCollection<Group>(({ id }) => id);
  readonly rootCauses = this.createCollection<RootCause>(({ id }) => id);
  readonly templates = this.createCollection<ChecklistTemplate>(
    ({ id, version }) => `${id}/${version}`,
  );
  readonly assets = this.createCollection<Asset>(({ id }) => id);
  readonly workOrders = this.createCollection<WorkOrder>(({ id }) => id);
  readonly stepResults = this.createCollection<StepResult>(
    ({ woId, stepId }) => `${woId}/${stepId}`,
  );
  readonly evidence = this.createCollection<Evidence>(({ id }) => id);

  readonly metadata = new Map<string, WorkOrderMetadata>();
  readonly media = new Map<string, Buffer>();
  readonly auditEvents: (AuditEvent & { woId: string | null })[] = [];
  readonly resultsByIdempotencyKey = new Map<string, BatchResult>();

  constructor(
    readonly id: string,
    name: string,
  ) {
    const createdAt = new Date(0).toISOString();
    this.settings.save({ id, name, requireTotp: false, logoPath: null, createdAt });
  }

  getSettings() {
    return this.settings.get(this.id)!;
  }

  updateSettings(changes: Partial<Organization>) {
    this.settings.save({ ...this.getSettings(), ...changes });
  }

  updateMember(uid: string, changes: Partial<Member>) {
    this.members.save({ ...this.members.get(uid)!, ...changes });
  }

  getSteps({ templateId, templateVersion }: WorkOrder) {
    return this.templates.get(`${templateId}/${templateVersion}`)!.steps;
  }

  getResults(woId: string) {
    return {
      stepResults: this.stepResults.list().filter((stepResult) => stepResult.woId === woId),
      evidence: this.evidence.list().filter((evidence) => evidence.woId === woId),
    };
  }

  /** True for a manager, and for anyone who holds the order or ever held it. */
  canWrite(actor: Actor, woId: string) {
    const holderIds = this.metadata.get(woId)?.holderIds;
    if (!holderIds) return false;
    return canManage(actor.role) || [actor.uid, ...actor.groupIds].some((id) => holderIds.has(id));
  }

  getVisibleWorkOrder(actor: Actor, woId: string) {
    const workOrder = this.workOrders.get(woId);
    if (!workOrder || !canViewWorkOrder(actor, workOrder)) throw createForbiddenError();
    return workOrder;
  }

  hideShareToken(actor: Actor, workOrder: WorkOrder): WorkOrder {
    return canReadShareToken(actor, workOrder) ? workOrder : { ...workOrder, shareToken: null };
  }
}
