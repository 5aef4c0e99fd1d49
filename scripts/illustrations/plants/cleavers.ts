import { Vector3 } from "three";
import { parsePoint } from "../geometry/curve";
import { createDirection, createFrame, movePoint, rotateFrame } from "../geometry/frame";
import { interpolateValues } from "../geometry/interpolation";
import { type Attachment, addStalk, getTipAttachment, tiltTowardsViewer } from "../organs/attachment";
import type { Blade } from "../organs/blade/blade";
import type { BladeStyle } from "../organs/blade/bladeStyle";
import { BASE_LEAF, WHITE_PETAL } from "../organs/blade/presets";
import { PROFILES } from "../organs/blade/profiles";
import { type FlowerStyle, addFlower } from "../organs/flower";
import { addTwinFruit } from "../organs/fruit";
import { addHairLattice, addHairRow, createTubeRow } from "../organs/hairRow";
import { addLeaf, addLeafWhorl } from "../organs/leaf";
import * as palette from "../organs/palette";
import { addStem } from "../organs/stem";
import { addStemSegment } from "../organs/stemSegment";
import type { PlantIllustration, Scene } from "../rendering/scene";

const BLADE: BladeStyle = {
  ...BASE_LEAF,
  profile: "0,0.014 0.125,0.026 0.25,0.044 0.375,0.064 0.5,0.08 0.625,0.09 0.75,0.087 0.875,0.062 1,0",
  veinCount: 0,
  cellSize: 6,
  ramp: palette.BRIGHT_LEAF_RAMP,
  toneOffset: 0.03,
  outline: { ...palette.GREEN_OUTLINE, width: 1.1 },
};
const FLOWER: FlowerStyle = {
  petalCount: 4,
  petal: {
    ...WHITE_PETAL,
    profile: PROFILES.lanceolate,
    aspectRatio: 0.7,
    veinCount: 1,
    outline: palette.FINE_OUTLINE,
  },
};
const STAMENS = { count: 4, lengthRatio: 0.3, antherRatio: 0.06, antherRamp: palette.YELLOW_RAMP };
const STEM_CORNERS = [0.25, 0.5, 0.75];
const FRUIT = { outline: palette.GREEN_OUTLINE, secondaryRamp: palette.PURPLE_RAMP, secondaryWeights: [0, 0.1, 0.4] };
const WHORL_SIZES = [8, 7, 8, 6];
const SHOOTS = [
  {
    path: "254,1136 372,930 520,690 668,470 820,300 950,200 1040,156",
    leafLengths: [170, 190, 184, 152, 72],
    cymes: [
      { nodeIndex: 2, end: "490,490,110", hasFruit: true },
      { nodeIndex: 2, end: "716,664,110", hasFruit: true },
      { nodeIndex: 3, end: "870,490,100", hasFruit: true },
      { nodeIndex: 3, end: "620,270,90", hasFruit: false },
      { nodeIndex: 4, end: "780,140,80", hasFruit: false },
    ],
  },
  {
    path: "372,930,-6 216,670,-50 196,430,-40 256,250,-30 340,156,-20 410,120,-20",
    leafLengths: [150, 160, 148, 126, 66],
    cymes: [{ nodeIndex: 2, end: "366,350,60", hasFruit: false }],
  },
  {
    path: "372,930,-6 680,880,-40 900,770,-30 1026,640,-20 1080,550,-20",
    leafLengths: [140, 146, 138, 120, 68],
    cymes: [],
  },
];

function addLeafBristles(scene: Scene, blade: Blade): void {
  const hooks = { count: Math.round(blade.length / 9), length: 3.6, curvature: 1 };
  for (const sign of [-1, 1]) {
    addHairRow(scene, { getBasePoint: (t) => blade.getMarginPoint(t, sign), getInnerPoint: blade.getPoint }, hooks);
  }
  addStem(scene, { path: [blade.getPoint(0.98), blade.getPoint(1.07)], radii: [1.1, 0.2] });
}

