import { Vector3 } from "three";
import type { PathInput } from "../geometry/curve";
import { createDirection, createFrame, movePoint, offsetPoint, transformPoint } from "../geometry/frame";
import { sampleRange } from "../geometry/interpolation";
import { getTipAttachment, tiltTowardsViewer } from "../organs/attachment";
import type { BladeStyle } from "../organs/blade/bladeStyle";
import { BASE_LEAF, GREEN_SEPAL } from "../organs/blade/presets";
import { PROFILES } from "../organs/blade/profiles";
import { type ClusteredSpikeStyle, addSpikeClusters } from "../organs/clusteredSpike";
import { type FlowerStyle, addFlower, addWhorl } from "../organs/flower";
import { addTwinFruit } from "../organs/fruit";
import { addHairs, addHairyStem } from "../organs/hairs";
import * as palette from "../organs/palette";
import { addRoots } from "../organs/roots";
import { type LeafPlacement, addStalkedLeaves } from "../organs/stalkedLeaf";
import { type Stem, type StemStyle, addStem } from "../organs/stem";
import { createRamp } from "../rendering/color";
import type { PlantIllustration, Scene } from "../rendering/scene";

const STEM: StemStyle = {
  hasNodes: true,
  secondaryRamp: palette.IVORY_RAMP,
  secondaryWeights: [0.9, 0.15, 0, 0],
  outline: palette.GREEN_OUTLINE,
};
const STEM_HAIRS = [
  { density: 4, length: 6.5, color: "#566446", width: 0.7 },
  { density: 1, length: 7, color: "#fafbf0", width: 1, opacity: 0.9 },
];
const LEAF: BladeStyle = {
  ...BASE_LEAF,
  profile: "0,0 0.07,0.42 0.22,0.86 0.42,1 0.68,0.76 0.88,0.3 1,0",
  aspectRatio: 0.44,
  margin: { type: "crenate", count: 27, depth: 0.015, irregularity: 0.12 },
  veinCount: 6,
  cellSize: 12,
  relief: 0.42,
  veinOpacity: 0.55,
  ramp: createRamp("#e4ecb8 #a2c070 #62964a #38683a #1b3a24"),
  toneOffset: 0.1,
};
const YOUNG_LEAF: Partial<BladeStyle> = { ramp: palette.BRIGHT_LEAF_RAMP, toneOffset: 0.02 };
const MALE_STEM_PATH = "450,1082 430,980 424,800 428,566 442,434 455,354 463,308";
const FEMALE_STEM_PATH = "790,1084,20 822,1004,20 845,892,20 872,722,20 887,638,20 895,592,20";
const FRUIT_STALK_PATHS = ["850,690,80 812,668,100", "900,690,100 942,664,120"];
const MALE_LEAVES: LeafPlacement[] = [
  { nodeIndex: 2, midrib: "396,782,10 340,778,20 276,810,10", roll: [-10, -36] },
  { nodeIndex: 2, midrib: "450,788,-10 500,792,-20 556,830,-30", roll: [20, 44] },
  { nodeIndex: 3, midrib: "372,540,30 220,554,70 62,670,60", roll: [-6, -14, -32] },
  { nodeIndex: 3, midrib: "474,552,60 556,606,110 626,756,120", roll: [2, 10, 26] },
  { nodeIndex: 4, midrib: "394,396,-40 250,326,-100 60,330,-120", roll: [-10, -20, -40] },
  { nodeIndex: 4, midrib: "496,412,20 650,384,30 830,430,10", roll: [14, 24, 42] },
  { nodeIndex: 5, midrib: "428,320,10 330,206,20 180,130", roll: [-4, -12, -36] },
  { nodeIndex: 5, midrib: "490,326,-10 624,238,-20 810,226,-40", roll: [6, 18, 40] },
  { nodeIndex: 6, midrib: "456,290,-30 430,214,-50 424,124,-60", roll: [-20, -34], ...YOUNG_LEAF },
  { nodeIndex: 6, midrib: "474,292,20 520,214,40 596,150,40", roll: [30, 40], ...YOUNG_LEAF },
];
const FEMALE_LEAVES: LeafPlacement[] = [
  { nodeIndex: 2, midrib: "818,870,30 750,866,40 668,910,30", roll: [-10, -34] },
  { nodeIndex: 2, midrib: "876,878,10 950,872 1030,914,-10", roll: [16, 40] },
  { nodeIndex: 3, midrib: "832,696,-10 750,700,-80 664,764,-130", roll: [-16, -38] },
  { nodeIndex: 3, midrib: "918,706,50 1040,716,80 1148,816,70", roll: [6, 14, 32] },
  { nodeIndex: 4, midrib: "862,610,50 784,540,70 666,504,60", roll: [-8, -30] },
  { nodeIndex: 4, midrib: "918,616 1020,556,-20 1150,552,-40", roll: [12, 38] },
  { nodeIndex: 5, midrib: "890,574 876,496,-10 880,404,-20", roll: [-16, -30], ...YOUNG_LEAF },
  { nodeIndex: 5, midrib: "904,576,40 950,496,50 1030,428,40", roll: [16, 36], ...YOUNG_LEAF },
];
const MALE_SPIKES = [
  { nodeIndex: 5, path: "410,260,80 362,150,90 318,62,90" },
  { nodeIndex: 5, path: "486,250,90 510,150,100 550,58,100" },
  { nodeIndex: 4, path: "550,344,70 660,210,80 752,104,80" },
  { nodeIndex: 4, path: "364,356,70 250,280,80 120,216,80" },
];
const SPIKE: ClusteredSpikeStyle = {
  spacing: 38,
  startFraction: 0.42,
  clusterSize: 3,
  budRadii: [5, 5, 4.2],
  ramp: createRamp("#f8f8cc #d8e488 #a8c256 #6e8e38 #3d5424"),
};
const RHIZOME: StemStyle = {
  hasNodes: true,
  hasRoundedTip: true,
  ramp: palette.IVORY_RAMP,
  secondaryRamp: palette.BROWN_RAMP,
};
/** One rhizome per sex, because the species is dioecious. */
const RHIZOME_PATHS = [
  "270,1136 350,1098 450,1082 520,1090 584,1070",
  "650,1126,20 714,1096,20 790,1084,20 900,1094,20 990,1076,20",
];
const SEPAL: BladeStyle = { ...GREEN_SEPAL, profile: PROFILES.ovate, aspectRatio: 0.84, fold: 0, arch: -0.3 };
const FRUIT = { elongation: 1.08, ramp: palette.BRIGHT_LEAF_RAMP, toneOffset: -0.12, outline: palette.FINE_OUTLINE };
const MALE_FLOWER: FlowerStyle = {
  petal: SEPAL,
  petalCount: 3,
  centerRatio: 0.06,
  stamens: { count: 11, lengthRatio: 0.7, antherRatio: 0.055, antherRamp: palette.YELLOW_RAMP },
};
const SPIKE_FLOWER: FlowerStyle = {
  petal: { ...SEPAL, aspectRatio: 0.72, ramp: SPIKE.ramp, toneOffset: -0.14 },
  petalCount: 3,
  centerRatio: 0.17,
  centerRamp: palette.YELLOW_RAMP,
};

