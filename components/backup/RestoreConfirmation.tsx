import { useState, type ReactNode } from "react";

import ActionCard from "@/components/backup/ActionCard";
import BulletList from "@/components/ui/BulletList";
import Button from "@/components/ui/Button";
import Notice from "@/components/ui/Notice";
import ProgressBar from "@/components/ui/ProgressBar";
import StatusIcon from "@/components/ui/StatusIcon";
import StatusMessage from "@/components/ui/StatusMessage";
import { useRestoreBackup } from "@/hooks/useLogRestore";
import { useStackNavigation } from "@/hooks/useStackNavigation";
import { getBackupErrorMessage } from "@/lib/backup/backupErrorMessages";
import { formatBackupContents, listRestoreEffects } from "@/lib/backup/backupSummary";
import type { BackupPreview } from "@/lib/backup/inspectBackup";
import { formatDate } from "@/lib/dates";
import { LOG_UNCHANGED_MESSAGE } from "@/lib/messages";
import { formatCount } from "@/lib/textFormatting";

type RestoreConfirmationProps = { preview: BackupPreview; onCancel(): void };

export default function RestoreConfirmation({ preview, onCancel }: RestoreConfirmationProps): ReactNode {
  const navigation = useStackNavigation();
  const [progress, setProgress] = useState(0);
  const { mutate: restoreBackup, isPending, isSuccess, error } = useRestoreBackup(setProgress);
  const { missingPhotoCount } = preview;

  function openLog(): void {
    navigation.goBack();
    navigation.navigate("LogTab", { screen: "Log", pop: true, merge: true });
  }

  if (isSuccess) {
    return (
      <StatusMessage
        graphic={<StatusIcon name="checkmark" />}
        title="Backup restored"
        message="Every find in the backup is now in your log."
      >
        <Button label="Open your log" onPress={openLog} />
      </StatusMessage>
    );
  }

  return (
    <ActionCard
      title={`Backup from ${formatDate(preview.createdAt)}`}
      iconName="archive"
      description={`It holds ${formatBackupContents(preview)}.`}
    >
      <BulletList items={listRestoreEffects(preview)} />
      {missingPhotoCount > 0 && (
        <Notice
          message={`The file is missing ${formatCount(missingPhotoCount, "photo")}. Everything else can be restored.`}
        />
      )}
      {error && <Notice message={`${getBackupErrorMessage(error)} ${LOG_UNCHANGED_MESSAGE}`} />}
      {isPending && <ProgressBar label="Restore progress" fraction={progress} />}
      <Button label="Restore" isBusy={isPending} onPress={() => restoreBackup(preview)} />
      <Button label="Cancel" variant="text" isDisabled={isPending} onPress={onCancel} />
    </ActionCard>
  );
}
