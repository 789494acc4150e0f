import { useState, type ReactElement } from "react";

import { Button, Dialog } from "@/components/ui";

export function RevokeLinkButton({ onRevoke }: { onRevoke: () => Promise<void> }): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);

  async function revokeLink(): Promise<void> {
    await onRevoke();
    setIsConfirming(false);
  }

  return (
    <>
      <Button
        label="Revoke link"
        icon="unlink-outline"
        variant="dangerText"
        onPress={() => setIsConfirming(true)}
      />
      <Dialog
        isVisible={isConfirming}
        icon="unlink-outline"
        tone="danger"
        title="Revoke the customer’s link?"
        message="The report, its photos and its videos stop opening for everyone who has the link. You can share a new link afterward."
        actions={[{ label: "Revoke", variant: "danger", onPress: revokeLink }]}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
