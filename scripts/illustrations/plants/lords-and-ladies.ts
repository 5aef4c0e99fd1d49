import { Vector3 } from "three";
import { createDirection, offsetPoint } from "../geometry/frame";
import { createRandom } from "../geometry/random";
import { addBlade } from "../organs/blade/blade";
import type { BladeStyle } from "../organs/blade/bladeStyle";
import { BASE_LEAF, DRY_SEPAL } from "../organs/blade/presets";
import { PROFILES } from "../organs/blade/profiles";
import { addOvoid } from "../organs/fruit";
import { addRaceme } from "../organs/inflorescence";
import { addLeaf } from "../organs/leaf";
import { addRingOutline } from "../organs/markings";
import * as palette from "../organs/palette";
import { addRoots } from "../organs/roots";
import { addSpathe } from "../organs/spathe";
import { addStalkedLeaf } from "../organs/stalkedLeaf";
import { addStem } from "../organs/stem";
import type { PlantIllustration, Scene } from "../rendering/scene";

const STALK = {
  secondaryRamp: palette.IVORY_RAMP,
  secondaryWeights: [1, 0.2, 0, 0, 0],
  outline: palette.GREEN_OUTLINE,
};
const LEAF: BladeStyle = {
  ...BASE_LEAF,
  profile: PROFILES.sagittate,
  aspectRatio: 0.74,
  venation: "bordered",
  veinCount: 5,
  cellSize: 24,
  cellRelief: 0.022,
  cellVeinOpacity: 0.6,
  cellVeinWidth: 2.5,
  veinColor: "#b4cc7c",
  veinOpacity: 0.95,
  hatchOpacity: 0.2,
  midribWidth: 9,
  relief: 0.42,
  gloss: 0.06,
  toneOffset: 0.22,
  spots: { count: 22, radius: 10.5, color: "#2c1a2a" },
  ramp: palette.BRIGHT_LEAF_RAMP,
};
const LEAVES = [
  { petiolePath: "562,1050,10 540,930,20 462,772,50", midrib: "322,770,60 182,840,80 56,974,50", roll: [-4, -14, -34] },
  {
    petiolePath: "578,1050,4 608,850,-10 700,610,-40",
    midrib: "800,474,-50 940,330,-40 1144,200,-60",
    roll: [4, 14, 44],
  },
  {
    petiolePath: "566,1050,-4 534,800,-70 416,560,-110",
    midrib: "310,424,-120 218,290,-115 78,140,-135",
    roll: [4, -8, -40],
  },
];
/** Unspotted and almost unlobed: the stage that is picked in mistake for wild garlic or sorrel. */
const YOUNG_LEAF = {
  ...LEAF,
  profile: "0,0 -0.03,0.24 -0.02,0.58 0.12,0.9 0.38,1 0.68,0.76 0.9,0.3 1,0",
  aspectRatio: 0.54,
  spots: undefined,
  cellSize: 19,
  midribWidth: 7.5,
  toneOffset: 0.17,
  petiolePath: "580,1050,20 626,982,40",
  midrib: "716,934,60 830,880,70 950,790,60",
  roll: [4, 14],
  petiole: { ...STALK, radii: [8, 6, 5, 4, 2] },
};
const SHEATH: BladeStyle = {
  ...DRY_SEPAL,
  profile: "0,0.8 0.25,1 0.6,0.8 0.85,0.4 1,0",
  aspectRatio: 0.22,
  veinCount: 3,
  fold: 0,
  arch: 0.6,
  ramp: palette.IVORY_RAMP,
  marginColor: "#7a3a54",
};

/** The rootstock is a short horizontal rhizome, ringed with leaf scars and rooting at the shoot's base. */
function addRootstock(scene: Scene): void {
  const { surface } = addStem(scene, {
    path: "571,1040,20 556,1078,20 500,1094,20 420,1088,20",
    radii: [24, 28, 30, 25, 28, 18, 21, 14],
    ramp: palette.IVORY_RAMP,
    secondaryRamp: palette.BROWN_RAMP,
    secondaryWeights: [0, 0.1, 0.35, 1],
    roughness: 0.1,
    hasRoundedTip: true,
    hatchOpacity: 0.15,
  });
  for (const u of [0.12, 0.22, 0.31, 0.4, 0.47, 0.56, 0.64, 0.71, 0.78, 0.86, 0.92]) {
    addRingOutline(scene, surface, u, { color: "#5c4428", width: 1.1, opacity: 0.7 });
  }
  addRoots(scene, { origin: new Vector3(574, 1068, 46), count: 13, length: 84, spread: 16 });
  for (const midrib of ["562,1050,40 552,980,42 522,880,48", "580,1050,44 586,995,48 604,920,48"]) {
    addBlade(scene, { ...SHEATH, midrib });
  }
}

/** A separate cut stalk, because the berries ripen after the leaves and the spathe have died back. */
function addFruitingSpike(scene: Scene): void {
  const stalk = addStem(scene, { path: "1052,1142 1064,980 1098,770", radii: [11, 10, 10], cutBase: "solid" });
  const scar = offsetPoint(stalk.getPoint(0.44), 0, 0, 12);
  for (const degrees of [160, 188, 214]) {
    addLeaf(scene, { blade: DRY_SEPAL, origin: scar, axis: createDirection(degrees, 0.2), length: 72, twist: 70 });
  }
  const tips = addRaceme(scene, stalk, {
    arrangement: "spiral",
    nodeCount: 42,
    range: [0.48, 1],
    angles: [90, 90, 80, 40],
    pedicelLengths: [28, 36, 37, 34, 28, 16],
    pedicelRadius: 2,
  });
  for (const { origin, axis, fraction } of tips) {
    const getRandom = createRandom(origin);
    const ramp = fraction < getRandom(0, 0.6) ? palette.ORANGE_RAMP : palette.SCARLET_RAMP;
    addOvoid(scene, {
      center: origin,
      axis,
      radius: getRandom(17, 22),
      ramp,
      gloss: 0.8,
      outline: palette.RED_OUTLINE,
    });
  }
}

function composeScene(scene: Scene): void {
  const petiole = { ...STALK, radii: [13, 11, 8.5, 7, 6.5, 5.6, 2.6] };
  for (const leaf of LEAVES) addStalkedLeaf(scene, { ...LEAF, ...leaf, petiole });
  addStalkedLeaf(scene, YOUNG_LEAF);
  addStem(scene, { ...STALK, path: "570,1050,14 578,880,40 568,712,60", radii: [13, 10, 9, 10.5] });
  addSpathe(scene, new Vector3(569, 728, 60), 680);
  const spadixRadii = [6, 6, 6.5, 8, 14, 17.5, 18, 16.5, 13];
  addStem(scene, {
    path: "555,564,60 561,420,74 571,277,90",
    radii: spadixRadii,
    ramp: palette.PURPLE_RAMP,
    hasRoundedTip: true,
  });
  addRootstock(scene);
  addFruitingSpike(scene);
}

export default { composeScene, thumbnailRegion: { left: 60, top: 36, size: 680 } } satisfies PlantIllustration;
