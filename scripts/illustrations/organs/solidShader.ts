import { VIEW_AXIS, movePoint } from "../geometry/frame";
import { computeSmoothstep } from "../geometry/interpolation";
import { sampleNoise } from "../geometry/noise";
import { parseColor } from "../rendering/color";
import { type LightingWeights, LIGHT_DIRECTION, computeLighting, quantizeTone } from "../rendering/lighting";
import type { Fragment, Scene, ShadedFragment, Surface } from "../rendering/scene";
import { type SolidStyle, addLongitudinalStrokes, applyBlotches, applySecondaryRamp } from "./markings";
import { BROWN_OUTLINE, STEM_RAMP } from "./palette";

export type GlossyStyle = SolidStyle & {
  /** Opacity of the highlight, from 0 to 1. */
  gloss?: number;
};

const HALF_VECTOR = movePoint(LIGHT_DIRECTION, VIEW_AXIS, 0.75).normalize();
const HIGHLIGHT_COLOR = parseColor("#fbf3e8");
const MINIMUM_HATCHED_RADIUS = 14;
const HATCHES_PER_RADIUS_PIXEL = 1.7;
const LIGHTING: LightingWeights = { base: 0.26, shade: 0.52, shadow: 0.3 };
/** Tone removed from the side that faces away from the light. */
const REFLECTED_LIGHT = 0.4;
const QUANTIZATION = { matt: 0.35, glossGain: 0.45 };
/** `threshold` is the cosine at the highlight's edge; below `cutoff`, no distortion can reach it. */
const HIGHLIGHT = { arcCompression: 3.2, cutoff: 0.88, threshold: 0.95, edgeWidth: 0.008, opacity: 0.8 };

/** A flat, grainy highlight, compressed into an arc concentric with the silhouette. */
function computeHighlight({ normal, x, y, noiseOffset }: Fragment, radius: number, streak: number): number {
  const arc = normal.dot(HALF_VECTOR) - HIGHLIGHT.arcCompression * (normal.z - HALF_VECTOR.z) ** 2;
  if (arc < HIGHLIGHT.cutoff) return 0;
  const grain = sampleNoise(x / 2.6, y / 2.6);
  const threshold = HIGHLIGHT.threshold + 0.02 * computeSmoothstep(12, 40, radius) + 0.012 * Math.sin(noiseOffset);
  const distortion = 0.014 * sampleNoise((x * 2.4) / radius + noiseOffset, (y * 2.4) / radius);
  const excess = arc + distortion + 0.012 * (streak + grain) - threshold;
  return (HIGHLIGHT.opacity + 0.12 * grain) * computeSmoothstep(-HIGHLIGHT.edgeWidth, HIGHLIGHT.edgeWidth, excess);
}

/** Shades a rounded body whose largest radius is `radius` pixels. */
export function shadeSolid(style: GlossyStyle, radius: number, fragment: Fragment): ShadedFragment {
  const { ramp = STEM_RAMP, toneOffset = 0, gloss = 0 } = style;
  const { normal, u, v, x, y, noiseOffset } = fragment;
  const reflectedLight = REFLECTED_LIGHT * computeSmoothstep(0.15, -0.42, normal.dot(LIGHT_DIRECTION));
  const streak = sampleNoise(u * 3 + noiseOffset, v * radius * 0.6);
  const texture = 0.035 * streak + 0.025 * sampleNoise(x / 15 + noiseOffset, y / 15);
  const lighting = computeLighting(fragment, LIGHTING) - reflectedLight;
  const tone = quantizeTone(
    fragment,
    lighting + texture + toneOffset,
    QUANTIZATION.matt + QUANTIZATION.glossGain * gloss,
  );
  const noise = sampleNoise(x / radius / 2 + noiseOffset, y / radius / 2) * 0.6 + 0.7 - u * 1.6;
  const color = applySecondaryRamp(ramp(tone), style, tone, u, noise);
  if (style.blotches) applyBlotches(color, style.blotches, tone, x + noiseOffset, y);
  if (gloss) color.lerp(HIGHLIGHT_COLOR, gloss * computeHighlight(fragment, radius, streak));
  return { color, tone };
}

export function addSolidHatching(scene: Scene, surface: Surface, style: SolidStyle, radius: number): void {
  if (radius < MINIMUM_HATCHED_RADIUS) return;
  const { outline = BROWN_OUTLINE, hatchOpacity = 0.5, toneOffset = 0 } = style;
  const hatch = { color: outline.color, width: 0.7, opacity: hatchOpacity, minimumTone: 0.4 + toneOffset };
  addLongitudinalStrokes(scene, surface, Math.ceil(radius * HATCHES_PER_RADIUS_PIXEL), { ...hatch, kind: "hatch" });
}
