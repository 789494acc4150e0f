import { memo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Badge, Card, Icon, Row, Text } from "@/components/ui";
import { ASSET_KIND_APPEARANCE } from "@/constants/labels";
import { SPACING } from "@/constants/theme";
import { getAssetTitle } from "@/domain/asset";
import { useIsLargeText } from "@/hooks/useIsLargeText";
import type { Asset } from "@/services/api/types";
import { joinDetails } from "@/utils/formatText";

import { AssetThumbnail } from "./AssetThumbnail";

interface AssetCardProps {
  asset: Asset;
  onOpen: (assetId: string) => void;
}

export const AssetCard = memo(function AssetCard({ asset, onOpen }: AssetCardProps): ReactElement {
  const site = joinDetails(asset.location, asset.customerName);
  const lineFactor = useIsLargeText() ? 2 : 1;
  return (
    <Card testID="asset-card" onPress={() => onOpen(asset.id)}>
      <Row gap={SPACING.md}>
        <AssetThumbnail asset={asset} size={56} />
        <View style={styles.texts}>
          <Text weight="semibold" numberOfLines={2 * lineFactor}>
            {getAssetTitle(asset)}
          </Text>
          <Text variant="footnote" color="textMuted" numberOfLines={lineFactor}>
            {joinDetails(`SN ${asset.serial}`, asset.name)}
          </Text>
          {site !== "" && (
            <Text variant="footnote" color="textMuted" numberOfLines={lineFactor}>
              {site}
            </Text>
          )}
        </View>
        {asset.kind === "part" ? (
          <Badge label={ASSET_KIND_APPEARANCE.part.label} />
        ) : (
          <Icon name="chevron-forward" size={18} color="textMuted" />
        )}
      </Row>
    </Card>
  );
});

const styles = StyleSheet.create({
  texts: { flex: 1 },
});
