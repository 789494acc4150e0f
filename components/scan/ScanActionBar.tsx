import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { ActionBar, Button, Row, useIsKeyboardVisible } from "@/components/ui";
import { useIsLargeText } from "@/hooks/useIsLargeText";

interface ScanActionBarProps {
  onScan: () => void;
  /** With it, Scan becomes the secondary action. */
  createAction: { label: string; onPress: () => void } | null;
}

export function ScanActionBar({ onScan, createAction }: ScanActionBarProps): ReactElement | null {
  const buttonStyle = [styles.button, !useIsLargeText() && styles.equalWidth];
  // The bar would cover the results of a search.
  if (useIsKeyboardVisible()) return null;

  return (
    <ActionBar isPlain>
      <Row>
        <Button
          label="Scan"
          icon="qr-code-outline"
          variant={createAction ? "secondary" : "primary"}
          onPress={onScan}
          style={buttonStyle}
        />
        {createAction && <Button {...createAction} icon="add" style={buttonStyle} />}
      </Row>
    </ActionBar>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, flexShrink: 1, alignSelf: "stretch" },
  equalWidth: { flexBasis: 0 },
});
