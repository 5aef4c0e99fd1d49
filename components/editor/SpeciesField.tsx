import type { ReactNode } from "react";
import { View } from "react-native";

import FieldFrame from "@/components/editor/FieldFrame";
import FormField from "@/components/editor/FormField";
import PlantThumbnail from "@/components/guide/PlantThumbnail";
import RiskIndicator from "@/components/guide/RiskIndicator";
import AppText from "@/components/ui/AppText";
import Icon from "@/components/ui/Icon";
import Touchable from "@/components/ui/Touchable";
import { useSpecies } from "@/hooks/useSpecies";
import { useStackNavigation } from "@/hooks/useStackNavigation";
import { useTheme } from "@/hooks/useTheme";
import { formatRiskLabel } from "@/lib/speciesRules";
import { joinNonEmpty } from "@/lib/textFormatting";

type SpeciesFieldProps = { speciesId: string; error?: string };

export default function SpeciesField({ speciesId, error }: SpeciesFieldProps): ReactNode {
  const { tw } = useTheme();
  const navigation = useStackNavigation();
  const { speciesName, unlockedSpecies } = useSpecies(speciesId);
  const valueText = speciesId === "" ? "Choose a plant" : speciesName;

  return (
    <FormField label="Species" error={error}>
      <FieldFrame hasError={error !== undefined}>
        <Touchable
          aria-label={joinNonEmpty(
            [`Species: ${valueText}`, unlockedSpecies && formatRiskLabel(unlockedSpecies)],
            ", ",
          )}
          onPress={() => navigation.navigate("SpeciesPicker")}
          style={tw`flex-row items-center gap-3 p-2 pr-3`}
        >
          <PlantThumbnail illustrationId={unlockedSpecies?.imageAsset} size={48} />
          <View style={tw`flex-1`}>
            <AppText face="semibold">{valueText}</AppText>
            {unlockedSpecies && <RiskIndicator species={unlockedSpecies} />}
          </View>
          <Icon name="chevron-forward" color="outline" />
        </Touchable>
      </FieldFrame>
    </FormField>
  );
}
