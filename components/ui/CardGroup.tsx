import type { ReactNode } from "react";
import { View } from "react-native";

import Card from "@/components/ui/Card";
import GroupHeading from "@/components/ui/GroupHeading";
import { useTheme } from "@/hooks/useTheme";

type CardGroupProps = { heading: string; children: ReactNode };

export default function CardGroup({ heading, children }: CardGroupProps): ReactNode {
  const { tw } = useTheme();
  return (
    <View style={tw`gap-2`}>
      <GroupHeading>{heading}</GroupHeading>
      <Card>{children}</Card>
    </View>
  );
}
