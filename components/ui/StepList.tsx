import type { ReactNode } from "react";
import { View } from "react-native";

import AppText from "@/components/ui/AppText";
import Card from "@/components/ui/Card";
import { useTheme } from "@/hooks/useTheme";
import { preventRangeBreaks } from "@/lib/textFormatting";

type StepListProps = { steps: string[] };

export default function StepList({ steps }: StepListProps): ReactNode {
  const { tw } = useTheme();
  return (
    <Card>
      {steps.map((step, index) => (
        <View key={step} accessible style={tw`flex-row gap-3 px-4 py-2.5`}>
          <View style={tw`size-7 items-center justify-center rounded-full bg-primary-container`}>
            <AppText variant="compact" color="primary">
              {index + 1}
            </AppText>
          </View>
          <AppText style={tw`flex-1 pt-0.5`}>{preventRangeBreaks(step)}</AppText>
        </View>
      ))}
    </Card>
  );
}
