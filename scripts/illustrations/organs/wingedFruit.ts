import { MathUtils } from "three";
import { FULL_TURN, createDirection, createFrame, getRadialVector, movePoint } from "../geometry/frame";
import { createRandom, jitterVector } from "../geometry/random";
import { createRamp } from "../rendering/color";
import type { Scene } from "../rendering/scene";
import type { Attachment } from "./attachment";
import { addBlade } from "./blade/blade";
import type { BladeStyle } from "./blade/bladeStyle";
import { DRY_SEPAL } from "./blade/presets";
import { addWhorl } from "./flower";
import { addRaceme } from "./inflorescence";
import { AUTUMN_RAMP, RED_OUTLINE } from "./palette";
import { addSection } from "./section";
import type { Stem } from "./stem";

export const RUST_RAMP = createRamp("#f8d0ac #e48a68 #c44e40 #8c2c2c #50181c");
const WHORL_SPACING = 21;
const VALVE_COUNT = 3;
/** The fold makes the halves of adjacent valves meet back to back as one wing. */
const VALVE: BladeStyle = {
  profile: "0,0 0,0.36 0.16,0.82 0.46,1 0.8,0.74 0.96,0.3 1,0",
  aspectRatio: 0.92,
  venation: "pinnate",
  veinCount: 4,
  cellSize: 8,
  cellVeinOpacity: 0.5,
  veinColor: "#b8483c",
  veinStrokeOpacity: 0.2,
  hatchOpacity: 0,
  ramp: createRamp("#fdf3dc #f2d8b0 #dcaa84 #b4745c #74443a"),
  marginColor: "#c0303c",
  marginOpacity: 1.4,
  outline: { ...RED_OUTLINE, width: 0.9 },
  fold: 0.47,
  arch: 0,
  undulation: 0.03,
  relief: 0.15,
  shadowStrength: 0.5,
  toneOffset: -0.06,
};
const OUTER_TEPAL: BladeStyle = { ...DRY_SEPAL, ramp: RUST_RAMP };

/** Adds an enlarged Rumex fruit: three papery valves, and three small tepals bent back along the stalk. */
export function addWingedFruit(scene: Scene, { origin, axis }: Attachment, length: number): void {
  for (let index = 0; index < VALVE_COUNT; index++) {
    const normal = getRadialVector(createFrame(axis), ((index + 0.12) / VALVE_COUNT) * FULL_TURN);
    const base = movePoint(origin, normal, length * 0.04);
    addBlade(scene, { ...VALVE, normal, midrib: [base, movePoint(base, axis, length)] });
  }
  const tepals = { blade: OUTER_TEPAL, count: VALVE_COUNT, length: length * 0.26, baseRadius: 3 };
  addWhorl(scene, { ...tepals, origin, axis, elevations: [-40, -60] });
}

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
