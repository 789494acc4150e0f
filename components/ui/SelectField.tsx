import type { ReactElement } from "react";
import { Keyboard, StyleSheet, View } from "react-native";

import type { IconName } from "@/constants/labels";
import { SPACING } from "@/constants/theme";

import { Field, type FieldProps } from "./Field";
import { Icon } from "./Icon";
import { INPUT_FRAME_STYLE } from "./inputFrameStyle";
import { Text } from "./Text";
import { Touchable } from "./Touchable";
import { useColors } from "./useColors";

interface SelectFieldProps extends FieldProps {
  value: string | null | undefined;
  /** A second line under the value. */
  valueDetail?: string;
  placeholder: string;
  icon?: IconName;
  isDisabled?: boolean;
  /** Opens the picker. */
  onPress: () => void;
}

export function SelectField({
  value,
  valueDetail,
  placeholder,
  icon,
  isDisabled = false,
  onPress,
  ...fieldProps
}: SelectFieldProps): ReactElement {
  const colors = useColors();
  const borderColor = fieldProps.error ? colors.danger : colors.borderStrong;

  return (
    <Field {...fieldProps}>
      <Touchable
        aria-label={`${fieldProps.label}, ${value ?? placeholder}`}
        accessibilityHint={valueDetail}
        disabled={isDisabled}
        onPress={() => {
          Keyboard.dismiss();
          onPress();
        }}
        style={[styles.frame, { backgroundColor: colors.surfaceMuted, borderColor }]}
      >
        {icon && <Icon name={icon} color="textMuted" />}
        <View style={styles.texts}>
          <Text color={value ? "text" : "textMuted"}>{value ?? placeholder}</Text>
          {Boolean(valueDetail) && (
            <Text variant="footnote" color="textMuted">
              {valueDetail}
            </Text>
          )}
        </View>
        {!isDisabled && <Icon name="chevron-down" size={18} color="textMuted" />}
      </Touchable>
    </Field>
  );
}

const styles = StyleSheet.create({
  frame: { ...INPUT_FRAME_STYLE, paddingVertical: SPACING.sm },
  texts: { flex: 1 },
});
