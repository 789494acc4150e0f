import { zodResolver } from "@hookform/resolvers/zod";
import {
  useForm,
  type Control,
  type DefaultValues,
  type FieldPath,
  type FieldValues,
} from "react-hook-form";
import type { ZodMiniType } from "zod/mini";

import { getAccountErrorMessage } from "@/services/account/accountErrors";
import { ApiError } from "@/services/api/apiError";

interface AccountFormOptions<Values extends FieldValues> {
  schema: ZodMiniType<Values, Values>;
  defaultValues: DefaultValues<Values>;
  /** Puts the server's message beside the field that an error code is about. */
  fieldByErrorCode?: Record<string, FieldPath<Values>>;
  onSubmit: (values: Values) => Promise<void>;
}

export interface AccountForm<Values extends FieldValues> {
  control: Control<Values, unknown, Values>;
  focusField: (name: FieldPath<Values>) => void;
  getValues: () => Values;
  submit: () => Promise<void>;
  isSubmitting: boolean;
  /** The last submit was valid, and the server accepted it. */
  isAccepted: boolean;
  isDirty: boolean;
  /** The last failure that belongs to no single field. */
  errorMessage: string | undefined;
}

/** A form that is sent straight to the server. A failure keeps what the user typed. */
export function useAccountForm<Values extends FieldValues>({
  schema,
  defaultValues,
  fieldByErrorCode = {},
  onSubmit,
}: AccountFormOptions<Values>): AccountForm<Values> {
  const { control, setFocus, getValues, setError, handleSubmit, formState } = useForm<
    Values,
    unknown,
    Values
  >({ resolver: zodResolver(schema), defaultValues });
  const { isSubmitting, isSubmitSuccessful, isDirty, errors } = formState;

  async function submitValues(values: Values): Promise<void> {
    try {
      await onSubmit(values);
    } catch (error) {
      const fieldName = error instanceof ApiError ? fieldByErrorCode[error.code] : undefined;
      setError(fieldName ?? "root", { message: getAccountErrorMessage(error) });
    }
  }

  return {
    control,
    focusField: (name) => setFocus(name),
    getValues: () => getValues(),
    submit: async () => {
      if (!isSubmitting) await handleSubmit(submitValues)();
    },
    isSubmitting,
    isAccepted: isSubmitSuccessful,
    isDirty,
    errorMessage: errors.root?.message,
  };
}
