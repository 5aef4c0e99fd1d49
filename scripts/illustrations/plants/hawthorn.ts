import { Vector3 } from "three";
import { parsePath } from "../geometry/curve";
import { createDirection, movePoint } from "../geometry/frame";
import { createRandom } from "../geometry/random";
import { type Attachment, addStalk, getTipAttachment, tiltTowardsViewer } from "../organs/attachment";
import { BASE_LEAF, DRY_SEPAL, WHITE_PETAL } from "../organs/blade/presets";
import { PROFILES } from "../organs/blade/profiles";
import { type FlowerStyle, addFlower, addWhorl } from "../organs/flower";
import { addBerry, addOvoid } from "../organs/fruit";
import { addDrupeSection } from "../organs/fruitSection";
import { type LeafStyle, addLeaf } from "../organs/leaf";
import * as palette from "../organs/palette";
import { type Stem, addStem } from "../organs/stem";
import { createRamp } from "../rendering/color";
import type { PlantIllustration, Scene } from "../rendering/scene";

const BARK = { ramp: palette.GRAY_BARK_RAMP, secondaryRamp: palette.RED_BARK_RAMP, secondaryWeights: [0, 0.2, 0.9] };
const LEAF: LeafStyle = {
  length: 200,
  petioleRatio: 0.32,
  twist: 26,
  blade: {
    ...BASE_LEAF,
    profile:
      "0,0.01 0.12,0.15 0.28,0.36 0.42,0.47! 0.43,0.44! 0.56,0.5*! 0.54,0.41! 0.58,0.39! 0.5,0.24 0.41,0.1! " +
      "0.58,0.23 0.72,0.3! 0.72,0.275! 0.83,0.29*! 0.78,0.18 0.67,0.07! 0.8,0.115 0.9,0.115! 0.89,0.08! 0.96,0.065! 0.95,0.035! 1,0",
    lobeVeinAngle: 42,
    veinCount: 5,
    relief: 0.3,
    gloss: 0.1,
    fold: 0.25,
    toneOffset: 0.17,
    veinOpacity: 0.6,
    veinStrokeOpacity: 0.5,
  },
};
const FLOWER: FlowerStyle = {
  petalCount: 5,
  petal: { ...WHITE_PETAL, profile: PROFILES.orbicular, aspectRatio: 0.88 },
  stamens: {
    count: 18,
    lengthRatio: 0.55,
    antherRatio: 0.04,
    antherRamp: createRamp("#fbd0dc #ec8cac #c85080 #842c54"),
  },
  centerRatio: 0.17,
  styleCount: 1,
};
const HAW = { elongation: 1.2, toneOffset: 0.06, ramp: palette.CRIMSON_RAMP, gloss: 0.6, outline: palette.RED_OUTLINE };
const LEAVES = [
  { t: 0.14, degrees: 12, length: 170 },
  { t: 0.27, degrees: 222, length: 205 },
  { t: 0.39, degrees: 8, length: 215 },
  { t: 0.52, degrees: 184, length: 215, depthOffset: -90 },
  { t: 0.64, degrees: 22, length: 225 },
  { t: 0.78, degrees: 146, length: 225, depthOffset: -50 },
  { t: 0.88, degrees: 32, length: 185, roll: [170, 195] },
  { t: 0.995, degrees: 112, length: 125 },
];
const THORNS = [
  { t: 0.08, degrees: 205 },
  { t: 0.26, degrees: 28 },
  { t: 0.46, degrees: 200 },
  { t: 0.53, degrees: 20 },
  { t: 0.77, degrees: 26 },
];

function addCalyx(scene: Scene, apex: Attachment): void {
  const blade = { ...DRY_SEPAL, aspectRatio: 0.7, toneOffset: 0.1 };
  addOvoid(scene, { center: apex.origin, axis: apex.axis, radius: 10, elongation: 0.4, ramp: palette.BLACK_RAMP });
  addWhorl(scene, { ...apex, blade, count: 5, length: 15, baseRadius: 8, elevations: [50, 10] });
}

