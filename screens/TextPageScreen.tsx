import type { ReactNode } from "react";

import { TEXT_PAGES } from "@/catalogue/textPages";
import TextSections from "@/components/guide/TextSections";
import ScrollScreen from "@/components/ui/ScrollScreen";
import { useScreenTitle } from "@/hooks/useScreenTitle";
import type { ScreenProps } from "@/hooks/useStackNavigation";

export default function TextPageScreen({ route }: ScreenProps<"TextPage">): ReactNode {
  const { title, sections } = TEXT_PAGES[route.params.pageId];
  useScreenTitle(title);

  return (
    <ScrollScreen>
      <TextSections sections={sections} />
    </ScrollScreen>
  );
}
