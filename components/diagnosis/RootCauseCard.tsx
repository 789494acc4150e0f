import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Card, Icon, IconHolder, Row, Text } from "@/components/ui";
import { CAUSE_CATEGORY_APPEARANCE } from "@/constants/labels";
import { SPACING } from "@/constants/theme";
import type { RootCause } from "@/services/api/types";
import { formatCause } from "@/utils/formatInspection";
import { joinDetails } from "@/utils/formatText";

interface RootCauseCardProps {
  rootCause: RootCause | null;
  notes?: string;
  /** Opens the Diagnosis screen. */
  onPress?: () => void;
}

export function RootCauseCard({
  rootCause,
  notes = "",
  onPress,
}: RootCauseCardProps): ReactElement {
  const category = rootCause && CAUSE_CATEGORY_APPEARANCE[rootCause.category];
  return (
    <Card onPress={onPress}>
      <Row gap={SPACING.md}>
        <IconHolder icon={category?.icon ?? "search-outline"} />
        <View style={styles.texts}>
          <Text variant="footnote" color="textMuted">
            {joinDetails("Root cause", category?.label)}
          </Text>
          <Text weight="semibold" color={rootCause ? "text" : "primaryText"}>
            {rootCause ? formatCause(rootCause) : "Not chosen yet"}
          </Text>
        </View>
        {onPress && <Icon name="chevron-forward" size={18} color="textMuted" />}
      </Row>
      {notes.trim() !== "" && (
        <Text variant="label" numberOfLines={onPress ? 3 : undefined}>
          {notes}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  texts: { flex: 1 },
});
