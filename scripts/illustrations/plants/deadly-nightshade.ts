import { Vector3 } from "three";
import { createDirection } from "../geometry/frame";
import { getTipAttachment, tiltTowardsViewer } from "../organs/attachment";
import type { BladeStyle } from "../organs/blade/bladeStyle";
import { BASE_LEAF, GREEN_SEPAL } from "../organs/blade/presets";
import { addStamens, addWhorl } from "../organs/flower";
import { addBerry } from "../organs/fruit";
import { type BerrySectionOptions, addBerrySection } from "../organs/fruitSection";
import * as palette from "../organs/palette";
import { type RevolvedStyle, addRevolvedSurface } from "../organs/revolvedSurface";
import { addStalkedLeaves } from "../organs/stalkedLeaf";
import { type Stem, type StemOptions, addStem } from "../organs/stem";
import { createRamp } from "../rendering/color";
import type { PlantIllustration, Scene } from "../rendering/scene";

const STEM: StemOptions = {
  path: "372,1140 392,960 480,770 520,570 630,400 720,260 836,176",
  radii: [15, 13, 11, 8, 4.5],
  ramp: palette.BRIGHT_LEAF_RAMP,
  outline: palette.GREEN_OUTLINE,
  hatchOpacity: 0.25,
  hasNodes: true,
  cutBase: "fleshy",
};
const LEAF: BladeStyle = {
  ...BASE_LEAF,
  profile: "0,0.04 0.09,0.26 0.24,0.82 0.43,1 0.67,0.72 0.87,0.2 1,0",
  aspectRatio: 0.54,
  venation: "net",
  veinCount: 6,
  cellSize: 15,
  cellRelief: 0.03,
  relief: 0.45,
  toneOffset: 0.12,
};
/** Each node has one large and one small leaf. */
const LEAVES = [
  { nodeIndex: 1, midrib: "356,934,-10 200,820,-10 56,616,-40", roll: [0, -10, -32] },
  { nodeIndex: 1, midrib: "362,974,20 262,1000,40 150,1090,30", roll: [0, -26] },
  { nodeIndex: 2, midrib: "530,756,-20 820,716,-40 1130,806,-70", roll: [14, 30, 48] },
  { nodeIndex: 2, midrib: "454,750,-60 376,680,-110 262,640,-140", roll: [0, -20] },
  { nodeIndex: 3, midrib: "484,540,-20 310,380,-40 96,262,-70", roll: [6, -6, -30] },
  { nodeIndex: 3, midrib: "550,566,-60 650,546,-110 776,566,-140", roll: [10, 30] },
  { nodeIndex: 4, midrib: "670,390,-30 900,340,-60 1148,412,-90", roll: [18, 30, 48] },
  { nodeIndex: 4, midrib: "610,382,10 540,326,30 452,300,20", roll: [0, -24] },
  { nodeIndex: 5, midrib: "696,244,-20 550,150,-60 350,92,-100", roll: [-10, -24, -44] },
  { nodeIndex: 5, midrib: "722,240,10 724,170,20 700,96,10", roll: [0, 30] },
  { nodeIndex: 6, midrib: "850,166 950,118,10 1084,104,-10", roll: [6, 40] },
  { nodeIndex: 6, midrib: "836,164,-20 832,110,-30 846,52,-40", roll: [0, -30] },
];
const SEPAL: BladeStyle = {
  ...GREEN_SEPAL,
  profile: "0,0.4 0.34,1 0.6,0.74 0.82,0.26 1,0",
  aspectRatio: 0.6,
  veinCount: 2,
  ramp: palette.BRIGHT_LEAF_RAMP,
  outline: palette.GREEN_OUTLINE,
};
const COROLLA: RevolvedStyle = {
  profile: "0,0.06 0.14,0.19 0.45,0.26 0.76,0.27 0.92,0.32 1,0.42",
  ramp: createRamp("#dcb8bc #a87488 #7c4660 #542a42 #2e1524"),
  secondaryRamp: palette.AUTUMN_RAMP,
  secondaryWeights: [1, 0.8, 0.2, 0, 0],
  interior: { ramp: palette.PURPLE_RAMP, toneOffset: 0.14 },
  lobes: { count: 5, depth: 0.13, isPointed: true },
  ribs: { count: 15, depth: 0.02 },
};
const FLOWER_CALYX: RevolvedStyle = {
  profile: "-0.05,0.035 0.02,0.15 0.18,0.245 0.46,0.33",
  ramp: palette.BRIGHT_LEAF_RAMP,
  lobes: { count: 5, depth: 0.52, isPointed: true },
  toneOffset: -0.08,
};
const FLOWERS = [
  { nodeIndex: 4, path: "720,404,50 780,462,80", length: 160 },
  { nodeIndex: 5, path: "812,230,50 890,280,80", length: 132 },
];
const BERRIES = [
  { nodeIndex: 1, path: "476,960,30 546,1030,60", radius: 54 },
  { nodeIndex: 2, path: "610,800,50 706,890,80", radius: 56 },
  { nodeIndex: 3, path: "446,548,40 366,580,70", radius: 50 },
];
const SECTION: BerrySectionOptions = {
  center: new Vector3(1010, 1060, 0),
  axis: createDirection(195),
  radius: 90,
  elongation: 0.94,
  layers: [
    { extent: 0.28, ramp: palette.PURPLE_RAMP, tone: 0.26 },
    { extent: 0.92, ramp: palette.PURPLE_RAMP, tone: 0.55 },
    { extent: 1, ramp: palette.BLACK_RAMP, tone: 0.7 },
  ],
  seedRings: [
    { count: 14, extent: 0.4 },
    { count: 20, extent: 0.59 },
    { count: 26, extent: 0.77 },
  ],
  seedRadius: 5,
  septumWidth: 10,
  seedRamp: palette.BROWN_RAMP,
};

