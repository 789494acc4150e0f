import { type CSSProperties, type ReactElement, useEffect, useState } from "react";
import { Image, StyleSheet } from "react-native";

import type { CodeScannerProps } from "@/services/device/nativeViews";

import { useDevSettings } from "../simulation/devSettings";
import { SAMPLE_MEDIA_URIS } from "./sampleMedia";
import { emitScan, onScanEmitted } from "./scanEvents";

const SCAN_EVENTS_PER_CODE = 3;

export function FakeCodeScanner({ isTorchOn, onScan }: CodeScannerProps): ReactElement {
  const isMenuHidden = useDevSettings((settings) => settings.isMenuHidden);

  useEffect(
    () =>
      onScanEmitted((code) => {
        // The real scanner fires for every frame in which the code is visible.
        for (let eventIndex = 0; eventIndex < SCAN_EVENTS_PER_CODE; eventIndex += 1) onScan(code);
      }),
    [onScan],
  );

  return (
    <>
      <Image
        testID="code-scanner"
        source={{ uri: SAMPLE_MEDIA_URIS.motor }}
        style={[StyleSheet.absoluteFill, { opacity: isTorchOn ? 1 : 0.7 }]}
      />
      {!isMenuHidden && <CodeInput />}
    </>
  );
}

function CodeInput(): ReactElement {
  const [code, setCode] = useState("");
  return (
    <input
      aria-label="Code in front of the camera"
      placeholder="Dev: type 000123, then Enter"
      value={code}
      onChange={(event) => setCode(event.target.value)}
      onKeyDown={(event) => event.key === "Enter" && code && emitScan(code)}
      style={inputStyle}
    />
  );
}

const inputStyle: CSSProperties = {
  position: "absolute",
  zIndex: 1,
  top: 20,
  left: 12,
  width: 190,
  padding: "8px 14px",
  border: 0,
  borderRadius: 999,
};
