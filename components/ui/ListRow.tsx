import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";

import { SIZES, SPACING, type ColorName } from "@/constants/theme";
import { useIsLargeText } from "@/hooks/useIsLargeText";

import { Card } from "./Card";
import { Icon } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";
import { useColors } from "./useColors";
import { useGuardedPress, type PressHandler } from "./useGuardedPress";

interface ListRowProps {
  title: string;
  titleColor?: ColorName;
  /** Text, which may hold nested `Text` elements. */
  subtitle?: ReactNode;
  leading?: ReactNode;
  /** A string shows as muted text. Replaces the chevron of a row that can be pressed; null hides it. */
  trailing?: ReactNode;
  onPress?: PressHandler;
  isDisabled?: boolean;
  isHighlighted?: boolean;
  /** Makes the row one option of a single choice. */
  isChecked?: boolean;
  "aria-label"?: string;
}

export function ListRow({
  title,
  titleColor = "text",
  subtitle,
  leading,
  trailing,
  onPress,
  isDisabled = false,
  isChecked,
  isHighlighted = isChecked === true,
  "aria-label": accessibleLabel,
}: ListRowProps): ReactElement {
  const colors = useColors();
  const { handlePress, isPending } = useGuardedPress(onPress);
  const isOption = isChecked !== undefined;
  const hasChevron = onPress !== undefined && trailing === undefined && !isOption && !isDisabled;
  const rowStyle = [styles.row, isHighlighted && { backgroundColor: colors.primaryTint }];

  // Beside large text, it would leave the title too narrow.
  const isLargeText = useIsLargeText();
  const trailingContent =
    typeof trailing === "string" ? (
      <Text
        variant="footnote"
        color="textMuted"
        align="right"
        style={!isLargeText && styles.trailingText}
      >
        {trailing}
      </Text>
    ) : (
      trailing
    );

  const content = (
    <>
      {isOption && (
        <Icon
          name={isChecked ? "radio-button-on" : "radio-button-off"}
          size={22}
          color={isChecked ? "primaryText" : "textMuted"}
        />
      )}
      {leading}
      <View style={styles.texts}>
        <Text
          weight={isChecked === false ? "regular" : "semibold"}
          color={isDisabled ? "textMuted" : titleColor}
        >
          {title}
        </Text>
        {Boolean(subtitle) && (
          <Text variant="footnote" color="textMuted">
            {subtitle}
          </Text>
        )}
        {isLargeText && <View style={styles.stackedTrailing}>{trailingContent}</View>}
      </View>
      {!isLargeText && trailingContent}
      {isPending && <ActivityIndicator aria-hidden color={colors.textMuted} />}
      {hasChevron && !isPending && <Icon name="chevron-forward" size={18} color="textMuted" />}
    </>
  );

  if (!onPress) return <View style={rowStyle}>{content}</View>;
  return (
    <Touchable
      role={isOption ? "radio" : "button"}
      aria-label={accessibleLabel}
      aria-checked={isChecked}
      disabled={isDisabled}
      onPress={handlePress}
      style={rowStyle}
    >
      {content}
    </Touchable>
  );
}

export function Divider(): ReactElement {
  const colors = useColors();
  return <View style={[styles.divider, { backgroundColor: colors.border }]} />;
}

/** A card of rows with a divider between them. */
export function ListGroup({ children }: { children: ReactNode }): ReactElement {
  return (
    <Card style={styles.group}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, rowIndex) => (
          <Fragment key={row.key}>
            {rowIndex > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: SIZES.button,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    paddingHorizontal: 14,
    paddingVertical: 10,
  },
  texts: { flex: 1 },
  trailingText: { maxWidth: "45%" },
  stackedTrailing: { alignItems: "flex-start" },
  divider: { height: 1 },
  group: { gap: 0, paddingHorizontal: 0, paddingVertical: 0, overflow: "hidden" },
});
