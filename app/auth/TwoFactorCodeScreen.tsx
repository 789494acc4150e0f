import { useState, type ReactElement } from "react";

import type { RootScreenProps } from "@/app/navigation/routes";
import { FormError, LongCodeField, TotpCodeField } from "@/components/account/AccountFields";
import { AuthLayout } from "@/components/account/AuthLayout";
import { Button, useToast } from "@/components/ui";
import { useRuntime } from "@/contexts/RuntimeContext";
import { ACCOUNT_ERROR_CODES } from "@/domain/account";
import { useAccountForm } from "@/hooks/account/useAccountForm";
import { secondFactorFormSchema, totpCodeFormSchema } from "@/services/account/formSchemas";
import { verifySecondFactor } from "@/services/account/signIn";
import { hasErrorCode } from "@/services/api/apiError";

export function TwoFactorCodeScreen({
  navigation,
  route,
}: RootScreenProps<"TwoFactorCode">): ReactElement {
  const runtime = useRuntime();
  const showToast = useToast();
  const [isUsingRecoveryCode, setIsUsingRecoveryCode] = useState(false);

  async function verifyCode({ code }: { code: string }): Promise<void> {
    try {
      await verifySecondFactor(runtime, { totpChallenge: route.params.totpChallenge, code });
    } catch (error) {
      if (!hasErrorCode(error, ACCOUNT_ERROR_CODES.challengeExpired)) throw error;
      showToast({ message: error.message, tone: "danger" });
    }
    // A successful sign-in normally replaces the navigator, but not for the user who has it open.
    if (navigation.canGoBack()) navigation.goBack();
  }

  return (
    <AuthLayout
      icon="shield-checkmark"
      title="Two-factor code"
      subtitle={
        isUsingRecoveryCode
          ? "Enter one of the recovery codes that you saved. Each works once."
          : "Enter the code that your authenticator app shows for Torquemark."
      }
      onBack={navigation.goBack}
      footer={
        <Button
          label={isUsingRecoveryCode ? "Use the authenticator app" : "Use a recovery code"}
          variant="plainText"
          icon="swap-horizontal"
          onPress={() => setIsUsingRecoveryCode(!isUsingRecoveryCode)}
        />
      }
    >
      <CodeForm
        key={String(isUsingRecoveryCode)}
        isRecoveryCode={isUsingRecoveryCode}
        onSubmit={verifyCode}
      />
    </AuthLayout>
  );
}

interface CodeFormProps {
  isRecoveryCode: boolean;
  onSubmit: (values: { code: string }) => Promise<void>;
}

function CodeForm({ isRecoveryCode, onSubmit }: CodeFormProps): ReactElement {
  const form = useAccountForm({
    schema: isRecoveryCode ? secondFactorFormSchema : totpCodeFormSchema,
    defaultValues: { code: "" },
    fieldByErrorCode: { [ACCOUNT_ERROR_CODES.invalidCode]: "code" },
    onSubmit,
  });

  return (
    <>
      {isRecoveryCode ? (
        <LongCodeField form={form} name="code" label="Recovery code" autoFocus />
      ) : (
        <TotpCodeField form={form} name="code" autoFocus />
      )}
      <FormError message={form.errorMessage} />
      <Button label="Verify" isBusy={form.isSubmitting} onPress={form.submit} />
    </>
  );
}
