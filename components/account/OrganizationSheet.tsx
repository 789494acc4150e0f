import type { ReactElement } from "react";

import { PickerSheet } from "@/components/ui";
import { ROLE_LABELS } from "@/constants/labels";
import { useRuntime } from "@/contexts/RuntimeContext";
import { useErrorToast } from "@/hooks/useErrorToast";
import { useSignedInState } from "@/hooks/useSession";

interface OrganizationSheetProps {
  isVisible: boolean;
  onClose: () => void;
}

export function OrganizationSheet(sheetProps: OrganizationSheetProps): ReactElement {
  const { session } = useRuntime();
  const { memberships, orgId } = useSignedInState();
  const showError = useErrorToast();

  return (
    <PickerSheet
      {...sheetProps}
      title="Switch organization"
      searchPlaceholder="Search organizations"
      options={memberships.map((membership) => ({
        value: membership.orgId,
        label: membership.orgName,
        description: ROLE_LABELS[membership.role],
      }))}
      selectedValue={orgId}
      onSelect={(selectedOrgId) => session.selectOrganization(selectedOrgId).catch(showError)}
    />
  );
}
