import type { Color, Vector3 } from "three";
import { type Curve, type PathInput, createCurve } from "../geometry/curve";
import { FULL_TURN, VIEW_AXIS, getRadialVector } from "../geometry/frame";
import { computeSmoothstep, interpolateValues, sampleRange } from "../geometry/interpolation";
import { sampleNoise } from "../geometry/noise";
import { createRandom, sampleNoiseOffset } from "../geometry/random";
import { computeShade, quantizeTone } from "../rendering/lighting";
import { type Fragment, type Scene, type ShadedFragment, type Surface, addSurface } from "../rendering/scene";
import { type SolidStyle, addLongitudinalStrokes, addRingOutline, applyBlotches, applySecondaryRamp } from "./markings";
import { BROWN_OUTLINE, FINE_OUTLINE, IVORY_RAMP, STEM_RAMP } from "./palette";

export interface StemStyle extends SolidStyle {
  /** Angles of the cross-section: 3 is triangular and 4 is square. */
  ridgeCount?: number;
  /** Fine lengthwise lines around the circumference. */
  grooveCount?: number;
  roughness?: number;
  /** Relative widening at the base. */
  baseFlare?: number;
  /** Swells the stem and sharpens its bend at each control point. */
  hasNodes?: boolean;
  hasRoundedTip?: boolean;
  /** Shows an oblique cut face at the base. */
  cutBase?: "solid" | "hollow";
}

export interface StemOptions extends StemStyle {
  path: PathInput;
  /** Evenly spaced from base to tip. */
  radii: number[];
}

export interface Stem extends Curve {
  /** u runs from base to tip; v = 0.5 faces the viewer. */
  surface: Surface;
  getRadius(t: number): number;
  getColor(tone: number, t: number): Color;
}

interface StemGeometry {
  options: StemOptions;
  curve: Curve;
  maximumRadius: number;
  noiseOffset: number;
}

const MESH_SPACING = 3;
const RIDGE_DEPTH = 0.07;
const NODE_SWELLING = 0.17;
const SWELLING_LENGTH = 15;
const THIN_STEM_RADIUS = 3;
const OUTLINED_END_RADIUS = 6;

function computeRadius({ options, curve, noiseOffset }: StemGeometry, t: number): number {
  const { radii, baseFlare = 0, roughness = 0.035 } = options;
  let scale = 1 + baseFlare * Math.exp((-t * curve.length) / SWELLING_LENGTH);
  for (const node of options.hasNodes ? curve.nodeParameters.slice(1) : []) {
    scale += NODE_SWELLING * Math.exp(-((((t - node) * curve.length) / SWELLING_LENGTH) ** 2));
  }
  if (options.hasRoundedTip) {
    const tipDistance = ((1 - t) * curve.length) / (radii[radii.length - 1] * 1.4);
    scale *= Math.sqrt(1 - Math.max(0, 1 - tipDistance) ** 2);
  }
  const variation = 1 + roughness * sampleNoise((t * curve.length) / 40, noiseOffset);
  return Math.max(0.05, interpolateValues(radii, t) * scale * variation);
}

function computeSurfacePoint(
  { options, curve, noiseOffset }: StemGeometry,
  radius: number,
  u: number,
  v: number,
): Vector3 {
  const { ridgeCount, cutBase, radii } = options;
  const azimuth = v * FULL_TURN;
  const cutShear = cutBase
    ? radii[0] * computeSmoothstep(radii[0] * 5, 0, u * curve.length) * Math.cos(azimuth + 0.3)
    : 0;
  const ridge = ridgeCount ? RIDGE_DEPTH * Math.cos((azimuth + u * 1.5) * ridgeCount + noiseOffset) : 0;
  const radial = getRadialVector(curve.getFrame(u), azimuth);
  return curve.getPoint(u - cutShear / curve.length).addScaledVector(radial, radius * (1 + ridge));
}

function computeColor({ options, curve, noiseOffset }: StemGeometry, tone: number, u: number, v: number): Color {
  const noise = sampleNoise((u * curve.length) / 170, v * 1.6 + noiseOffset);
  return applySecondaryRamp((options.ramp ?? STEM_RAMP)(tone), options, tone, u, noise);
}

