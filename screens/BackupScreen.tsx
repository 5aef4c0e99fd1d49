import type { ReactNode } from "react";

import BackupCard from "@/components/backup/BackupCard";
import CsvExportCard from "@/components/backup/CsvExportCard";
import GpxExportCard from "@/components/backup/GpxExportCard";
import ScrollScreen from "@/components/ui/ScrollScreen";
import StatusIcon from "@/components/ui/StatusIcon";
import StatusMessage from "@/components/ui/StatusMessage";
import { useEntryCount } from "@/hooks/useLogQueries";

export default function BackupScreen(): ReactNode {
  const entryCount = useEntryCount();

  if (entryCount === 0) {
    return (
      <ScrollScreen>
        <StatusMessage
          graphic={<StatusIcon name="archive" />}
          title="Nothing to back up yet"
          message="Once you’ve logged a find, you can back up your log here, or export it as a spreadsheet or map file."
        />
      </ScrollScreen>
    );
  }

  return (
    <ScrollScreen>
      <BackupCard />
      <CsvExportCard />
      <GpxExportCard />
    </ScrollScreen>
  );
}
