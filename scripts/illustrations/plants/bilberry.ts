import { Vector3 } from "three";
import type { PathInput } from "../geometry/curve";
import { createDirection, offsetPoint, rotateFrame } from "../geometry/frame";
import { createRandom } from "../geometry/random";
import { addStalk } from "../organs/attachment";
import { BASE_LEAF } from "../organs/blade/presets";
import { type BerrySectionOptions, addBerrySection } from "../organs/fruitSection";
import { type LeafStyle, addLeaf } from "../organs/leaf";
import * as palette from "../organs/palette";
import { type RevolvedStyle, addRevolvedSurface } from "../organs/revolvedSurface";
import { addRingedBerry } from "../organs/ringedBerry";
import { type Stem, type StemStyle, addStem } from "../organs/stem";
import { createRamp } from "../rendering/color";
import type { PlantIllustration, Scene } from "../rendering/scene";

const TWIG: StemStyle = {
  ramp: palette.BRIGHT_LEAF_RAMP,
  ridgeCount: 4,
  grooveCount: 5,
  hasNodes: true,
  toneOffset: 0.08,
};
const FLESH_RAMP = createRamp("#cc90ac #963c64 #681c44 #441232 #280a20");
const LEAF: LeafStyle = {
  length: 122,
  petioleRatio: 0.09,
  droop: 0.06,
  blade: {
    ...BASE_LEAF,
    profile: "0,0 0.04,0.44 0.19,0.88 0.4,1 0.68,0.74 0.89,0.28 1,0",
    aspectRatio: 0.62,
    margin: { type: "serrate", count: 24, depth: 0.018 },
    venation: "net",
    veinCount: 5,
    veinStrokeOpacity: 0.45,
    cellSize: 7,
    ramp: palette.BRIGHT_LEAF_RAMP,
    secondaryRamp: palette.LEAF_RAMP,
    marginColor: "#b0623a",
    marginOpacity: 0.3,
    relief: 0.3,
    toneOffset: 0.05,
  },
};
const COROLLA: RevolvedStyle = {
  profile: "0,0.05 0.1,0.36 0.42,0.54 0.76,0.4 0.9,0.22 0.97,0.21 1,0.28",
  ramp: createRamp("#fdeee0 #f3c0b4 #dc8488 #a84c5c #682838"),
  secondaryRamp: palette.STEM_RAMP,
  secondaryWeights: [1, 0.4, 0, 0, 0.4],
  lobes: { count: 5, depth: 0.05 },
  hatchOpacity: 0.2,
  gloss: 0.3,
  toneOffset: -0.08,
};
const SECTION: BerrySectionOptions = {
  center: new Vector3(1040, 1070, 0),
  axis: createDirection(0),
  radius: 78,
  isTransverse: true,
  layers: [
    { extent: 0.55, ramp: FLESH_RAMP, tone: 0.56 },
    { extent: 0.93, ramp: FLESH_RAMP, tone: 0.48 },
    { extent: 1, ramp: palette.BLACK_RAMP, tone: 0.45 },
  ],
  seedRings: [
    { count: 5, extent: 0.22 },
    { count: 10, extent: 0.42 },
  ],
  seedRadius: 3.2,
  seedElongation: 1.7,
  seedRamp: palette.BROWN_RAMP,
};
/** Each twig starts at `nodeIndex` of the main stem; `berryNodeIndices` index the twig's own nodes. */
const TWIGS = [
  { nodeIndex: 1, path: "430,920 340,880 280,800 196,770 150,700", berryNodeIndices: [2, 4] },
  { nodeIndex: 2, path: "630,800 730,776 800,700 900,680 960,606 1030,580", berryNodeIndices: [3, 5] },
  { nodeIndex: 3, path: "450,630 366,580 330,486 250,430 226,336 166,270", berryNodeIndices: [2, 4] },
  { nodeIndex: 4, path: "660,520 752,470 790,376 876,324 904,230 976,170", berryNodeIndices: [1, 2, 4] },
  { nodeIndex: 5, path: "520,400 552,316 502,240 516,166", berryNodeIndices: [1, 2] },
  {
    nodeIndex: 3,
    path: "490,600,-110 440,500,-160 430,400,-170 370,310,-170 366,220,-170 330,150,-170",
    berryNodeIndices: [],
  },
  { nodeIndex: 4, path: "640,470,-110 640,370,-160 700,290,-170 704,210,-170 750,146,-170", berryNodeIndices: [] },
  { nodeIndex: 1, path: "690,896,-130 860,856,-140 930,816,-140 1020,806,-140", berryNodeIndices: [] },
];

function addAxillaryBerry(scene: Scene, start: Vector3, side: number): void {
  const getRandom = createRandom(start);
  const end = offsetPoint(start, side * 26, 26, 44);
  addStalk(scene, { start, end, radii: [2.4, 2.2], arch: 0.22, secondaryRamp: palette.RED_BARK_RAMP });
  const axis = createDirection(180 - side * getRandom(8, 30), getRandom(0.6, 1.1));
  addRingedBerry(scene, { origin: end, axis }, getRandom(56, 64));
}

function addLeafyTwig(scene: Scene, path: PathInput): Stem {
  const twig = addStem(scene, { ...TWIG, path, radii: [6.5, 5.2, 2.2] });
  const side = Math.sign(twig.getFrame(0).forward.cross(twig.getFrame(twig.nodeParameters[1]).forward).z);
  twig.nodeParameters.slice(1).forEach((t, index) => {
    const origin = twig.getPoint(t);
    const getRandom = createRandom(origin);
    const degrees = (index % 2 ? side : -side) * (t > 0.99 ? 15 : getRandom(48, 66));
    const axis = rotateFrame(twig.getFrame(t), degrees).forward.setZ(getRandom(-0.3, 0));
    addLeaf(scene, { ...LEAF, origin, axis, length: LEAF.length * getRandom(0.95, 1.2) * (1.15 - 0.3 * t) });
  });
  return twig;
}

function addFlowerDetail(scene: Scene): void {
  const twig = addStem(scene, {
    ...TWIG,
    path: "84,1146 112,1060 116,1000",
    radii: [8, 6, 5],
    cutBase: "solid",
    hasRoundedTip: true,
  });
  const origin = new Vector3(210, 1044, 40);
  addStalk(scene, { start: twig.getNode(1), end: origin, radii: [3, 4], arch: 0.3 });
  addRevolvedSurface(scene, { ...COROLLA, origin, axis: createDirection(160, 0.35), length: 96 });
}

function composeScene(scene: Scene): void {
  const path = "480,1142 506,1010 548,880 530,720 580,600 562,490";
  const bark = { secondaryRamp: palette.BROWN_RAMP, secondaryWeights: [1, 0.3, 0, 0] };
  const stem = addStem(scene, { ...TWIG, ...bark, path, radii: [11, 9, 6.5], cutBase: "solid" });
  for (const { nodeIndex, path: twigPath, berryNodeIndices } of TWIGS) {
    const twig = addLeafyTwig(scene, [stem.getNode(nodeIndex), twigPath]);
    for (const index of berryNodeIndices) {
      addAxillaryBerry(scene, twig.getNode(index), Math.sign(twig.getNode(index).x - twig.getNode(index - 1).x));
    }
  }
  addFlowerDetail(scene);
  addRingedBerry(scene, { origin: new Vector3(800, 1036, 0), axis: createDirection(160, 1.7) }, 142);
  addBerrySection(scene, SECTION);
}

export default { composeScene, thumbnailRegion: { left: 610, top: 240, size: 380 } } satisfies PlantIllustration;
