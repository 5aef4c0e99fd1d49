import type { Vector3 } from "three";
import { createDirection, movePoint, offsetPoint } from "../geometry/frame";
import { type ColorRamp, createRamp } from "../rendering/color";
import type { Scene } from "../rendering/scene";
import { addStalk } from "./attachment";
import type { BladeStyle } from "./blade/bladeStyle";
import { GREEN_SEPAL } from "./blade/presets";
import { addStamens, addWhorl } from "./flower";
import { FINE_OUTLINE, GREEN_OUTLINE, YELLOW_RAMP } from "./palette";
import { type RevolvedStyle, addRevolvedSurface } from "./revolvedSurface";

const GLAND_RAMP = createRamp("#fbf8c0 #e6e264 #bcc03c #84902c #4c5a1c");
const HORNED_GLAND: BladeStyle = {
  ...GREEN_SEPAL,
  profile: "0,0.5 0.3,0.95 0.9,1.08 1.6,0.96 2.3,0.74! 1.6,0.74 1.1,0.5 1,0",
  aspectRatio: undefined,
  venation: "radial",
  veinCount: 0,
  veinStrokeOpacity: 0,
  ramp: GLAND_RAMP,
  fold: 0,
  arch: 0,
  undulation: 0,
  toneOffset: 0.12,
};
export const CAPSULE: RevolvedStyle = {
  profile: "0,0.03 0.1,0.36 0.45,0.5 0.86,0.34 1,0",
  ribs: { count: 6, depth: -0.14 },
  outline: GREEN_OUTLINE,
};
/** A simplified involucre for unmagnified figures. */
export const CYATHIUM: RevolvedStyle = {
  profile: "0,0.1 0.4,0.4 0.8,0.46 1.1,0.7",
  lobes: { count: 8, depth: 0.25, isPointed: true },
  ramp: GLAND_RAMP,
  outline: { ...FINE_OUTLINE, width: 0.5 },
  toneOffset: -0.25,
};

/** Adds a magnified spurge cyathium: involucre, four horned glands, stamens and a stalked capsule. */
export function addCyathiumDetail(scene: Scene, origin: Vector3, ramp: ColorRamp): void {
  const axis = createDirection(-8, 1.6);
  const cup = { profile: "0,0.06 0.3,0.08 0.5,0.24 0.8,0.3 1,0.25", length: 110, ramp };
  addRevolvedSurface(scene, { ...cup, origin: movePoint(origin, axis, -cup.length), axis });
  addWhorl(scene, {
    origin,
    axis,
    blade: HORNED_GLAND,
    count: 4,
    length: 24,
    baseRadius: 27,
    elevations: [10, 5],
    phase: 0.5,
    jitter: 2,
  });
  const anther = { antherRamp: YELLOW_RAMP, antherRadius: 4.5 };
  addStamens(scene, { ...anther, origin, axis, count: 6, length: 18, baseRadius: 10, elevations: [55, 80] });
  const end = offsetPoint(origin, 104, 4, 50);
  addStalk(scene, { start: origin, end, radii: [5, 5], arch: 0.14, outline: GREEN_OUTLINE });
  addRevolvedSurface(scene, {
    ...CAPSULE,
    origin: offsetPoint(end, -2, -2),
    axis: createDirection(140, 0.3),
    length: 78,
  });
}
