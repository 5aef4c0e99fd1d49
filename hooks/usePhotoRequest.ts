import { useMutation } from "@tanstack/react-query";

import type { DraftSynchronizer } from "@/hooks/useDraftAutosave";
import { useServices } from "@/hooks/useServices";
import type { PhotoSource } from "@/lib/photoTypes";

const DENIED_MESSAGES: Record<PhotoSource, string> = {
  camera: "Camera access is off. Allow it in your phone’s settings, or choose a photo instead.",
  library: "Photo access is off. Allow it in your phone’s settings.",
};

export type PhotoRequest = {
  startRequest(source: PhotoSource): void;
  pendingSource: PhotoSource | null;
  errorMessage: string | null;
};

export function usePhotoRequest(syncDraft: DraftSynchronizer, onPhoto: (fileName: string) => void): PhotoRequest {
  const { photoService } = useServices();
  const mutation = useMutation({
    mutationFn: async (source: PhotoSource) => {
      // Android can kill the app while the camera is open.
      await syncDraft({ isAwaitingPhoto: true });
      return photoService.addPhoto(source);
    },
    onSettled: (result) => {
      if (result?.status === "stored") onPhoto(result.fileName);
      else void syncDraft({ isAwaitingPhoto: false });
    },
  });

  function getErrorMessage(): string | null {
    if (mutation.isError) return "Couldn’t add the photo. Check that your phone has free space, then try again.";
    return mutation.isSuccess && mutation.data.status === "denied" ? DENIED_MESSAGES[mutation.variables] : null;
  }

  return {
    startRequest: mutation.mutate,
    pendingSource: mutation.isPending ? mutation.variables : null,
    errorMessage: getErrorMessage(),
  };
}
