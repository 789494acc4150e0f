import type { ReactElement } from "react";

import type { RootScreenProps } from "@/app/navigation/routes";
import { FormError, NameField } from "@/components/account/AccountFields";
import { SignedInScreen } from "@/components/sync/SignedInScreen";
import { ActionBar, Button, Card, useDiscardGuard } from "@/components/ui";
import { useRuntime } from "@/contexts/RuntimeContext";
import { useAccountForm } from "@/hooks/account/useAccountForm";
import { useSignedInState } from "@/hooks/useSession";
import { editNameSchema } from "@/services/account/formSchemas";
import { updateDisplayName } from "@/services/account/profile";

export function EditNameScreen({ navigation }: RootScreenProps<"EditName">): ReactElement {
  const runtime = useRuntime();
  const { user } = useSignedInState();
  const form = useAccountForm({
    schema: editNameSchema,
    defaultValues: { displayName: user.displayName },
    async onSubmit({ displayName }) {
      await updateDisplayName(runtime, displayName);
      navigation.goBack();
    },
  });
  const { discardDialog } = useDiscardGuard(form.isDirty && !form.isSubmitting);

  return (
    <SignedInScreen
      title="Edit name"
      syncIndicator="chip"
      footer={
        <ActionBar>
          <Button label="Save name" isBusy={form.isSubmitting} onPress={form.submit} />
        </ActionBar>
      }
    >
      <Card>
        <NameField form={form} name="displayName" autoFocus />
      </Card>
      <FormError message={form.errorMessage} />
      {discardDialog}
    </SignedInScreen>
  );
}
