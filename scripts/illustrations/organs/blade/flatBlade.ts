import { Box3, type Vector3 } from "three";
import { type RandomSampler, sampleNoiseOffset } from "../../geometry/random";
import { ScalarField } from "../../geometry/scalarField";
import type { BladeStyle } from "./bladeStyle";
import { type HalfOutline, createHalfOutline } from "./outline";

/** A blade before it is bent along its midrib: x runs along the midrib and y across it, in pixels. */
export type FlatBlade = {
  style: BladeStyle;
  length: number;
  halfWidth: number;
  bounds: Box3;
  halves: HalfOutline[];
  outline: Vector3[];
  mask: ScalarField;
  marginDistance: ScalarField;
  /** Distance fields saturate at this value. */
  distanceRange: number;
  noiseOffset: number;
};

export type TaperedLine = {
  points: Vector3[];
  width: number;
  /** Fraction of `width` that is lost by the last point. */
  taper?: number;
};

const BOUNDS_PADDING = 2;
const MAXIMUM_DISTANCE_RANGE = 26;
const DEFAULT_TAPER = 0.8;

export function getLineRadius({ points, width, taper = DEFAULT_TAPER }: TaperedLine, index: number): number {
  return (width / 2) * (1 - (taper * index) / points.length);
}

export function createDistanceField(bounds: Box3, lines: TaperedLine[], range: number): ScalarField {
  const field = new ScalarField(bounds, range);
  for (const line of lines) {
    const lastIndex = line.points.length - 1;
    // Merging two segments at a time halves the cost without a visible error.
    for (let index = 0; index < lastIndex; index += 2) {
      const end = line.points[Math.min(index + 2, lastIndex)];
      field.mergeCapsuleDistance(line.points[index], end, getLineRadius(line, index), range);
    }
  }
  return field;
}

export function createFlatBlade(style: BladeStyle, length: number, getRandom: RandomSampler): FlatBlade {
  const halves = [1, -1].map((sign) => createHalfOutline(style, length, sign, getRandom));
  const outline = [...halves[0].toothed, ...halves[1].toothed.toReversed()];
  const bounds = new Box3().setFromPoints(outline);
  const halfWidth = Math.max(bounds.max.y, -bounds.min.y);
  // Symmetrical bounds put a row of mesh vertices on the midrib's fold.
  bounds.min.y = -halfWidth;
  bounds.max.y = halfWidth;
  bounds.expandByScalar(BOUNDS_PADDING);
  const mask = new ScalarField(bounds);
  mask.fillPolygon(outline);
  const distanceRange = Math.min(MAXIMUM_DISTANCE_RANGE, length / 10);
  const marginLines = halves.map(({ smooth }) => ({ points: smooth, width: 0 }));
  const marginDistance = createDistanceField(bounds, marginLines, distanceRange);
  const noiseOffset = sampleNoiseOffset(getRandom);
  return { style, length, halfWidth, bounds, halves, outline, mask, marginDistance, distanceRange, noiseOffset };
}
