import { Vector3 } from "three";
import { GOLDEN_ANGLE, createFrame, getElevatedVector, movePoint } from "../geometry/frame";
import { sampleRange } from "../geometry/interpolation";
import type { Scene, StrokeStyle } from "../rendering/scene";
import type { Attachment } from "./attachment";
import { addOvoid } from "./fruit";
import { BROWN_RAMP, FINE_OUTLINE, IVORY_RAMP } from "./palette";
import { addRevolvedSurface } from "./revolvedSurface";

export const ACHENE = {
  profile: "0,0.01 0.3,0.09 0.68,0.13 0.85,0.06 1,0.015",
  ramp: BROWN_RAMP,
  outline: FINE_OUTLINE,
};
const PAPPUS_STROKES: StrokeStyle[] = [
  { color: "#ffffff", width: 2.8, opacity: 0.95 },
  { color: "#73735e", width: 0.75, opacity: 0.62 },
];
const ACHENE_COUNT = 150;

/** Adds a beak of `length` pixels along `axis`, and the ring of pappus hairs at its tip. */
export function addPappus(scene: Scene, { origin, axis }: Attachment, length: number, hairLength: number): void {
  const tip = movePoint(origin, axis, length);
  const frame = createFrame(axis);
  const hairCount = Math.round(hairLength * 0.75);
  for (const stroke of PAPPUS_STROKES) {
    scene.strokes.push({ ...stroke, kind: "outline", points: [origin, tip] });
    for (let index = 0; index < hairCount; index++) {
      const points = sampleRange(3, (t) =>
        movePoint(tip, getElevatedVector(frame, index * GOLDEN_ANGLE, 32 - 14 * t), t * hairLength),
      );
      scene.strokes.push({ ...stroke, kind: "line", points });
    }
  }
}

/** Adds a globe of beaked achenes on a Fibonacci lattice, without those that face away. */
export function addSeedHead(scene: Scene, center: Vector3): void {
  addOvoid(scene, { center, radius: 19, ramp: IVORY_RAMP });
  for (let index = 0; index < ACHENE_COUNT; index++) {
    const polarAngle = Math.acos((1.88 * (index + 0.5)) / ACHENE_COUNT - 1);
    const axis = new Vector3().setFromSphericalCoords(1, polarAngle, index * GOLDEN_ANGLE);
    if (axis.z < -0.35) continue;
    addRevolvedSurface(scene, {
      ...ACHENE,
      origin: movePoint(center, axis, 18),
      axis,
      length: 24,
      shadowStrength: 0.2,
    });
    addPappus(scene, { origin: movePoint(center, axis, 42), axis }, 76, 29);
  }
}
