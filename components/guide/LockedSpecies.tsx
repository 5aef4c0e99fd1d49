import type { ReactNode } from "react";

import Button from "@/components/ui/Button";
import ScrollScreen from "@/components/ui/ScrollScreen";
import StatusIcon from "@/components/ui/StatusIcon";
import StatusMessage from "@/components/ui/StatusMessage";
import { useStackNavigation } from "@/hooks/useStackNavigation";

type LockedSpeciesProps = { speciesName: string };

/** Replaces a whole screen, so that a species never loses its warnings while the rest stays readable. */
export default function LockedSpecies({ speciesName }: LockedSpeciesProps): ReactNode {
  const navigation = useStackNavigation();
  return (
    <ScrollScreen>
      <StatusMessage
        graphic={<StatusIcon name="lock-closed" />}
        title={speciesName}
        message="This plant and its warnings are part of Trug Premium."
      >
        <Button label="Unlock with Premium" onPress={() => navigation.navigate("Paywall")} />
      </StatusMessage>
    </ScrollScreen>
  );
}
