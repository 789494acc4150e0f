import { useState, type ReactElement } from "react";
import { Keyboard } from "react-native";

import { BottomSheet, Button, Notice, TextField } from "@/components/ui";
import { LIMITS } from "@/domain/limits";
import { getErrorMessage } from "@/services/userError";

interface DescriptionSheetProps {
  description: string;
  /** The sheet stays open with its text when this rejects. */
  onSave: (description: string) => Promise<unknown>;
  onClose: () => void;
}

export function DescriptionSheet({
  description,
  onSave,
  onClose,
}: DescriptionSheetProps): ReactElement {
  const [text, setText] = useState(description);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  function saveDescription(): Promise<void> {
    return onSave(text.trim()).then(onClose, (error) => setErrorMessage(getErrorMessage(error)));
  }

  // Not a dialog: when a modal and one nested in it unmount together, iOS can leave the outer one open.
  const discardPrompt = (
    <>
      <Notice
        tone="danger"
        title="Discard your changes?"
        message="The new description has not been saved."
      />
      <Button label="Discard" variant="danger" onPress={onClose} />
      <Button
        label="Keep editing"
        variant="secondary"
        onPress={() => setIsConfirmingDiscard(false)}
      />
    </>
  );

  function requestClose(): void {
    if (text === description) return onClose();
    Keyboard.dismiss();
    setIsConfirmingDiscard(true);
  }

  return (
    <BottomSheet
      isVisible
      title="Edit description"
      footer={
        isConfirmingDiscard ? (
          discardPrompt
        ) : (
          <Button label="Save description" onPress={saveDescription} />
        )
      }
      onClose={requestClose}
    >
      <TextField
        label="Description"
        multiline
        autoFocus
        maxLength={LIMITS.textLength}
        value={text}
        onChangeText={setText}
        error={errorMessage}
      />
    </BottomSheet>
  );
}
