import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import QRCode from "react-native-qrcode-svg";

import { Button, IconButton, Row, Text, useColors } from "@/components/ui";
import { RADII, SPACING } from "@/constants/theme";

const QR_CODE_SIZE = 136;

interface AuthenticatorSetupProps {
  otpauthUri: string;
  secret: string;
  onOpenAuthenticator: () => Promise<void>;
  onCopySecret: () => Promise<void>;
}

/** Three ways to hand the secret to an authenticator, since a phone cannot scan its own screen. */
export function AuthenticatorSetup({
  otpauthUri,
  secret,
  onOpenAuthenticator,
  onCopySecret,
}: AuthenticatorSetupProps): ReactElement {
  const colors = useColors();
  const groupedSecret = secret.replace(/(.{4})(?=.)/g, "$1 ");

  return (
    <>
      <Button
        label="Open authenticator"
        variant="secondary"
        icon="open-outline"
        onPress={onOpenAuthenticator}
      />
      <Text variant="footnote" color="textMuted" align="center">
        Or scan this with another device.
      </Text>
      <View
        accessible
        role="img"
        aria-label="QR code for your authenticator app"
        style={[styles.qrFrame, { backgroundColor: colors.paper, borderColor: colors.border }]}
      >
        <QRCode
          value={otpauthUri}
          size={QR_CODE_SIZE}
          ecl="L"
          color={colors.ink}
          backgroundColor={colors.paper}
        />
      </View>
      <Row style={[styles.secretRow, { backgroundColor: colors.surfaceMuted }]}>
        <View style={styles.secret}>
          <Text variant="caption" color="textMuted">
            Setup key
          </Text>
          <Text selectable testID="totp-secret" variant="label" weight="semibold">
            {groupedSecret}
          </Text>
        </View>
        <IconButton
          icon="copy-outline"
          label="Copy setup key"
          size={20}
          color="primaryText"
          onPress={onCopySecret}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  qrFrame: {
    alignSelf: "center",
    padding: SPACING.md,
    borderRadius: RADII.control,
    borderWidth: 1,
  },
  secretRow: { paddingLeft: SPACING.md, paddingVertical: SPACING.sm, borderRadius: RADII.control },
  secret: { flex: 1 },
});
