import { Platform } from "react-native";

import type { IconName } from "@/components/ui/Icon";
import type { StackParamList, TabParamList } from "@/lib/routeTypes";

type Tab = {
  name: keyof TabParamList;
  initialRouteName: keyof StackParamList;
  label: string;
  iconName: IconName;
  selectedIconName: IconName;
};

/** iOS has no accessibility trait for a tab, so VoiceOver would announce no role. */
export const TAB_ROLE = Platform.OS === "ios" ? "button" : "tab";

export const TABS: Tab[] = [
  {
    name: "InSeasonTab",
    initialRouteName: "InSeason",
    label: "In Season",
    iconName: "sunny-outline",
    selectedIconName: "sunny",
  },
  {
    name: "CatalogueTab",
    initialRouteName: "Catalogue",
    label: "Catalogue",
    iconName: "leaf-outline",
    selectedIconName: "leaf",
  },
  { name: "LogTab", initialRouteName: "Log", label: "Log", iconName: "journal-outline", selectedIconName: "journal" },
  {
    name: "SettingsTab",
    initialRouteName: "Settings",
    label: "Settings",
    iconName: "settings-outline",
    selectedIconName: "settings",
  },
];
