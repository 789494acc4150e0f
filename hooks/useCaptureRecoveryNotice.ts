import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";

import { useToast } from "@/components/ui";
import type { CaptureRecovery } from "@/services/auth/userSession";

import { useSignedInState } from "./useSession";

// The recovery belongs to the sign-in, while the navigator mounts again for each organization.
const announcedRecoveries = new WeakSet<NonNullable<CaptureRecovery>>();

/** Tells the user, once, what became of a capture that the end of the app interrupted. */
export function useCaptureRecoveryNotice(): void {
  const navigation = useNavigation();
  const { userSession } = useSignedInState();
  const showToast = useToast();

  useEffect(() => {
    // A sign-out closes the database, which fails a recovery that is still running.
    let isMounted = true;
    void userSession.recoverInterruptedWork().then((recovery) => {
      if (!isMounted || recovery === null || announcedRecoveries.has(recovery)) return;
      announcedRecoveries.add(recovery);
      if ("errorMessage" in recovery) {
        return showToast({ message: recovery.errorMessage, tone: "danger" });
      }

      const { woId: workOrderId, stepId, mediaType } = recovery.target;
      function openStep(): void {
        navigation.navigate("WorkOrder", { workOrderId });
        navigation.navigate("Step", { workOrderId, stepId });
      }
      showToast({
        message: `Your last ${mediaType} was recovered and saved.`,
        action: { label: "Open step", onPress: openStep },
      });
    });
    return () => {
      isMounted = false;
    };
  }, [navigation, userSession, showToast]);
}
