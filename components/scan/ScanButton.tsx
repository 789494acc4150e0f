import type { ReactElement } from "react";
import { Keyboard, StyleSheet } from "react-native";

import { IconButton } from "@/components/ui";
import { SPACING } from "@/constants/theme";

interface ScanButtonProps {
  label: string;
  onPress: () => void;
}

/** Sits at the trailing edge of a text field whose value can be scanned. */
export function ScanButton({ label, onPress }: ScanButtonProps): ReactElement {
  return (
    <IconButton
      icon="scan-outline"
      label={label}
      color="primaryText"
      onPress={() => {
        Keyboard.dismiss();
        onPress();
      }}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: { marginRight: -SPACING.md },
});
