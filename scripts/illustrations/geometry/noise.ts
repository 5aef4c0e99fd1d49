import { randomLcg } from "d3-random";
import { createNoise2D } from "simplex-noise";

const NOISE_SEED = 7;
const COLUMN_MULTIPLIER = 374761393;
const ROW_MULTIPLIER = 668265263;
const MIX_MULTIPLIER = 1274126177;

/** Simplex noise in [-1, 1]. */
export const sampleNoise = createNoise2D(randomLcg(NOISE_SEED));

/** Sums simplex noise over `octaves` at the pixel position (`x`, `y`). */
export function sampleOctaves(octaves: { amplitude: number; wavelength: number }[], x: number, y: number): number {
  let sum = 0;
  for (const { amplitude, wavelength } of octaves) sum += amplitude * sampleNoise(x / wavelength, y / wavelength);
  return sum;
}

function getFeatureDistanceSquared(column: number, row: number, x: number, y: number): number {
  const key = Math.imul(column, COLUMN_MULTIPLIER) + Math.imul(row, ROW_MULTIPLIER);
  const hash = Math.imul(key ^ (key >>> 13), MIX_MULTIPLIER);
  const dx = column + ((hash >>> 8) & 255) / 255 - x;
  const dy = row + (hash >>> 24) / 255 - y;
  return dx * dx + dy * dy;
}

/** Worley noise F2 - F1, which is 0 on a cell boundary. */
export function sampleCellNoise(x: number, y: number): number {
  let nearest = Infinity;
  let secondNearest = Infinity;
  for (let row = Math.floor(y) - 1; row <= Math.floor(y) + 1; row++) {
    for (let column = Math.floor(x) - 1; column <= Math.floor(x) + 1; column++) {
      const distance = getFeatureDistanceSquared(column, row, x, y);
      secondNearest = Math.min(secondNearest, Math.max(nearest, distance));
      nearest = Math.min(nearest, distance);
    }
  }
  return Math.sqrt(secondNearest) - Math.sqrt(nearest);
}
