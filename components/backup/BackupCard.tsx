import { useState, type ReactNode } from "react";

import ActionCard from "@/components/backup/ActionCard";
import Button from "@/components/ui/Button";
import Notice from "@/components/ui/Notice";
import ProgressBar from "@/components/ui/ProgressBar";
import { useCreateBackup } from "@/hooks/useLogExport";
import { getBackupErrorMessage } from "@/lib/backup/backupErrorMessages";
import { formatBackupContents } from "@/lib/backup/backupSummary";
import { formatCount } from "@/lib/textFormatting";

export default function BackupCard(): ReactNode {
  const [progress, setProgress] = useState(0);
  const { mutate: createBackup, isPending, error, data: result } = useCreateBackup(setProgress);

  return (
    <ActionCard
      title="Backup"
      iconName="archive"
      description="One file with all your finds and photos, to restore on any phone. It includes your locations, so keep it somewhere private."
    >
      {isPending && <ProgressBar label="Backup progress" fraction={progress} />}
      {error && <Notice message={getBackupErrorMessage(error)} />}
      {/* The share sheet resolves on cancel too, so this never says that the file was saved. */}
      {result && (
        <Notice
          variant="info"
          message={`Backup created with ${formatBackupContents(result)}. Check that it arrived where you sent it.`}
        />
      )}
      {result && result.missingPhotoCount > 0 && (
        <Notice message={`${formatCount(result.missingPhotoCount, "photo")} couldn’t be read from this phone.`} />
      )}
      <Button label={isPending ? "Creating backup…" : "Create backup"} isBusy={isPending} onPress={createBackup} />
    </ActionCard>
  );
}
