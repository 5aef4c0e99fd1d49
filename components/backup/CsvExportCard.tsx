import { useState, type ReactNode } from "react";

import ActionCard from "@/components/backup/ActionCard";
import Button from "@/components/ui/Button";
import Card from "@/components/ui/Card";
import Notice from "@/components/ui/Notice";
import SwitchRow from "@/components/ui/SwitchRow";
import { useExportCsv } from "@/hooks/useLogExport";
import { EXPORT_ERROR_MESSAGE } from "@/lib/messages";

export default function CsvExportCard(): ReactNode {
  const [includeLocations, setIncludeLocations] = useState(false);
  const { mutate: exportCsv, isPending, isError } = useExportCsv();

  return (
    <ActionCard
      title="Spreadsheet"
      iconName="grid"
      description="Dates, plants and notes, for Excel or Numbers. Place names and positions are left out unless you include them."
    >
      <Card>
        <SwitchRow label="Include locations" isOn={includeLocations} onChange={setIncludeLocations} />
      </Card>
      {isError && <Notice message={EXPORT_ERROR_MESSAGE} />}
      <Button label="Export CSV" variant="tonal" isBusy={isPending} onPress={() => exportCsv({ includeLocations })} />
    </ActionCard>
  );
}
