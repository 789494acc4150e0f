import type { ReactElement } from "react";

import { TextField } from "@/components/ui";
import { LIMITS } from "@/domain/limits";
import type { AutosavedField } from "@/hooks/inspection/useAutosavedForm";

interface NotesInputProps extends AutosavedField {
  label: string;
  isRequired: boolean;
  placeholder?: string;
}

export function NotesInput({
  label,
  isRequired,
  placeholder,
  inputRef,
  input,
  onChange,
  onBlur,
}: NotesInputProps): ReactElement {
  const text = String(input);
  const isAtLimit = text.length >= LIMITS.textLength;
  return (
    <TextField
      ref={inputRef}
      label={label}
      labelDetail={isRequired ? null : "Optional"}
      hint={isAtLimit ? `The limit of ${LIMITS.textLength} characters is reached.` : undefined}
      placeholder={placeholder}
      multiline
      maxLength={LIMITS.textLength}
      value={text}
      onChangeText={onChange}
      onBlur={onBlur}
    />
  );
}
