import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Card, Text } from "@/components/ui";
import { SPACING } from "@/constants/theme";
import type { InsightFilter } from "@/services/insights/insightConditions";

/** Opens the list of the orders behind a figure, under `title`. */
export type OpenOrders = (title: string, filter: InsightFilter) => void;

interface InsightCardProps {
  title: string;
  /** Says what the figures count. */
  definition: string;
  children: ReactNode;
}

export function InsightCard({ title, definition, children }: InsightCardProps): ReactElement {
  return (
    <Card>
      <View style={styles.heading}>
        <Text role="heading" variant="title">
          {title}
        </Text>
        <Text variant="footnote" color="textMuted">
          {definition}
        </Text>
      </View>
      <View>{children}</View>
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { gap: SPACING.xs, paddingTop: 2 },
});
