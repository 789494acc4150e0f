import {
  createContext,
  useContext,
  useEffect,
  useState,
  type ReactElement,
  type ReactNode,
} from "react";
import { Animated, StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import type { IconName } from "@/constants/labels";
import { RADII, SIZES, SPACING, TONES } from "@/constants/theme";
import { useIsLargeText } from "@/hooks/useIsLargeText";

import { IconButton } from "./IconButton";
import { IconHolder } from "./IconHolder";
import { Text } from "./Text";
import { Touchable } from "./Touchable";
import { useAnnouncement } from "./useAnnouncement";
import { useColors } from "./useColors";
import { useEntranceProgress } from "./useMotion";

/** Keeps the header and the sync banner in view. */
const HEADER_CLEARANCE = 106;
const TOAST_DURATION_MS = 4000;
const LONG_TOAST_DURATION_MS = 8000;

const TOAST_ICONS = {
  success: "checkmark",
  danger: "alert",
  primary: "notifications",
} as const satisfies Record<string, IconName>;

interface ToastContent {
  message: string;
  tone?: keyof typeof TOAST_ICONS;
  action?: { label: string; onPress: () => void };
}

type ShowToast = (toast: ToastContent) => void;

const ToastContext = createContext<ShowToast | null>(null);

/** Returns a stable function that shows a short notice above every screen, but under a sheet. */
export function useToast(): ShowToast {
  const showToast = useContext(ToastContext);
  if (!showToast) throw new Error("useToast must be called inside ToastProvider");
  return showToast;
}

export function ToastProvider({ children }: { children: ReactNode }): ReactElement {
  const [toast, setToast] = useState<ToastContent | null>(null);

  useEffect(() => {
    if (!toast) return;
    const needsAttention = toast.action !== undefined || toast.tone === "danger";
    const timer = setTimeout(
      () => setToast(null),
      needsAttention ? LONG_TOAST_DURATION_MS : TOAST_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={setToast}>
      {children}
      {toast && <Toast {...toast} onDismiss={() => setToast(null)} />}
    </ToastContext>
  );
}

function Toast({
  message,
  tone = "success",
  action,
  onDismiss,
}: ToastContent & { onDismiss: () => void }): ReactElement {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const progress = useEntranceProgress();
  const { foreground, tint } = TONES[tone];
  const isLargeText = useIsLargeText();
  useAnnouncement(message);

  return (
    <Animated.View
      style={[
        styles.toast,
        {
          top: insets.top + HEADER_CLEARANCE,
          opacity: progress,
          backgroundColor: colors[tint],
          borderColor: colors[foreground],
          boxShadow: `0 4px 16px ${colors.scrim}`,
        },
      ]}
    >
      {!isLargeText && <IconHolder icon={TOAST_ICONS[tone]} tone={tone} size={28} isSolid />}
      <Text role="alert" variant="label" weight="medium" style={styles.message}>
        {message}
      </Text>
      {action && (
        <Touchable
          onPress={() => {
            onDismiss();
            action.onPress();
          }}
          style={styles.action}
        >
          <Text variant="label" weight="bold" color={foreground}>
            {action.label}
          </Text>
        </Touchable>
      )}
      <IconButton icon="close" label="Dismiss" size={20} color="textMuted" onPress={onDismiss} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: "absolute",
    alignSelf: "center",
    width: "92%",
    maxWidth: SIZES.dialogWidth,
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: SPACING.md,
    borderRadius: RADII.card,
    borderWidth: 1,
  },
  message: { flex: 1, padding: SPACING.md },
  action: {
    minHeight: SIZES.touchTarget,
    minWidth: SIZES.touchTarget,
    alignItems: "center",
    justifyContent: "center",
  },
});
