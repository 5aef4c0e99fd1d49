import type { ReactNode } from "react";

import LinkRow from "@/components/ui/LinkRow";
import { useStackNavigation } from "@/hooks/useStackNavigation";

type PoisonHelpRowProps = { description?: string };

export default function PoisonHelpRow({ description }: PoisonHelpRowProps): ReactNode {
  const navigation = useStackNavigation();
  return (
    <LinkRow
      label="Poison help"
      description={description}
      iconName="medkit"
      iconColor="deadly"
      onPress={() => navigation.navigate("PoisonHelp")}
    />
  );
}
