import { createDirection, movePoint } from "../geometry/frame";
import { getTipAttachment } from "../organs/attachment";
import type { BladeStyle } from "../organs/blade/bladeStyle";
import { BASE_LEAF, GREEN_SEPAL, WHITE_PETAL } from "../organs/blade/presets";
import { type FlowerStyle, addFlower, addWhorl } from "../organs/flower";
import { addBerry } from "../organs/fruit";
import { addHairyStem } from "../organs/hairs";
import { addLeaf } from "../organs/leaf";
import * as palette from "../organs/palette";
import { addRevolvedSurface } from "../organs/revolvedSurface";
import { addRoots } from "../organs/roots";
import { type NodeLayout, arrangeAlongStem } from "../organs/shoot";
import { type Stem, addStem } from "../organs/stem";
import { createRamp } from "../rendering/color";
import type { PlantIllustration, Scene } from "../rendering/scene";

const PINK_RAMP = createRamp("#f6dcc4 #dea28c #b8685e #843e40 #4a2226");
const STALK = { radii: [4.4, 3.4, 2.8], secondaryRamp: PINK_RAMP, secondaryWeights: [1, 0.85, 0.35] };
const STALK_HAIRS = [{ density: 0.25, length: 5, opacity: 0.45 }];
const ROOTS = { count: 4, length: 84, spread: 14, radius: 2, ramp: palette.BROWN_RAMP };
const LEAFLET: BladeStyle = {
  ...BASE_LEAF,
  profile: "0,0.02 0.28,0.42 0.62,0.88 0.92,0.98 1.15,0.64 1.14,0.24 1,0",
  aspectRatio: 1.42,
  veinCount: 4,
  veinOpacity: 0.35,
  veinStrokeOpacity: 0.3,
  cellRelief: 0.02,
  ramp: palette.BRIGHT_LEAF_RAMP,
  secondaryRamp: createRamp("#f2f5c0 #b9d470 #7fae48 #497d36 #244826"),
  backRamp: createRamp("#e8e4cc #bdb8a0 #9a8286 #6e4c62 #422a3e"),
  fold: 0.42,
  arch: 0.28,
  relief: 0.26,
  undulation: 0.03,
  toneOffset: 0.14,
  hatchOpacity: 0.3,
};
const FLOWER: FlowerStyle = {
  petalCount: 5,
  petal: {
    ...WHITE_PETAL,
    aspectRatio: 0.68,
    undulation: 0.08,
    shadowStrength: 0.3,
    veinColor: "#a862b4",
    veinOpacity: 0.95,
    veinStrokeOpacity: 0.5,
    midribWidth: 1.4,
    outline: { color: "#70487c", width: 1.1 },
    baseTint: { ramp: palette.YELLOW_RAMP, extent: 0.42 },
  },
  elevations: [48, 20],
  sepals: { blade: GREEN_SEPAL, lengthRatio: 0.3 },
  stamens: { count: 10, lengthRatio: 0.3, antherRatio: 0.026, antherRamp: palette.WHITE_RAMP },
  centerRatio: 0.08,
  styleCount: 5,
};
const BUD = {
  profile: "0,0.05 0.25,0.18 0.62,0.23 0.9,0.13 1,0",
  ribs: { count: 12, depth: 0.03 },
  ramp: palette.WHITE_RAMP,
  outline: FLOWER.petal.outline,
  toneOffset: -0.15,
  hatchOpacity: 0.15,
};
/** `t` is the rhizome fraction at which each stalk starts; `tilt` turns the organ towards the viewer. */
const LEAVES = [
  { t: 0.58, path: "470,800,-30 340,560,-30 206,480,-10", length: 132, degrees: -25, tilt: 2.4, phase: 0.1 },
  { t: 0.66, path: "590,780,-50 590,540,-50 560,390,-30", length: 138, degrees: 5, tilt: 2.6, phase: 0.45 },
  { t: 0.95, path: "790,780,-30 890,590,-30 996,520,-10", length: 132, degrees: 30, tilt: 1.8, phase: 0.5 },
  { t: 0.9, path: "730,880,20 726,780,50 690,710,90", length: 120, degrees: -10, tilt: 2, phase: 0.62 },
  { t: 0.55, path: "450,900,30 380,810,60 310,770,90", length: 112, degrees: -20, tilt: 1.7, phase: 0.42 },
  { t: 0.61, path: "520,840,-140 490,700,-150 450,620,-140", length: 104, degrees: -10, tilt: 1.8, phase: 0.05 },
  { t: 0.92, path: "760,780,-140 790,540,-160 836,400,-150", length: 100, degrees: 20, tilt: 1.6, phase: 0.9 },
];
const FLOWERS = [
  { t: 0.64, path: "540,720,20 440,420,70 400,230,70 364,186,70 330,192,90", degrees: -70, tilt: 2.2 },
  { t: 0.94, path: "790,720,-50 762,420,-10 780,220,20 826,166,30 862,172,50", degrees: 75, tilt: 1.5 },
];
const FOLDED_LEAVES = [
  { t: 0.98, path: "850,880 950,790 1010,790,10 1030,820,20", length: 104 },
  { t: 0.22, path: "250,980 190,910 146,906,10 130,930,20", length: 72 },
];

