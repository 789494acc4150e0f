import * as SplashScreen from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { useEffect, type ReactElement } from "react";
import { StyleSheet } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";
import { useStore } from "zustand";

import { RecoveryCodesProvider } from "@/components/account/RecoveryCodes";
import { ToastProvider } from "@/components/ui";
import { RuntimeProvider } from "@/contexts/RuntimeContext";
import type { Runtime } from "@/services/runtime";

import { ErrorBoundary } from "./ErrorBoundary";
import { RootNavigator } from "./navigation/RootNavigator";
import { useIncomingLink } from "./navigation/useIncomingLink";
import { useAppFonts } from "./useAppFonts";

void SplashScreen.preventAutoHideAsync();

export function App({ runtime }: { runtime: Runtime }): ReactElement | null {
  const areFontsReady = useAppFonts();
  const isSessionReady = useStore(runtime.sessionStore, ({ status }) => status !== "loading");
  // Above the error boundary, so that reopening after a crash does not follow the launch link again.
  const link = useIncomingLink();
  const isReady = areFontsReady && isSessionReady;

  useEffect(() => runtime.start(), [runtime]);

  useEffect(() => {
    if (isReady) void SplashScreen.hideAsync();
  }, [isReady]);

  if (!isReady) return null;

  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <StatusBar style="auto" />
        <RuntimeProvider runtime={runtime}>
          <ToastProvider>
            <RecoveryCodesProvider>
              <ErrorBoundary>
                <RootNavigator link={link} />
              </ErrorBoundary>
            </RecoveryCodesProvider>
          </ToastProvider>
        </RuntimeProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
