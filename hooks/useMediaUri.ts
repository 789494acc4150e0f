import { skipToken, useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useEffect, useEffectEvent } from "react";

import { loadMediaUri, loadThumbnailUri } from "@/services/media/mediaFiles";

import { useSignedInState, useSyncStatus } from "./useSession";

const LOADERS = { original: loadMediaUri, thumbnail: loadThumbnailUri };

/** Returns a local URI for a media path. A file that is not on the phone is downloaded first. */
export function useMediaUri(
  mediaPath: string | null,
  size: keyof typeof LOADERS,
): UseQueryResult<string> {
  const { context } = useSignedInState().userSession;
  const isOffline = useSyncStatus((status) => status.isOffline);
  const query = useQuery({
    queryKey: ["media", context.uid, mediaPath, size],
    queryFn: mediaPath === null ? skipToken : () => LOADERS[size](context, mediaPath),
    staleTime: Infinity,
  });

  const retryAfterReconnect = useEffectEvent(() => {
    if (query.isError) void query.refetch();
  });
  useEffect(() => {
    if (!isOffline) retryAfterReconnect();
  }, [isOffline]);

  return query;
}
