import { usePreventRemove } from "@react-navigation/native";
import type { MutationStatus } from "@tanstack/react-query";
import { useState } from "react";

import { useDraftAutosave } from "@/hooks/useDraftAutosave";
import type { EditorSource } from "@/hooks/useDrafts";
import { useEditorExit, type ExitReason } from "@/hooks/useEditorExit";
import { useDeleteEntry } from "@/hooks/useEntryDeletion";
import type { LogForm } from "@/hooks/useLogForm";
import { usePhotoRequest, type PhotoRequest } from "@/hooks/usePhotoRequest";
import { useSaveEntry } from "@/hooks/useSaveEntry";
import { useServices } from "@/hooks/useServices";
import { useStackNavigation } from "@/hooks/useStackNavigation";
import type { LogEntry } from "@/lib/logTypes";
import { DISCARD_CONFIRMATION } from "@/lib/messages";
import type { SaveResult } from "@/lib/saveLogEntry";

type EditorActions = {
  photoRequest: PhotoRequest;
  saveStatus: MutationStatus;
  isExiting: boolean;
  saveEntry(): void;
  deleteEntry(entry: LogEntry): Promise<void>;
};

/** Connects a form to storage and navigation. Unsaved changes are kept as a draft and never dropped without asking. */
export function useEditorActions(
  entryId: string,
  source: EditorSource,
  { values, hasChanges, addPhoto }: LogForm,
): EditorActions {
  const navigation = useStackNavigation();
  const { dialogService } = useServices();
  const [exitReason, setExitReason] = useState<ExitReason | null>(null);
  const isExiting = exitReason !== null;
  const syncDraft = useDraftAutosave({
    entryId,
    values,
    hasUnsavedChanges: hasChanges && !isExiting,
    isLoadedFromDraft: source.draftValues !== null,
  });
  const photoRequest = usePhotoRequest(syncDraft, addPhoto);
  const saveMutation = useSaveEntry(entryId);
  const deleteStoredEntry = useDeleteEntry();
  const needsConfirmation = hasChanges || photoRequest.pendingSource !== null;

  // Covers Cancel, Android Back and the iOS back gesture.
  usePreventRemove(needsConfirmation && !isExiting, async () => {
    if (await dialogService.requestConfirmation(DISCARD_CONFIRMATION)) setExitReason("discarded");
  });
  useEditorExit(entryId, exitReason);

  function handleSaveResult(result: SaveResult): void {
    if (result === "limitReached") navigation.navigate("Paywall", { isLogFull: true });
    else setExitReason(source.storedEntry ? "updated" : "added");
  }

  async function deleteEntry(entry: LogEntry): Promise<void> {
    if (needsConfirmation && !(await dialogService.requestConfirmation(DISCARD_CONFIRMATION))) return;
    deleteStoredEntry(entry, { onSuccess: () => setExitReason("deleted") });
  }

  return {
    photoRequest,
    saveStatus: saveMutation.status,
    isExiting,
    saveEntry: () => saveMutation.mutate(values, { onSuccess: handleSaveResult }),
    deleteEntry,
  };
}
