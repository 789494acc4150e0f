import { useNavigation } from "@react-navigation/native";
import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useEffect } from "react";

import { useRuntime } from "@/contexts/RuntimeContext";
import { formatInvitationCode, type InvitationCode } from "@/domain/accountLinks";
import { fetchInvitation } from "@/services/account/invitations";
import {
  deletePendingInvitation,
  savePendingInvitation,
} from "@/services/account/pendingInvitation";
import type { InvitationPreview } from "@/services/api/types";

/** Loads an invitation, and keeps it on the phone until the user accepts it or leaves its screen. */
export function useInvitation(code: InvitationCode): UseQueryResult<InvitationPreview> {
  const runtime = useRuntime();
  const navigation = useNavigation();
  const codeText = formatInvitationCode(code);

  useEffect(() => {
    void savePendingInvitation(runtime.device, codeText);
    // A sign-in replaces the whole navigator without this event, so the invitation outlasts it.
    return navigation.addListener("beforeRemove", () => deletePendingInvitation(runtime.device));
  }, [runtime, navigation, codeText]);

  return useQuery({
    queryKey: ["invitation", codeText],
    queryFn: () => fetchInvitation(runtime, code),
  });
}
