import type { ReactNode } from "react";
import { View } from "react-native";

import TextField from "@/components/editor/TextField";
import Chip from "@/components/ui/Chip";
import ChipRow from "@/components/ui/ChipRow";
import { useRecentLocationLabels } from "@/hooks/useLogQueries";
import { useTheme } from "@/hooks/useTheme";
import { MAX_LOCATION_LABEL_LENGTH } from "@/lib/logLimits";

type LocationFieldProps = { locationLabel: string; error?: string; onChange(locationLabel: string): void };

export default function LocationField({ locationLabel, error, onChange }: LocationFieldProps): ReactNode {
  const { tw } = useTheme();
  const recentLabels = useRecentLocationLabels().filter((label) => label !== locationLabel);

  return (
    <View style={tw`gap-1`}>
      <TextField
        label="Location"
        placeholder="Name the place"
        value={locationLabel}
        characterLimit={MAX_LOCATION_LABEL_LENGTH}
        error={error}
        onChange={onChange}
      />
      {recentLabels.length > 0 && (
        <ChipRow>
          {recentLabels.map((label) => (
            <Chip key={label} label={label} onPress={() => onChange(label)} />
          ))}
        </ChipRow>
      )}
    </View>
  );
}
