import { MathUtils, Vector3 } from "three";
import { createDirection } from "../geometry/frame";
import type { BladeStyle } from "../organs/blade/bladeStyle";
import { BASE_LEAF, GREEN_SEPAL } from "../organs/blade/presets";
import { PROFILES } from "../organs/blade/profiles";
import { type ClusteredSpikeStyle, addSpikeClusters } from "../organs/clusteredSpike";
import { addFlower } from "../organs/flower";
import { addLeaf } from "../organs/leaf";
import { addLongitudinalStrokes } from "../organs/markings";
import * as palette from "../organs/palette";
import { type LeafPlacement, addStalkedLeaves } from "../organs/stalkedLeaf";
import { type Stem, type StemStyle, addStem } from "../organs/stem";
import { addTaproot } from "../organs/taproot";
import { createRamp } from "../rendering/color";
import type { PlantIllustration, Scene, Stroke } from "../rendering/scene";

const STALK: StemStyle = {
  secondaryRamp: palette.CRIMSON_RAMP,
  secondaryWeights: [0.65, 0.15, 0, 0],
  grooveCount: 6,
  toneOffset: -0.14,
  outline: palette.GREEN_OUTLINE,
};
const LEAF: BladeStyle = {
  ...BASE_LEAF,
  profile: "0,0.05 0.12,0.14 0.23,0.52 0.35,0.96 0.52,0.94 0.74,0.62 0.92,0.26 1,0",
  aspectRatio: 0.58,
  margin: { type: "crenate", count: 6, depth: 0.012, irregularity: 0.8 },
  veinCount: 6,
  midribWidth: 9,
  cellSize: 30,
  cellRelief: 0.03,
  veinStrokeOpacity: 0.4,
  hatchOpacity: 0.25,
  ramp: createRamp("#cfe0b4 #88b068 #508646 #2c5c34 #14321f"),
  secondaryRamp: createRamp("#c8dcc0 #82ac7c #4a7e54 #28543a #122e22"),
  gloss: 0.2,
  relief: 0.55,
  undulation: 0.5,
  toneOffset: 0.15,
};
const STEM_LEAF: BladeStyle = {
  ...LEAF,
  profile: PROFILES.attenuate,
  aspectRatio: 0.4,
  midribWidth: undefined,
  veinCount: 4,
  undulation: 0.3,
  toneOffset: 0.1,
};
const BASAL_LEAVES: LeafPlacement[] = [
  { midrib: "350,700,-110 230,530,-130 70,410,-140", roll: [-4, -26] },
  { midrib: "440,610,-40 396,390,-30 310,160,-50", roll: [8, -4, -22] },
  { midrib: "790,816,-100 950,772,-120 1136,800,-130", roll: [10, 30], undulation: 0.25 },
  { midrib: "370,850,30 230,744,50 52,706,30", roll: [-4, -10, -30] },
  { midrib: "530,830,70 570,670,100 660,510,80", roll: [-8, 4, 24] },
  { midrib: "600,944,80 760,910,110 940,980,100", roll: [4, 14, 30] },
  { midrib: "410,960,90 280,950,120 130,1040,110", roll: [-6, -16, -28] },
  { midrib: "470,910,120 440,820,150 396,730,140", roll: [10, -20], toneOffset: 0.05, midribWidth: 6 },
];
const SPIKE: ClusteredSpikeStyle = {
  spacing: 21,
  startFraction: 0.25,
  clusterSize: 3,
  budRadii: [7, 6.2, 3.6],
  ramp: palette.STEM_RAMP,
  floret: { petalCount: 5, centerRamp: palette.YELLOW_RAMP, extent: 0.6 },
};
const BRANCHES = [
  { nodeIndex: 2, path: "880,500,-30 1020,420,-10 1140,400", degrees: 92, length: 220 },
  { nodeIndex: 3, path: "720,310,-30 660,200,-20 580,120,-20", degrees: -56, length: 180 },
  { nodeIndex: 4, path: "910,270,-20 1010,200,-10 1104,176", degrees: 84, length: 140 },
  { nodeIndex: 5, path: "806,170,-20 770,76,-10", degrees: -48, length: 90 },
];
const STRIPE: Omit<Stroke, "points"> = { kind: "line", color: "#a82840", width: 3.4, opacity: 0.75 };

function addLeafySpike(scene: Scene, stem: Stem, startFraction: number): void {
  for (const { origin, axis, fraction } of addSpikeClusters(scene, stem, { ...SPIKE, startFraction })) {
    const blade = { ...GREEN_SEPAL, profile: PROFILES.attenuate, aspectRatio: 0.24, ramp: LEAF.ramp, toneOffset: 0.1 };
    addLeaf(scene, { origin, axis, blade, length: MathUtils.lerp(58, 16, fraction), depthOffset: -8 });
  }
}

function addFloweringStem(scene: Scene): void {
  const stem = addStem(scene, {
    ...STALK,
    path: "506,1024,-10 650,800,-40 736,590,-40 778,450,-40 808,350,-40 838,260,-30 890,140,-20 956,58,-10",
    radii: [11, 9, 6, 2],
    ridgeCount: 5,
  });
  addLongitudinalStrokes(scene, stem.surface, 5, STRIPE);
  addLeafySpike(scene, stem, 0.8);
  for (const { nodeIndex, path, degrees, length } of BRANCHES) {
    const origin = stem.getNode(nodeIndex);
    addLeafySpike(scene, addStem(scene, { ...STALK, grooveCount: 0, path: [origin, path], radii: [4.4, 1.8] }), 0.3);
    addLeaf(scene, { origin, axis: createDirection(degrees), blade: STEM_LEAF, length, petioleRatio: 0.1, twist: 20 });
  }
}

function addFlowerDetail(scene: Scene): void {
  const petal = {
    ...GREEN_SEPAL,
    profile: "0,0.7 0.4,1 0.8,0.78 0.96,0.36 1,0",
    aspectRatio: 0.6,
    fold: 0,
    arch: -0.5,
    marginColor: "#b0505a",
    toneOffset: 0.08,
  };
  const stamens = { count: 5, lengthRatio: 0.42, antherRatio: 0.075, antherRamp: palette.YELLOW_RAMP };
  addFlower(scene, {
    origin: new Vector3(1060, 1066, 0),
    axis: createDirection(-20, 6),
    radius: 104,
    petal,
    petalCount: 5,
    elevations: [10, 54],
    stamens,
    centerRatio: 0.2,
    styleCount: 3,
  });
}

function composeScene(scene: Scene): void {
  const root = addTaproot(scene, {
    path: "500,1016,20 504,1076,10 550,1118 650,1140",
    radii: [32, 25, 12, 2],
    lateralCount: 5,
    lateralLength: 56,
  });
  addStalkedLeaves(scene, root, {
    blade: LEAF,
    placements: BASAL_LEAVES,
    petiole: STALK,
    petioleRadiusRatios: [0.03, 0.021, 0.018],
  });
  addFloweringStem(scene);
  addFlowerDetail(scene);
}

export default { composeScene, thumbnailRegion: { left: 200, top: 100, size: 660 } } satisfies PlantIllustration;
