import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { useContext, useEffect, useState } from "react";
import { Keyboard } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

function useIsKeyboardVisible(): boolean {
  const [isVisible, setIsVisible] = useState(false);

  useEffect(() => {
    const subscriptions = [
      Keyboard.addListener("keyboardWillShow", () => setIsVisible(true)),
      Keyboard.addListener("keyboardWillHide", () => setIsVisible(false)),
      // Android emits only the "did" events.
      Keyboard.addListener("keyboardDidShow", () => setIsVisible(true)),
      Keyboard.addListener("keyboardDidHide", () => setIsVisible(false)),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);

  return isVisible;
}

/** Returns the space to leave for the home bar: none when the keyboard or the tab bar covers it. */
export function useBottomInset(): number {
  const { bottom } = useSafeAreaInsets();
  const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const isKeyboardVisible = useIsKeyboardVisible();
  return isAboveTabBar || isKeyboardVisible ? 0 : bottom;
}
