import { Vector3 } from "three";
import { parsePath } from "../geometry/curve";
import { createDirection } from "../geometry/frame";
import { type HelixOptions, createHelixPath } from "../geometry/helix";
import { addStalk, getTipAttachment, tiltTowardsViewer } from "../organs/attachment";
import { BASE_LEAF, WHITE_PETAL } from "../organs/blade/presets";
import { PROFILES } from "../organs/blade/profiles";
import { addCampylodromousBlade } from "../organs/campylodromousBlade";
import { type FlowerStyle, addFlower } from "../organs/flower";
import { addBerry } from "../organs/fruit";
import { type BerrySectionOptions, addBerrySection } from "../organs/fruitSection";
import { addRaceme } from "../organs/inflorescence";
import * as palette from "../organs/palette";
import { type Stem, addStem } from "../organs/stem";
import { createRamp } from "../rendering/color";
import type { PlantIllustration, Scene } from "../rendering/scene";

const SUPPORT_PATH = "450,1140 546,820 590,470 690,170";
/** Decreasing turns make a left-handed helix, which is clockwise from above. */
const VINE: HelixOptions = { axisPath: SUPPORT_PATH, radii: [40, 28, 27, 26, 24, 20, 16], turns: [0.3, -4.2] };
const LEAF = {
  ...BASE_LEAF,
  aspectRatio: 0.72,
  veinCount: 3,
  veinStrokeOpacity: 0.9,
  midribWidth: 5,
  cellSize: 20,
  cellRelief: 0.025,
  cellVeinOpacity: 0.24,
  ramp: palette.BRIGHT_LEAF_RAMP,
  relief: 0.32,
  gloss: 0.3,
  fold: 0.3,
  arch: 0.36,
  toneOffset: 0.2,
};
const LEAVES = [
  { t: 0.14, petiolePath: "410,920,-10", midrib: "300,910 180,980,10 74,1130,-10", roll: [0, -8, -30] },
  { t: 0.34, petiolePath: "700,640,-30", midrib: "850,630,-30 1000,700,-20 1140,860,-40", roll: [0, 10, 30] },
  { t: 0.48, petiolePath: "460,490,-20", midrib: "346,450,-20 200,460,-10 52,550,-30", roll: [0, -10, -30] },
  { t: 0.72, petiolePath: "750,330,-30", midrib: "880,316,-30 1010,336,-20 1146,420,-40", roll: [10, 16, 40] },
  { t: 0.84, petiolePath: "560,216,-30", midrib: "470,180,-60 360,146,-70 230,160,-100", roll: [-10, -20, -40] },
  { t: 0.97, petiolePath: "750,140,-30", midrib: "820,124,-50 900,120,-60 1000,90,-80", roll: [10, 30] },
  { t: 0.997, petiolePath: "690,122", midrib: "650,96 610,80 556,56", roll: [0, -20] },
];
const BERRY = { gloss: 1, toneOffset: -0.05, apexScar: { radius: 3, ramp: palette.BROWN_RAMP, toneOffset: 0.3 } };
const CLUSTERS = [
  { t: 0.14, path: "570,990,40 616,1000,50", offsets: "-34,46,40 26,46,70 62,6,0 4,90,-10 66,66,-10" },
  { t: 0.33, path: "610,796,50 654,806,60", offsets: "-34,44,50 24,40,80 64,0,10 78,62,0 20,100,10 -36,104,0" },
  { t: 0.47, path: "504,668,40 456,690,60", offsets: "30,44,50 -30,34,80 -66,-4,10 -74,70,0 -6,104,20 -60,134,-30" },
  {
    t: 0.72,
    path: "646,440,30 680,470,60",
    offsets: "-26,44,40 30,36,70 62,-10,0 10,96,0 72,60,-10",
    ramps: [palette.SCARLET_RAMP, palette.ORANGE_RAMP],
  },
  {
    t: 0.84,
    path: "584,306,40 540,316,50",
    offsets: "12,44,30 -38,26,30 -50,-20,-10",
    ramps: [palette.BRIGHT_LEAF_RAMP],
  },
];
const FLOWER: FlowerStyle = {
  petalCount: 6,
  petal: {
    ...WHITE_PETAL,
    profile: PROFILES.linear,
    aspectRatio: 0.5,
    ramp: createRamp("#f6f6c8 #dce490 #b0c260 #7c9440 #4a6028"),
  },
  stamens: { count: 6, lengthRatio: 0.3, antherRatio: 0.07, antherRamp: palette.YELLOW_RAMP },
};
const SECTION: BerrySectionOptions = {
  center: new Vector3(1076, 1076, 0),
  axis: createDirection(192),
  radius: 70,
  outline: palette.RED_OUTLINE,
  layers: [
    { extent: 0.9, ramp: palette.ORANGE_RAMP, tone: 0.4 },
    { extent: 1, ramp: palette.SCARLET_RAMP, tone: 0.55 },
  ],
  seedRings: [{ count: 4, extent: 0.42 }],
  seedRadius: 14,
  seedRamp: palette.BROWN_RAMP,
};

function addClusters(scene: Scene, vine: Stem): void {
  for (const { t, path, offsets, ramps = [palette.SCARLET_RAMP] } of CLUSTERS) {
    const start = addStem(scene, { path: [vine.getPoint(t), path], radii: [3.6, 2.8] }).getPoint(1);
    parsePath(offsets).forEach((offset, index) => {
      const pedicel = addStalk(scene, { start, end: offset.multiplyScalar(0.8).add(start), radii: [2.2, 2.6] });
      const ramp = ramps[index % ramps.length];
      addBerry(scene, { ...BERRY, ...getTipAttachment(pedicel), ramp, radius: 39 - 12 * t });
    });
  }
}

function addFlowerSpike(scene: Scene): void {
  const stalk = addStem(scene, { path: "846,1150 858,1020 906,880", radii: [3.6, 1.6] });
  const tips = addRaceme(scene, stalk, {
    arrangement: "alternate",
    nodeCount: 9,
    range: [0.22, 1],
    pedicelLengths: [40, 30, 12],
    pedicelRadius: 1.4,
  });
  for (const tip of tips) {
    addFlower(scene, { ...FLOWER, ...tiltTowardsViewer(tip, 1.6), radius: 30 - 14 * tip.fraction });
  }
}

function composeScene(scene: Scene): void {
  addStem(scene, {
    path: SUPPORT_PATH,
    radii: [15, 12, 7],
    ramp: palette.GRAY_BARK_RAMP,
    roughness: 0.1,
    cutBase: "solid",
  });
  const vine = addStem(scene, { path: createHelixPath(VINE), radii: [8, 7, 6, 4], outline: palette.GREEN_OUTLINE });
  for (const { t, petiolePath, ...leaf } of LEAVES) {
    addCampylodromousBlade(scene, { ...LEAF, ...leaf });
    addStem(scene, { path: [vine.getPoint(t), petiolePath, parsePath(leaf.midrib)[0]], radii: [5, 3.4, 3.4] });
  }
  addClusters(scene, vine);
  addFlowerSpike(scene);
  addBerrySection(scene, SECTION);
}

export default { composeScene, thumbnailRegion: { left: 500, top: 320, size: 650 } } satisfies PlantIllustration;
