import type { ReactNode } from "react";
import { View } from "react-native";

import { UNREVIEWED_CONTENT_NOTICE } from "@/catalogue/textPages";
import AppText from "@/components/ui/AppText";
import Card from "@/components/ui/Card";
import IconTile from "@/components/ui/IconTile";
import RowText from "@/components/ui/RowText";
import { useTheme } from "@/hooks/useTheme";

const SAFETY_RULES = [
  {
    iconName: "eye",
    title: "Be certain",
    description: "Never eat a plant unless you are certain what it is. If in doubt, leave it.",
  },
  {
    iconName: "book",
    title: "Cross-check",
    description: "Confirm every feature in another guide. A picture alone is never enough.",
  },
  {
    iconName: "people",
    title: "Ask an expert",
    description: "Have someone experienced check a plant before you first eat it.",
  },
] as const;

export default function SafetyNotice(): ReactNode {
  const { tw } = useTheme();
  return (
    <View style={tw`gap-2`}>
      <AppText role="heading" variant="display">
        Before you pick
      </AppText>
      <AppText variant="body">
        Trug is a reference only. Some wild plants can kill, and many look like ones you can eat.
      </AppText>
      <AppText variant="secondary" face="semibold" color="error">
        {UNREVIEWED_CONTENT_NOTICE}
      </AppText>
      <Card style={tw`mt-1`}>
        {SAFETY_RULES.map(({ iconName, title, description }) => (
          <View key={title} style={tw`flex-row gap-3 px-4 py-3`}>
            <IconTile name={iconName} />
            <RowText title={title} description={description} />
          </View>
        ))}
      </Card>
    </View>
  );
}
