import type { ReactNode } from "react";
import { View } from "react-native";

import AppText from "@/components/ui/AppText";

type PlantNamesProps = { name: string; scientificName: string };

export default function PlantNames({ name, scientificName }: PlantNamesProps): ReactNode {
  return (
    <View>
      <AppText variant="subtitle">{name}</AppText>
      <AppText variant="secondary" face="italic" color="foreground-secondary">
        {scientificName}
      </AppText>
    </View>
  );
}
