import type { Vector3 } from "three";
import { createCurve } from "../geometry/curve";
import { offsetPoint } from "../geometry/frame";
import { sampleRange } from "../geometry/interpolation";
import { createRandom, jitterVector } from "../geometry/random";
import type { ColorRamp } from "../rendering/color";
import type { Scene } from "../rendering/scene";
import { addOvoid } from "./fruit";
import { type SectionOptions, addSection } from "./section";
import { addStem } from "./stem";

export type BerrySectionOptions = SectionOptions & {
  /** Concentric rings of seeds; `extent` is a fraction of the berry's radius. */
  seedRings: { count: number; extent: number }[];
  seedRadius: number;
  seedRamp: ColorRamp;
  /** Width in pixels of the seedless wall between two locules; omitted for none. */
  septumWidth?: number;
};

const SEPTUM_COLOR = "#e4c4c8";
const SEED = { elongation: 1.25, toneOffset: -0.12, shadowStrength: 0.4, outline: { color: "#3c2414", width: 0.8 } };

/** Adds a halved many-seeded berry with a short stalk. */
export function addBerrySection(scene: Scene, options: BerrySectionOptions): void {
  const { radius, seedRadius, seedRamp, septumWidth = 0 } = options;
  const getRandom = createRandom(options.center);
  const face = addSection(scene, options);
  for (const { count, extent } of options.seedRings) {
    for (let index = 0; index < count; index++) {
      const center = jitterVector(face.getPoint(extent, (index + 0.5) / count), radius * 0.035, getRandom);
      const axis = center.clone().sub(options.center);
      if (axis.clone().projectOnPlane(options.axis).length() < septumWidth) continue;
      addOvoid(scene, { ...SEED, center, axis, radius: seedRadius * getRandom(0.88, 1.08), ramp: seedRamp });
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
  const getStalkPoint = (u: number, v: number): Vector3 => offsetPoint(face.getPoint(u, v), 0, 0, -10);
  addStem(scene, {
    path: [getStalkPoint(0.95, 0.5), getStalkPoint(1.25, 0.503), getStalkPoint(1.5, 0.516)],
    radii: [8, 4.4, 4],
  });
}
