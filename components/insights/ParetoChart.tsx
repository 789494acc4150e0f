import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Circle, Line } from "react-native-svg";

import { Row, Text, Touchable, useColors } from "@/components/ui";
import { RADII, SPACING } from "@/constants/theme";
import { formatCount, formatNumber } from "@/utils/formatNumber";
import { formatShare } from "@/utils/formatShare";

import type { ParetoColumn } from "./paretoColumns";

// The line has its own band above the bars, so that the labels of the two never overlap.
const PLOT_HEIGHT = 196;
const LINE_TOP = 30;
const LINE_HEIGHT = 64;
const MAX_BAR_HEIGHT = 76;
const POINT_LABEL_GAP = 7;

/** A column is too narrow for larger text. The list under the chart repeats it at full size. */
const LABEL_PROPS = {
  variant: "caption",
  align: "center",
  numberOfLines: 1,
  maxFontSizeMultiplier: 1.25,
} as const;

function getLineY({ cumulativeShare }: ParetoColumn): number {
  return LINE_TOP + (1 - cumulativeShare) * LINE_HEIGHT;
}

function CumulativeLine({ columns }: { columns: readonly ParetoColumn[] }): ReactElement {
  const colors = useColors();
  const points = columns.map((column, index) => ({
    x: `${(100 * (index + 0.5)) / columns.length}%`,
    y: getLineY(column),
  }));
  const stroke = { stroke: colors.text, strokeWidth: 2 };

  return (
    <View aria-hidden style={styles.overlay}>
      <Svg width="100%" height={PLOT_HEIGHT}>
        {points.map(({ x, y }, index) => {
          const next = points[index + 1];
          return next && <Line key={x} x1={x} y1={y} x2={next.x} y2={next.y} {...stroke} />;
        })}
        {points.map(({ x, y }) => (
          <Circle key={x} cx={x} cy={y} r={4} fill={colors.surface} {...stroke} />
        ))}
      </Svg>
    </View>
  );
}

function Legend(): ReactElement {
  const colors = useColors();
  return (
    <Row aria-hidden isWrapping gap={SPACING.lg} style={styles.legend}>
      <Row gap={6}>
        <View style={[styles.barSwatch, { backgroundColor: colors.primary }]} />
        <Text variant="caption" color="textMuted">
          Failures
        </Text>
      </Row>
      <Row gap={6}>
        <View style={[styles.pointSwatch, { borderColor: colors.text }]} />
        <Text variant="caption" color="textMuted">
          Cumulative share
        </Text>
      </Row>
    </Row>
  );
}

interface ParetoChartProps {
  columns: readonly ParetoColumn[];
  onSelect: (column: ParetoColumn) => void;
}

export function ParetoChart({ columns, onSelect }: ParetoChartProps): ReactElement {
  const colors = useColors();
  const maxCount = Math.max(...columns.map(({ failureCount }) => failureCount));

  function renderColumn(column: ParetoColumn): ReactElement {
    const { title, label, rootCauseIds, failureCount } = column;
    const share = formatShare(column.cumulativeShare);
    const shareOffset = PLOT_HEIGHT - getLineY(column) + POINT_LABEL_GAP;
    const barStyle = {
      height: (MAX_BAR_HEIGHT * failureCount) / maxCount,
      backgroundColor: rootCauseIds.length > 1 ? colors.borderStrong : colors.primary,
    };
    return (
      <Touchable
        key={rootCauseIds[0]}
        aria-label={`Bar for ${title}, ${formatCount(failureCount, "failure")}, cumulative ${share}`}
        onPress={() => onSelect(column)}
        style={styles.column}
      >
        <View style={[styles.plot, { borderColor: colors.borderStrong }]}>
          <Text {...LABEL_PROPS} weight="medium" style={[styles.share, { bottom: shareOffset }]}>
            {share}
          </Text>
          <Text {...LABEL_PROPS} weight="bold" color="primaryText">
            {formatNumber(failureCount)}
          </Text>
          <View style={[styles.bar, barStyle]} />
        </View>
        <Text {...LABEL_PROPS} weight="medium" color="textMuted">
          {label}
        </Text>
      </Touchable>
    );
  }

  return (
    <View>
      <Row gap={0}>
        {columns.map(renderColumn)}
        <CumulativeLine columns={columns} />
      </Row>
      <Legend />
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { position: "absolute", top: 0, left: 0, right: 0, pointerEvents: "none" },
  column: { flex: 1, gap: SPACING.xs },
  plot: { height: PLOT_HEIGHT, justifyContent: "flex-end", gap: 2, borderBottomWidth: 1 },
  share: { position: "absolute", left: 0, right: 0 },
  bar: {
    width: "68%",
    maxWidth: 56,
    minHeight: 2,
    alignSelf: "center",
    borderTopLeftRadius: 6,
    borderTopRightRadius: 6,
  },
  legend: { justifyContent: "center", paddingVertical: SPACING.md },
  barSwatch: { width: 10, height: 10, borderRadius: 3 },
  pointSwatch: { width: 10, height: 10, borderWidth: 2, borderRadius: RADII.full },
});
