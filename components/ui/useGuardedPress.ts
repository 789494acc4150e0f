import { useRef, useState } from "react";

/** Return the promise of asynchronous work, so that the control ignores taps until it settles. */
export type PressHandler = () => unknown;

interface GuardedPress {
  handlePress: () => void;
  isPending: boolean;
}

export function useGuardedPress(onPress: PressHandler | undefined): GuardedPress {
  // A second tap can arrive before the state update has rendered.
  const isPendingRef = useRef(false);
  const [isPending, setIsPending] = useState(false);

  async function runHandler(): Promise<void> {
    if (isPendingRef.current) return;
    const result = onPress?.();
    if (!(result instanceof Promise)) return;

    isPendingRef.current = true;
    setIsPending(true);
    await result.finally(() => {
      isPendingRef.current = false;
      setIsPending(false);
    });
  }

  return { handlePress: () => void runHandler(), isPending };
}
