import { Vector3 } from "three";
import { parsePath } from "../geometry/curve";
import {
  FULL_TURN,
  GOLDEN_ANGLE,
  VIEW_AXIS,
  createDirection,
  createFrame,
  movePoint,
  rotateFrame,
  transformPoint,
} from "../geometry/frame";
import { interpolateValues } from "../geometry/interpolation";
import { createRandom } from "../geometry/random";
import { type Attachment, addStalk, getTipAttachment, tiltTowardsViewer } from "../organs/attachment";
import type { Blade } from "../organs/blade/blade";
import type { BladeStyle } from "../organs/blade/bladeStyle";
import { BASE_LEAF, WHITE_PETAL } from "../organs/blade/presets";
import { PROFILES } from "../organs/blade/profiles";
import { type FlowerStyle, addFlower } from "../organs/flower";
import { addOvoid } from "../organs/fruit";
import { addHairRow, createTubeRow } from "../organs/hairRow";
import { addLeaf } from "../organs/leaf";
import * as palette from "../organs/palette";
import { addStem } from "../organs/stem";
import { addStemSegment } from "../organs/stemSegment";
import type { PlantIllustration, Scene } from "../rendering/scene";

/** Evenly spaced from base to tip; the marginal hooks follow the same values as the outline. */
const HALF_WIDTHS = [0.014, 0.026, 0.044, 0.064, 0.08, 0.09, 0.087, 0.062, 0];
const BLADE: BladeStyle = {
  ...BASE_LEAF,
  profile: HALF_WIDTHS.map((halfWidth, index) => `${index / (HALF_WIDTHS.length - 1)},${halfWidth}`).join(" "),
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
const FRUIT_HOOK_COUNT = 130;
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
  for (const sign of [-1, 1]) {
    const getBasePoint = (t: number): Vector3 => {
      const halfWidth = interpolateValues(HALF_WIDTHS, t) * blade.length;
      return transformPoint(blade.getPoint(t), blade.getFrame(t), 0, sign * halfWidth, 2);
    };
    addHairRow(
      scene,
      { getBasePoint, getInnerPoint: blade.getPoint },
      { count: Math.round(blade.length / 9), length: 3.6, curvature: 1 },
    );
  }
  addStem(scene, { path: [blade.getPoint(0.98), blade.getPoint(1.07)], radii: [1.1, 0.2] });
}

function addLeafWhorl(scene: Scene, { origin, axis }: Attachment, count: number, length: number): void {
  const getRandom = createRandom(origin);
  const normal = movePoint(axis, VIEW_AXIS, getRandom(1.1, 1.6)).normalize();
  const frame = createFrame(axis.clone().projectOnPlane(normal), normal);
  const elevation = 0.1 + (40 / length) ** 2;
  for (let index = 0; index < count; index++) {
    const radial = rotateFrame(frame, ((index + 0.5) * 360) / count + getRandom(-8, 8)).forward;
    const leaf = { blade: BLADE, length: length * getRandom(0.88, 1.05), twist: 16, droop: 0.1 };
    addLeafBristles(scene, addLeaf(scene, { ...leaf, origin, normal, axis: movePoint(radial, axis, elevation) }));
  }
}

function addTwinFruit(scene: Scene, { origin, axis }: Attachment, radius: number, hookRadius?: number): void {
  const style = { outline: palette.GREEN_OUTLINE, secondaryRamp: palette.PURPLE_RAMP, secondaryWeights: [0, 0.1, 0.4] };
  for (const sign of [-1, 1]) {
    const center = transformPoint(origin, createFrame(axis), radius * 0.5, sign * radius * 0.9, sign * 2);
    const { surface } = addOvoid(scene, { ...style, center, axis, radius });
    for (let index = 0; index < FRUIT_HOOK_COUNT; index++) {
      // One-hook rows on a Fibonacci lattice cover the sphere evenly.
      const u = Math.acos(1 - (2 * index + 1) / FRUIT_HOOK_COUNT) / Math.PI;
      const row = {
        ...createTubeRow(surface, (index * GOLDEN_ANGLE) / FULL_TURN, u, u + 0.01),
        getInnerPoint: (): Vector3 => center,
      };
      addHairRow(scene, row, { count: 1, length: 3 + radius * 0.2, curvature: 0.6, radius: hookRadius });
    }
  }
}

function addCyme(scene: Scene, start: Vector3, end: Vector3, hasFruit: boolean): void {
  const frame = createFrame(addStalk(scene, { start, end, radii: [2.8, 2.2], arch: -0.05 }).getFrame(1).forward);
  for (const sign of [-1, 1]) {
    addLeaf(scene, { blade: BLADE, origin: end, axis: rotateFrame(frame, sign * 95).forward, length: 52 });
  }
  for (const degrees of hasFruit ? [-44, 36] : [-46, 0, 42]) {
    const tip = movePoint(end, rotateFrame(frame, degrees).forward, (hasFruit ? 66 : 50) + degrees * 0.2);
    const attachment = getTipAttachment(addStem(scene, { path: [end, tip], radii: [1.9, 1.6] }));
    if (hasFruit) addTwinFruit(scene, attachment, 15);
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
    addLeafWhorl(scene, attachment, WHORL_SIZES[index % WHORL_SIZES.length], interpolateValues(leafLengths, t));
  });
  for (const { nodeIndex, end, hasFruit } of cymes)
    addCyme(scene, stem.getNode(nodeIndex), parsePath(end)[0], hasFruit);
}

function addDetails(scene: Scene): void {
  const segment = { origin: new Vector3(560, 1114, 0), axis: createDirection(70, 0.7), length: 190, radius: 30 };
  const { surface } = addStemSegment(scene, { ...segment, crossSection: "square" });
  for (const v of STEM_CORNERS)
    addHairRow(scene, createTubeRow(surface, v), { count: 7, length: 13, curvature: 1.1, radius: 3.6 });
  addFlower(scene, {
    ...FLOWER,
    stamens: STAMENS,
    origin: new Vector3(840, 1084, 0),
    axis: createDirection(0, 5),
    radius: 62,
  });
  addTwinFruit(
    scene,
    getTipAttachment(addStem(scene, { path: "1020,1150 1032,1090 1036,1024", radii: [5, 6] })),
    52,
    2,
  );
}

function composeScene(scene: Scene): void {
  SHOOTS.forEach((shoot, index) => addShoot(scene, shoot, index));
  addDetails(scene);
}

export default { composeScene, thumbnailRegion: { left: 345, top: 380, size: 490 } } satisfies PlantIllustration;
