import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Card, Icon, IconHolder, Row, Text } from "@/components/ui";
import { SPACING } from "@/constants/theme";
import { SIGNATURE_ASPECT_RATIO, type SignerRole } from "@/domain/drawing";
import { useIsLargeText } from "@/hooks/useIsLargeText";
import type { Signature } from "@/services/api/types";
import { formatDateTime } from "@/utils/formatDate";
import { SIGNER_ROLE_LABELS } from "@/utils/formatInspection";
import { capitalizeFirstLetter } from "@/utils/formatText";

import { SignatureStrokes } from "./SignatureStrokes";

interface SignatureCardProps {
  role: SignerRole;
  signature: Signature | undefined;
  nowMs: number;
  /** Opens the pad. Absent once the order is closed. */
  onPress?: () => void;
}

export function SignatureCard({
  role,
  signature,
  nowMs,
  onPress,
}: SignatureCardProps): ReactElement {
  const isLargeText = useIsLargeText();
  const label = `${SIGNER_ROLE_LABELS[role]} signature`;

  if (!signature) {
    return (
      <Card onPress={onPress}>
        <Row gap={SPACING.md}>
          <IconHolder icon="create-outline" tone="neutral" />
          <View style={styles.texts}>
            <Text weight="semibold">{label}</Text>
            <Text variant="footnote" color="textMuted">
              Optional · tap to sign
            </Text>
          </View>
          <Icon name="chevron-forward" size={18} color="textMuted" />
        </Row>
      </Card>
    );
  }

  return (
    <Card onPress={onPress}>
      <Row isWrapping={isLargeText}>
        <View style={isLargeText ? styles.fullWidthTexts : styles.texts}>
          <Text variant="footnote" color="textMuted">
            {label}
          </Text>
          <Text weight="semibold">{signature.name}</Text>
          <Text variant="footnote" color="textMuted">
            {capitalizeFirstLetter(formatDateTime(signature.signedAt, nowMs))}
          </Text>
        </View>
        <View style={styles.preview}>
          <SignatureStrokes strokes={signature.strokes} color="text" strokeWidth={3} />
        </View>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  texts: { flex: 1 },
  fullWidthTexts: { width: "100%" },
  preview: { width: 140, aspectRatio: SIGNATURE_ASPECT_RATIO },
});
