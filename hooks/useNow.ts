import { useEffect, useState } from "react";

import { useRuntime } from "@/contexts/RuntimeContext";

const DEFAULT_INTERVAL_MS = 30_000;

/** Returns the device time in milliseconds, and renders again every `intervalMs`. */
export function useNow(intervalMs = DEFAULT_INTERVAL_MS): number {
  const { device } = useRuntime();
  const [nowMs, setNowMs] = useState(() => device.getTime());

  useEffect(() => {
    const timer = setInterval(() => setNowMs(device.getTime()), intervalMs);
    return () => clearInterval(timer);
  }, [device, intervalMs]);

  return nowMs;
}
