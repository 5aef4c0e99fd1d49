import { useEffect, useEffectEvent, useRef } from "react";

import { useDeleteDraft } from "@/hooks/useDrafts";
import { useServices } from "@/hooks/useServices";
import { writeDraft } from "@/lib/logDrafts";
import type { LogFormValues } from "@/lib/logForm";

export type DraftSynchronizer = (options: { isAwaitingPhoto: boolean }) => Promise<void>;

type DraftAutosaveOptions = {
  entryId: string;
  values: LogFormValues;
  hasUnsavedChanges: boolean;
  isLoadedFromDraft: boolean;
};

/** Keeps a stored draft for as long as the form has unsaved changes. */
export function useDraftAutosave({
  entryId,
  values,
  hasUnsavedChanges,
  isLoadedFromDraft,
}: DraftAutosaveOptions): DraftSynchronizer {
  const { keyValueStorage } = useServices();
  const deleteDraft = useDeleteDraft();
  // The form deletes only a draft that it loaded or wrote, never one that it failed to read.
  const ownsDraftRef = useRef(isLoadedFromDraft);

  const syncDraft: DraftSynchronizer = async ({ isAwaitingPhoto }) => {
    if (hasUnsavedChanges || isAwaitingPhoto) {
      ownsDraftRef.current = true;
      // The form still holds the values and the next change retries, so a failure does not interrupt typing.
      await writeDraft(keyValueStorage, { entryId, values, isAwaitingPhoto }).catch(() => undefined);
    } else if (ownsDraftRef.current) {
      deleteDraft(entryId);
    }
  };

  const handleFormChange = useEffectEvent(() => void syncDraft({ isAwaitingPhoto: false }));
  useEffect(() => handleFormChange(), [values, hasUnsavedChanges]);

  return syncDraft;
}
