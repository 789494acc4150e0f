import { StackActions, useNavigation } from "@react-navigation/native";
import { useState, type ReactElement } from "react";

import { Button, Dialog, Notice } from "@/components/ui";
import { ACCOUNT_ERROR_CODES } from "@/domain/account";
import { useAccountForm } from "@/hooks/account/useAccountForm";
import { useSignedInState } from "@/hooks/useSession";
import { getAccountErrorMessage } from "@/services/account/accountErrors";
import { newAccountSchema } from "@/services/account/formSchemas";
import type { AcceptOptions } from "@/services/account/invitations";
import { hasErrorCode } from "@/services/api/apiError";
import type { InvitationPreview } from "@/services/api/types";

import { FormError, NameField, PasswordField } from "./AccountFields";
import { SignOutButton } from "./SignOutButton";

interface AnswerProps {
  invitation: InvitationPreview;
  onAccept: (options: AcceptOptions) => Promise<void>;
}

export function SignedOutAnswer({ invitation, onAccept }: AnswerProps): ReactElement {
  const navigation = useNavigation();
  const form = useAccountForm({
    schema: newAccountSchema,
    defaultValues: { displayName: "", password: "" },
    onSubmit: (account) => onAccept({ account }),
  });

  // Pushing keeps the invitation in the stack, and so on the phone, during the sign-in.
  const openSignIn = (email?: string): void =>
    navigation.dispatch(StackActions.push("SignIn", { email }));

  if (invitation.hasAccount) {
    return (
      <>
        <Notice message="This email already has an account. Sign in to it to accept." />
        <Button label="Sign in to accept" onPress={() => openSignIn(invitation.email)} />
      </>
    );
  }

  return (
    <>
      <NameField form={form} name="displayName" nextName="password" />
      <PasswordField form={form} name="password" label="Choose a password" isNew />
      <FormError message={form.errorMessage} />
      <Button label="Create account and join" isBusy={form.isSubmitting} onPress={form.submit} />
      <Button label="Use another way to sign in" variant="text" onPress={() => openSignIn()} />
    </>
  );
}

export function SignedInAnswer({ invitation, onAccept }: AnswerProps): ReactElement {
  const { user } = useSignedInState();
  const [error, setError] = useState<unknown>(null);
  const needsConfirmation = hasErrorCode(error, ACCOUNT_ERROR_CODES.confirmationRequired);

  if (hasErrorCode(error, ACCOUNT_ERROR_CODES.wrongAccount)) {
    return (
      <>
        <Notice
          tone="primary"
          title="This invitation is for another account"
          message={`You are signed in as ${user.email}. Sign in as ${invitation.email} to accept it.`}
        />
        <SignOutButton label="Sign out to switch" />
      </>
    );
  }

  return (
    <>
      {error !== null && !needsConfirmation && (
        <FormError message={getAccountErrorMessage(error)} />
      )}
      <Button label="Accept invitation" onPress={() => onAccept({}).catch(setError)} />
      <Dialog
        isVisible={needsConfirmation}
        icon="mail-outline"
        title="Join with another email?"
        message={`The invitation was sent to ${invitation.email}, but you are signed in as ${user.email}. It works only once.`}
        actions={[
          {
            label: "Join with this account",
            onPress: () => onAccept({ confirmOtherEmail: true }).catch(setError),
          },
        ]}
        onClose={() => setError(null)}
      />
    </>
  );
}
