import type { ReactNode } from "react";

import { TEXT_PAGES } from "@/catalogue/textPages";
import LinkRow from "@/components/ui/LinkRow";
import { useStackNavigation } from "@/hooks/useStackNavigation";

type ForagingLawRowProps = { description?: string };

export default function ForagingLawRow({ description }: ForagingLawRowProps): ReactNode {
  const navigation = useStackNavigation();
  return (
    <LinkRow
      label={TEXT_PAGES.law.title}
      description={description}
      iconName="trail-sign"
      iconColor="secondary"
      onPress={() => navigation.navigate("TextPage", { pageId: "law" })}
    />
  );
}
