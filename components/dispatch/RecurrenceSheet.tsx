import { useState, type ReactElement } from "react";

import { BottomSheet, Button, ChoiceGroup, Text, TextField } from "@/components/ui";
import { LIMITS } from "@/domain/limits";
import { RECURRENCE_UNITS } from "@/domain/workOrder";
import type { WorkOrder } from "@/services/api/types";
import { capitalizeFirstLetter } from "@/utils/formatText";

type Recurrence = WorkOrder["recurrence"];

const UNIT_CHOICES = RECURRENCE_UNITS.map((unit) => ({
  value: unit,
  label: capitalizeFirstLetter(`${unit}s`),
}));

function parseInterval(text: string): number | null {
  const interval = /^\d+$/.test(text.trim()) ? Number(text) : 0;
  return interval >= 1 && interval <= LIMITS.recurrenceInterval ? interval : null;
}

interface RecurrenceSheetProps {
  recurrence: Recurrence;
  onSelect: (recurrence: Recurrence) => void;
  onClose: () => void;
}

export function RecurrenceSheet({
  recurrence,
  onSelect,
  onClose,
}: RecurrenceSheetProps): ReactElement {
  const [intervalText, setIntervalText] = useState(String(recurrence?.interval ?? 1));
  const [unit, setUnit] = useState(recurrence?.unit ?? "month");
  const interval = parseInterval(intervalText);

  function selectRecurrence(selected: Recurrence): void {
    onSelect(selected);
    onClose();
  }

  const footer = (
    <>
      <Button
        label="Set repeat"
        isDisabled={interval === null}
        onPress={() => interval !== null && selectRecurrence({ interval, unit })}
      />
      {recurrence && (
        <Button label="Stop repeating" variant="secondary" onPress={() => selectRecurrence(null)} />
      )}
    </>
  );

  return (
    <BottomSheet isVisible title="Repeat" footer={footer} onClose={onClose}>
      <TextField
        label="Repeat every"
        icon="repeat"
        keyboardType="number-pad"
        selectTextOnFocus
        value={intervalText}
        onChangeText={setIntervalText}
        error={
          interval === null ? `Enter a whole number from 1 to ${LIMITS.recurrenceInterval}` : null
        }
      />
      <ChoiceGroup label="Unit" choices={UNIT_CHOICES} value={unit} onChange={setUnit} />
      <Text variant="footnote" color="textMuted">
        The next order is created when this one is closed and synced.
      </Text>
    </BottomSheet>
  );
}
