import { Vector3 } from "three";
import type { PathInput } from "../geometry/curve";
import { movePoint, offsetPoint } from "../geometry/frame";
import { addStalk, getTipAttachment } from "../organs/attachment";
import type { BladeStyle } from "../organs/blade/bladeStyle";
import { BASE_LEAF, GREEN_SEPAL, WHITE_PETAL } from "../organs/blade/presets";
import { PROFILES } from "../organs/blade/profiles";
import { addPalmateLeaf } from "../organs/compoundLeaf";
import { type FlowerStyle, addFlower, addStamens, addWhorl } from "../organs/flower";
import { addAggregateFruit } from "../organs/fruit";
import { addHairs } from "../organs/hairs";
import * as palette from "../organs/palette";
import { addPrickles } from "../organs/prickles";
import { type Stem, addStem } from "../organs/stem";
import { createRamp, mixRamps } from "../rendering/color";
import type { PlantIllustration, Scene } from "../rendering/scene";

const CANE_RAMP = createRamp("#e3c3ae #b97f78 #8d4c52 #5e2c3b #351926");
const STALK = { secondaryRamp: CANE_RAMP, secondaryWeights: [0.85, 0.5, 0.2], baseFlare: 0.6 };
const LEAFLET: BladeStyle = {
  ...BASE_LEAF,
  profile: PROFILES.ovate,
  aspectRatio: 0.61,
  margin: { type: "serrate", count: 25, depth: 0.028, irregularity: 0.65 },
  marginColor: "#8a4c30",
};
const FLOWER: FlowerStyle = {
  petalCount: 5,
  petal: {
    ...WHITE_PETAL,
    margin: { type: "crenate", count: 6, depth: 0.018 },
    cellSize: 17,
    cellRelief: 0.14,
    ramp: createRamp("#ffffff #fef7f4 #efd8dc #cbaab8 #96788c"),
    marginColor: "#eab0c4",
    outline: { color: "#5e3f48", width: 1 },
  },
  sepals: { blade: GREEN_SEPAL, lengthRatio: 0.52 },
  stamens: {
    count: 60,
    lengthRatio: 0.38,
    antherRatio: 0.017,
    antherRamp: mixRamps(palette.YELLOW_RAMP, palette.BROWN_RAMP, 0.5),
  },
  styleCount: 22,
};
const FRUITS = [
  { t: 0.99, end: new Vector3(868, 920, 130), radius: 78, ramp: palette.BLACK_RAMP },
  { t: 0.86, end: new Vector3(968, 800, 70), radius: 66, ramp: palette.BLACK_RAMP },
  { t: 0.82, end: new Vector3(800, 770, 200), radius: 71, ramp: palette.BLACK_RAMP },
  { t: 0.72, end: new Vector3(996, 670, 60), radius: 53, ramp: palette.CRIMSON_RAMP },
  {
    t: 0.66,
    end: new Vector3(900, 640, 190),
    radius: 55,
    ramp: mixRamps(palette.CRIMSON_RAMP, palette.BLACK_RAMP, 0.6),
  },
  { t: 0.68, end: new Vector3(766, 664, 90), radius: 46, ramp: palette.SCARLET_RAMP, apexRamp: palette.CRIMSON_RAMP },
  { t: 0.53, end: new Vector3(796, 552, 150), radius: 32, ramp: palette.STEM_RAMP },
  { t: 0.3, end: new Vector3(790, 306, 120), radius: 29, ramp: palette.STEM_RAMP },
];

function addBrambleLeaf(scene: Scene, path: PathInput, length: number, leafletCount: number, roll: number): void {
  const layout =
    leafletCount === 5
      ? { spread: 124, petioleRatios: [0.27, 0.11, 0.05] }
      : { spread: 72, petioleRatios: [0.27, 0.05], scales: [1, 0.86] };
  const stalk = { ...STALK, radii: [length / 38, length / 58, length / 62] };
  const leaflet = { blade: LEAFLET, length };
  const petiole = addPalmateLeaf(scene, { ...layout, path, stalk, leaflet, leafletCount, roll });
  addPrickles(scene, petiole, { count: Math.round(petiole.length / 26), length: 12, curvature: 0.7 });
}

