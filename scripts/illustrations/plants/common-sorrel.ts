import { createDirection, offsetPoint } from "../geometry/frame";
import { getTipAttachment } from "../organs/attachment";
import { addBlade } from "../organs/blade/blade";
import type { BladeStyle } from "../organs/blade/bladeStyle";
import { BASE_LEAF, DRY_SEPAL } from "../organs/blade/presets";
import { addWhorl } from "../organs/flower";
import { addOvoid } from "../organs/fruit";
import {
  BRIGHT_LEAF_RAMP,
  BROWN_OUTLINE,
  BROWN_RAMP,
  GREEN_OUTLINE,
  IVORY_RAMP,
  LEAF_RAMP,
  RED_BARK_RAMP,
} from "../organs/palette";
import { type LeafPlacement, addPlacedLeaves } from "../organs/placedLeaves";
import { addRevolvedSurface } from "../organs/revolvedSurface";
import { addRoots } from "../organs/roots";
import { type StemStyle, addStem } from "../organs/stem";
import { addTaproot } from "../organs/taproot";
import { RUST_RAMP, VALVE, addFruitWhorls } from "../organs/wingedFruit";
import type { PlantIllustration, Scene } from "../rendering/scene";

const STALK: StemStyle = {
  secondaryRamp: RUST_RAMP,
  secondaryWeights: [0.8, 0.3, 0, 0],
  toneOffset: -0.06,
  outline: GREEN_OUTLINE,
};
const LEAF: BladeStyle = {
  ...BASE_LEAF,
  profile: "0,0 -0.06,0.26 -0.2,0.66*! -0.04,0.88 0.2,0.98 0.5,0.98 0.78,0.7 0.94,0.3 1,0",
  aspectRatio: 0.36,
  veinCount: 6,
  midribWidth: 5.5,
  cellSize: undefined,
  veinOpacity: 0.5,
  veinStrokeOpacity: 0.25,
  hatchOpacity: 0.3,
  relief: 0.2,
  undulation: 0.2,
  ramp: BRIGHT_LEAF_RAMP,
  secondaryRamp: LEAF_RAMP,
  marginColor: "#a8503c",
  marginOpacity: 0.3,
  toneOffset: 0.12,
};
const BASAL_LEAVES: LeafPlacement[] = [
  { midrib: "296,660,-110 200,530,-120 70,430,-130", roll: [-6, -30] },
  { midrib: "412,610,-20 352,440,-10 258,270,-30", roll: [6, -4, -28] },
  { midrib: "340,842,40 210,770,60 52,758,40", roll: [-4, -12, -34] },
  { midrib: "360,976,70 250,968,90 130,1030,80", roll: [-8, -30] },
  { midrib: "510,890,80 488,800,100 492,700,90", roll: [-10, 14], toneOffset: 0 },
  { midrib: "690,810,50 786,680,70 940,580,50", roll: [0, 10, 32] },
  { midrib: "840,820,-100 980,744,-110 1146,730,-130", roll: [6, 14, 36] },
  { midrib: "726,984,70 842,972,90 972,1024,80", roll: [8, 16, 34] },
];
const STEM_LEAVES = [
  { nodeIndex: 2, path: "660,590,40 790,500,30", roll: [10, 36] },
  { nodeIndex: 3, path: "530,450,30 440,390,20", roll: [-10, -36] },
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
    addBlade(scene, { ...LEAF, aspectRatio: 0.29, midrib: [offsetPoint(origin, 0, 0, 14), path], roll });
    addRevolvedSurface(scene, {
      origin,
      axis,
      length: 62,
      profile: "0,0.16 0.5,0.16 1,0.2",
      lobes: { count: 8, depth: 0.18, isPointed: true },
      ramp: IVORY_RAMP,
      toneOffset: -0.22,
      outline: { ...BROWN_OUTLINE, width: 0.8 },
    });
  }
  addFruitWhorls(scene, stem, 0.82);
  for (const { nodeIndex, path } of PANICLE_BRANCHES) {
    addFruitWhorls(
      scene,
      addStem(scene, { path: [stem.getNode(nodeIndex), path], radii: [2.8, 1.2], ramp: RUST_RAMP }),
      0.28,
    );
  }
}

/** One wing faces the viewer; the other two show behind it. The extracted nut is to the left. */
function addFruitDetail(scene: Scene): void {
  const { origin, axis } = getTipAttachment(
    addStem(scene, { path: "990,330 1030,336 1050,392", radii: [2.6, 3.6], ramp: RUST_RAMP }),
  );
  for (const path of ["1030,450,-30 1026,512,-40", "1074,448,-30 1082,510,-40"]) {
    addBlade(scene, { ...VALVE, toneOffset: 0.05, midrib: [origin, path], depthOffset: -20 });
  }
  const valve = addBlade(scene, { ...VALVE, midrib: [origin, "1053,460,14 1054,526,10"] });
  addOvoid(scene, { center: valve.getPoint(0.08), radius: 6, elongation: 1.3, ramp: RUST_RAMP });
  const outerTepal = { ...DRY_SEPAL, ramp: RUST_RAMP };
  addWhorl(scene, {
    origin,
    axis,
    blade: outerTepal,
    count: 3,
    length: 38,
    baseRadius: 4,
    elevations: [-45, -65],
    phase: 0.5,
  });
  addRevolvedSurface(scene, {
    origin: offsetPoint(origin, -124, 130),
    axis: createDirection(-8),
    length: 74,
    profile: "0,0 0.2,0.16 0.48,0.22 0.8,0.12 1,0",
    ribs: { count: 3, depth: 0.4 },
    ramp: RED_BARK_RAMP,
    toneOffset: 0.25,
    gloss: 0.4,
  });
}

function composeScene(scene: Scene): void {
  const rootstock = addTaproot(scene, {
    path: "550,1066,10 546,1104,10 524,1148",
    radii: [17, 11, 2],
    lateralCount: 2,
    lateralLength: 70,
  });
  addRoots(scene, { origin: rootstock.getPoint(0.25), count: 8, length: 56, spread: 8, ramp: BROWN_RAMP });
  addPlacedLeaves(scene, rootstock, {
    blade: LEAF,
    placements: BASAL_LEAVES,
    petiole: STALK,
    petioleRadiusRatios: [0.021, 0.015, 0.012],
  });
  addFloweringStem(scene);
  addFruitDetail(scene);
}

export default { composeScene, thumbnailRegion: { left: 220, top: 44, size: 660 } } satisfies PlantIllustration;
