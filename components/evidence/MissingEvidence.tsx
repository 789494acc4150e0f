import type { ReactElement } from "react";

import { SignedInScreen } from "@/components/sync/SignedInScreen";
import { EmptyState } from "@/components/ui";

/** The whole screen, when its photo or video has been deleted on another device. */
export function MissingEvidence({ onBack }: { onBack: () => void }): ReactElement {
  return (
    <SignedInScreen title="Evidence" syncIndicator="chip">
      <EmptyState
        icon="image-outline"
        title="This evidence was deleted"
        action={{ label: "Back to the step", onPress: onBack }}
      />
    </SignedInScreen>
  );
}
