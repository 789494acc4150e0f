import type { ReactElement } from "react";

import { BottomSheet, Button, Text } from "@/components/ui";
import { ACCOUNT_ERROR_CODES } from "@/domain/account";
import { useAccountForm } from "@/hooks/account/useAccountForm";
import { secondFactorFormSchema } from "@/services/account/formSchemas";

import { FormError, LongCodeField } from "./AccountFields";

interface SecondFactorSheetProps {
  title: string;
  message: string;
  submitLabel: string;
  isDestructive?: boolean;
  onSubmit: (code: string) => Promise<void>;
  onClose: () => void;
}

/** Asks for the current second factor before changing it. */
export function SecondFactorSheet({
  title,
  message,
  submitLabel,
  isDestructive = false,
  onSubmit,
  onClose,
}: SecondFactorSheetProps): ReactElement {
  const form = useAccountForm({
    schema: secondFactorFormSchema,
    defaultValues: { code: "" },
    fieldByErrorCode: { [ACCOUNT_ERROR_CODES.invalidCode]: "code" },
    async onSubmit({ code }) {
      await onSubmit(code);
      onClose();
    },
  });

  return (
    <BottomSheet isVisible title={title} onClose={onClose}>
      <Text variant="label" color="textMuted">
        {message}
      </Text>
      <LongCodeField form={form} name="code" label="Authenticator or recovery code" autoFocus />
      <FormError message={form.errorMessage} />
      <Button
        label={submitLabel}
        variant={isDestructive ? "danger" : "primary"}
        isBusy={form.isSubmitting}
        onPress={form.submit}
      />
    </BottomSheet>
  );
}