function addHookedFruit(scene: Scene, attachment: Attachment, radius: number, hookRadius?: number): void {
  const hooks = { count: 130, length: 3 + radius * 0.2, curvature: 0.6, radius: hookRadius };
  const lobes = addTwinFruit(scene, { ...FRUIT, ...attachment, radius, offset: [0.5, 0.9] });
  for (const lobe of lobes) addHairLattice(scene, lobe, hooks);
}

function addAxillaryCyme(scene: Scene, start: Vector3, end: Vector3, hasFruit: boolean): void {
  const frame = createFrame(addStalk(scene, { start, end, radii: [2.8, 2.2], arch: -0.05 }).getFrame(1).forward);
  for (const sign of [-1, 1]) {
    addLeaf(scene, { blade: BLADE, origin: end, axis: rotateFrame(frame, sign * 95).forward, length: 52 });
  }
  for (const degrees of hasFruit ? [-44, 36] : [-46, 0, 42]) {
    const tip = movePoint(end, rotateFrame(frame, degrees).forward, (hasFruit ? 66 : 50) + degrees * 0.2);
    const attachment = getTipAttachment(addStem(scene, { path: [end, tip], radii: [1.9, 1.6] }));
    if (hasFruit) addHookedFruit(scene, attachment, 15);
    else addFlower(scene, { ...FLOWER, ...tiltTowardsViewer(attachment, 2), radius: 15 });
  }
}

function addShoot(scene: Scene, { path, leafLengths, cymes }: (typeof SHOOTS)[number], shootIndex: number): void {
  const isMainStem = shootIndex === 0;
  const stem = addStem(scene, {
    path,
    crossSection: "square",
    outline: palette.GREEN_OUTLINE,
    radii: isMainStem ? [16, 9, 4] : [9, 7.5, 3.5],
    cutBase: isMainStem ? "fleshy" : undefined,
  });
  for (const v of STEM_CORNERS) {
    addHairRow(scene, createTubeRow(stem.surface, v), { count: Math.round(stem.length / 10), length: 5, curvature: 1 });
  }
  stem.nodeParameters.slice(1).forEach((t, index) => {
    const attachment = { origin: stem.getPoint(t), axis: stem.getFrame(t).forward };
    const leaf = { blade: BLADE, length: interpolateValues(leafLengths, t), twist: 16, droop: 0.1 };
    const blades = addLeafWhorl(scene, attachment, leaf, WHORL_SIZES[index % WHORL_SIZES.length]);
    for (const blade of blades) addLeafBristles(scene, blade);
  });
  for (const { nodeIndex, end, hasFruit } of cymes) {
    addAxillaryCyme(scene, stem.getNode(nodeIndex), parsePoint(end), hasFruit);
  }
}

function addDetails(scene: Scene): void {
  const segment = { origin: new Vector3(560, 1114, 0), axis: createDirection(70, 0.7), length: 190, radius: 30 };
  const { surface } = addStemSegment(scene, { ...segment, crossSection: "square" });
  for (const v of STEM_CORNERS) {
    addHairRow(scene, createTubeRow(surface, v), { count: 7, length: 13, curvature: 1.1, radius: 3.6 });
  }
  addFlower(scene, {
    ...FLOWER,
    stamens: STAMENS,
    origin: new Vector3(840, 1084, 0),
    axis: createDirection(0, 5),
    radius: 62,
  });
  const pedicel = addStem(scene, { path: "1020,1150 1032,1090 1036,1024", radii: [5, 6] });
  addHookedFruit(scene, getTipAttachment(pedicel), 52, 2);
}

function composeScene(scene: Scene): void {
  SHOOTS.forEach((shoot, index) => addShoot(scene, shoot, index));
  addDetails(scene);
}

export default { composeScene, thumbnailRegion: { left: 345, top: 380, size: 490 } } satisfies PlantIllustration;
