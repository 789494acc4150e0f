import { useNavigation } from "@react-navigation/native";
import { useEffect, useEffectEvent, useMemo, useState, type Ref } from "react";
import { useController, useForm, type Control } from "react-hook-form";
import type { TextInput } from "react-native";
import { useStore } from "zustand";

import { useRuntime } from "@/contexts/RuntimeContext";
import type { FieldInput } from "@/domain/fieldValidation";
import { useLocalCommand } from "@/hooks/useLocalCommand";
import { createAutosaver, type Autosaver, type FormInputs } from "@/services/workOrders/autosaver";

/** Its identity is stable, so a memoized field that takes it does not render with its screen. */
export interface AutosavedForm {
  control: Control<FormInputs>;
  setFocus(name: string): void;
  autosaver: Autosaver;
}

type SaveState = "saved" | "saving" | "failed";

/**
 * A form that saves itself shortly after each edit, and at once when the user leaves it or the app.
 * A field with no unsaved edit follows `storedInputs`, which can change through a sync.
 */
export function useAutosavedForm(
  storedInputs: FormInputs,
  save: (changedInputs: FormInputs) => Promise<void>,
): AutosavedForm {
  const navigation = useNavigation();
  const { syncTriggers } = useRuntime().device;
  const { mutateAsync } = useLocalCommand(save);
  const [autosaver] = useState(() => createAutosaver(mutateAsync));
  const { control, setFocus, getValues, setValue } = useForm({ defaultValues: storedInputs });

  const adoptStoredInputs = useEffectEvent(() => {
    const { unsavedInputs } = autosaver.store.getState();
    for (const [name, input] of Object.entries(storedInputs)) {
      if (unsavedInputs[name] === undefined && getValues(name) !== input) setValue(name, input);
    }
  });
  const serializedInputs = JSON.stringify(storedInputs);
  useEffect(() => adoptStoredInputs(), [serializedInputs]);

  useEffect(() => navigation.addListener("blur", autosaver.flush), [autosaver, navigation]);
  useEffect(() => syncTriggers.onAppStateChange(autosaver.flush), [autosaver, syncTriggers]);
  useEffect(() => () => void autosaver.flush().then(autosaver.cancelTimer), [autosaver]);

  return useMemo(() => ({ control, setFocus, autosaver }), [control, setFocus, autosaver]);
}

export function useSaveState({ autosaver }: AutosavedForm): SaveState {
  return useStore(autosaver.store, ({ unsavedInputs, errorMessage }) => {
    if (errorMessage !== null) return "failed";
    return Object.keys(unsavedInputs).length > 0 ? "saving" : "saved";
  });
}

export interface AutosavedField {
  inputRef: Ref<TextInput>;
  input: FieldInput;
  onChange(input: FieldInput): void;
  onBlur(): void;
}

export function useAutosavedField(
  { control, autosaver }: AutosavedForm,
  name: string,
): AutosavedField {
  const { field } = useController({ control, name });
  return {
    inputRef: field.ref,
    input: field.value,
    onChange(input) {
      autosaver.recordEdit(name, input);
      field.onChange(input);
    },
    onBlur: () => void autosaver.flush(),
  };
}
