import type { ComponentProps, ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Button, Card, IconHolder, Row, Text, useAnnouncement } from "@/components/ui";
import { SPACING } from "@/constants/theme";

interface NoMatchCardProps {
  title: string;
  message: string;
  action?: ComponentProps<typeof Button>;
}

/** The result of a search that found nothing. It is short enough to show above the keyboard. */
export function NoMatchCard({ title, message, action }: NoMatchCardProps): ReactElement {
  useAnnouncement(title);
  return (
    <Card style={styles.card}>
      <Row gap={SPACING.md}>
        <IconHolder icon="search-outline" />
        <View style={styles.texts}>
          <Text weight="semibold">{title}</Text>
          <Text variant="footnote" color="textMuted" numberOfLines={3}>
            {message}
          </Text>
        </View>
      </Row>
      {action && <Button variant="secondary" {...action} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  texts: { flex: 1 },
});