function addBasalStalk(scene: Scene, rhizome: Stem, t: number, path: string): Stem {
  return addHairyStem(scene, { ...STALK, path: [rhizome.getPoint(t), path] }, STALK_HAIRS);
}

function addRhizome(scene: Scene): Stem {
  const style = { ramp: PINK_RAMP, secondaryRamp: palette.BROWN_RAMP };
  const rhizome = addStem(scene, {
    ...style,
    path: "170,1100 320,1066 530,1050 660,1056 760,1030",
    radii: [6, 8, 9],
    cutBase: "solid",
    hasRoundedTip: true,
  });
  for (const t of [0.2, 0.6, 0.92]) {
    const layout: NodeLayout = { arrangement: "spiral", nodeCount: 14, range: [t - 0.07, t + 0.07], angles: [48] };
    for (const node of arrangeAlongStem(rhizome, layout)) {
      addBerry(scene, { ...node, ramp: PINK_RAMP, radius: 8, elongation: 1.8, radiusScales: [1.1, 1, 0.7] });
    }
  }
  for (const t of [0.26, 0.52, 0.72, 0.93]) {
    addRoots(scene, { ...ROOTS, origin: rhizome.getPoint(t) });
  }
  return rhizome;
}

function addLeaves(scene: Scene, rhizome: Stem): void {
  const trefoil = { blade: LEAFLET, count: 3, baseRadius: 1, jitter: 4 };
  for (const { t, path, degrees, tilt, ...leaf } of LEAVES) {
    const origin = addBasalStalk(scene, rhizome, t, path).getPoint(1);
    const axis = createDirection(degrees, tilt);
    addWhorl(scene, { ...trefoil, ...leaf, origin: origin.setZ(origin.z + 16), axis, elevations: [6, -8] });
  }
  for (const { t, path, length } of FOLDED_LEAVES) {
    const origin = addBasalStalk(scene, rhizome, t, path).getPoint(1);
    const blade = { ...LEAFLET, aspectRatio: 0.9, fold: 0.9 };
    const axis = createDirection(0, 0.3);
    addWhorl(scene, { ...trefoil, blade, origin, axis, length, elevations: [-48, -60], phase: 0.5 });
  }
}

function composeScene(scene: Scene): void {
  const rhizome = addRhizome(scene);
  addLeaves(scene, rhizome);
  for (const { t, path, degrees, tilt } of FLOWERS) {
    const scape = addBasalStalk(scene, rhizome, t, path);
    const axis = createDirection(degrees, tilt);
    addFlower(scene, { ...FLOWER, origin: movePoint(scape.getPoint(1), axis, 8), axis, radius: 134 });
    const bracts = arrangeAlongStem(scape, {
      arrangement: "opposite",
      nodeCount: 1,
      range: [0.62, 0.62],
      angles: [30],
    });
    for (const bract of bracts) {
      addLeaf(scene, { ...bract, blade: GREEN_SEPAL, length: 22 });
    }
  }
  const bud = getTipAttachment(addBasalStalk(scene, rhizome, 0.99, "850,990 930,976 976,1010"));
  addRevolvedSurface(scene, { ...BUD, ...bud, length: 84 });
  addWhorl(scene, { ...bud, blade: GREEN_SEPAL, count: 5, length: 36, baseRadius: 6, elevations: [52, 72] });
}

export default { composeScene, thumbnailRegion: { left: 195, top: 45, size: 550 } } satisfies PlantIllustration;
