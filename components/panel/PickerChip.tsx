import { useState, type ReactElement } from "react";

import { FilterChip, PickerSheet, type PickerOption } from "@/components/ui";

interface PickerChipProps<Value> {
  label: string;
  /** The label of the option that turns the filter off. */
  anyLabel: string;
  options: readonly PickerOption<Value>[];
  value: Value | null;
  onChange: (value: Value | null) => void;
}

/** A filter chip that opens a picker, and then shows the chosen option. */
export function PickerChip<Value>({
  label,
  anyLabel,
  options,
  value,
  onChange,
}: PickerChipProps<Value>): ReactElement {
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <>
      <FilterChip
        hasMenu
        label={options.find((option) => option.value === value)?.label ?? label}
        isSelected={value !== null}
        onPress={() => setIsPickerOpen(true)}
      />
      <PickerSheet<Value | null>
        isVisible={isPickerOpen}
        title={label}
        options={[{ value: null, label: anyLabel }, ...options]}
        selectedValue={value}
        onSelect={onChange}
        onClose={() => setIsPickerOpen(false)}
      />
    </>
  );
}
