import type { ReactNode } from "react";
import { View } from "react-native";

import AppText from "@/components/ui/AppText";
import ProgressBar from "@/components/ui/ProgressBar";
import { useEntryCount } from "@/hooks/useLogQueries";
import { useTheme } from "@/hooks/useTheme";
import { FREE_ENTRY_LIMIT } from "@/lib/logLimits";
import { formatInteger } from "@/lib/textFormatting";

export default function EntryCounter(): ReactNode {
  const { tw } = useTheme();
  const entryCount = useEntryCount();
  if (entryCount === undefined) return null;

  return (
    <View style={tw`gap-1`}>
      <AppText variant="secondary" face="semibold" color="foreground-secondary">
        {formatInteger(entryCount)} of {FREE_ENTRY_LIMIT} entries
      </AppText>
      <ProgressBar label="Free entries used" fraction={entryCount / FREE_ENTRY_LIMIT} />
    </View>
  );
}
