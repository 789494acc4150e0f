import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { Icon, Row, Text, useAnnouncement } from "@/components/ui";
import { SPACING } from "@/constants/theme";
import type { FieldDef } from "@/domain/checklist";

/** Shown under a value that is accepted, but fails the order. */
export function CheckFailure({ field }: { field: FieldDef }): ReactElement {
  const cause = field.type === "number" ? "Out of tolerance" : "Check failed";
  const message = `${cause}. This fails the order.`;
  useAnnouncement(`${field.label}: ${message}`);

  return (
    <Row gap={SPACING.xs}>
      <Icon name="warning" size={16} color="danger" />
      <Text variant="footnote" weight="semibold" color="danger" style={styles.text}>
        {message}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1 },
});
