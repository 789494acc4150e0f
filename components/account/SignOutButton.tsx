import { useState, type ComponentProps, type ReactElement } from "react";

import { Button, Dialog } from "@/components/ui";
import { useRuntime } from "@/contexts/RuntimeContext";
import { useQueueSummary } from "@/hooks/useQueueSummary";
import { useSignedInState } from "@/hooks/useSession";
import { getErrorMessage } from "@/services/userError";
import { formatCount } from "@/utils/formatNumber";

import { FormError } from "./AccountFields";

type SignOutButtonProps = Partial<
  Pick<ComponentProps<typeof Button>, "label" | "variant" | "icon">
>;

export function SignOutButton({
  label = "Sign out",
  ...buttonProps
}: SignOutButtonProps): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button label={label} {...buttonProps} onPress={() => setIsConfirming(true)} />
      {isConfirming && <SignOutDialog onClose={() => setIsConfirming(false)} />}
    </>
  );
}

function SignOutDialog({ onClose }: { onClose: () => void }): ReactElement | null {
  const { session } = useRuntime();
  const { userSession } = useSignedInState();
  const {
    isLoaded,
    pendingCount,
    reopenedWorkOrders,
    errorMessage: syncErrorMessage,
  } = useQueueSummary();
  const [hasTriedSync, setHasTriedSync] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  if (!isLoaded) return null;

  const signOut = (): Promise<void> =>
    session.signOut().catch((error) => setErrorMessage(getErrorMessage(error)));
  const syncFirst = (): Promise<void> => userSession.syncNow().then(() => setHasTriedSync(true));

  if (pendingCount === 0) {
    const workStatus =
      reopenedWorkOrders.length === 0
        ? "All your work has been sent."
        : `${formatCount(reopenedWorkOrders.length, "order")} could not be closed. The sync queue says why.`;
    return (
      <Dialog
        isVisible
        icon="log-out-outline"
        title="Sign out?"
        message={`${workStatus} Your data is removed from this phone, and you need a connection to sign in again.`}
        actions={[{ label: "Yes, sign out", onPress: signOut }]}
        onClose={onClose}
      >
        <FormError message={errorMessage} />
      </Dialog>
    );
  }

  const syncFailure = syncErrorMessage ?? "Some items could not be sent. The sync queue says why.";
  return (
    <Dialog
      isVisible
      icon="warning-outline"
      tone="danger"
      title="Unsynced work will be lost"
      message={`You have ${formatCount(pendingCount, "item")} that the server has not accepted yet. Signing out deletes everything on this phone.`}
      actions={[
        { label: "Sync first", icon: "cloud-upload-outline", onPress: syncFirst },
        { label: "Sign out and lose work", variant: "dangerText", onPress: signOut },
      ]}
      onClose={onClose}
    >
      <FormError message={errorMessage ?? (hasTriedSync ? syncFailure : null)} />
    </Dialog>
  );
}
