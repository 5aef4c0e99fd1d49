import { mkdir, writeFile } from "node:fs/promises";
import path from "node:path";
import sharp, { type Sharp } from "sharp";
import type { FrameBuffer } from "./rasterizer";
import { type CropRegion, CANVAS_SIZE } from "./scene";

const PROJECT_DIRECTORY = path.resolve(import.meta.dirname, "../../..");
const THUMBNAIL_SIZE = 320;
const LIST_ROW_THUMBNAIL_SIZE = 96;
const PREVIEW_BACKGROUND = "#E1E8CF";
const PREVIEW_PANEL_BACKGROUND = "#FFFFFF";
const PREVIEW_PADDING = 20;

/** 45 pairs of files at these limits total under 9.5 MB. */
const MAXIMUM_ILLUSTRATION_BYTES = 183_000;
const MAXIMUM_THUMBNAIL_BYTES = 28_000;
const MAXIMUM_PAIR_BYTES = MAXIMUM_ILLUSTRATION_BYTES + MAXIMUM_THUMBNAIL_BYTES;
const WEBP_QUALITY_STEPS = [
  { quality: 82, alphaQuality: 60 },
  { quality: 74, alphaQuality: 40 },
  { quality: 58, alphaQuality: 30 },
  { quality: 52, alphaQuality: 10 },
  { quality: 35, alphaQuality: 10 },
];

function createImage({ rgba, size }: FrameBuffer): Sharp {
  return sharp(rgba, { raw: { width: size, height: size, channels: 4 } });
}

function createThumbnail(buffer: FrameBuffer, region: CropRegion, outputSize: number): Sharp {
  if (Math.min(region.left, region.top) < 0 || Math.max(region.left, region.top) + region.size > CANVAS_SIZE) {
    throw new Error(`thumbnailRegion ${JSON.stringify(region)} exceeds the ${CANVAS_SIZE} px canvas.`);
  }
  const [left, top, size] = [region.left, region.top, region.size].map((value) => Math.round(value * buffer.scale));
  return createImage(buffer).extract({ left, top, width: size, height: size }).resize(outputSize);
}

/** Encodes at the highest quality step that fits `maximumBytes`, or else at the lowest. */
async function encodeWebp(image: Sharp, maximumBytes: number, step: number = 0): Promise<Buffer> {
  const data = await image.webp({ ...WEBP_QUALITY_STEPS[step], smartSubsample: true }).toBuffer();
  const isLastStep = step === WEBP_QUALITY_STEPS.length - 1;
  return data.length <= maximumBytes || isLastStep ? data : encodeWebp(image, maximumBytes, step + 1);
}

async function writeProjectFile(relativePath: string, data: Buffer): Promise<void> {
  const filePath = path.join(PROJECT_DIRECTORY, relativePath);
  await mkdir(path.dirname(filePath), { recursive: true });
  await writeFile(filePath, data);
}

/** Writes the illustration and its thumbnail, and returns their total size in bytes. */
export async function writeAssets(id: string, buffer: FrameBuffer, region: CropRegion): Promise<number> {
  const illustration = await encodeWebp(createImage(buffer).resize(CANVAS_SIZE), MAXIMUM_ILLUSTRATION_BYTES);
  const thumbnail = await encodeWebp(createThumbnail(buffer, region, THUMBNAIL_SIZE), MAXIMUM_THUMBNAIL_BYTES);
  const byteCount = illustration.length + thumbnail.length;
  if (byteCount > MAXIMUM_PAIR_BYTES) {
    throw new Error(`Assets total ${byteCount} bytes; maximum ${MAXIMUM_PAIR_BYTES}.`);
  }
  await writeProjectFile(`assets/illustrations/${id}.webp`, illustration);
  await writeProjectFile(`assets/thumbnails/${id}.webp`, thumbnail);
  return byteCount;
}

/** Writes the illustration beside its thumbnail at full size and at list-row size. */
export async function writePreview(id: string, buffer: FrameBuffer, region: CropRegion): Promise<void> {
  const left = CANVAS_SIZE + PREVIEW_PADDING;
  const layers = [
    { image: createImage(buffer).resize(CANVAS_SIZE), left: 0, top: 0 },
    { image: createThumbnail(buffer, region, THUMBNAIL_SIZE), left, top: PREVIEW_PADDING },
    {
      image: createThumbnail(buffer, region, LIST_ROW_THUMBNAIL_SIZE),
      left,
      top: THUMBNAIL_SIZE + 2 * PREVIEW_PADDING,
    },
  ];
  const overlays = await Promise.all(
    layers.map(async ({ image, ...position }) => ({
      ...position,
      input: await image.flatten({ background: PREVIEW_BACKGROUND }).png({ compressionLevel: 0 }).toBuffer(),
    })),
  );
  const width = left + THUMBNAIL_SIZE + PREVIEW_PADDING;
  const preview = sharp({ create: { width, height: CANVAS_SIZE, channels: 3, background: PREVIEW_PANEL_BACKGROUND } });
  const data = await preview.composite(overlays).png({ compressionLevel: 2 }).toBuffer();
  await writeProjectFile(`output/illustrations/${id}.png`, data);
}
