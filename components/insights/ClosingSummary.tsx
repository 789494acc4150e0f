import type { ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { Card, Icon, Row, Text, Touchable, useColors } from "@/components/ui";
import { SIZES, SPACING } from "@/constants/theme";
import type { Insights } from "@/services/insights/loadInsights";
import { formatDate, formatDuration } from "@/utils/formatDate";
import { formatCount, formatNumber } from "@/utils/formatNumber";
import { formatShare } from "@/utils/formatShare";

import type { OpenOrders } from "./InsightCard";

/** At a large font size, two figures no longer fit side by side and wrap. */
const FIGURE_WIDTH = 120;

interface FigureProps {
  label: string;
  value: string;
  definition: string;
}

function Figure({ label, value, definition }: FigureProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  return (
    <View
      accessible
      aria-label={`${label}, ${value}. ${definition}`}
      style={[styles.figure, { flexBasis: FIGURE_WIDTH * fontScale }]}
    >
      <Text variant="display" color="onHero">
        {value}
      </Text>
      <Text variant="label" weight="semibold" color="onHero">
        {label}
      </Text>
      <Text variant="footnote" color="onHeroMuted">
        {definition}
      </Text>
    </View>
  );
}

interface ClosingSummaryProps {
  insights: Insights;
  nowMs: number;
  onOpenOrders: OpenOrders;
}

export function ClosingSummary({
  insights: { closedSince, closedCount, lateCount, medianTimeToCloseMs },
  nowMs,
  onOpenOrders,
}: ClosingSummaryProps): ReactElement {
  const colors = useColors();
  const onTimeCount = closedCount - lateCount;

  return (
    <Card variant="hero">
      <Text role="heading" variant="footnote" weight="medium" color="onHeroMuted">
        {`${formatCount(closedCount, "order")} closed since ${formatDate(closedSince, nowMs)}`}
      </Text>
      <Row isWrapping gap={SPACING.lg}>
        <Figure
          label="On time"
          value={formatShare(onTimeCount / closedCount)}
          definition={`${formatNumber(onTimeCount)} of ${formatNumber(closedCount)} closed by the deadline`}
        />
        <Figure
          label="Time to close"
          value={formatDuration(medianTimeToCloseMs ?? 0)}
          definition="Median, from creation to close"
        />
      </Row>
      {lateCount > 0 && (
        <Touchable
          onPress={() => onOpenOrders("Closed late", { type: "late" })}
          style={[styles.lateLink, { borderColor: colors.heroTrack }]}
        >
          <Icon name="time-outline" size={18} color="primary" />
          <Text variant="label" weight="semibold" color="onHero" style={styles.lateLabel}>
            {`${formatCount(lateCount, "order")} closed late`}
          </Text>
          <Icon name="chevron-forward" size={18} color="onHero" />
        </Touchable>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  figure: { flexGrow: 1, flexShrink: 1, alignSelf: "flex-start" },
  lateLink: {
    minHeight: SIZES.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    marginBottom: -SPACING.md,
    borderTopWidth: 1,
  },
  lateLabel: { flex: 1 },
});
