import { mkdir, readFile } from "node:fs/promises";
import path from "node:path";
import sharp, { type Sharp } from "sharp";

const OUTPUT_DIRECTORY = path.resolve(import.meta.dirname, "../../assets/branding");
const IMAGE_SIZE = 1024;
const MOSS_COLOR = "#31501F";

/** Each scale is the diameter of a centered circle as a fraction of IMAGE_SIZE. */
const ICON_SCALE = 0.92;
const ADAPTIVE_SCALE = 0.6;
const SPLASH_SCALE = 0.78;
/** Android masks the 200 dp splash image with a 192 dp circle, so this must not exceed 0.96. */
const SPLASH_DISC_SCALE = 0.94;

const artwork = await readFile(path.join(import.meta.dirname, "trug.svg"), "utf8");
const monochromeStylesheet = await readFile(path.join(import.meta.dirname, "monochrome.css"), "utf8");

function scaleArtwork(scale: number): string {
  const offset = (IMAGE_SIZE * (1 - scale)) / 2;
  return `<g transform="translate(${offset} ${offset}) scale(${scale})">${artwork}</g>`;
}

function renderSvg(content: string): Sharp {
  const attributes = `xmlns="http://www.w3.org/2000/svg" width="${IMAGE_SIZE}" height="${IMAGE_SIZE}"`;
  return sharp(Buffer.from(`<svg ${attributes}>${content}</svg>`));
}

/** Android tints this layer and reads only its alpha channel. */
function renderMonochromeLayer(): Sharp {
  return renderSvg(`
    <style>${monochromeStylesheet}</style>
    <mask id="artwork-mask">${scaleArtwork(ADAPTIVE_SCALE)}</mask>
    <rect width="100%" height="100%" fill="white" mask="url(#artwork-mask)" />`);
}

/** The disc gives the pale wood contrast against the cream splash background. */
function renderSplash(): Sharp {
  const disc = `<circle cx="50%" cy="50%" r="${(IMAGE_SIZE * SPLASH_DISC_SCALE) / 2}" fill="${MOSS_COLOR}" />`;
  return renderSvg(disc + scaleArtwork(SPLASH_SCALE));
}

const imagesByFileName: Record<string, Sharp> = {
  "icon.png": renderSvg(scaleArtwork(ICON_SCALE)).flatten({ background: MOSS_COLOR }),
  "adaptive-foreground.png": renderSvg(scaleArtwork(ADAPTIVE_SCALE)),
  "adaptive-monochrome.png": renderMonochromeLayer(),
  "splash.png": renderSplash(),
};

await mkdir(OUTPUT_DIRECTORY, { recursive: true });
for (const [fileName, image] of Object.entries(imagesByFileName)) {
  const { size } = await image.png({ compressionLevel: 9 }).toFile(path.join(OUTPUT_DIRECTORY, fileName));
  console.log(`${fileName}: ${size} bytes`);
}
