import { type Curve, type PathInput, createCurve } from "../geometry/curve";
import { movePoint, rotateFrame } from "../geometry/frame";
import { createRandom } from "../geometry/random";
import { addOvoid } from "../organs/fruit";
import { addJointedStem } from "../organs/jointedStem";
import * as palette from "../organs/palette";
import { addRoots } from "../organs/roots";
import { addStem } from "../organs/stem";
import { createRamp } from "../rendering/color";
import type { PlantIllustration, Scene } from "../rendering/scene";

const RED_RAMP = createRamp("#fad8b0 #e8906c #cc5048 #932c38 #521828");
const MAIN_SEGMENT_COUNT = 17;
const BRANCH_SEGMENT_LENGTH = 46;
/** Opposite branches at a joint of the main stem; `twigJoints` are the joints of each branch that fork again. */
const BRANCH_PAIRS = [
  {
    jointIndex: 1,
    paths: ["356,930,40 174,780,70 84,500,70", "730,900,40 950,740,70 1090,420,70"],
    twigJoints: [4, 7, 10],
  },
  {
    jointIndex: 2,
    paths: ["380,790,-130 220,580,-160 140,290,-160", "700,790,-130 880,570,-160 976,250,-160"],
    twigJoints: [8, 11, 13],
  },
  {
    jointIndex: 4,
    paths: ["400,690,-10 304,480,-30 280,190,-30", "660,690,-10 790,480,-30 836,170,-30"],
    twigJoints: [5, 8, 11],
  },
  {
    jointIndex: 7,
    paths: ["466,550,60 430,450,100 426,340,110", "610,560,60 668,450,100 686,300,110"],
    twigJoints: [],
  },
  {
    jointIndex: 10,
    paths: ["488,380,-20 452,280,-30 446,150,-30", "610,380,-20 664,290,-30 692,170,-30"],
    twigJoints: [],
  },
];
const FLOWERS = [
  { u: 0.42, v: 0.5, radius: 13 },
  { u: 0.27, v: 0.41, radius: 9 },
  { u: 0.27, v: 0.59, radius: 9 },
];

function addTwigPair(scene: Scene, parent: Curve, t: number, length: number): void {
  const origin = parent.getPoint(t);
  const getRandom = createRandom(origin);
  const frame = parent.getFrame(t, getRandom(-35, 35));
  for (const sign of [-1, 1]) {
    const halfLength = length * getRandom(0.44, 0.56);
    const middle = movePoint(origin, rotateFrame(frame, sign * 44).forward, halfLength);
    const tip = movePoint(middle, rotateFrame(frame, sign * 18).forward, halfLength);
    const curve = createCurve([origin, middle, tip.setY(tip.y - length * 0.14)]);
    addJointedStem(scene, { curve, segmentCount: Math.round(curve.length / 32), radius: 12.5 });
  }
}

function addBranch(scene: Scene, path: PathInput, twigJoints: number[]): void {
  const curve = createCurve(path);
  const segmentCount = Math.round(curve.length / BRANCH_SEGMENT_LENGTH);
  addJointedStem(scene, { curve, segmentCount, radius: 15 });
  for (const jointIndex of twigJoints) addTwigPair(scene, curve, jointIndex / segmentCount, 196 - jointIndex * 8);
}

/** Adds a magnified shoot tip with three sunken flowers above each joint. */
function addSpikeDetail(scene: Scene): void {
  const curve = createCurve("1080,1146 1090,1010 1112,880");
  for (const surface of addJointedStem(scene, { curve, segmentCount: 4, radius: 42 })) {
    for (const { u, v, radius } of FLOWERS) {
      const center = surface.getPoint(u, v);
      const axis = center.clone().sub(surface.getPoint(u, v - 0.5));
      const { apex } = addOvoid(scene, {
        center,
        axis,
        radius,
        elongation: 0.35,
        outline: palette.FINE_OUTLINE,
        toneOffset: -0.15,
        shadowStrength: 0.3,
      });
      addOvoid(scene, {
        center: apex.origin,
        radius: 3,
        ramp: palette.YELLOW_RAMP,
        outline: palette.FINE_OUTLINE,
        toneOffset: -0.2,
      });
    }
  }
}

function composeScene(scene: Scene): void {
  const curve = createCurve("536,1030 520,720 546,390 590,62");
  addJointedStem(scene, { curve, segmentCount: MAIN_SEGMENT_COUNT, radius: 19 });
  for (const { jointIndex, paths, twigJoints } of BRANCH_PAIRS) {
    for (const path of paths) addBranch(scene, [curve.getPoint(jointIndex / MAIN_SEGMENT_COUNT), path], twigJoints);
  }
  addTwigPair(scene, curve, 13 / MAIN_SEGMENT_COUNT, 130);
  const taproot = addStem(scene, {
    path: "535,1016 540,1070 528,1110 534,1150",
    radii: [14.5, 8, 1],
    ramp: palette.BROWN_RAMP,
    toneOffset: -0.15,
  });
  addRoots(scene, { origin: taproot.getPoint(0.4), count: 6, length: 64, spread: 4, ramp: palette.BROWN_RAMP });
  addJointedStem(scene, {
    curve: createCurve("930,1148 924,1040 940,940"),
    segmentCount: 6,
    radius: 16,
    ramp: RED_RAMP,
  });
  addSpikeDetail(scene);
}

export default { composeScene, thumbnailRegion: { left: 330, top: 40, size: 470 } } satisfies PlantIllustration;
