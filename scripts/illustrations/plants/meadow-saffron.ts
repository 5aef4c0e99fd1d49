import { Vector3 } from "three";
import { createDirection } from "../geometry/frame";
import { getTipAttachment, tiltTowardsViewer } from "../organs/attachment";
import { addBlade } from "../organs/blade/blade";
import type { BladeStyle } from "../organs/blade/bladeStyle";
import { WHITE_PETAL } from "../organs/blade/presets";
import { addStamens, addWhorl } from "../organs/flower";
import * as palette from "../organs/palette";
import { type RevolvedStyle, addRevolvedSurface } from "../organs/revolvedSurface";
import { addRoots } from "../organs/roots";
import { addStem } from "../organs/stem";
import { createRamp } from "../rendering/color";
import type { PlantIllustration, Scene, StrokeStyle } from "../rendering/scene";

type FlowerPlacement = { path: string; length: number; elevations: [number, number]; tilt: number };

const LILAC_RAMP = createRamp("#fceef6 #eec2e0 #d896c6 #ae68a2 #723c6e");
const LILAC_OUTLINE: StrokeStyle = { color: "#50284e", width: 1.1 };
const LEAF: BladeStyle = {
  profile: "0,0.24 0.12,0.32 0.3,0.68 0.52,1 0.76,0.86 0.95,0.34 1,0",
  aspectRatio: 0.19,
  venation: "parallel",
  veinCount: 6,
  midribWidth: 5,
  veinOpacity: 0.25,
  veinStrokeOpacity: 0.42,
  ramp: palette.BRIGHT_LEAF_RAMP,
  secondaryRamp: palette.COOL_LEAF_RAMP,
  outline: palette.GREEN_OUTLINE,
  baseTint: { ramp: palette.IVORY_RAMP, extent: 0.22 },
  fold: 0.55,
  relief: 0.12,
  gloss: 0.2,
  toneOffset: 0.2,
  hatchOpacity: 0.3,
};
const LEAVES = [
  { midrib: "378,820,-30 352,520,-70 300,260,-80 206,54,-80", roll: [0, -6, -16, -50] },
  { midrib: "382,820,-40 420,520,-110 480,280,-130 570,86,-140", roll: [0, 6, 14, 44] },
  { midrib: "379,990,20 362,800,30 280,620,56 174,450,66 52,370,56", roll: [0, 0, -20, -56] },
  { midrib: "379,990,30 392,840,54 470,660,76 570,520,76 690,450,46", roll: [0, -6, 20, 56] },
];
const CAPSULE: RevolvedStyle = {
  profile: "0,0.06 0.2,0.23 0.48,0.29 0.78,0.19 0.94,0.05 1.04,0",
  ramp: palette.BRIGHT_LEAF_RAMP,
  ribs: { count: 3, depth: -0.3 },
  outline: palette.GREEN_OUTLINE,
  gloss: 0.3,
  toneOffset: -0.14,
};
const CORM: RevolvedStyle = {
  profile: "0,0.02 0.07,0.22 0.28,0.33 0.55,0.24 0.8,0.145 1.1,0.135",
  ramp: palette.RED_BARK_RAMP,
  ribs: { count: 18, depth: 0.02 },
  mouthSlant: 0.14,
  gloss: 0.2,
  toneOffset: 0.1,
};
const TEPAL: BladeStyle = {
  ...WHITE_PETAL,
  profile: "0,0.2 0.22,0.58 0.56,1 0.86,0.66 1,0",
  aspectRatio: 0.38,
  venation: "parallel",
  veinCount: 4,
  veinStrokeOpacity: 0.26,
  ramp: LILAC_RAMP,
  baseTint: { ramp: palette.WHITE_RAMP, extent: 0.22 },
  outline: LILAC_OUTLINE,
  arch: -0.35,
  undulation: 0.08,
  toneOffset: 0.04,
};
const PERIANTH_TUBE = {
  ramp: palette.WHITE_RAMP,
  secondaryRamp: LILAC_RAMP,
  secondaryWeights: [0, 0, 0.35],
  outline: LILAC_OUTLINE,
  hatchOpacity: 0.2,
};
const ANTHER = { antherRadius: 7, antherRamp: createRamp("#ffe9a0 #fbc040 #f09a20 #c06c14 #7a400c") };
const STIGMA = { antherRadius: 3.4, antherRamp: palette.WHITE_RAMP };
const FLOWERS: FlowerPlacement[] = [
  { path: "906,960 896,680 922,370,10", length: 256, elevations: [38, 58], tilt: 0.95 },
  { path: "912,960,4 950,810,30 1014,690,60", length: 190, elevations: [56, 88], tilt: 0 },
  { path: "900,960,4 872,850,20 808,740,40", length: 170, elevations: [72, 102], tilt: 0 },
];

function addCorm(scene: Scene, origin: Vector3, length: number): void {
  addRevolvedSurface(scene, { ...CORM, origin, axis: createDirection(1), length });
  addRoots(scene, { origin, count: 15, length: 52, spread: 20, radius: 2.2 });
}

function addSpringPlant(scene: Scene): void {
  const sheath = {
    secondaryRamp: palette.IVORY_RAMP,
    secondaryWeights: [1, 0.7, 0, 0],
    grooveCount: 14,
    outline: palette.GREEN_OUTLINE,
  };
  addStem(scene, {
    ...sheath,
    path: "378,1020,6 380,880,-4 380,700,-24",
    radii: [20, 20, 22, 18],
    ramp: palette.BRIGHT_LEAF_RAMP,
  });
  for (const leaf of LEAVES) addBlade(scene, { ...LEAF, ...leaf });
  addRevolvedSurface(scene, {
    ...CAPSULE,
    origin: new Vector3(378, 664, -16),
    axis: createDirection(1, 0.1),
    length: 200,
  });
  addCorm(scene, new Vector3(376, 1100, 30), 186);
}

function addAutumnFlower(scene: Scene, { path, length, elevations, tilt }: FlowerPlacement): void {
  const tube = addStem(scene, { ...PERIANTH_TUBE, path, radii: [10, 8, 8, 10] });
  const ring = { ...tiltTowardsViewer(getTipAttachment(tube), tilt), count: 3, baseRadius: 7, jitter: 2 };
  const innerRing = { ...ring, baseRadius: 3, phase: 0.5, length: length * 0.92 };
  addWhorl(scene, { ...ring, blade: TEPAL, length, elevations });
  addWhorl(scene, { ...innerRing, blade: TEPAL, elevations: [elevations[0] + 5, elevations[1]] });
  // The tepals hide the stamens and styles in side view.
  if (tilt === 0) return;
  addStamens(scene, { ...ring, ...ANTHER, count: 6, phase: 0.3, length: length * 0.5, elevations: [64, 66] });
  addStamens(scene, { ...ring, ...STIGMA, length: length * 0.68, elevations: [84, 88] });
}

/** Two separate plants, because the leaves die back months before the flowers appear. */
function composeScene(scene: Scene): void {
  addSpringPlant(scene);
  for (const flower of FLOWERS) addAutumnFlower(scene, flower);
  addCorm(scene, new Vector3(904, 1100, 6), 170);
}

export default { composeScene, thumbnailRegion: { left: 40, top: 150, size: 656 } } satisfies PlantIllustration;
