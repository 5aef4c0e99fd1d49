import { VIEW_AXIS, movePoint } from "../geometry/frame";
import { computeSmoothstep } from "../geometry/interpolation";
import { sampleNoise } from "../geometry/noise";
import { parseColor } from "../rendering/color";
import { LIGHT_DIRECTION, computeShade, quantizeTone } from "../rendering/lighting";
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

/** A flat, grainy highlight, compressed into an arc concentric with the silhouette. */
function computeHighlight({ normal, x, y, noiseOffset }: Fragment, radius: number, streak: number): number {
  const arc = normal.dot(HALF_VECTOR) - 3.2 * (normal.z - HALF_VECTOR.z) ** 2;
  if (arc < 0.88) return 0;
  const grain = sampleNoise(x / 2.6, y / 2.6);
  const threshold = 0.95 + 0.02 * computeSmoothstep(12, 40, radius) + 0.012 * Math.sin(noiseOffset);
  const distortion = 0.014 * sampleNoise((x * 2.4) / radius + noiseOffset, (y * 2.4) / radius);
  return (
    (0.8 + 0.12 * grain) * computeSmoothstep(-0.008, 0.008, arc + distortion + 0.012 * (streak + grain) - threshold)
  );
}

/** Shades a rounded body whose largest radius is `radius` pixels. */
export function shadeSolid(style: GlossyStyle, radius: number, fragment: Fragment): ShadedFragment {
  const { ramp = STEM_RAMP, toneOffset = 0, gloss = 0 } = style;
  const { normal, u, v, x, y, noiseOffset } = fragment;
  const reflectedLight = 0.4 * computeSmoothstep(0.15, -0.42, normal.dot(LIGHT_DIRECTION));
  const streak = sampleNoise(u * 3 + noiseOffset, v * radius * 0.6);
  const texture = 0.035 * streak + 0.025 * sampleNoise(x / 15 + noiseOffset, y / 15);
  const lighting = 0.26 + 0.52 * computeShade(normal) + 0.3 * fragment.shadow - reflectedLight;
  const tone = quantizeTone(fragment, lighting + texture + toneOffset, 0.35 + 0.45 * gloss);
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
  addLongitudinalStrokes(scene, surface, Math.ceil(radius * 1.7), { ...hatch, kind: "hatch" });
}
