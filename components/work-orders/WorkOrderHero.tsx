import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AssetThumbnail } from "@/components/assets/AssetThumbnail";
import {
  Card,
  FailedBadge,
  Icon,
  PriorityBadge,
  ProgressBar,
  Row,
  StatusBadge,
  Text,
  Touchable,
} from "@/components/ui";
import { SPACING } from "@/constants/theme";
import { getAssetTitle } from "@/domain/asset";
import { countCompleteSteps } from "@/domain/stepStatus";
import { useIsLargeText } from "@/hooks/useIsLargeText";
import type { Inspection } from "@/services/workOrders/inspection";
import { formatCount } from "@/utils/formatNumber";
import { joinDetails } from "@/utils/formatText";

interface WorkOrderHeroProps {
  inspection: Inspection;
  pastOrderCount: number;
  onOpenAsset: () => void;
}

export function WorkOrderHero({
  inspection: { workOrder, asset, stepStatuses },
  pastOrderCount,
  onOpenAsset,
}: WorkOrderHeroProps): ReactElement {
  const isLargeText = useIsLargeText();
  const stepCount = stepStatuses.length;
  const completeCount =
    workOrder.status === "completed" ? stepCount : countCompleteSteps(stepStatuses);

  return (
    <Card variant="hero">
      <Touchable onPress={onOpenAsset} accessibilityHint="Opens the asset and its history">
        <Row gap={SPACING.md}>
          {!isLargeText && <AssetThumbnail asset={asset} size={56} />}
          <View style={styles.fill}>
            <Text weight="semibold" color="onHero">
              {getAssetTitle(asset)}
            </Text>
            <Text variant="footnote" color="onHeroMuted">
              {joinDetails(
                `SN ${asset.serial}`,
                pastOrderCount > 0 && formatCount(pastOrderCount, "past order"),
              )}
            </Text>
          </View>
          <Icon name="chevron-forward" size={18} color="onHero" />
        </Row>
      </Touchable>
      <Row isWrapping gap={6}>
        <StatusBadge status={workOrder.status} />
        {workOrder.failed && <FailedBadge />}
        <PriorityBadge priority={workOrder.priority} />
      </Row>
      <Row>
        <Text variant="footnote" color="onHeroMuted" style={styles.fill}>
          {completeCount} of {formatCount(stepCount, "step")}
        </Text>
        <Text variant="label" weight="bold" color="onHero">
          {workOrder.progress}%
        </Text>
      </Row>
      <ProgressBar percent={workOrder.progress} label="Progress" trackColor="heroTrack" />
    </Card>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
