import { Vector3 } from "three";
import { type PathInput, parsePath } from "../geometry/curve";
import { createDirection, offsetPoint } from "../geometry/frame";
import { type Attachment, addStalk, getTipAttachment, tiltTowardsViewer } from "../organs/attachment";
import type { BladeStyle } from "../organs/blade/bladeStyle";
import { BASE_LEAF, WHITE_PETAL } from "../organs/blade/presets";
import { addPinnateLeaf } from "../organs/compoundLeaf";
import { type FlowerStyle, addFlower } from "../organs/flower";
import { addBerry } from "../organs/fruit";
import { addRaceme } from "../organs/inflorescence";
import { addLeaf } from "../organs/leaf";
import * as palette from "../organs/palette";
import { addRoots } from "../organs/roots";
import { addOpenSilique, addSilique } from "../organs/silique";
import { type Stem, type StemStyle, addStem } from "../organs/stem";
import { createRamp } from "../rendering/color";
import type { PlantIllustration, Scene } from "../rendering/scene";

const STEM: StemStyle = {
  ramp: createRamp("#eef2c4 #c4d88a #92b45c #5e8440 #34502a"),
  outline: palette.GREEN_OUTLINE,
  hatchOpacity: 0.3,
};
const LEAFLET: BladeStyle = {
  ...BASE_LEAF,
  profile: "0,0 0.03,0.42 0.2,0.88 0.45,1 0.75,0.8 0.95,0.36 1,0",
  aspectRatio: 0.68,
  venation: "net",
  veinCount: 4,
  veinOpacity: 0.45,
  veinStrokeOpacity: 0.3,
  cellSize: undefined,
  ramp: createRamp("#deecb4 #90bc64 #528e42 #2e6434 #173a22"),
  secondaryRamp: palette.BRIGHT_LEAF_RAMP,
  fold: 0.2,
  undulation: 0.16,
  relief: 0.35,
  gloss: 0.2,
  hatchOpacity: 0.2,
};
const TERMINAL_LEAFLET: BladeStyle = {
  ...LEAFLET,
  profile: "0,0 -0.03,0.36 0.1,0.82 0.3,1 0.48,0.95 0.66,0.88 0.82,0.6 0.96,0.34 1,0",
  aspectRatio: 0.98,
};
const FLOWER: FlowerStyle = {
  petal: { ...WHITE_PETAL, aspectRatio: 0.8 },
  petalCount: 4,
  stamens: { count: 6, lengthRatio: 0.3, antherRatio: 0.05, antherRamp: palette.YELLOW_RAMP },
};
const SILIQUE = { ...STEM, radii: [2, 4.8, 5, 5, 4.4, 1.2], roughness: 0.1, rise: 0.24 };
const ROOTS = { count: 9, length: 88, spread: 12, radius: 2.2, ramp: palette.WHITE_RAMP };
/** Offsets of the open flowers from the shoot tip. */
const FLOWER_OFFSETS = "-62,-8,20 -40,-52,10 -16,0,50 34,-12,45 70,-26,10 42,-62,5";
const BUD_OFFSETS = "-8,-62,20 6,-68,10 -2,-46,30 12,-52,20";

function addCressLeaf(scene: Scene, path: PathInput, length: number, pairCount: number): void {
  const stalk = addPinnateLeaf(scene, {
    path,
    pairCount,
    stalk: { ...STEM, radii: [length / 17, length / 24, 2.2], baseFlare: 0.7 },
    leaflet: { blade: LEAFLET, length, droop: 0.04 },
    range: [0.66 - pairCount * 0.1, 0.84],
    angles: [80, 70],
    scales: [0.74, 1],
    terminalScale: 0,
  });
  addLeaf(scene, {
    ...getTipAttachment(stalk),
    blade: TERMINAL_LEAFLET,
    length: length * 1.35,
    depthOffset: 24,
    twist: 24,
    droop: 0.05,
  });
}

function addInflorescence(scene: Scene, shoot: Stem, podCount: number): void {
  const range: [number, number] = [1 - (podCount * 17 + 36) / shoot.length, 1 - 50 / shoot.length];
  const pedicels = { nodeCount: podCount, range, angles: [82, 58], pedicelLengths: [42, 30], pedicelRadius: 1.5 };
  for (const tip of addRaceme(scene, shoot, { ...pedicels, arrangement: "alternate" })) {
    addSilique(scene, { ...SILIQUE, ...tip, length: 70 - 30 * tip.fraction });
  }
  const apex = shoot.getPoint(1);
  const addPedicel = (offset: Vector3): Attachment =>
    getTipAttachment(
      addStalk(scene, {
        start: shoot.getPoint(1 - (offset.y + 70) / 2 / shoot.length),
        end: offset.add(apex),
        radii: [1.6],
        arch: -0.05,
      }),
    );
  for (const offset of parsePath(FLOWER_OFFSETS)) {
    addFlower(scene, { ...FLOWER, ...tiltTowardsViewer(addPedicel(offset), 1.8), radius: 32 });
  }
  for (const offset of parsePath(BUD_OFFSETS)) {
    addBerry(scene, { ...addPedicel(offset), radius: 5.5, elongation: 1.5, outline: palette.FINE_OUTLINE });
  }
}

function composeScene(scene: Scene): void {
  const path = "66,1010 190,1040 340,1035 490,1000 620,890 690,730 712,580 716,450 748,140";
  const stem = addStem(scene, { ...STEM, path, radii: [14, 14, 12, 8, 3], hasNodes: true, cutBase: "hollow" });
  const shoot = addStem(scene, {
    ...STEM,
    path: [stem.getNode(2), "388,870,-40 380,700,-50 346,560,-50 297,284,-40"],
    radii: [10, 8, 3],
    hasNodes: true,
  });
  addCressLeaf(scene, [stem.getNode(3), "650,1000,50 840,1050,60"], 90, 3);
  addCressLeaf(scene, [stem.getNode(4), "810,795,30 1015,800,40"], 102, 3);
  addCressLeaf(scene, [stem.getNode(5), "590,660,50 525,545,60"], 88, 2);
  addCressLeaf(scene, [stem.getNode(6), "870,530,10 1032,460,10"], 94, 3);
  addCressLeaf(scene, [stem.getNode(7), "630,385,-10 555,280,-20"], 76, 2);
  addCressLeaf(scene, [shoot.getNode(1), "280,815,-10 165,835,0"], 88, 2);
  addCressLeaf(scene, [shoot.getNode(2), "470,715,-60 545,780,-75"], 70, 2);
  addCressLeaf(scene, [shoot.getNode(3), "250,555,-30 150,510,-20"], 80, 2);
  addInflorescence(scene, stem, 9);
  addInflorescence(scene, shoot, 4);
  for (const index of [1, 2, 3]) addRoots(scene, { ...ROOTS, origin: offsetPoint(stem.getNode(index), 0, 8) });
  addFlower(scene, {
    ...FLOWER,
    origin: new Vector3(1050, 145, 0),
    axis: createDirection(10, 3),
    radius: 96,
    centerRatio: 0.11,
  });
  addOpenSilique(scene, "1050,1128 1095,1052 1118,965", STEM);
}

export default { composeScene, thumbnailRegion: { left: 170, top: 160, size: 520 } } satisfies PlantIllustration;