function addShoot(scene: Scene, path: string, radii: number[], placements: LeafPlacement[]): Stem {
  const stem = addHairyStem(scene, { ...STEM, path, radii }, STEM_HAIRS);
  addStalkedLeaves(scene, stem, { blade: LEAF, placements, petioleRadiusRatios: [0.016, 0.012] });
  addRoots(scene, { origin: stem.getNode(0), count: 8, length: 62, spread: 16, ramp: palette.BROWN_RAMP, radius: 2.4 });
  return stem;
}

function addBilobedFruit(scene: Scene, path: PathInput, radius: number): void {
  const tip = getTipAttachment(addStem(scene, { path, radii: [1.4 + radius * 0.06] }));
  const frame = createFrame(tip.axis);
  addWhorl(scene, { ...tip, blade: SEPAL, count: 3, length: radius * 0.8, baseRadius: 2, elevations: [-25, 0] });
  for (const lobe of addTwinFruit(scene, { ...FRUIT, ...tip, radius, offset: [0.8, 0.72] })) {
    addHairs(scene, lobe, { count: radius * 9, length: 3 + radius * 0.16, color: "#3c4a2a", width: 0.8 });
  }
  for (const bend of [-0.3 * radius, 0.3 * radius]) {
    const stylePath = sampleRange(2, (t) =>
      transformPoint(tip.origin, frame, radius * (1.4 + 0.7 * t), bend * t * t, 0),
    );
    addStem(scene, { path: stylePath, radii: [radius * 0.09, radius * 0.03] });
  }
}

function addMaleSpike(scene: Scene, path: PathInput): void {
  const rachis = addStem(scene, { path, radii: [2.8, 1.6], toneOffset: -0.15 });
  for (const { origin, axis, fraction } of addSpikeClusters(scene, rachis, SPIKE).slice(0, -1)) {
    const attachment = tiltTowardsViewer({ origin: offsetPoint(movePoint(origin, axis, -7), 0, 0, 16), axis }, 4);
    addFlower(scene, { ...SPIKE_FLOWER, ...attachment, radius: 23 - 6 * fraction });
  }
}

function composeScene(scene: Scene): void {
  for (const path of RHIZOME_PATHS) addStem(scene, { ...RHIZOME, path, radii: [5, 7, 7, 3] });
  const maleStem = addShoot(scene, MALE_STEM_PATH, [8.5, 8.5, 7, 4], MALE_LEAVES);
  for (const { nodeIndex, path } of MALE_SPIKES) addMaleSpike(scene, [maleStem.getNode(nodeIndex), path]);
  const femaleStem = addShoot(scene, FEMALE_STEM_PATH, [7.5, 7, 4], FEMALE_LEAVES);
  for (const path of FRUIT_STALK_PATHS) addBilobedFruit(scene, [femaleStem.getNode(3), path], 12);
  addFlower(scene, { ...MALE_FLOWER, origin: new Vector3(160, 950, 0), axis: createDirection(-10, 3), radius: 108 });
  addBilobedFruit(scene, "1010,310 1016,262 1028,216", 54);
}

export default { composeScene, thumbnailRegion: { left: 170, top: 40, size: 620 } } satisfies PlantIllustration;
