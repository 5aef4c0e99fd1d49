import { MathUtils, Vector3 } from "three";
import type { Curve } from "../geometry/curve";
import { FULL_TURN, GOLDEN_ANGLE, VIEW_AXIS, createFrame, getElevatedVector, movePoint } from "../geometry/frame";
import { interpolateValues, sampleRange } from "../geometry/interpolation";
import { createRandom } from "../geometry/random";
import type { Scene } from "../rendering/scene";
import type { OrderedAttachment } from "./attachment";
import type { Blade } from "./blade/blade";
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

export type LeafyShoot = {
  stem: Stem;
  blades: Blade[];
  /** One per leaf, for flowers in the axils. */
  attachments: OrderedAttachment[];
};

export type RosetteOptions = {
  origin: Vector3;
  leaf: LeafStyle;
  count: number;
  /** The plant's vertical axis; the default shows the rosette obliquely from above. */
  axis?: Vector3;
  /** Degrees above the ground, from the outermost leaf to the innermost. */
  elevations?: number[];
  /** Leaf length multipliers, from the outermost leaf to the innermost. */
  scales?: number[];
};

const QUARTER_TURN = Math.PI / 2;
const DECUSSATE_OFFSET = 0.6;
const WHORL_TILT = 0.75;
const ROSETTE_AXIS = new Vector3(0, -0.65, 0.76);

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

export function addLeafyShoot(scene: Scene, options: LeafyShootOptions): LeafyShoot {
  const { leaf, scales = [1, 0.9, 0.5] } = options;
  const stem = addStem(scene, options.stem);
  const attachments = arrangeAlongStem(stem, options);
  const normal = movePoint(VIEW_AXIS, stem.getFrame(0.5).forward, 0.3);
  const blades = attachments.map(({ origin, axis, fraction }) =>
    addLeaf(scene, { ...leaf, origin, axis, normal, length: leaf.length * interpolateValues(scales, fraction) }),
  );
  return { stem, blades, attachments };
}

/** Adds leaves in a golden-angle spiral around `origin`, the inner ones in front. */
export function addRosette(scene: Scene, options: RosetteOptions): Blade[] {
  const { leaf, axis = ROSETTE_AXIS, elevations = [4, 14, 38], scales = [1, 0.88, 0.45] } = options;
  const frame = createFrame(axis);
  const normal = movePoint(frame.forward, VIEW_AXIS, 1);
  return sampleRange(options.count - 1, (fraction, index) => {
    const direction = getElevatedVector(frame, 1 + index * GOLDEN_ANGLE, interpolateValues(elevations, fraction));
    // Compressing depth keeps the projection while separating the leaves into non-intersecting layers.
    direction.z *= 0.3;
    const length = leaf.length * interpolateValues(scales, fraction) * direction.length();
    const origin = movePoint(options.origin, VIEW_AXIS, fraction * leaf.length * 0.3);
    return addLeaf(scene, { twist: 24, ...leaf, origin, axis: direction, normal, length });
  });
}
