import { Vector3 } from "three";
import { parsePath } from "../geometry/curve";
import { createDirection, offsetPoint } from "../geometry/frame";
import { createRandom } from "../geometry/random";
import type { BladeStyle } from "../organs/blade/bladeStyle";
import { BASE_LEAF, GREEN_SEPAL } from "../organs/blade/presets";
import { type ClusteredSpikeStyle, addSpikeClusters } from "../organs/clusteredSpike";
import { addHairRow, createTubeRow } from "../organs/hairRow";
import { addHairs, addHairyStem } from "../organs/hairs";
import { addLeaf } from "../organs/leaf";
import * as palette from "../organs/palette";
import { type LeafPlacement, addStalkedLeaves } from "../organs/stalkedLeaf";
import { type Stem, type StemStyle, addStem } from "../organs/stem";
import { addStemSegment } from "../organs/stemSegment";
import { createRamp } from "../rendering/color";
import type { PlantIllustration, Scene } from "../rendering/scene";

const STEM: StemStyle = {
  crossSection: "square",
  secondaryRamp: palette.PURPLE_RAMP,
  secondaryWeights: [0.1, 0.05, 0, 0],
  outline: palette.GREEN_OUTLINE,
  cutBase: "fleshy",
};
const STEM_HAIRS = [{ density: 0.9, length: 14, color: "#4c5a38", width: 0.95 }];
const LEAF: BladeStyle = {
  ...BASE_LEAF,
  profile: "0,0 -0.07,0.22 -0.075,0.56 0.06,0.9 0.27,1 0.52,0.74 0.76,0.32 0.89,0.11 1,0",
  aspectRatio: 0.58,
  margin: { type: "serrate", count: 17, depth: 0.046, irregularity: 0.2 },
  venation: "net",
  veinCount: 5,
  cellSize: 14,
  cellRelief: 0.09,
  relief: 0.7,
  veinOpacity: 0.45,
  ramp: createRamp("#e0e8b4 #9cb86c #5f8c48 #376038 #1b3522"),
  toneOffset: 0.12,
};
const YOUNG_LEAF: Partial<BladeStyle> = {
  ramp: palette.BRIGHT_LEAF_RAMP,
  secondaryRamp: palette.LEAF_RAMP,
  toneOffset: 0.03,
};
const FLOWERING_LEAVES: LeafPlacement[] = [
  { nodeIndex: 1, midrib: "318,900,20 190,960,40 72,1110,20", roll: [-5, -14, -30] },
  { nodeIndex: 1, midrib: "510,920,-70 630,990,-100 730,1136,-120", roll: [18, 26, 40] },
  { nodeIndex: 2, midrib: "350,650,-110 240,636,-140 96,700,-150", roll: [-34, -50] },
  { nodeIndex: 2, midrib: "462,716,130 520,820,170 540,1000,160", roll: [-10, 2, 22] },
  { nodeIndex: 3, midrib: "340,446,40 210,456,60 62,560,50", roll: [-8, -18, -36] },
  { nodeIndex: 3, midrib: "540,468,-90 670,480,-120 800,560,-130", roll: [30, 48] },
  { nodeIndex: 4, midrib: "394,280,-80 290,254,-110 166,300,-120", roll: [-20, -42] },
  { nodeIndex: 4, midrib: "524,296,60 630,316,90 730,420,80", roll: [6, 16, 36] },
  { nodeIndex: 5, midrib: "452,178,20 384,130,30 290,122,20", roll: [-10, -36], ...YOUNG_LEAF },
  { nodeIndex: 5, midrib: "530,180,-20 604,138,-30 704,140,-40", roll: [20, 42], ...YOUNG_LEAF },
  { nodeIndex: 6, midrib: "496,124,-10 478,86,-10 446,54,-10", roll: [-30], ...YOUNG_LEAF },
  { nodeIndex: 6, midrib: "514,124,10 540,82,14 582,52,10", roll: [25], ...YOUNG_LEAF },
];
const YOUNG_LEAVES: LeafPlacement[] = [
  { nodeIndex: 1, midrib: "890,900,130 810,926,150 748,1030,140", roll: [-6, -28] },
  { nodeIndex: 1, midrib: "1000,906,100 1086,940,110 1136,1050,100", roll: [8, 30] },
  { nodeIndex: 2, midrib: "912,782,60 830,750,50 722,770,30", roll: [-16, -36] },
  { nodeIndex: 2, midrib: "992,788,130 1068,764,150 1146,790,140", roll: [10, 30] },
  { nodeIndex: 3, midrib: "944,704,120 900,650,130 830,616,130", roll: [-8, -30] },
  { nodeIndex: 3, midrib: "984,704,80 1034,654,70 1106,630,60", roll: [20, 36] },
  { nodeIndex: 4, midrib: "962,664,90 950,624,90 928,588,90", roll: [-30] },
  { nodeIndex: 4, midrib: "972,664,110 988,620,114 1016,582,110", roll: [25] },
];
const STINGING_HAIR = { color: "#f7f9e4", width: 1.05, opacity: 0.7, slant: 0.9 };
const PANICLE: ClusteredSpikeStyle = {
  spacing: 10,
  startFraction: 0.2,
  clusterSize: 3,
  budRadii: [3.8, 3.6, 2.6],
  ramp: createRamp("#f4f4cc #d2dc94 #a2b664 #6c8442 #3d5026"),
};
const PANICLE_PATHS = ["0,0 32,-4,50 62,36,100 72,120,120", "0,0 18,10,40 32,54,70 30,104,80"];

