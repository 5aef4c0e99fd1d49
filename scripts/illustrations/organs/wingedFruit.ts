import { MathUtils } from "three";
import { createDirection } from "../geometry/frame";
import { createRandom, jitterVector } from "../geometry/random";
import type { BladeStyle } from "./blade/bladeStyle";
import { BASE_LEAF } from "./blade/presets";
import { addRaceme } from "./inflorescence";
import { AUTUMN_RAMP, RED_OUTLINE, STEM_RAMP } from "./palette";
import { addSection } from "./section";
import type { Stem } from "./stem";
import { createRamp } from "../rendering/color";
import type { Scene } from "../rendering/scene";

export const RUST_RAMP = createRamp("#f8d0ac #e48a68 #c44e40 #8c2c2c #50181c");
const WHORL_SPACING = 21;
/** One wing of a Rumex fruit, for an enlarged figure. */
export const VALVE: BladeStyle = {
  ...BASE_LEAF,
  profile: "0,0 -0.08,0.3 0.02,0.76 0.4,1 0.8,0.74 0.96,0.32 1,0",
  aspectRatio: 1.08,
  veinCount: 5,
  cellSize: 10,
  cellVeinOpacity: 0.4,
  veinColor: "#b8483c",
  veinStrokeOpacity: 0.2,
  hatchOpacity: 0.1,
  ramp: AUTUMN_RAMP,
  secondaryRamp: STEM_RAMP,
  backRamp: RUST_RAMP,
  marginColor: "#c0303c",
  marginOpacity: 1.6,
  outline: RED_OUTLINE,
  relief: 0.2,
  toneOffset: -0.1,
};

/** Adds whorls of pendent winged fruit, each one a disc, from `startFraction` to the tip of `branch`. */
export function addFruitWhorls(scene: Scene, branch: Stem, startFraction: number): void {
  const nodeCount = Math.round((branch.length * (1 - startFraction)) / WHORL_SPACING) + 1;
  const outline = { ...RED_OUTLINE, width: 0.6 };
  const tips = addRaceme(scene, branch, {
    arrangement: "whorled",
    whorlSize: 4,
    nodeCount,
    range: [startFraction, 1],
    angles: [80, 55],
    pedicelLengths: [18, 15, 6],
    pedicelRadius: 0.6,
    droops: [0.5, 0.2],
    stalk: { ramp: RUST_RAMP, outline, shadowStrength: 0.2 },
  });
  for (const { origin, fraction } of tips) {
    const getRandom = createRandom(origin);
    const layers = [
      { extent: getRandom(0.1, 0.75 - 0.5 * fraction), ramp: AUTUMN_RAMP, tone: 0.42 },
      { extent: 1, ramp: RUST_RAMP, tone: getRandom(0.3, 0.66) },
    ];
    addSection(scene, {
      center: jitterVector(origin, 5, getRandom),
      axis: createDirection(getRandom(140, 220)),
      radius: getRandom(0.8, 1.1) * MathUtils.lerp(8, 4, fraction ** 2),
      radiusScales: [getRandom(0.45, 1)],
      layers,
      outline,
    });
  }
}
