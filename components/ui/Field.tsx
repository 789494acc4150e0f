import type { ReactElement, ReactNode, Ref } from "react";
import { StyleSheet, View } from "react-native";

import { SPACING } from "@/constants/theme";

import { Icon } from "./Icon";
import { Row } from "./Row";
import { Text } from "./Text";
import { useAnnouncement } from "./useAnnouncement";

export interface FieldProps {
  label: string;
  /** Muted text opposite the label, such as a range or "Optional". */
  labelDetail?: string | null;
  /** Shown under the control while there is no error. */
  hint?: string;
  error?: string | null;
}

/** Puts a label above a control, and its hint or error below. */
export function Field({
  label,
  labelDetail,
  hint,
  error,
  ref,
  children,
}: FieldProps & { ref?: Ref<View>; children: ReactNode }): ReactElement {
  useAnnouncement(error);
  return (
    <View ref={ref} style={styles.field}>
      <Row isWrapping gap={SPACING.xs} style={styles.labelRow}>
        <Text variant="label" weight="semibold" style={styles.text}>
          {label}
        </Text>
        {Boolean(labelDetail) && (
          <Text variant="footnote" color="textMuted" style={styles.text}>
            {labelDetail}
          </Text>
        )}
      </Row>
      {children}
      {Boolean(error) && (
        <Row gap={SPACING.xs}>
          <Icon name="alert-circle" size={16} color="danger" />
          <Text
            role="alert"
            variant="footnote"
            weight="semibold"
            color="danger"
            style={styles.text}
          >
            {error}
          </Text>
        </Row>
      )}
      {!error && Boolean(hint) && (
        <Text variant="footnote" color="textMuted">
          {hint}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.sm },
  labelRow: { justifyContent: "space-between" },
  text: { flexShrink: 1 },
});
