import { MathUtils, Vector3 } from "three";
import { computeSmoothstep } from "../geometry/interpolation";
import { sampleNoise, sampleOctaves } from "../geometry/noise";
import type { Fragment } from "./scene";

/** The tone of a fully lit fragment, and the tone that diffuse shade and cast shadow each add. */
export type LightingWeights = { base: number; shade: number; shadow: number };

export const LIGHT_DIRECTION = new Vector3(-0.58, -0.56, 0.6).normalize();

const MAXIMUM_SHADE = 1.2;
const TONE_LEVEL_COUNT = 6;
const FADE_START_DEPTH = -70;
const FADE_END_DEPTH = -200;
const MAXIMUM_FADE = 0.36;
const DITHER_OCTAVES = [
  { amplitude: 0.3, wavelength: 34 },
  { amplitude: 0.09, wavelength: 10 },
];
const BAND_EDGE_DARKENING = 0.22;
const BAND_STRENGTH_VARIATION = { amplitude: 0.8, wavelength: 70 };

/** Diffuse shade: 0 where `normal` faces the light. */
export function computeShade(normal: Vector3): number {
  return MathUtils.clamp(1 - normal.dot(LIGHT_DIRECTION), 0, MAXIMUM_SHADE);
}

export function computeLighting({ normal, shadow }: Fragment, weights: LightingWeights): number {
  return weights.base + weights.shade * computeShade(normal) + weights.shadow * shadow;
}

export function computeDepthFade(z: number): number {
  return MAXIMUM_FADE * computeSmoothstep(FADE_START_DEPTH, FADE_END_DEPTH, z);
}

/** Partly quantizes `tone` into bands with irregular, darker edges. */
export function quantizeTone(
  position: Pick<Fragment, "x" | "y" | "noiseOffset">,
  tone: number,
  strength: number = 0.5,
): number {
  const x = position.x + position.noiseOffset;
  const { y } = position;
  const dither = sampleOctaves(DITHER_OCTAVES, x, y);
  const level = tone * TONE_LEVEL_COUNT + dither;
  const fraction = level - Math.floor(level);
  const edgeOvershoot = 1 + BAND_EDGE_DARKENING * computeSmoothstep(0.85, 0.55, fraction);
  const quantized = (Math.floor(level) + computeSmoothstep(0.44, 0.56, fraction) * edgeOvershoot) / TONE_LEVEL_COUNT;
  const { amplitude, wavelength } = BAND_STRENGTH_VARIATION;
  const localStrength = strength * (1 + amplitude * sampleNoise(x / wavelength + 9, y / wavelength));
  return MathUtils.lerp(tone, quantized, Math.min(localStrength, 1));
}
