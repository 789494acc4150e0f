import type { ReactElement } from "react";

import { Notice } from "@/components/ui";
import { SYNC_ERROR_CODES } from "@/domain/errorCodes";
import type { OrganizationQueueCount } from "@/services/sync/queueQueries";
import { formatCount } from "@/utils/formatNumber";

const PAUSE_REMEDIES = {
  [SYNC_ERROR_CODES.totpRequired]: "Sending resumes once you set up two-factor authentication.",
  [SYNC_ERROR_CODES.membershipRemoved]:
    "You are no longer a member. Sending resumes if an admin invites you again, so stay signed in.",
};

interface OrganizationQueueNoticesProps {
  organizations: readonly OrganizationQueueCount[];
  selectedOrgId: string | null;
  onSwitch?: (orgId: string) => unknown;
  onSetUpTwoFactor?: () => void;
}

/** Accounts for the items that are paused, or that belong to an organization that is not open. */
export function OrganizationQueueNotices({
  organizations,
  selectedOrgId,
  onSwitch,
  onSetUpTwoFactor,
}: OrganizationQueueNoticesProps): ReactElement {
  function renderNotice(organization: OrganizationQueueCount): ReactElement | null {
    const { orgId, pendingCount, pauseCode } = organization;
    const orgName = organization.orgName ?? "another organization";
    const keptItems = `${formatCount(pendingCount, "item")} saved on this phone.`;

    if (pauseCode !== null) {
      const canEnroll = pauseCode === SYNC_ERROR_CODES.totpRequired && onSetUpTwoFactor;
      return (
        <Notice
          key={orgId}
          tone="primary"
          icon="pause-circle-outline"
          title={`Paused for ${orgName}`}
          message={`${keptItems} ${PAUSE_REMEDIES[pauseCode]}`}
          action={canEnroll ? { label: "Set up two-factor", onPress: onSetUpTwoFactor } : undefined}
        />
      );
    }
    if (orgId === selectedOrgId) return null;
    return (
      <Notice
        key={orgId}
        icon="business-outline"
        title={`Waiting for ${orgName}`}
        message={keptItems}
        action={onSwitch && { label: "Switch organization", onPress: () => onSwitch(orgId) }}
      />
    );
  }

  return <>{organizations.map(renderNotice)}</>;
}
