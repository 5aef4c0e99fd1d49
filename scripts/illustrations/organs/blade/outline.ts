import { Vector3 } from "three";
import { createCurve } from "../../geometry/curve";
import { type Frame, transformPoint } from "../../geometry/frame";
import { computeSmoothstep, sampleRange } from "../../geometry/interpolation";
import { sampleNoise } from "../../geometry/noise";
import { type RandomSampler, sampleNoiseOffset } from "../../geometry/random";
import type { BladeStyle, MarginStyle } from "./bladeStyle";
import { parseProfilePoint } from "./profiles";

/** One side of the flat blade; x runs along the midrib and `sign` is the sign of y. */
export type HalfOutline = {
  sign: number;
  toothed: Vector3[];
  smooth: Vector3[];
  lobeTips: Vector3[];
};

type ProfilePoint = {
  point: Vector3;
  isCorner: boolean;
  isLobeTip: boolean;
};

type OutlineSample = {
  point: Vector3;
  frame: Frame;
  distance: number;
  cornerDistance: number;
};

const SAMPLES_PER_UNIT = 1.4;
const SMOOTH_SEGMENT_COUNT = 50;
const SERRATE_PEAK = 0.74;
const DEFAULT_IRREGULARITY = 0.3;
/** Fraction of a tooth's height that lies inside the smooth outline. */
const TOOTH_INSET = 0.4;
/** Distances in midrib lengths over which teeth grow to full height, from the base and from each corner. */
const BASAL_FADE_RANGE = [0.08, 0.34] as const;
const CORNER_FADE_RANGE = [0, 0.08] as const;

function parseProfile(style: BladeStyle, length: number, getRandom: RandomSampler): ProfilePoint[] {
  const lateralScale = length * (style.aspectRatio ? style.aspectRatio / 2 : 1) * getRandom(0.94, 1.06);
  const shear = getRandom(-0.06, 0.06) * lateralScale;
  return style.profile
    .trim()
    .split(/\s+/)
    .map((token) => {
      const { x, y, suffix } = parseProfilePoint(token);
      const point = new Vector3(x * length + y * shear, y * lateralScale, 0);
      return { point, isCorner: suffix.includes("!"), isLobeTip: suffix.includes("*") };
    });
}

/** Samples one spline between each pair of corners, and records the arc length at each lobe tip and the apex. */
function sampleOutline(profile: ProfilePoint[]): { samples: OutlineSample[]; tipDistances: number[] } {
  const samples: OutlineSample[] = [];
  const tipDistances: number[] = [];
  let startIndex = 0;
  let startDistance = 0;
  for (let index = 1; index < profile.length; index++) {
    if (!profile[index].isCorner && index < profile.length - 1) continue;
    const section = profile.slice(startIndex, index + 1);
    const curve = createCurve(section.map(({ point }) => point));
    const tipParameters = curve.nodeParameters.filter((_, node) => section[node].isLobeTip);
    tipDistances.push(...tipParameters.map((t) => startDistance + t * curve.length));
    const sectionSamples = sampleRange(Math.ceil(curve.length * SAMPLES_PER_UNIT), (t) => ({
      point: curve.getPoint(t),
      frame: curve.getFrame(t),
      distance: startDistance + t * curve.length,
      cornerDistance: Math.min(t, 1 - t) * curve.length,
    }));
    samples.push(...sectionSamples);
    startIndex = index;
    startDistance += curve.length;
  }
  return { samples, tipDistances: [...tipDistances, startDistance] };
}

function computeToothShape(type: MarginStyle["type"], fraction: number): number {
  if (type === "crenate") return Math.sin(fraction * Math.PI) ** 0.8;
  if (type === "dentate") return 1 - Math.abs(2 * fraction - 1);
  return fraction < SERRATE_PEAK ? (fraction / SERRATE_PEAK) ** 0.9 : (1 - fraction) / (1 - SERRATE_PEAK);
}

/** Returns the margin displacement at outline fraction `t`, as a fraction of the midrib length. */
function computeToothHeight(margin: MarginStyle, t: number, direction: number, noiseOffset: number): number {
  const phase = t * margin.count + 0.35 * sampleNoise(t * margin.count * 0.3, noiseOffset) + noiseOffset + 1;
  const shape = computeToothShape(margin.type, direction > 0 ? phase % 1 : 1 - (phase % 1));
  const variation = (margin.irregularity ?? DEFAULT_IRREGULARITY) * sampleNoise(Math.floor(phase) * 3.1, noiseOffset);
  return (shape * (1 + variation) - TOOTH_INSET) * margin.depth;
}

function getNearestTipDirection(tipDistances: number[], distance: number): number {
  const offsets = tipDistances.map((tipDistance) => tipDistance - distance);
  return Math.sign(offsets.reduce((nearest, offset) => (Math.abs(offset) < Math.abs(nearest) ? offset : nearest)));
}

export function createHalfOutline(
  style: BladeStyle,
  length: number,
  sign: number,
  getRandom: RandomSampler,
): HalfOutline {
  const { margin } = style;
  const profile = parseProfile(style, length, getRandom);
  const noiseOffset = sampleNoiseOffset(getRandom);
  const { samples, tipDistances } = sampleOutline(profile);
  const perimeter = samples[samples.length - 1].distance;
  const mirrorPoint = ({ x, y }: Vector3): Vector3 => new Vector3(x, y * sign, 0);
  const toothed = samples.map(({ point, frame, distance, cornerDistance }) => {
    const t = distance / perimeter;
    const direction = getNearestTipDirection(tipDistances, distance);
    const envelope =
      computeSmoothstep(...BASAL_FADE_RANGE, distance / length) *
      computeSmoothstep(...CORNER_FADE_RANGE, cornerDistance / length);
    const height = margin ? computeToothHeight(margin, t, direction, noiseOffset) * length * envelope : 0;
    const skew = margin?.type === "serrate" ? height * 0.5 * direction : 0;
    return mirrorPoint(
      transformPoint(point, frame, skew, height + sampleNoise(t * 7, noiseOffset) * point.y * 0.02, 0),
    );
  });
  const step = Math.max(3, Math.floor(samples.length / SMOOTH_SEGMENT_COUNT));
  const smoothSamples = samples.filter(({ cornerDistance }, index) => index % step === 0 || cornerDistance === 0);
  return {
    sign,
    toothed,
    smooth: smoothSamples.map(({ point }) => mirrorPoint(point)),
    lobeTips: profile.filter(({ isLobeTip }) => isLobeTip).map(({ point }) => mirrorPoint(point)),
  };
}
