import type { ReactNode } from "react";

import ActionCard from "@/components/backup/ActionCard";
import RestoreConfirmation from "@/components/backup/RestoreConfirmation";
import BulletList from "@/components/ui/BulletList";
import Button from "@/components/ui/Button";
import Notice from "@/components/ui/Notice";
import ScrollScreen from "@/components/ui/ScrollScreen";
import { usePickBackup } from "@/hooks/useLogRestore";
import { getBackupErrorMessage } from "@/lib/backup/backupErrorMessages";
import { LOG_UNCHANGED_MESSAGE } from "@/lib/messages";

const RESTORE_FACTS = [
  "You’ll see what it holds before anything changes.",
  "Its finds are added to the ones on this phone.",
  "If a find is in both, the later edit is kept.",
];

export default function RestoreScreen(): ReactNode {
  const { mutate: pickBackup, data: preview, isPending, error, reset } = usePickBackup();

  return (
    <ScrollScreen>
      {preview ? (
        <RestoreConfirmation preview={preview} onCancel={reset} />
      ) : (
        <ActionCard
          title="Bring your finds back"
          iconName="download"
          description="Choose a backup made by Trug on this phone or another."
        >
          <BulletList items={RESTORE_FACTS} />
          {error && <Notice message={`${getBackupErrorMessage(error)} ${LOG_UNCHANGED_MESSAGE}`} />}
          <Button label="Choose backup file" isBusy={isPending} onPress={pickBackup} />
        </ActionCard>
      )}
    </ScrollScreen>
  );
}
