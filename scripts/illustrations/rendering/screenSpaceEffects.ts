import { type Color, MathUtils } from "three";
import { GOLDEN_ANGLE } from "../geometry/frame";
import { computeSmoothstep } from "../geometry/interpolation";
import { sampleNoise, sampleOctaves } from "../geometry/noise";
import { parseColor } from "./color";
import { computeDepthFade } from "./lighting";
import type { FrameBuffer } from "./rasterizer";
import type { Fragment } from "./scene";

const DEPTH_FADE_COLOR = parseColor("#e4e8cc");
const EDGE_DENSITY = 0.42;
const BASE_DENSITY = -0.04;
const SELF_SHADOW_BIAS = 8;
/** A shadow loses `attenuation` of its strength as the depth gap to its caster grows from `startGap` to `endGap`. */
const SHADOW_FALLOFF = { attenuation: 0.8, startGap: 50, endGap: 190 };
const DEPTH_FADE_TINT = 0.2;
/** Reduction of each channel's exponent per unit of fade. */
const DEPTH_FADE_GAMMA = { r: 0.95, g: 0.95, b: 0.85 };
/** Patches where noise exceeds `threshold`; further than `cutoff` below it, their rim is negligible. */
const MOTTLE = { wavelength: 120, threshold: 0.45, cutoff: 0.35 };
/** Densities on a patch's rim and inside it, and the exponential decay rate on each side of the rim. */
const MOTTLE_DENSITY = { rim: 0.12, interior: -0.15, innerDecay: 14, outerDecay: 30 };
const MOTTLE_RIM_OCTAVES = [
  { amplitude: 0.16, wavelength: 19 },
  { amplitude: 0.06, wavelength: 5 },
];
const GRAIN_OCTAVES = [
  { amplitude: 0.13, wavelength: 55 },
  { amplitude: 0.06, wavelength: 13 },
  { amplitude: 0.07, wavelength: 4 },
  { amplitude: 0.07, wavelength: 2 },
];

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
  const { attenuation, startGap, endGap } = SHADOW_FALLOFF;
  let occlusion = 0;
  for (let index = 0; index < offsets.length; index++) {
    const tap = sample + offsets[index];
    const gap = depth[tap] - depth[sample];
    const { minimumGap } = SHADOW_TAPS[index];
    const bias = meshIndex[tap] === meshIndex[sample] ? SELF_SHADOW_BIAS + minimumGap * 3 : minimumGap;
    if (gap > bias) occlusion += 1 - attenuation * computeSmoothstep(startGap, endGap, gap);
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
  color.lerp(DEPTH_FADE_COLOR, fade * DEPTH_FADE_TINT);
  color.r **= 1 - fade * DEPTH_FADE_GAMMA.r;
  color.g **= 1 - fade * DEPTH_FADE_GAMMA.g;
  color.b **= 1 - fade * DEPTH_FADE_GAMMA.b;
}

/** Density that is reduced inside a noise isoline and raised along it. */
function computeMottle({ x, y, noiseOffset }: Fragment): number {
  const coarse = sampleNoise((x + noiseOffset) / MOTTLE.wavelength, y / MOTTLE.wavelength + 30) - MOTTLE.threshold;
  if (coarse < -MOTTLE.cutoff) return 0;
  const { rim, interior, innerDecay, outerDecay } = MOTTLE_DENSITY;
  const distance = coarse + sampleOctaves(MOTTLE_RIM_OCTAVES, x, y);
  if (distance > 0) return MathUtils.lerp(interior, rim, Math.exp(-distance * innerDecay));
  return rim * Math.exp(distance * outerDecay);
}

/** Modulates color density with mottling, grain and edge darkening. */
export function applyDensityTexture(
  color: Color,
  fragment: Fragment,
  edgeWeight: number,
  mottleStrength: number,
): void {
  const grain = sampleOctaves(GRAIN_OCTAVES, fragment.x + fragment.noiseOffset, fragment.y);
  const density = BASE_DENSITY + computeMottle(fragment) * mottleStrength + grain + EDGE_DENSITY * edgeWeight;
  color.r *= 1 - (1 - color.r) * density;
  color.g *= 1 - (1 - color.g) * density;
  color.b *= 1 - (1 - color.b) * density;
}
