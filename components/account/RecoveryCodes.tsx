import { createContext, useContext, useState, type ReactElement, type ReactNode } from "react";
import { StyleSheet } from "react-native";

import { Button, FullScreenModal, Row, Text, useColors } from "@/components/ui";
import { RADII, SPACING } from "@/constants/theme";
import { useRuntime } from "@/contexts/RuntimeContext";
import { useIsLargeText } from "@/hooks/useIsLargeText";

import { AuthLayout } from "./AuthLayout";

type ShowRecoveryCodes = (codes: readonly string[]) => void;

const RecoveryCodesContext = createContext<ShowRecoveryCodes | null>(null);

export function useShowRecoveryCodes(): ShowRecoveryCodes {
  const showCodes = useContext(RecoveryCodesContext);
  if (!showCodes) throw new Error("useShowRecoveryCodes must be called in RecoveryCodesProvider");
  return showCodes;
}

/**
 * Shows the codes above the navigator. They are given out only once, and completing a required
 * enrollment replaces every screen.
 */
export function RecoveryCodesProvider({ children }: { children: ReactNode }): ReactElement {
  const [codes, setCodes] = useState<readonly string[] | null>(null);
  return (
    <RecoveryCodesContext value={setCodes}>
      {children}
      {codes && <RecoveryCodes codes={codes} onDone={() => setCodes(null)} />}
    </RecoveryCodesContext>
  );
}

interface RecoveryCodesProps {
  codes: readonly string[];
  onDone: () => void;
}

function RecoveryCodes({ codes, onDone }: RecoveryCodesProps): ReactElement {
  const colors = useColors();
  const { sharing } = useRuntime().device;
  const [isCopied, setIsCopied] = useState(false);
  // Large text wraps each code, so a blank line separates them.
  const separator = useIsLargeText() ? "\n\n" : "\n";
  const text = ["Torquemark recovery codes", ...codes].join("\n");

  return (
    // Android's back button does nothing here, so the codes cannot be closed by accident.
    <FullScreenModal onRequestClose={() => undefined}>
      <AuthLayout
        icon="shield-checkmark"
        tone="success"
        title="Save your recovery codes"
        subtitle="Two-factor is on. If you lose your authenticator, each of these codes signs you in once. You will not see them again."
      >
        <Text
          selectable
          testID="recovery-codes"
          weight="semibold"
          align="center"
          style={[styles.codes, { backgroundColor: colors.surfaceMuted }]}
        >
          {codes.join(separator)}
        </Text>
        <Row>
          <Button
            label={isCopied ? "Copied" : "Copy"}
            variant="secondary"
            icon={isCopied ? "checkmark" : "copy-outline"}
            onPress={() => sharing.copyText(text).then(() => setIsCopied(true))}
            style={styles.button}
          />
          <Button
            label="Share"
            variant="secondary"
            icon="share-outline"
            onPress={() => sharing.shareMessage(text)}
            style={styles.button}
          />
        </Row>
        <Button label="I have saved them" onPress={onDone} />
      </AuthLayout>
    </FullScreenModal>
  );
}

const styles = StyleSheet.create({
  codes: {
    padding: SPACING.md,
    borderRadius: RADII.control,
    lineHeight: 26,
    fontVariant: ["tabular-nums"],
  },
  button: { flex: 1 },
});
