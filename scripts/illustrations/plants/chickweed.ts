import { Vector3 } from "three";
import { createDirection } from "../geometry/frame";
import { type Attachment, getTipAttachment, tiltTowardsViewer } from "../organs/attachment";
import { BASE_LEAF } from "../organs/blade/presets";
import { addCleftFlower } from "../organs/cleftFlower";
import { type HairRowStyle, addHairRow, createTubeRow } from "../organs/hairRow";
import { addHairs } from "../organs/hairs";
import { type LeafStyle, addLeaf } from "../organs/leaf";
import { addPairedShoot } from "../organs/pairedShoot";
import * as palette from "../organs/palette";
import { type RevolvedStyle, addRevolvedSurface } from "../organs/revolvedSurface";
import { type Stem, addStem } from "../organs/stem";
import { createRamp } from "../rendering/color";
import type { PlantIllustration, Scene } from "../rendering/scene";

const STEM = {
  outline: palette.GREEN_OUTLINE,
  secondaryRamp: palette.RED_BARK_RAMP,
  secondaryWeights: [0.5, 0.1, 0, 0],
};
const LEAF: LeafStyle = {
  length: 138,
  twist: 30,
  petiole: { radii: [3.6, 2.8, 3], outline: palette.GREEN_OUTLINE },
  blade: {
    ...BASE_LEAF,
    profile: "0,0.06 0.06,0.48 0.2,0.88 0.4,1 0.66,0.72 0.87,0.23 1,0",
    aspectRatio: 0.68,
    venation: "net",
    veinCount: 4,
    veinOpacity: 0.5,
    veinStrokeOpacity: 0.4,
    ramp: palette.BRIGHT_LEAF_RAMP,
    secondaryRamp: createRamp("#eef3c4 #abcb78 #6ea04c #3f733a #1f4024"),
    relief: 0.35,
    cellRelief: 0.025,
    undulation: 0.07,
    toneOffset: 0.04,
  },
};
const BUD: RevolvedStyle = {
  profile: "0,0.04 0.14,0.21 0.42,0.27 0.78,0.16 1,0",
  ribs: { count: 5, depth: -0.1 },
  outline: palette.FINE_OUTLINE,
};
/** Each pedicel path continues from the tip of its shoot. */
const SHOOTS = [
  {
    path: "150,1110,-8 250,930,-10 214,740,-20 186,550,-10 214,400 262,306",
    flowers: ["250,256,50 226,214,70"],
    buds: ["292,266,50 318,236,50"],
  },
  {
    path: "250,930,-14 350,690,-130 372,500,-140 376,330,-140 390,200,-140",
    flowers: ["376,150,-90 350,112,-70"],
    buds: ["410,160,-100 428,132,-100"],
    scale: 0.8,
  },
  {
    path: "150,1110 400,970,40 530,770,50 556,560,50 570,380,50 622,250,50",
    flowers: ["586,210,110 548,176,130", "676,216,110 722,190,130", "634,170,90 636,104,100"],
    buds: ["676,270,110 706,312,110"],
  },
  {
    path: "400,970,36 610,846,-20 780,690,-10 846,520 900,380 974,296",
    flowers: ["970,240,60 950,190,80", "1036,274,60 1094,252,80"],
    buds: ["1006,240,50 1026,200,50", "1020,330,70 1036,380,70"],
  },
  {
    path: "530,770,40 690,600,-130 750,430,-140 790,280,-140 836,170,-140",
    flowers: [],
    buds: ["860,130,-100 884,106,-100"],
    scale: 0.72,
  },
  {
    path: "780,690,-12 920,712,50 1030,640,50",
    flowers: ["1066,600,100 1090,556,120"],
    buds: ["1076,668,100 1094,708,100"],
    scale: 0.8,
  },
  { path: "150,1110,4 400,1070,110 540,1044,110", flowers: ["580,1010,160 606,976,180"], buds: [], scale: 0.62 },
];

/** Adds one line of hairs to each internode, on alternate sides. */
function addHairLines(scene: Scene, { surface, nodeParameters }: Stem, style: HairRowStyle): void {
  nodeParameters.slice(1).forEach((end, index) => {
    addHairRow(scene, createTubeRow(surface, index % 2 ? 0.29 : 0.71, nodeParameters[index], end), style);
  });
}

function addShoot(scene: Scene, { path, flowers, buds, scale = 1 }: (typeof SHOOTS)[number]): void {
  const stem = addPairedShoot(scene, {
    stem: { ...STEM, path, radii: [6.6 * scale, 5.8 * scale, 3.8] },
    leaf: { ...LEAF, length: LEAF.length * scale },
    scales: [0.56, 0.74, 0.96, 1.1, 0.86],
    angles: [75, 68, 66],
    petioleRatios: [0.8, 0.6, 0.28, -0.05, -0.2],
  });
  addHairLines(scene, stem, { count: 70, length: 7, curvature: 0.2 });
  const addPedicel = (points: string): Attachment =>
    getTipAttachment(addStem(scene, { path: [stem.getPoint(1), points], radii: [2.4, 2] }));
  for (const points of flowers) addCleftFlower(scene, tiltTowardsViewer(addPedicel(points), 2.2), 46);
  for (const points of buds) {
    addHairs(scene, addRevolvedSurface(scene, { ...BUD, ...addPedicel(points), length: 46 }), {
      count: 110,
      length: 6,
    });
  }
}

function addStemDetail(scene: Scene): void {
  const style = { outline: palette.GREEN_OUTLINE, hasNodes: true, toneOffset: 0.08 };
  const stem = addStem(scene, { ...style, path: "770,1130 782,1010 804,880", radii: [17, 16], cutBase: "solid" });
  addHairLines(scene, stem, { count: 30, length: 22, curvature: 0.25, radius: 1.6 });
  for (const degrees of [-100, 52]) {
    addLeaf(scene, { ...LEAF, origin: stem.getNode(1), axis: createDirection(degrees), length: 80, petioleRatio: 0.4 });
  }
}

function composeScene(scene: Scene): void {
  addStem(scene, {
    ...STEM,
    secondaryWeights: [0.5],
    path: "96,1142 126,1128 156,1106",
    radii: [8, 8],
    cutBase: "solid",
  });
  for (const shoot of SHOOTS) addShoot(scene, shoot);
  addStemDetail(scene);
  addCleftFlower(scene, { origin: new Vector3(1028, 1024, 20), axis: createDirection(10, 7) }, 128);
}

export default { composeScene, thumbnailRegion: { left: 440, top: 52, size: 366 } } satisfies PlantIllustration;
