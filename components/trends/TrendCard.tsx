import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Badge, Card, Icon, Row, Text } from "@/components/ui";
import { useIsLargeText } from "@/hooks/useIsLargeText";
import type { Trend } from "@/services/insights/trends";
import { formatCount, formatMeasurement, formatRange } from "@/utils/formatNumber";
import { capitalizeFirstLetter, joinDetails } from "@/utils/formatText";

import { TrendChart } from "./TrendChart";

interface TrendCardProps {
  trend: Trend;
  nowMs: number;
  onPress: () => void;
}

export function TrendCard({ trend, nowMs, onPress }: TrendCardProps): ReactElement | null {
  const { label, unit, points, readingCount, stepTitle } = trend;
  const isLargeText = useIsLargeText();
  const latestPoint = points.at(-1);
  if (!latestPoint) return null;

  const latestValue = formatMeasurement(latestPoint.value, unit);
  const passRange = formatRange(trend.passMin, trend.passMax, unit);
  const details = joinDetails(
    stepTitle && capitalizeFirstLetter(stepTitle),
    passRange ? `Pass: ${passRange}` : "No pass range",
  );
  const readings =
    readingCount > points.length
      ? `Last ${points.length} of ${formatCount(readingCount, "reading")}`
      : formatCount(readingCount, "reading");
  const failedCount = points.filter((point) => point.isOutOfTolerance).length;
  const failures = failedCount > 0 && `${failedCount} out of tolerance`;
  const latest = `latest ${latestValue}${latestPoint.isOutOfTolerance ? ", out of tolerance" : ""}`;

  return (
    <Card
      testID="trend-card"
      aria-label={[`${label}, ${latest}`, details, readings, failures].filter(Boolean).join(". ")}
      onPress={onPress}
    >
      <Row isWrapping style={styles.heading}>
        <View style={isLargeText ? styles.fullWidthTitles : styles.titles}>
          <Text weight="semibold">{label}</Text>
          <Text variant="footnote" color="textMuted">
            {details}
          </Text>
        </View>
        <View style={styles.trailing}>
          <Text
            variant="title"
            align="right"
            color={latestPoint.isOutOfTolerance ? "danger" : "text"}
          >
            {latestValue}
          </Text>
          <Text variant="caption" color="textMuted" align="right">
            Latest
          </Text>
        </View>
      </Row>
      <TrendChart trend={trend} nowMs={nowMs} />
      <Row isWrapping>
        {failures && <Badge label={failures} tone="danger" icon="triangle" />}
        {!failures && passRange !== null && (
          <Badge label="In tolerance" tone="success" icon="checkmark" />
        )}
        <Row gap={2} style={styles.trailing}>
          <Text variant="footnote" color="textMuted">
            {readings}
          </Text>
          <Icon name="chevron-forward" size={16} color="textMuted" />
        </Row>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: "flex-start" },
  titles: { flexGrow: 1, flexShrink: 1, flexBasis: 150 },
  fullWidthTitles: { width: "100%" },
  trailing: { marginLeft: "auto" },
});
