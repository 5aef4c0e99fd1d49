import { parsePath } from "../geometry/curve";
import { createHelixPath } from "../geometry/helix";
import { addStalk, getTipAttachment, tiltTowardsViewer } from "../organs/attachment";
import type { BladeStyle } from "../organs/blade/bladeStyle";
import { BASE_LEAF, GREEN_SEPAL, WHITE_PETAL } from "../organs/blade/presets";
import { type FlowerStyle, addFlower } from "../organs/flower";
import { addBerry } from "../organs/fruit";
import { addHairs, addHairyStem } from "../organs/hairs";
import * as palette from "../organs/palette";
import { addStalkedLeaves } from "../organs/stalkedLeaf";
import { type Stem, addStem } from "../organs/stem";
import { createRamp } from "../rendering/color";
import type { PlantIllustration, Scene } from "../rendering/scene";

const BRISTLES = [{ density: 0.8, length: 8 }];
const BERRY = { toneOffset: -0.1, apexScar: { radius: 2.8, ramp: palette.BROWN_RAMP } };
const LEAF: BladeStyle = {
  ...BASE_LEAF,
  profile:
    "0,0 -0.1,0.1 -0.27,0.13 -0.36,0.3 -0.3,0.6*! -0.1,0.53 0.06,0.42 0.16,0.58 0.46,0.72*! 0.5,0.46 0.42,0.23 0.54,0.22 0.72,0.21 1,0",
  margin: { type: "dentate", count: 15, depth: 0.03, irregularity: 0.6 },
  venation: "palmate",
  veinCount: 4,
  cellSize: 8,
  cellRelief: 0.07,
  fold: 0.2,
  toneOffset: 0.04,
};
const LEAVES = [
  { nodeIndex: 1, midrib: "436,966,10 556,976,20 686,1012,0", roll: [24, 36] },
  { nodeIndex: 2, midrib: "230,520,-20 212,404,-10 166,292,-30", roll: [-10, -26] },
  { nodeIndex: 3, midrib: "716,650,-30 836,676,-20 970,730,-40", roll: [4, 20] },
  { nodeIndex: 4, midrib: "500,256,-10 436,172 350,86,-20", roll: [0, -20] },
  { nodeIndex: 5, midrib: "966,400,-10 1036,456 1100,532,-20", roll: [6, 24] },
  { nodeIndex: 6, midrib: "912,130,-30 902,92,-30 880,54,-40", roll: [0, -24] },
];
/** A tendril reverses its handedness midway along the coil. */
const COIL = {
  radii: [0, 0, 3, 15, 17, 17, 16, 15, 14, 10],
  turns: [0, 0, 0.3, 1.6, 3.2, 4, 2.9, 1.3, -0.3, -1.3],
  tilt: 0.55,
};
const TENDRILS = [
  { nodeIndex: 1, path: "140,910 90,840 76,730" },
  { nodeIndex: 2, path: "200,700,-30 130,660,-50 56,640,-60" },
  { nodeIndex: 3, path: "570,520,20 700,490,30 850,470,30" },
  { nodeIndex: 4, path: "670,280 700,170 770,62" },
  { nodeIndex: 5, path: "900,256,30 1020,224,30 1146,250,30" },
];
const CLUSTERS = [
  {
    nodeIndex: 2,
    path: "340,734,50",
    tips: "322,776,80 372,770,110 394,730,50 396,790,20",
    ramp: palette.CRIMSON_RAMP,
  },
  {
    nodeIndex: 3,
    path: "510,606,50",
    tips: "480,642,80 530,650,110 562,606,70 516,700,40 572,668,40",
    ramp: palette.CRIMSON_RAMP,
  },
  { nodeIndex: 4, path: "654,376,50", tips: "640,406,80 684,402,70 700,366,40", ramp: palette.ORANGE_RAMP },
  { nodeIndex: 5, path: "814,304,40", tips: "796,330,60 832,334,60", ramp: palette.BRIGHT_LEAF_RAMP },
];
const FLOWER: FlowerStyle = {
  petalCount: 5,
  petal: {
    ...WHITE_PETAL,
    profile: "0,0.45 0.2,0.85 0.48,1 0.8,0.66 1,0",
    aspectRatio: 0.66,
    venation: "parallel",
    veinCount: 2,
    veinColor: "#5f9440",
    veinOpacity: 1,
    midribWidth: 3,
    ramp: createRamp("#fffff4 #f6f8dc #dde6b4 #aebe88 #7a8e5e"),
  },
  sepals: { blade: GREEN_SEPAL, lengthRatio: 0.45 },
  stamens: { count: 3, lengthRatio: 0.12, antherRatio: 0.09, antherRamp: palette.YELLOW_RAMP },
  centerRatio: 0.14,
};

