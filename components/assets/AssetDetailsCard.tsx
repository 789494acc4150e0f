import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Button, Card, Divider, Text } from "@/components/ui";
import { SPACING } from "@/constants/theme";
import { useLabelPrinting } from "@/hooks/assets/useLabelPrinting";
import type { Asset } from "@/services/api/types";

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
              <View key={label} accessible style={styles.cell}>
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
  // A value that is wider than a column gets a row of its own.
  cell: { minWidth: "50%", maxWidth: "100%", paddingRight: SPACING.sm },
});
