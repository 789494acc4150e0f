import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Icon, Row, Text, Touchable } from "@/components/ui";
import { SIZES, SPACING } from "@/constants/theme";
import { useIsLargeText } from "@/hooks/useIsLargeText";
import { formatCount, formatNumber } from "@/utils/formatNumber";

interface FigureRowProps {
  title: string;
  failureCount: number;
  /** The figure's context, for screen readers. `children` shows the same. */
  description: string;
  leading?: ReactNode;
  children: ReactNode;
  onPress: () => void;
}

/** A number of failures, which leads to their orders unless it is zero. */
export function FigureRow({
  title,
  failureCount,
  description,
  leading,
  children,
  onPress,
}: FigureRowProps): ReactElement {
  const isLargeText = useIsLargeText();
  const isEmpty = failureCount === 0;
  const color = isEmpty ? "textMuted" : "text";
  return (
    <Touchable
      aria-label={`${title}, ${formatCount(failureCount, "failure")}, ${description}`}
      disabled={isEmpty}
      onPress={onPress}
      style={styles.row}
    >
      {!isLargeText && leading}
      <View style={styles.content}>
        <Text variant="label" weight="semibold" color={color}>
          {title}
        </Text>
        {children}
      </View>
      <Row gap={SPACING.xs}>
        <Text weight="bold" color={color} align="right" style={styles.count}>
          {formatNumber(failureCount)}
        </Text>
        <Icon name="chevron-forward" size={16} color={isEmpty ? "transparent" : "textMuted"} />
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: SIZES.button,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  content: { flex: 1 },
  count: { minWidth: 28, fontVariant: ["tabular-nums"] },
});
