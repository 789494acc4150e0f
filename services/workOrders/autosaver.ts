import { Mutex } from "async-mutex";
import { createStore, type StoreApi } from "zustand/vanilla";

import type { FieldInput } from "@/domain/fieldValidation";
import { getErrorMessage } from "@/services/userError";

const AUTOSAVE_DELAY_MS = 1_000;
const RETRY_DELAY_MS = 5_000;

export type FormInputs = Record<string, FieldInput>;

interface AutosaveState {
  /** Edits that are not committed yet, by field name. */
  unsavedInputs: FormInputs;
  /** Why the last save failed. */
  errorMessage: string | null;
}

export interface Autosaver {
  store: StoreApi<AutosaveState>;
  recordEdit(name: string, input: FieldInput): void;
  /** Saves at once. Resolves to false on a failure, which is retried after a delay. */
  flush(): Promise<boolean>;
  cancelTimer(): void;
}

/** Collects a form's edits, and passes only the changed fields to `save`. */
export function createAutosaver(save: (changedInputs: FormInputs) => Promise<void>): Autosaver {
  const store = createStore<AutosaveState>(() => ({ unsavedInputs: {}, errorMessage: null }));
  const mutex = new Mutex();
  let timer: ReturnType<typeof setTimeout> | undefined;

  function scheduleFlush(delayMs: number): void {
    clearTimeout(timer);
    timer = setTimeout(flush, delayMs);
  }

  async function saveUnsavedInputs(): Promise<boolean> {
    const changedInputs = store.getState().unsavedInputs;
    if (Object.keys(changedInputs).length === 0) return true;
    try {
      await save(changedInputs);
    } catch (error) {
      store.setState({ errorMessage: getErrorMessage(error) });
      scheduleFlush(RETRY_DELAY_MS);
      return false;
    }

    const editsDuringSave = Object.entries(store.getState().unsavedInputs).filter(
      ([name, input]) => input !== changedInputs[name],
    );
    store.setState({ unsavedInputs: Object.fromEntries(editsDuringSave), errorMessage: null });
    return true;
  }

  function flush(): Promise<boolean> {
    clearTimeout(timer);
    return mutex.runExclusive(saveUnsavedInputs);
  }

  return {
    store,
    flush,
    cancelTimer: () => clearTimeout(timer),
    recordEdit(name, input) {
      store.setState((state) => ({ unsavedInputs: { ...state.unsavedInputs, [name]: input } }));
      scheduleFlush(AUTOSAVE_DELAY_MS);
    },
  };
}
