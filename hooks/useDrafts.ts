import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutateFunction,
  type UseQueryResult,
} from "@tanstack/react-query";

import { QUERY_KEYS } from "@/hooks/queryKeys";
import { usePendingPhotoRecovery } from "@/hooks/useFileMaintenance";
import { useServices } from "@/hooks/useServices";
import { deleteDraft, listDrafts, type LogDraft } from "@/lib/logDrafts";
import type { LogFormValues } from "@/lib/logForm";
import type { LogEntry } from "@/lib/logTypes";

/** What the editor opens on. Both fields are null for a new entry. */
export type EditorSource = { storedEntry: LogEntry | null; draftValues: LogFormValues | null };

export function useDrafts(): LogDraft[] {
  const { keyValueStorage } = useServices();
  const { data } = useQuery({ queryKey: QUERY_KEYS.drafts, queryFn: () => listDrafts(keyValueStorage), staleTime: 0 });
  return data ?? [];
}

export function useDeleteDraft(): UseMutateFunction<void, Error, string> {
  const { keyValueStorage } = useServices();
  const queryClient = useQueryClient();

  const { mutate } = useMutation({
    mutationFn: (entryId: string) => deleteDraft(keyValueStorage, entryId),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: QUERY_KEYS.drafts }),
  });
  return mutate;
}

export function useEditorSource(
  entryId: string,
  { isNewEntry }: { isNewEntry: boolean },
): UseQueryResult<EditorSource> {
  const { logRepository, keyValueStorage } = useServices();
  const recoverPendingPhoto = usePendingPhotoRecovery();

  return useQuery<EditorSource>({
    queryKey: [...QUERY_KEYS.editorSource, entryId],
    queryFn: async () => {
      await recoverPendingPhoto();
      const storedEntry = await logRepository.getEntry(entryId);
      const draftsRequest = listDrafts(keyValueStorage);
      // Unreadable drafts must not stop a stored entry from opening.
      const drafts = await (storedEntry ? draftsRequest.catch(() => []) : draftsRequest);
      return { storedEntry, draftValues: drafts.find((draft) => draft.entryId === entryId)?.values ?? null };
    },
    initialData: isNewEntry ? { storedEntry: null, draftValues: null } : undefined,
    // The form copies this result into its state once, so it must never start from a cached one.
    gcTime: 0,
  });
}
