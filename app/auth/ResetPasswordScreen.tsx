import type { ReactElement } from "react";

import type { RootScreenProps } from "@/app/navigation/routes";
import { FormError, LongCodeField, PasswordField } from "@/components/account/AccountFields";
import { AuthLayout } from "@/components/account/AuthLayout";
import { Button, useToast } from "@/components/ui";
import { useRuntime } from "@/contexts/RuntimeContext";
import { parsePasswordResetCode } from "@/domain/accountLinks";
import { useAccountForm } from "@/hooks/account/useAccountForm";
import { resetPasswordSchema } from "@/services/account/formSchemas";
import { resetPassword } from "@/services/account/signIn";

export function ResetPasswordScreen({
  navigation,
  route,
}: RootScreenProps<"ResetPassword">): ReactElement {
  const runtime = useRuntime();
  const showToast = useToast();
  const linkedCode = parsePasswordResetCode(route.params?.code ?? "");
  const form = useAccountForm({
    schema: resetPasswordSchema,
    defaultValues: { code: linkedCode ?? "", password: "" },
    async onSubmit(values) {
      const totpChallenge = await resetPassword(runtime, values);
      showToast({ message: "Password changed" });
      if (totpChallenge !== null) navigation.replace("TwoFactorCode", { totpChallenge });
      else if (navigation.canGoBack()) navigation.goBack();
    },
  });

  return (
    <AuthLayout
      icon="key"
      title="Choose a new password"
      subtitle="This signs you out on your other devices."
      onBack={navigation.goBack}
    >
      {linkedCode === null && (
        <LongCodeField form={form} name="code" nextName="password" label="Code from the email" />
      )}
      <PasswordField form={form} name="password" isNew />
      <FormError message={form.errorMessage} />
      <Button label="Set new password" isBusy={form.isSubmitting} onPress={form.submit} />
    </AuthLayout>
  );
}
