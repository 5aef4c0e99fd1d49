import { MathUtils } from "three";
import type { PathInput } from "../geometry/curve";
import { type Frame, VIEW_AXIS, createFrame, rotateFrame, transformPoint } from "../geometry/frame";
import { interpolateValues } from "../geometry/interpolation";
import { createRandom } from "../geometry/random";
import type { Scene } from "../rendering/scene";
import type { BladeStyle } from "./blade/bladeStyle";
import { type LeafOptions, type LeafStyle, addLeaf } from "./leaf";
import { type Stem, type StemStyle, addStem } from "./stem";

type CompoundLeafOptions = {
  /** From the base of the petiole to the base of the terminal leaflet. */
  path: PathInput;
  stalk: StemStyle & { radii: number[] };
  /** Degrees by which the leaf's plane turns about its stalk; the underside shows beyond 90. */
  roll?: number;
};

type PinnateLeafOptions = CompoundLeafOptions & {
  leaflet: LeafStyle;
  pairCount: number;
  /** Stalk fractions of the lowest and highest pair. */
  range?: [number, number];
  /** Degrees from the stalk, from the lowest pair to the highest. */
  angles?: number[];
  /** Leaflet length multipliers, from the lowest pair to the highest. */
  scales?: number[];
  /** Length multiplier of the terminal leaflet; 0 omits it. */
  terminalScale?: number;
};

type PalmateLeafOptions = CompoundLeafOptions & {
  leaflet: LeafStyle;
  leafletCount: number;
  /** Degrees between the central and the outermost leaflet. */
  spread: number;
  /** Length multipliers from the central leaflet outwards. */
  scales?: number[];
  /** Leaflet stalk ratios from the central leaflet outwards. */
  petioleRatios?: number[];
};

type DividedLeafOptions = CompoundLeafOptions & {
  /** The ultimate segment. A pinnatifid profile adds one more order of division cheaply. */
  segment: BladeStyle;
  /** Branches shorter than this many pixels are drawn as one segment. */
  segmentLength: number;
  /** Maximum pairs at each order of division: [6, 4] is 2-pinnate. */
  pairCounts: number[];
  /** Fraction of the stalk below the first pair. */
  petioleFraction: number;
  /** Lengths of the primary branches as fractions of the stalk, from the lowest pair to the highest. */
  branchRatios: number[];
  /** Degrees between a branch and its parent. */
  angle?: number;
};

const SUBDIVISION = { petioleFraction: 0.26, branchRatios: [0.36, 0.28, 0.17] };
const LEAFLET_DEPTH_STEP = 0.14;

/** The frame at stalk fraction `t`, turned by `degrees` within the leaf's plane. */
function getBranchFrame(stalk: Stem, t: number, degrees: number, roll: number = 0): Frame {
  const jitter = createRandom(stalk.getPoint(t), degrees)(-5, 5);
  return rotateFrame(createFrame(stalk.getFrame(t).forward, VIEW_AXIS, roll), degrees + jitter);
}

function addLeaflet(
  scene: Scene,
  stalk: Stem,
  t: number,
  frame: Frame,
  leaflet: Omit<LeafOptions, "origin" | "axis">,
): void {
  addLeaf(scene, { ...leaflet, origin: stalk.getPoint(t), axis: frame.forward, normal: frame.normal });
}

/** Adds paired leaflets along a stalk, and returns the stalk. */
export function addPinnateLeaf(scene: Scene, options: PinnateLeafOptions): Stem {
  const {
    leaflet,
    pairCount,
    roll,
    range = [0.38, 0.86],
    angles = [70, 56],
    scales = [0.8, 0.97],
    terminalScale = 1.08,
  } = options;
  const stalk = addStem(scene, { ...options.stalk, path: options.path });
  for (let index = 0; index < pairCount; index++) {
    const fraction = pairCount > 1 ? index / (pairCount - 1) : 1;
    const t = MathUtils.lerp(...range, fraction);
    const length = leaflet.length * interpolateValues(scales, fraction);
    const depthOffset = -((pairCount - 1 - index) % 2) * length * LEAFLET_DEPTH_STEP;
    for (const sign of [1, -1]) {
      const frame = getBranchFrame(stalk, t, sign * interpolateValues(angles, fraction), roll);
      addLeaflet(scene, stalk, t, frame, { ...leaflet, length, depthOffset });
    }
  }
  const terminal = {
    ...leaflet,
    length: leaflet.length * terminalScale,
    depthOffset: -leaflet.length * LEAFLET_DEPTH_STEP,
  };
  if (terminalScale > 0) addLeaflet(scene, stalk, 0.995, getBranchFrame(stalk, 1, 0, roll), terminal);
  return stalk;
}

