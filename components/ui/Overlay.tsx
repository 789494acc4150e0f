import type { ReactElement, ReactNode } from "react";
import {
  Animated,
  KeyboardAvoidingView,
  Pressable,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { SPACING } from "@/constants/theme";

import { FullScreenModal } from "./FullScreenModal";
import { useColors } from "./useColors";
import { useEntranceProgress } from "./useMotion";

interface OverlayProps {
  placement: "center" | "flex-end";
  /** Called for a tap outside the panel and for Android's back button. */
  onClose: () => void;
  panelStyle: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A panel over a dimmed screen: the base of dialogs and bottom sheets. */
export function Overlay({ placement, onClose, panelStyle, children }: OverlayProps): ReactElement {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const progress = useEntranceProgress();
  const translateY = progress.interpolate({ inputRange: [0, 1], outputRange: [SPACING.xxl, 0] });

  return (
    <FullScreenModal transparent onRequestClose={onClose}>
      <Animated.View style={[styles.fill, { backgroundColor: colors.scrim, opacity: progress }]}>
        <KeyboardAvoidingView
          behavior="padding"
          style={[styles.fill, { justifyContent: placement, paddingTop: insets.top + SPACING.lg }]}
        >
          <Pressable
            aria-hidden
            accessible={false}
            tabIndex={-1}
            onPress={onClose}
            style={StyleSheet.absoluteFill}
          />
          <Animated.View
            onAccessibilityEscape={onClose}
            style={[
              styles.panel,
              { backgroundColor: colors.surface, transform: [{ translateY }] },
              panelStyle,
            ]}
          >
            {children}
          </Animated.View>
        </KeyboardAvoidingView>
      </Animated.View>
    </FullScreenModal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  panel: { flexShrink: 1, alignSelf: "center", overflow: "hidden" },
});