function addLeaves(scene: Scene, stem: Stem): void {
  const leaves = addStalkedLeaves(scene, stem, {
    blade: LEAF,
    placements: LEAVES,
    petioleRadiusRatios: [0.023, 0.015],
  });
  for (const { blade, petiole } of leaves) {
    addHairs(scene, petiole, { count: 120, length: 7 });
    addHairs(scene, blade, { count: Math.round(blade.length ** 2 / 40), length: 5, slant: 0.8, color: "#f0f2d8" });
  }
}

function addClusters(scene: Scene, stem: Stem): void {
  for (const { nodeIndex, path, tips, ramp } of CLUSTERS) {
    const start = addStem(scene, { path: [stem.getNode(nodeIndex), path], radii: [3.6, 3] }).getPoint(1);
    for (const end of parsePath(tips)) {
      const tip = getTipAttachment(addStalk(scene, { start, end, radii: [2.2, 2.4] }));
      addBerry(scene, { ...BERRY, ...tip, ramp, radius: 39 - 3 * nodeIndex });
    }
  }
}

/** A separate sprig, because male flowers and berries are on different plants. */
function addMaleFlowers(scene: Scene): void {
  const sprig = addHairyStem(scene, { path: "930,1150,-20 944,1100,-20 970,1050,-20", radii: [4.6, 4] }, BRISTLES);
  const start = sprig.getPoint(1);
  for (const end of parsePath("862,984 1058,940,10")) {
    const pedicel = addStalk(scene, { start, end, radii: [3.2, 3], arch: -0.08 });
    addFlower(scene, { ...FLOWER, ...tiltTowardsViewer(getTipAttachment(pedicel), 2.4), radius: 92 });
  }
  const budStalk = addHairyStem(scene, { path: [start, "960,960,-40 944,880,-40"], radii: [3, 2.6] }, BRISTLES);
  addBerry(scene, { ...getTipAttachment(budStalk), radius: 18, elongation: 1.2, toneOffset: -0.2 });
}

function composeScene(scene: Scene): void {
  const path = "150,1142 222,940 280,716 470,560 610,360 810,276 940,184 1010,150";
  const stem = addHairyStem(
    scene,
    { path, radii: [10, 9, 7, 5, 2.4], ridgeCount: 5, grooveCount: 5, hasNodes: true, cutBase: "solid" },
    BRISTLES,
  );
  addStem(scene, { path: "1008,151 1070,140 1124,112 1126,70 1090,60 1074,88 1096,98", radii: [2.4, 1.2] });
  for (const tendril of TENDRILS) {
    const axisPath = [stem.getNode(tendril.nodeIndex), tendril.path];
    addStem(scene, { path: createHelixPath({ ...COIL, axisPath }), radii: [2.9, 2.5, 2.2, 1.5], shadowStrength: 0.4 });
  }
  addLeaves(scene, stem);
  addClusters(scene, stem);
  addMaleFlowers(scene);
}

export default { composeScene, thumbnailRegion: { left: 420, top: 274, size: 562 } } satisfies PlantIllustration;
