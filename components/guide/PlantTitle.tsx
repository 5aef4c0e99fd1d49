import type { ReactNode } from "react";
import { View } from "react-native";

import AppText from "@/components/ui/AppText";
import { useTheme } from "@/hooks/useTheme";

type PlantTitleProps = {
  name: string;
  scientificName: string;
  otherNames: string[];
  /** The tags under the names. */
  children: ReactNode;
};

export default function PlantTitle({ name, scientificName, otherNames, children }: PlantTitleProps): ReactNode {
  const { tw } = useTheme();
  return (
    <View>
      <AppText role="heading" variant="display">
        {name}
      </AppText>
      <AppText face="italic" color="foreground-secondary">
        {scientificName}
      </AppText>
      {otherNames.length > 0 && (
        <AppText variant="secondary" color="foreground-secondary" style={tw`mt-1`}>
          Also called {otherNames.join(", ")}
        </AppText>
      )}
      <View style={tw`mt-2.5 flex-row flex-wrap gap-2`}>{children}</View>
    </View>
  );
}
