import { MathUtils, Vector3 } from "three";
import { type Curve, createCurve, getPolylineTangent } from "../../geometry/curve";
import { offsetPoint } from "../../geometry/frame";
import { interpolateValues, sampleRange } from "../../geometry/interpolation";
import { sampleNoise } from "../../geometry/noise";
import type { RandomSampler } from "../../geometry/random";
import { computeSegmentDistance } from "../../geometry/scalarField";
import type { FlatBlade, TaperedLine } from "./flatBlade";
import type { HalfOutline } from "./outline";

export type Venation = {
  /** The first vein is the midrib. */
  veins: TaperedLine[];
  hatches: Vector3[][];
};

/** The midrib or the main vein of a lobe. */
type Rib = {
  curve: Curve;
  controlPoints: Vector3[];
  width: number;
};

type RibSide = {
  blade: FlatBlade;
  rib: Rib;
  otherRibs: Rib[];
  sign: number;
};

const MIDRIB_WIDTH_RATIO = 0.017;
const DEFAULT_LOBE_VEIN_ANGLE = 45;
const BRANCH_ANGLES = [72, 56, 48, 42, 34];
const LOBED_BRANCH_ANGLES = [50, 44, 38];
const TRACE_STEP_RATIO = 0.014;
const MAXIMUM_TRACE_STEPS = 70;
/** A secondary vein starts closer to its rib by `initialReduction`, then bends towards the tip at each step. */
const DIVERGENCE = { initialReduction: 0.55, decaySteps: 1.6, reductionPerStep: 0.0105 };
/** Secondary veins start along this `extent` of a rib; an `exponent` above 1 crowds them at its base. */
const SECONDARY_SPACING = { exponent: 1.12, extent: 0.84, netOffset: 0.04 };
const NET_INSET_RATIO = 0.062;
const BORDER_INSET_RATIO = 0.045;
const BORDER_SEGMENT_COUNT = 160;
/** Fractions of the parent vein's width. */
const VEIN_WIDTH_RATIOS = {
  palmateRib: 0.85,
  pinnateRib: 0.6,
  border: 0.4,
  secondary: 0.32,
  loop: 0.18,
  parallel: 0.08,
};
const HATCH_SPACING = 3.3;
const MINIMUM_HATCHED_LENGTH = 45;

function createRib(controlPoints: Vector3[], width: number): Rib {
  return { curve: createCurve(controlPoints), controlPoints, width };
}

function createLobeRib({ style, length }: FlatBlade, tip: Vector3, midribWidth: number): Rib {
  const isPalmate = style.venation === "palmate";
  const slope = Math.tan(MathUtils.degToRad(style.lobeVeinAngle ?? DEFAULT_LOBE_VEIN_ANGLE));
  const start = new Vector3(isPalmate ? 0 : Math.max(length * 0.02, tip.x - Math.abs(tip.y) / slope), 0, 0);
  const middle = offsetPoint(start.clone().lerp(tip, 0.5), Math.abs(tip.y) * (isPalmate ? 0.02 : 0.07), 0);
  return createRib(
    [start, middle, start.clone().lerp(tip, 0.97)],
    midribWidth * (isPalmate ? VEIN_WIDTH_RATIOS.palmateRib : VEIN_WIDTH_RATIOS.pinnateRib),
  );
}

function getRibDistance({ controlPoints: [start, middle, end] }: Rib, { x, y }: Vector3): number {
  return Math.min(computeSegmentDistance(x, y, start, middle), computeSegmentDistance(x, y, middle, end));
}

/** A secondary vein stays `inset` pixels inside the margin and nearer to its own rib than to any other. */
function isInsideRibRegion({ blade, rib, otherRibs }: RibSide, point: Vector3, inset: number): boolean {
  if (!blade.mask.getValue(point.x, point.y) || blade.marginDistance.getValue(point.x, point.y) < inset) return false;
  return otherRibs.every((other) => getRibDistance(other, point) >= getRibDistance(rib, point));
}

function traceSecondaryVein(side: RibSide, t: number, inset: number): Vector3[] {
  const { length, noiseOffset, style } = side.blade;
  const { forward } = side.rib.curve.getFrame(t);
  const isLobed = side.otherRibs.length > 0 && style.venation !== "net";
  const branchAngle = interpolateValues(isLobed ? LOBED_BRANCH_ANGLES : BRANCH_ANGLES, t);
  const stepLength = length * TRACE_STEP_RATIO;
  const points = [side.rib.curve.getPoint(t)];
  for (let step = 0; step < MAXIMUM_TRACE_STEPS; step++) {
    const point = points[step];
    if (step > 2 && !isInsideRibRegion(side, point, inset)) break;
    const { initialReduction, decaySteps, reductionPerStep } = DIVERGENCE;
    const divergence = (1 - initialReduction * Math.exp(-step / decaySteps)) * (1 - step * reductionPerStep);
    const jitter = 5 * sampleNoise((point.x / length) * 6 + noiseOffset, (point.y / length) * 6);
    const angle = Math.atan2(forward.y, forward.x) + side.sign * MathUtils.degToRad(branchAngle * divergence + jitter);
    points.push(offsetPoint(point, Math.cos(angle) * stepLength, Math.sin(angle) * stepLength));
  }
  return points;
}

