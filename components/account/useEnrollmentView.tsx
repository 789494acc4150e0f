import { useQuery } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { Keyboard } from "react-native";

import { ActionBar, Button, ErrorState, SkeletonList } from "@/components/ui";
import { useRuntime } from "@/contexts/RuntimeContext";
import { ACCOUNT_ERROR_CODES } from "@/domain/account";
import { useAccountForm } from "@/hooks/account/useAccountForm";
import { useSignedInState } from "@/hooks/useSession";
import { getAccountErrorMessage } from "@/services/account/accountErrors";
import { totpCodeFormSchema } from "@/services/account/formSchemas";
import { confirmTotpEnrollment, startTotpEnrollment } from "@/services/account/profile";
import type { TotpEnrollment } from "@/services/api/types";

import { EnrollmentSteps } from "./EnrollmentSteps";
import { useShowRecoveryCodes } from "./RecoveryCodes";

interface EnrollmentOptions {
  /** An enrollment that has already been started, to replace the current authenticator. */
  startedEnrollment?: TotpEnrollment;
  onEnrolled?: () => void;
}

interface EnrollmentView {
  content: ReactElement;
  footer: ReactElement | null;
}

/** The parts that the voluntary and the required enrollment screens put in their own frames. */
export function useEnrollmentView({
  startedEnrollment,
  onEnrolled,
}: EnrollmentOptions = {}): EnrollmentView {
  const runtime = useRuntime();
  const { user, userSession } = useSignedInState();
  const showRecoveryCodes = useShowRecoveryCodes();

  // Each request creates a new secret, so the result is never refreshed.
  const enrollment = useQuery({
    queryKey: ["totpEnrollment", user.uid, startedEnrollment?.secret],
    queryFn: () => startedEnrollment ?? startTotpEnrollment(runtime),
    staleTime: Infinity,
  });

  const form = useAccountForm({
    schema: totpCodeFormSchema,
    defaultValues: { code: "" },
    fieldByErrorCode: { [ACCOUNT_ERROR_CODES.invalidCode]: "code" },
    async onSubmit({ code }) {
      showRecoveryCodes(await confirmTotpEnrollment(runtime, code));
      Keyboard.dismiss();
      onEnrolled?.();
      // A sync also reloads the account, and repeats until it has.
      await runtime.session.refreshAccount().catch(userSession.syncNow);
    },
  });

  if (enrollment.isPending) return { content: <SkeletonList count={2} />, footer: null };
  if (enrollment.isError) {
    const message = getAccountErrorMessage(enrollment.error);
    return {
      content: (
        <ErrorState title="Setup couldn’t start" message={message} onRetry={enrollment.refetch} />
      ),
      footer: null,
    };
  }

  return {
    content: <EnrollmentSteps enrollment={enrollment.data} form={form} />,
    footer: (
      <ActionBar>
        <Button
          label="Turn on two-factor"
          icon="shield-checkmark-outline"
          isBusy={form.isSubmitting}
          onPress={form.submit}
        />
      </ActionBar>
    ),
  };
}
