import type { ReactNode } from "react";
import { View } from "react-native";

import AppText from "@/components/ui/AppText";
import { useTheme } from "@/hooks/useTheme";

const SHOWN_OTHER_NAME_COUNT = 2;

type PlantTitleProps = {
  name: string;
  scientificName: string;
  otherNames: string[];
  /** The tags under the names. */
  children: ReactNode;
};

export default function PlantTitle({ name, scientificName, otherNames, children }: PlantTitleProps): ReactNode {
  const { tw } = useTheme();
  const otherNamesText = otherNames.slice(0, SHOWN_OTHER_NAME_COUNT).join(", ");

  return (
    <View>
      <AppText role="heading" variant="display">
        {name}
      </AppText>
      <AppText face="italic" color="foreground-secondary">
        {scientificName}
        {otherNamesText !== "" && <AppText color="foreground-secondary"> · {otherNamesText}</AppText>}
      </AppText>
      <View style={tw`mt-2.5 flex-row flex-wrap gap-2`}>{children}</View>
    </View>
  );
}
