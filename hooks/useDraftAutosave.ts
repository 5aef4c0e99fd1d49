import { useEffect, useEffectEvent } from "react";

import { useServices } from "@/hooks/useServices";
import { deleteDraft, writeDraft } from "@/lib/logDrafts";
import type { LogFormValues } from "@/lib/logForm";

export type DraftSynchronizer = (options: { isAwaitingPhoto: boolean }) => Promise<void>;

/** Keeps a stored draft for as long as the form has unsaved changes. */
export function useDraftAutosave(
  entryId: string,
  values: LogFormValues,
  hasUnsavedChanges: boolean,
): DraftSynchronizer {
  const { keyValueStorage } = useServices();

  const syncDraft: DraftSynchronizer = ({ isAwaitingPhoto }) => {
    const operation =
      hasUnsavedChanges || isAwaitingPhoto
        ? writeDraft(keyValueStorage, { entryId, values, isAwaitingPhoto })
        : deleteDraft(keyValueStorage, entryId);
    // The form still holds the values and the next change retries, so a failure does not interrupt typing.
    return operation.catch(() => undefined);
  };

  const handleFormChange = useEffectEvent(() => void syncDraft({ isAwaitingPhoto: false }));
  useEffect(() => handleFormChange(), [values, hasUnsavedChanges]);

  return syncDraft;
}
