import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { IconHolder, Row, Text, useColors } from "@/components/ui";
import { CAUSE_CATEGORY_APPEARANCE } from "@/constants/labels";
import { RADII } from "@/constants/theme";
import type { Insights } from "@/services/insights/loadInsights";
import { formatCount, formatNumber } from "@/utils/formatNumber";
import { formatShare } from "@/utils/formatShare";

import { FigureRow } from "./FigureRow";
import { InsightCard, type OpenOrders } from "./InsightCard";

interface CategoryCardProps {
  insights: Insights;
  onOpenOrders: OpenOrders;
}

export function CategoryCard({ insights, onOpenOrders }: CategoryCardProps): ReactElement {
  const colors = useColors();
  const { categories, failureCount: totalCount, closedCount } = insights;
  const failures = `${formatNumber(totalCount)} of ${formatCount(closedCount, "order")}`;

  return (
    <InsightCard
      title="Failures by category"
      definition={`A failure is an order closed with any root cause but “No fault found”: ${failures}.`}
    >
      {categories.map(({ category, failureCount }) => {
        const { label, icon } = CAUSE_CATEGORY_APPEARANCE[category];
        const share = formatShare(failureCount / totalCount);
        const width = `${(100 * failureCount) / totalCount}%` as const;
        return (
          <FigureRow
            key={category}
            title={label}
            failureCount={failureCount}
            description={`${share} of all`}
            leading={
              <IconHolder icon={icon} size={36} tone={failureCount > 0 ? "primary" : "neutral"} />
            }
            onPress={() => onOpenOrders(`${label} failures`, { type: "category", category })}
          >
            <Row>
              <View style={[styles.track, { backgroundColor: colors.surfaceMuted }]}>
                <View style={[styles.bar, { width, backgroundColor: colors.primary }]} />
              </View>
              <Text variant="caption" color="textMuted" align="right" style={styles.share}>
                {share}
              </Text>
            </Row>
          </FigureRow>
        );
      })}
    </InsightCard>
  );
}

const styles = StyleSheet.create({
  track: { flex: 1, borderRadius: RADII.full },
  bar: { height: 8, borderRadius: RADII.full },
  share: { minWidth: 34 },
});
