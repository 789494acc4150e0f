import { useState, type ReactElement } from "react";

import type { RootScreenProps } from "@/app/navigation/routes";
import { EmailField, FormError } from "@/components/account/AccountFields";
import { AuthLayout } from "@/components/account/AuthLayout";
import { Button } from "@/components/ui";
import { useRuntime } from "@/contexts/RuntimeContext";
import { useAccountForm } from "@/hooks/account/useAccountForm";
import { forgotPasswordSchema } from "@/services/account/formSchemas";
import { requestPasswordReset } from "@/services/account/signIn";

export function ForgotPasswordScreen({
  navigation,
  route,
}: RootScreenProps<"ForgotPassword">): ReactElement {
  const runtime = useRuntime();
  const [recipient, setRecipient] = useState<string | null>(null);
  const form = useAccountForm({
    schema: forgotPasswordSchema,
    defaultValues: { email: route.params?.email ?? "" },
    async onSubmit({ email }) {
      await requestPasswordReset(runtime, email);
      setRecipient(email);
    },
  });
  const openCodeEntry = (): void => navigation.navigate("ResetPassword");

  if (recipient !== null) {
    return (
      <AuthLayout
        icon="mail-unread"
        tone="success"
        title="Check your email"
        subtitle={`If ${recipient} has an account, a link is on its way. Open it on this phone, or enter its code here.`}
        onBack={navigation.goBack}
      >
        <Button label="Enter the code" onPress={openCodeEntry} />
        <Button
          label="Resend or change email"
          variant="secondary"
          onPress={() => setRecipient(null)}
        />
      </AuthLayout>
    );
  }

  return (
    <AuthLayout
      icon="key"
      title="Forgot your password?"
      subtitle="Enter your email, and we’ll send you a link to choose a new one."
      onBack={navigation.goBack}
      footer={
        <Button
          label="I already have a code"
          variant="plainText"
          icon="keypad-outline"
          onPress={openCodeEntry}
        />
      }
    >
      <EmailField form={form} name="email" />
      <FormError message={form.errorMessage} />
      <Button label="Send reset link" isBusy={form.isSubmitting} onPress={form.submit} />
    </AuthLayout>
  );
}
