import { Vector3 } from "three";
import { createDirection, movePoint } from "../geometry/frame";
import { type Attachment, getTipAttachment, tiltTowardsViewer } from "../organs/attachment";
import { addBlade } from "../organs/blade/blade";
import type { BladeStyle } from "../organs/blade/bladeStyle";
import { BASE_LEAF, GREEN_SEPAL, WHITE_PETAL } from "../organs/blade/presets";
import { type FlowerStyle, addFlower, addWhorl } from "../organs/flower";
import { addBerry } from "../organs/fruit";
import { addPairedShoot } from "../organs/pairedShoot";
import * as palette from "../organs/palette";
import { addRoots } from "../organs/roots";
import { addStem } from "../organs/stem";
import { addStemSegment } from "../organs/stemSegment";
import { createRamp } from "../rendering/color";
import type { PlantIllustration, Scene } from "../rendering/scene";

type Shoot = {
  path: string;
  pedicels: { nodeIndex: number; path: string; addOrgan(scene: Scene, attachment: Attachment): void }[];
};

const CROWN = new Vector3(470, 1040, 0);
const STEM = { radii: [6.8, 5.8, 3.4], ridgeCount: 4, grooveCount: 4, outline: palette.GREEN_OUTLINE };
const BLADE: BladeStyle = {
  ...BASE_LEAF,
  profile: "0,0.1 0.03,0.52 0.15,0.88 0.34,1 0.62,0.76 0.86,0.32 1,0",
  aspectRatio: 0.64,
  venation: "parallel",
  veinCount: 1,
  veinOpacity: 0.45,
  cellSize: undefined,
  ramp: palette.BRIGHT_LEAF_RAMP,
  relief: 0.35,
  undulation: 0.06,
  toneOffset: 0.13,
};
const DOTTED_UNDERSIDE: BladeStyle = {
  ...BLADE,
  ramp: palette.UNDERSIDE_RAMP,
  secondaryRamp: undefined,
  spots: { count: 150, radius: 2.4, color: "#2c1a1c" },
  toneOffset: 0.02,
};
const SEPAL: BladeStyle = { ...GREEN_SEPAL, aspectRatio: 0.24, toneOffset: 0.08 };
const FLOWER: FlowerStyle = {
  petalCount: 5,
  petal: {
    ...WHITE_PETAL,
    profile: "0,0.2 0.18,0.52 0.42,0.9 0.66,1 0.91,0.62 1,0",
    aspectRatio: 0.88,
    ramp: createRamp("#ffc394 #f8814a #e8532c #b23020 #6a1816"),
    baseTint: { ramp: createRamp("#d45c9c #9c2470 #6c1454 #400c34"), extent: 0.42 },
    outline: { ...palette.RED_OUTLINE, width: 1 },
    toneOffset: 0,
  },
  sepals: { blade: SEPAL, lengthRatio: 0.74 },
  stamens: { count: 5, lengthRatio: 0.24, antherRatio: 0.055, antherRamp: palette.YELLOW_RAMP },
  centerRatio: 0.09,
};
const SHOOTS: Shoot[] = [
  {
    path: "320,990,30 196,866,30 172,710,30 170,590,30 140,500,30",
    pedicels: [
      { nodeIndex: 1, path: "230,976,90 150,990,90 116,1036,90", addOrgan: addCapsule },
      { nodeIndex: 3, path: "236,640,80 282,570,110", addOrgan: addOpenFlower },
    ],
  },
  {
    path: "400,840,-40 430,650,-30 436,470,-20 384,320,-20 322,220,-20 290,140,-20",
    pedicels: [
      { nodeIndex: 4, path: "290,320,40 190,330,60", addOrgan: addOpenFlower },
      { nodeIndex: 4, path: "440,220,40 466,118,60", addOrgan: addOpenFlower },
      { nodeIndex: 5, path: "250,200,30 186,196,40", addOrgan: addBud },
    ],
  },
  { path: "530,780,-140 560,590,-140 548,440,-140 530,330,-140", pedicels: [] },
  {
    path: "620,900,50 674,710,50 690,530,40 740,380,30 806,270,30 850,180,30",
    pedicels: [
      { nodeIndex: 2, path: "750,630,110 820,626,110 850,664,110", addOrgan: addCapsule },
      { nodeIndex: 3, path: "650,450,100 618,376,130", addOrgan: addOpenFlower },
      { nodeIndex: 4, path: "826,376,90 906,380,120", addOrgan: addOpenFlower },
      { nodeIndex: 4, path: "708,296,90 676,206,120", addOrgan: addOpenFlower },
      { nodeIndex: 5, path: "890,250,80 956,212,80", addOrgan: addBud },
    ],
  },
  { path: "730,830,-150 850,640,-150 950,510,-140 1040,420,-140", pedicels: [] },
  {
    path: "730,946,-30 880,846,-20 990,740,-10 1050,630,-10",
    pedicels: [{ nodeIndex: 3, path: "1046,764,60 1090,806,90", addOrgan: addOpenFlower }],
  },
];

function addOpenFlower(scene: Scene, attachment: Attachment): void {
  addFlower(scene, { ...FLOWER, ...tiltTowardsViewer(attachment, 1.7), radius: 60 });
}

function addBud(scene: Scene, attachment: Attachment): void {
  const shape = { radius: 12, elongation: 1.9, radiusScales: [1.1, 1, 0.6] };
  addBerry(scene, { ...attachment, ...shape, ramp: FLOWER.petal.ramp, outline: FLOWER.petal.outline });
  addWhorl(scene, { ...attachment, blade: SEPAL, count: 5, length: 38, baseRadius: 5, elevations: [55, 88] });
}

function addCapsule(scene: Scene, attachment: Attachment): void {
  const { apex } = addBerry(scene, { ...attachment, radius: 20, secondaryRamp: palette.AUTUMN_RAMP, gloss: 0.4 });
  addStem(scene, { path: [apex.origin, movePoint(apex.origin, apex.axis, 18)], radii: [1.2, 0.7] });
  addWhorl(scene, { ...attachment, blade: SEPAL, count: 5, length: 42, baseRadius: 4, elevations: [24, 66] });
}

function composeScene(scene: Scene): void {
  addRoots(scene, { origin: CROWN, count: 7, length: 88, spread: 5, radius: 4 });
  for (const shoot of SHOOTS) {
    const stem = addPairedShoot(scene, {
      stem: { ...STEM, path: [CROWN, shoot.path] },
      leaf: { blade: BLADE, length: 130, twist: 30 },
      scales: [0.6, 0.92, 0.98, 0.6],
      angles: [84, 80, 60],
    });
    for (const { nodeIndex, path, addOrgan } of shoot.pedicels) {
      addOrgan(scene, getTipAttachment(addStem(scene, { path: [stem.getNode(nodeIndex), path], radii: [2.4, 1.9] })));
    }
  }
  const axis = createDirection(6, 0.9);
  addStemSegment(scene, { origin: new Vector3(846, 1128, 0), axis, length: 150, radius: 36, crossSection: "square" });
  addBlade(scene, { ...DOTTED_UNDERSIDE, midrib: "962,1124 1050,1044,10 1150,972", fold: -0.15 });
}

export default { composeScene, thumbnailRegion: { left: 540, top: 100, size: 440 } } satisfies PlantIllustration;
