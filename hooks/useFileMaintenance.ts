import { useMutation, useQueryClient } from "@tanstack/react-query";
import { useEffect } from "react";

import { QUERY_KEYS } from "@/hooks/queryKeys";
import { useServices } from "@/hooks/useServices";
import { attachPendingPhoto, deleteUnreferencedPhotos } from "@/lib/photoMaintenance";

/** Returns a function to await before reading drafts. It never rejects, and does nothing once it has succeeded. */
export function usePendingPhotoRecovery(): () => Promise<void> {
  const services = useServices();
  const queryClient = useQueryClient();

  return () =>
    queryClient.prefetchQuery({
      queryKey: QUERY_KEYS.pendingPhoto,
      queryFn: () => attachPendingPhoto(services).then(() => null),
      gcTime: Infinity,
    });
}

/** Runs once at launch. A failure is not shown, because it loses nothing and the next launch runs again. */
export function useFileCleanup(): void {
  const services = useServices();
  const recoverPendingPhoto = usePendingPhotoRecovery();
  const { mutate: runCleanup } = useMutation({
    mutationFn: async () => {
      await services.fileService.deleteExpiredFiles();
      await recoverPendingPhoto();
      await deleteUnreferencedPhotos(services);
    },
  });

  useEffect(() => runCleanup(), [runCleanup]);
}
