import { CubicBezierCurve3, CurvePath, MathUtils, Vector3 } from "three";
import { type Frame, VIEW_AXIS, createFrame, movePoint } from "./frame";
import { sampleRange } from "./interpolation";

/** Points as an SVG-style list ("x,y x,y,z"; z defaults to 0), or an array that mixes such lists with vectors. */
export type PathInput = string | (string | Vector3)[];

/** Parameterised by arc length over t in [0, 1]; `getPoint` extrapolates linearly outside that range. */
export type Curve = {
  length: number;
  /** The value of t at each control point. */
  nodeParameters: number[];
  getNode(index: number): Vector3;
  getPoint(t: number): Vector3;
  getFrame(t: number, rollDegrees?: number): Frame;
};

const SAMPLE_SPACING = 3;
const MINIMUM_SAMPLE_COUNT = 8;
const ARC_LENGTH_DIVISIONS = 24;
const END_TANGENT_EXTRAPOLATION = 1.8;

export function parsePoint(text: string): Vector3 {
  const [x, y, z = 0] = text.split(",").map(Number);
  if (![x, y, z].every(Number.isFinite)) throw new Error(`Invalid point "${text}": expected "x,y" or "x,y,z".`);
  return new Vector3(x, y, z);
}

export function parsePath(path: PathInput): Vector3[] {
  if (typeof path === "string") return path.trim().split(/\s+/).map(parsePoint);
  return path.flatMap((item) => (typeof item === "string" ? parsePath(item) : [item]));
}

/** Central-difference direction of a polyline at `index`. */
export function getPolylineTangent(points: Vector3[], index: number): Vector3 {
  const next = points[Math.min(index + 1, points.length - 1)];
  const previous = points[Math.max(index - 1, 0)];
  return next.clone().sub(previous).normalize();
}

function computeTangents(points: Vector3[]): Vector3[] {
  const chords = points.slice(1).map((point, index) => point.clone().sub(points[index]).normalize());
  if (chords.length === 1) return [chords[0], chords[0]];
  const interior = chords.slice(1).map((chord, index) => chord.clone().add(chords[index]).normalize());
  const first = interior[0].clone().lerp(chords[0], END_TANGENT_EXTRAPOLATION);
  const last = interior[interior.length - 1].clone().lerp(chords[chords.length - 1], END_TANGENT_EXTRAPOLATION);
  return [first.normalize(), ...interior, last.normalize()];
}

function createSpline(points: Vector3[], tangentScale: number): CurvePath<Vector3> {
  const tangents = computeTangents(points);
  const spline = new CurvePath<Vector3>();
  points.slice(1).forEach((end, index) => {
    const start = points[index];
    const handleLength = (start.distanceTo(end) * tangentScale) / 3;
    const startHandle = movePoint(start, tangents[index], handleLength);
    const endHandle = movePoint(end, tangents[index + 1], -handleLength);
    const segment = new CubicBezierCurve3(start, startHandle, endHandle, end);
    segment.arcLengthDivisions = ARC_LENGTH_DIVISIONS;
    spline.add(segment);
  });
  return spline;
}

/** Parallel transport of `normalHint` along the samples. */
function computeFrames(samples: Vector3[], normalHint: Vector3): Frame[] {
  const frames: Frame[] = [];
  for (let index = 0; index < samples.length; index++) {
    frames.push(createFrame(getPolylineTangent(samples, index), frames.at(-1)?.normal ?? normalHint));
  }
  return frames;
}

/** Interpolates `path`; a `tangentScale` below 1 sharpens the bend at each control point. */
export function createCurve(path: PathInput, normalHint: Vector3 = VIEW_AXIS, tangentScale: number = 1): Curve {
  const points = parsePath(path);
  const spline = createSpline(points, tangentScale);
  const length = spline.getLength();
  if (!(length > 0)) throw new Error(`Path length must be positive: ${JSON.stringify(points)}`);
  const segmentCount = Math.max(MINIMUM_SAMPLE_COUNT, points.length * 4, Math.ceil(length / SAMPLE_SPACING));
  const samples = sampleRange(segmentCount, (t) => (t < 1 ? spline.getPoint(t) : points[points.length - 1]));
  const frames = computeFrames(samples, normalHint);
  const getIndex = (t: number): number => MathUtils.clamp(Math.floor(t * segmentCount), 0, segmentCount - 1);
  return {
    length,
    nodeParameters: [0, ...spline.getCurveLengths().map((distance) => distance / length)],
    getNode: (index) => points[index].clone(),
    getPoint(t) {
      const index = getIndex(t);
      return samples[index].clone().lerp(samples[index + 1], t * segmentCount - index);
    },
    getFrame(t, rollDegrees) {
      const index = getIndex(t);
      const fraction = MathUtils.clamp(t * segmentCount - index, 0, 1);
      const forward = frames[index].forward.clone().lerp(frames[index + 1].forward, fraction);
      return createFrame(forward, frames[index].normal.clone().lerp(frames[index + 1].normal, fraction), rollDegrees);
    },
  };
}
