import type { Color, Vector3 } from "three";
import { type CrossSection, SQUARE_CORNER_COUNT, sampleCrossSection } from "../geometry/crossSection";
import { type Curve, type PathInput, createCurve } from "../geometry/curve";
import { FULL_TURN, VIEW_AXIS, getRadialVector } from "../geometry/frame";
import { computeSmoothstep, interpolateValues, sampleRange } from "../geometry/interpolation";
import { sampleNoise } from "../geometry/noise";
import { createRandom, sampleNoiseOffset } from "../geometry/random";
import { type LightingWeights, computeLighting, quantizeTone } from "../rendering/lighting";
import { type Fragment, type Scene, type ShadedFragment, type Surface, addSurface } from "../rendering/scene";
import { type SolidStyle, addLongitudinalStrokes, addRingOutline, applyBlotches, applySecondaryRamp } from "./markings";
import { BROWN_OUTLINE, FINE_OUTLINE, IVORY_RAMP, STEM_RAMP } from "./palette";

export type StemStyle = SolidStyle & {
  crossSection?: CrossSection;
  /** Shallow, slightly twisted lengthwise ridges. */
  ridgeCount?: number;
  /** Fine lengthwise lines around the circumference. */
  grooveCount?: number;
  roughness?: number;
  /** Relative widening at the base. */
  baseFlare?: number;
  /** Swells the stem and sharpens its bend at each control point. */
  hasNodes?: boolean;
  hasRoundedTip?: boolean;
  /** Shows an oblique cut face at the base: pale with a darker pith, green throughout, or with a cavity. */
  cutBase?: "solid" | "fleshy" | "hollow";
};

export type StemOptions = StemStyle & {
  path: PathInput;
  /** Evenly spaced from base to tip. */
  radii: number[];
};

export type Stem = Curve & {
  /** u runs from base to tip; v = 0.5 faces the viewer. */
  surface: Surface;
  getRadius(t: number): number;
  getColor(tone: number, t: number): Color;
};

type StemGeometry = {
  options: StemOptions;
  curve: Curve;
  maximumRadius: number;
  noiseOffset: number;
};

const LIGHTING: LightingWeights = { base: 0.12, shade: 0.58, shadow: 0.32 };
const MESH_SPACING = 3;
const RIDGE_DEPTH = 0.07;
const NODE_SWELLING = 0.17;
const SWELLING_LENGTH = 15;
const THIN_STEM_RADIUS = 3;
const OUTLINED_END_RADIUS = 6;
/** Radians over the whole length. */
const RIDGE_TWIST = 1.5;
/** The shear of an oblique cut fades out over this many basal radii. */
const CUT_BLEND_RADII = 5;
/** Radians by which the cut face turns away from the viewer. */
const CUT_ROTATION = 0.3;
/** Radial fractions of the cut face. */
const CUT_FACE = { pithEnd: 0.45, cavityEnd: 0.68, rindStart: 0.88 };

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
  const { crossSection = "round", ridgeCount, cutBase, radii } = options;
  const { azimuth, scale } = sampleCrossSection(crossSection, v);
  const cutWeight = cutBase ? computeSmoothstep(radii[0] * CUT_BLEND_RADII, 0, u * curve.length) : 0;
  const cutShear = radii[0] * cutWeight * Math.cos(azimuth + CUT_ROTATION) * scale;
  const ridge = ridgeCount ? RIDGE_DEPTH * Math.cos((azimuth + u * RIDGE_TWIST) * ridgeCount + noiseOffset) : 0;
  const radial = getRadialVector(curve.getFrame(u), azimuth);
  return curve.getPoint(u - cutShear / curve.length).addScaledVector(radial, radius * scale * (1 + ridge));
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
  const lighting = computeLighting(fragment, LIGHTING);
  const tone = quantizeTone(fragment, lighting + streak + (options.toneOffset ?? 0));
  const color = computeColor(geometry, tone, fragment.u, fragment.v);
  if (options.blotches) applyBlotches(color, options.blotches, tone, along / 2 + fragment.noiseOffset, around);
  return { color, tone };
}

function computeCutFaceColor(stem: Stem, cutBase: StemStyle["cutBase"], { u, v }: Fragment): Color {
  if (u > CUT_FACE.rindStart) return stem.getColor(0.3, 0);
  if (cutBase === "fleshy") return STEM_RAMP(0.3 * computeSmoothstep(CUT_FACE.pithEnd, CUT_FACE.rindStart, u));
  if (cutBase === "hollow" && u < CUT_FACE.cavityEnd) {
    return STEM_RAMP(0.85 - 0.5 * u * Math.cos(v * FULL_TURN)).multiplyScalar(0.75);
  }
  return IVORY_RAMP(u > CUT_FACE.pithEnd ? 0.3 + 0.1 * sampleNoise(v * 30, u) : 0.62);
}

function addCutFace(scene: Scene, stem: Stem, cutBase: StemStyle["cutBase"]): void {
  const surface = addSurface(scene, {
    uCount: 4,
    vCount: stem.surface.vCount,
    getPoint: (u, v) => stem.getPoint(0).lerp(stem.surface.getPoint(0, v), u),
    shadeFragment: (fragment) => ({ color: computeCutFaceColor(stem, cutBase, fragment), tone: 0 }),
  });
  if (cutBase === "hollow") addRingOutline(scene, surface, CUT_FACE.cavityEnd, FINE_OUTLINE);
}

function addStemStrokes(scene: Scene, stem: Stem, { options, maximumRadius }: StemGeometry): void {
  const { surface } = stem;
  const { outline = BROWN_OUTLINE, hatchOpacity = 0.5, grooveCount = 0 } = options;
  for (const u of [0, 1]) {
    if (stem.getRadius(u) > OUTLINED_END_RADIUS) addRingOutline(scene, surface, u, outline);
  }
  if (options.crossSection === "square") {
    addLongitudinalStrokes(scene, surface, SQUARE_CORNER_COUNT, { ...outline, kind: "outline" });
  }
  const hatch = { kind: "hatch", color: outline.color, width: 0.6, opacity: hatchOpacity, minimumTone: 0.36 } as const;
  addLongitudinalStrokes(scene, surface, grooveCount, { ...hatch, width: 0.85, opacity: 0.42, minimumTone: -1 });
  if (maximumRadius > THIN_STEM_RADIUS) addLongitudinalStrokes(scene, surface, Math.ceil(maximumRadius * 2.2), hatch);
}

/** Sweeps a cross-section along `path`: stem, stalk, twig, thorn or root. */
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
    vCount: maximumRadius > 5 || options.crossSection === "square" ? 32 : 10,
    getPoint: (u, v) => computeSurfacePoint(geometry, getRadius(u), u, v),
    shadeFragment: (fragment) => shadeStem(geometry, fragment),
    outline: options.outline ?? (maximumRadius > THIN_STEM_RADIUS ? BROWN_OUTLINE : FINE_OUTLINE),
    shadowStrength: options.shadowStrength,
  });
  const stem: Stem = { ...curve, surface, getRadius, getColor: (tone, t) => computeColor(geometry, tone, t, 0.5) };
  if (options.cutBase) addCutFace(scene, stem, options.cutBase);
  addStemStrokes(scene, stem, geometry);
  return stem;
}
