import { useIsFocused } from "@react-navigation/native";
import { keepPreviousData, useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useState } from "react";

import { LOCAL_QUERY_KEY } from "@/contexts/RuntimeContext";
import type { Reader } from "@/services/database/database";

import { useSignedInState } from "./useSession";

const PAGE_SIZE = 50;

interface LocalQueryOptions {
  /** Keeps the previous result on screen while a changed key loads, as a search should. */
  keepsPreviousResult?: boolean;
}

/**
 * Reads the user's database, and reads again after each change while the screen is focused. `key`
 * must hold every value that `query` depends on, apart from the user and the organization.
 */
export function useLocalQuery<Result>(
  key: readonly unknown[],
  query: (reader: Reader) => Promise<Result>,
  options: LocalQueryOptions = {},
): UseQueryResult<Result> {
  const { userSession, orgId } = useSignedInState();
  const { uid, database } = userSession.context;
  return useQuery({
    queryKey: [LOCAL_QUERY_KEY, uid, orgId, ...key],
    queryFn: () => database.read(query),
    enabled: useIsFocused(),
    staleTime: Infinity,
    placeholderData: options.keepsPreviousResult ? keepPreviousData : undefined,
  });
}

export interface LocalList<Item> {
  query: UseQueryResult<Item[]>;
  /** For a list's `onEndReached`. */
  loadMore(): void;
}

/** A local query for the first rows of a long list. A changed `key` returns to the first page. */
export function useLocalList<Item>(
  key: readonly unknown[],
  listItems: (reader: Reader, limit: number) => Promise<Item[]>,
): LocalList<Item> {
  const serializedKey = JSON.stringify(key);
  const [extent, setExtent] = useState({ serializedKey, limit: PAGE_SIZE });
  const limit = extent.serializedKey === serializedKey ? extent.limit : PAGE_SIZE;
  const query = useLocalQuery([...key, limit], (reader) => listItems(reader, limit), {
    keepsPreviousResult: true,
  });

  function loadMore(): void {
    if (query.data?.length === limit) setExtent({ serializedKey, limit: limit + PAGE_SIZE });
  }

  return { query, loadMore };
}
