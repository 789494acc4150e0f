import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { ActionBar, Button, Row, useIsKeyboardVisible } from "@/components/ui";

interface ScanActionBarProps {
  onScan: () => void;
  /** With it, Scan becomes the secondary action. */
  createAction: { label: string; onPress: () => void } | null;
}

export function ScanActionBar({ onScan, createAction }: ScanActionBarProps): ReactElement | null {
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
          style={styles.button}
        />
        {createAction && <Button {...createAction} icon="add" style={styles.button} />}
      </Row>
    </ActionBar>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1, alignSelf: "stretch" },
});
