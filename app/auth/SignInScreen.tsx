import { useState, type ReactElement } from "react";
import { StyleSheet } from "react-native";

import type { RootScreenProps } from "@/app/navigation/routes";
import { EmailField, FormError, PasswordField } from "@/components/account/AccountFields";
import { AuthLayout } from "@/components/account/AuthLayout";
import { Button, Notice, Text } from "@/components/ui";
import { SPACING } from "@/constants/theme";
import { useRuntime } from "@/contexts/RuntimeContext";
import { useAccountForm } from "@/hooks/account/useAccountForm";
import { useAvailableProviders } from "@/hooks/account/useAvailableProviders";
import { useSessionState } from "@/hooks/useSession";
import { getAccountErrorMessage } from "@/services/account/accountErrors";
import { signInSchema } from "@/services/account/formSchemas";
import { PROVIDER_LABELS, type ProviderName } from "@/services/account/identityProviders";
import {
  signInWithPassword,
  signInWithProvider,
  type TotpChallenge,
} from "@/services/account/signIn";

export function SignInScreen({ navigation, route }: RootScreenProps<"SignIn">): ReactElement {
  const runtime = useRuntime();
  const session = useSessionState();
  const providers = useAvailableProviders();
  const [providerErrorMessage, setProviderErrorMessage] = useState<string | null>(null);
  const expiredEmail = session.status === "signedOut" ? session.expiredEmail : null;
  const isForInvitation = route.params !== undefined;

  function askForSecondFactor(totpChallenge: TotpChallenge): void {
    if (totpChallenge !== null) navigation.navigate("TwoFactorCode", { totpChallenge });
  }

  const form = useAccountForm({
    schema: signInSchema,
    defaultValues: { email: route.params?.email ?? expiredEmail ?? "", password: "" },
    onSubmit: (credentials) => signInWithPassword(runtime, credentials).then(askForSecondFactor),
  });

  async function signInWith(provider: ProviderName): Promise<void> {
    setProviderErrorMessage(null);
    try {
      askForSecondFactor(await signInWithProvider(runtime, provider));
    } catch (error) {
      setProviderErrorMessage(getAccountErrorMessage(error));
    }
  }

  return (
    <AuthLayout
      title="Torquemark"
      subtitle="Every step checked. Every report proven."
      onBack={isForInvitation ? navigation.goBack : undefined}
      footer={
        !isForInvitation && (
          <Button
            label="I have an invitation"
            variant="plainText"
            icon="mail-open-outline"
            onPress={() => navigation.navigate("Invitation")}
          />
        )
      }
    >
      {expiredEmail !== null && (
        <Notice
          title="Your sign-in expired"
          message="Your work is kept on this phone. Sign in again to send it."
        />
      )}
      <EmailField form={form} name="email" nextName="password" />
      <PasswordField form={form} name="password" />
      <Button
        label="Forgot password?"
        variant="text"
        onPress={() => navigation.navigate("ForgotPassword", { email: form.getValues().email })}
        style={styles.forgotButton}
      />
      <FormError message={form.errorMessage} />
      <Button label="Sign in" isBusy={form.isSubmitting} onPress={form.submit} />
      {providers.length > 0 && (
        <Text variant="label" color="textMuted" align="center" style={styles.separator}>
          or
        </Text>
      )}
      <FormError message={providerErrorMessage} />
      {providers.map((provider) => (
        <Button
          key={provider}
          label={`Sign in with ${PROVIDER_LABELS[provider]}`}
          variant={provider === "apple" ? "apple" : "secondary"}
          icon={`logo-${provider}`}
          onPress={() => signInWith(provider)}
        />
      ))}
    </AuthLayout>
  );
}

const styles = StyleSheet.create({
  forgotButton: { alignSelf: "flex-end", marginVertical: -SPACING.md },
  separator: { marginVertical: -SPACING.xs },
});
