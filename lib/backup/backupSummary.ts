import type { BackupPreview } from "@/lib/backup/inspectBackup";
import { formatCount, joinNonEmpty } from "@/lib/textFormatting";

export function formatBackupContents({ entryCount, photoCount }: { entryCount: number; photoCount: number }): string {
  return joinNonEmpty([formatCount(entryCount, "find"), photoCount > 0 && formatCount(photoCount, "photo")], " and ");
}

/** Lists what a restore would do, omitting counts of zero. */
export function listRestoreEffects({ entryCount, newEntryCount, updatedEntryCount }: BackupPreview): string[] {
  const effects = [
    { count: newEntryCount, text: "to add" },
    { count: updatedEntryCount, text: "to update with a later edit" },
    { count: entryCount - newEntryCount - updatedEntryCount, text: "already up to date" },
  ];
  return effects.filter(({ count }) => count > 0).map(({ count, text }) => `${formatCount(count, "find")} ${text}`);
}
