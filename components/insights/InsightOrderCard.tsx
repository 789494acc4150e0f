import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AssetThumbnail } from "@/components/assets/AssetThumbnail";
import { Badge, Card, Icon, Row, Text } from "@/components/ui";
import { CAUSE_CATEGORY_APPEARANCE } from "@/constants/labels";
import { getAssetTitle } from "@/domain/asset";
import { formatWorkOrderNumber } from "@/domain/workOrder";
import type { InsightOrder } from "@/services/insights/insightOrders";
import { formatDate, formatDuration } from "@/utils/formatDate";
import { formatCause } from "@/utils/formatInspection";
import { joinDetails } from "@/utils/formatText";

interface InsightOrderCardProps {
  order: InsightOrder;
  nowMs: number;
  onPress: () => void;
}

export function InsightOrderCard({ order, nowMs, onPress }: InsightOrderCardProps): ReactElement {
  const { asset, rootCause, closedAt, deadline } = order;
  const delayMs = Date.parse(closedAt) - Date.parse(deadline);

  return (
    <Card testID="insight-order" onPress={onPress}>
      <Row gap={10}>
        {asset && <AssetThumbnail asset={asset} />}
        <View style={styles.texts}>
          <Text weight="semibold" numberOfLines={2}>
            {asset ? getAssetTitle(asset) : "Asset not downloaded yet"}
          </Text>
          <Text variant="footnote" color="textMuted">
            {joinDetails(formatWorkOrderNumber(order), `Closed ${formatDate(closedAt, nowMs)}`)}
          </Text>
        </View>
        <Icon name="chevron-forward" size={18} color="textMuted" />
      </Row>
      <Row isWrapping gap={6}>
        {rootCause && (
          <Badge
            label={formatCause(rootCause)}
            icon={CAUSE_CATEGORY_APPEARANCE[rootCause.category].icon}
          />
        )}
        {delayMs > 0 && (
          <Badge label={`${formatDuration(delayMs)} late`} icon="time-outline" tone="danger" />
        )}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  texts: { flex: 1 },
});
