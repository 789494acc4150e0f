import { LinearGradient } from "expo-linear-gradient";
import type { ReactElement, ReactNode } from "react";
import { KeyboardAvoidingView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import {
  Card,
  FormScrollView,
  IconButton,
  IconHolder,
  Logo,
  Text,
  useColors,
} from "@/components/ui";
import type { IconName } from "@/constants/labels";
import { RADII, SIZES, SPACING, type Tone } from "@/constants/theme";

/** Beyond this, the app's name no longer fits across a small phone. */
const MAX_TITLE_FONT_SCALE = 1.7;

interface AuthLayoutProps {
  title: string;
  subtitle?: string;
  /** Replaces the logo. */
  icon?: IconName;
  tone?: Tone;
  onBack?: () => void;
  /** Shown under the card. */
  footer?: ReactNode;
  /** The content of the card. */
  children?: ReactNode;
}

/** The layout of every screen outside an organization: a card over soft orange circles. */
export function AuthLayout({
  title,
  subtitle,
  icon,
  tone,
  onBack,
  footer,
  children,
}: AuthLayoutProps): ReactElement {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const circleStyle = [styles.circle, { backgroundColor: colors.backdropCircle }];

  return (
    <View style={styles.backdrop}>
      <LinearGradient
        colors={[colors.backdropTop, colors.backdropBottom]}
        style={StyleSheet.absoluteFill}
      />
      <View style={[circleStyle, styles.topCircle]} />
      <View style={[circleStyle, styles.bottomCircle]} />
      <KeyboardAvoidingView behavior="padding" style={[styles.fill, { paddingTop: insets.top }]}>
        <FormScrollView
          contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + SPACING.xl }]}
        >
          {onBack && (
            <IconButton
              icon="chevron-back"
              label="Go back"
              size={26}
              onPress={onBack}
              style={styles.backButton}
            />
          )}
          <View style={[styles.column, styles.heading]}>
            {icon ? <IconHolder icon={icon} tone={tone} size={64} isSolid /> : <Logo size={64} />}
            <Text
              role="heading"
              variant={icon ? "heading" : "display"}
              align="center"
              maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
            >
              {title}
            </Text>
            {Boolean(subtitle) && (
              <Text
                variant={icon ? "label" : "footnote"}
                color="textMuted"
                align="center"
                style={styles.subtitle}
              >
                {subtitle}
              </Text>
            )}
          </View>
          {children && <Card style={[styles.column, styles.card]}>{children}</Card>}
          {footer && <View style={[styles.column, styles.footer]}>{footer}</View>}
        </FormScrollView>
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  backdrop: { flex: 1, overflow: "hidden" },
  circle: { position: "absolute", borderRadius: RADII.full },
  topCircle: { width: 260, height: 260, top: -80, left: -100 },
  bottomCircle: { width: 260, height: 260, bottom: -110, right: -110 },
  content: { flexGrow: 1, justifyContent: "center", padding: SPACING.xl },
  backButton: { position: "absolute", top: SPACING.xs, left: SPACING.xs, zIndex: 1 },
  column: { width: "100%", maxWidth: SIZES.dialogWidth, alignSelf: "center" },
  heading: { alignItems: "center", gap: SPACING.sm, marginBottom: 20 },
  subtitle: { alignSelf: "stretch" },
  card: { gap: SPACING.md, paddingHorizontal: 20, paddingVertical: 20, borderRadius: 20 },
  footer: { marginTop: SPACING.sm },
});
