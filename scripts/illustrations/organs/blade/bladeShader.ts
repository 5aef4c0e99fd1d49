import { type Color, MathUtils, type Vector3 } from "three";
import { computeSmoothstep } from "../../geometry/interpolation";
import { sampleCellNoise, sampleNoise } from "../../geometry/noise";
import type { RandomSampler } from "../../geometry/random";
import type { ScalarField } from "../../geometry/scalarField";
import { parseColor } from "../../rendering/color";
import { computeShade, quantizeTone } from "../../rendering/lighting";
import type { Fragment, ShadedFragment } from "../../rendering/scene";
import { type FlatBlade, type TaperedLine, createDistanceField } from "./flatBlade";

export type BladeMaterial = {
  blade: FlatBlade;
  veinDistance: ScalarField;
  veinColor: Color;
  marginColor?: Color;
  spots: { x: number; y: number; radius: number; color: Color }[];
};

/** Texture values at one point of the flat blade. */
type Texel = {
  x: number;
  y: number;
  veinDistance: number;
  cellDistance: number;
  cellVeinWeight: number;
};

const DEFAULT_VEIN_COLOR = "#d3d996";
const DEFAULT_VEIN_OPACITY = 0.8;
const DEFAULT_MARGIN_OPACITY = 0.5;
const DEFAULT_RELIEF = 0.55;
const DEFAULT_CELL_RELIEF = 0.055;
const DEFAULT_CELL_VEIN_WIDTH = 1.4;
const VEIN_GRADIENT_STEP = 1.5;
const CELL_GRADIENT_STEP = 0.7;
/** Terms of the tone; `shadeRolloff` is quadratic in shade, and `baseToTip` darkens the base of the blade. */
const TONE = { base: 0.13, shade: 0.78, shadeRolloff: 0.22, shadow: 0.36, baseToTip: 0.1, undersideLightening: 0.1 };
/** Tone added beside the main veins, its decay distance in pixels, and tone added on tertiary veins. */
const OCCLUSION = { vein: 0.14, veinDistance: 4, cell: 0.09 };
/** Veins are sunken on the upper face and raised on the underside. */
const BUMP = { frontStrength: -0.9, backStrength: 0.6, veinRangeRatio: 0.42, cellGain: 2.4, cellDecay: 3 };
/** The shade values between which gloss fades in. */
const GLOSS_SHADE_RANGE = [0.26, 0.08] as const;
/** Below this tone, tertiary veins are drawn dark instead of pale, so that they stay visible. */
const DARK_CELL_VEIN_TONE = 0.36;

export function createBladeMaterial(blade: FlatBlade, veins: TaperedLine[], getRandom: RandomSampler): BladeMaterial {
  const { spots, veinColor = DEFAULT_VEIN_COLOR, marginColor } = blade.style;
  return {
    blade,
    veinDistance: createDistanceField(blade.bounds, veins, blade.distanceRange),
    veinColor: parseColor(veinColor),
    marginColor: marginColor ? parseColor(marginColor) : undefined,
    spots: spots
      ? Array.from({ length: spots.count }, () => ({
          x: getRandom(-0.15, 0.8) * blade.length,
          y: getRandom(-0.8, 0.8) * blade.halfWidth,
          radius: spots.radius * getRandom(0.55, 1.15) ** 2,
          color: parseColor(spots.color),
        }))
      : [],
  };
}

/** Distance to the nearest tertiary vein, in cell sizes; cells are aligned with the secondary veins. */
function sampleCellDistance({ style, noiseOffset }: FlatBlade, x: number, y: number): number {
  if (!style.cellSize) return 1;
  const along = ((x + Math.abs(y)) * Math.SQRT1_2 + Math.sin(x / 4) * Math.sin(y / 5)) / style.cellSize;
  const across = ((x - Math.abs(y)) * Math.SQRT1_2) / style.cellSize;
  return sampleCellNoise(along + Math.sign(y) * noiseOffset, across / (style.venation === "net" ? 0.7 : 1.5));
}

function sampleTexel({ blade, veinDistance }: BladeMaterial, { u, v }: Fragment): Texel {
  const x = MathUtils.lerp(blade.bounds.min.x, blade.bounds.max.x, u);
  const y = MathUtils.lerp(blade.bounds.min.y, blade.bounds.max.y, v);
  const { cellSize, cellVeinWidth = DEFAULT_CELL_VEIN_WIDTH } = blade.style;
  const cellDistance = sampleCellDistance(blade, x, y);
  const cellVeinWeight = cellSize ? computeSmoothstep(cellVeinWidth, 0.1, cellDistance * cellSize) : 0;
  return { x, y, veinDistance: veinDistance.getValue(x, y), cellDistance, cellVeinWeight };
}