/** Joins the ends of adjacent secondary veins (brochidodromous venation). */
function createMarginalLoops({ rib, sign }: RibSide, secondaries: TaperedLine[]): TaperedLine[] {
  const ends = [...secondaries.map(({ points }) => points[points.length - 1]), rib.curve.getPoint(0.96)];
  return ends.slice(1).map((end, index) => {
    const chord = end
      .clone()
      .sub(ends[index])
      .multiplyScalar(0.14 * sign);
    const apex = offsetPoint(end.clone().lerp(ends[index], 0.5), -chord.y, chord.x);
    return {
      points: sampleRange(10, createCurve([ends[index], apex, end]).getPoint),
      width: rib.width * VEIN_WIDTH_RATIOS.loop,
    };
  });
}

/** Distance in pixels from the margin at which the secondary vein at rib fraction `t` ends. */
function computeVeinInset({ style, length, distanceRange }: FlatBlade, t: number): number {
  const maximumInset = distanceRange - 1;
  if (style.venation === "bordered") return Math.min(length * BORDER_INSET_RATIO, maximumInset);
  return style.venation === "net" ? Math.min(length * NET_INSET_RATIO, maximumInset) * (1 - t / 2) : 0;
}

/** Offsets the whole of `half` inwards, basal lobe included, and drops the points that cross the midrib. */
function createBorderVein(blade: FlatBlade, { smooth, sign }: HalfOutline, midribWidth: number): TaperedLine {
  const distance = sign * computeVeinInset(blade, 0);
  const insetPoints = smooth.map((point, index) => {
    const tangent = getPolylineTangent(smooth, index);
    return offsetPoint(point, tangent.y * distance, -tangent.x * distance);
  });
  const curve = createCurve(insetPoints.filter(({ y }) => y * sign > 0));
  return {
    points: sampleRange(BORDER_SEGMENT_COUNT, curve.getPoint),
    width: midribWidth * VEIN_WIDTH_RATIOS.border,
    taper: 0,
  };
}

function createBranchedVenation(side: RibSide, getRandom: RandomSampler): Venation {
  const { style, length } = side.blade;
  const count = Math.round((style.veinCount * side.rib.curve.length) / length);
  const width = side.rib.width * VEIN_WIDTH_RATIOS.secondary;
  const taper = style.venation === "bordered" ? 0 : undefined;
  const { exponent, extent, netOffset } = SECONDARY_SPACING;
  const secondaries = Array.from({ length: count }, (_, index) => {
    const t =
      ((index + getRandom(0.1, 0.55)) / count) ** exponent * extent + (style.venation === "net" ? netOffset : 0);
    return { points: traceSecondaryVein(side, t, computeVeinInset(side.blade, t)), width, taper };
  }).filter(({ points }) => points.length > 4);
  const hatchCount = length < MINIMUM_HATCHED_LENGTH ? 0 : Math.ceil(side.rib.curve.length / HATCH_SPACING);
  return {
    veins: style.venation === "net" ? [...secondaries, ...createMarginalLoops(side, secondaries)] : secondaries,
    hatches: sampleRange(hatchCount, (t) => traceSecondaryVein(side, t, 0)),
  };
}

function createLongitudinalLine(blade: FlatBlade, half: HalfOutline, fraction: number): Vector3[] {
  if (blade.style.venation === "parallel") return half.smooth.map(({ x, y }) => new Vector3(x, y * fraction, 0));
  const endX = blade.length * (1 - 0.25 * fraction ** 2);
  const endY = half.sign * fraction * blade.halfWidth * 1.4;
  return sampleRange(16, (t) => new Vector3(t * endX, t ** 1.2 * endY, 0));
}

function createLongitudinalVenation(
  blade: FlatBlade,
  half: HalfOutline,
  width: number,
  getRandom: RandomSampler,
): Venation {
  const { veinCount } = blade.style;
  const fractions = Array.from(
    { length: veinCount },
    (_, index) => (index + getRandom(0.85, 1.15)) / (veinCount + 0.8),
  );
  const hatchCount = Math.ceil(blade.halfWidth / HATCH_SPACING);
  return {
    veins: fractions.map((fraction) => ({ points: createLongitudinalLine(blade, half, fraction), width })),
    hatches: sampleRange(hatchCount, (fraction) => createLongitudinalLine(blade, half, fraction)),
  };
}

function listRibSides(blade: FlatBlade, ribs: Rib[]): RibSide[] {
  return ribs.flatMap((rib) => {
    const otherRibs = ribs.filter((other) => other !== rib);
    return [1, -1].map((sign) => ({ blade, rib, otherRibs, sign }));
  });
}

export function createVenation(blade: FlatBlade, getRandom: RandomSampler): Venation {
  const { style, length, halves } = blade;
  const midribWidth = style.midribWidth ?? length * MIDRIB_WIDTH_RATIO;
  const midribPoints = sampleRange(2, (t) => new Vector3(t * length * 0.99, 0, 0));
  const lobeRibs = halves.flatMap(({ lobeTips }) => lobeTips.map((tip) => createLobeRib(blade, tip, midribWidth)));
  const ribs = [createRib(midribPoints, midribWidth), ...lobeRibs];
  const parts =
    style.venation === "parallel" || style.venation === "radial"
      ? halves.map((half) =>
          createLongitudinalVenation(blade, half, midribWidth * VEIN_WIDTH_RATIOS.parallel, getRandom),
        )
      : listRibSides(blade, ribs).map((side) => createBranchedVenation(side, getRandom));
  const ribLines = ribs.map(({ curve, width }) => ({
    points: sampleRange(Math.ceil(length / 6) + 2, curve.getPoint),
    width,
  }));
  const borders = style.venation === "bordered" ? halves.map((half) => createBorderVein(blade, half, midribWidth)) : [];
  return {
    veins: [...ribLines, ...borders, ...parts.flatMap(({ veins }) => veins)],
    hatches: parts.flatMap(({ hatches }) => hatches),
  };
}
