import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import type { IconName } from "@/constants/labels";
import { RADII, SOLID_TONES, TONES, type Tone } from "@/constants/theme";
import { getInitials } from "@/domain/displayText";

import { Icon } from "./Icon";
import { Text } from "./Text";
import { useColors } from "./useColors";

interface IconHolderProps {
  icon: IconName;
  tone?: Tone;
  isSolid?: boolean;
  size?: number;
}

export function IconHolder({
  icon,
  tone = "primary",
  isSolid = false,
  size = 44,
}: IconHolderProps): ReactElement {
  const colors = useColors();
  const { foreground, tint } = (isSolid ? SOLID_TONES : TONES)[tone];
  return (
    <View style={[styles.circle, { width: size, height: size, backgroundColor: colors[tint] }]}>
      <Icon name={icon} size={size / 2} color={foreground} />
    </View>
  );
}

export function Avatar({ name, size = 38 }: { name: string; size?: number }): ReactElement {
  const colors = useColors();
  const fontSize = Math.round(size * 0.37);
  return (
    <View
      aria-hidden
      style={[styles.circle, { width: size, height: size, backgroundColor: colors.primaryTint }]}
    >
      <Text
        allowFontScaling={false}
        weight="bold"
        color="primaryText"
        style={{ fontSize, lineHeight: fontSize * 1.4 }}
      >
        {getInitials(name)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: "center", justifyContent: "center", borderRadius: RADII.full },
});
