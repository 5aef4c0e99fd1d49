import { Vector3 } from "three";
import { parsePath, parsePoint } from "../geometry/curve";
import { createDirection, movePoint } from "../geometry/frame";
import { createRandom } from "../geometry/random";
import { addStalk, getTipAttachment, tiltTowardsViewer } from "../organs/attachment";
import { BASE_LEAF, DRY_SEPAL, WHITE_PETAL } from "../organs/blade/presets";
import { type FlowerStyle, addFlower, addWhorl } from "../organs/flower";
import { addBerry, addOvoid } from "../organs/fruit";
import { addPomeSection } from "../organs/fruitSection";
import { type LeafStyle, addLeaf } from "../organs/leaf";
import * as palette from "../organs/palette";
import { type RevolvedStyle, addRevolvedSurface } from "../organs/revolvedSurface";
import { type StemStyle, addStem } from "../organs/stem";
import { createRamp } from "../rendering/color";
import type { PlantIllustration, Scene } from "../rendering/scene";

type ApplePlacement = {
  center: string;
  degrees: number;
  /** Positive values show the calyx; negative values show the stalk cavity. */
  tilt: number;
  isFlushed?: boolean;
};

const SKIN_RAMP = createRamp("#fbf7c0 #e2e07c #b9c04e #7f8f34 #4a5622");
const FLUSH_RAMP = createRamp("#fbe8b0 #f0b868 #d8783e #a2482c #5e2a1c");
const PINK_RAMP = createRamp("#fff4f4 #f9d2dc #eb9ab4 #c55c84 #843454");
const BARK: StemStyle = { ramp: palette.GRAY_BARK_RAMP, secondaryRamp: palette.BROWN_RAMP, roughness: 0.12 };
const LEAF: LeafStyle = {
  length: 190,
  petioleRatio: 0.36,
  twist: 30,
  blade: {
    ...BASE_LEAF,
    profile: "0,0 0.04,0.42 0.2,0.86 0.44,1 0.7,0.76 0.87,0.28 0.93,0.1 1,0",
    aspectRatio: 0.64,
    margin: { type: "serrate", count: 32, depth: 0.015 },
    ramp: palette.BRIGHT_LEAF_RAMP,
    veinCount: 5,
    relief: 0.38,
    gloss: 0.16,
    toneOffset: 0.14,
  },
};
const APPLE: RevolvedStyle = {
  profile: "0.16,0 0.07,0.07 0,0.22 0.13,0.46 0.46,0.57 0.82,0.45 0.99,0.22 0.96,0.09 0.92,0",
  ramp: SKIN_RAMP,
  gloss: 0.45,
  roughness: 0.012,
  hatchOpacity: 0.25,
  toneOffset: -0.04,
};
const BLOSSOM: FlowerStyle = {
  petalCount: 5,
  petal: {
    ...WHITE_PETAL,
    secondaryRamp: createRamp("#fffcfb #fdebee #f2c6d2 #c8809c #8c5068"),
    backRamp: PINK_RAMP,
    marginColor: "#ee9cb8",
    marginOpacity: 0.9,
  },
  stamens: { count: 20, lengthRatio: 0.4, antherRatio: 0.036, antherRamp: palette.YELLOW_RAMP },
  centerRatio: 0.1,
  styleCount: 5,
};
const SPURS: { nodeIndex: number; end: string; leafAngles: number[]; apples?: ApplePlacement[] }[] = [
  { nodeIndex: 1, end: "1008,232", leafAngles: [164, 204] },
  {
    nodeIndex: 2,
    end: "856,300,20",
    leafAngles: [238],
    apples: [
      { center: "968,572,110", degrees: 160, tilt: 0.65 },
      { center: "790,520,130", degrees: 194, tilt: -0.45, isFlushed: true },
    ],
  },
  { nodeIndex: 3, end: "700,206", leafAngles: [58, 304] },
  {
    nodeIndex: 4,
    end: "548,392,20",
    leafAngles: [140, 232],
    apples: [
      { center: "634,670,170", degrees: 172, tilt: 0.8, isFlushed: true },
      { center: "440,640,100", degrees: 204, tilt: 0.45 },
    ],
  },
  { nodeIndex: 5, end: "404,312", leafAngles: [290, 338, 18] },
  { nodeIndex: 6, end: "290,410", leafAngles: [268, 226, 188] },
];

