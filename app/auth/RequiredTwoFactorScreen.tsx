import { useState, type ReactElement } from "react";

import { OrganizationSheet } from "@/components/account/OrganizationSheet";
import { SignOutButton } from "@/components/account/SignOutButton";
import { useEnrollmentView } from "@/components/account/useEnrollmentView";
import { Button, Header, Notice, Screen } from "@/components/ui";
import { useQueueSummary } from "@/hooks/useQueueSummary";
import { useSignedInState } from "@/hooks/useSession";
import { getSelectedMembership } from "@/services/auth/account";
import { formatCount } from "@/utils/formatNumber";

export function RequiredTwoFactorScreen(): ReactElement {
  const account = useSignedInState();
  const { pendingCount } = useQueueSummary();
  const { content, footer } = useEnrollmentView();
  const [isSwitching, setIsSwitching] = useState(false);

  const requirement = "Your organization requires two-factor.";
  const keptWork = `Your work is kept: ${formatCount(pendingCount, "item")} will be sent afterward.`;

  return (
    <Screen
      header={
        <Header title="Set up two-factor" subtitle={getSelectedMembership(account)?.orgName} />
      }
      footer={footer}
    >
      <Notice
        icon="shield-outline"
        message={pendingCount > 0 ? `${requirement} ${keptWork}` : requirement}
      />
      {content}
      {account.memberships.length > 1 && (
        <Button label="Switch organization" variant="text" onPress={() => setIsSwitching(true)} />
      )}
      <SignOutButton variant="text" />
      <OrganizationSheet isVisible={isSwitching} onClose={() => setIsSwitching(false)} />
    </Screen>
  );
}
