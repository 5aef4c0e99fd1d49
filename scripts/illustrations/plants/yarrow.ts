import { Vector3 } from "three";
import type { PathInput } from "../geometry/curve";
import { createDirection, offsetPoint } from "../geometry/frame";
import { interpolateValues } from "../geometry/interpolation";
import { createRandom } from "../geometry/random";
import { getTipAttachment } from "../organs/attachment";
import type { BladeStyle } from "../organs/blade/bladeStyle";
import { BASE_LEAF } from "../organs/blade/presets";
import { addCyme } from "../organs/cyme";
import { addHairyStem } from "../organs/hairs";
import { addLeaf } from "../organs/leaf";
import * as palette from "../organs/palette";
import { addRadiateHead, addRadiateHeadDetail } from "../organs/radiateHead";
import { addRoots } from "../organs/roots";
import { arrangeAlongStem } from "../organs/shoot";
import { type Stem, type StemStyle, addStem } from "../organs/stem";
import { createRamp } from "../rendering/color";
import type { PlantIllustration, Scene } from "../rendering/scene";

const STEM: StemStyle = {
  ramp: createRamp("#eef0d4 #c4d09c #94aa74 #627a50 #3a4c32"),
  outline: { ...palette.GREEN_OUTLINE, width: 1 },
};
const SEGMENT: BladeStyle = {
  ...BASE_LEAF,
  profile: [
    "0,0.018 0.1,0.018! 0.13,0.1! 0.1,0.19! 0.17,0.135! 0.27,0.25! 0.22,0.115! 0.3,0.11! 0.2,0.07! 0.17,0.018!",
    "0.33,0.018! 0.39,0.11! 0.38,0.21! 0.44,0.145! 0.57,0.26! 0.49,0.12! 0.58,0.11! 0.45,0.07! 0.41,0.018!",
    "0.56,0.018! 0.65,0.09! 0.66,0.17! 0.7,0.115! 0.82,0.17! 0.72,0.07! 0.64,0.018!",
    "0.76,0.018! 0.84,0.075! 0.94,0.1! 0.84,0.018! 0.91,0.026! 1,0",
  ].join(" "),
  veinCount: 0,
  veinOpacity: 0,
  veinStrokeOpacity: 0,
  hatchOpacity: 0,
  cellSize: undefined,
  ramp: palette.BRIGHT_LEAF_RAMP,
  outline: { color: "#22381e", width: 0.4, opacity: 0.8 },
  relief: 0,
  shadowStrength: 0.5,
};
const PINNA_SPACING = 17;
const PINNA_SCALES = [0.4, 0.8, 1, 0.9, 0.35];
const LEAVES = [
  { t: 0.01, path: "430,960,40 250,925,60 70,1010,60", halfWidth: 56 },
  { t: 0.03, path: "690,900,-40 900,775,-50 1130,790,-50", halfWidth: 56 },
  { t: 0.16, path: "450,795,-30 300,705,-50 125,700,-60", halfWidth: 54 },
  { t: 0.32, path: "700,700,30 860,610,40 1040,625,40", halfWidth: 48 },
  { t: 0.48, path: "480,610,20 340,540,30 190,470,30", halfWidth: 42 },
  { t: 0.64, path: "720,510,-20 880,465,-30", halfWidth: 30 },
  { t: 0.74, path: "510,462,30 400,432,40", halfWidth: 24 },
];
const BRANCHES = [
  { t: 0.64, center: new Vector3(890, 175, 0), radius: 115 },
  { t: 0.74, center: new Vector3(335, 170, 10), radius: 115 },
  { t: 0.82, center: new Vector3(715, 185, 110), radius: 105 },
  { t: 0.89, center: new Vector3(510, 180, 110), radius: 105 },
  { t: 0.95, center: new Vector3(745, 122, -50), radius: 135 },
  { t: 0.995, center: new Vector3(520, 116, -50), radius: 140 },
];

