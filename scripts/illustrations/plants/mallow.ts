import { Vector3 } from "three";
import { parsePath, parsePoint } from "../geometry/curve";
import { type Attachment, addStalk, getTipAttachment, tiltTowardsViewer } from "../organs/attachment";
import type { BladeStyle } from "../organs/blade/bladeStyle";
import { BASE_LEAF } from "../organs/blade/presets";
import { createPalmateProfile } from "../organs/blade/profiles";
import { addHairs } from "../organs/hairs";
import { addMallowBud, addMallowFlower, addMallowFruit } from "../organs/mallowFlower";
import * as palette from "../organs/palette";
import { type LeafPlacement, addStalkedLeaves } from "../organs/stalkedLeaf";
import { type Stem, addStem } from "../organs/stem";
import type { PlantIllustration, Scene } from "../rendering/scene";

const LEAF: BladeStyle = {
  ...BASE_LEAF,
  profile: createPalmateProfile({ lobeCount: 7, spread: 138, sinusDepth: 0.22, outerLobeScale: 0.74 }),
  margin: { type: "crenate", count: 36, depth: 0.032 },
  venation: "palmate",
  veinCount: 4,
  midribWidth: 4,
  cellSize: 12,
  ramp: palette.BRIGHT_LEAF_RAMP,
  fold: 0.12,
  arch: 0.1,
  undulation: 0.25,
  toneOffset: 0.16,
};
const UPPER_PROFILE = createPalmateProfile({ lobeCount: 5, spread: 112, sinusDepth: 0.36, isPointed: true });
const UPPER_LEAF: Partial<BladeStyle> = {
  profile: UPPER_PROFILE,
  midribWidth: 3,
  margin: { type: "crenate", count: 24, depth: 0.04 },
};
const LEAVES: LeafPlacement[] = [
  { nodeIndex: 1, midrib: "262,880,20 160,890,30 62,930,10", roll: [-8, -18] },
  { nodeIndex: 2, midrib: "950,680,-30 1046,684,-20 1142,716,-40", roll: [10, 22] },
  { nodeIndex: 3, midrib: "240,400,-50 156,366,-40 66,356,-60", roll: [-6, -20] },
  { nodeIndex: 4, midrib: "930,290,-60 1014,264,-50 1110,262,-70", roll: [10, 24], ...UPPER_LEAF },
  { nodeIndex: 5, midrib: "460,170,-60 406,136,-56 340,116,-70", roll: [-10, -20], ...UPPER_LEAF },
  { nodeIndex: 6, midrib: "756,126,-40 796,112,-40 842,108,-50", roll: [20], ...UPPER_LEAF },
];
const FLOWERS = [
  { nodeIndex: 3, position: "400,590,110", length: 116, tilt: 3 },
  { nodeIndex: 4, position: "744,432,110", length: 120, tilt: 3.4 },
  { nodeIndex: 5, position: "470,306,70", length: 90, tilt: 1.2 },
  { nodeIndex: 2, position: "690,664,70", length: 94, tilt: 1.3 },
];
const BUDS = [
  { nodeIndex: 6, positions: "650,106,20 690,112,30" },
  { nodeIndex: 5, positions: "580,200,20" },
  { nodeIndex: 4, positions: "730,270,10" },
  { nodeIndex: 3, positions: "510,490,20" },
];

function addPedicel(scene: Scene, start: Vector3, end: Vector3, tilt: number): Attachment {
  const stalk = addStalk(scene, { start, end, radii: [3.2, 2.6], arch: -0.12 });
  addHairs(scene, stalk, { count: 60, length: 6 });
  return tiltTowardsViewer(getTipAttachment(stalk), tilt);
}

function addLeaves(scene: Scene, stem: Stem): void {
  const leaves = addStalkedLeaves(scene, stem, {
    blade: LEAF,
    placements: LEAVES,
    petioleRadiusRatios: [0.03, 0.022, 0.015],
    endsAtBlade: true,
    petiole: {
      secondaryRamp: palette.PURPLE_RAMP,
      secondaryWeights: [0, 0, 0, 0.1, 0.5],
      outline: palette.GREEN_OUTLINE,
    },
  });
  for (const { petiole } of leaves) {
    addHairs(scene, petiole, { count: petiole.length * 0.6, length: 6 });
  }
}

function composeScene(scene: Scene): void {
  const stem = addStem(scene, {
    path: "520,1140 512,1010 548,850 550,670 604,480 616,290 668,160",
    radii: [13, 11, 8, 4],
    hasNodes: true,
    cutBase: "solid",
    secondaryRamp: palette.PURPLE_RAMP,
    secondaryWeights: [0.35, 0.1, 0],
    outline: palette.GREEN_OUTLINE,
  });
  addHairs(scene, stem, { count: 900, length: 8 });
  addLeaves(scene, stem);
  for (const { nodeIndex, position, length, tilt } of FLOWERS) {
    addMallowFlower(scene, addPedicel(scene, stem.getNode(nodeIndex), parsePoint(position), tilt), length);
  }
  for (const { nodeIndex, positions } of BUDS) {
    for (const end of parsePath(positions)) addMallowBud(scene, addPedicel(scene, stem.getNode(nodeIndex), end, 0.1));
  }
  for (const end of parsePath("490,846,50 430,858,70")) {
    addMallowFruit(scene, addPedicel(scene, stem.getNode(1), end, 1.4), 25);
  }
  addMallowFruit(scene, addPedicel(scene, new Vector3(820, 1146, -40), new Vector3(930, 1020, 0), 2.6), 78);
}

export default { composeScene, thumbnailRegion: { left: 54, top: 186, size: 526 } } satisfies PlantIllustration;
