import { MathUtils } from "three";
import type { Curve } from "../geometry/curve";
import { FULL_TURN, GOLDEN_ANGLE, VIEW_AXIS, createFrame, getElevatedVector, movePoint } from "../geometry/frame";
import { interpolateValues, sampleRange } from "../geometry/interpolation";
import { createRandom } from "../geometry/random";
import type { Scene } from "../rendering/scene";
import type { OrderedAttachment } from "./attachment";
import { type LeafStyle, addLeaf } from "./leaf";
import { type Stem, type StemOptions, addStem } from "./stem";

export type NodeLayout = {
  /** "alternate" and "opposite" lie in the picture plane; "spiral" and "decussate" are their 3D forms. */
  arrangement: "alternate" | "spiral" | "opposite" | "decussate" | "whorled";
  nodeCount: number;
  whorlSize?: number;
  /** Stem fractions of the first and last node. */
  range?: [number, number];
  /** Degrees from the stem, from the first node to the last. */
  angles?: number[];
  /** Rotation about the stem in degrees; 180 starts an alternate arrangement on the other side. */
  rotation?: number;
};

export type LeafyShootOptions = NodeLayout & {
  stem: StemOptions;
  leaf: LeafStyle;
  /** Leaf length multipliers, from the first node to the last. */
  scales?: number[];
};

const QUARTER_TURN = Math.PI / 2;
const DECUSSATE_OFFSET = 0.6;
const WHORL_TILT = 0.75;

function listAzimuths({ arrangement, whorlSize = 6 }: NodeLayout, nodeIndex: number): number[] {
  switch (arrangement) {
    case "alternate":
      return [QUARTER_TURN + nodeIndex * Math.PI];
    case "spiral":
      return [QUARTER_TURN + nodeIndex * GOLDEN_ANGLE];
    case "opposite":
      return [QUARTER_TURN, -QUARTER_TURN];
    case "decussate":
      return [QUARTER_TURN, -QUARTER_TURN].map((azimuth) => azimuth + (nodeIndex % 2 ? 1 : -0.5) * DECUSSATE_OFFSET);
    case "whorled":
      return Array.from({ length: whorlSize }, (_, index) => ((index + 0.5) / whorlSize) * FULL_TURN);
  }
}

/** Returns attachment points along `stem` without drawing anything. */
export function arrangeAlongStem(stem: Curve, layout: NodeLayout): OrderedAttachment[] {
  const { range = [0.15, 0.95], angles = [65, 40], rotation = 0 } = layout;
  return sampleRange(layout.nodeCount - 1, (fraction, nodeIndex) => {
    const t = MathUtils.lerp(...range, fraction);
    const origin = stem.getPoint(t);
    const getRandom = createRandom(origin);
    // A whorl is tilted towards the viewer, because it is otherwise seen edge-on.
    const tilt = layout.arrangement === "whorled" ? WHORL_TILT : 0;
    const frame = createFrame(movePoint(stem.getFrame(t).forward, VIEW_AXIS, tilt));
    return listAzimuths(layout, nodeIndex).map((azimuth) => {
      const elevation = 90 - interpolateValues(angles, fraction) + getRandom(-6, 6);
      const axis = getElevatedVector(frame, azimuth + MathUtils.degToRad(rotation) + getRandom(-0.12, 0.12), elevation);
      return { origin, axis, fraction };
    });
  }).flat();
}

/** Adds a stem with simple leaves at evenly spaced nodes. */
export function addLeafyShoot(scene: Scene, options: LeafyShootOptions): Stem {
  const { leaf, scales = [1, 0.9, 0.5] } = options;
  const stem = addStem(scene, options.stem);
  const normal = movePoint(VIEW_AXIS, stem.getFrame(0.5).forward, 0.3);
  for (const { origin, axis, fraction } of arrangeAlongStem(stem, options)) {
    addLeaf(scene, { ...leaf, origin, axis, normal, length: leaf.length * interpolateValues(scales, fraction) });
  }
  return stem;
}
