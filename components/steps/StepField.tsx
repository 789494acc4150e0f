import { memo, type ReactElement } from "react";

import { Card } from "@/components/ui";
import type { FieldDef } from "@/domain/checklist";
import { useAutosavedField, type AutosavedForm } from "@/hooks/inspection/useAutosavedForm";
import type { ReadingSeries } from "@/services/readings/readingSeries";

import { MeasurementInput } from "./MeasurementInput";
import { NotesInput } from "./NotesInput";
import { OptionInput } from "./OptionInput";

interface StepFieldProps {
  form: AutosavedForm;
  field: FieldDef;
  series: ReadingSeries | undefined;
  /** The next field with a text input. */
  nextFieldId: string | undefined;
}

/** Subscribes to its own value only, so typing in a long step renders one field. */
export const StepField = memo(function StepField({
  form,
  field,
  series,
  nextFieldId,
}: StepFieldProps): ReactElement {
  const binding = useAutosavedField(form, field.id);
  const focusNext = nextFieldId === undefined ? undefined : () => form.setFocus(nextFieldId);

  return (
    <Card>
      {field.type === "number" && (
        <MeasurementInput {...binding} field={field} series={series} onNext={focusNext} />
      )}
      {field.type === "text" && (
        <NotesInput {...binding} label={field.label} isRequired={field.required} />
      )}
      {(field.type === "bool" || field.type === "choice") && (
        <OptionInput field={field} input={binding.input} onChange={binding.onChange} />
      )}
    </Card>
  );
});
