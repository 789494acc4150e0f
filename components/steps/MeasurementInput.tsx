import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { Icon, Text, TextField, Touchable, useColors } from "@/components/ui";
import { RADII, SIZES } from "@/constants/theme";
import type { FieldDef } from "@/domain/checklist";
import { isFailingValue } from "@/domain/checks";
import { parseFieldInput } from "@/domain/fieldValidation";
import type { AutosavedField } from "@/hooks/inspection/useAutosavedForm";
import type { ReadingSeries } from "@/services/readings/readingSeries";
import { formatRange, localizeDecimals } from "@/utils/formatNumber";
import { joinDetails } from "@/utils/formatText";

import { CheckFailure } from "./CheckFailure";
import { ReadingTrend } from "./ReadingTrend";

const MAX_INPUT_LENGTH = 24;
/** A clipped number reads as another number, so the value gets the width before anything else. */
const MAX_INLINE_UNIT_LENGTH = 5;
const MAX_INPUT_FONT_SCALE = 1.4;

/** A sign or a separator alone is the start of a number, and not yet a mistake. */
const NUMBER_PREFIX_PATTERN = /^-?[.,]?$/;

function toggleSign(text: string): string {
  const digits = text.trim().replace(/^[+\u2212-]/, "");
  return /^\s*[\u2212-]/.test(text) ? digits : `-${digits}`;
}

/** A decimal keypad has no minus key. */
function SignButton({ label, onPress }: { label: string; onPress: () => void }): ReactElement {
  const colors = useColors();
  return (
    <Touchable
      aria-label={`Change the sign of ${label}`}
      onPress={onPress}
      style={[styles.signButton, { backgroundColor: colors.surface, borderColor: colors.border }]}
    >
      <Text variant="title" allowFontScaling={false}>
        ±
      </Text>
    </Touchable>
  );
}

interface MeasurementInputProps extends AutosavedField {
  field: FieldDef;
  series: ReadingSeries | undefined;
  /** Moves the focus to the next field with a text input, if there is one. */
  onNext: (() => void) | undefined;
}

export function MeasurementInput({
  field,
  series,
  inputRef,
  input,
  onChange,
  onBlur,
  onNext,
}: MeasurementInputProps): ReactElement {
  const text = String(input);
  const parsed = parseFieldInput(field, text);
  const value = parsed.state === "valid" ? Number(parsed.value) : null;
  const isFailing = value !== null && isFailingValue(field, value);
  const hasError = parsed.state === "rejected" && !NUMBER_PREFIX_PATTERN.test(text);
  const error = hasError ? localizeDecimals(parsed.message) : null;
  const range = formatRange(field.min, field.max, field.unit);
  const passRange = formatRange(field.passMin, field.passMax, field.unit);
  const hint = passRange ? `Pass range ${passRange}` : undefined;
  const { unit = "" } = field;
  const isUnitInline = unit !== "" && unit.length <= MAX_INLINE_UNIT_LENGTH;
  const allowsNegative = field.min === undefined || field.min < 0;

  return (
    <>
      <TextField
        ref={inputRef}
        label={field.label}
        labelDetail={joinDetails(!field.required && "Optional", range ?? (!isUnitInline && unit))}
        hint={hint}
        error={error}
        accessibilityHint={error ?? joinDetails(range ?? unit, hint)}
        variant="measurement"
        maxFontSizeMultiplier={MAX_INPUT_FONT_SCALE}
        inputMode="decimal"
        maxLength={MAX_INPUT_LENGTH}
        autoCorrect={false}
        returnKeyType={onNext ? "next" : "done"}
        submitBehavior={onNext ? "submit" : "blurAndSubmit"}
        onSubmitEditing={onNext}
        value={text}
        onChangeText={onChange}
        onBlur={onBlur}
        leading={
          allowsNegative && (
            <SignButton label={field.label} onPress={() => onChange(toggleSign(text))} />
          )
        }
        trailing={
          <>
            {isUnitInline && (
              <Text color="textMuted" maxFontSizeMultiplier={MAX_INPUT_FONT_SCALE}>
                {unit}
              </Text>
            )}
            {value !== null && !isFailing && (
              <Icon name="checkmark-circle" size={22} color="success" />
            )}
          </>
        }
      />
      {isFailing && <CheckFailure field={field} />}
      {series && <ReadingTrend series={series} currentValue={value} />}
    </>
  );
}

const styles = StyleSheet.create({
  signButton: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    alignItems: "center",
    justifyContent: "center",
    marginLeft: -11,
    borderRadius: RADII.small,
    borderWidth: 1,
  },
});