function addFruit(scene: Scene, pedicel: Stem, radius: number): void {
  const attachment = tiltTowardsViewer(getTipAttachment(pedicel), 2.6);
  const calyx = { blade: SEPAL, count: 5, length: radius * 2, baseRadius: 4, jitter: 4 };
  addWhorl(scene, { ...attachment, ...calyx, elevations: [16, 10] });
  addBerry(scene, { ...attachment, radius, ramp: palette.BLACK_RAMP, elongation: 0.86, gloss: 1.1, toneOffset: 0.08 });
}

function addBellFlower(scene: Scene, pedicel: Stem, length: number): void {
  const attachment = tiltTowardsViewer(getTipAttachment(pedicel), 0.5);
  const ring = { ...attachment, count: 5, baseRadius: 5 };
  addRevolvedSurface(scene, { ...COROLLA, ...attachment, length });
  addRevolvedSurface(scene, { ...FLOWER_CALYX, ...attachment, length });
  addStamens(scene, {
    ...ring,
    length: length * 0.74,
    elevations: [85, 88],
    antherRadius: 4,
    antherRamp: palette.IVORY_RAMP,
  });
}

function composeScene(scene: Scene): void {
  const stem = addStem(scene, STEM);
  const addPedicel = (nodeIndex: number, path: string): Stem =>
    addStem(scene, { path: [stem.getNode(nodeIndex), path], radii: [4.4, 4, 5.6] });
  addStalkedLeaves(scene, stem, { blade: LEAF, placements: LEAVES, petioleRadiusRatios: [0.016, 0.012] });
  for (const { nodeIndex, path, length } of FLOWERS) addBellFlower(scene, addPedicel(nodeIndex, path), length);
  for (const { nodeIndex, path, radius } of BERRIES) addFruit(scene, addPedicel(nodeIndex, path), radius);
  addBerrySection(scene, SECTION);
}

export default { composeScene, thumbnailRegion: { left: 400, top: 634, size: 510 } } satisfies PlantIllustration;
