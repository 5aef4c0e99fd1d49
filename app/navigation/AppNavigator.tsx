import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { NavigationContainer, type Theme } from "@react-navigation/native";
import type { ReactNode } from "react";

import TabBar from "@/app/navigation/TabBar";
import { TABS } from "@/app/navigation/tabs";
import TabStack from "@/app/navigation/TabStack";
import { useTheme } from "@/hooks/useTheme";
import { FONT_FAMILIES, type Palette } from "@/lib/designTokens";
import type { TabParamList } from "@/lib/routeTypes";

const Tab = createBottomTabNavigator<TabParamList>();

function createNavigationTheme(palette: Palette): Theme {
  const regular = { fontFamily: FONT_FAMILIES.regular, fontWeight: "normal" } as const;
  const semibold = { fontFamily: FONT_FAMILIES.semibold, fontWeight: "normal" } as const;

  return {
    dark: false,
    colors: {
      primary: palette.primary,
      background: palette.background,
      card: palette.background,
      text: palette.foreground,
      border: palette.divider,
      notification: palette.deadly,
    },
    fonts: { regular, medium: semibold, bold: semibold, heavy: semibold },
  };
}

export default function AppNavigator(): ReactNode {
  const { palette } = useTheme();

  return (
    <NavigationContainer theme={createNavigationTheme(palette)}>
      <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
        {TABS.map(({ name, initialRouteName }) => (
          <Tab.Screen key={name} name={name}>
            {() => <TabStack initialRouteName={initialRouteName} />}
          </Tab.Screen>
        ))}
      </Tab.Navigator>
    </NavigationContainer>
  );
}
