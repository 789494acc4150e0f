import * as Linking from "expo-linking";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { Card, SectionTitle, useToast } from "@/components/ui";
import { SPACING } from "@/constants/theme";
import { useRuntime } from "@/contexts/RuntimeContext";
import type { AccountForm } from "@/hooks/account/useAccountForm";
import type { TotpEnrollment } from "@/services/api/types";

import { FormError, TotpCodeField } from "./AccountFields";
import { AuthenticatorSetup } from "./AuthenticatorSetup";

interface EnrollmentStepsProps {
  enrollment: TotpEnrollment;
  form: AccountForm<{ code: string }>;
}

export function EnrollmentSteps({ enrollment, form }: EnrollmentStepsProps): ReactElement {
  const { sharing } = useRuntime().device;
  const showToast = useToast();

  async function openAuthenticator(): Promise<void> {
    await Linking.openURL(enrollment.otpauthUri).catch(() => {
      const message = "No authenticator app was found. Install one, or copy the setup key.";
      showToast({ message, tone: "danger" });
    });
  }

  async function copySecret(): Promise<void> {
    await sharing.copyText(enrollment.secret);
    showToast({ message: "Setup key copied" });
  }

  return (
    <>
      <SectionTitle>1. Add Torquemark to your authenticator</SectionTitle>
      <Card style={styles.card}>
        <AuthenticatorSetup
          {...enrollment}
          onOpenAuthenticator={openAuthenticator}
          onCopySecret={copySecret}
        />
      </Card>
      <SectionTitle>2. Enter the code that it shows</SectionTitle>
      <Card>
        <TotpCodeField form={form} name="code" />
        <FormError message={form.errorMessage} />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
});
