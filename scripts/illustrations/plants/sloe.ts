import { Vector3 } from "three";
import { createDirection, movePoint } from "../geometry/frame";
import { createRandom } from "../geometry/random";
import { tiltTowardsViewer } from "../organs/attachment";
import { BASE_LEAF, WHITE_PETAL } from "../organs/blade/presets";
import { PROFILES } from "../organs/blade/profiles";
import { type FlowerStyle, addFlower } from "../organs/flower";
import { type OvoidStyle, addBerry, addOvoid } from "../organs/fruit";
import { addDrupeSection } from "../organs/fruitSection";
import { addRaceme } from "../organs/inflorescence";
import { type LeafStyle, addLeaf } from "../organs/leaf";
import * as palette from "../organs/palette";
import { type Stem, type StemStyle, addStem } from "../organs/stem";
import { createRamp } from "../rendering/color";
import type { PlantIllustration, Scene } from "../rendering/scene";

/** The leaves and fruit at stem fraction `t`; angles are degrees clockwise from up. */
type Spur = { t: number; leafAngles?: number[]; fruitAngles?: number[] };

const BARK: StemStyle = {
  ramp: createRamp("#b5a9a0 #726560 #4a3e3c #2d2426 #171214"),
  roughness: 0.09,
  hasNodes: true,
};
const LEAF: LeafStyle = {
  length: 142,
  petioleRatio: 0.2,
  petiole: { secondaryRamp: palette.RED_BARK_RAMP },
  blade: {
    ...BASE_LEAF,
    profile: "0,0.03 0.14,0.42 0.36,0.86 0.6,1 0.82,0.7 0.95,0.24 1,0",
    aspectRatio: 0.47,
    margin: { type: "serrate", count: 24, depth: 0.017 },
    veinCount: 6,
    veinOpacity: 0.55,
    relief: 0.4,
  },
};
const BLOOM_RAMP = createRamp("#dbe5f0 #9bb0ce #5b6b90 #2c3150 #151626");
const SLOE: OvoidStyle = {
  radius: 43,
  elongation: 1.05,
  ramp: BLOOM_RAMP,
  secondaryRamp: createRamp("#98a2bc #4e567a #2b2e4a #1a1a2e #100f1a"),
  outline: { color: "#15142a", width: 1.3 },
  gloss: 0.1,
};
const BLOSSOM: FlowerStyle = {
  petalCount: 5,
  petal: { ...WHITE_PETAL, profile: PROFILES.orbicular, aspectRatio: 0.64 },
  stamens: { count: 20, lengthRatio: 0.62, antherRatio: 0.04, antherRamp: palette.YELLOW_RAMP },
  styleCount: 1,
};
const BUD = { ramp: palette.WHITE_RAMP, secondaryRamp: palette.STEM_RAMP, secondaryWeights: [1, 1, 0, 0, 0] };
const BRANCH_SPURS: Spur[] = [
  { t: 0.09, leafAngles: [168] },
  { t: 0.24, leafAngles: [345], fruitAngles: [178] },
  { t: 0.39, leafAngles: [278], fruitAngles: [310, 165] },
  { t: 0.5, leafAngles: [188], fruitAngles: [160] },
  { t: 0.55, leafAngles: [5], fruitAngles: [340] },
  { t: 0.67, leafAngles: [122], fruitAngles: [150] },
  { t: 0.83, leafAngles: [98] },
  { t: 0.87, leafAngles: [8] },
];
const SIDE_SHOOTS: { nodeIndex: number; path: string; spurs: Spur[] }[] = [
  {
    nodeIndex: 1,
    path: "166,570 142,458 70,268",
    spurs: [
      { t: 0.28, leafAngles: [327], fruitAngles: [232] },
      { t: 0.52, leafAngles: [20] },
    ],
  },
  {
    nodeIndex: 2,
    path: "420,690 500,752 668,878",
    spurs: [
      { t: 0.34, leafAngles: [182], fruitAngles: [190] },
      { t: 0.55, leafAngles: [84] },
    ],
  },
  {
    nodeIndex: 3,
    path: "440,380 404,262 326,56",
    spurs: [
      { t: 0.3, leafAngles: [292], fruitAngles: [250] },
      { t: 0.46, leafAngles: [22, 62], fruitAngles: [80] },
      { t: 0.6, leafAngles: [300] },
    ],
  },
  {
    nodeIndex: 4,
    path: "700,530 790,626 872,690 1050,838",
    spurs: [
      { t: 0.22, leafAngles: [176], fruitAngles: [205] },
      { t: 0.42, leafAngles: [82], fruitAngles: [200, 70] },
      { t: 0.56, leafAngles: [184], fruitAngles: [185] },
      { t: 0.68, leafAngles: [62, 102] },
    ],
  },
  { nodeIndex: 5, path: "756,240 700,60", spurs: [{ t: 0.32, leafAngles: [298], fruitAngles: [70] }] },
  { nodeIndex: 6, path: "950,360 1060,520", spurs: [{ t: 0.42, leafAngles: [104] }] },
];

