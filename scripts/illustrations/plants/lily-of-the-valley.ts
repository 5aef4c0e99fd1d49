import { parsePath } from "../geometry/curve";
import { createDirection } from "../geometry/frame";
import { interpolateValues } from "../geometry/interpolation";
import { addStalk, getTipAttachment } from "../organs/attachment";
import { addBlade } from "../organs/blade/blade";
import type { BladeStyle } from "../organs/blade/bladeStyle";
import { BASE_LEAF, GREEN_SEPAL } from "../organs/blade/presets";
import { addBerry } from "../organs/fruit";
import { addLeaf } from "../organs/leaf";
import { addRingOutline } from "../organs/markings";
import * as palette from "../organs/palette";
import { type RevolvedStyle, addRevolvedSurface } from "../organs/revolvedSurface";
import { addRoots } from "../organs/roots";
import { addStem } from "../organs/stem";
import { createRamp } from "../rendering/color";
import type { PlantIllustration, Scene } from "../rendering/scene";

const LEAF: BladeStyle = {
  ...BASE_LEAF,
  profile: "0,0.085 0.14,0.2 0.33,0.72 0.56,1 0.77,0.72 0.92,0.26 1,0",
  aspectRatio: 0.35,
  venation: "parallel",
  veinCount: 10,
  cellSize: undefined,
  midribWidth: 5,
  veinOpacity: 0.3,
  veinStrokeOpacity: 0.62,
  ramp: createRamp("#e6f0d4 #a2c48c #62965e #356a46 #193a2a"),
  secondaryRamp: palette.BRIGHT_LEAF_RAMP,
  backRamp: palette.BRIGHT_LEAF_RAMP,
  baseTint: { ramp: palette.UNDERSIDE_RAMP, extent: 0.2 },
  relief: 0.14,
  gloss: 0.06,
  fold: 0.5,
  undulation: 0.04,
  toneOffset: 0.2,
  hatchOpacity: 0.28,
};
const LEAVES = [
  { midrib: "473,900,16 450,700,20 290,390,0 54,200,-20", roll: [10, 0, -14, -44] },
  { midrib: "474,890,-10 530,620,-90 660,320,-110 830,52,-100", roll: [-20, -10, 4, 20] },
];
const BELL: RevolvedStyle = {
  profile: "0,0.02 0.1,0.3 0.42,0.48 0.76,0.45 0.93,0.48 0.95,0.64",
  ramp: palette.WHITE_RAMP,
  interior: { ramp: palette.WHITE_RAMP, toneOffset: 0.04 },
  lobes: { count: 6, depth: 0.17, isPointed: true },
  outline: { color: "#39452f", width: 1.1 },
  hatchOpacity: 0.16,
  toneOffset: -0.08,
  shadowStrength: 0.6,
};
const SHEATH: RevolvedStyle = {
  profile: "-0.06,0.03 0.03,0.12 0.3,0.13 0.7,0.12 1,0.125",
  ramp: palette.IVORY_RAMP,
  secondaryRamp: palette.PURPLE_RAMP,
  secondaryWeights: [0.1, 0.3, 0.65],
  ribs: { count: 12, depth: 0.02 },
  mouthSlant: 0.3,
  toneOffset: -0.12,
};
const BRACT: BladeStyle = { ...GREEN_SEPAL, aspectRatio: 0.24, ramp: palette.UNDERSIDE_RAMP };
const FLOWER_POSITIONS =
  "640,690,130 664,566,190 756,530,130 770,420,190 862,400,140 910,312,190 984,340,140 1044,296,150 1096,304,130 1130,274,120";
const OPEN_FLOWER_COUNT = 8;

function addFloweringScape(scene: Scene): void {
  const scape = addStem(scene, {
    path: "476,990,16 516,820,60 590,560,100 740,330,120 930,236,120 1100,244,120",
    radii: [6.4, 5.6, 4.4, 2],
    toneOffset: -0.08,
  });
  parsePath(FLOWER_POSITIONS).forEach((end, index, positions) => {
    const fraction = index / (positions.length - 1);
    const start = scape.getPoint(interpolateValues([0.3, 0.7, 1], fraction));
    const pedicel = addStalk(scene, { start, end, radii: [2.6, 2.2], arch: 0.24 });
    const axis = createDirection(170 - 14 * Math.cos(index * Math.PI), index % 2 ? 0.6 : 0.25);
    addLeaf(scene, { blade: BRACT, origin: start, axis: pedicel.getFrame(0.3).forward, length: 40 - 20 * fraction });
    if (index < OPEN_FLOWER_COUNT) {
      addRevolvedSurface(scene, { ...BELL, origin: end, axis, length: 82 - 30 * fraction });
    } else {
      addBerry(scene, {
        ...BELL,
        origin: end,
        axis,
        radius: 64 - 48 * fraction,
        secondaryRamp: palette.STEM_RAMP,
        secondaryWeights: [0.6, 0.1],
      });
    }
  });
}

function addSheathedBase(scene: Scene): void {
  addStem(scene, {
    path: "470,1060 472,930 474,860",
    radii: [15, 15, 10],
    grooveCount: 9,
    outline: palette.GREEN_OUTLINE,
  });
  for (const origin of parsePath("470,1074,18 471,1000,14")) {
    addRevolvedSurface(scene, { ...SHEATH, origin, axis: createDirection(1), length: 150 });
  }
}

function addRhizome(scene: Scene): void {
  const bark = {
    ramp: palette.IVORY_RAMP,
    secondaryRamp: palette.BROWN_RAMP,
    secondaryWeights: [0.35],
    hasNodes: true,
  };
  const rhizome = addStem(scene, {
    ...bark,
    path: "780,1092 630,1066 470,1070 330,1088 200,1070 150,1020",
    radii: [9, 11, 11, 9],
    cutBase: "solid",
  });
  for (const t of rhizome.nodeParameters.slice(1, -1)) {
    addRingOutline(scene, rhizome.surface, t, palette.BROWN_OUTLINE);
    addRoots(scene, { origin: rhizome.getPoint(t), count: 6, length: 58, spread: 8, radius: 2.4 });
  }
  addRevolvedSurface(scene, {
    ...SHEATH,
    ...getTipAttachment(rhizome),
    profile: "-0.05,0.09 0.3,0.15 0.7,0.1 1,0",
    mouthSlant: 0,
    length: 104,
  });
}

function addFruitingScape(scene: Scene): void {
  const scape = addStem(scene, { path: "944,1146 950,980 996,840 1076,780", radii: [5, 4, 2.4], cutBase: "solid" });
  parsePath("1026,1010,20 1040,904,30 1114,820,10").forEach((end, index) => {
    const pedicel = addStalk(scene, { start: scape.getPoint(0.4 + index * 0.3), end, radii: [2.4, 2.4], arch: 0.26 });
    addBerry(scene, {
      ...getTipAttachment(pedicel),
      radius: 34,
      ramp: palette.SCARLET_RAMP,
      outline: palette.RED_OUTLINE,
      gloss: 0.7,
    });
  });
}

function composeScene(scene: Scene): void {
  for (const leaf of LEAVES) addBlade(scene, { ...LEAF, ...leaf });
  addRhizome(scene);
  addSheathedBase(scene);
  addFloweringScape(scene);
  addFruitingScape(scene);
}

export default { composeScene, thumbnailRegion: { left: 460, top: 204, size: 584 } } satisfies PlantIllustration;
