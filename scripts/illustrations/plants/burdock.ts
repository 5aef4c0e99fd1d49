import { createDirection, movePoint } from "../geometry/frame";
import type { BladeStyle } from "../organs/blade/bladeStyle";
import { BASE_LEAF } from "../organs/blade/presets";
import { PROFILES } from "../organs/blade/profiles";
import { addBur, addFloretTuft } from "../organs/bur";
import { addHairs } from "../organs/hairs";
import * as palette from "../organs/palette";
import { type LeafPlacement, addStalkedLeaves } from "../organs/stalkedLeaf";
import { type StemStyle, addStem } from "../organs/stem";
import { addTaproot } from "../organs/taproot";
import { createRamp } from "../rendering/color";
import type { PlantIllustration, Scene } from "../rendering/scene";

const TOMENTUM_RAMP = createRamp("#e8ecd8 #c0cab0 #9caa92 #748570 #4c5c48");
const STALK: StemStyle = {
  grooveCount: 9,
  secondaryRamp: palette.PURPLE_RAMP,
  secondaryWeights: [0.75, 0.45, 0.15, 0],
  toneOffset: -0.08,
  outline: palette.GREEN_OUTLINE,
};
const LEAF: BladeStyle = {
  ...BASE_LEAF,
  profile: "0,0 -0.04,0.14 -0.14,0.36 -0.13,0.7* 0.04,0.97 0.3,0.98 0.6,0.72 0.86,0.32 1,0",
  aspectRatio: 0.8,
  margin: { type: "crenate", count: 9, depth: 0.022, irregularity: 0.9 },
  veinCount: 6,
  cellSize: 22,
  cellRelief: 0.06,
  cellVeinOpacity: 0.22,
  backRamp: TOMENTUM_RAMP,
  undulation: 0.4,
  fold: 0.25,
  toneOffset: 0.14,
};
const BASAL_LEAVES: LeafPlacement[] = [
  { midrib: "396,440,-50 380,250,-40 316,54,-60", roll: [4, -6, -24] },
  { midrib: "262,660,50 152,640,70 52,700,60", roll: [-6, -14, -26] },
  { midrib: "566,696,50 694,706,70 820,800,60", roll: [184, 196, 206], veinColor: "#f2f0d8", hatchOpacity: 0.15 },
  { midrib: "500,500,-130 580,400,-140 680,310,-150", roll: [20, 40] },
];
const STEM_LEAVES: LeafPlacement[] = [
  { nodeIndex: 1, midrib: "880,620,-30 820,570,-30 736,546,-40", roll: [-10, -36] },
  { nodeIndex: 2, midrib: "990,556,30 1072,590,50 1140,680,40", roll: [10, 36] },
  { nodeIndex: 3, midrib: "880,440,-20 820,452,-20 750,486,-30", roll: [-20, -40] },
];
/** Each head is on a short stalk at stem fraction `t`. */
const HEADS = [
  { t: 1, degrees: 4, tilt: 0, radius: 40 },
  { t: 0.89, degrees: -66, tilt: 0.2, radius: 37 },
  { t: 0.83, degrees: 66, tilt: 0.3, radius: 36 },
  { t: 0.62, degrees: -52, tilt: 0.5, radius: 38 },
  { t: 0.43, degrees: 48, tilt: 0.5, radius: 36 },
];
const PEDUNCLE_LENGTH = 46;

function addFloweringStem(scene: Scene): void {
  const stem = addStem(scene, {
    ...STALK,
    path: "920,800 928,680 922,544 932,426 924,206",
    radii: [12, 9, 5.5],
    hasNodes: true,
    cutBase: "solid",
  });
  const blade = { ...LEAF, profile: PROFILES.ovate, aspectRatio: 0.68, veinCount: 5, cellSize: 14 };
  addStalkedLeaves(scene, stem, {
    blade,
    placements: STEM_LEAVES,
    petioleRadiusRatios: [0.028, 0.02, 0.01],
    endsAtBlade: true,
  });
  for (const { t, degrees, tilt, radius } of HEADS) {
    const path = [stem.getPoint(t), movePoint(stem.getPoint(t), createDirection(degrees, tilt), PEDUNCLE_LENGTH)];
    const stalk = addStem(scene, { path, radii: [5, 3.6], outline: palette.GREEN_OUTLINE });
    addFloretTuft(scene, addBur(scene, stalk, radius, palette.STEM_RAMP), radius);
  }
}

function composeScene(scene: Scene): void {
  const root = addTaproot(scene, {
    path: "400,790,10 402,900 446,1030 540,1116 660,1148",
    radii: [33, 31, 24, 16, 9, 2],
    lateralCount: 10,
    lateralLength: 90,
  });
  const leaves = addStalkedLeaves(scene, root, {
    blade: LEAF,
    placements: BASAL_LEAVES,
    petiole: STALK,
    petioleRadiusRatios: [0.046, 0.03, 0.022, 0.011],
    endsAtBlade: true,
  });
  for (const { petiole } of leaves) addHairs(scene, petiole, { count: 260, length: 4, opacity: 0.45 });
  addFloweringStem(scene);
  const dryStalk = addStem(scene, {
    path: "960,1146 972,1100 990,1050",
    radii: [7, 6],
    ramp: palette.BROWN_RAMP,
    cutBase: "solid",
  });
  addBur(scene, dryStalk, 68, palette.BROWN_RAMP);
}

export default { composeScene, thumbnailRegion: { left: 706, top: 30, size: 440 } } satisfies PlantIllustration;
