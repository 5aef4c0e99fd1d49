import type { ReactNode } from "react";
import { View } from "react-native";

import BulletList from "@/components/ui/BulletList";
import GroupHeading from "@/components/ui/GroupHeading";
import { useTheme } from "@/hooks/useTheme";

type CautionListProps = { heading?: string; cautions: string[] };

export default function CautionList({ heading, cautions }: CautionListProps): ReactNode {
  const { tw, isHighContrast } = useTheme();
  return (
    <View style={[tw`gap-2 rounded-2xl bg-error-container p-4`, isHighContrast && tw`border-2 border-error`]}>
      {!!heading && <GroupHeading color="error">{heading}</GroupHeading>}
      <BulletList items={cautions} bulletColor="error" />
    </View>
  );
}
