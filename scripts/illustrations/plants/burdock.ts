import { MathUtils, type Vector3 } from "three";
import { parsePath } from "../geometry/curve";
import {
  type Frame,
  GOLDEN_ANGLE,
  createDirection,
  createFrame,
  getElevatedVector,
  movePoint,
} from "../geometry/frame";
import { type Attachment, getTipAttachment, tiltTowardsViewer } from "../organs/attachment";
import type { BladeStyle } from "../organs/blade/bladeStyle";
import { BASE_LEAF } from "../organs/blade/presets";
import { PROFILES } from "../organs/blade/profiles";
import { addFloret } from "../organs/flower";
import { addBerry } from "../organs/fruit";
import { addHairs } from "../organs/hairs";
import { addUmbel } from "../organs/inflorescence";
import * as palette from "../organs/palette";
import { type LeafPlacement, addPlacedLeaves } from "../organs/placedLeaves";
import { type Stem, type StemStyle, addStem } from "../organs/stem";
import { addTaproot } from "../organs/taproot";
import { type ColorRamp, createRamp } from "../rendering/color";
import type { PlantIllustration, Scene } from "../rendering/scene";

const FELT_RAMP = createRamp("#e8ecd8 #c0cab0 #9caa92 #748570 #4c5c48");
const FLORET_RAMP = createRamp("#f8d8ee #dc8cc8 #b452a0 #7e2e74 #481844");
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
  backRamp: FELT_RAMP,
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
const BRACT_COUNT = 190;
const FLORET_COUNT = 34;

function addHookedBracts(scene: Scene, center: Vector3, frame: Frame, radius: number, ramp: ColorRamp): void {
  const radii = [0.085, 0.032, 0.018, 0.011].map((ratio) => ratio * radius);
  const bract = {
    radii,
    ramp,
    secondaryRamp: palette.AUTUMN_RAMP,
    secondaryWeights: [0, 0, 0.7],
    toneOffset: -0.18,
    shadowStrength: 0.25,
    outline: { ...palette.FINE_OUTLINE, width: 0.45 },
  };
  for (let index = 0; index < BRACT_COUNT; index++) {
    const elevation = MathUtils.radToDeg(Math.asin((1.88 * index) / BRACT_COUNT - 0.92));
    const path = parsePath("0.9,-5 1.3,0 1.6,1 1.66,4 1.56,6").map(({ x, y }) =>
      movePoint(center, getElevatedVector(frame, index * GOLDEN_ANGLE, elevation + y), x * radius),
    );
    if (path[0].z > center.z - radius * 0.4) addStem(scene, { ...bract, path });
  }
}

function addBur(scene: Scene, stalk: Stem, radius: number, ramp: ColorRamp): Attachment {
  const attachment = tiltTowardsViewer(getTipAttachment(stalk), 0.3);
  const { center, apex } = addBerry(scene, { ...attachment, radius, ramp, outline: palette.FINE_OUTLINE });
  addHookedBracts(scene, center, createFrame(apex.axis), radius, ramp);
  return apex;
}

function addFloretTuft(scene: Scene, { origin, axis }: Attachment, radius: number): void {
  const outline = { color: "#481844", width: 0.55 };
  const tuft = { axis, rayCount: FLORET_COUNT, rayLength: radius * 1.55, rayRadius: 2.2, spread: 27 };
  for (const tip of addUmbel(scene, {
    ...tuft,
    origin: movePoint(origin, axis, -0.7 * radius),
    stalk: { ramp: FLORET_RAMP, outline, toneOffset: -0.2 },
  })) {
    addFloret(scene, { ...tip, radius: 5, ramp: FLORET_RAMP, centerRamp: palette.PURPLE_RAMP, outline });
    addStem(scene, {
      path: [tip.origin, movePoint(tip.origin, tip.axis, 9)],
      radii: [1.2, 0.7],
      ramp: FLORET_RAMP,
      outline,
    });
  }
}

function addFloweringStem(scene: Scene): void {
  const stem = addStem(scene, {
    ...STALK,
    path: "920,800 928,680 922,544 932,426 924,206",
    radii: [12, 9, 5.5],
    hasNodes: true,
    cutBase: "solid",
  });
  const blade = { ...LEAF, profile: PROFILES.ovate, aspectRatio: 0.68, veinCount: 5, cellSize: 14 };
  addPlacedLeaves(scene, stem, {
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
  const leaves = addPlacedLeaves(scene, root, {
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
