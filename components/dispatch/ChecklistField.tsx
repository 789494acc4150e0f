import { useState, type ReactElement } from "react";

import { PickerSheet, SelectField } from "@/components/ui";
import type { NewWorkOrderState } from "@/hooks/dispatch/useNewWorkOrder";
import { formatCount } from "@/utils/formatNumber";
import { joinDetails } from "@/utils/formatText";

const SUGGESTION_LABELS = { asset: "last used on this asset", model: "last used on this model" };

interface ChecklistFieldProps extends Pick<
  NewWorkOrderState,
  "templates" | "template" | "suggestionSource"
> {
  onSelect: (templateId: string) => void;
}

export function ChecklistField({
  templates,
  template,
  suggestionSource,
  onSelect,
}: ChecklistFieldProps): ReactElement {
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <>
      <SelectField
        label="Checklist"
        icon="list-outline"
        placeholder="Choose a checklist"
        value={template?.name}
        valueDetail={joinDetails(
          template && formatCount(template.steps.length, "step"),
          suggestionSource && SUGGESTION_LABELS[suggestionSource],
        )}
        onPress={() => setIsPickerOpen(true)}
      />
      <PickerSheet
        isVisible={isPickerOpen}
        title="Checklist"
        emptyMessage="No checklist is on this phone. Sync, or ask your administrator to add one."
        options={templates.map(({ id, name, steps }) => ({
          value: id,
          label: name,
          description: formatCount(steps.length, "step"),
        }))}
        selectedValue={template?.id}
        onSelect={onSelect}
        onClose={() => setIsPickerOpen(false)}
      />
    </>
  );
}
