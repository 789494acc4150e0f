import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Badge, Icon, Row, Text, Touchable, useColors } from "@/components/ui";
import { MAX_HEADER_FONT_SCALE, SIZES, SPACING } from "@/constants/theme";
import { useQueueSummary } from "@/hooks/useQueueSummary";

import { describeSyncStatus } from "./describeSyncStatus";

const BANNER_HEIGHT = 40;
const BANNER_HIT_SLOP = (SIZES.touchTarget - BANNER_HEIGHT) / 2;

/** It stays when nothing is pending, so that the content never moves under the user's finger. */
export function SyncBanner(): ReactElement {
  const colors = useColors();
  const navigation = useNavigation();
  const summary = useQueueSummary();
  if (!summary.isLoaded) return <View style={styles.placeholder} />;

  const { icon, tone, headline, detail } = describeSyncStatus(summary);
  const isQuiet = tone === "success";
  const contentColor = isQuiet ? "textMuted" : "onHero";
  const activeColor = tone === "danger" ? colors.dangerSolid : colors.hero;

  return (
    <Touchable
      aria-label={`${headline}, ${detail}. Open sync queue`}
      hitSlop={BANNER_HIT_SLOP}
      onPress={() => navigation.navigate("SyncQueue")}
      style={[
        styles.banner,
        {
          backgroundColor: isQuiet ? colors.surface : activeColor,
          borderColor: isQuiet ? colors.border : activeColor,
        },
      ]}
    >
      <Row style={styles.bannerRow}>
        <Icon name={icon} size={18} color={isQuiet ? "success" : contentColor} />
        <Text
          variant="label"
          color={contentColor}
          maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
          style={styles.bannerText}
        >
          <Text
            variant="label"
            weight="bold"
            color={contentColor}
            maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
          >
            {headline}
          </Text>
          {` · ${detail}`}
        </Text>
        <Icon name="chevron-forward" size={16} color={contentColor} />
      </Row>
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
      <Badge label={chipLabel} icon={icon} tone={tone} maxFontScale={MAX_HEADER_FONT_SCALE} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  placeholder: { height: BANNER_HEIGHT },
  banner: {
    // Above the content, which would otherwise take the taps inside the hit slop.
    zIndex: 1,
    borderBottomWidth: 1,
    minHeight: BANNER_HEIGHT,
    alignItems: "center",
    justifyContent: "center",
  },
  bannerRow: {
    width: "100%",
    maxWidth: SIZES.contentWidth,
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
