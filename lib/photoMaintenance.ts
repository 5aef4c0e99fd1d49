import type { KeyValueStorage } from "@/lib/deviceTypes";
import type { FileService } from "@/lib/fileTypes";
import { listDrafts, writeDraft } from "@/lib/logDrafts";
import type { LogRepository } from "@/lib/logTypes";
import type { PhotoService } from "@/lib/photoTypes";

type PhotoDependencies = {
  keyValueStorage: KeyValueStorage;
  logRepository: LogRepository;
  photoService: PhotoService;
  fileService: FileService;
};

/** Android can kill the app while the camera is open. This attaches the resulting photo to the draft that asked for it. */
export async function attachPendingPhoto({ keyValueStorage, photoService }: PhotoDependencies): Promise<void> {
  const draft = (await listDrafts(keyValueStorage)).find((candidate) => candidate.isAwaitingPhoto);
  if (!draft) return;

  // The flag is cleared even after a failure, or this draft would receive the next draft's photo.
  const result = await photoService.recoverPendingPhoto().catch(() => null);
  const recoveredFileNames = result?.status === "stored" ? [result.fileName] : [];
  const values = { ...draft.values, photoFileNames: [...draft.values.photoFileNames, ...recoveredFileNames] };
  await writeDraft(keyValueStorage, { entryId: draft.entryId, values, isAwaitingPhoto: false });
}

/**
 * Deletes the photos that no entry or draft references. Call it only at launch, when no Undo is pending.
 * A failed read rejects before any file is deleted.
 */
export async function deleteUnreferencedPhotos({
  keyValueStorage,
  logRepository,
  fileService,
}: PhotoDependencies): Promise<void> {
  // A photo is written, then referenced by a draft, then by an entry. Reading in that order cannot miss a reference.
  const storedFileNames = await fileService.photoDirectory.listFileNames();
  if (storedFileNames.length === 0) return;
  const draftFileNames = (await listDrafts(keyValueStorage)).flatMap((draft) => draft.values.photoFileNames);
  const entryFileNames = await logRepository.listPhotoFileNames();

  const referencedFileNames = new Set([...draftFileNames, ...entryFileNames]);
  for (const fileName of storedFileNames) {
    if (!referencedFileNames.has(fileName)) await fileService.photoDirectory.deleteFile(fileName);
  }
}
