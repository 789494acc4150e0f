import type { ReactElement } from "react";
import type { FieldPath, FieldValues } from "react-hook-form";

import { FormTextField, Notice } from "@/components/ui";
import { LIMITS } from "@/domain/limits";
import type { AccountForm } from "@/hooks/account/useAccountForm";
import { NEW_PASSWORD_HINT } from "@/services/account/formSchemas";

interface AccountFieldProps<Values extends FieldValues> {
  form: AccountForm<Values>;
  name: FieldPath<Values>;
  label?: string;
  /** The field that the return key moves to. Without one, the key submits the form. */
  nextName?: FieldPath<Values>;
  autoFocus?: boolean;
}

type FormTextFieldProps<Values extends FieldValues> = Parameters<
  typeof FormTextField<Values, Values>
>[0];

function AccountField<Values extends FieldValues>({
  form,
  nextName,
  ...fieldProps
}: AccountFieldProps<Values> & Omit<FormTextFieldProps<Values>, "control">): ReactElement {
  return (
    <FormTextField
      control={form.control}
      autoCapitalize="none"
      autoCorrect={false}
      {...(nextName
        ? { onNext: () => form.focusField(nextName) }
        : { returnKeyType: "go", onSubmitEditing: form.submit })}
      {...fieldProps}
    />
  );
}

export function EmailField<Values extends FieldValues>(
  props: AccountFieldProps<Values>,
): ReactElement {
  return (
    <AccountField
      label="Email"
      icon="mail-outline"
      placeholder="name@example.com"
      inputMode="email"
      autoComplete="email"
      textContentType="username"
      {...props}
    />
  );
}

export function NameField<Values extends FieldValues>(
  props: AccountFieldProps<Values>,
): ReactElement {
  return (
    <AccountField
      label="Your name"
      hint="Your team sees it, and it is printed on your reports."
      icon="person-outline"
      autoCapitalize="words"
      autoComplete="name"
      maxLength={LIMITS.nameLength}
      {...props}
    />
  );
}

export function PasswordField<Values extends FieldValues>({
  isNew = false,
  ...props
}: AccountFieldProps<Values> & { isNew?: boolean }): ReactElement {
  return (
    <AccountField
      label={isNew ? "New password" : "Password"}
      hint={isNew ? NEW_PASSWORD_HINT : undefined}
      icon="lock-closed-outline"
      isPassword
      autoComplete={isNew ? "new-password" : "current-password"}
      {...props}
    />
  );
}

export function TotpCodeField<Values extends FieldValues>(
  props: AccountFieldProps<Values>,
): ReactElement {
  return (
    <AccountField
      label="6-digit code"
      variant="measurement"
      icon="keypad-outline"
      inputMode="numeric"
      autoComplete="one-time-code"
      {...props}
    />
  );
}

/** For a code that is too long to type: a recovery code, or one from an email. */
export function LongCodeField<Values extends FieldValues>(
  props: AccountFieldProps<Values> & { label: string; hint?: string },
): ReactElement {
  return <AccountField icon="key-outline" autoComplete="off" {...props} />;
}

export function FormError({
  message,
}: {
  message: string | null | undefined;
}): ReactElement | null {
  return message ? <Notice tone="danger" message={message} /> : null;
}
