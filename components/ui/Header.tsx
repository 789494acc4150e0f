import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { MAX_HEADER_FONT_SCALE, SIZES, SPACING } from "@/constants/theme";

import { IconButton } from "./IconButton";
import { Logo } from "./Logo";
import { Row } from "./Row";
import { Text } from "./Text";
import { useColors } from "./useColors";

interface HeaderProps {
  title: string;
  subtitle?: string;
  /** Shows a back button in place of the logo. */
  onBack?: () => void;
  right?: ReactNode;
}

export function Header({ title, subtitle, onBack, right }: HeaderProps): ReactElement {
  const colors = useColors();
  const insets = useSafeAreaInsets();

  return (
    <View
      style={[
        styles.header,
        { paddingTop: insets.top, backgroundColor: colors.surface, borderColor: colors.primary },
      ]}
    >
      <Row gap={0} style={styles.row}>
        {onBack ? (
          <IconButton icon="chevron-back" label="Go back" size={26} onPress={onBack} />
        ) : (
          <View style={styles.logo}>
            <Logo size={34} />
          </View>
        )}
        <View style={styles.texts}>
          <Text
            role="heading"
            variant="title"
            numberOfLines={subtitle ? 1 : 2}
            maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
          >
            {title}
          </Text>
          {Boolean(subtitle) && (
            <Text
              variant="footnote"
              color="textMuted"
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
            >
              {subtitle}
            </Text>
          )}
        </View>
        {right}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { borderBottomWidth: 2 },
  row: {
    width: "100%",
    maxWidth: SIZES.contentWidth,
    alignSelf: "center",
    minHeight: 58,
    padding: SPACING.xs,
  },
  logo: { paddingLeft: SPACING.md, paddingRight: 10 },
  texts: { flex: 1, paddingRight: SPACING.sm },
});