function addApple(scene: Scene, start: Vector3, placement: ApplePlacement): void {
  const center = parsePoint(placement.center);
  const axis = createDirection(placement.degrees, placement.tilt);
  const length = createRandom(center)(150, 166);
  const origin = movePoint(center, axis, -length / 2);
  const stalkPath = [start, movePoint(origin, axis, -30), movePoint(origin, axis, length * 0.18)];
  addStem(scene, { path: stalkPath, radii: [4.4, 3, 3.4], secondaryRamp: palette.RED_BARK_RAMP });
  const secondaryRamp = placement.isFlushed ? FLUSH_RAMP : palette.AUTUMN_RAMP;
  addRevolvedSurface(scene, { ...APPLE, origin, axis, length, secondaryRamp, secondaryWeights: [0, 0.8, 0.4, 0, 0] });
  const calyx = { origin: movePoint(origin, axis, length * 0.95), axis };
  addOvoid(scene, { center: calyx.origin, radius: 8, ramp: palette.BROWN_RAMP, toneOffset: 0.4 });
  const blade = { ...DRY_SEPAL, aspectRatio: 0.55, toneOffset: 0.05 };
  addWhorl(scene, { ...calyx, blade, count: 5, length: 22, baseRadius: 6, elevations: [60, 25] });
}

function addLeafCluster(scene: Scene, origin: Vector3, leafAngles: number[], length: number): void {
  leafAngles.forEach((degrees, index) => {
    addLeaf(scene, { ...LEAF, origin, axis: createDirection(degrees, -0.1 - index * 0.22), length });
  });
}

function addBlossomCluster(scene: Scene): void {
  const spur = addStem(scene, { ...BARK, path: "372,1146 356,1116 346,1080", radii: [9, 7], cutBase: "solid" });
  const start = spur.getPoint(0.96);
  addLeafCluster(scene, start, [84, 268], 165);
  for (const end of parsePath("190,936,60 346,900,90")) {
    const tip = getTipAttachment(addStalk(scene, { start, end, radii: [3.4, 2.8], arch: -0.06 }));
    addFlower(scene, { ...BLOSSOM, ...tiltTowardsViewer(tip, 2.4), radius: 96 });
  }
  for (const end of parsePath("470,900,20 496,956,50")) {
    const tip = getTipAttachment(addStalk(scene, { start, end, radii: [3, 2.6, 2.6, 6], arch: -0.06 }));
    addBerry(scene, { ...tip, radius: 21, elongation: 1.15, ramp: PINK_RAMP, hatchOpacity: 0.2 });
    const blade = { ...DRY_SEPAL, ramp: palette.STEM_RAMP };
    addWhorl(scene, { ...tip, blade, count: 5, length: 26, baseRadius: 5, elevations: [15, 45] });
  }
}

function composeScene(scene: Scene): void {
  const path = "1136,120 1000,188 852,244 708,268 556,338 420,356 316,396";
  const branch = addStem(scene, { ...BARK, path, radii: [17, 14, 11, 7], hasNodes: true, cutBase: "solid" });
  for (const { nodeIndex, end, leafAngles, apples = [] } of SPURS) {
    const spur = addStem(scene, {
      ...BARK,
      path: [branch.getNode(nodeIndex), end],
      radii: [9, 7, 9, 7, 9, 7],
      hasRoundedTip: true,
    });
    addLeafCluster(scene, spur.getPoint(0.85), leafAngles, LEAF.length);
    for (const apple of apples) addApple(scene, spur.getPoint(0.9), apple);
  }
  addBlossomCluster(scene);
  addPomeSection(scene, new Vector3(900, 990, 0), SKIN_RAMP);
}

export default { composeScene, thumbnailRegion: { left: 670, top: 235, size: 450 } } satisfies PlantIllustration;
