import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import type { IconName } from "@/constants/labels";
import { RADII, SIZES, SPACING, TONES, type Tone } from "@/constants/theme";

import { Icon } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";
import { useAnnouncement } from "./useAnnouncement";
import { useColors } from "./useColors";
import { useGuardedPress, type PressHandler } from "./useGuardedPress";

const NOTICE_ICONS: Record<Tone, IconName> = {
  neutral: "information-circle-outline",
  info: "information-circle-outline",
  primary: "warning-outline",
  danger: "alert-circle-outline",
  success: "checkmark-circle-outline",
};

interface NoticeProps {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  action?: { label: string; onPress: PressHandler };
}

/** A tinted message inside the content. Screen readers announce a `danger` notice. */
export function Notice({
  message,
  title,
  tone = "info",
  icon = NOTICE_ICONS[tone],
  action,
}: NoticeProps): ReactElement {
  const colors = useColors();
  const { handlePress } = useGuardedPress(action?.onPress);
  const { foreground, tint } = TONES[tone];
  const isError = tone === "danger";
  useAnnouncement(isError ? message : null);

  return (
    <View style={[styles.notice, { backgroundColor: colors[tint] }]}>
      <Icon name={icon} color={foreground} />
      <View style={styles.texts}>
        {Boolean(title) && (
          <Text variant="label" weight="semibold" color={foreground}>
            {title}
          </Text>
        )}
        <Text role={isError ? "alert" : undefined} variant="label" color={foreground}>
          {message}
        </Text>
        {action && (
          <Touchable onPress={handlePress} style={styles.action}>
            <Text variant="label" weight="bold" color={foreground}>
              {action.label}
            </Text>
            <Icon name="chevron-forward" size={14} color={foreground} />
          </Touchable>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: "row",
    gap: SPACING.sm,
    padding: SPACING.md,
    borderRadius: RADII.control,
  },
  texts: { flex: 1 },
  action: {
    minHeight: SIZES.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.xs,
    marginTop: -SPACING.xs,
    marginBottom: -SPACING.md,
  },
});
