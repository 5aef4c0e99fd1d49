import type { ReactNode } from "react";
import { View } from "react-native";

import AppText from "@/components/ui/AppText";
import { useTheme } from "@/hooks/useTheme";
import type { Species } from "@/lib/catalogueTypes";
import { formatRiskLabel, getHighestSeverity } from "@/lib/speciesRules";

type RiskIndicatorProps = { species: Species };

export default function RiskIndicator({ species }: RiskIndicatorProps): ReactNode {
  const { tw } = useTheme();
  return (
    <View style={tw`max-w-full flex-row items-center gap-1.5`}>
      <View
        testID="risk-dot"
        style={tw.style(`size-3 rounded-full border border-foreground bg-${getHighestSeverity(species)}`)}
      />
      <AppText variant="label" face="regular" style={tw`shrink`}>
        {formatRiskLabel(species)}
      </AppText>
    </View>
  );
}
