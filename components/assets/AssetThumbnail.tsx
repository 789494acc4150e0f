import { Image } from "expo-image";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { IconHolder } from "@/components/ui";
import { ASSET_KIND_APPEARANCE } from "@/constants/labels";
import { RADII } from "@/constants/theme";
import { useMediaUri } from "@/hooks/useMediaUri";
import type { Asset } from "@/services/api/types";

interface AssetThumbnailProps {
  asset: Pick<Asset, "kind" | "photoPath">;
  size?: number;
}

/** Shows the icon of the asset's kind while there is no photo on the phone. */
export function AssetThumbnail({ asset, size = 44 }: AssetThumbnailProps): ReactElement {
  const { data: uri } = useMediaUri(asset.photoPath, "thumbnail");
  if (!uri) return <IconHolder icon={ASSET_KIND_APPEARANCE[asset.kind].icon} size={size} />;

  return (
    <Image
      aria-hidden
      source={{ uri }}
      recyclingKey={uri}
      style={[styles.image, { width: size, height: size }]}
    />
  );
}

const styles = StyleSheet.create({
  image: { borderRadius: RADII.control },
});
