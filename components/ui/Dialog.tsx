import type { ComponentProps, ReactElement, ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import type { IconName } from "@/constants/labels";
import { RADII, SIZES, SPACING, type Tone } from "@/constants/theme";

import { Button } from "./Button";
import { IconHolder } from "./IconHolder";
import { Overlay } from "./Overlay";
import { Text } from "./Text";

interface DialogProps {
  isVisible: boolean;
  title: string;
  message: string;
  icon?: IconName;
  tone?: Tone;
  /** Buttons above the closing one, most likely first. They do not close the dialog themselves. */
  actions?: readonly ComponentProps<typeof Button>[];
  closeLabel?: string;
  onClose: () => void;
  /** False when closing loses data: the back button and a tap outside then do nothing. */
  isDismissible?: boolean;
  /** Shown between the message and the buttons. */
  children?: ReactNode;
}

export function Dialog({
  isVisible,
  title,
  message,
  icon = "alert-circle-outline",
  tone = "primary",
  actions = [],
  closeLabel = actions.length > 0 ? "Cancel" : "OK",
  onClose,
  isDismissible = true,
  children,
}: DialogProps): ReactElement | null {
  if (!isVisible) return null;

  return (
    <Overlay
      placement="center"
      onClose={() => isDismissible && onClose()}
      panelStyle={styles.dialog}
    >
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
        <View style={styles.summary}>
          <IconHolder icon={icon} tone={tone} size={60} />
          <Text role="heading" variant="title" align="center">
            {title}
          </Text>
          <Text variant="label" color="textMuted" align="center" style={styles.message}>
            {message}
          </Text>
        </View>
        {children}
        <View style={styles.actions}>
          {actions.map((action) => (
            <Button key={action.label} {...action} />
          ))}
          <Button label={closeLabel} variant="secondary" onPress={onClose} />
        </View>
      </ScrollView>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  dialog: {
    width: "88%",
    maxWidth: SIZES.dialogWidth,
    marginBottom: SPACING.xxl,
    borderRadius: RADII.sheet,
  },
  content: { gap: SPACING.lg, padding: SPACING.xl },
  summary: { alignItems: "center", gap: SPACING.sm },
  message: { alignSelf: "stretch" },
  actions: { gap: SPACING.sm },
});
