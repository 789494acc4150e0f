import { useState } from "react";

import { useAsset } from "@/hooks/assets/useAssets";
import { useLocalCommand } from "@/hooks/useLocalCommand";
import { useLocalQuery } from "@/hooks/useLocalQuery";
import { useWorkspace } from "@/hooks/useSession";
import type { Asset, ChecklistTemplate, WorkOrder } from "@/services/api/types";
import { listLatestTemplates } from "@/services/database/referenceRecords";
import { getWorkdayEnd } from "@/services/dispatch/deadlines";
import {
  findChecklistSuggestion,
  NO_ASSIGNMENT,
  type Assignment,
  type ChecklistSuggestion,
} from "@/services/dispatch/dispatchOptions";
import { createWorkOrder, type NewWorkOrder } from "@/services/workOrders/workOrderCommands";

export interface WorkOrderDraft
  extends Assignment, Pick<WorkOrder, "priority" | "deadline" | "description" | "recurrence"> {
  assetId: string | undefined;
  /** Undefined until the user chooses one. The suggestion applies until then. */
  templateId: string | undefined;
}

export interface NewWorkOrderState {
  draft: WorkOrderDraft;
  changeDraft(changes: Partial<WorkOrderDraft>): void;
  hasChanges: boolean;
  asset: Asset | null;
  templates: ChecklistTemplate[];
  template: ChecklistTemplate | null;
  /** Says why `template` is selected, unless the user chose it. */
  suggestionSource: ChecklistSuggestion["source"] | null;
  /** Null until there is an asset and a checklist. It resolves to the new order's ID. */
  create: (() => Promise<string>) | null;
}

export function useNewWorkOrder(initialAssetId: string | undefined): NewWorkOrderState {
  const workspace = useWorkspace();
  const [initialDraft] = useState<WorkOrderDraft>(() => ({
    ...NO_ASSIGNMENT,
    assetId: initialAssetId,
    templateId: undefined,
    priority: "normal",
    deadline: getWorkdayEnd(workspace.device.getTime(), 1).toISOString(),
    description: "",
    recurrence: null,
  }));
  const [draft, setDraft] = useState(initialDraft);
  const command = useLocalCommand((fields: NewWorkOrder) => createWorkOrder(workspace, fields));

  const { data: asset = null } = useAsset(draft.assetId);
  const { data: templates = [] } = useLocalQuery(["latestTemplates"], (reader) =>
    listLatestTemplates(reader, workspace.orgId),
  );
  const { data: suggestion } = useLocalQuery(
    ["checklistSuggestion", asset],
    async (reader) => asset && findChecklistSuggestion(reader, asset),
  );

  const onlyTemplateId = templates.length === 1 ? templates[0]?.id : undefined;
  const templateId = draft.templateId ?? suggestion?.templateId ?? onlyTemplateId;
  const template = templates.find(({ id }) => id === templateId) ?? null;
  const fields = asset &&
    template && {
      ...draft,
      assetId: asset.id,
      templateId: template.id,
      templateVersion: template.version,
      description: draft.description.trim(),
    };

  return {
    draft,
    changeDraft: (changes) => setDraft((current) => ({ ...current, ...changes })),
    hasChanges: draft !== initialDraft,
    asset,
    templates,
    template,
    suggestionSource: draft.templateId === undefined ? (suggestion?.source ?? null) : null,
    create: fields && (() => command.mutateAsync(fields)),
  };
}
