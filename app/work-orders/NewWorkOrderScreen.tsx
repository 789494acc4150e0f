import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import type { RootScreenProps } from "@/app/navigation/routes";
import { AssetField } from "@/components/dispatch/AssetField";
import { ChecklistField } from "@/components/dispatch/ChecklistField";
import { ScheduleFields } from "@/components/dispatch/ScheduleFields";
import { SignedInScreen } from "@/components/sync/SignedInScreen";
import { ActionBar, Button, Card, TextField, useDiscardGuard } from "@/components/ui";
import { SPACING } from "@/constants/theme";
import { LIMITS } from "@/domain/limits";
import { useNewWorkOrder } from "@/hooks/dispatch/useNewWorkOrder";
import { useErrorToast } from "@/hooks/useErrorToast";

export function NewWorkOrderScreen({
  navigation,
  route,
}: RootScreenProps<"NewWorkOrder">): ReactElement {
  const { draft, changeDraft, hasChanges, asset, create, ...checklist } = useNewWorkOrder(
    route.params?.assetId,
  );
  const { discardDialog, allowLeaving } = useDiscardGuard(hasChanges);
  const showError = useErrorToast();
  const missingNames = [!asset && "asset", !checklist.template && "checklist"].filter(Boolean);

  async function createAndOpen(): Promise<void> {
    if (create === null) return;
    try {
      const workOrderId = await create();
      allowLeaving();
      navigation.replace("WorkOrder", { workOrderId });
    } catch (error) {
      showError(error);
    }
  }

  return (
    <SignedInScreen
      title="New work order"
      syncIndicator="chip"
      footer={
        <ActionBar hint={create === null ? `Still needed: ${missingNames.join(", ")}` : null}>
          <Button
            label="Create work order"
            icon="checkmark"
            isDisabled={create === null}
            onPress={createAndOpen}
          />
        </ActionBar>
      }
    >
      <Card style={styles.card}>
        <AssetField asset={asset} onSelect={(assetId) => changeDraft({ assetId })} />
        <ChecklistField {...checklist} onSelect={(templateId) => changeDraft({ templateId })} />
      </Card>
      <Card style={styles.card}>
        <ScheduleFields draft={draft} changeDraft={changeDraft} />
      </Card>
      <Card>
        <TextField
          label="Description"
          labelDetail="Optional"
          placeholder="What was reported, and how to get on site"
          multiline
          maxLength={LIMITS.textLength}
          value={draft.description}
          onChangeText={(description) => changeDraft({ description })}
        />
      </Card>
      {discardDialog}
    </SignedInScreen>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
});
