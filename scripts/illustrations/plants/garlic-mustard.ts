import { parsePath } from "../geometry/curve";
import { movePoint } from "../geometry/frame";
import { addStalk, getTipAttachment, tiltTowardsViewer } from "../organs/attachment";
import type { BladeStyle } from "../organs/blade/bladeStyle";
import { BASE_LEAF, GREEN_SEPAL, WHITE_PETAL } from "../organs/blade/presets";
import { type FlowerStyle, addFlower } from "../organs/flower";
import { addBerry } from "../organs/fruit";
import { addRaceme, addUmbel } from "../organs/inflorescence";
import * as palette from "../organs/palette";
import { addSilique } from "../organs/silique";
import { type LeafPlacement, addStalkedLeaves } from "../organs/stalkedLeaf";
import { type Stem, type StemStyle, addStem } from "../organs/stem";
import { addTaproot } from "../organs/taproot";
import { createRamp } from "../rendering/color";
import type { PlantIllustration, Scene } from "../rendering/scene";

const STEM: StemStyle = {
  secondaryRamp: palette.PURPLE_RAMP,
  secondaryWeights: [0.4, 0.08, 0, 0],
  outline: palette.GREEN_OUTLINE,
};
const STEM_LEAF: BladeStyle = {
  ...BASE_LEAF,
  profile: "0,0 -0.13,0.14 -0.21,0.44 -0.11,0.84* 0.12,1 0.42,0.82* 0.72,0.42 1,0",
  aspectRatio: 0.94,
  margin: { type: "dentate", count: 14, depth: 0.055, irregularity: 0.6 },
  venation: "palmate",
  veinCount: 4,
  midribWidth: 3.6,
  cellSize: 17,
  cellRelief: 0.1,
  veinOpacity: 0.55,
  ramp: createRamp("#f4f6c4 #c2d87c #88b250 #52823c #284a26"),
  secondaryRamp: palette.BRIGHT_LEAF_RAMP,
  fold: 0.22,
  undulation: 0.22,
};
const BASAL_LEAF: BladeStyle = {
  ...STEM_LEAF,
  profile: "0,0 -0.2,0.12 -0.38,0.4 -0.28,0.78* 0.1,1 0.4,0.96* 0.66,0.78 0.84,0.54* 0.96,0.26 1,0",
  aspectRatio: 1.66,
  margin: { type: "crenate", count: 12, depth: 0.075, irregularity: 0.15 },
  veinCount: 3,
  midribWidth: 3,
  cellSize: 13,
  toneOffset: 0.16,
  fold: 0.1,
  arch: 0.1,
};
const STEM_LEAVES: LeafPlacement[] = [
  { nodeIndex: 1, midrib: "272,900,30 164,950,50 62,1066,30", roll: [-6, -14, -28] },
  { nodeIndex: 2, midrib: "536,736,-20 654,722,-40 786,736,-90", roll: [10, 20, 36] },
  { nodeIndex: 3, midrib: "316,570,20 190,556,40 54,610,20", roll: [-8, -18, -34] },
  { nodeIndex: 4, midrib: "548,474,30 650,456,50 770,490,40", roll: [14, 24, 38] },
  { nodeIndex: 5, midrib: "410,372,-20 330,330,-30 216,326,-50", roll: [-14, -38], aspectRatio: 0.88 },
];
const BASAL_LEAVES: LeafPlacement[] = [
  { midrib: "976,750,-80 994,684,-70 1018,620,-80", roll: [6, 14] },
  { midrib: "1030,950,40 1086,920,50 1146,906,40", roll: [10, 22] },
  { midrib: "848,900,10 826,850,20 796,800,10", roll: [-6, -16] },
  { midrib: "720,1016,60 666,1016,70 610,1030,60", roll: [-14, -24] },
];
const FLOWER: FlowerStyle = {
  petal: { ...WHITE_PETAL, aspectRatio: 0.68, veinCount: 2, toneOffset: -0.16, shadowStrength: 0.3 },
  petalCount: 4,
  centerRamp: palette.AUTUMN_RAMP,
};
const DETAIL_FLOWER: FlowerStyle = {
  ...FLOWER,
  sepals: { blade: GREEN_SEPAL, lengthRatio: 0.36 },
  stamens: { count: 6, lengthRatio: 0.26, antherRatio: 0.05, antherRamp: palette.YELLOW_RAMP },
  centerRatio: 0.11,
  centerRamp: palette.STEM_RAMP,
};
const FLOWER_OFFSETS = "-74,-14,20 -54,-66,10 56,-64,10 78,-10,20 -24,-14,60 30,-20,70 2,26,80";
const SILIQUE = { radii: [2.6, 4, 3.6, 4, 3.6, 3.8, 1.2], toneOffset: -0.05, rise: 0.5 };

