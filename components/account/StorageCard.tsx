import type { ReactElement } from "react";

import { ListGroup, useToast } from "@/components/ui";
import { useStorageUsage } from "@/hooks/account/useStorageUsage";
import { useErrorToast } from "@/hooks/useErrorToast";
import { useSignedInState } from "@/hooks/useSession";
import { freeStorage, type StorageUsage } from "@/services/media/storage";
import { formatByteSize } from "@/utils/formatNumber";
import { joinDetails } from "@/utils/formatText";

import { SettingsRow } from "./SettingsRow";

function describeUsage({ totalBytes, availableBytes }: StorageUsage): string {
  return joinDetails(
    `${formatByteSize(totalBytes)} used`,
    availableBytes !== null && `${formatByteSize(availableBytes)} free`,
  );
}

export function StorageCard(): ReactElement {
  const { context } = useSignedInState().userSession;
  const { data: usage, isError, refetch } = useStorageUsage();
  const showToast = useToast();
  const showError = useErrorToast();
  const removableBytes = usage?.removableBytes ?? 0;
  const loadingText = isError ? "The size could not be read" : "Measuring…";

  async function freeUpSpace(): Promise<void> {
    const freedBytes = await freeStorage(context);
    await refetch();
    showToast({ message: `${formatByteSize(freedBytes)} freed` });
  }

  return (
    <ListGroup>
      <SettingsRow
        icon="phone-portrait-outline"
        title="Photos, videos and reports"
        subtitle={usage ? describeUsage(usage) : loadingText}
      />
      <SettingsRow
        icon="sparkles-outline"
        title="Free up space"
        subtitle={
          removableBytes > 0
            ? `Removes ${formatByteSize(removableBytes)} that the server holds. Open and unsent work stays.`
            : "Nothing to remove. Open and unsent work always stays."
        }
        isDisabled={removableBytes === 0}
        onPress={() => freeUpSpace().catch(showError)}
      />
    </ListGroup>
  );
}
