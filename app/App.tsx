import { AtkinsonHyperlegibleNext_400Regular } from "@expo-google-fonts/atkinson-hyperlegible-next/400Regular";
import { AtkinsonHyperlegibleNext_400Regular_Italic } from "@expo-google-fonts/atkinson-hyperlegible-next/400Regular_Italic";
import { AtkinsonHyperlegibleNext_600SemiBold } from "@expo-google-fonts/atkinson-hyperlegible-next/600SemiBold";
import { Fraunces_600SemiBold } from "@expo-google-fonts/fraunces/600SemiBold";
import { QueryClientProvider } from "@tanstack/react-query";
import { useFonts } from "expo-font";
import * as SplashScreen from "expo-splash-screen";
import { useEffect, useState, type ReactNode } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";

import AppShell from "@/app/AppShell";
import { createQueryClient } from "@/app/createQueryClient";
import { loadStores } from "@/app/loadStores";
import { ServicesContext } from "@/hooks/useServices";
import { StoresContext, type Stores } from "@/hooks/useStores";
import { FONT_FAMILIES } from "@/lib/designTokens";
import type { Services } from "@/lib/serviceTypes";

const FONT_SOURCES = {
  [FONT_FAMILIES.serif]: Fraunces_600SemiBold,
  [FONT_FAMILIES.regular]: AtkinsonHyperlegibleNext_400Regular,
  [FONT_FAMILIES.italic]: AtkinsonHyperlegibleNext_400Regular_Italic,
  [FONT_FAMILIES.semibold]: AtkinsonHyperlegibleNext_600SemiBold,
};

void SplashScreen.preventAutoHideAsync();

type AppProps = { services: Services };

export default function App({ services }: AppProps): ReactNode {
  const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);
  const [queryClient] = useState(createQueryClient);
  const [stores, setStores] = useState<Stores | null>(null);

  useEffect(() => {
    void loadStores(services).then(setStores);
  }, [services]);

  // After a font error the app opens in the system font.
  if (!stores || !(areFontsLoaded || fontError)) return null;

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <ServicesContext value={services}>
            <StoresContext value={stores}>
              <QueryClientProvider client={queryClient}>
                <AppShell />
              </QueryClientProvider>
            </StoresContext>
          </ServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
