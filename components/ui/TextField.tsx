import { useRef, useState, type ReactElement, type ReactNode, type Ref } from "react";
import { StyleSheet, TextInput, View, type TextInputProps } from "react-native";

import type { IconName } from "@/constants/labels";
import { MAX_FONT_SCALE, SPACING, TEXT_STYLES } from "@/constants/theme";

import { Field, type FieldProps } from "./Field";
import { useFocusTracker } from "./FormScrollView";
import { Icon } from "./Icon";
import { IconButton } from "./IconButton";
import { INPUT_FRAME_STYLE } from "./inputFrameStyle";
import { useColors } from "./useColors";

export interface TextFieldProps extends FieldProps, Omit<TextInputProps, "style"> {
  ref?: Ref<TextInput>;
  icon?: IconName;
  variant?: "body" | "measurement";
  /** Hides the text, with a button that reveals it. */
  isPassword?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
}

export function TextField({
  label,
  labelDetail,
  hint,
  error,
  icon,
  variant = "body",
  isPassword = false,
  leading,
  trailing,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const colors = useColors();
  const focusTracker = useFocusTracker();
  const fieldRef = useRef<View>(null);
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  const restingBorderColor = isFocused ? colors.primary : colors.borderStrong;
  // A line height moves the text of a single-line input off center on iOS.
  const { lineHeight, ...fontStyle } = TEXT_STYLES[variant];

  return (
    <Field ref={fieldRef} label={label} labelDetail={labelDetail} hint={hint} error={error}>
      <View
        style={[
          INPUT_FRAME_STYLE,
          {
            backgroundColor: isFocused || error ? colors.surface : colors.surfaceMuted,
            borderColor: error ? colors.danger : restingBorderColor,
          },
        ]}
      >
        {icon && <Icon name={icon} color={isFocused ? "primaryText" : "textMuted"} />}
        {leading}
        <TextInput
          aria-label={label}
          accessibilityHint={error ?? hint}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={colors.textMuted}
          cursorColor={colors.primary}
          {...(isPassword && {
            secureTextEntry: !isRevealed,
            autoCapitalize: "none",
            autoCorrect: false,
          })}
          {...inputProps}
          onFocus={(event) => {
            setIsFocused(true);
            focusTracker?.trackField(fieldRef.current);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            focusTracker?.untrackField(fieldRef.current);
            onBlur?.(event);
          }}
          style={[
            styles.input,
            fontStyle,
            inputProps.multiline && [styles.multiline, { lineHeight }],
            { color: colors.text },
          ]}
        />
        {trailing}
        {isPassword && (
          <IconButton
            icon={isRevealed ? "eye-off-outline" : "eye-outline"}
            label={isRevealed ? "Hide password" : "Show password"}
            size={22}
            color="textMuted"
            onPress={() => setIsRevealed(!isRevealed)}
            style={styles.revealButton}
          />
        )}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: "stretch",
    paddingHorizontal: 0,
    paddingVertical: SPACING.sm,
    // The frame shows the focus.
    outlineStyle: "solid",
    outlineWidth: 0,
  },
  // Longer text scrolls inside the input, which keeps the caret in view.
  multiline: {
    minHeight: 92,
    maxHeight: 200,
    paddingVertical: SPACING.md,
    textAlignVertical: "top",
  },
  revealButton: { marginRight: -SPACING.md },
});
