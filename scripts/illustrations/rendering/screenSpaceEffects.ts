import type { Color } from "three";
import { GOLDEN_ANGLE } from "../geometry/frame";
import { computeSmoothstep } from "../geometry/interpolation";
import { sampleNoise } from "../geometry/noise";
import { parseColor } from "./color";
import { computeDepthFade } from "./lighting";
import type { FrameBuffer } from "./rasterizer";
import type { Fragment } from "./scene";

const DEPTH_FADE_COLOR = parseColor("#e4e8cc");
const EDGE_DENSITY = 0.42;
const BASE_DENSITY = -0.04;
const MOTTLE_THRESHOLD = 0.45;
const SELF_SHADOW_BIAS = 8;

/** Taps in canvas units, in a cone that opens towards the light. */
const SHADOW_TAPS = Array.from({ length: 20 }, (_, index) => {
  const distance = 1 + index * 0.66;
  const spread = 1 + distance * 0.3;
  return {
    x: -distance * 0.8 + Math.cos(index * GOLDEN_ANGLE) * spread,
    y: -distance + Math.sin(index * GOLDEN_ANGLE) * spread,
    minimumGap: distance * 1.1,
  };
});

const EDGE_TAPS = Array.from({ length: 12 }, (_, index) => ({
  x: Math.cos(index * GOLDEN_ANGLE) * (1 + index / 4),
  y: Math.sin(index * GOLDEN_ANGLE) * (1 + index / 4),
}));

/** Buffer index offsets of the shadow and edge taps. */
export type TapOffsets = {
  shadow: Int32Array;
  edge: Int32Array;
};

export function createTapOffsets({ scale, size }: FrameBuffer): TapOffsets {
  const getOffset = ({ x, y }: { x: number; y: number }): number =>
    Math.round(y * scale) * size + Math.round(x * scale);
  return { shadow: Int32Array.from(SHADOW_TAPS, getOffset), edge: Int32Array.from(EDGE_TAPS, getOffset) };
}

export function computeCastShadow({ depth, meshIndex }: FrameBuffer, offsets: Int32Array, sample: number): number {
  let occlusion = 0;
  for (let index = 0; index < offsets.length; index++) {
    const tap = sample + offsets[index];
    const gap = depth[tap] - depth[sample];
    const { minimumGap } = SHADOW_TAPS[index];
    const bias = meshIndex[tap] === meshIndex[sample] ? SELF_SHADOW_BIAS + minimumGap * 3 : minimumGap;
    if (gap > bias) occlusion += 1 - 0.8 * computeSmoothstep(50, 190, gap);
  }
  return occlusion / offsets.length;
}

/** Fraction of the surrounding taps that belong to another mesh. */
export function computeEdgeWeight({ meshIndex }: FrameBuffer, offsets: Int32Array, sample: number): number {
  let count = 0;
  for (let index = 0; index < offsets.length; index++) {
    if (meshIndex[sample + offsets[index]] !== meshIndex[sample]) count++;
  }
  return count / offsets.length;
}

/** Lightens rear layers with an exponent below 1, which preserves their hue and contrast. */
export function applyDepthFade(color: Color, z: number): void {
  const fade = computeDepthFade(z);
  if (!fade) return;
  color.lerp(DEPTH_FADE_COLOR, fade * 0.2);
  color.r **= 1 - fade * 0.95;
  color.g **= 1 - fade * 0.95;
  color.b **= 1 - fade * 0.85;
}

/** Density that is reduced inside a noise isoline and raised along it. */
function computeMottle({ x, y, noiseOffset }: Fragment): number {
  const coarse = sampleNoise((x + noiseOffset) / 120, y / 120 + 30) - MOTTLE_THRESHOLD;
  if (coarse < -0.35) return 0;
  const distance = coarse + 0.16 * sampleNoise(x / 19, y / 19) + 0.06 * sampleNoise(x / 5, y / 5);
  return distance > 0 ? 0.27 * Math.exp(-distance * 14) - 0.15 : 0.12 * Math.exp(distance * 30);
}

/** Modulates color density with mottling, turbulence, grain and edge darkening. */
export function applyDensityTexture(
  color: Color,
  fragment: Fragment,
  edgeWeight: number,
  mottleStrength: number,
): void {
  const { y } = fragment;
  const x = fragment.x + fragment.noiseOffset;
  const turbulence = 0.13 * sampleNoise(x / 55, y / 55) + 0.06 * sampleNoise(x / 13, y / 13);
  const grain = 0.07 * sampleNoise(x / 4, y / 4) + 0.07 * sampleNoise(x / 2, y / 2);
  const density =
    BASE_DENSITY + computeMottle(fragment) * mottleStrength + turbulence + grain + EDGE_DENSITY * edgeWeight;
  color.r *= 1 - (1 - color.r) * density;
  color.g *= 1 - (1 - color.g) * density;
  color.b *= 1 - (1 - color.b) * density;
}
