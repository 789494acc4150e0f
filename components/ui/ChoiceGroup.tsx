import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import type { IconName } from "@/constants/labels";
import { RADII, SIZES, SPACING, TONES, type Tone } from "@/constants/theme";

import { Icon } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";
import { useColors } from "./useColors";

export interface Choice<Value> {
  value: Value;
  label: string;
  icon?: IconName;
  /** The tone while selected. */
  tone?: Tone;
}

interface ChoiceGroupProps<Value> {
  /** Read by screen readers. */
  label: string;
  choices: readonly Choice<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
  /** Defaults to one row. */
  columnCount?: number;
  isDisabled?: boolean;
}

/** A segmented control: a few large options, of which one is selected. */
export function ChoiceGroup<Value>({
  label,
  choices,
  value,
  onChange,
  columnCount = choices.length,
  isDisabled = false,
}: ChoiceGroupProps<Value>): ReactElement {
  const colors = useColors();
  const isGrid = columnCount < choices.length;

  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {choices.map(({ tone = "primary", ...choice }) => {
        const isSelected = choice.value === value;
        const { foreground, tint } = TONES[tone];
        const contentColor = isSelected ? foreground : "text";
        const selectedBorderColor = tone === "primary" ? colors.primary : colors[foreground];
        return (
          <View
            key={String(choice.value)}
            style={[styles.cell, { minWidth: `${100 / columnCount}%` }]}
          >
            <Touchable
              role="radio"
              aria-label={choice.label}
              aria-checked={isSelected}
              disabled={isDisabled}
              onPress={() => onChange(choice.value)}
              style={[
                styles.choice,
                isGrid && choice.icon && styles.gridChoice,
                isSelected
                  ? { backgroundColor: colors[tint], borderColor: selectedBorderColor }
                  : { backgroundColor: colors.surface, borderColor: colors.borderStrong },
              ]}
            >
              {choice.icon && <Icon name={choice.icon} color={contentColor} />}
              <Text
                variant="label"
                weight="semibold"
                color={contentColor}
                align={isGrid && choice.icon ? undefined : "center"}
                style={styles.label}
              >
                {choice.label}
              </Text>
            </Touchable>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: "row", flexWrap: "wrap", margin: -SPACING.xs },
  // A label that is wider than its column moves the next choice to a new row.
  cell: { flexGrow: 1, maxWidth: "100%", padding: SPACING.xs },
  choice: {
    flexGrow: 1,
    minHeight: SIZES.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.sm,
    padding: SPACING.xs,
    borderRadius: RADII.control,
    borderWidth: 1,
  },
  gridChoice: { justifyContent: "flex-start", paddingLeft: SPACING.md },
  label: { flexShrink: 1 },
});
