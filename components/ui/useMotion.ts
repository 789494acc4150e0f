import { useEffect, useState } from "react";
import { AccessibilityInfo, Animated, Easing } from "react-native";

const ENTRANCE_DURATION_MS = 180;

/** True until the system has answered, so that nothing moves for a user who turned motion off. */
export function useIsMotionReduced(): boolean {
  const [isMotionReduced, setIsMotionReduced] = useState(true);

  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then((isEnabled) => {
      if (!isEnabled) setIsMotionReduced(false);
    });
    const subscription = AccessibilityInfo.addEventListener(
      "reduceMotionChanged",
      setIsMotionReduced,
    );
    return () => subscription.remove();
  }, []);

  return isMotionReduced;
}

/** Returns a value that goes from 0 to 1 after mounting, at once when motion is reduced. */
export function useEntranceProgress(): Animated.Value {
  const [progress] = useState(() => new Animated.Value(0));

  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then((isEnabled) => {
      if (isEnabled) return progress.setValue(1);
      Animated.timing(progress, {
        toValue: 1,
        duration: ENTRANCE_DURATION_MS,
        easing: Easing.out(Easing.cubic),
        useNativeDriver: true,
      }).start();
    });
    return () => progress.stopAnimation();
  }, [progress]);

  return progress;
}