function addSiliques(scene: Scene, stem: Stem, range: [number, number], nodeCount: number): void {
  const tips = addRaceme(scene, stem, {
    arrangement: "alternate",
    nodeCount,
    range,
    angles: [68, 56],
    pedicelLengths: [24, 18],
    pedicelRadius: 2.8,
  });
  for (const tip of tips) addSilique(scene, { ...SILIQUE, ...tip, length: nodeCount * (16 - 8.8 * tip.fraction) });
}

function addFlowerCluster(scene: Scene, stem: Stem, scale: number): void {
  const apex = getTipAttachment(stem);
  for (const offset of parsePath(FLOWER_OFFSETS)) {
    const start = movePoint(apex.origin, apex.axis, -14);
    const pedicel = addStalk(scene, { start, end: movePoint(apex.origin, offset, scale), radii: [1.8], arch: -0.06 });
    addFlower(scene, { ...FLOWER, ...tiltTowardsViewer(getTipAttachment(pedicel), 1.6), radius: 33 * scale });
  }
  for (const tip of addUmbel(scene, { ...apex, rayCount: 9, rayLength: 62 * scale, rayRadius: 1.2, spread: 22 })) {
    addBerry(scene, {
      ...tip,
      radius: 6,
      elongation: 1.5,
      secondaryRamp: palette.WHITE_RAMP,
      secondaryWeights: [0, 0.3, 1],
      outline: palette.FINE_OUTLINE,
      toneOffset: -0.15,
    });
  }
}

function addRosette(scene: Scene): void {
  const root = addTaproot(scene, {
    path: "900,1076,10 906,1112,10 950,1138 1010,1146",
    radii: [12, 8, 4, 1],
    ramp: palette.IVORY_RAMP,
    lateralCount: 3,
    lateralLength: 30,
  });
  addStalkedLeaves(scene, root, {
    blade: BASAL_LEAF,
    placements: BASAL_LEAVES,
    petiole: STEM,
    petioleRadiusRatios: [0.04, 0.028, 0.024],
  });
}

function composeScene(scene: Scene): void {
  const stem = addStem(scene, {
    ...STEM,
    path: "410,1142 400,970 408,800 426,660 446,538 464,424 496,148",
    radii: [10.5, 9, 6.5, 3],
    cutBase: "solid",
  });
  addStalkedLeaves(scene, stem, { blade: STEM_LEAF, placements: STEM_LEAVES, petioleRadiusRatios: [0.02, 0.013] });
  addSiliques(scene, stem, [0.79, 0.95], 7);
  addFlowerCluster(scene, stem, 1);
  const branch = addStem(scene, {
    path: [stem.getNode(4), "560,400,-50 700,310,-40 776,196"],
    radii: [5, 2.8],
    outline: palette.GREEN_OUTLINE,
  });
  addSiliques(scene, branch, [0.7, 0.9], 5);
  addFlowerCluster(scene, branch, 0.88);

  addRosette(scene);
  const detailStalk = addStem(scene, { path: "1004,520,-30 1012,450,-30 1038,380,-8", radii: [4, 4.6] });
  addFlower(scene, { ...DETAIL_FLOWER, ...tiltTowardsViewer(getTipAttachment(detailStalk), 4), radius: 104 });
}

export default { composeScene, thumbnailRegion: { left: 210, top: 36, size: 570 } } satisfies PlantIllustration;
