import { MathUtils, Vector3 } from "three";
import { createRandom } from "../geometry/random";
import type { Surface } from "./scene";

/** Vertex attributes of a tessellated surface, in rows of `surface.uCount + 1`. */
export type SurfaceMesh = {
  surface: Surface;
  points: Vector3[];
  tangentsU: Vector3[];
  tangentsV: Vector3[];
  noiseOffset: number;
};

const MAXIMUM_NOISE_OFFSET = 20000;
const scratchVector = new Vector3();

function computeTangents(points: Vector3[], step: number, segmentCount: number): Vector3[] {
  return points.map((point, index) => {
    const position = Math.floor(index / step) % (segmentCount + 1);
    const next = position < segmentCount ? points[index + step] : point;
    const previous = position > 0 ? points[index - step] : point;
    return next.clone().sub(previous).normalize();
  });
}

export function createMesh(surface: Surface): SurfaceMesh {
  const { uCount, vCount } = surface;
  const points: Vector3[] = [];
  for (let row = 0; row <= vCount; row++) {
    for (let column = 0; column <= uCount; column++) points.push(surface.getPoint(column / uCount, row / vCount));
  }
  return {
    surface,
    points,
    tangentsU: computeTangents(points, 1, uCount),
    tangentsV: computeTangents(points, uCount + 1, vCount),
    noiseOffset: createRandom(points[0])(0, MAXIMUM_NOISE_OFFSET),
  };
}

/** Bilinear interpolation of one vertex attribute of `surface`. */
export function sampleAttribute({ uCount, vCount }: Surface, values: Vector3[], u: number, v: number): Vector3 {
  const column = MathUtils.clamp(Math.floor(u * uCount), 0, uCount - 1);
  const row = MathUtils.clamp(Math.floor(v * vCount), 0, vCount - 1);
  const index = row * (uCount + 1) + column;
  const fractionU = u * uCount - column;
  scratchVector.lerpVectors(values[index + uCount + 1], values[index + uCount + 2], fractionU);
  return new Vector3().lerpVectors(values[index], values[index + 1], fractionU).lerp(scratchVector, v * vCount - row);
}
