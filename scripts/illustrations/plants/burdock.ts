import { MathUtils, type Vector3 } from "three";
import { parsePath } from "../geometry/curve";
import { type Frame, GOLDEN_ANGLE, createFrame, getElevatedVector, movePoint } from "../geometry/frame";
import { type Attachment, getTipAttachment, tiltTowardsViewer } from "../organs/attachment";
import type { BladeStyle } from "../organs/blade/bladeStyle";
import { BASE_LEAF } from "../organs/blade/presets";
import { PROFILES } from "../organs/blade/profiles";
import { addFloret } from "../organs/flower";
import { addBerry } from "../organs/fruit";
import { addHairs } from "../organs/hairs";
import { addUmbel } from "../organs/inflorescence";
import { AUTUMN_RAMP, BROWN_RAMP, FINE_OUTLINE, GREEN_OUTLINE, PURPLE_RAMP, STEM_RAMP } from "../organs/palette";
import { type LeafPlacement, addPlacedLeaves } from "../organs/placedLeaves";
import { type Stem, type StemStyle, addStem } from "../organs/stem";
import { addTaproot } from "../organs/taproot";
import { type ColorRamp, createRamp } from "../rendering/color";
import type { PlantIllustration, Scene } from "../rendering/scene";

const FELT_RAMP = createRamp("#e8ecd8 #c0cab0 #9caa92 #748570 #4c5c48");
const FLORET_RAMP = createRamp("#f8d8ee #dc8cc8 #b452a0 #7e2e74 #481844");
const STALK: StemStyle = {
  grooveCount: 9,
  secondaryRamp: PURPLE_RAMP,
  secondaryWeights: [0.75, 0.45, 0.15, 0],
  toneOffset: -0.08,
  outline: GREEN_OUTLINE,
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
  { midrib: "276,626,50 184,716,80 100,904,60", roll: [-16, -28, -30] },
  { midrib: "550,660,50 666,720,70 770,880,60", roll: [184, 196, 206], veinColor: "#f2f0d8", hatchOpacity: 0.15 },
  { midrib: "500,500,-130 580,400,-140 680,310,-150", roll: [20, 40] },
];
const STEM_LEAVES: LeafPlacement[] = [
  { nodeIndex: 1, midrib: "990,630,30 1066,660,50 1130,750,40", roll: [10, 36] },
  { nodeIndex: 2, midrib: "868,500,30 790,490,50 700,540,40", roll: [-10, -36] },
  { nodeIndex: 3, midrib: "984,420,20 1050,440,30 1122,500,20", roll: [20, 40] },
  { nodeIndex: 4, midrib: "896,250,-20 860,214,-20 812,196,-30", roll: [-30] },
];
const HEADS = [
  { nodeIndex: 4, path: "924,220 930,178", radius: 40 },
  { nodeIndex: 4, path: "966,258,30 1004,232,50", radius: 34 },
  { nodeIndex: 3, path: "990,372,40 1040,352,70", radius: 36 },
  { nodeIndex: 2, path: "850,420,-20 796,320,-10 770,250", radius: 39 },
  { nodeIndex: 2, path: "896,480,40 870,440,70", radius: 34 },
];
const BRACT_COUNT = 190;
const FLORET_COUNT = 34;

function addHookedBracts(scene: Scene, center: Vector3, frame: Frame, radius: number, ramp: ColorRamp): void {
  const radii = [0.085, 0.032, 0.018, 0.011].map((ratio) => ratio * radius);
  const bract = {
    radii,
    ramp,
    secondaryRamp: AUTUMN_RAMP,
    secondaryWeights: [0, 0, 0.7],
    toneOffset: -0.18,
    shadowStrength: 0.25,
    outline: { ...FINE_OUTLINE, width: 0.45 },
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
  const { center, apex } = addBerry(scene, { ...attachment, radius, ramp, outline: FINE_OUTLINE });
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
    addFloret(scene, { ...tip, radius: 5, ramp: FLORET_RAMP, centerRamp: PURPLE_RAMP, outline });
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
    path: "920,800 928,670 922,530 932,410 922,272",
    radii: [12, 9, 5.5],
    hasNodes: true,
    cutBase: "solid",
  });
  const blade = { ...LEAF, profile: PROFILES.ovate, aspectRatio: 0.68, veinCount: 5, cellSize: 14 };
  addPlacedLeaves(scene, stem, { blade, placements: STEM_LEAVES, petioleRadiusRatios: [0.028, 0.02, 0.01] });
  for (const { nodeIndex, path, radius } of HEADS) {
    const stalk = addStem(scene, { path: [stem.getNode(nodeIndex), path], radii: [5, 3.6], outline: GREEN_OUTLINE });
    addFloretTuft(scene, addBur(scene, stalk, radius, STEM_RAMP), radius);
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
    petioleRadiusRatios: [0.044, 0.028, 0.022, 0.018],
  });
  for (const { petiole } of leaves) addHairs(scene, petiole, { count: 260, length: 4, opacity: 0.45 });
  addFloweringStem(scene);
  const dryStalk = addStem(scene, {
    path: "960,1146 972,1100 990,1050",
    radii: [7, 6],
    ramp: BROWN_RAMP,
    cutBase: "solid",
  });
  addBur(scene, dryStalk, 68, BROWN_RAMP);
}

export default { composeScene, thumbnailRegion: { left: 684, top: 48, size: 460 } } satisfies PlantIllustration;
