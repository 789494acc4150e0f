import type { ReactElement } from "react";

import { PasswordField } from "@/components/account/AccountFields";
import { AccountFormScreen } from "@/components/account/AccountFormScreen";
import { Card, Notice, useToast } from "@/components/ui";
import { useRuntime } from "@/contexts/RuntimeContext";
import { ACCOUNT_ERROR_CODES } from "@/domain/account";
import { useAccountForm } from "@/hooks/account/useAccountForm";
import { changePasswordSchema } from "@/services/account/formSchemas";
import { changePassword } from "@/services/account/profile";

export function ChangePasswordScreen(): ReactElement {
  const runtime = useRuntime();
  const showToast = useToast();
  const form = useAccountForm({
    schema: changePasswordSchema,
    defaultValues: { currentPassword: "", newPassword: "" },
    fieldByErrorCode: { [ACCOUNT_ERROR_CODES.invalidCredentials]: "currentPassword" },
    async onSubmit(passwords) {
      await changePassword(runtime, passwords);
      showToast({ message: "Password changed" });
    },
  });

  return (
    <AccountFormScreen title="Change password" submitLabel="Save password" form={form}>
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
      <Notice message="You stay signed in on this phone, and are signed out on your other devices." />
    </AccountFormScreen>
  );
}
