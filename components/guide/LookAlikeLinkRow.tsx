import type { ReactNode } from "react";
import { View } from "react-native";

import SeverityBadge from "@/components/guide/SeverityBadge";
import AppText from "@/components/ui/AppText";
import Icon from "@/components/ui/Icon";
import Touchable from "@/components/ui/Touchable";
import { useTheme } from "@/hooks/useTheme";
import type { LookAlike } from "@/lib/catalogueTypes";

type LookAlikeLinkRowProps = { lookAlike: LookAlike; onPress(): void };

export default function LookAlikeLinkRow({ lookAlike, onPress }: LookAlikeLinkRowProps): ReactNode {
  const { tw } = useTheme();
  return (
    <Touchable
      aria-label={`${lookAlike.name}, ${lookAlike.severity}`}
      onPress={onPress}
      style={tw`flex-row items-center gap-2 py-3 pl-4 pr-3`}
    >
      <View style={tw`flex-1 flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1`}>
        <AppText face="semibold" style={tw`shrink`}>
          {lookAlike.name}
        </AppText>
        <SeverityBadge severity={lookAlike.severity} />
      </View>
      <Icon name="chevron-forward" color="outline" />
    </Touchable>
  );
}
