import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { Row, Text } from "@/components/ui";
import { useNow } from "@/hooks/useNow";
import type { ReadingSeries } from "@/services/readings/readingSeries";
import { formatDate } from "@/utils/formatDate";
import { formatMeasurement } from "@/utils/formatNumber";

import { Sparkline } from "./Sparkline";

const MAX_POINT_COUNT = 8;

interface ReadingTrendProps {
  series: ReadingSeries;
  /** Ends the line, once the user has entered it. */
  currentValue: number | null;
}

export function ReadingTrend({ series, currentValue }: ReadingTrendProps): ReactElement | null {
  const nowMs = useNow();
  const previous = series.points.at(-1);
  if (!previous) return null;

  const values = series.points.map((point) => point.value).concat(currentValue ?? []);
  const previousValue = formatMeasurement(previous.value, series.unit);
  return (
    <Row style={styles.row}>
      <Text variant="footnote" color="textMuted" style={styles.text}>
        Last time {previousValue} · {formatDate(previous.closedAt, nowMs)}
      </Text>
      {values.length > 1 && <Sparkline values={values.slice(-MAX_POINT_COUNT)} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 22 },
  text: { flex: 1 },
});
