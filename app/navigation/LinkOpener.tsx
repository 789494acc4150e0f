import { CommonActions, type NavigationContainerRef } from "@react-navigation/native";
import { useEffect } from "react";

import { useRuntime } from "@/contexts/RuntimeContext";
import { loadPendingInvitation } from "@/services/account/pendingInvitation";

import type { RootStackParamList } from "./routes";
import type { IncomingLink } from "./useIncomingLink";

interface LinkOpenerProps {
  navigation: NavigationContainerRef<RootStackParamList>;
  link: IncomingLink;
}

/** Opens the incoming link and an unanswered invitation. Mount it once the navigator is ready. */
export function LinkOpener({ navigation, link: { target, markOpened } }: LinkOpenerProps): null {
  const { device } = useRuntime();

  useEffect(() => {
    if (target === null || !navigation.getRootState()?.routeNames.includes(target.name)) return;

    // Going back from a step leads to its order.
    if (target.name === "Step") {
      navigation.navigate("WorkOrder", { workOrderId: target.params.workOrderId });
    }
    navigation.dispatch(CommonActions.navigate(target.name, target.params));
    markOpened();
  }, [navigation, target, markOpened]);

  useEffect(() => {
    let isMounted = true;
    void loadPendingInvitation(device).then((code) => {
      if (!isMounted || code === null) return;
      const isShowingLink = navigation.canGoBack();
      if (!isShowingLink) navigation.navigate("Invitation", { code });
    });
    return () => {
      isMounted = false;
    };
  }, [device, navigation]);

  return null;
}
