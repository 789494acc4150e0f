import type { ReactElement } from "react";

import { NameField } from "@/components/account/AccountFields";
import { AccountFormScreen } from "@/components/account/AccountFormScreen";
import { Card } from "@/components/ui";
import { useRuntime } from "@/contexts/RuntimeContext";
import { useAccountForm } from "@/hooks/account/useAccountForm";
import { useSignedInState } from "@/hooks/useSession";
import { editNameSchema } from "@/services/account/formSchemas";
import { updateDisplayName } from "@/services/account/profile";

export function EditNameScreen(): ReactElement {
  const runtime = useRuntime();
  const { user } = useSignedInState();
  const form = useAccountForm({
    schema: editNameSchema,
    defaultValues: { displayName: user.displayName },
    onSubmit: ({ displayName }) => updateDisplayName(runtime, displayName),
  });

  return (
    <AccountFormScreen title="Edit name" submitLabel="Save name" form={form}>
      <Card>
        <NameField form={form} name="displayName" autoFocus />
      </Card>
    </AccountFormScreen>
  );
}
