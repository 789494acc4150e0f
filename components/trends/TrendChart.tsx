import { Fragment, useState, type ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import Svg, { Circle, Line, Polygon, Polyline, Rect, Text as SvgText } from "react-native-svg";

import { Row, Text, useColors } from "@/components/ui";
import { SPACING, TEXT_STYLES } from "@/constants/theme";
import type { Trend } from "@/services/insights/trends";
import { getDistinctValues } from "@/utils/collections";
import { formatDate } from "@/utils/formatDate";
import { formatMeasurement } from "@/utils/formatNumber";

import { getTickValues, getTrendGeometry, type TrendGeometry } from "./trendGeometry";

const PLOT_HEIGHT = 104;
/** The two dates must fit on one line. The readings sheet repeats them at full size. */
const MAX_LABEL_FONT_SCALE = 1.4;
/** The width of a digit in Inter, as a share of the font size. */
const DIGIT_WIDTH_RATIO = 0.65;

/** A reading out of tolerance differs in shape as well as in color. */
function Marker({ x, y, isOutOfTolerance }: TrendGeometry["points"][number]): ReactElement {
  const colors = useColors();
  const outline = { stroke: colors.surface, strokeWidth: 1.5 };
  if (!isOutOfTolerance) return <Circle cx={x} cy={y} r={4.5} fill={colors.primary} {...outline} />;

  const corners = `${x},${y - 9} ${x + 8},${y + 5} ${x - 8},${y + 5}`;
  return <Polygon points={corners} fill={colors.danger} strokeLinejoin="round" {...outline} />;
}

/** Hidden from screen readers: its card describes it. */
export function TrendChart({ trend, nowMs }: { trend: Trend; nowMs: number }): ReactElement {
  const colors = useColors();
  const { fontScale } = useWindowDimensions();
  const [width, setWidth] = useState(0);

  const fontSize = TEXT_STYLES.caption.fontSize * Math.min(fontScale, MAX_LABEL_FONT_SCALE);
  const tickLength = Math.max(3, ...getTickValues(trend).map((value) => String(value).length));
  const left = tickLength * fontSize * DIGIT_WIDTH_RATIO + SPACING.sm;
  const area = { left, width: Math.max(width - left, 0), height: PLOT_HEIGHT };
  const { points, band, ticks } = getTrendGeometry(trend, area, fontSize + 2);
  const dates = getDistinctValues(
    [trend.points[0], trend.points.at(-1)].map(
      (point) => point && formatDate(point.closedAt, nowMs),
    ),
  );

  return (
    <View aria-hidden onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
      <Svg width={width} height={PLOT_HEIGHT}>
        {band && (
          <Rect
            x={left}
            y={band.top}
            width={area.width}
            height={band.bottom - band.top}
            fill={colors.successTint}
          />
        )}
        {ticks.map(({ value, y, isLimit }) => (
          <Fragment key={value}>
            <Line
              x1={left}
              x2={width}
              y1={y}
              y2={y}
              stroke={isLimit ? colors.success : colors.border}
              strokeDasharray={isLimit ? "4 4" : undefined}
            />
            <SvgText
              x={left - SPACING.sm}
              y={y + fontSize / 3}
              textAnchor="end"
              fontFamily={TEXT_STYLES.caption.fontFamily}
              fontSize={fontSize}
              fill={isLimit ? colors.success : colors.textMuted}
            >
              {formatMeasurement(value)}
            </SvgText>
          </Fragment>
        ))}
        <Polyline
          points={points.map(({ x, y }) => `${x},${y}`).join(" ")}
          fill="none"
          stroke={colors.primary}
          strokeWidth={2}
          strokeLinejoin="round"
        />
        {points.map((point, index) => (
          <Marker key={index} {...point} />
        ))}
      </Svg>
      <Row
        isWrapping
        style={[
          styles.dates,
          { marginLeft: left, justifyContent: dates.length > 1 ? "space-between" : "center" },
        ]}
      >
        {dates.map((date) => (
          <Text
            key={date}
            variant="caption"
            color="textMuted"
            maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
          >
            {date}
          </Text>
        ))}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  dates: { marginTop: SPACING.xs },
});
