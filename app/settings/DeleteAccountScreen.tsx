import { useState, type ReactElement } from "react";

import { FormError, LongCodeField, PasswordField } from "@/components/account/AccountFields";
import { SettingsRow } from "@/components/account/SettingsRow";
import { SignedInScreen } from "@/components/sync/SignedInScreen";
import { ActionBar, Button, Card, Dialog, ListGroup, Notice, useToast } from "@/components/ui";
import { useRuntime } from "@/contexts/RuntimeContext";
import { ACCOUNT_ERROR_CODES } from "@/domain/account";
import { useAccountForm } from "@/hooks/account/useAccountForm";
import { useQueueSummary } from "@/hooks/useQueueSummary";
import { useSignedInState } from "@/hooks/useSession";
import { createDeleteAccountSchema } from "@/services/account/formSchemas";
import { deleteAccount } from "@/services/account/profile";
import { formatCount } from "@/utils/formatNumber";

export function DeleteAccountScreen(): ReactElement {
  const runtime = useRuntime();
  const { user } = useSignedInState();
  const { pendingCount } = useQueueSummary();
  const showToast = useToast();
  const [isConfirming, setIsConfirming] = useState(false);

  const form = useAccountForm({
    schema: createDeleteAccountSchema(user),
    defaultValues: { password: "", code: "" },
    fieldByErrorCode: {
      [ACCOUNT_ERROR_CODES.invalidCredentials]: "password",
      [ACCOUNT_ERROR_CODES.invalidCode]: "code",
    },
    async onSubmit(credentials) {
      // The first submit only validates the fields and opens the dialog.
      if (!isConfirming) return setIsConfirming(true);
      await deleteAccount(runtime, credentials).finally(() => setIsConfirming(false));
      showToast({ message: "Your account was deleted" });
    },
  });

  return (
    <SignedInScreen
      title="Delete account"
      subtitle={user.email}
      syncIndicator="chip"
      footer={
        <ActionBar>
          <FormError message={form.errorMessage} />
          <Button label="Delete my account" variant="danger" onPress={form.submit} />
        </ActionBar>
      }
    >
      {pendingCount > 0 && (
        <Notice
          tone="danger"
          title="Unsynced work will be lost"
          message={`You have ${formatCount(pendingCount, "item")} to send. Sync before you delete your account.`}
        />
      )}
      <ListGroup>
        <SettingsRow
          icon="business-outline"
          title="You leave every organization"
          subtitle="Your sign-in and the data on this phone are deleted."
        />
        <SettingsRow
          icon="document-text-outline"
          title="Completed reports stay"
          subtitle="They keep your name as their author."
        />
      </ListGroup>
      {user.hasPassword && (
        <Card>
          <PasswordField
            form={form}
            name="password"
            nextName={user.totpEnrolled ? "code" : undefined}
          />
        </Card>
      )}
      {user.totpEnrolled && (
        <Card>
          <LongCodeField form={form} name="code" label="Authenticator or recovery code" />
        </Card>
      )}
      <Dialog
        isVisible={isConfirming}
        icon="trash-outline"
        tone="danger"
        title="Delete your account?"
        message="This cannot be undone."
        actions={[{ label: "Delete forever", variant: "danger", onPress: form.submit }]}
        onClose={() => setIsConfirming(false)}
      />
    </SignedInScreen>
  );
}
