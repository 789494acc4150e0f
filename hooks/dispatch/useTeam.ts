import { useLocalQuery } from "@/hooks/useLocalQuery";
import { useWorkspace } from "@/hooks/useSession";
import { loadTeam, type Team } from "@/services/dispatch/dispatchOptions";

const EMPTY_TEAM: Team = { members: [], groups: [] };

export function useTeam(): Team {
  const { orgId } = useWorkspace();
  return useLocalQuery(["team"], (reader) => loadTeam(reader, orgId)).data ?? EMPTY_TEAM;
}
