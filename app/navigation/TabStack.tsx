import { createNativeStackNavigator, type NativeStackNavigationOptions } from "@react-navigation/native-stack";
import type { ReactNode } from "react";

import { FONT_FAMILIES, TEXT_VARIANTS } from "@/lib/designTokens";
import type { StackParamList } from "@/lib/routeTypes";
import BackupScreen from "@/screens/BackupScreen";
import CatalogueScreen from "@/screens/CatalogueScreen";
import CompareScreen from "@/screens/CompareScreen";
import HazardIllustrationScreen from "@/screens/HazardIllustrationScreen";
import InSeasonScreen from "@/screens/InSeasonScreen";
import LogEntryEditorScreen from "@/screens/LogEntryEditorScreen";
import LogScreen from "@/screens/LogScreen";
import PaywallScreen from "@/screens/PaywallScreen";
import PhotoScreen from "@/screens/PhotoScreen";
import PoisonHelpScreen from "@/screens/PoisonHelpScreen";
import PoisonousPlantScreen from "@/screens/PoisonousPlantScreen";
import RestoreScreen from "@/screens/RestoreScreen";
import SafetyNoticeScreen from "@/screens/SafetyNoticeScreen";
import SettingsScreen from "@/screens/SettingsScreen";
import SpeciesDetailScreen from "@/screens/SpeciesDetailScreen";
import SpeciesIllustrationScreen from "@/screens/SpeciesIllustrationScreen";
import SpeciesPickerScreen from "@/screens/SpeciesPickerScreen";
import TextPageScreen from "@/screens/TextPageScreen";

const Stack = createNativeStackNavigator<StackParamList>();

const SCREEN_OPTIONS: NativeStackNavigationOptions = {
  title: "",
  headerBackButtonDisplayMode: "minimal",
  headerShadowVisible: false,
  headerTitleAlign: "center",
  headerTitleStyle: { fontFamily: FONT_FAMILIES.semibold, fontSize: TEXT_VARIANTS.body.fontSize },
};

type TabStackProps = { initialRouteName: keyof StackParamList };

/** Every tab has the same routes, so any screen can open another without changing tab. */
export default function TabStack({ initialRouteName }: TabStackProps): ReactNode {
  return (
    <Stack.Navigator initialRouteName={initialRouteName} screenOptions={SCREEN_OPTIONS}>
      <Stack.Group screenOptions={{ headerShown: false }}>
        <Stack.Screen name="InSeason" component={InSeasonScreen} />
        <Stack.Screen name="Catalogue" component={CatalogueScreen} />
        <Stack.Screen name="Log" component={LogScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="LogEntryEditor" component={LogEntryEditorScreen} />
        <Stack.Screen name="Paywall" component={PaywallScreen} />
      </Stack.Group>
      <Stack.Screen name="SpeciesDetail" component={SpeciesDetailScreen} />
      <Stack.Screen name="Compare" component={CompareScreen} options={{ title: "Compare" }} />
      <Stack.Screen name="PoisonHelp" component={PoisonHelpScreen} options={{ title: "Poison help" }} />
      <Stack.Screen name="PoisonousPlant" component={PoisonousPlantScreen} />
      <Stack.Screen name="SpeciesPicker" component={SpeciesPickerScreen} options={{ title: "Choose a plant" }} />
      <Stack.Screen name="SafetyNotice" component={SafetyNoticeScreen} options={{ title: "Safety notice" }} />
      <Stack.Screen name="TextPage" component={TextPageScreen} />
      <Stack.Screen name="Backup" component={BackupScreen} options={{ title: "Back up and export" }} />
      <Stack.Screen name="Restore" component={RestoreScreen} options={{ title: "Restore from a backup" }} />
      {/* iOS 26 goes back on a swipe from anywhere, which would conflict with panning a zoomed image. */}
      <Stack.Group screenOptions={{ fullScreenGestureEnabled: false }}>
        <Stack.Screen name="SpeciesIllustration" component={SpeciesIllustrationScreen} />
        <Stack.Screen name="HazardIllustration" component={HazardIllustrationScreen} />
        <Stack.Screen name="Photo" component={PhotoScreen} options={{ title: "Photo" }} />
      </Stack.Group>
    </Stack.Navigator>
  );
}
