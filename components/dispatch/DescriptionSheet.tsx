import { useState, type ReactElement } from "react";

import { BottomSheet, Button, Dialog, TextField } from "@/components/ui";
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

  return (
    <BottomSheet
      isVisible
      title="Edit description"
      footer={<Button label="Save description" onPress={saveDescription} />}
      onClose={text === description ? onClose : () => setIsConfirmingDiscard(true)}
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
      <Dialog
        isVisible={isConfirmingDiscard}
        icon="create-outline"
        title="Discard your changes?"
        message="The new description has not been saved."
        actions={[{ label: "Discard", variant: "danger", onPress: onClose }]}
        closeLabel="Keep editing"
        onClose={() => setIsConfirmingDiscard(false)}
      />
    </BottomSheet>
  );
}
