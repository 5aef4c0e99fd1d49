import { Vector3 } from "three";
import { createDirection, movePoint, offsetPoint } from "../geometry/frame";
import { sampleRange } from "../geometry/interpolation";
import { type Attachment, getTipAttachment, tiltTowardsViewer } from "../organs/attachment";
import { addBlade } from "../organs/blade/blade";
import type { BladeStyle } from "../organs/blade/bladeStyle";
import { BASE_LEAF, GREEN_SEPAL } from "../organs/blade/presets";
import { addWhorl } from "../organs/flower";
import { addOvoid } from "../organs/fruit";
import { addLigulateBud, addLigulateHead } from "../organs/ligulateHead";
import * as palette from "../organs/palette";
import { ACHENE, addPappus, addSeedHead } from "../organs/pappus";
import { addRevolvedSurface } from "../organs/revolvedSurface";
import type { LeafPlacement } from "../organs/stalkedLeaf";
import { addStem } from "../organs/stem";
import { addTaproot } from "../organs/taproot";
import { createRamp } from "../rendering/color";
import type { PlantIllustration, Scene } from "../rendering/scene";

const FLUSH_RAMP = createRamp("#f6e2cc #dcab98 #b5736c #7e4648 #48262a");
const RUNCINATE_PROFILE = [
  "0,0.014 0.11,0.02! 0.1,0.05! 0.16,0.03 0.22,0.024! 0.195,0.088*! 0.27,0.056 0.35,0.026!",
  "0.345,0.07 0.31,0.13*! 0.39,0.094 0.44,0.054! 0.452,0.072! 0.48,0.04 0.52,0.03!",
  "0.515,0.09 0.475,0.165*! 0.56,0.124 0.615,0.076! 0.63,0.092! 0.665,0.052 0.72,0.036!",
  "0.72,0.09 0.69,0.158*! 0.79,0.124 0.85,0.09! 0.865,0.096! 0.94,0.05 1,0",
].join(" ");
const LEAF: BladeStyle = {
  ...BASE_LEAF,
  profile: RUNCINATE_PROFILE,
  aspectRatio: 1.76,
  ramp: palette.BRIGHT_LEAF_RAMP,
  veinCount: 13,
  lobeVeinAngle: 108,
  midribWidth: 7,
  veinOpacity: 0.4,
  veinStrokeOpacity: 0.35,
  cellSize: 14,
  relief: 0.3,
  undulation: 0.3,
  toneOffset: 0.12,
};
const LEAVES: LeafPlacement[] = [
  { midrib: "584,900,-20 500,720,-90 360,530,-120 150,400,-130", roll: [0, -10, -30] },
  { midrib: "596,900,-20 690,730,-100 850,590,-130 1080,540,-140", roll: [0, 10, 35] },
  { midrib: "590,900,-14 580,700,-50 560,500,-60 520,330,-60", roll: [10, 5, -20], toneOffset: 0.2 },
  { midrib: "594,900,-10 660,710,-30 740,540,-30 850,390,-40", roll: [0, 18, 30] },
  { midrib: "582,902 450,770,10 260,680,10 54,680", roll: [0, -8, -28] },
  { midrib: "600,902 750,790,30 950,730,40 1148,780,30", roll: [0, 10, 34] },
  { midrib: "582,906,14 450,862,70 290,880,90 140,980,90", roll: [0, -20, -10] },
  { midrib: "598,906,14 700,880,80 820,925,110 910,1030,110", roll: [0, 20, 8] },
];
const SCAPE = {
  radii: [8, 8, 7, 6.5],
  secondaryRamp: FLUSH_RAMP,
  secondaryWeights: [0.9, 0.55, 0.15, 0],
  toneOffset: -0.08,
  outline: palette.GREEN_OUTLINE,
};
const BRACT: BladeStyle = { ...GREEN_SEPAL, aspectRatio: 0.22, ramp: palette.COOL_LEAF_RAMP, toneOffset: 0.14 };

function addScape(scene: Scene, path: string, tilt: number): Attachment {
  const tip = tiltTowardsViewer(getTipAttachment(addStem(scene, { ...SCAPE, path })), tilt);
  addWhorl(scene, { ...tip, blade: BRACT, count: 12, length: 48, baseRadius: 12, elevations: [-12, -75], jitter: 12 });
  return tip;
}

function addDetails(scene: Scene): void {
  const origin = new Vector3(1030, 1148, 0);
  const axis = createDirection(10, 0.35);
  addRevolvedSurface(scene, { ...ACHENE, origin, axis, length: 76, ribs: { count: 10, depth: 0.12 } });
  addPappus(scene, { origin: movePoint(origin, axis, 75), axis }, 130, 82);
  addStem(scene, {
    path: [72, 205].map((distance) => movePoint(origin, axis, distance)),
    radii: [1.6],
    ramp: palette.IVORY_RAMP,
  });
  addStem(scene, {
    ...SCAPE,
    path: "300,1056,40 350,1090,10 420,1128,-30",
    radii: [24, 24],
    secondaryWeights: [0, 0.2],
    toneOffset: -0.2,
    cutBase: "hollow",
  });
  addOvoid(scene, {
    center: new Vector3(286, 1090, 70),
    radius: 14,
    elongation: 1.5,
    radiusScales: [0.45, 0.9, 1.1],
    ramp: palette.WHITE_RAMP,
    toneOffset: -0.2,
    hatchOpacity: 0,
    outline: palette.FINE_OUTLINE,
  });
}

function composeScene(scene: Scene): void {
  addTaproot(scene, {
    path: "590,896,10 592,980 616,1070 690,1148",
    radii: [28, 23, 16, 9, 2],
    lateralCount: 8,
    lateralLength: 90,
  });
  for (const leaf of LEAVES) {
    const path = sampleRange(12, addBlade(scene, { ...LEAF, ...leaf }).getPoint).slice(0, -1);
    addStem(scene, {
      ...SCAPE,
      path,
      radii: [7, 4.6, 3, 0.8],
      outline: palette.FINE_OUTLINE,
      toneOffset: -0.2,
      shadowStrength: 0.3,
    });
  }
  addLigulateHead(scene, addScape(scene, "586,900,10 530,660,50 450,420,70 350,262,80", 1.3), 128, 14);
  addLigulateHead(scene, addScape(scene, "596,900,10 740,660,70 920,500,70 1000,360,70", 0.42), 104, 30);
  addSeedHead(scene, offsetPoint(addScape(scene, "592,900,6 628,620,20 660,380,20 708,194,20", 0).origin, 3, -12));
  addLigulateBud(scene, addScape(scene, "590,902,20 592,780,80 618,650,110", 0));
  addDetails(scene);
}

export default { composeScene, thumbnailRegion: { left: 170, top: 30, size: 690 } } satisfies PlantIllustration;
