import { Vector3 } from "three";
import { parsePoint } from "../geometry/curve";
import { createDirection } from "../geometry/frame";
import { addStalk } from "../organs/attachment";
import type { BladeStyle } from "../organs/blade/bladeStyle";
import { BASE_LEAF, GREEN_SEPAL } from "../organs/blade/presets";
import { addPalmateLeaf } from "../organs/compoundLeaf";
import { addHoodedFlower } from "../organs/hoodedFlower";
import { addRaceme } from "../organs/inflorescence";
import { addLeaf } from "../organs/leaf";
import * as palette from "../organs/palette";
import { type RevolvedStyle, addRevolvedSurface } from "../organs/revolvedSurface";
import { addRoots } from "../organs/roots";
import { type Stem, addStem } from "../organs/stem";
import { createRamp } from "../rendering/color";
import type { PlantIllustration, Scene } from "../rendering/scene";

const SEPAL_STYLE = {
  ramp: createRamp("#dedcf4 #9c98d4 #645eac #3e387c #1f1b4a"),
  outline: { color: "#1a1638", width: 1.2 },
};
const SEGMENT: BladeStyle = {
  ...BASE_LEAF,
  profile:
    "0,0.016 0.2,0.04 0.36,0.1 0.54,0.235! 0.49,0.145! 0.62,0.2 0.76,0.225*! 0.62,0.135 0.47,0.04! 0.68,0.07 0.87,0.125*! 0.79,0.06 0.73,0.032! 0.86,0.03 1,0",
  veinCount: 0,
  lobeVeinAngle: 24,
  veinOpacity: 0.5,
  cellSize: undefined,
  outline: { ...palette.GREEN_OUTLINE, width: 1.05 },
  relief: 0.3,
  toneOffset: 0.2,
};
const LEAVES = [
  { t: 0.06, path: "420,990,20 290,950,40", length: 246, leafletCount: 7 },
  { t: 0.15, path: "600,916,10 704,890,30", length: 225, leafletCount: 7 },
  { t: 0.28, path: "430,730,-60 300,640,-90", length: 225, leafletCount: 5 },
  { t: 0.36, path: "620,680,-70 740,636,-110", length: 185, leafletCount: 5 },
];
const FLOWERS = [
  { t: 0.42, offset: "-6,-40,80", yaw: -28, height: 124 },
  { t: 0.48, offset: "70,-66,20", yaw: 72, height: 126 },
  { t: 0.53, offset: "-66,-70,20", yaw: -76, height: 124 },
  { t: 0.61, offset: "14,-36,80", yaw: 34, height: 114 },
  { t: 0.66, offset: "72,-62,-10", yaw: 88, height: 108 },
  { t: 0.7, offset: "-54,-58,10", yaw: -70, height: 106 },
  { t: 0.78, offset: "0,-28,60", yaw: -36, height: 88 },
  { t: 0.81, offset: "52,-46,0", yaw: 76, height: 82 },
];
const TUBER: RevolvedStyle = {
  profile: "0,0.03 0.07,0.12 0.2,0.15 0.45,0.095 0.72,0.035 1,0.004",
  ramp: palette.GRAY_BARK_RAMP,
  secondaryRamp: palette.BROWN_RAMP,
  secondaryWeights: [0.5],
  roughness: 0.11,
  ribs: { count: 11, depth: -0.05 },
};

function addBuds(scene: Scene, stem: Stem): void {
  const tips = addRaceme(scene, stem, {
    arrangement: "spiral",
    nodeCount: 8,
    range: [0.89, 1],
    angles: [55, 45, 15],
    pedicelLengths: [40, 30, 12],
    pedicelRadius: 2.2,
  });
  for (const { fraction, ...tip } of tips) {
    const tint = { secondaryRamp: palette.STEM_RAMP, secondaryWeights: [0.3 + fraction * 0.6, fraction * 0.4, 0] };
    const profile = "0,0.05 0.2,0.26 0.55,0.34 0.88,0.24 1,0";
    addRevolvedSurface(scene, {
      ...SEPAL_STYLE,
      ...tip,
      ...tint,
      profile,
      ribs: { count: 3, depth: -0.12 },
      bend: 0.25 * Math.sign(tip.axis.x),
      length: 54 - 28 * fraction,
    });
  }
}

function addFlowers(scene: Scene, stem: Stem): void {
  const bract = { ...GREEN_SEPAL, aspectRatio: 0.16, toneOffset: 0.25 };
  for (const { t, offset, yaw, height } of FLOWERS) {
    const start = stem.getPoint(t);
    const origin = parsePoint(offset).add(start);
    addStalk(scene, { start, end: origin, radii: [3, 3, 4.4], arch: -0.05 });
    addLeaf(scene, { blade: bract, origin: start, axis: createDirection(yaw), length: height * 0.5 });
    addHoodedFlower(scene, { ...SEPAL_STYLE, origin, yaw, height, lean: yaw * 0.12 });
  }
}

/** The current year's tuber bears the stem, and the paler daughter tuber is attached at its crown. */
function addTubers(scene: Scene): void {
  addStem(scene, { path: "1020,812 1014,850 1012,890", radii: [9, 10, 13], cutBase: "solid" });
  addStem(scene, { path: "1012,890 1046,884 1072,906", radii: [8, 7], ramp: palette.BROWN_RAMP });
  const tubers = [
    { origin: new Vector3(1012, 876, 0), axis: createDirection(190), length: 276, bend: -0.1, toneOffset: 0.24 },
    { origin: new Vector3(1064, 898, 0), axis: createDirection(169), length: 210, bend: 0.12, toneOffset: 0.04 },
  ];
  for (const tuber of tubers) {
    const { surface } = addRevolvedSurface(scene, { ...TUBER, ...tuber });
    for (const u of [0.3, 0.48, 0.66]) {
      addRoots(scene, {
        origin: surface.getPoint(u, 0),
        count: 2,
        length: 50,
        spread: 10,
        radius: 2.2,
        ramp: palette.BROWN_RAMP,
      });
    }
  }
}

function composeScene(scene: Scene): void {
  const stem = addStem(scene, {
    path: "520,1144 506,860 514,560 546,300 596,88",
    radii: [11, 9, 7, 3],
    toneOffset: 0.08,
    cutBase: "solid",
  });
  for (const { t, path, length, leafletCount } of LEAVES) {
    addPalmateLeaf(scene, {
      path: [stem.getPoint(t), path],
      stalk: { radii: [5.4, 4, 3.6] },
      leaflet: { blade: SEGMENT, length, twist: 16, droop: 0.06 },
      leafletCount,
      spread: leafletCount * 18,
      scales: [1, 0.92, 0.72],
      petioleRatios: [0],
    });
  }
  addFlowers(scene, stem);
  addBuds(scene, stem);
  addTubers(scene);
  const pedicel = addStem(scene, { path: "916,470 926,390 962,320", radii: [5, 5, 8] });
  addHoodedFlower(scene, { ...SEPAL_STYLE, origin: pedicel.getPoint(1), yaw: 68, height: 220 });
}

export default { composeScene, thumbnailRegion: { left: 260, top: 170, size: 550 } } satisfies PlantIllustration;
