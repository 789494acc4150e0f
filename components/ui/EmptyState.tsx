import type { ComponentProps, ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import type { IconName } from "@/constants/labels";
import { SIZES, SPACING, type Tone } from "@/constants/theme";

import { Button } from "./Button";
import { IconHolder } from "./IconHolder";
import { Text } from "./Text";
import type { PressHandler } from "./useGuardedPress";

interface EmptyStateProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message?: string;
  action?: ComponentProps<typeof Button>;
}

export function EmptyState({ icon, tone, title, message, action }: EmptyStateProps): ReactElement {
  return (
    <View style={styles.container}>
      <IconHolder icon={icon} tone={tone} size={72} />
      <Text role="heading" variant="title" align="center" style={styles.title}>
        {title}
      </Text>
      {Boolean(message) && (
        <Text variant="label" color="textMuted" align="center">
          {message}
        </Text>
      )}
      {action && <Button variant="secondary" {...action} style={styles.action} />}
    </View>
  );
}

interface ErrorStateProps {
  title?: string;
  message?: string;
  onRetry: PressHandler;
}

export function ErrorState({
  title = "This didn’t load",
  message = "Your saved work is safe on this phone.",
  onRetry,
}: ErrorStateProps): ReactElement {
  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="danger"
      title={title}
      message={message}
      action={{ label: "Try again", icon: "refresh", onPress: onRetry }}
    />
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignSelf: "center",
    alignItems: "center",
    justifyContent: "center",
    maxWidth: SIZES.dialogWidth,
    gap: SPACING.sm,
    paddingHorizontal: SPACING.xl,
    paddingVertical: SPACING.xxl,
  },
  title: { marginTop: SPACING.sm },
  action: { marginTop: SPACING.md, paddingHorizontal: SPACING.xl },
});
