import type { Vector3 } from "three";
import { type PathInput, createCurve } from "./curve";
import { FULL_TURN, VIEW_AXIS, createFrame, getRadialVector, movePoint } from "./frame";
import { interpolateValues, sampleRange } from "./interpolation";

export type HelixOptions = {
  axisPath: PathInput;
  /** Distances from the axis, from base to tip. */
  radii: number[];
  /** Cumulative turns from base to tip; increasing values are right-handed, and 0.5 faces the viewer. */
  turns: number[];
  /** Tilts each turn towards the viewer, so that it projects as a loop instead of a zigzag. */
  tilt?: number;
};

const SEGMENT_COUNT = 160;

/** Returns the path of a twining stem or a coiled tendril. */
export function createHelixPath({ axisPath, radii, turns, tilt = 0 }: HelixOptions): Vector3[] {
  const axis = createCurve(axisPath);
  return sampleRange(SEGMENT_COUNT, (t) => {
    const frame = createFrame(movePoint(axis.getFrame(t).forward, VIEW_AXIS, tilt));
    const radial = getRadialVector(frame, interpolateValues(turns, t) * FULL_TURN);
    return movePoint(axis.getPoint(t), radial, Math.max(0, interpolateValues(radii, t)));
  });
}
