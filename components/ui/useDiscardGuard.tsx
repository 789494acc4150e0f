import { useNavigation, usePreventRemove, type NavigationAction } from "@react-navigation/native";
import { useRef, useState, type ReactElement } from "react";

import { Dialog } from "./Dialog";

interface DiscardGuard {
  /** Render it anywhere in the screen. */
  discardDialog: ReactElement;
  /** Call it after saving, before navigating away. */
  allowLeaving: () => void;
}

/** Asks before the back button or the back gesture drops what the user has typed. */
export function useDiscardGuard(hasChanges: boolean): DiscardGuard {
  const navigation = useNavigation();
  const isLeavingAllowedRef = useRef(false);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasChanges, ({ data: { action } }) => {
    if (isLeavingAllowedRef.current) navigation.dispatch(action);
    else setBlockedAction(action);
  });

  function discardChanges(): void {
    setBlockedAction(null);
    if (blockedAction) navigation.dispatch(blockedAction);
  }

  return {
    allowLeaving: () => {
      isLeavingAllowedRef.current = true;
    },
    discardDialog: (
      <Dialog
        isVisible={blockedAction !== null}
        icon="create-outline"
        title="Discard your changes?"
        message="What you entered on this screen has not been saved."
        actions={[{ label: "Discard", variant: "danger", onPress: discardChanges }]}
        closeLabel="Keep editing"
        onClose={() => setBlockedAction(null)}
      />
    ),
  };
}
