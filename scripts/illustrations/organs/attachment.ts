import type { Vector3 } from "three";
import type { Curve } from "../geometry/curve";
import { VIEW_AXIS, movePoint, offsetPoint } from "../geometry/frame";
import type { Scene } from "../rendering/scene";
import { type Stem, type StemOptions, addStem } from "./stem";

/** Where an organ starts and the direction in which it points; spread it into the organ's options. */
export type Attachment = {
  origin: Vector3;
  axis: Vector3;
};

export type OrderedAttachment = Attachment & {
  /** From 0 (lowest or central) to 1 (highest or outermost). */
  fraction: number;
};

type StalkOptions = Omit<StemOptions, "path"> & {
  start: Vector3;
  end: Vector3;
  /** Upward displacement of the midpoint as a fraction of the length; negative values curve the tip upwards. */
  arch?: number;
};

export function getTipAttachment(curve: Curve): Attachment {
  return { origin: curve.getPoint(1), axis: curve.getFrame(1).forward };
}

/** Turns the axis towards the viewer: an `amount` of 1 turns a side view by 45 degrees. */
export function tiltTowardsViewer({ origin, axis }: Attachment, amount: number): Attachment {
  return { origin: offsetPoint(origin, 0, 0, 4), axis: movePoint(axis, VIEW_AXIS, amount).normalize() };
}

/** Adds a curved stalk between two points. */
export function addStalk(scene: Scene, { start, end, arch = 0.1, ...style }: StalkOptions): Stem {
  const middle = offsetPoint(start.clone().lerp(end, 0.5), (end.x - start.x) * arch, -start.distanceTo(end) * arch);
  return addStem(scene, { ...style, path: [start, middle, end] });
}
