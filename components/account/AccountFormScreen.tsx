import { useNavigation } from "@react-navigation/native";
import { useEffect, type ReactElement, type ReactNode } from "react";
import type { FieldValues } from "react-hook-form";

import { SignedInScreen } from "@/components/sync/SignedInScreen";
import { ActionBar, Button, useDiscardGuard } from "@/components/ui";
import type { AccountForm } from "@/hooks/account/useAccountForm";

import { FormError } from "./AccountFields";

interface AccountFormScreenProps<Values extends FieldValues> {
  title: string;
  submitLabel: string;
  form: AccountForm<Values>;
  children: ReactNode;
}

/** The frame of a form in Settings. It closes once the server has accepted the form. */
export function AccountFormScreen<Values extends FieldValues>({
  title,
  submitLabel,
  form,
  children,
}: AccountFormScreenProps<Values>): ReactElement {
  const navigation = useNavigation();
  const { discardDialog } = useDiscardGuard(form.isDirty && !form.isSubmitting && !form.isAccepted);

  // During a slow request, the user may have opened another screen over this one.
  useEffect(() => {
    if (form.isAccepted && navigation.isFocused()) navigation.goBack();
  }, [form.isAccepted, navigation]);

  return (
    <SignedInScreen
      title={title}
      syncIndicator="chip"
      footer={
        <ActionBar>
          <FormError message={form.errorMessage} />
          <Button label={submitLabel} isBusy={form.isSubmitting} onPress={form.submit} />
        </ActionBar>
      }
    >
      {children}
      {discardDialog}
    </SignedInScreen>
  );
}
