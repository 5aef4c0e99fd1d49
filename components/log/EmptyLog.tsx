import type { ReactNode } from "react";

import PlantThumbnail from "@/components/guide/PlantThumbnail";
import Button from "@/components/ui/Button";
import StatusMessage from "@/components/ui/StatusMessage";
import { useTheme } from "@/hooks/useTheme";

type EmptyLogProps = { onAddEntry(): void };

export default function EmptyLog({ onAddEntry }: EmptyLogProps): ReactNode {
  const { tw } = useTheme();
  return (
    <StatusMessage
      graphic={<PlantThumbnail illustrationId="rosehip" size={160} style={tw`rounded-full`} />}
      title="No finds logged yet"
      message="Note what you found and where, so you can go back next year."
    >
      <Button label="Log your first find" iconName="add" onPress={onAddEntry} />
    </StatusMessage>
  );
}
