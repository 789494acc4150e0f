import type { ReactElement } from "react";
import { useController, type Control, type FieldPath, type FieldValues } from "react-hook-form";

import { TextField, type TextFieldProps } from "./TextField";

interface FormTextFieldProps<Values extends FieldValues, Output> extends Omit<
  TextFieldProps,
  "ref" | "value" | "onChangeText" | "onBlur" | "error"
> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  /** Moves the focus on. Call the form's `setFocus` with the next field's name. */
  onNext?: () => void;
}

/** A `TextField` bound to a react-hook-form field that holds a string. */
export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  onNext,
  ...textFieldProps
}: FormTextFieldProps<Values, Output>): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });

  return (
    <TextField
      {...(onNext && { returnKeyType: "next", submitBehavior: "submit", onSubmitEditing: onNext })}
      {...textFieldProps}
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
    />
  );
}
