import * as Linking from "expo-linking";
import { useCallback, useEffect, useState } from "react";

import { parseLink, type LinkTarget } from "./links";

export interface IncomingLink {
  target: LinkTarget | null;
  markOpened: () => void;
}

/**
 * Holds the link that opened the app until a navigator can show its screen. React Navigation's own
 * linking drops a link to a screen that exists only after sign-in.
 */
export function useIncomingLink(): IncomingLink {
  const [target, setTarget] = useState<LinkTarget | null>(null);

  useEffect(() => {
    function receiveUrl(url: string | null): void {
      const linkTarget = url ? parseLink(url) : null;
      if (linkTarget) setTarget(linkTarget);
    }

    void Linking.getInitialURL().then(receiveUrl);
    const subscription = Linking.addEventListener("url", ({ url }) => receiveUrl(url));
    return () => subscription.remove();
  }, []);

  return { target, markOpened: useCallback(() => setTarget(null), []) };
}
