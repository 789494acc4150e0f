import type { ReactElement } from "react";
import { RefreshControl, type RefreshControlProps } from "react-native";

import { useColors } from "./useColors";
import { useGuardedPress } from "./useGuardedPress";

/** Returns the `refreshControl` of a list. Its spinner shows until `onRefresh` settles. */
export function useRefreshControl(
  onRefresh: (() => Promise<unknown>) | undefined,
): ReactElement<RefreshControlProps> | undefined {
  const colors = useColors();
  const { handlePress, isPending } = useGuardedPress(onRefresh);
  if (!onRefresh) return undefined;

  return (
    <RefreshControl
      refreshing={isPending}
      onRefresh={handlePress}
      tintColor={colors.primary}
      colors={[colors.primary]}
      progressBackgroundColor={colors.surface}
    />
  );
}
