import type { ReactElement } from "react";

import type { RootScreenProps } from "@/app/navigation/routes";
import { FormError, PasswordField } from "@/components/account/AccountFields";
import { SignedInScreen } from "@/components/sync/SignedInScreen";
import { ActionBar, Button, Card, Notice, useDiscardGuard, useToast } from "@/components/ui";
import { useRuntime } from "@/contexts/RuntimeContext";
import { ACCOUNT_ERROR_CODES } from "@/domain/account";
import { useAccountForm } from "@/hooks/account/useAccountForm";
import { changePasswordSchema } from "@/services/account/formSchemas";
import { changePassword } from "@/services/account/profile";

export function ChangePasswordScreen({
  navigation,
}: RootScreenProps<"ChangePassword">): ReactElement {
  const runtime = useRuntime();
  const showToast = useToast();
  const form = useAccountForm({
    schema: changePasswordSchema,
    defaultValues: { currentPassword: "", newPassword: "" },
    fieldByErrorCode: { [ACCOUNT_ERROR_CODES.invalidCredentials]: "currentPassword" },
    async onSubmit(passwords) {
      await changePassword(runtime, passwords);
      showToast({ message: "Password changed" });
      navigation.goBack();
    },
  });
  const { discardDialog } = useDiscardGuard(form.isDirty && !form.isSubmitting);

  return (
    <SignedInScreen
      title="Change password"
      syncIndicator="chip"
      footer={
        <ActionBar>
          <Button label="Save password" isBusy={form.isSubmitting} onPress={form.submit} />
        </ActionBar>
      }
    >
      <Card>
        <PasswordField
          form={form}
          name="currentPassword"
          nextName="newPassword"
          label="Current password"
        />
      </Card>
      <Card>
        <PasswordField form={form} name="newPassword" isNew />
      </Card>
      <FormError message={form.errorMessage} />
      <Notice message="You stay signed in on this phone, and are signed out on your other devices." />
      {discardDialog}
    </SignedInScreen>
  );
}
