import { useState, type ReactElement } from "react";
import { Controller } from "react-hook-form";
import { StyleSheet } from "react-native";

import { ScanButton } from "@/components/scan/ScanButton";
import { Scanner } from "@/components/scan/Scanner";
import { BottomSheet, Button, Card, ChoiceGroup, FormTextField } from "@/components/ui";
import { ASSET_KIND_APPEARANCE } from "@/constants/labels";
import { SPACING } from "@/constants/theme";
import { ASSET_KINDS } from "@/domain/asset";
import type { AssetFormState } from "@/hooks/assets/useAssetForm";

const KIND_CHOICES = ASSET_KINDS.map((kind) => ({ value: kind, ...ASSET_KIND_APPEARANCE[kind] }));
const SCAN_TITLES = { serial: "Scan serial", qrValue: "Scan QR value" };

type CodeFieldName = keyof typeof SCAN_TITLES;

interface AssetFormFieldsProps extends Pick<AssetFormState, "form" | "duplicate"> {
  onOpenAsset: (assetId: string) => void;
}

export function AssetFormFields({
  form: { control, setFocus, setValue },
  duplicate,
  onOpenAsset,
}: AssetFormFieldsProps): ReactElement {
  const [scannedField, setScannedField] = useState<CodeFieldName | null>(null);

  function fillScannedField(name: CodeFieldName, code: string): void {
    setValue(name, code, { shouldDirty: true, shouldValidate: true });
    setScannedField(null);
  }

  function renderScanButton(name: CodeFieldName): ReactElement {
    return <ScanButton label={SCAN_TITLES[name]} onPress={() => setScannedField(name)} />;
  }

  const existingAssetButton = duplicate && (
    <Button
      label="Open the existing asset"
      icon="open-outline"
      variant="text"
      onPress={() => onOpenAsset(duplicate.existingAsset.id)}
      style={styles.link}
    />
  );

  return (
    <>
      <Controller
        control={control}
        name="kind"
        render={({ field: { value, onChange } }) => (
          <ChoiceGroup label="Kind" choices={KIND_CHOICES} value={value} onChange={onChange} />
        )}
      />

      <Card style={styles.card}>
        <FormTextField
          control={control}
          name="brand"
          label="Brand"
          icon="pricetag-outline"
          autoCapitalize="words"
          autoCorrect={false}
          onNext={() => setFocus("model")}
        />
        <FormTextField
          control={control}
          name="model"
          label="Model"
          icon="cube-outline"
          autoCorrect={false}
          onNext={() => setFocus("serial")}
        />
        <FormTextField
          control={control}
          name="serial"
          label="Serial"
          icon="barcode-outline"
          autoCapitalize="characters"
          autoCorrect={false}
          trailing={renderScanButton("serial")}
          onNext={() => setFocus("qrValue")}
        />
        {duplicate?.field === "serial" && existingAssetButton}
        <FormTextField
          control={control}
          name="qrValue"
          label="QR value"
          labelDetail="Optional"
          hint="Leave it empty to generate one."
          icon="qr-code-outline"
          autoCapitalize="none"
          autoCorrect={false}
          trailing={renderScanButton("qrValue")}
          onNext={() => setFocus("name")}
        />
        {duplicate?.field === "qrValue" && existingAssetButton}
      </Card>

      <Card style={styles.card}>
        <FormTextField
          control={control}
          name="name"
          label="Name"
          labelDetail="Optional"
          placeholder="Name on site"
          icon="text-outline"
          onNext={() => setFocus("location")}
        />
        <FormTextField
          control={control}
          name="location"
          label="Location"
          labelDetail="Optional"
          icon="location-outline"
          onNext={() => setFocus("customerName")}
        />
        <FormTextField
          control={control}
          name="customerName"
          label="Customer"
          labelDetail="Optional"
          icon="business-outline"
          autoCapitalize="words"
        />
      </Card>

      {scannedField && (
        <BottomSheet
          isVisible
          title={SCAN_TITLES[scannedField]}
          onClose={() => setScannedField(null)}
        >
          <Scanner onScan={(code) => fillScannedField(scannedField, code)} />
        </BottomSheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  link: { alignSelf: "flex-start", marginTop: -SPACING.md, marginBottom: -SPACING.sm },
});
