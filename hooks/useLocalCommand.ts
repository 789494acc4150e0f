import { useMutation, useQueryClient, type UseMutationResult } from "@tanstack/react-query";

import { LOCAL_QUERY_KEY } from "@/contexts/RuntimeContext";

/**
 * Runs a command that changes the local database. It settles after the focused screen's queries
 * have reloaded, so a screen that opens next never sees the state from before the command.
 */
export function useLocalCommand<Result, Input = void>(
  command: (input: Input) => Promise<Result>,
): UseMutationResult<Result, Error, Input> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: command,
    onSettled: () => queryClient.invalidateQueries({ queryKey: [LOCAL_QUERY_KEY] }),
  });
}