/** Bump-maps the normal: the surface rises exponentially away from each vein. */
function computeBumpNormal({ blade, veinDistance }: BladeMaterial, fragment: Fragment, texel: Texel): Vector3 {
  const { relief = DEFAULT_RELIEF, cellRelief = DEFAULT_CELL_RELIEF } = blade.style;
  const { x, y, cellDistance } = texel;
  const step = VEIN_GRADIENT_STEP;
  const veinSlope =
    Math.exp(-Math.max(0, texel.veinDistance) / (blade.distanceRange * BUMP.veinRangeRatio)) / (2 * step);
  const cellSlope = (BUMP.cellGain * cellRelief * Math.exp(-BUMP.cellDecay * cellDistance)) / CELL_GRADIENT_STEP;
  const gradientX =
    veinSlope * (veinDistance.getValue(x + step, y) - veinDistance.getValue(x - step, y)) +
    cellSlope * (sampleCellDistance(blade, x + CELL_GRADIENT_STEP, y) - cellDistance);
  const gradientY =
    veinSlope * (veinDistance.getValue(x, y + step) - veinDistance.getValue(x, y - step)) +
    cellSlope * (sampleCellDistance(blade, x, y + CELL_GRADIENT_STEP) - cellDistance);
  const faceStrength = fragment.isBackFace ? BUMP.backStrength : BUMP.frontStrength;
  const strength = faceStrength * relief * (1 + 0.5 * sampleNoise(x / 45 + blade.noiseOffset, y / 45));
  return fragment.normal
    .clone()
    .addScaledVector(fragment.tangentU, strength * gradientX)
    .addScaledVector(fragment.tangentV, strength * gradientY)
    .normalize();
}

function computeTone({ style, length }: FlatBlade, fragment: Fragment, texel: Texel, shade: number): number {
  const { toneOffset = 0, relief = DEFAULT_RELIEF, gloss = 0 } = style;
  const lighting = TONE.base + TONE.shade * shade - TONE.shadeRolloff * shade * shade + TONE.shadow * fragment.shadow;
  const veinOcclusion = OCCLUSION.vein * relief * Math.exp(-Math.max(0, texel.veinDistance) / OCCLUSION.veinDistance);
  const cellOcclusion = style.cellVeinOpacity ? 0 : OCCLUSION.cell * texel.cellVeinWeight;
  const lightening = fragment.isBackFace
    ? TONE.undersideLightening + Math.max(0, toneOffset)
    : gloss * computeSmoothstep(...GLOSS_SHADE_RANGE, shade);
  const fraction = MathUtils.clamp(texel.x / length, 0, 1);
  const tone = lighting + toneOffset + veinOcclusion + cellOcclusion + TONE.baseToTip * (0.5 - fraction) - lightening;
  if (style.venation !== "parallel") return quantizeTone(fragment, tone);
  // The noise is stretched along parallel veins, because isotropic noise resembles leaf spots.
  const y = (texel.y * 1.7) / (0.25 + Math.sin(fraction * Math.PI));
  return quantizeTone({ x: texel.x * 0.16, y, noiseOffset: fragment.noiseOffset }, tone);
}

function computeBaseColor(blade: FlatBlade, fragment: Fragment, texel: Texel, shade: number, tone: number): Color {
  const { ramp, backRamp, secondaryRamp, baseTint } = blade.style;
  if (fragment.isBackFace && backRamp) return backRamp(tone);
  const color = ramp(tone);
  const fraction = texel.x / blade.length;
  if (secondaryRamp) {
    const noise = sampleNoise(fraction * 1.5 + blade.noiseOffset, (texel.y / blade.length) * 2);
    color.lerp(secondaryRamp(tone), computeSmoothstep(-0.8, 0.8, noise + (0.35 - shade) * 1.4));
  }
  if (baseTint) color.lerp(baseTint.ramp(tone), computeSmoothstep(baseTint.extent, baseTint.extent / 3, fraction));
  return color;
}

function applyMarginColor(color: Color, { blade, marginColor }: BladeMaterial, { x, y }: Texel): void {
  if (!marginColor) return;
  const proximity = computeSmoothstep(blade.distanceRange * 0.7, 0, blade.marginDistance.getValue(x, y));
  if (!proximity) return;
  const noise = sampleNoise((x / blade.length) * 2.5, (y / blade.length) * 2.5 + blade.noiseOffset);
  const opacity = blade.style.marginOpacity ?? DEFAULT_MARGIN_OPACITY;
  color.lerp(marginColor, opacity * proximity * proximity * MathUtils.clamp(0.55 + 0.7 * noise, 0, 1));
}

function applySpots(color: Color, { spots }: BladeMaterial, { x, y, veinDistance }: Texel, tone: number): void {
  for (const spot of spots) {
    if (Math.abs(x - spot.x) > spot.radius * 3 || Math.abs(y - spot.y) > spot.radius * 2) continue;
    const noise = 0.3 * sampleNoise(x / 16, y / 13) + 0.1 * sampleNoise(x / 3, y / 3);
    const distance = Math.hypot((x - spot.x) / 1.3, y - spot.y) / spot.radius + noise;
    const coverage = computeSmoothstep(1.2, 0.65, distance) * computeSmoothstep(-1.5, 2, veinDistance);
    color.lerp(spot.color, (0.5 + 0.45 * tone) * coverage);
  }
}

export function shadeBlade(material: BladeMaterial, fragment: Fragment): ShadedFragment {
  const { blade, veinColor } = material;
  const { ramp, veinOpacity = DEFAULT_VEIN_OPACITY, cellVeinOpacity } = blade.style;
  const texel = sampleTexel(material, fragment);
  const shade = computeShade(computeBumpNormal(material, fragment, texel));
  const tone = computeTone(blade, fragment, texel, shade);
  const color = computeBaseColor(blade, fragment, texel, shade, tone);
  applyMarginColor(color, material, texel);
  color.lerp(veinColor, veinOpacity * computeSmoothstep(0.7, -0.5, texel.veinDistance) * (1 - 0.6 * fragment.shadow));
  if (cellVeinOpacity) {
    color.lerp(tone < DARK_CELL_VEIN_TONE ? ramp(0.6) : veinColor, cellVeinOpacity * texel.cellVeinWeight);
  }
  if (!fragment.isBackFace) applySpots(color, material, texel, tone);
  return { color, tone };
}
