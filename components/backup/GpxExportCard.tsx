import type { ReactNode } from "react";

import ActionCard from "@/components/backup/ActionCard";
import Button from "@/components/ui/Button";
import Notice from "@/components/ui/Notice";
import { useExportGpx } from "@/hooks/useLogExport";
import { EXPORT_ERROR_MESSAGE } from "@/lib/messages";

export default function GpxExportCard(): ReactNode {
  const { mutate: exportGpx, isPending, isError, data: result } = useExportGpx();

  return (
    <ActionCard
      title="Map file"
      iconName="map"
      description="A waypoint for each find that has a position, for map apps. It gives exact locations to anyone who opens it."
    >
      {isError && <Notice message={EXPORT_ERROR_MESSAGE} />}
      {result?.entryCount === 0 && (
        <Notice
          variant="info"
          message="None of your finds has a position yet. Tap “Use current position” when you log one."
        />
      )}
      <Button label="Export GPX" variant="tonal" isBusy={isPending} onPress={exportGpx} />
    </ActionCard>
  );
}
