import { randomUUID } from "expo-crypto";
import { File, Paths } from "expo-file-system";
import { ImageManipulator, type ImageManipulatorContext, SaveFormat } from "expo-image-manipulator";
import {
  getPendingResultAsync,
  type ImagePickerOptions,
  type ImagePickerResult,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from "expo-image-picker";
import type { PhotoResult, PhotoService, PhotoSource } from "@/lib/photoTypes";
import { deleteFileIfExists, getPhotoDirectory, moveCachedFile } from "@/services/deviceFileDirectory";

const MAX_PHOTO_DIMENSION = 1600;
const JPEG_QUALITY = 0.75;
const MIN_FREE_DISK_BYTES = 10_000_000;
const PICKER_OPTIONS: ImagePickerOptions = { mediaTypes: ["images"] };

export function createDevicePhotoService(): PhotoService {
  return { addPhoto, recoverPendingPhoto };
}

async function addPhoto(source: PhotoSource): Promise<PhotoResult> {
  // The system photo picker needs no permission on either platform.
  if (source === "library") return storePickedPhoto(await launchImageLibraryAsync(PICKER_OPTIONS));
  const permission = await requestCameraPermissionsAsync();
  if (!permission.granted) return { status: "denied" };
  return storePickedPhoto(await launchCameraAsync(PICKER_OPTIONS));
}

async function recoverPendingPhoto(): Promise<PhotoResult> {
  const result = await getPendingResultAsync();
  if (!result) return { status: "cancelled" };
  if ("code" in result) throw new Error(`Image picker failed with ${result.code}: ${result.message}`);
  return storePickedPhoto(result);
}

async function storePickedPhoto(result: ImagePickerResult): Promise<PhotoResult> {
  if (result.canceled) return { status: "cancelled" };
  const [asset] = result.assets;
  const fileName = `${randomUUID()}.jpg`;
  try {
    assertFreeDiskSpace();
    await moveCachedFile(await encodeJpeg(asset.uri), new File(getPhotoDirectory(), fileName));
    return { status: "stored", fileName };
  } finally {
    deleteFileIfExists(new File(asset.uri));
  }
}

/** On Android, `saveAsync` ignores a failed write and resolves to a truncated file. */
function assertFreeDiskSpace(): void {
  if (Paths.availableDiskSpace < MIN_FREE_DISK_BYTES) {
    throw new Error(`Cannot store a photo with less than ${MIN_FREE_DISK_BYTES} bytes of free disk space`);
  }
}

/** Resolves to the URI of a cache file. Only pixels are encoded, so the file has no GPS tags. */
async function encodeJpeg(sourceUri: string): Promise<string> {
  const context = ImageManipulator.manipulate(sourceUri);
  try {
    await limitDimensions(context);
    const image = await context.renderAsync();
    const { uri } = await image
      .saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })
      .finally(() => image.release());
    return uri;
  } finally {
    context.release();
  }
}

/** Measures the decoded image, because the picker may report a width and height of 0. */
async function limitDimensions(context: ImageManipulatorContext): Promise<void> {
  const image = await context.renderAsync();
  const { width, height } = image;
  image.release();
  if (Math.max(width, height) <= MAX_PHOTO_DIMENSION) return;
  context.resize(width >= height ? { width: MAX_PHOTO_DIMENSION } : { height: MAX_PHOTO_DIMENSION });
}
