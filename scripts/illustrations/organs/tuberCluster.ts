import type { Vector3 } from "three";
import { createDirection, movePoint, offsetPoint } from "../geometry/frame";
import { sampleRange } from "../geometry/interpolation";
import { createRamp } from "../rendering/color";
import type { Scene } from "../rendering/scene";
import { addHairs } from "./hairs";
import { addRoots } from "./roots";
import { addStem } from "./stem";

type Tuber = { degrees: number; tilt: number; length: number };

const TUBER_RAMP = createRamp("#fff9e4 #f0dfb4 #d4b884 #a08254 #5e4a30");

/** Adds a stem base with spindle-shaped root tubers that radiate from `crown`. */
export function addTuberCluster(scene: Scene, crown: Vector3, tubers: Tuber[]): void {
  addStem(scene, {
    path: [offsetPoint(crown, 5, -62), offsetPoint(crown, 0, 28)],
    radii: [16, 24, 30, 26],
    secondaryRamp: TUBER_RAMP,
    secondaryWeights: [0, 0.8, 1, 1],
    grooveCount: 16,
    roughness: 0.08,
    hasRoundedTip: true,
  });
  addRoots(scene, { origin: offsetPoint(crown, 0, 0, -50), count: 8, length: 150, spread: 26, radius: 2 });
  for (const { degrees, tilt, length } of tubers) {
    const direction = createDirection(degrees, tilt);
    const path = sampleRange(3, (t) =>
      offsetPoint(movePoint(crown, direction, t * length), direction.x * 34 * Math.sin(t * Math.PI), 0),
    );
    const tuber = addStem(scene, { path, radii: [10, 11, 18, 23, 24, 21, 13, 2.4], ramp: TUBER_RAMP, roughness: 0.08 });
    addHairs(scene, tuber, { count: 30, length: 10, slant: 0.6 });
    addStem(scene, {
      path: [tuber.getPoint(0.99), tuber.getPoint(1.07), offsetPoint(tuber.getPoint(1.15), 8, 2)],
      radii: [2.6, 0.6],
      ramp: TUBER_RAMP,
    });
  }
}
