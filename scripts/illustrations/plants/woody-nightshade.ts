import { Vector3 } from "three";
import { parsePath } from "../geometry/curve";
import { createDirection, movePoint } from "../geometry/frame";
import { type Attachment, addStalk, getTipAttachment } from "../organs/attachment";
import type { BladeStyle } from "../organs/blade/bladeStyle";
import { BASE_LEAF } from "../organs/blade/presets";
import { PROFILES } from "../organs/blade/profiles";
import { addBerry } from "../organs/fruit";
import { type BerrySectionOptions, addBerrySection } from "../organs/fruitSection";
import { addLeaf } from "../organs/leaf";
import * as palette from "../organs/palette";
import { addRevolvedSurface } from "../organs/revolvedSurface";
import { addSolanumBud, addSolanumFlower } from "../organs/solanumFlower";
import { addStalkedLeaves } from "../organs/stalkedLeaf";
import { type Stem, type StemOptions, type StemStyle, addStem } from "../organs/stem";
import type { ColorRamp } from "../rendering/color";
import type { PlantIllustration, Scene } from "../rendering/scene";

const STALK: StemStyle = { secondaryRamp: palette.PURPLE_RAMP, secondaryWeights: [0.35, 0.7] };
const STEM: StemOptions = {
  path: "130,1142 170,930 250,720 330,520 480,370 660,290 830,210 960,190",
  radii: [12, 10, 8, 6, 2.2],
  secondaryRamp: palette.GRAY_BARK_RAMP,
  secondaryWeights: [1, 0.9, 0.3, 0, 0],
  hasNodes: true,
  cutBase: "solid",
};
const LEAF: BladeStyle = {
  ...BASE_LEAF,
  profile: "0,0 -0.02,0.36 0.08,0.82 0.28,1 0.56,0.72 0.82,0.22 1,0",
  aspectRatio: 0.6,
  venation: "net",
  veinCount: 5,
  cellSize: 13,
  cellRelief: 0.03,
  toneOffset: 0.12,
};
const LEAVES = [
  { nodeIndex: 1, midrib: "310,962,20 470,1010,30 640,1124,0", roll: [0, 10, 34], hasLobes: true },
  { nodeIndex: 2, midrib: "164,574,-10 132,440,-10 130,264,-30", roll: [0, -14, -36], hasLobes: true },
  { nodeIndex: 3, midrib: "370,610,-110 384,730,-130 356,870,-150", roll: [0, 10, 30], hasLobes: false },
  { nodeIndex: 4, midrib: "420,262 336,156,10 206,56,-10", roll: [4, -6, -30], hasLobes: true },
  { nodeIndex: 5, midrib: "722,370,-110 790,480,-130 830,630,-160", roll: [0, 30], hasLobes: false },
  { nodeIndex: 6, midrib: "760,146,-10 670,108,-10 540,104,-30", roll: [-10, -36], hasLobes: true },
  { nodeIndex: 7, midrib: "1000,184 1076,192,10 1150,230", roll: [10, 44], hasLobes: false },
];
const BERRY_BRANCHES = [
  { path: "584,590,70 556,640,80", tips: "486,676,80 548,722,150 506,780,40", ramp: palette.SCARLET_RAMP },
  { path: "630,630,70 654,720,80", tips: "596,822,70 672,842,120 634,756,170 738,790,70", ramp: palette.SCARLET_RAMP },
  { path: "666,590,70 700,640,80", tips: "712,690,140 786,716,40", ramp: palette.ORANGE_RAMP },
  { path: "590,524,50 556,526,40", tips: "492,556,30 546,566,10", ramp: palette.BRIGHT_LEAF_RAMP },
];
const FLOWER_BRANCHES = [
  { path: "900,350,50 880,380,60", tips: "786,410,90 900,500,110" },
  { path: "980,360,50 1010,420,60", tips: "1080,410,70 1076,560,80 966,640,90" },
];
const BUD_BRANCH = { path: "960,304,40 990,300,40", tips: "1062,306,40 1014,324,50" };
const SECTION: BerrySectionOptions = {
  center: new Vector3(1030, 1040, 0),
  axis: createDirection(194),
  radius: 76,
  elongation: 1.36,
  outline: palette.RED_OUTLINE,
  layers: [
    { extent: 0.9, ramp: palette.ORANGE_RAMP, tone: 0.48 },
    { extent: 1, ramp: palette.SCARLET_RAMP, tone: 0.6 },
  ],
  seedRings: [
    { count: 7, extent: 0.32 },
    { count: 15, extent: 0.64 },
  ],
  seedRadius: 8,
  seedRamp: palette.IVORY_RAMP,
};

