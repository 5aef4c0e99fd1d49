import type { Vector3 } from "three";
import { interpolateValues } from "../geometry/interpolation";
import { createRamp } from "../rendering/color";
import type { Scene } from "../rendering/scene";
import { BROWN_RAMP } from "./palette";
import { type RevolvedStyle, addRevolvedSurface } from "./revolvedSurface";
import { addStem } from "./stem";

const CATKIN_SCALES: RevolvedStyle = {
  profile: "0,0.3 0.4,0.72 1,0.88",
  ramp: createRamp("#fdf6c0 #ecdc78 #cbb648 #928030 #57491e"),
  outline: { color: "#57451e", width: 0.7 },
  hatchOpacity: 0,
  shadowStrength: 0.4,
  toneOffset: -0.12,
};
const CATKIN_SCALE_SPACING = 10;

/** Adds overlapping rings of scales along a rachis from `start` through `path`. */
export function addCatkin(scene: Scene, start: Vector3, path: string): void {
  const rachis = addStem(scene, { path: [start, path], radii: [3, 3], ramp: BROWN_RAMP });
  const lastIndex = Math.round(rachis.length / CATKIN_SCALE_SPACING);
  for (let index = 0; index <= lastIndex; index++) {
    const fraction = index / lastIndex;
    const t = 0.1 + 0.9 * fraction;
    const lobes = { count: 6 + (index % 2), depth: 0.4, isPointed: true };
    const length = interpolateValues([15, 20, 20, 19, 12], fraction);
    addRevolvedSurface(scene, {
      ...CATKIN_SCALES,
      origin: rachis.getPoint(t),
      axis: rachis.getFrame(t).forward,
      length,
      lobes,
    });
  }
}
