import type { Vector3 } from "three";
import { createCurve } from "../geometry/curve";
import { VIEW_AXIS, createDirection, movePoint, offsetPoint } from "../geometry/frame";
import { sampleRange } from "../geometry/interpolation";
import { createRandom, jitterVector } from "../geometry/random";
import { type ColorRamp, createRamp } from "../rendering/color";
import type { Scene, Surface } from "../rendering/scene";
import { type OvoidStyle, addOvoid } from "./fruit";
import { AUTUMN_RAMP, BROWN_RAMP, IVORY_RAMP, RED_BARK_RAMP } from "./palette";
import { type SectionOptions, addSection } from "./section";
import { addStem } from "./stem";

export type BerrySectionOptions = SectionOptions & {
  /** Concentric rings of seeds; `extent` is a fraction of the berry's radius. */
  seedRings: { count: number; extent: number }[];
  seedRadius: number;
  seedRamp: ColorRamp;
  /** Width in pixels of the seedless wall between two locules; omitted for none. */
  septumWidth?: number;
  seedElongation?: number;
  /** A transverse section has no stalk. */
  isTransverse?: boolean;
};

const SEPTUM_COLOR = "#e4c4c8";
const SEED = { toneOffset: -0.12, shadowStrength: 0.4, outline: { color: "#3c2414", width: 0.8 } };
const CARPEL_COUNT = 5;

function addSectionStalk(scene: Scene, face: Surface): void {
  const getStalkPoint = (u: number, v: number): Vector3 => offsetPoint(face.getPoint(u, v), 0, 0, -10);
  addStem(scene, {
    path: [getStalkPoint(0.95, 0.5), getStalkPoint(1.25, 0.503), getStalkPoint(1.5, 0.516)],
    radii: [8, 4.4, 4],
  });
}

/** Adds a halved many-seeded berry. */
export function addBerrySection(scene: Scene, options: BerrySectionOptions): void {
  const { radius, seedRadius, seedRamp, septumWidth = 0, seedElongation: elongation = 1.25 } = options;
  const getRandom = createRandom(options.center);
  const face = addSection(scene, options);
  for (const { count, extent } of options.seedRings) {
    for (let index = 0; index < count; index++) {
      const center = jitterVector(face.getPoint(extent, (index + 0.5) / count), radius * 0.035, getRandom);
      const axis = center.clone().sub(options.center);
      if (axis.clone().projectOnPlane(options.axis).length() < septumWidth) continue;
      addOvoid(scene, {
        ...SEED,
        center,
        axis,
        elongation,
        radius: seedRadius * getRandom(0.88, 1.08),
        ramp: seedRamp,
      });
    }
  }
  if (septumWidth) {
    const path = [face.getPoint(0.9, 0), face.getPoint(0.9, 0.5)];
    scene.strokes.push({
      kind: "line",
      color: SEPTUM_COLOR,
      width: septumWidth,
      opacity: 0.45,
      points: sampleRange(20, createCurve(path).getPoint),
    });
  }
  if (!options.isTransverse) addSectionStalk(scene, face);
}

/** Adds a halved fruit with its single stone and a short stalk, and returns the cut face. */
export function addDrupeSection(scene: Scene, options: SectionOptions & { stone: OvoidStyle }): Surface {
  const face = addSection(scene, options);
  addOvoid(scene, { ramp: BROWN_RAMP, toneOffset: -0.2, ...options.stone, center: options.center, axis: options.axis });
  addSectionStalk(scene, face);
  return face;
}

/** Adds an apple in transverse section, with one pip in each carpel. */
export function addPomeSection(scene: Scene, center: Vector3, skinRamp: ColorRamp): void {
  const layers = [
    { extent: 0.58, ramp: IVORY_RAMP, tone: 0.26 },
    { extent: 0.95, ramp: createRamp("#fffdec #f3f0c4 #d8d898"), tone: 0.4 },
    { extent: 1, ramp: skinRamp, tone: 0.55 },
  ];
  addSection(scene, { center, axis: createDirection(0), radius: 146, elongation: 0.97, layers });
  const chamberLayers = [{ extent: 1, ramp: AUTUMN_RAMP, tone: 0.4 }];
  for (let index = 0; index < CARPEL_COUNT; index++) {
    const axis = createDirection(8 + (index * 360) / CARPEL_COUNT);
    const chamber = { center: movePoint(offsetPoint(center, 0, 0, 2), axis, 38), axis, elongation: 2 };
    addSection(scene, { ...chamber, radius: 17, radiusScales: [0.5, 1, 0.3], layers: chamberLayers });
    const pip = { radius: 10, radiusScales: [0.45, 1, 1], ramp: RED_BARK_RAMP, toneOffset: 0.2, gloss: 0.5 };
    addOvoid(scene, { ...chamber, ...pip, center: movePoint(chamber.center, VIEW_AXIS, 2) });
  }
}
