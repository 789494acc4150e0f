import { useState, type ReactElement } from "react";

import { ChoiceGroup, Field, PickerSheet, SelectField, type Choice } from "@/components/ui";
import type { FieldDef } from "@/domain/checklist";
import { isCheckField, isFailingValue } from "@/domain/checks";
import type { FieldInput } from "@/domain/fieldValidation";

import { CheckFailure } from "./CheckFailure";

/** More options than this open in a sheet. */
const MAX_INLINE_OPTION_COUNT = 6;
/** About the characters that fit side by side on a small phone. */
const ROW_CHARACTER_COUNT = 33;

function getBoolChoices(field: FieldDef, input: FieldInput): Choice<FieldInput>[] {
  const isCheck = isCheckField(field);
  return [
    {
      value: true,
      label: "Yes",
      tone: isCheck ? "success" : "primary",
      icon: input === true ? "checkmark" : undefined,
    },
    {
      value: false,
      label: "No",
      tone: isCheck ? "danger" : "primary",
      icon: input === false ? "close" : undefined,
    },
  ];
}

function getOptionChoices(field: FieldDef): Choice<FieldInput>[] {
  return (field.options ?? []).map((option) => ({ value: option, label: option }));
}

function getColumnCount(choices: readonly Choice<FieldInput>[]): number {
  const longestLength = Math.max(...choices.map((choice) => choice.label.length));
  if (longestLength * choices.length <= ROW_CHARACTER_COUNT) return choices.length;
  return longestLength * 2 <= ROW_CHARACTER_COUNT ? 2 : 1;
}

interface OptionInputProps {
  field: FieldDef;
  input: FieldInput;
  onChange: (input: FieldInput) => void;
}

/** A yes/no or a choice field. In an optional one, choosing the same answer again clears it. */
export function OptionInput({ field, input, onChange }: OptionInputProps): ReactElement {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const choices = field.type === "bool" ? getBoolChoices(field, input) : getOptionChoices(field);
  const fieldProps = { label: field.label, labelDetail: field.required ? null : "Optional" };
  const selectOption = (value: FieldInput): void =>
    onChange(value === input && !field.required ? "" : value);

  if (choices.length > MAX_INLINE_OPTION_COUNT) {
    return (
      <>
        <SelectField
          {...fieldProps}
          value={String(input) || null}
          placeholder="Choose"
          onPress={() => setIsSheetVisible(true)}
        />
        <PickerSheet
          isVisible={isSheetVisible}
          title={field.label}
          options={choices}
          selectedValue={input}
          onSelect={selectOption}
          onClose={() => setIsSheetVisible(false)}
        />
      </>
    );
  }

  return (
    <Field {...fieldProps}>
      <ChoiceGroup
        label={field.label}
        choices={choices}
        columnCount={getColumnCount(choices)}
        value={input}
        onChange={selectOption}
      />
      {isFailingValue(field, input) && <CheckFailure field={field} />}
    </Field>
  );
}
