import * as SplashScreen from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { useEffect, type ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";

import ErrorBoundary from "@/app/ErrorBoundary";
import AppNavigator from "@/app/navigation/AppNavigator";
import ToastHost from "@/app/ToastHost";
import { useAppLifecycle } from "@/hooks/useAppLifecycle";
import { useFileCleanup } from "@/hooks/useFileMaintenance";
import { usePreferences } from "@/hooks/useStores";
import { createTheme, ThemeContext } from "@/hooks/useTheme";
import FirstRunScreen from "@/screens/FirstRunScreen";

/** The themed root, mounted once the fonts and the stored state have loaded. */
export default function AppShell(): ReactNode {
  const isSafetyAcknowledged = usePreferences((state) => state.safetyAcknowledgedAt !== null);
  const isHighContrast = usePreferences((state) => state.highContrast);
  const { fontScale } = useWindowDimensions();
  const theme = createTheme(isHighContrast, fontScale);

  useAppLifecycle();
  useFileCleanup();
  useEffect(() => {
    SplashScreen.hide();
  }, []);

  return (
    <ThemeContext value={theme}>
      <View style={{ flex: 1, backgroundColor: theme.palette.background }}>
        <StatusBar style="dark" />
        <ErrorBoundary>{isSafetyAcknowledged ? <AppNavigator /> : <FirstRunScreen />}</ErrorBoundary>
        <ToastHost />
      </View>
    </ThemeContext>
  );
}
