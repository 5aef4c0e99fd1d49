import type { ReactNode } from "react";
import { View } from "react-native";

import AppText from "@/components/ui/AppText";
import Icon from "@/components/ui/Icon";
import Touchable from "@/components/ui/Touchable";
import { useStackNavigation } from "@/hooks/useStackNavigation";
import { useTheme } from "@/hooks/useTheme";

export default function PoisonHelpButton(): ReactNode {
  const { tw, isHighContrast } = useTheme();
  const navigation = useStackNavigation();

  return (
    <Touchable aria-label="Poison help" onPress={() => navigation.navigate("PoisonHelp")} style={tw`justify-center`}>
      <View
        style={[
          tw`flex-row items-center gap-1 rounded-full bg-error-container px-2.5 py-2`,
          isHighContrast && tw`border border-error`,
        ]}
      >
        <Icon name="medkit" color="error" size={16} />
        <AppText variant="secondary" face="semibold" color="error">
          Poison help
        </AppText>
      </View>
    </Touchable>
  );
}
