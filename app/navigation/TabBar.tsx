import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import type { ReactNode } from "react";
import { View } from "react-native";

import { TAB_ROLE, TABS } from "@/app/navigation/tabs";
import AppText from "@/components/ui/AppText";
import Icon from "@/components/ui/Icon";
import Touchable from "@/components/ui/Touchable";
import { useTheme } from "@/hooks/useTheme";
import type { StackParamList } from "@/lib/routeTypes";

/** Excludes the bottom inset. */
export const TAB_BAR_HEIGHT = 62;

/** The tab bar is hidden on these routes and on every screen pushed over them. */
const FULL_SCREEN_ROUTE_NAMES: string[] = [
  "LogEntryEditor",
  "Paywall",
  "SpeciesIllustration",
  "HazardIllustration",
] satisfies (keyof StackParamList)[];

export default function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const { tw, isHighContrast } = useTheme();
  const stackRoutes = state.routes[state.index].state?.routes ?? [];

  function selectTab(index: number): void {
    const route = state.routes[index];
    // On the current tab, this event pops its stack and scrolls to the top.
    navigation.emit({ type: "tabPress", target: route.key, canPreventDefault: true });
    if (index !== state.index) navigation.navigate(route.name);
  }

  if (stackRoutes.some((route) => FULL_SCREEN_ROUTE_NAMES.includes(route.name))) return null;

  return (
    <View role="tablist" style={[tw`flex-row border-t border-divider bg-surface`, { paddingBottom: insets.bottom }]}>
      {TABS.map(({ name, label, iconName, selectedIconName }, index) => {
        const isSelected = index === state.index;
        const color = isSelected ? "primary" : "foreground-secondary";

        return (
          <Touchable
            key={name}
            role={TAB_ROLE}
            aria-label={label}
            aria-selected={isSelected}
            onPress={() => selectTab(index)}
            style={[tw`flex-1 items-center justify-center gap-0.5`, { minHeight: TAB_BAR_HEIGHT }]}
          >
            <View
              style={[
                tw.style(
                  `h-8 w-15 items-center justify-center rounded-2xl ${isSelected ? "bg-primary-container" : "bg-surface"}`,
                ),
                isSelected && isHighContrast && tw`border-2 border-primary`,
              ]}
            >
              <Icon name={isSelected ? selectedIconName : iconName} color={color} size={22} />
            </View>
            <AppText variant="compact" color={color}>
              {label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}