/** Adds a short spur at stem fraction `t` with long-stalked haws whose bases are at `ends`. */
function addHawCluster(scene: Scene, twig: Stem, t: number, ends: string): void {
  const start = movePoint(twig.getPoint(t), createDirection(182, 0.8), 80);
  addStem(scene, { ...BARK, path: [twig.getPoint(t), start], radii: [8, 6, 6], roughness: 0.15, hasRoundedTip: true });
  for (const end of parsePath(ends)) {
    const pedicel = addStalk(scene, { start, end, radii: [2.9, 2.2, 2.8], secondaryRamp: palette.RED_BARK_RAMP });
    const axis = getTipAttachment(pedicel).axis.setZ(0).normalize().setZ(0.55);
    addCalyx(scene, addBerry(scene, { ...HAW, origin: end, axis, radius: createRandom(end)(35, 42) }).apex);
  }
}

function addFloweringSprig(scene: Scene): void {
  const sprig = addStem(scene, { ...BARK, path: "330,1146 306,1100 280,1050", radii: [7, 6, 4.5], cutBase: "solid" });
  addLeaf(scene, { ...LEAF, origin: sprig.getPoint(0.5), axis: createDirection(72), length: 150 });
  addLeaf(scene, { ...LEAF, origin: sprig.getPoint(0.85), axis: createDirection(268), length: 150 });
  for (const end of parsePath("116,930,50 184,826,30 312,812,30 244,922,110 376,914,60")) {
    const pedicel = addStalk(scene, { start: sprig.getPoint(0.98), end, radii: [3, 2.4, 3], arch: -0.08 });
    addFlower(scene, { ...FLOWER, ...tiltTowardsViewer(getTipAttachment(pedicel), 2), radius: 70 });
  }
}

function addHawSection(scene: Scene, center: Vector3): void {
  const axis = createDirection(12);
  const layers = [
    { extent: 0.92, ramp: palette.AUTUMN_RAMP, tone: 0.14 },
    { extent: 1, ramp: palette.CRIMSON_RAMP, tone: 0.55 },
  ];
  const face = addDrupeSection(scene, {
    ...HAW,
    center,
    axis,
    radius: 70,
    layers,
    stone: { radius: 36, elongation: 1.4 },
  });
  addCalyx(scene, { origin: face.getPoint(1, 0), axis });
}

function composeScene(scene: Scene): void {
  const path = "60,250 190,282 310,338 440,348 566,392 690,398 820,448 920,456 1000,492";
  const twig = addStem(scene, { ...BARK, path, radii: [15, 13, 10, 7, 3.5], hasNodes: true, cutBase: "solid" });
  for (const { t, degrees, ...leaf } of LEAVES) {
    addLeaf(scene, { ...LEAF, ...leaf, origin: twig.getPoint(t), axis: createDirection(degrees) });
  }
  for (const { t, degrees } of THORNS) {
    const tip = movePoint(twig.getPoint(t), createDirection(degrees, 0.2), 92);
    addStem(scene, { ...BARK, path: [twig.getPoint(t), tip], radii: [5.5, 3.6, 0.3], baseFlare: 0.5 });
  }
  addHawCluster(scene, twig, 0.35, "322,512,90 368,566,170 420,496,60 436,590,90");
  addHawCluster(scene, twig, 0.69, "634,574,70 694,556,180 662,660,130 738,640,220 764,548,90 806,626,110 724,712,60");
  addFloweringSprig(scene);
  addHawSection(scene, new Vector3(680, 1024, 0));
  addLeaf(scene, { ...LEAF, origin: new Vector3(930, 1150, 0), axis: createDirection(16), length: 290, roll: [0, 10] });
}

export default { composeScene, thumbnailRegion: { left: 590, top: 370, size: 450 } } satisfies PlantIllustration;