function shadeStem(geometry: StemGeometry, fragment: Fragment): ShadedFragment {
  const { options, curve, maximumRadius, noiseOffset } = geometry;
  const along = fragment.u * curve.length;
  const around = fragment.v * maximumRadius * FULL_TURN;
  const streak = 0.08 * sampleNoise(along / 60 + noiseOffset, around / 4);
  const lighting = 0.12 + 0.58 * computeShade(fragment.normal) + 0.32 * fragment.shadow;
  const tone = quantizeTone(fragment, lighting + streak + (options.toneOffset ?? 0));
  const color = computeColor(geometry, tone, fragment.u, fragment.v);
  if (options.blotches) applyBlotches(color, options.blotches, tone, along / 2 + fragment.noiseOffset, around);
  return { color, tone };
}

function addCutFace(scene: Scene, stem: Stem, isHollow: boolean): void {
  const cavityRadius = 0.68;
  const surface = addSurface(scene, {
    uCount: 4,
    vCount: stem.surface.vCount,
    getPoint: (u, v) => stem.getPoint(0).lerp(stem.surface.getPoint(0, v), u),
    shadeFragment({ u, v }) {
      if (u > 0.88) return { color: stem.getColor(0.3, 0), tone: 0 };
      if (isHollow && u < cavityRadius) {
        return { color: STEM_RAMP(0.85 - 0.5 * u * Math.cos(v * FULL_TURN)).multiplyScalar(0.75), tone: 0 };
      }
      return { color: IVORY_RAMP(u > 0.45 ? 0.3 + 0.1 * sampleNoise(v * 30, u) : 0.62), tone: 0 };
    },
  });
  if (isHollow) addRingOutline(scene, surface, cavityRadius, FINE_OUTLINE);
}

function addStemStrokes(scene: Scene, stem: Stem, { options, maximumRadius }: StemGeometry): void {
  const { surface } = stem;
  const { outline = BROWN_OUTLINE, hatchOpacity = 0.5, grooveCount = 0 } = options;
  for (const u of [0, 1]) {
    if (stem.getRadius(u) > OUTLINED_END_RADIUS) addRingOutline(scene, surface, u, outline);
  }
  const hatch = { kind: "hatch", color: outline.color, width: 0.6, opacity: hatchOpacity, minimumTone: 0.36 } as const;
  addLongitudinalStrokes(scene, surface, grooveCount, { ...hatch, width: 0.85, opacity: 0.42, minimumTone: -1 });
  if (maximumRadius > THIN_STEM_RADIUS) addLongitudinalStrokes(scene, surface, Math.ceil(maximumRadius * 2.2), hatch);
}

/** Sweeps a circle along `path`: stem, stalk, twig, thorn or root. */
export function addStem(scene: Scene, options: StemOptions): Stem {
  const curve = createCurve(options.path, VIEW_AXIS, options.hasNodes ? 0.5 : 1);
  const noiseOffset = sampleNoiseOffset(createRandom(curve.getPoint(0), curve.getPoint(1)));
  const maximumRadius = Math.max(...options.radii);
  const geometry: StemGeometry = { options, curve, maximumRadius, noiseOffset };
  const uCount = Math.max(6, Math.ceil(curve.length / MESH_SPACING));
  const radii = sampleRange(uCount, (t) => computeRadius(geometry, t));
  const getRadius = (t: number): number => interpolateValues(radii, t);
  const surface = addSurface(scene, {
    uCount,
    vCount: maximumRadius > 5 ? 32 : 10,
    getPoint: (u, v) => computeSurfacePoint(geometry, getRadius(u), u, v),
    shadeFragment: (fragment) => shadeStem(geometry, fragment),
    outline: options.outline ?? (maximumRadius > THIN_STEM_RADIUS ? BROWN_OUTLINE : FINE_OUTLINE),
    shadowStrength: options.shadowStrength,
  });
  const stem: Stem = { ...curve, surface, getRadius, getColor: (tone, t) => computeColor(geometry, tone, t, 0.5) };
  if (options.cutBase) addCutFace(scene, stem, options.cutBase === "hollow");
  addStemStrokes(scene, stem, geometry);
  return stem;
}
