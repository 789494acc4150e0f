import { useState, type ReactElement } from "react";
import { StyleSheet, TextInput, View } from "react-native";

import { MAX_FONT_SCALE, RADII, SIZES, SPACING, TEXT_STYLES } from "@/constants/theme";
import { LIMITS } from "@/domain/limits";
import { useIsLargeText } from "@/hooks/useIsLargeText";

import { Icon } from "./Icon";
import { IconButton } from "./IconButton";
import { useColors } from "./useColors";

interface SearchFieldProps {
  placeholder: string;
  /** Read by screen readers. Defaults to `placeholder`. */
  label?: string;
  /** Takes the free width of a `Row`. */
  isFlexible?: boolean;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({
  placeholder,
  label = placeholder,
  isFlexible = false,
  value,
  onChangeText,
}: SearchFieldProps): ReactElement {
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  const isLargeText = useIsLargeText();
  const borderColor = isFocused ? colors.primary : colors.border;

  return (
    <View
      style={[
        styles.frame,
        isFlexible && styles.flexible,
        { backgroundColor: colors.surface, borderColor },
      ]}
    >
      <Icon name="search-outline" size={18} color="textMuted" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={isLargeText ? "Search" : placeholder}
        placeholderTextColor={colors.textMuted}
        cursorColor={colors.primary}
        value={value}
        onChangeText={onChangeText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        maxLength={LIMITS.nameLength}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={[styles.input, { color: colors.text }]}
      />
      {value !== "" && (
        <IconButton
          icon="close-circle"
          label="Clear search"
          size={18}
          color="textMuted"
          onPress={() => onChangeText("")}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
    paddingLeft: 14,
    borderRadius: RADII.control,
    borderWidth: 1,
  },
  flexible: { flex: 1 },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: SIZES.touchTarget,
    paddingHorizontal: 0,
    paddingVertical: SPACING.sm,
    fontFamily: TEXT_STYLES.body.fontFamily,
    fontSize: TEXT_STYLES.body.fontSize,
    // The frame shows the focus.
    outlineStyle: "solid",
    outlineWidth: 0,
  },
});
