import type { BottomTabNavigationProp } from "@react-navigation/bottom-tabs";
import { useNavigation, type CompositeNavigationProp } from "@react-navigation/native";
import type { NativeStackNavigationProp, NativeStackScreenProps } from "@react-navigation/native-stack";

import type { StackParamList, TabParamList } from "@/lib/routeTypes";

type StackNavigation = CompositeNavigationProp<
  NativeStackNavigationProp<StackParamList>,
  BottomTabNavigationProp<TabParamList>
>;

export type ScreenProps<RouteName extends keyof StackParamList> = NativeStackScreenProps<StackParamList, RouteName>;

export function useStackNavigation(): StackNavigation {
  return useNavigation<StackNavigation>();
}
