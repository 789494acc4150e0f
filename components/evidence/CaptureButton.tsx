import type { ReactElement } from "react";
import { ActivityIndicator, StyleSheet } from "react-native";

import { Icon, Text, Touchable, useColors } from "@/components/ui";
import { useGuardedPress } from "@/components/ui/useGuardedPress";
import { RADII, SPACING } from "@/constants/theme";
import type { MediaType } from "@/domain/checklist";

import { THUMBNAIL_HEIGHT } from "./EvidenceThumbnail";

const APPEARANCE = {
  photo: { icon: "camera-outline", requiredLabel: "Take photo", extraLabel: "Add photo" },
  video: { icon: "videocam-outline", requiredLabel: "Record video", extraLabel: "Add video" },
} as const;

interface CaptureButtonProps {
  mediaType: MediaType;
  /** The slot has fewer items than it needs. */
  isRequired: boolean;
  onPress: () => Promise<void>;
}

export function CaptureButton({
  mediaType,
  isRequired,
  onPress,
}: CaptureButtonProps): ReactElement {
  const colors = useColors();
  const { handlePress, isPending } = useGuardedPress(onPress);
  const { icon, requiredLabel, extraLabel } = APPEARANCE[mediaType];
  const label = isRequired ? requiredLabel : extraLabel;
  const contentColor = isRequired ? "primaryText" : "textMuted";

  return (
    <Touchable
      aria-label={label}
      aria-busy={isPending}
      disabled={isPending}
      onPress={handlePress}
      style={[
        styles.button,
        isRequired
          ? { backgroundColor: colors.primaryTint, borderColor: colors.primary }
          : { borderColor: colors.borderStrong },
      ]}
    >
      {isPending ? (
        <ActivityIndicator aria-hidden color={colors[contentColor]} />
      ) : (
        <Icon name={icon} size={22} color={contentColor} />
      )}
      <Text variant="label" weight="semibold" color={contentColor} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexGrow: 1,
    minHeight: THUMBNAIL_HEIGHT,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.sm,
    padding: SPACING.sm,
    borderRadius: RADII.control,
    borderWidth: 1,
    borderStyle: "dashed",
  },
  label: { flexShrink: 1 },
});
