import { Vector3 } from "three";
import { createDirection, movePoint, offsetPoint } from "../geometry/frame";
import { createRandom } from "../geometry/random";
import { addStalk } from "../organs/attachment";
import type { BladeStyle } from "../organs/blade/bladeStyle";
import { BASE_LEAF } from "../organs/blade/presets";
import { CAPSULE, CYATHIUM, addCyathiumDetail } from "../organs/cyathium";
import { addOvoid } from "../organs/fruit";
import { type LeafStyle, addLeaf } from "../organs/leaf";
import * as palette from "../organs/palette";
import { addRevolvedSurface } from "../organs/revolvedSurface";
import { addLeafyShoot } from "../organs/shoot";
import { addStemSegment } from "../organs/stemSegment";
import { createRamp } from "../rendering/color";
import type { PlantIllustration, Scene } from "../rendering/scene";

type Ray = { start: Vector3; degrees: number; length: number; forkCount: number };

const LIME_RAMP = createRamp("#f6f6c0 #cfdc78 #9cba4c #628a38 #345226");
const STEM = { outline: palette.GREEN_OUTLINE, secondaryRamp: palette.RED_BARK_RAMP, secondaryWeights: [0.7, 0.2, 0] };
const LEAF: LeafStyle = {
  length: 112,
  petioleRatio: 0.26,
  twist: 42,
  petiole: { radii: [2.8, 2.4, 3] },
  blade: {
    ...BASE_LEAF,
    profile: "0,0.05 0.16,0.36 0.42,0.88 0.66,1 0.91,0.64 1,0",
    aspectRatio: 0.68,
    veinCount: 4,
    veinOpacity: 0.45,
    veinStrokeOpacity: 0.25,
    cellSize: undefined,
    ramp: palette.BRIGHT_LEAF_RAMP,
    relief: 0.15,
    undulation: 0.06,
  },
};
const BRACT: BladeStyle = {
  ...LEAF.blade,
  profile: "0,0.1 0.03,0.6 0.16,0.92 0.36,1 0.68,0.74 0.92,0.3 1,0",
  aspectRatio: 0.8,
  secondaryRamp: LIME_RAMP,
  shadowStrength: 0.7,
};
/** Indexed by the number of forks above the bract pair. */
const BRACT_LENGTHS = [52, 76, 102];
const FORK_ANGLE = 27;
const FORK_SCALE = 0.64;
const SHOOTS = [
  { path: "560,1142 584,1020 590,780 618,530", radius: 11, nodeCount: 5, degrees: 0, length: 223, forkCount: 2 },
  {
    path: "578,1054 430,1000,50 316,900,80 266,780,100",
    radius: 7,
    nodeCount: 4,
    degrees: -16,
    length: 118,
    forkCount: 1,
  },
  {
    path: "585,1014 760,950,50 880,850,80 932,740,100",
    radius: 7,
    nodeCount: 4,
    degrees: 20,
    length: 118,
    forkCount: 1,
  },
  { path: "588,960,-4 460,800,-170 404,630,-230", radius: 6, nodeCount: 3, degrees: -24, length: 104, forkCount: 1 },
  { path: "589,930,-4 740,800,-170 796,644,-230", radius: 6, nodeCount: 3, degrees: 24, length: 104, forkCount: 1 },
];

/** Adds one umbel ray, which ends in two bracts and a cyathium and then forks `forkCount` times. */
function addRay(scene: Scene, { start, degrees, length, forkCount }: Ray): void {
  const getRandom = createRandom(start, degrees);
  const end = movePoint(start, createDirection(degrees, getRandom(0.1, 0.4)), length * getRandom(0.88, 1.12));
  const radius = 2.2 + forkCount;
  addStalk(scene, { start, end, radii: [radius, radius * 0.85], arch: -0.05, outline: palette.FINE_OUTLINE });
  const blade = { ...BRACT, toneOffset: 0.05 * forkCount };
  for (const sign of [-1, 1]) {
    const axis = createDirection(degrees * 0.8 + sign * getRandom(62, 80) + sign * forkCount * 8, 0.1);
    addLeaf(scene, {
      blade,
      origin: end,
      axis,
      length: BRACT_LENGTHS[forkCount],
      twist: 26,
      depthOffset: sign * 5 - 8,
    });
    if (forkCount === 0) continue;
    const branchDegrees = degrees + sign * FORK_ANGLE + getRandom(-6, 6);
    addRay(scene, { start: end, degrees: branchDegrees, length: length * FORK_SCALE, forkCount: forkCount - 1 });
  }
  const origin = offsetPoint(end, 0, -3, 22);
  addRevolvedSurface(scene, { ...CYATHIUM, origin, axis: createDirection(degrees, 1), length: 14 });
  if (forkCount === 0) return;
  const axis = createDirection(getRandom(120, 240), 0.4);
  addRevolvedSurface(scene, {
    ...CAPSULE,
    outline: palette.FINE_OUTLINE,
    origin: movePoint(origin, axis, 9),
    axis,
    length: 17,
  });
}

function addShoot(scene: Scene, { path, radius, nodeCount, ...ray }: (typeof SHOOTS)[number]): void {
  const isMainStem = ray.forkCount > 1;
  const leaf = { ...LEAF, length: LEAF.length * (isMainStem ? 1.1 : 0.8) };
  const stem = addLeafyShoot(scene, {
    stem: { ...STEM, path, radii: [radius, radius * 0.65], cutBase: isMainStem ? "solid" : undefined },
    leaf,
    arrangement: "alternate",
    nodeCount,
    range: [0.34, 0.76],
    angles: [62, 62],
    scales: [0.8, 1],
  });
  const start = stem.getPoint(1);
  for (const angle of [-52, 0, 52]) addRay(scene, { ...ray, start, degrees: ray.degrees + angle });
  for (const angle of [-92, 24, 96]) {
    addLeaf(scene, { ...leaf, origin: start, axis: createDirection(ray.degrees + angle, -0.2), petioleRatio: 0.08 });
  }
}

function addLatexDetail(scene: Scene, origin: Vector3): void {
  const axis = createDirection(40, 0.5);
  const { tip } = addStemSegment(scene, { origin, axis, length: 150, radius: 28, crossSection: "round" });
  const latex = {
    ramp: palette.WHITE_RAMP,
    outline: palette.FINE_OUTLINE,
    toneOffset: -0.16,
    hatchOpacity: 0,
    gloss: 1,
  };
  addOvoid(scene, { ...latex, center: tip, axis, radius: 26, elongation: 0.8 });
  const profile = "0,0.12 0.25,0.08 0.52,0.14 0.76,0.21 0.93,0.15 1,0";
  addRevolvedSurface(scene, {
    ...latex,
    profile,
    origin: offsetPoint(tip, 14, 2, 6),
    axis: createDirection(176, 0.3),
    length: 88,
  });
}

function composeScene(scene: Scene): void {
  for (const shoot of SHOOTS) addShoot(scene, shoot);
  addLatexDetail(scene, new Vector3(100, 1126, 0));
  addCyathiumDetail(scene, new Vector3(976, 1056, 60), LIME_RAMP);
}

export default { composeScene, thumbnailRegion: { left: 440, top: 20, size: 370 } } satisfies PlantIllustration;
