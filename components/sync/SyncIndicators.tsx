import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Badge, Icon, Text, Touchable, useColors } from "@/components/ui";
import { SIZES, SPACING } from "@/constants/theme";
import { useQueueSummary } from "@/hooks/useQueueSummary";

import { describeSyncStatus } from "./describeSyncStatus";

const BANNER_HEIGHT = 40;
const BANNER_HIT_SLOP = (SIZES.touchTarget - BANNER_HEIGHT) / 2;

/** It stays when nothing is pending, so that the content never moves under the user's finger. */
export function SyncBanner(): ReactElement {
  const colors = useColors();
  const navigation = useNavigation();
  const summary = useQueueSummary();
  if (!summary.isLoaded) return <View style={styles.banner} />;

  const { icon, tone, headline, detail } = describeSyncStatus(summary);
  const isQuiet = tone === "success";
  const contentColor = isQuiet ? "textMuted" : "onHero";
  const activeColor = tone === "danger" ? colors.dangerSolid : colors.hero;

  return (
    <Touchable
      aria-label={`${headline}, ${detail}. Open sync queue`}
      hitSlop={BANNER_HIT_SLOP}
      onPress={() => navigation.navigate("SyncQueue")}
      style={[styles.banner, { backgroundColor: isQuiet ? colors.surface : activeColor }]}
    >
      <Icon name={icon} size={18} color={isQuiet ? "success" : contentColor} />
      <Text variant="label" color={contentColor} style={styles.bannerText}>
        <Text variant="label" weight="bold" color={contentColor}>
          {headline}
        </Text>
        {` · ${detail}`}
      </Text>
      <Icon name="chevron-forward" size={16} color={contentColor} />
    </Touchable>
  );
}

export function SyncChip(): ReactElement | null {
  const navigation = useNavigation();
  const summary = useQueueSummary();
  if (!summary.isLoaded) return null;

  const { icon, tone, headline, detail, chipLabel } = describeSyncStatus(summary);
  return (
    <Touchable
      aria-label={`${headline}, ${detail}. Open sync queue`}
      onPress={() => navigation.navigate("SyncQueue")}
      style={styles.chip}
    >
      <Badge label={chipLabel} icon={icon} tone={tone} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: BANNER_HEIGHT,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
  },
  bannerText: { flex: 1 },
  chip: {
    minHeight: SIZES.touchTarget,
    maxWidth: "45%",
    justifyContent: "center",
    paddingRight: SPACING.md,
  },
});
