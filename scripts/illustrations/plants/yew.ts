import { Vector3 } from "three";
import { createCurve } from "../geometry/curve";
import { createDirection, movePoint, offsetPoint } from "../geometry/frame";
import { type Attachment, addStalk } from "../organs/attachment";
import type { BladeStyle } from "../organs/blade/bladeStyle";
import { addOvoid } from "../organs/fruit";
import { addLeaf } from "../organs/leaf";
import * as palette from "../organs/palette";
import { type RevolvedStyle, addRevolvedSurface } from "../organs/revolvedSurface";
import { addLeafyShoot } from "../organs/shoot";
import { type Stem, type StemOptions, addStem } from "../organs/stem";
import { createRamp } from "../rendering/color";
import type { PlantIllustration, Scene } from "../rendering/scene";

const NEEDLE_SPACING = 13.5;
const NEEDLE: BladeStyle = {
  profile: "0,0.2 0.05,0.4 0.13,0.92 0.45,1 0.8,0.88 0.93,0.46 1,0",
  aspectRatio: 0.125,
  venation: "parallel",
  veinCount: 0,
  veinColor: "#9db878",
  veinOpacity: 0.5,
  veinStrokeOpacity: 0.4,
  ramp: createRamp("#c4d8a8 #6f9a5c #3d6c40 #22482e #11281c"),
  backRamp: createRamp("#dfe6b0 #aabf78 #809c58 #587442 #34492c"),
  outline: { color: "#14241a", width: 0.9 },
  hatchOpacity: 0,
  fold: 0.1,
  relief: 0.25,
  secondaryRamp: createRamp("#d4dea8 #8aa85c #527a3c #2e502c #172c1a"),
  toneOffset: 0.1,
};
const ARIL: RevolvedStyle = {
  profile: "0,0.04 0.08,0.3 0.42,0.5 0.8,0.46 0.98,0.35 0.98,0.27 0.8,0.25 0.4,0.22",
  ramp: createRamp("#fdc4b0 #f4705c #dc342e #a41c22 #601018"),
  outline: palette.RED_OUTLINE,
  gloss: 0.25,
  hatchOpacity: 0.25,
  toneOffset: -0.04,
};
const SEED_RAMP = createRamp("#b8b080 #77703e #4c4626 #2e2a18 #19160e");
/** Each shoot starts at fraction `t` of the main axis; `arils` are fractions of the shoot. */
const SHOOTS = [
  { t: 0.12, path: "190,440,-20 190,620,-40 150,820,-50", arils: [0.55] },
  { t: 0.2, path: "440,190,-40 600,136,-70 780,128,-90", arils: [] },
  { t: 0.3, path: "420,560,30 464,740,40 490,950,40", arils: [0.3, 0.48, 0.76] },
  { t: 0.42, path: "690,380,20 870,356,20 1070,390,10", arils: [0.32, 0.66] },
  { t: 0.55, path: "680,720,-30 706,860,-50", arils: [0.34] },
  { t: 0.68, path: "900,600,-30 1070,630,-60", arils: [] },
];

function addNeedleShoot(scene: Scene, stem: StemOptions): Stem {
  return addLeafyShoot(scene, {
    stem: { secondaryRamp: palette.RED_BARK_RAMP, secondaryWeights: [0.7, 0.1, 0], ...stem },
    leaf: { blade: NEEDLE, length: 100, droop: 0.04, twist: 30 },
    arrangement: "alternate",
    nodeCount: Math.round(createCurve(stem.path).length / NEEDLE_SPACING),
    range: [0.1, 1],
    angles: [66, 64, 62, 60, 56, 50, 18],
    scales: [0.7, 1, 1.05, 0.95, 0.68],
  });
}

function addAril(scene: Scene, { origin, axis }: Attachment, length: number): void {
  addRevolvedSurface(scene, { ...ARIL, origin, axis, length });
  const seed = { radius: length * 0.225, elongation: 1.45, radiusScales: [1, 1, 0.8], ramp: SEED_RAMP, gloss: 0.4 };
  const { apex } = addOvoid(scene, { ...seed, center: movePoint(origin, axis, length * 0.7), axis, toneOffset: -0.15 });
  addOvoid(scene, { center: apex.origin, axis, radius: length * 0.025, elongation: 2, ramp: SEED_RAMP });
}

function addStalkedAril(scene: Scene, start: Vector3, index: number): void {
  const side = index % 2 ? -1 : 1;
  const end = offsetPoint(start, side * 12, 8, 36);
  addStalk(scene, { start, end, radii: [4, 6] });
  addAril(scene, { origin: end, axis: createDirection(180 - side * 42, index % 3 === 1 ? 0.9 : 1.5) }, 70);
}

function addDetails(scene: Scene): void {
  const aril = { origin: new Vector3(800, 1016, 0), axis: createDirection(150, 1.2) };
  addStem(scene, { path: ["766,966,-20", aril.origin], radii: [8, 10, 16], secondaryRamp: palette.BROWN_RAMP });
  addAril(scene, aril, 150);
  const needle = { blade: { ...NEEDLE, aspectRatio: 0.105 }, length: 360, axis: createDirection(88), droop: 0.03 };
  addLeaf(scene, { ...needle, origin: new Vector3(70, 1066, 0), roll: [0] });
  addLeaf(scene, { ...needle, origin: new Vector3(70, 1132, 0), roll: [180] });
}

function composeScene(scene: Scene): void {
  const path = "62,150 310,296 570,484 800,680 970,860";
  const branch = addNeedleShoot(scene, {
    path,
    radii: [10, 7, 5, 2.5],
    secondaryWeights: [1, 1, 0.5, 0],
    cutBase: "solid",
  });
  for (const shoot of SHOOTS) {
    const stem = addNeedleShoot(scene, { path: [branch.getPoint(shoot.t), shoot.path], radii: [5, 4, 2.4] });
    shoot.arils.forEach((t, index) => addStalkedAril(scene, stem.getPoint(t), index));
  }
  [0.5, 0.76].forEach((t, index) => addStalkedAril(scene, branch.getPoint(t), index + 1));
  addDetails(scene);
}

export default { composeScene, thumbnailRegion: { left: 350, top: 330, size: 410 } } satisfies PlantIllustration;
