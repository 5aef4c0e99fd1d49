import { MathUtils } from "three";
import type { Curve } from "../geometry/curve";
import { VIEW_AXIS, movePoint, rotateFrame } from "../geometry/frame";
import { interpolateValues } from "../geometry/interpolation";
import { createRandom } from "../geometry/random";
import type { Scene } from "../rendering/scene";
import { type LeafStyle, addLeaf } from "./leaf";
import { type Stem, type StemOptions, addStem } from "./stem";

type PairedShootOptions = {
  stem: StemOptions;
  leaf: LeafStyle;
  /** Leaf length multipliers, from the base of the stem to its tip. */
  scales: number[];
  /** Degrees between leaf and stem, from the base to the tip. */
  angles: number[];
  /** From the base to the tip; omitted for stalkless leaves. */
  petioleRatios?: number[];
  /** Length of the young leaves in each axil, as a fraction of the subtending leaf; omitted for none. */
  axillaryScale?: number;
};

type LeafPairOptions = LeafStyle & {
  t: number;
  angle: number;
  /** Rotation about the stem in degrees; 0 lies in the picture plane. */
  rotation: number;
  depthOffset?: number;
};

const NODE_ROTATIONS = [8, -22, 30, -12, 36];
const ANGLE_JITTER = 11;
const YOUNG_PAIR = { angle: 24, rotation: 0, depthOffset: 22, petioleRatio: 0 };
const APICAL_PAIR_SCALE = 0.66;

function addLeafPair(scene: Scene, stem: Curve, { t, angle, rotation, ...leaf }: LeafPairOptions): void {
  const origin = stem.getPoint(t);
  const frame = stem.getFrame(t, rotation);
  const getRandom = createRandom(origin, angle);
  const normal = movePoint(VIEW_AXIS, frame.forward, 0.25);
  for (const sign of [1, -1]) {
    const axis = rotateFrame(frame, sign * angle + getRandom(-ANGLE_JITTER, ANGLE_JITTER)).forward;
    const depthOffset = (leaf.depthOffset ?? 0) * (1 + sign / 2);
    addLeaf(scene, { ...leaf, origin, axis, normal, depthOffset, length: leaf.length * getRandom(0.93, 1.07) });
  }
}

/** Adds a stem with opposite leaves at each control point after the first, and a young pair at the apex. */
export function addPairedShoot(scene: Scene, options: PairedShootOptions): Stem {
  const { leaf, scales, angles, petioleRatios = [0], axillaryScale } = options;
  const stem = addStem(scene, options.stem);
  stem.nodeParameters.slice(1).forEach((t, index, parameters) => {
    const pair = {
      ...leaf,
      t,
      length: leaf.length * interpolateValues(scales, t),
      petioleRatio: MathUtils.clamp(interpolateValues(petioleRatios, t), 0, 1),
      angle: interpolateValues(angles, t),
      rotation: NODE_ROTATIONS[(parameters.length - 1 - index) % NODE_ROTATIONS.length],
    };
    addLeafPair(scene, stem, pair);
    const youngScale = index === parameters.length - 1 ? APICAL_PAIR_SCALE : axillaryScale;
    if (youngScale) addLeafPair(scene, stem, { ...pair, ...YOUNG_PAIR, length: pair.length * youngScale });
  });
  return stem;
}
