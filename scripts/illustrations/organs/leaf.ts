import type { Vector3 } from "three";
import { VIEW_AXIS, createFrame, movePoint, rotateFrame, transformPoint } from "../geometry/frame";
import { createRandom } from "../geometry/random";
import type { Scene } from "../rendering/scene";
import type { Attachment } from "./attachment";
import { type Blade, type BladeOptions, addBlade } from "./blade/blade";
import type { BladeStyle } from "./blade/bladeStyle";
import { type StemStyle, addStem } from "./stem";

export type LeafStyle = {
  blade: BladeStyle;
  /** Length of the blade in pixels. */
  length: number;
  /** Petiole length as a fraction of `length`; omitted for a stalkless leaf. */
  petioleRatio?: number;
  petiole?: StemStyle & { radii?: number[] };
  /** Downward bend of the tip as a fraction of `length`. */
  droop?: number;
  /** Largest random roll in degrees; ignored when `roll` is given. */
  twist?: number;
};

export type LeafOptions = LeafStyle & Attachment & Pick<BladeOptions, "normal" | "roll" | "depthOffset">;

const PETIOLE_RADIUS_RATIOS = [0.016, 0.011, 0.009];
const MINIMUM_PETIOLE_RADIUS = 0.8;

function addPetiole(scene: Scene, { origin, length, petiole }: LeafOptions, middle: Vector3, blade: Blade): void {
  const radii = PETIOLE_RADIUS_RATIOS.map((ratio) => Math.max(MINIMUM_PETIOLE_RADIUS, ratio * length));
  const end = blade.getPoint(0.02);
  addStem(scene, { radii, ...petiole, path: [origin, middle.setZ((origin.z + end.z) / 2), end] });
}

/** Adds a simple leaf that grows from `origin` along `axis`, with a random curve and twist. */
export function addLeaf(scene: Scene, options: LeafOptions): Blade {
  const { origin, axis, length, depthOffset, petioleRatio = 0, droop = 0.12, twist = 36 } = options;
  const getRandom = createRandom(origin, axis, length);
  const frame = createFrame(axis, options.normal);
  const bend = frame.side.y * droop + getRandom(-0.06, 0.06);
  const petioleLength = length * petioleRatio;
  const base = movePoint(origin, frame.forward, petioleLength);
  const middle = transformPoint(base, frame, length * 0.5, 0, length * 0.05);
  const tip = transformPoint(base, frame, length * 0.97, bend * length, length * getRandom(-0.12, 0.04));
  const roll = options.roll ?? [getRandom(-twist, twist) * 0.4, getRandom(-twist, twist)];
  const blade = addBlade(scene, {
    ...options.blade,
    midrib: [base, middle, tip],
    normal: frame.normal,
    roll,
    depthOffset,
  });
  if (petioleLength > 0) {
    addPetiole(scene, options, transformPoint(origin, frame, petioleLength / 2, -bend * petioleLength * 0.3, 0), blade);
  }
  return blade;
}

/** Adds `count` leaves around one node, in a plane tilted towards the viewer. Shorter leaves are more upright. */
export function addLeafWhorl(scene: Scene, { origin, axis }: Attachment, leaf: LeafStyle, count: number): Blade[] {
  const getRandom = createRandom(origin);
  const normal = movePoint(axis, VIEW_AXIS, getRandom(1.1, 1.6)).normalize();
  const frame = createFrame(axis.clone().projectOnPlane(normal), normal);
  const slope = 0.1 + (40 / leaf.length) ** 2;
  return Array.from({ length: count }, (_, index) => {
    const radial = rotateFrame(frame, ((index + 0.5) * 360) / count + getRandom(-8, 8)).forward;
    const length = leaf.length * getRandom(0.88, 1.05);
    return addLeaf(scene, { ...leaf, origin, normal, length, axis: movePoint(radial, axis, slope) });
  });
}
