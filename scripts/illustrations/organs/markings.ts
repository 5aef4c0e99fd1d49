import { type Color, MathUtils } from "three";
import { computeSmoothstep, interpolateValues, sampleRange } from "../geometry/interpolation";
import { sampleNoise } from "../geometry/noise";
import type { ColorRamp } from "../rendering/color";
import type { Scene, Stroke, StrokeStyle, Surface } from "../rendering/scene";

type BlotchStyle = {
  ramp: ColorRamp;
  /** Approximate width in pixels. */
  size: number;
  /** From 0 (none) to 1 (solid). */
  coverage: number;
};

/** Coloring shared by stems, berries and surfaces of revolution. */
export type SolidStyle = {
  ramp?: ColorRamp;
  secondaryRamp?: ColorRamp;
  /** Weights of `secondaryRamp` from base to tip; noise-driven when omitted. */
  secondaryWeights?: number[];
  blotches?: BlotchStyle;
  outline?: StrokeStyle;
  /** Positive values darken. */
  toneOffset?: number;
  hatchOpacity?: number;
  shadowStrength?: number;
};

/** Blends `style.secondaryRamp` into `color` at axial fraction `u`; `noise` applies without `secondaryWeights`. */
export function applySecondaryRamp(color: Color, style: SolidStyle, tone: number, u: number, noise: number): Color {
  const { secondaryRamp, secondaryWeights } = style;
  if (!secondaryRamp) return color;
  const weight = secondaryWeights ? interpolateValues(secondaryWeights, u) : computeSmoothstep(-0.3, 0.9, noise);
  return color.lerp(secondaryRamp(tone), MathUtils.clamp(weight, 0, 1));
}

/** Blends irregular blotches into `color` at surface position (`x`, `y`) in pixels. */
export function applyBlotches(
  color: Color,
  { ramp, size, coverage }: BlotchStyle,
  tone: number,
  x: number,
  y: number,
): void {
  const noise = 0.7 * sampleNoise(x / size / 2, y / size / 2) + 0.4 * sampleNoise((x * 1.3) / size, (y * 1.3) / size);
  const threshold = MathUtils.lerp(0.7, -0.7, coverage);
  color.lerp(ramp(tone), 0.92 * computeSmoothstep(threshold - 0.08, threshold + 0.08, noise));
}

/** Adds `count` evenly spaced strokes along the u direction of `surface`, the first at v = `phase / count`. */
export function addLongitudinalStrokes(
  scene: Scene,
  surface: Surface,
  count: number,
  style: Omit<Stroke, "points">,
  phase: number = 0,
): void {
  for (let index = 0; index < count; index++) {
    const points = sampleRange(Math.ceil(surface.uCount / 2), (u) => surface.getPoint(u, (index + phase) / count));
    scene.strokes.push({ ...style, surface, points });
  }
}

/** Outlines the ring of `surface` at `u`. */
export function addRingOutline(scene: Scene, surface: Surface, u: number, style: StrokeStyle): void {
  const points = sampleRange(surface.vCount, (v) => surface.getPoint(u, v));
  scene.strokes.push({ ...style, kind: "outline", surface, points });
}

/** Outlines the two lengthwise edges of an open `surface`. */
export function addEdgeOutlines(scene: Scene, surface: Surface, style: StrokeStyle): void {
  for (const v of [0, 1]) {
    const points = sampleRange(surface.uCount, (u) => surface.getPoint(u, v));
    scene.strokes.push({ ...style, kind: "outline", surface, points });
  }
}
