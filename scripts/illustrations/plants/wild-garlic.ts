import type { Vector3 } from "three";
import { parsePath } from "../geometry/curve";
import { createDirection } from "../geometry/frame";
import { addStalk, getTipAttachment, tiltTowardsViewer } from "../organs/attachment";
import type { BladeStyle } from "../organs/blade/bladeStyle";
import { BASE_LEAF, DRY_SEPAL, WHITE_PETAL } from "../organs/blade/presets";
import { PROFILES } from "../organs/blade/profiles";
import { type FlowerStyle, addFlower } from "../organs/flower";
import { addLeaf } from "../organs/leaf";
import * as palette from "../organs/palette";
import { type RevolvedStyle, addRevolvedSurface } from "../organs/revolvedSurface";
import { addRoots } from "../organs/roots";
import { addStalkedLeaf } from "../organs/stalkedLeaf";
import { addStem } from "../organs/stem";
import { createRamp } from "../rendering/color";
import type { PlantIllustration, Scene } from "../rendering/scene";

const STALK = { secondaryRamp: palette.IVORY_RAMP, secondaryWeights: [1, 0.3, 0, 0], outline: palette.GREEN_OUTLINE };
const LEAF: BladeStyle = {
  ...BASE_LEAF,
  profile: PROFILES.attenuate,
  aspectRatio: 0.32,
  venation: "parallel",
  cellSize: undefined,
  midribWidth: 8,
  veinOpacity: 0.4,
  veinStrokeOpacity: 0.48,
  ramp: palette.BRIGHT_LEAF_RAMP,
  secondaryRamp: createRamp("#ebf0d8 #a8c490 #68965e #396a44 #1b3a29"),
  relief: 0.09,
  gloss: 0.08,
  fold: 0.52,
  arch: 0.34,
  toneOffset: 0.14,
  hatchOpacity: 0.3,
};
const LEAVES = [
  {
    petiolePath: "570,990,16 566,930,14 530,810,-10",
    midrib: "480,700,-10 385,490,-10 290,300,-15 170,160,-30",
    roll: [14, -4, -34],
  },
  {
    petiolePath: "570,990,22 562,930,22 530,860,30",
    midrib: "480,796,60 345,680,70 205,650,90 104,716,130 56,836,160",
    roll: [-6, -14, -10, -4, 10],
  },
  {
    petiolePath: "632,990,-22 635,930,-21 662,810,-40",
    midrib: "692,710,-50 745,500,-60 830,320,-60 930,205,-56 1040,160,-50",
    roll: [-12, -6, 0, 18, 48],
  },
  {
    petiolePath: "636,990,-20 646,930,-18 678,868",
    midrib: "730,800,20 870,690,60 1030,680,60 1150,770,30",
    roll: [0, 12, 30, 70],
  },
];
const FLOWER: FlowerStyle = {
  petalCount: 6,
  petal: { ...WHITE_PETAL, profile: "0,0.3 0.2,0.78 0.45,1 0.76,0.6 1,0", aspectRatio: 0.41, veinCount: 0, fold: 0.2 },
  stamens: { count: 6, lengthRatio: 0.52, antherRatio: 0.036, antherRamp: palette.IVORY_RAMP },
  styleCount: 1,
};
const BUD: RevolvedStyle = {
  profile: "0,0.03 0.18,0.14 0.38,0.17 0.7,0.08 1,0",
  ramp: palette.WHITE_RAMP,
  secondaryRamp: palette.STEM_RAMP,
  secondaryWeights: [0.95, 0.35, 0.2, 0.6],
  ribs: { count: 5, depth: 0.04 },
  outline: palette.FINE_OUTLINE,
  hatchOpacity: 0.25,
  toneOffset: -0.12,
};
const BULB: RevolvedStyle = {
  ...BUD,
  profile: "0,0.05 0.14,0.12 0.34,0.135 0.7,0.095 1,0.075",
  ramp: palette.IVORY_RAMP,
  secondaryWeights: [0, 0, 0, 0.3],
  mouthSlant: 0.1,
};
const FLOWER_OFFSETS =
  "-165,-14,10 -160,-98,-30 -104,-160,-10 -30,-196,-30 54,-188 128,-146,-30 168,-72,10 156,8,-20 -92,-80,100 -18,-124,90 72,-100,120 76,-22,130 -76,-4,140 20,-150,-70";

function addFlowerHead(scene: Scene, origin: Vector3): void {
  const bract = { ...DRY_SEPAL, ramp: palette.IVORY_RAMP, veinCount: 3 };
  for (const degrees of [145, 205]) {
    addLeaf(scene, { blade: bract, origin, axis: createDirection(degrees, 0.3), length: 88 });
  }
  for (const offset of parsePath(FLOWER_OFFSETS)) {
    const pedicel = addStalk(scene, { start: origin, end: offset.add(origin), radii: [2.3, 1.9, 2.6], arch: -0.03 });
    addFlower(scene, { ...FLOWER, ...tiltTowardsViewer(getTipAttachment(pedicel), 1.4), radius: 57 });
  }
}

function composeScene(scene: Scene): void {
  for (const origin of parsePath("562,1092,20 624,1086,-20")) {
    addRevolvedSurface(scene, { ...BULB, origin, axis: createDirection(origin.z > 0 ? 3 : 6), length: 156 });
    addRoots(scene, { origin, count: 9, length: 60, spread: 7 });
  }
  const petiole = { ...STALK, radii: [6, 6.2, 5.8, 5.6, 5.4, 4.4, 2.6] };
  for (const leaf of LEAVES) addStalkedLeaf(scene, { ...LEAF, ...leaf, petiole });

  const scape = { ...STALK, radii: [6.4, 5.8, 4.6], ridgeCount: 3 };
  addFlowerHead(scene, addStem(scene, { ...scape, path: "570,990,22 574,930,24 584,620,80 566,292,170" }).getPoint(1));
  const budScape = addStem(scene, {
    ...scape,
    path: "634,990,-16 640,930,-15 664,850,-22 750,720,-10 900,570,30 1000,505,30",
  });
  addRevolvedSurface(scene, { ...BUD, ...getTipAttachment(budScape), length: 140 });

  const detailStalk = addStem(scene, { path: "900,1146,-20 912,1076,-20 940,1000,-8", radii: [3.6, 3.6, 4.6] });
  addFlower(scene, { ...FLOWER, ...tiltTowardsViewer(getTipAttachment(detailStalk), 3.5), radius: 118 });
}

export default { composeScene, thumbnailRegion: { left: 290, top: 30, size: 560 } } satisfies PlantIllustration;
