import { MathUtils } from "three";

/** Smoothstep from 0 at `start` to 1 at `end`; `start` may exceed `end`. */
export function computeSmoothstep(start: number, end: number, value: number): number {
  return MathUtils.smoothstep((value - start) / (end - start), 0, 1);
}

/** Returns `segmentCount + 1` samples of `getValue` over t in [0, 1]. */
export function sampleRange<T>(segmentCount: number, getValue: (t: number, index: number) => T): T[] {
  return Array.from({ length: segmentCount + 1 }, (_, index) => getValue(index / (segmentCount || 1), index));
}

/** Catmull-Rom interpolation of evenly spaced scalar `values` at t in [0, 1]. */
export function interpolateValues(values: number[], t: number): number {
  if (values.length === 1) return values[0];
  const position = MathUtils.clamp(t, 0, 1) * (values.length - 1);
  const index = Math.min(Math.floor(position), values.length - 2);
  const fraction = position - index;
  const start = values[index];
  const end = values[index + 1];
  const before = index > 0 ? values[index - 1] : 2 * start - end;
  const after = index + 2 < values.length ? values[index + 2] : 2 * end - start;
  const quadratic = 2 * before - 5 * start + 4 * end - after;
  const cubic = 3 * (start - end) + after - before;
  return start + 0.5 * fraction * (end - before + fraction * (quadratic + fraction * cubic));
}
