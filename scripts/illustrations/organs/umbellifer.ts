import { createFrame, movePoint, transformPoint } from "../geometry/frame";
import { sampleRange } from "../geometry/interpolation";
import type { Scene, StrokeStyle } from "../rendering/scene";
import { type Attachment, tiltTowardsViewer } from "./attachment";
import { addFloret } from "./floret";
import { addOvoid } from "./fruit";
import { GREEN_OUTLINE, IVORY_RAMP, RED_BARK_RAMP, UNDERSIDE_RAMP } from "./palette";
import { type RevolvedOptions, addRevolvedSurface } from "./revolvedSurface";
import { type Stem, type StemStyle, addStem } from "./stem";

type SchizocarpOptions = RevolvedOptions & {
  /** Offset in pixels of each style's tip from its base: along the axis, then outwards. */
  styleOffset: [number, number];
};

/** Lighter than the default outline, which turns densely packed white florets gray. */
export const PALE_FLORET_OUTLINE: StrokeStyle = { color: "#505c42", width: 0.5, opacity: 0.75 };

/** Adds a white floret at the tip of a ray; `tilt` turns it towards the viewer. */
export function addUmbelFloret(scene: Scene, tip: Attachment, radius: number, tilt: number): void {
  addFloret(scene, {
    ...tiltTowardsViewer(tip, tilt),
    radius,
    centerRamp: UNDERSIDE_RAMP,
    outline: PALE_FLORET_OUTLINE,
  });
}

/** Adds the inflated, veined sheath around the first `length` pixels of a leaf stalk. */
export function addLeafSheath(scene: Scene, stalk: Stem, length: number, style: StemStyle): void {
  const extent = length / stalk.length;
  const radius = stalk.getRadius(extent);
  addStem(scene, {
    secondaryRamp: UNDERSIDE_RAMP,
    secondaryWeights: [0.8, 0.6, 0],
    ...style,
    grooveCount: 14,
    path: sampleRange(3, (t) => stalk.getPoint(t * extent)),
    radii: [2.3, 2.5, 1.7, 0.8].map((scale) => scale * radius),
  });
}

/** Adds an enlarged two-part fruit with its pedicel and its pair of styles. */
export function addSchizocarp(scene: Scene, options: SchizocarpOptions): void {
  const { origin, axis, length } = options;
  const [axial, lateral] = options.styleOffset;
  const frame = createFrame(axis);
  addRevolvedSurface(scene, { outline: GREEN_OUTLINE, hatchOpacity: 0.15, ...options });
  addStem(scene, { path: [movePoint(origin, axis, 4), movePoint(origin, axis, -30)], radii: [4.5, 3.5] });
  for (const sign of [-1, 1]) {
    const base = transformPoint(origin, frame, length, sign * 8, 0);
    const middle = transformPoint(base, frame, axial * 0.7, sign * lateral * 0.45, 0);
    const tip = transformPoint(base, frame, axial, sign * lateral, 0);
    addOvoid(scene, { center: base, axis, radius: 10, elongation: 0.8, ramp: IVORY_RAMP });
    addStem(scene, { path: [base, middle, tip], radii: [3, 1.8], ramp: RED_BARK_RAMP });
  }
}
