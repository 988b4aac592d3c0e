import { useFonts } from "expo-font";
import * as SplashScreen from "expo-splash-screen";
import { useEffect, type ReactNode } from "react";
import { useColorScheme } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";

import { useAdapters } from "./adapters/context";
import { ErrorBoundary } from "./components/ErrorBoundary";
import { ToastHost } from "./components/ToastHost";
import { useAppDispatch, useAppSelector } from "./store/hooks";
import { restoreApp } from "./store/session/session.thunks";
import { ColorSchemeContext } from "./styles/theme";
import { fontAssets } from "./styles/typography";

type AppShellProps = { children: ReactNode };

SplashScreen.preventAutoHideAsync();

/** Holds the splash screen until fonts, theme and session are ready, so the first frame is right. */
export function AppShell({ children }: AppShellProps) {
  const dispatch = useAppDispatch();
  const { system } = useAdapters();
  const theme = useAppSelector((state) => state.settings.theme);
  const isRestored = useAppSelector((state) => state.session.isRestored);
  const systemScheme = useColorScheme() === "dark" ? "dark" : "light";
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const isReady = isRestored && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    dispatch(restoreApp());
  }, [dispatch]);

  useEffect(() => system.setColorScheme(theme), [system, theme]);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;

  return (
    <ColorSchemeContext value={theme === "system" ? systemScheme : theme}>
      <GestureHandlerRootView>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <KeyboardProvider>
            <ErrorBoundary>{children}</ErrorBoundary>
            <ToastHost />
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </ColorSchemeContext>
  );
}
