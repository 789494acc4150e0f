import { type BarcodeSettings, CameraView } from "expo-camera";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import type { CodeScannerProps } from "@/services/device/nativeViews";

/** The symbologies found on nameplates, asset labels and part boxes. */
const SCANNER_SETTINGS: BarcodeSettings = {
  barcodeTypes: ["qr", "datamatrix", "code128", "code39", "code93", "ean13", "ean8", "upc_a"],
};

export function CameraCodeScanner({ isTorchOn, onScan, onError }: CodeScannerProps): ReactElement {
  return (
    <CameraView
      style={StyleSheet.absoluteFill}
      facing="back"
      enableTorch={isTorchOn}
      barcodeScannerSettings={SCANNER_SETTINGS}
      onBarcodeScanned={({ data }) => onScan(data)}
      onMountError={onError}
    />
  );
}
