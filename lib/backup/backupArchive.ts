import { BackupError } from "@/lib/backup/backupError";
import {
  assertSizeWithinLimit,
  MAX_MANIFEST_BYTES,
  MAX_PHOTO_BYTES,
  MAX_TOTAL_PHOTO_BYTES,
} from "@/lib/backup/backupLimits";
import {
  type BackupManifest,
  collectPhotoFileNames,
  decodeManifest,
  MANIFEST_FILE_NAME,
  PHOTO_PATH_PREFIX,
} from "@/lib/backup/backupManifest";
import { listZipMembers, type ZipMember } from "@/lib/backup/zipDirectory";
import { readZipMember } from "@/lib/backup/zipReader";
import type { ReadableFile } from "@/lib/fileTypes";

/** `fileName` comes from the validated manifest, never from a path in the archive. */
export type BackupPhoto = { fileName: string; member: ZipMember };

export type BackupArchive = BackupManifest & { file: ReadableFile; photos: BackupPhoto[]; missingPhotoCount: number };

/** Validates the manifest and locates the photos without reading them. */
export async function openBackupArchive(file: ReadableFile): Promise<BackupArchive> {
  const members = await listZipMembers(file);
  const manifestMember = findManifestMember(members);
  assertSizeWithinLimit(manifestMember.path, manifestMember.size, MAX_MANIFEST_BYTES);
  const { createdAt, entries } = decodeManifest(await readZipMember(file, manifestMember));

  const rootPath = manifestMember.path.slice(0, -MANIFEST_FILE_NAME.length);
  const photoFileNames = collectPhotoFileNames(entries);
  const photos = findPhotos(members, rootPath + PHOTO_PATH_PREFIX, photoFileNames);
  assertPhotosWithinLimits(photos);
  return { file, createdAt, entries, photos, missingPhotoCount: photoFileNames.length - photos.length };
}

/** The manifest may be at any depth, because zipping a backup again often adds an enclosing directory. */
function findManifestMember(members: ZipMember[]): ZipMember {
  const matches = members.filter(({ path }) => path === MANIFEST_FILE_NAME || path.endsWith(`/${MANIFEST_FILE_NAME}`));
  if (matches.length === 0) throw new BackupError("notBackup", `Archive has no ${MANIFEST_FILE_NAME}`);
  if (matches.length > 1) throw new BackupError("multipleBackups", `Archive has ${matches.length} manifests`);
  return matches[0];
}

function findPhotos(members: ZipMember[], pathPrefix: string, fileNames: string[]): BackupPhoto[] {
  const membersByPath = new Map(members.map((member) => [member.path, member]));
  return fileNames.flatMap((fileName) => {
    const member = membersByPath.get(pathPrefix + fileName);
    return member ? [{ fileName, member }] : [];
  });
}

function assertPhotosWithinLimits(photos: BackupPhoto[]): void {
  for (const { member } of photos) assertSizeWithinLimit(member.path, member.size, MAX_PHOTO_BYTES);
  const totalSize = photos.reduce((sum, { member }) => sum + member.size, 0);
  assertSizeWithinLimit("all photos", totalSize, MAX_TOTAL_PHOTO_BYTES);
}
