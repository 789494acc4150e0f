import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { useContext } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useIsKeyboardVisible } from "./useIsKeyboardVisible";

/** Returns the space to leave for the home bar: none when the keyboard or the tab bar covers it. */
export function useBottomInset(): number {
  const { bottom } = useSafeAreaInsets();
  const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const isKeyboardVisible = useIsKeyboardVisible();
  return isAboveTabBar || isKeyboardVisible ? 0 : bottom;
}
