import { MutationCache, QueryClient, QueryClientProvider } from "@tanstack/react-query";
import {
  createContext,
  useContext,
  useEffect,
  useState,
  type ReactElement,
  type ReactNode,
} from "react";
import { useStore } from "zustand";

import type { Runtime } from "@/services/runtime";

/** During a large sync, screens reload at most this often. */
const RELOAD_INTERVAL_MS = 100;

/** The first element of the key of every query that reads the local database. */
export const LOCAL_QUERY_KEY = "local";

const RuntimeContext = createContext<Runtime | null>(null);

function createQueryClient(): QueryClient {
  // With a finite `gcTime`, a command that outlives its screen reschedules a timer until it settles.
  const mutationCache: MutationCache = new MutationCache({
    onSettled: (_data, _error, _input, _context, mutation) => mutationCache.remove(mutation),
  });
  // The default network mode pauses queries and mutations while the phone is offline.
  return new QueryClient({
    mutationCache,
    defaultOptions: {
      queries: { networkMode: "always", retry: false, gcTime: 0 },
      mutations: { networkMode: "always", gcTime: Infinity },
    },
  });
}

interface RuntimeProviderProps {
  runtime: Runtime;
  children: ReactNode;
}

/** Provides the runtime, and reloads local queries when the user's database changes. */
export function RuntimeProvider({ runtime, children }: RuntimeProviderProps): ReactElement {
  const [queryClient] = useState(createQueryClient);
  const database = useStore(runtime.sessionStore, (state) =>
    state.status === "signedIn" ? state.userSession.context.database : null,
  );

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const unsubscribe = database?.subscribe(() => {
      timer ??= setTimeout(() => {
        timer = undefined;
        void queryClient.invalidateQueries({ queryKey: [LOCAL_QUERY_KEY] });
      }, RELOAD_INTERVAL_MS);
    });
    return () => {
      clearTimeout(timer);
      unsubscribe?.();
    };
  }, [database, queryClient]);

  return (
    <RuntimeContext value={runtime}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </RuntimeContext>
  );
}

export function useRuntime(): Runtime {
  const runtime = useContext(RuntimeContext);
  if (runtime === null) throw new Error("useRuntime must be called under a RuntimeProvider");
  return runtime;
}
