import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Badge, Icon, Row, Text } from "@/components/ui";
import type { ValueChange } from "@/services/activity/activityEntry";
import { capitalizeFirstLetter, joinDetails } from "@/utils/formatText";

export function ValueChangeRow({ change }: { change: ValueChange }): ReactElement {
  const { label, oldValue, newValue, failure, interimValues, keptValue } = change;
  const note = joinDetails(
    interimValues && `Also saved: ${interimValues.join("; ")}`,
    keptValue && `Kept instead: ${keptValue}`,
  );
  const values = oldValue === undefined ? newValue : `from ${oldValue} to ${newValue}`;

  return (
    <View accessible aria-label={[label, values, failure, note].filter(Boolean).join(", ")}>
      <Text variant="caption" color="textMuted">
        {label}
      </Text>
      <Row isWrapping gap={6} style={styles.values}>
        {oldValue !== undefined && (
          <>
            <Text variant="label" color="textMuted" style={styles.oldValue}>
              {oldValue}
            </Text>
            <Icon name="arrow-forward" size={14} color="textMuted" />
          </>
        )}
        <Text
          variant="label"
          weight="semibold"
          color={failure ? "danger" : "text"}
          style={styles.newValue}
        >
          {newValue}
        </Text>
        {failure && <Badge label={capitalizeFirstLetter(failure)} tone="danger" icon="warning" />}
      </Row>
      {note !== "" && (
        <Text variant="footnote" color="textMuted">
          {note}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  values: { rowGap: 0 },
  oldValue: { flexShrink: 1, textDecorationLine: "line-through" },
  newValue: { flexShrink: 1 },
});
