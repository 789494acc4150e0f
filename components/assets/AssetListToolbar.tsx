import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Button, FilterChip, FilterChipRow, SearchField, Text } from "@/components/ui";
import { SPACING } from "@/constants/theme";
import { useLabelPrinting } from "@/hooks/assets/useLabelPrinting";
import type { AssetFilter } from "@/services/assets/assetQueries";
import { formatCount } from "@/utils/formatNumber";

const KIND_FILTERS = [
  { kind: null, label: "All" },
  { kind: "equipment", label: "Equipment" },
  { kind: "part", label: "Parts" },
] as const;

interface AssetListToolbarProps {
  filter: AssetFilter;
  /** The number of assets that match `filter`. */
  assetCount: number;
  onChangeFilter: (filter: AssetFilter) => void;
  /** Absent unless the user can import. */
  onImport?: () => void;
}

export function AssetListToolbar({
  filter,
  assetCount,
  onChangeFilter,
  onImport,
}: AssetListToolbarProps): ReactElement {
  const { isPrinting, printMatchingLabels } = useLabelPrinting();
  return (
    <>
      <SearchField
        placeholder="Search serial, model or location"
        value={filter.searchText}
        onChangeText={(searchText) => onChangeFilter({ ...filter, searchText })}
      />
      <FilterChipRow>
        {KIND_FILTERS.map(({ kind, label }) => (
          <FilterChip
            key={label}
            label={label}
            isSelected={kind === filter.kind}
            onPress={() => onChangeFilter({ ...filter, kind })}
          />
        ))}
      </FilterChipRow>
      {assetCount > 0 && (
        <View style={styles.summary}>
          <Text variant="label" weight="bold" color="textMuted" style={styles.count}>
            {formatCount(assetCount, "asset")}
          </Text>
          {onImport && (
            <Button label="Import" icon="download-outline" variant="text" onPress={onImport} />
          )}
          <Button
            label="Labels"
            aria-label={`Print ${formatCount(assetCount, "QR label")}`}
            icon="print-outline"
            variant="text"
            isBusy={isPrinting}
            onPress={() => printMatchingLabels(filter)}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: SPACING.lg,
    marginTop: -SPACING.xs,
    marginBottom: -10,
    paddingHorizontal: SPACING.xs,
  },
  count: { flexGrow: 1 },
});
