import { useNavigation } from "@react-navigation/native";
import type { UseQueryResult } from "@tanstack/react-query";
import type { ReactElement } from "react";

import { SignedInScreen } from "@/components/sync/SignedInScreen";
import { EmptyState, ErrorState, SkeletonList } from "@/components/ui";
import type { Asset } from "@/services/api/types";

/** The screen for an asset that is loading, could not be read or is not on the phone. */
export function AssetUnavailable({ query }: { query: UseQueryResult<Asset | null> }): ReactElement {
  const navigation = useNavigation();
  return (
    <SignedInScreen title="Asset">
      {query.isPending && <SkeletonList />}
      {query.isError && <ErrorState onRetry={query.refetch} />}
      {query.isSuccess && (
        <EmptyState
          icon="cube-outline"
          title="This asset is not on this phone"
          message="If someone else has just registered it, it arrives with the next sync."
          action={{ label: "Go back", onPress: navigation.goBack }}
        />
      )}
    </SignedInScreen>
  );
}
