import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AssetThumbnail } from "@/components/assets/AssetThumbnail";
import { NoAssetFound } from "@/components/scan/NoAssetFound";
import { Scanner } from "@/components/scan/Scanner";
import {
  BottomSheet,
  IconButton,
  Notice,
  PickerSheet,
  Row,
  SelectField,
  useColors,
} from "@/components/ui";
import { RADII, SIZES } from "@/constants/theme";
import { getAssetTitle } from "@/domain/asset";
import { useAssetLookup } from "@/hooks/assets/useAssetLookup";
import { useAssetList } from "@/hooks/assets/useAssets";
import type { Asset } from "@/services/api/types";
import { joinDetails } from "@/utils/formatText";

interface AssetFieldProps {
  asset: Asset | null;
  onSelect: (assetId: string) => void;
}

type AssetSheetProps = AssetFieldProps & { onClose: () => void };

function AssetSearchSheet({ asset, onSelect, onClose }: AssetSheetProps): ReactElement {
  const [searchText, setSearchText] = useState("");
  const { query, loadMore } = useAssetList({ searchText, kind: null });
  const options = (query.data ?? []).map((candidate) => ({
    value: candidate.id,
    label: getAssetTitle(candidate),
    description: joinDetails(`SN ${candidate.serial}`, candidate.location),
    leading: <AssetThumbnail asset={candidate} />,
  }));

  return (
    <PickerSheet
      isVisible
      title="Asset"
      searchPlaceholder="Search serial, model or location"
      emptyMessage="Register an asset in the Assets tab first."
      search={{ text: searchText, onChangeText: setSearchText }}
      options={options}
      selectedValue={asset?.id}
      onSelect={onSelect}
      isLoading={query.isPending}
      onEndReached={loadMore}
      onClose={onClose}
    />
  );
}

function AssetScanSheet({ onSelect, onClose }: Omit<AssetSheetProps, "asset">): ReactElement {
  const { lookUp, unmatchedCode, errorMessage } = useAssetLookup(({ id }) => {
    onSelect(id);
    onClose();
  });

  return (
    <BottomSheet isVisible title="Scan asset" onClose={onClose}>
      {errorMessage !== null && <Notice tone="danger" message={errorMessage} />}
      {unmatchedCode && <NoAssetFound code={unmatchedCode.value} />}
      <Scanner onScan={(value) => lookUp({ value, source: "scanned" })} />
    </BottomSheet>
  );
}

/** Chooses an asset by search or by scan. */
export function AssetField({ asset, onSelect }: AssetFieldProps): ReactElement {
  const colors = useColors();
  const [openSheet, setOpenSheet] = useState<"search" | "scan" | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  return (
    <Row style={styles.row}>
      <View style={styles.field}>
        <SelectField
          label="Asset"
          icon={asset ? undefined : "cube-outline"}
          placeholder="Choose an asset"
          value={asset && getAssetTitle(asset)}
          valueDetail={asset ? `SN ${asset.serial}` : undefined}
          onPress={() => setOpenSheet("search")}
        />
      </View>
      <IconButton
        icon="qr-code-outline"
        label="Scan asset"
        color="primaryText"
        onPress={() => setOpenSheet("scan")}
        style={[styles.scanButton, { backgroundColor: colors.primaryTint }]}
      />
      {openSheet === "search" && (
        <AssetSearchSheet asset={asset} onSelect={onSelect} onClose={closeSheet} />
      )}
      {openSheet === "scan" && <AssetScanSheet onSelect={onSelect} onClose={closeSheet} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: "flex-end" },
  field: { flex: 1 },
  scanButton: { width: SIZES.input, height: SIZES.input, borderRadius: RADII.control },
});