function addSpur(scene: Scene, stem: Stem, { t, leafAngles = [], fruitAngles = [] }: Spur): void {
  const origin = stem.getPoint(t);
  const getRandom = createRandom(origin);
  addOvoid(scene, { ramp: BARK.ramp, center: origin, radius: stem.getRadius(t) * 1.15 });
  leafAngles.forEach((degrees, index) => {
    const axis = createDirection(degrees, -0.15 - index * 0.4);
    addLeaf(scene, { ...LEAF, origin, axis, length: LEAF.length * getRandom(0.92, 1.18) });
  });
  for (const degrees of fruitAngles) {
    const axis = createDirection(degrees, 0.3);
    const end = movePoint(origin, createDirection(degrees, 0.6), stem.getRadius(t) + 20);
    addStem(scene, { path: [origin, end], radii: [3.4, 2.6, 3.2] });
    addBerry(scene, { ...SLOE, origin: end, axis, radius: SLOE.radius * getRandom(0.9, 1.08) });
  }
}

function addFloweringTwig(scene: Scene): void {
  const path = "70,1112 210,1062 350,1048 480,1012 700,996";
  const twig = addStem(scene, { ...BARK, path, radii: [9, 8, 6.5, 5, 0.4], cutBase: "solid" });
  addStem(scene, { ...BARK, path: [twig.getPoint(0.12), "122,1030 92,950"], radii: [5.5, 4, 0.3] });
  const pedicels = { pedicelLengths: [40, 44, 40, 20], pedicelRadius: 2, angles: [75] };
  const tips = addRaceme(scene, twig, { ...pedicels, arrangement: "alternate", nodeCount: 8, range: [0.2, 0.8] });
  for (const tip of tips) {
    if (tip.fraction > 0.8) addBerry(scene, { ...BUD, ...tip, radius: 13, toneOffset: -0.15 });
    else addFlower(scene, { ...BLOSSOM, ...tiltTowardsViewer(tip, 3.5), origin: tip.origin.setZ(16), radius: 56 });
  }
}

function addHalvedSloe(scene: Scene, center: Vector3): void {
  const axis = createDirection(168);
  const layers = [
    { extent: 0.92, ramp: palette.BRIGHT_LEAF_RAMP, tone: 0.28 },
    { extent: 1, ramp: BLOOM_RAMP, tone: 0.72 },
  ];
  const blotches = { ramp: palette.RED_BARK_RAMP, size: 4, coverage: 0.35 };
  const stone = { radius: 46, elongation: 1.25, radiusScales: [1, 1, 0.8], blotches };
  addDrupeSection(scene, { ...SLOE, center, axis, radius: 92, layers, stone });
}

function composeScene(scene: Scene): void {
  const path = "62,790 212,680 352,604 490,492 634,424 782,330 906,278 1148,140";
  const branch = addStem(scene, { ...BARK, path, radii: [15, 14, 12, 10, 7, 0.5], cutBase: "solid" });
  for (const spur of BRANCH_SPURS) addSpur(scene, branch, spur);
  for (const shoot of SIDE_SHOOTS) {
    const shootPath = [branch.getNode(shoot.nodeIndex), shoot.path];
    const stem = addStem(scene, { ...BARK, path: shootPath, radii: [8, 7, 5.5, 0.3], baseFlare: 0.4 });
    for (const spur of shoot.spurs) addSpur(scene, stem, spur);
  }
  addFloweringTwig(scene);
  addHalvedSloe(scene, new Vector3(930, 1046, 0));
}

export default { composeScene, thumbnailRegion: { left: 550, top: 400, size: 450 } } satisfies PlantIllustration;
