import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Button, Card, Divider, Text } from "@/components/ui";
import { SPACING } from "@/constants/theme";
import { useLabelPrinting } from "@/hooks/assets/useLabelPrinting";
import type { Asset } from "@/services/api/types";

/** A longer value, such as a URL, gets the card's whole width. */
const MAX_HALF_WIDTH_LENGTH = 32;

export function AssetDetailsCard({ asset }: { asset: Asset }): ReactElement {
  const { isPrinting, printLabel } = useLabelPrinting();
  const details = [
    { label: "Brand", value: asset.brand },
    { label: "Model", value: asset.model },
    { label: "Serial", value: asset.serial },
    { label: "QR value", value: asset.qrValue },
    { label: "Name", value: asset.name },
    { label: "Location", value: asset.location },
    { label: "Customer", value: asset.customerName },
  ];

  return (
    <Card style={styles.card}>
      <View style={styles.grid}>
        {details.map(
          ({ label, value }) =>
            value !== null && (
              <View
                key={label}
                accessible
                style={[styles.cell, value.length > MAX_HALF_WIDTH_LENGTH && styles.wideCell]}
              >
                <Text variant="footnote" color="textMuted">
                  {label}
                </Text>
                <Text selectable weight="semibold">
                  {value}
                </Text>
              </View>
            ),
        )}
      </View>
      <Divider />
      <Button
        label="Print QR label"
        icon="print-outline"
        variant="text"
        isBusy={isPrinting}
        onPress={() => printLabel(asset)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingBottom: 0 },
  grid: { flexDirection: "row", flexWrap: "wrap", rowGap: 10, paddingBottom: SPACING.md },
  cell: { width: "50%", paddingRight: SPACING.sm },
  wideCell: { width: "100%" },
});
