import type { Vector3 } from "three";
import { movePoint, sampleSphereLattice } from "../geometry/frame";
import { createRandom } from "../geometry/random";
import type { Scene, Surface } from "../rendering/scene";
import type { Ovoid } from "./fruit";
import { WHITE_RAMP } from "./palette";
import { addStem } from "./stem";

export type HairRowStyle = {
  count: number;
  length: number;
  /** Bend towards the start of the row, from 0 (straight) to 1 (hooked). */
  curvature: number;
  /** Basal radius of magnified, solid hairs; when omitted, each hair is one stroke. */
  radius?: number;
};

/** A row over t in [0, 1]; each hair points from the inner point through the base point. */
type HairRow = {
  getBasePoint(t: number): Vector3;
  getInnerPoint(t: number): Vector3;
};

const HAIR_STROKE = { color: "#36452a", width: 0.95, opacity: 0.85 };
const SOLID_HAIR = { ramp: WHITE_RAMP, outline: { ...HAIR_STROKE, width: 0.7 }, toneOffset: -0.2, shadowStrength: 0.2 };
const DERIVATIVE_STEP = 0.01;

/** Returns the row along a tube at circumferential position `v`, from u = `start` to u = `end`. */
export function createTubeRow(tube: Surface, v: number, start: number = 0, end: number = 1): HairRow {
  return {
    getBasePoint: (t) => tube.getPoint(start + t * (end - start), v),
    getInnerPoint: (t) => tube.getPoint(start + t * (end - start), v + 0.5),
  };
}

export function addHairRow(scene: Scene, row: HairRow, { count, length, curvature, radius }: HairRowStyle): void {
  const getRandom = createRandom(row.getBasePoint(0), count);
  for (let index = 0; index < count; index++) {
    const t = (index + getRandom(0.2, 0.8)) / count;
    const base = row.getBasePoint(t);
    const outward = base.clone().sub(row.getInnerPoint(t)).normalize();
    const backward = row
      .getBasePoint(t - DERIVATIVE_STEP)
      .sub(base)
      .normalize();
    const height = length * getRandom(0.7, 1.15);
    const bend = height * (curvature + getRandom(-0.25, 0.25));
    const middle = movePoint(base, outward, height * 0.62).addScaledVector(backward, bend * 0.3);
    const points = [base, middle, movePoint(base, outward, height).addScaledVector(backward, bend)];
    if (radius) addStem(scene, { ...SOLID_HAIR, path: points, radii: [radius, radius * 0.6, 0.3] });
    else scene.strokes.push({ ...HAIR_STROKE, kind: "line", points });
  }
}

/** Covers an ovoid evenly with hairs, as one-hair rows on a Fibonacci lattice. */
export function addHairLattice(scene: Scene, { surface, center }: Ovoid, style: HairRowStyle): void {
  for (let index = 0; index < style.count; index++) {
    const { u, v } = sampleSphereLattice(index, style.count);
    const { getBasePoint } = createTubeRow(surface, v, u, u + DERIVATIVE_STEP);
    addHairRow(scene, { getBasePoint, getInnerPoint: () => center }, { ...style, count: 1 });
  }
}