function addLeaves(scene: Scene, stem: Stem): void {
  for (const { hasLobes, ...leaf } of LEAVES) {
    const [{ blade }] = addStalkedLeaves(scene, stem, {
      blade: LEAF,
      placements: [leaf],
      petioleRadiusRatios: [0.015, 0.011],
    });
    const { side, forward } = blade.getFrame(0);
    const lobe = { ...LEAF, profile: PROFILES.elliptic, aspectRatio: 0.46, veinCount: 4 };
    for (const sign of hasLobes ? [1, -1] : []) {
      const axis = movePoint(side.clone().multiplyScalar(sign), forward, -0.25);
      addLeaf(scene, { blade: lobe, origin: blade.getPoint(-0.06), axis, length: blade.length * 0.36 });
    }
  }
}

/** Adds one branch of a cyme, and returns the tips of its pedicels. */
function addCymeBranch(scene: Scene, peduncle: Stem, { path, tips }: { path: string; tips: string }): Attachment[] {
  const branch = addStem(scene, { ...STALK, path: [peduncle.getPoint(1), path], radii: [3.6, 3] });
  return parsePath(tips).map((end) =>
    getTipAttachment(addStalk(scene, { ...STALK, start: branch.getPoint(1), end, radii: [2.4, 2.4, 3.8], arch: 0.13 })),
  );
}

function addFruit(scene: Scene, tip: Attachment, ramp: ColorRamp): void {
  const radius = ramp === palette.SCARLET_RAMP ? 36 : 30;
  const berry = { radius, ramp, elongation: 1.34, radiusScales: [1.04, 1, 0.9], gloss: 0.85, toneOffset: -0.04 };
  const calyx = { profile: "-0.25,0.1 -0.05,0.42 0.4,0.76", lobes: { count: 5, depth: 0.4, isPointed: true } };
  addBerry(scene, { ...tip, ...berry });
  addRevolvedSurface(scene, { ...tip, ...calyx, length: radius, ramp: palette.LEAF_RAMP });
}

function composeScene(scene: Scene): void {
  const stem = addStem(scene, STEM);
  addLeaves(scene, stem);
  const fruitPeduncle = addStem(scene, {
    ...STALK,
    path: [stem.getPoint(0.655), "590,420,40 626,530,60"],
    radii: [5, 4],
  });
  for (const branch of BERRY_BRANCHES) {
    for (const tip of addCymeBranch(scene, fruitPeduncle, branch)) addFruit(scene, tip, branch.ramp);
  }
  const flowerPeduncle = addStem(scene, {
    ...STALK,
    path: [stem.getPoint(0.87), "870,260,30 926,324,40"],
    radii: [4, 3.4],
  });
  for (const branch of FLOWER_BRANCHES) {
    for (const tip of addCymeBranch(scene, flowerPeduncle, branch)) addSolanumFlower(scene, tip);
  }
  for (const tip of addCymeBranch(scene, flowerPeduncle, BUD_BRANCH)) addSolanumBud(scene, tip);
  addBerrySection(scene, SECTION);
}

export default { composeScene, thumbnailRegion: { left: 410, top: 296, size: 640 } } satisfies PlantIllustration;
