import type { ReactElement } from "react";

import { AuthLayout } from "@/components/account/AuthLayout";
import { Button, Notice } from "@/components/ui";
import { useRuntime } from "@/contexts/RuntimeContext";

/** Shown when the secure store or the database could not be opened. */
export function UnavailableScreen({ message }: { message: string }): ReactElement {
  const { session } = useRuntime();
  return (
    <AuthLayout
      icon="lock-closed"
      title="Your data couldn’t be opened"
      subtitle="Nothing was deleted. If this keeps happening, restart the phone."
    >
      <Notice tone="danger" message={message} />
      <Button label="Try again" icon="refresh" onPress={session.restore} />
    </AuthLayout>
  );
}
