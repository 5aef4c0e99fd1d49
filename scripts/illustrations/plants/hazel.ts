import { Vector3 } from "three";
import { createDirection, movePoint, offsetPoint } from "../geometry/frame";
import type { Attachment } from "../organs/attachment";
import type { BladeStyle } from "../organs/blade/bladeStyle";
import { BASE_LEAF, GREEN_SEPAL } from "../organs/blade/presets";
import { createToothedProfile } from "../organs/blade/toothedProfile";
import { addCatkin } from "../organs/catkin";
import { addWhorl } from "../organs/flower";
import { addBerry } from "../organs/fruit";
import { addHairs } from "../organs/hairs";
import { addUmbel } from "../organs/inflorescence";
import { type NutStyle, addNut } from "../organs/nut";
import * as palette from "../organs/palette";
import { type RevolvedStyle, addRevolvedSurface } from "../organs/revolvedSurface";
import { addStalkedLeaf } from "../organs/stalkedLeaf";
import { type StemStyle, addStem } from "../organs/stem";
import { createRamp } from "../rendering/color";
import type { PlantIllustration, Scene } from "../rendering/scene";

const BARK: StemStyle = { ramp: palette.BROWN_RAMP, secondaryRamp: palette.GRAY_BARK_RAMP, hasNodes: true };
const BLADE: BladeStyle = {
  ...BASE_LEAF,
  profile: createToothedProfile({
    outline: "0,0 -0.06,0.08 -0.03,0.22 0.16,0.36 0.44,0.42 0.7,0.33 0.84,0.15 0.9,0.05 1,0",
    toothCount: 10,
    veinlessCount: 2,
    range: [0.1, 0.93],
    tooth: "0.28,0.018! 0.3,0.004! 0.68,0.04*! 0.68,0.006! 0.9,0.01! 0.94,-0.01!",
  }),
  backRamp: createRamp("#dfe6b4 #b0c484 #86a062 #5c7a48 #3a5234"),
  lobeVeinAngle: 49,
  veinCount: 0,
  midribWidth: 4.6,
  veinOpacity: 0.6,
  hatchOpacity: 0.25,
  cellSize: 12,
  cellRelief: 0.08,
  relief: 0.75,
  fold: 0.2,
  toneOffset: 0.03,
};
const NUT: NutStyle = {
  profile: "0,0 0.04,0.24 0.24,0.41 0.52,0.43 0.8,0.3 0.95,0.1 1,0",
  ramp: createRamp("#f4d8a0 #d49c58 #a8662e #74401e #402212"),
  scarExtent: 0.3,
  gloss: 0.4,
  hatchOpacity: 0.35,
  shadowStrength: 0.5,
};
const HUSK_RAMP = createRamp("#f6f4c4 #d4dc88 #a4b85a #6c843a #3e4e22");
const HUSK_CUP: RevolvedStyle = {
  profile: "-0.16,0.07 -0.07,0.3 0.18,0.49 0.56,0.52",
  ramp: HUSK_RAMP,
  ribs: { count: 14, depth: 0.03 },
  toneOffset: -0.1,
  lobes: { count: 9, depth: 0.14, isPointed: true },
  outline: { ...palette.FINE_OUTLINE, opacity: 0.5 },
};
const HUSK_LOBE: BladeStyle = {
  ...GREEN_SEPAL,
  profile: "0,0.8 0.4,1 0.76,1.05! 0.6,0.48! 0.8,0.42! 0.78,0.24! 1,0",
  aspectRatio: 0.62,
  ramp: HUSK_RAMP,
  venation: "radial",
  veinCount: 2,
  fold: 0.1,
  arch: -0.15,
  undulation: 0.08,
};
const LEAVES = [
  { nodeIndex: 1, midrib: "990,470,-40 990,630,-30 984,810,-60", roll: [-10, 24] },
  { nodeIndex: 2, midrib: "826,330,-40 790,200,-30 710,56,-60", roll: [185, 165] },
  { nodeIndex: 3, midrib: "626,500,-110 520,630,-110 440,800,-150", roll: [0, 12], toneOffset: 0.2 },
  { nodeIndex: 4, midrib: "486,370,-30 400,240,-10 280,110,-40", roll: [-6, 16] },
  { nodeIndex: 5, midrib: "340,470,-10 200,500,10 54,570,-20", roll: [10, 26] },
];

function addHuskedNut(scene: Scene, { origin: start, axis }: Attachment, length: number): void {
  const origin = movePoint(start, axis, length * 0.44);
  addStem(scene, { path: [start, origin], radii: [7, 12] });
  addNut(scene, { ...NUT, origin, axis, length });
  addRevolvedSurface(scene, { ...HUSK_CUP, origin, axis, length });
  const rim = { origin: movePoint(origin, axis, length * 0.3), axis, baseRadius: length * 0.53 };
  addWhorl(scene, { ...rim, blade: HUSK_LOBE, count: 9, length: length * 0.62, elevations: [86, 80], jitter: 3 });
}

function addNutCluster(scene: Scene, start: Vector3, origin: Vector3, angles: number[]): void {
  addStem(scene, { ...BARK, path: [start, origin], radii: [6, 6] });
  for (const degrees of angles) addHuskedNut(scene, { origin, axis: createDirection(degrees, 0.5) }, 122);
}

function addWinterTwig(scene: Scene): void {
  const twig = addStem(scene, {
    ...BARK,
    path: "58,850 160,812 260,816 330,806",
    radii: [8, 6, 4.5],
    cutBase: "solid",
  });
  addCatkin(scene, twig.getNode(1), "140,880,20 128,1000,20 134,1110,20");
  addCatkin(scene, twig.getNode(1), "186,880,30 196,1010,30 208,1136,30");
  addCatkin(scene, twig.getNode(2), "274,880,20 280,970,20 294,1066,20");
  const bud = { origin: twig.getPoint(0.98), axis: createDirection(50), radius: 13, elongation: 1.5 };
  const { apex } = addBerry(scene, { ...bud, secondaryRamp: palette.RED_BARK_RAMP });
  const stalk = { ramp: palette.CRIMSON_RAMP, outline: { color: "#a82834", width: 0.5 } };
  addUmbel(scene, { ...apex, rayCount: 9, rayLength: 24, rayRadius: 1.3, spread: 60, stalk });
}

function composeScene(scene: Scene): void {
  const path = "1140,350 990,404 846,392 680,446 520,424 400,462";
  const twig = addStem(scene, { ...BARK, path, radii: [13, 10, 4.5], cutBase: "solid" });
  addHairs(scene, twig, { count: 700, length: 7 });
  for (const { nodeIndex, ...placement } of LEAVES) {
    const leaf = addStalkedLeaf(scene, {
      ...BLADE,
      ...placement,
      petiolePath: [twig.getNode(nodeIndex)],
      petiole: { radii: [4.6, 3.6, 2] },
    });
    addHairs(scene, leaf.petiole, { count: 110, length: 6 });
    addHairs(scene, leaf.blade, { count: 500, length: 6, slant: 0.8, color: "#e6ecc4", opacity: 0.4 });
  }
  addNutCluster(scene, twig.getNode(3), offsetPoint(twig.getNode(3), 20, 110, 70), [100, 176, 254]);
  addWinterTwig(scene);
  addHuskedNut(scene, { origin: new Vector3(650, 1144, 0), axis: createDirection(-14, 0.3) }, 160);
  addNut(scene, { ...NUT, origin: new Vector3(950, 1134, 0), axis: createDirection(22, -0.3), length: 185 });
}

export default { composeScene, thumbnailRegion: { left: 510, top: 400, size: 390 } } satisfies PlantIllustration;
