import { Vector3 } from "three";
import { createDirection, movePoint } from "../geometry/frame";
import { interpolateValues } from "../geometry/interpolation";
import { createRandom } from "../geometry/random";
import { addStalk } from "../organs/attachment";
import { type BladeOptions, addBlade } from "../organs/blade/blade";
import type { BladeStyle } from "../organs/blade/bladeStyle";
import { BASE_LEAF, GREEN_SEPAL } from "../organs/blade/presets";
import { PROFILES } from "../organs/blade/profiles";
import { addWhorl } from "../organs/flower";
import { addHairs, addMarginHairs } from "../organs/hairs";
import { addLeaf } from "../organs/leaf";
import * as palette from "../organs/palette";
import { addRoots } from "../organs/roots";
import { addCorollaBud, addSpottedCorolla } from "../organs/spottedCorolla";
import { type Stem, addStem } from "../organs/stem";
import { createRamp } from "../rendering/color";
import type { PlantIllustration, Scene } from "../rendering/scene";

const TOMENTUM_RAMP = createRamp("#f0f2e2 #d2dac0 #a9b89a #7a9072 #50664e");
const LEAF: BladeStyle = {
  ...BASE_LEAF,
  profile: "0,0.13 0.14,0.19 0.28,0.42 0.43,0.88 0.59,1 0.79,0.74 0.94,0.28 1,0",
  aspectRatio: 0.35,
  margin: { type: "crenate", count: 48, depth: 0.008 },
  veinCount: 8,
  cellSize: 14,
  cellRelief: 2.6,
  cellVeinWidth: 2.6,
  hatchOpacity: 0.15,
  marginColor: "#e6ebd8",
  marginOpacity: 0.8,
  outline: { color: "#3a4a36", width: 1 },
  toneOffset: 0.15,
  ramp: createRamp("#eef0d4 #b8c898 #82a068 #4f7048 #283f2c"),
  relief: 0.65,
  backRamp: TOMENTUM_RAMP,
};
const LEAF_HAIRS = { length: 5, slant: 0.6, curl: 0.3, color: "#fafbf0", width: 0.8, opacity: 0.5 };
const ROSETTE_LEAVES = [
  { midrib: "800,960,-90 820,680,-130 920,390,-160", roll: [0, 6, 30] },
  { midrib: "794,960,-60 740,700,-70 610,440,-90", roll: [0, -14, -44] },
  { midrib: "808,960,-50 940,730,-50 1140,590,-70", roll: [0, 10, 30] },
  { midrib: "792,968,0 660,820,10 480,776,0", roll: [0, -14, -40] },
  { midrib: "810,968,10 980,866,30 1150,900,20", roll: [0, 20, 44] },
  { midrib: "800,966,20 812,820,40 800,640,40", roll: [0, -4, -24], toneOffset: -0.04 },
  { midrib: "794,972,50 640,966,90 440,1056,80", roll: [0, -10, -30] },
  { midrib: "806,972,60 930,1006,100 1040,1140,90", roll: [0, 10, 30] },
  { midrib: "802,974,80 846,900,110 900,810,120", roll: [0, 30], toneOffset: -0.1 },
  { midrib: "800,974,90 768,912,120 716,850,130", roll: [0, -30], toneOffset: -0.1 },
];
const STEM_LEAVES = [
  { t: 0.08, path: "170,980,20 52,990,20" },
  { t: 0.16, path: "340,916,-40 450,910,-60" },
  { t: 0.23, path: "170,830,-30 80,810,-50" },
];
const UNDERSIDE_DETAIL = {
  midrib: "580,300 850,180 1146,150",
  ramp: TOMENTUM_RAMP,
  secondaryRamp: undefined,
  veinColor: "#f2f4de",
  cellVeinOpacity: 0.7,
  cellRelief: 0.5,
  fold: 0.1,
  toneOffset: 0.24,
};
const FLOWER_COUNT = 25;
const FIRST_BUD_FRACTION = 0.52;
const STEM_FRACTIONS = [0.44, 0.63, 0.79, 0.92, 1];
const COROLLA_LENGTHS = [204, 178, 122, 56, 20];
/** Successive flowers cycle through these directions, all on one side of the stem. */
const FLOWER_POSES = [
  { degrees: 156, offset: new Vector3(34, 0, 50) },
  { degrees: 128, offset: new Vector3(52, -14, -30) },
  { degrees: 184, offset: new Vector3(2, 10, 90) },
];

function addDownyLeaf(scene: Scene, options: BladeOptions): void {
  const blade = addBlade(scene, options);
  addHairs(scene, blade, { ...LEAF_HAIRS, count: blade.length ** 2 / 50 });
  addMarginHairs(scene, blade, { count: blade.length * 3, length: 5.5, color: "#7c8c70", width: 0.7 });
}

function addSpikeFlower(scene: Scene, stem: Stem, index: number): void {
  const fraction = index / (FLOWER_COUNT - 1);
  const { degrees, offset } = FLOWER_POSES[index % FLOWER_POSES.length];
  const length = interpolateValues(COROLLA_LENGTHS, fraction);
  const start = stem.getPoint(interpolateValues(STEM_FRACTIONS, fraction));
  const origin = movePoint(start, offset, 1 - 0.8 * fraction ** 2);
  const axis = createDirection(
    degrees + createRandom(start)(-6, 6) + Math.sign(degrees - 180) * 100 * fraction ** 3,
    0.55,
  );
  addStalk(scene, { start, end: origin, radii: [2.6, 3], arch: 0.3 });
  addLeaf(scene, {
    blade: { ...GREEN_SEPAL, aspectRatio: 0.3, toneOffset: 0.15 },
    origin: start,
    axis: createDirection(index % 2 ? -55 + 40 * fraction : 50, -0.4),
    length: 90 - 62 * fraction,
  });
  const calyx = {
    blade: { ...GREEN_SEPAL, profile: PROFILES.ovate, aspectRatio: 0.6, toneOffset: 0.1 },
    count: 5,
    baseRadius: 3,
  };
  addWhorl(scene, { ...calyx, origin, axis, length: 18 + length * 0.14, elevations: [42, 66] });
  if (fraction < FIRST_BUD_FRACTION) addSpottedCorolla(scene, { origin, axis }, length);
  else addCorollaBud(scene, { origin, axis }, length, (fraction - FIRST_BUD_FRACTION) * 3);
}

function composeScene(scene: Scene): void {
  for (const leaf of ROSETTE_LEAVES) addDownyLeaf(scene, { ...LEAF, ...leaf });
  addRoots(scene, { origin: new Vector3(800, 976, 0), count: 15, length: 140, spread: 12 });
  addDownyLeaf(scene, { ...LEAF, ...UNDERSIDE_DETAIL });
  const stem = addStem(scene, {
    path: "270,1142 226,800,40 210,440,170 262,190,290 350,70,330",
    radii: [13, 11, 8, 3],
    ramp: palette.COOL_LEAF_RAMP,
    cutBase: "solid",
    toneOffset: -0.08,
  });
  addHairs(scene, stem, { count: 900, length: 4 });
  for (const { t, path } of STEM_LEAVES) {
    addDownyLeaf(scene, {
      ...LEAF,
      profile: PROFILES.attenuate,
      cellSize: 9,
      cellRelief: 1.1,
      veinCount: 6,
      midrib: [stem.getPoint(t), path],
    });
  }
  for (let index = 0; index < FLOWER_COUNT; index++) addSpikeFlower(scene, stem, index);
}

export default { composeScene, thumbnailRegion: { left: 140, top: 330, size: 620 } } satisfies PlantIllustration;
