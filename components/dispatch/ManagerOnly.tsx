import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { SignedInScreen } from "@/components/sync/SignedInScreen";
import { EmptyState } from "@/components/ui";
import { canManage } from "@/domain/permissions";
import { useWorkspace } from "@/hooks/useSession";

/** Guards a screen whose writes the server would refuse, since a role can change while it is open. */
export function ManagerOnly({ children }: { children: ReactElement }): ReactElement {
  const { actor } = useWorkspace();
  const navigation = useNavigation();
  if (canManage(actor.role)) return children;

  return (
    <SignedInScreen title="Not available">
      <EmptyState
        icon="lock-closed-outline"
        title="Only managers can do this"
        message="Ask a manager to make this change."
        action={{ label: "Go back", onPress: navigation.goBack }}
      />
    </SignedInScreen>
  );
}
