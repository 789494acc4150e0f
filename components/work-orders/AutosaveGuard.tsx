import { useNavigation, usePreventRemove, type NavigationAction } from "@react-navigation/native";
import { useState, type ReactElement } from "react";
import { useStore } from "zustand";

import { Dialog, Notice } from "@/components/ui";
import { useSaveState, type AutosavedForm } from "@/hooks/inspection/useAutosavedForm";

/** Shows a failed save, and keeps the screen open until its edits are saved or given up. */
export function AutosaveGuard({ form }: { form: AutosavedForm }): ReactElement | null {
  const navigation = useNavigation();
  const { store, flush } = form.autosaver;
  const errorMessage = useStore(store, (state) => state.errorMessage);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  function leaveScreen(action: NavigationAction): void {
    setBlockedAction(null);
    navigation.dispatch(action);
  }

  async function saveAndLeave(action: NavigationAction): Promise<void> {
    if (await flush()) leaveScreen(action);
    else setBlockedAction(action);
  }

  usePreventRemove(useSaveState(form) !== "saved", ({ data }) => void saveAndLeave(data.action));

  if (errorMessage === null) return null;
  return (
    <>
      <Notice
        tone="danger"
        title="Your last change is not saved"
        message={errorMessage}
        action={{ label: "Save again", onPress: flush }}
      />
      {blockedAction && (
        <Dialog
          isVisible
          tone="danger"
          title="Leave without saving?"
          message={errorMessage}
          actions={[
            { label: "Save and leave", onPress: () => saveAndLeave(blockedAction) },
            {
              label: "Leave without saving",
              variant: "dangerText",
              onPress: () => leaveScreen(blockedAction),
            },
          ]}
          closeLabel="Stay here"
          onClose={() => setBlockedAction(null)}
        />
      )}
    </>
  );
}
