import type { ReactNode } from "react";

import LookAlikeWarning from "@/components/guide/LookAlikeWarning";
import PoisonHelpRow from "@/components/guide/PoisonHelpRow";
import WarningCard from "@/components/ui/WarningCard";
import type { Species } from "@/lib/catalogueTypes";

type LookAlikePanelProps = { species: Species };

export default function LookAlikePanel({ species }: LookAlikePanelProps): ReactNode {
  return (
    <WarningCard heading="Look-alikes" iconName="warning">
      {species.lookAlikes.map((lookAlike) => (
        <LookAlikeWarning key={lookAlike.id} speciesId={species.id} lookAlike={lookAlike} />
      ))}
      <PoisonHelpRow description="If someone may have eaten one" />
    </WarningCard>
  );
}