function addWoollyStem(scene: Scene, path: PathInput, radii: number[]): Stem {
  const outline = { ...palette.FINE_OUTLINE, opacity: 0.5 };
  const hairs = { density: radii[0] * 0.17, length: 4 + radii[0] * 0.8, slant: 0.7, curl: 0.28 };
  // Both layers have the same random seed, so the wider one outlines the white one.
  return addHairyStem(scene, { ...STEM, path, radii, outline, toneOffset: 0.14 }, [
    { ...hairs, color: "#5e6a52", width: 2.5, opacity: 0.6 },
    { ...hairs, color: "#ffffff", width: 1.3, opacity: 0.95 },
  ]);
}

/** Adds a narrow leaf whose dissected pinnae lie in several planes. */
function addYarrowLeaf(scene: Scene, path: PathInput, halfWidth: number): void {
  const rachis = addStem(scene, { ...STEM, path, radii: [halfWidth / 14, 1] });
  const nodeCount = Math.round(rachis.length / (PINNA_SPACING * (0.5 + halfWidth / 60)));
  const nodes = arrangeAlongStem(rachis, {
    arrangement: "opposite",
    nodeCount,
    range: [0.05, 0.99],
    angles: [75, 68, 62, 38],
  });
  for (const node of nodes) {
    const getRandom = createRandom(node.origin, node.axis);
    const length = halfWidth * interpolateValues(PINNA_SCALES, node.fraction) * getRandom(1.05, 1.3);
    const blade = { ...SEGMENT, toneOffset: getRandom(0.1, 0.26) };
    addLeaf(scene, { origin: node.origin, axis: offsetPoint(node.axis, 0, 0, getRandom(-0.5, 0.5)), blade, length });
  }
  addLeaf(scene, { ...getTipAttachment(rachis), blade: SEGMENT, length: halfWidth * 0.4 });
}

function addCorymbBranch(scene: Scene, start: Vector3, center: Vector3, radius: number): void {
  const lateralOffset = center.x - start.x;
  const fork = offsetPoint(center, -lateralOffset * 0.3, 135, -center.z * 0.3);
  const middle = offsetPoint(start.clone().lerp(fork, 0.5), lateralOffset * 0.05, 8);
  addWoollyStem(scene, [start, middle, fork], [4.4, 3.2]);
  const head = { origin: fork, center, radius, axis: createDirection(lateralOffset / 24, 0.45) };
  const tips = addCyme(scene, {
    ...head,
    tipCount: 26,
    branchCount: 2,
    pedicelRadius: 1.2,
    contraction: 0.03,
    stalk: { ramp: STEM.ramp },
  });
  for (const tip of tips) {
    addRadiateHead(scene, tip, STEM);
  }
}

function composeScene(scene: Scene): void {
  const stem = addWoollyStem(scene, "560,1070 566,830 602,560 612,330", [10, 8, 6.5, 4]);
  for (const { t, path, halfWidth } of LEAVES) addYarrowLeaf(scene, [stem.getPoint(t), path], halfWidth);
  for (const { t, center, radius } of BRANCHES) addCorymbBranch(scene, stem.getPoint(t), center, radius);
  const rhizome = addStem(scene, {
    path: [stem.getPoint(0.01), "535,1096 450,1104 350,1092"],
    radii: [11, 8, 4],
    ramp: palette.BROWN_RAMP,
    hasRoundedTip: true,
  });
  for (const t of [0.15, 0.45, 0.8]) {
    addRoots(scene, {
      origin: rhizome.getPoint(t),
      count: 5,
      length: 43,
      spread: 10,
      radius: 2,
      ramp: palette.BROWN_RAMP,
    });
  }
  const headBase = addRadiateHeadDetail(scene, new Vector3(1030, 995, 90));
  addWoollyStem(scene, [offsetPoint(headBase, -6, 30), headBase], [5, 6]);
}

export default { composeScene, thumbnailRegion: { left: 190, top: 30, size: 660 } } satisfies PlantIllustration;
