import { useEffect, useState } from "react";

const DOUBLE_TAP_TIMEOUT_MS = 500;

/**
 * True for the length of a double tap after `value` changes. A button that appears where the user
 * has just tapped uses it to ignore the second tap.
 */
export function useIsRecentlyChanged<Value>(value: Value, initialValue = value): boolean {
  const [settledValue, setSettledValue] = useState(initialValue);
  const isChanged = value !== settledValue;

  useEffect(() => {
    if (!isChanged) return;
    const timer = setTimeout(() => setSettledValue(value), DOUBLE_TAP_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [isChanged, value]);

  return isChanged;
}