function addShoot(scene: Scene, path: string, radii: number[], blade: BladeStyle, placements: LeafPlacement[]): Stem {
  const stem = addHairyStem(scene, { ...STEM, path, radii, hasNodes: true }, STEM_HAIRS);
  for (const leaf of addStalkedLeaves(scene, stem, { blade, placements, petioleRadiusRatios: [0.016, 0.012] })) {
    addHairs(scene, leaf.petiole, { count: 40, length: 9, color: "#4c5a38", width: 0.85 });
    addHairs(scene, leaf.blade, { ...STINGING_HAIR, count: leaf.blade.length * 0.45, length: 8 });
  }
  for (const origin of parsePath(path).slice(1, -1)) {
    for (const degrees of [-112, 112]) {
      addLeaf(scene, {
        blade: { ...GREEN_SEPAL, aspectRatio: 0.22 },
        origin,
        axis: createDirection(degrees, 0.6),
        length: 40,
      });
    }
  }
  return stem;
}

function addPendentPanicles(scene: Scene, node: Vector3, scale: number): void {
  const getRandom = createRandom(node);
  for (const sign of [-1, 1]) {
    for (const offsets of PANICLE_PATHS) {
      const stretch = new Vector3(sign * getRandom(0.9, 1.2), getRandom(0.85, 1.2), 1).multiplyScalar(scale);
      const path = parsePath(offsets).map((offset) => offset.multiply(stretch).add(node));
      const branch = [path[2], offsetPoint(path[2], sign * 18, 14, 6), offsetPoint(path[2], sign * 28, 44, 10)];
      for (const axis of [path, branch]) {
        addSpikeClusters(scene, addStem(scene, { path: axis, radii: [1.6, 1] }), PANICLE);
      }
    }
  }
}

function addStemDetail(scene: Scene): void {
  const segment = { origin: new Vector3(986, 410, 0), axis: createDirection(8, 0.85), length: 370, radius: 54 };
  const { surface } = addStemSegment(scene, { ...segment, crossSection: "square", toneOffset: -0.06 });
  addHairs(scene, { surface }, { count: 500, length: 8 });
  for (const v of [0.25, 0.4, 0.62, 0.75]) {
    addHairRow(scene, createTubeRow(surface, v, 0.02, 0.9), { count: 8, length: 58, curvature: 0, radius: 2.4 });
  }
}

function composeScene(scene: Scene): void {
  const stem = addShoot(
    scene,
    "432,1136 412,930 418,706 438,490 464,322 490,206 504,142",
    [17, 14, 10, 4],
    LEAF,
    FLOWERING_LEAVES,
  );
  [1.1, 1, 0.72].forEach((scale, index) => addPendentPanicles(scene, stem.getNode(index + 2), scale));
  addShoot(
    scene,
    "930,1140,100 944,934,100 954,812,100 963,726,100 967,678,100",
    [13, 10, 4],
    { ...LEAF, ...YOUNG_LEAF, aspectRatio: 0.68 },
    YOUNG_LEAVES,
  );
  addStemDetail(scene);
}

export default { composeScene, thumbnailRegion: { left: 150, top: 40, size: 610 } } satisfies PlantIllustration;
