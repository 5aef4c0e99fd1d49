import { Vector3 } from "three";
import { createDirection } from "../geometry/frame";
import { addStalk } from "../organs/attachment";
import { addBlade } from "../organs/blade/blade";
import type { BladeStyle } from "../organs/blade/bladeStyle";
import { BASE_LEAF } from "../organs/blade/presets";
import * as palette from "../organs/palette";
import { type RevolvedStyle, addRevolvedSurface } from "../organs/revolvedSurface";
import { addRoots } from "../organs/roots";
import { type LeafPlacement, addStalkedLeaves } from "../organs/stalkedLeaf";
import { type StemStyle, addStem } from "../organs/stem";
import { addTaproot } from "../organs/taproot";
import { RUST_RAMP, addFruitWhorls, addWingedFruit } from "../organs/wingedFruit";
import type { PlantIllustration, Scene } from "../rendering/scene";

const STALK: StemStyle = {
  secondaryRamp: RUST_RAMP,
  secondaryWeights: [0.8, 0.3, 0, 0],
  toneOffset: -0.06,
  outline: palette.GREEN_OUTLINE,
};
const LEAF: BladeStyle = {
  ...BASE_LEAF,
  profile: "0,0 -0.05,0.26 -0.17,0.58 -0.34,0.92*! -0.08,0.94 0.2,0.96 0.5,0.98 0.78,0.7 0.94,0.3 1,0",
  aspectRatio: 0.37,
  veinCount: 6,
  midribWidth: 5.5,
  cellSize: undefined,
  veinOpacity: 0.5,
  veinStrokeOpacity: 0.25,
  hatchOpacity: 0.3,
  relief: 0.2,
  undulation: 0.2,
  ramp: palette.BRIGHT_LEAF_RAMP,
  secondaryRamp: palette.LEAF_RAMP,
  marginColor: "#a8503c",
  marginOpacity: 0.3,
  toneOffset: 0.12,
};
const BASAL_LEAVES: LeafPlacement[] = [
  { midrib: "372,490,-20 330,340,-10 262,180,-30", roll: [4, -4, -24] },
  { midrib: "256,690,-40 170,580,-50 62,490,-60", roll: [-4, -26] },
  { midrib: "290,900,60 176,850,70 52,846,60", roll: [-4, -10, -30] },
  { midrib: "650,850,80 676,770,100 712,690,90", roll: [-6, 14], toneOffset: 0 },
  { midrib: "806,770,50 910,670,70 1050,596,50", roll: [0, 10, 30] },
  { midrib: "870,930,70 1000,892,90 1146,906,80", roll: [4, 12, 30] },
];
/** The roll passes one basal lobe in front of the stem and the other behind it. */
const STEM_LEAVES = [
  { nodeIndex: 2, path: "670,580 800,510", roll: [42, 30, 20] },
  { nodeIndex: 3, path: "530,436 456,376", roll: [-42, -30, -20] },
];
const CLASPING_PROFILE = "0,0 -0.05,0.2 -0.14,0.28 -0.26,0.3*! -0.12,0.8 0.12,1 0.5,0.86 0.8,0.46 1,0";
const SHEATH: RevolvedStyle = {
  profile: "-0.12,0.16 0,0.2 0.5,0.18 1,0.22",
  lobes: { count: 8, depth: 0.18, isPointed: true },
  ramp: palette.IVORY_RAMP,
  toneOffset: -0.22,
  outline: { ...palette.BROWN_OUTLINE, width: 0.8 },
};
const NUT: RevolvedStyle = {
  profile: "0,0 0.2,0.16 0.48,0.22 0.8,0.12 1,0",
  ribs: { count: 3, depth: 0.4 },
  ramp: palette.RED_BARK_RAMP,
  toneOffset: 0.25,
  gloss: 0.4,
};
const DETAIL_FRUITS = [
  { origin: new Vector3(938, 290, 30), axis: createDirection(205, 0.5) },
  { origin: new Vector3(1070, 290, 30), axis: createDirection(165, 1.5) },
];
const PANICLE_BRANCHES = [
  { nodeIndex: 4, path: "690,330,20 770,240,30 846,176,30" },
  { nodeIndex: 5, path: "584,270,-20 560,190,-30 552,104,-30" },
  { nodeIndex: 6, path: "704,226,-30 764,156,-40 824,104,-40" },
  { nodeIndex: 7, path: "632,170,20 630,120,30 638,66,30" },
];

function addFloweringStem(scene: Scene): void {
  const stem = addStem(scene, {
    ...STALK,
    path: "550,1070 560,860 574,660 590,510 608,410 622,350 638,290 654,240 686,160 738,58",
    radii: [9, 8, 6.5, 4, 1.4],
    secondaryWeights: [0.7, 0.15, 0.3, 0.7, 1],
    grooveCount: 8,
  });
  for (const { nodeIndex, path, roll } of STEM_LEAVES) {
    const origin = stem.getNode(nodeIndex);
    const axis = stem.getFrame(stem.nodeParameters[nodeIndex]).forward;
    addBlade(scene, { ...LEAF, profile: CLASPING_PROFILE, midrib: [origin, path], roll });
    addRevolvedSurface(scene, { ...SHEATH, origin, axis, length: 58 });
  }
  addFruitWhorls(scene, stem, 0.82);
  for (const { nodeIndex, path } of PANICLE_BRANCHES) {
    const branch = addStem(scene, { path: [stem.getNode(nodeIndex), path], radii: [2.8, 1.2], ramp: RUST_RAMP });
    addFruitWhorls(scene, branch, 0.28);
  }
}

function addFruitDetail(scene: Scene): void {
  const sprig = addStem(scene, { path: "998,290 1004,220 1018,150", radii: [4.4, 3], ramp: RUST_RAMP });
  for (const fruit of DETAIL_FRUITS) {
    addStalk(scene, { start: sprig.getNode(1), end: fruit.origin, radii: [2, 2.6], arch: 0.22, ramp: RUST_RAMP });
    addWingedFruit(scene, fruit, 132);
  }
  addRevolvedSurface(scene, { ...NUT, origin: new Vector3(1030, 510, 0), axis: createDirection(-8), length: 74 });
}

function composeScene(scene: Scene): void {
  const rootstock = addTaproot(scene, {
    path: "550,1066,10 546,1104,10 524,1148",
    radii: [17, 11, 2],
    lateralCount: 2,
    lateralLength: 70,
  });
  addRoots(scene, { origin: rootstock.getPoint(0.25), count: 8, length: 56, spread: 8, ramp: palette.BROWN_RAMP });
  addStalkedLeaves(scene, rootstock, {
    blade: LEAF,
    placements: BASAL_LEAVES,
    petiole: STALK,
    petioleRadiusRatios: [0.021, 0.015, 0.012],
  });
  addFloweringStem(scene);
  addFruitDetail(scene);
}

export default { composeScene, thumbnailRegion: { left: 214, top: 110, size: 580 } } satisfies PlantIllustration;
