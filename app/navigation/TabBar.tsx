import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { describeBacklog } from "@/components/sync/describeSyncStatus";
import { CountBadge, Icon, Text, Touchable, useColors } from "@/components/ui";
import type { IconName } from "@/constants/labels";
import { SIZES, SPACING } from "@/constants/theme";
import { useQueueSummary } from "@/hooks/useQueueSummary";

import type { TabParamList } from "./routes";

/** Five labels share the width of a small phone. */
const MAX_LABEL_FONT_SCALE = 1.2;

const TAB_ICONS: Record<keyof TabParamList, Record<"selected" | "unselected", IconName>> = {
  Panel: { selected: "clipboard", unselected: "clipboard-outline" },
  Assets: { selected: "cube", unselected: "cube-outline" },
  Insights: { selected: "stats-chart", unselected: "stats-chart-outline" },
  Sync: { selected: "cloud-upload", unselected: "cloud-upload-outline" },
  Settings: { selected: "settings", unselected: "settings-outline" },
};

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const colors = useColors();
  const summary = useQueueSummary();
  const backlogCount = summary.pendingCount || summary.reopenedWorkOrders.length;

  return (
    <View
      role="tablist"
      style={[
        styles.bar,
        {
          paddingBottom: insets.bottom,
          paddingLeft: insets.left,
          paddingRight: insets.right,
          backgroundColor: colors.surface,
          borderColor: colors.border,
        },
      ]}
    >
      {state.routes.map(({ key, name }, tabIndex) => {
        const isSelected = tabIndex === state.index;
        const color = isSelected ? "primaryText" : "textMuted";
        const icons = TAB_ICONS[name as keyof TabParamList];
        const badgeCount = name === "Sync" ? backlogCount : 0;
        return (
          <Touchable
            key={key}
            role="tab"
            aria-label={badgeCount > 0 ? `${name}, ${describeBacklog(summary)}` : name}
            aria-selected={isSelected}
            onPress={() => {
              navigation.emit({ type: "tabPress", target: key, canPreventDefault: true });
              navigation.navigate(name);
            }}
            style={styles.tab}
          >
            <Icon name={isSelected ? icons.selected : icons.unselected} size={24} color={color} />
            <Text
              variant="caption"
              weight={isSelected ? "bold" : "medium"}
              color={color}
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
            >
              {name}
            </Text>
            <CountBadge count={badgeCount} style={styles.badge} />
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: "row", justifyContent: "center", borderTopWidth: 1 },
  tab: {
    flex: 1,
    maxWidth: SIZES.contentWidth / 4,
    alignItems: "center",
    gap: 2,
    paddingVertical: SPACING.sm,
  },
  badge: { top: SPACING.xs, left: "56%" },
});