function addPedicel(scene: Scene, start: Vector3, end: Vector3): Stem {
  const pedicel = addStalk(scene, { ...STALK, start, end, radii: [3.8, 2.9, 3.4] });
  addPrickles(scene, pedicel, { count: 4, length: 8, curvature: 0.4 });
  addHairs(scene, pedicel, { count: 70, length: 3.5 });
  return pedicel;
}

function addFruitingSpray(scene: Scene, start: Vector3): void {
  const path = [start, "650,282,40 752,368,70 826,490,85 866,600,90 882,730,100 880,810,112"];
  const rachis = addStem(scene, { ...STALK, path, radii: [8.5, 7, 5.5, 4.4], hasNodes: true });
  addPrickles(scene, rachis, { count: 20, length: 17, curvature: 0.6 });
  addHairs(scene, rachis, { count: 450, length: 4 });
  addBrambleLeaf(scene, [rachis.getNode(2), "830,376,10 895,412,-25 918,430,-28"], 205, 3, 16);
  addBrambleLeaf(scene, [rachis.getNode(4), "890,700,-160 925,820,-235 945,865,-240"], 240, 3, -10);
  for (const { t, end, ...fruit } of FRUITS) {
    const tip = getTipAttachment(addPedicel(scene, rachis.getPoint(t), end));
    const base = { origin: end, axis: offsetPoint(tip.axis, 0, 0.25).setZ(-0.12), baseRadius: 5 };
    const stamen = { antherRamp: palette.BROWN_RAMP, filamentRamp: palette.BROWN_RAMP, antherRadius: 1.3 };
    addAggregateFruit(scene, { ...base, ...fruit });
    addWhorl(scene, { ...base, blade: GREEN_SEPAL, count: 5, length: 22 + fruit.radius * 0.4, elevations: [-14, -46] });
    addStamens(scene, { ...base, ...stamen, count: 18, length: fruit.radius / 2, elevations: [-12, 12] });
  }
  const flower = { origin: new Vector3(622, 470, 150), axis: new Vector3(-0.36, 0.05, 1) };
  addPedicel(scene, rachis.getPoint(0.22), movePoint(flower.origin, flower.axis, -14));
  addFlower(scene, { ...FLOWER, ...flower, radius: 118 });
}

function composeScene(scene: Scene): void {
  const cane = addStem(scene, {
    path: "78,1136 90,880 142,650 268,432 392,322 540,252 720,216,-30 890,222,-70 1036,272,-110 1100,340,-130",
    radii: [15, 13.5, 12, 8, 2.5],
    ramp: CANE_RAMP,
    secondaryRamp: palette.STEM_RAMP,
    secondaryWeights: [0.1, 0.25, 0, 0.1, 0.3, 0.9],
    ridgeCount: 5,
    hasNodes: true,
    cutBase: "solid",
  });
  addPrickles(scene, cane, { count: 38, length: 29, curvature: 0.5 });
  addBrambleLeaf(scene, [cane.getNode(2), "262,700,40 356,810,50"], 300, 5, 8);
  addBrambleLeaf(scene, [cane.getNode(3), "266,360,10 246,300,20"], 215, 3, -14);
  addBrambleLeaf(scene, [cane.getNode(5), "560,226,-60 600,202,-100 632,194,-104"], 170, 3, 160);
  addBrambleLeaf(scene, [cane.getNode(7), "940,190,-70 984,178,-60"], 132, 3, 20);
  addBrambleLeaf(scene, [cane.getPoint(0.995), "1108,356,-132 1112,374,-135"], 56, 3, 50);
  addBrambleLeaf(scene, [cane.getNode(4), "425,372,-150 452,440,-230 460,480,-235"], 215, 3, 10);
  addFruitingSpray(scene, cane.getNode(5));
}

export default { composeScene, thumbnailRegion: { left: 590, top: 545, size: 580 } } satisfies PlantIllustration;