/** Adds leaflets that radiate from the tip of a stalk, and returns the stalk. */
export function addPalmateLeaf(scene: Scene, options: PalmateLeafOptions): Stem {
  const { leaflet, leafletCount, spread, roll, scales = [1, 0.86, 0.64], petioleRatios = [0.04] } = options;
  const stalk = addStem(scene, { ...options.stalk, path: options.path });
  const pairCount = (leafletCount - 1) / 2;
  for (let index = -pairCount; index <= pairCount; index++) {
    const fraction = Math.abs(index) / pairCount;
    addLeaflet(scene, stalk, 0.995, getBranchFrame(stalk, 1, (spread * index) / pairCount, roll), {
      ...leaflet,
      length: leaflet.length * interpolateValues(scales, fraction),
      petioleRatio: interpolateValues(petioleRatios, fraction),
      depthOffset: (0.5 - Math.abs(index)) * leaflet.length * LEAFLET_DEPTH_STEP,
    });
  }
  return stalk;
}

function addSegment(scene: Scene, stalk: Stem, t: number, frame: Frame, length: number, blade: BladeStyle): void {
  const depthOffset = createRandom(stalk.getPoint(t), frame.forward)(-8, 4);
  addLeaflet(scene, stalk, t, frame, { blade, length, depthOffset, droop: 0.04, twist: 26 });
}

function addDivision(
  scene: Scene,
  stalk: Stem,
  t: number,
  frame: Frame,
  length: number,
  options: DividedLeafOptions,
): void {
  const { segment, segmentLength } = options;
  const pairCounts = options.pairCounts.slice(1);
  if (pairCounts.length === 0 || length <= segmentLength) {
    addSegment(scene, stalk, t, frame, Math.max(length, segmentLength * 0.5), segment);
    return;
  }
  const origin = stalk.getPoint(t);
  const getRandom = createRandom(origin, frame.forward);
  const stalkLength = length - segmentLength * 0.6;
  const depth = stalkLength * getRandom(-0.2, 0.2);
  const middle = transformPoint(origin, frame, stalkLength / 2, 0, depth * 0.7);
  const tip = transformPoint(
    origin,
    frame,
    stalkLength,
    stalkLength * (frame.side.y * 0.04 + getRandom(-0.04, 0.04)),
    depth,
  );
  const radii = [Math.max(1, stalk.getRadius(t) * 0.6), 0.8];
  const branchStalk = { ramp: options.stalk.ramp, toneOffset: 0.1, radii };
  addDividedLeaf(scene, { ...options, ...SUBDIVISION, pairCounts, path: [origin, middle, tip], stalk: branchStalk });
}

/** Adds a 2- to 4-pinnate leaf by recursive branching, and returns its stalk. */
export function addDividedLeaf(scene: Scene, options: DividedLeafOptions): Stem {
  const { segmentLength, petioleFraction, branchRatios, roll, angle = 58 } = options;
  const stalk = addStem(scene, { ...options.stalk, path: options.path });
  const availablePairCount = Math.ceil((stalk.length * (1 - petioleFraction)) / (segmentLength * 0.42));
  const pairCount = Math.min(options.pairCounts[0], availablePairCount);
  // A leaf that narrows towards its tip has closer pairs there.
  const spacingExponent = branchRatios[0] > 2 * branchRatios[branchRatios.length - 1] ? 1.4 : 1;
  for (let index = 0; index < pairCount; index++) {
    const t = MathUtils.lerp(1, petioleFraction, (1 - index / pairCount) ** spacingExponent);
    const fraction = index / Math.max(pairCount - 1, 1);
    for (const sign of [1, -1]) {
      const frame = getBranchFrame(stalk, t, sign * angle * MathUtils.lerp(1.1, 0.85, fraction), roll);
      addDivision(scene, stalk, t, frame, stalk.length * interpolateValues(branchRatios, fraction), options);
    }
  }
  addSegment(scene, stalk, 0.99, getBranchFrame(stalk, 1, 0, roll), segmentLength * 0.7, options.segment);
  return stalk;
}
