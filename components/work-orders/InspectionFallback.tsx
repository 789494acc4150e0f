import type { UseQueryResult } from "@tanstack/react-query";
import type { ReactElement } from "react";

import { SignedInScreen } from "@/components/sync/SignedInScreen";
import { EmptyState, ErrorState, SkeletonList } from "@/components/ui";
import { useSignedInState } from "@/hooks/useSession";

interface InspectionFallbackProps {
  title: string;
  query: UseQueryResult<unknown>;
}

/** The whole screen, while its work order is loading, failed to load or is not on the phone. */
export function InspectionFallback({ title, query }: InspectionFallbackProps): ReactElement {
  const { userSession } = useSignedInState();
  return (
    <SignedInScreen title={title}>
      {query.isPending && <SkeletonList count={4} />}
      {query.isError && <ErrorState onRetry={query.refetch} />}
      {query.isSuccess && (
        <EmptyState
          icon="cloud-offline-outline"
          title="This order is not on this phone"
          message="It may not have synced yet, or it is assigned to someone else or belongs to another organization."
          action={{ label: "Sync now", icon: "sync-outline", onPress: () => userSession.syncNow() }}
        />
      )}
    </SignedInScreen>
  );
}
