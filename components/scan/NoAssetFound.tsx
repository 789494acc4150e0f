import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Button, Card, IconHolder, Row, Text, useAnnouncement } from "@/components/ui";
import { SPACING } from "@/constants/theme";
import { useDownloadState } from "@/hooks/useDownloadState";

interface NoAssetFoundProps {
  code: string;
  /** Absent when the user cannot register an asset from here. */
  onRegister?: () => void;
}

export function NoAssetFound({ code, onRegister }: NoAssetFoundProps): ReactElement {
  const { isPartial } = useDownloadState();
  useAnnouncement(`No asset found for ${code}`);

  return (
    <Card>
      <Row gap={SPACING.md}>
        <IconHolder icon="help" />
        <View style={styles.texts}>
          <Text weight="semibold">No asset found</Text>
          <Text variant="footnote" color="textMuted" numberOfLines={2}>
            {`Nothing matches “${code}”.`}
          </Text>
          {isPartial && (
            <Text variant="footnote" color="textMuted">
              Assets are still downloading.
            </Text>
          )}
        </View>
      </Row>
      {onRegister && (
        <Button label="Register asset" icon="add" variant="secondary" onPress={onRegister} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  texts: { flex: 1 },
});
