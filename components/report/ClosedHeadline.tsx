import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { IconHolder, Text, useAnnouncement, useColors } from "@/components/ui";
import { RADII, SPACING } from "@/constants/theme";

export function ClosedHeadline({ message }: { message: string }): ReactElement {
  const colors = useColors();
  useAnnouncement(`Order closed. ${message}`);
  return (
    <View style={styles.headline}>
      <View style={[styles.halo, { backgroundColor: colors.successHalo }]}>
        <IconHolder icon="checkmark" tone="success" isSolid size={72} />
      </View>
      <Text role="heading" variant="heading" align="center">
        Order closed
      </Text>
      <Text variant="footnote" color="textMuted" align="center">
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  headline: { alignItems: "center", gap: SPACING.xs, paddingVertical: SPACING.md },
  halo: { padding: 10, marginBottom: SPACING.sm, borderRadius: RADII.full },
});
