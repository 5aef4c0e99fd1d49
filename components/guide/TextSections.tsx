import type { ReactNode } from "react";

import AppText from "@/components/ui/AppText";
import BulletList from "@/components/ui/BulletList";
import Section from "@/components/ui/Section";
import StepList from "@/components/ui/StepList";
import type { TextSection } from "@/lib/catalogueTypes";

type TextSectionsProps = { sections: TextSection[] };

export default function TextSections({ sections }: TextSectionsProps): ReactNode {
  return sections.map(({ heading, paragraphs, listItems, steps }) => (
    <Section key={heading} heading={heading}>
      {paragraphs?.map((paragraph) => (
        <AppText key={paragraph} variant="body">
          {paragraph}
        </AppText>
      ))}
      {listItems && <BulletList items={listItems} />}
      {steps && <StepList steps={steps} />}
    </Section>
  ));
}
