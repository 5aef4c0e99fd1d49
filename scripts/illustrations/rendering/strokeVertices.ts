import type { Vector3 } from "three";
import { computeSmoothstep } from "../geometry/interpolation";
import { sampleNoise } from "../geometry/noise";
import { createRandom, sampleNoiseOffset } from "../geometry/random";
import type { FrameBuffer } from "./rasterizer";
import type { Stroke } from "./scene";

/** Position and width in buffer samples. */
export type StrokeVertex = {
  x: number;
  y: number;
  width: number;
};

const VERTEX_SPACING = 1.1;
const MINIMUM_WIDTH = 0.1;
const OUTLINE_DEPTH_BIAS = 1.8;
const LINE_DEPTH_BIAS = 1.6;
const JITTER_AMPLITUDE = 0.32;
const JITTER_WAVELENGTH = 22;
const DEFAULT_MINIMUM_TONE = 0.5;
const HATCH_TONE_RANGE = 0.28;
const HATCH_TONE_JITTER = 0.1;
const LINE_TAPER = 0.7;
/** Width multiplier on the lit side, its increase on the shadow side, and the smoothing factor per vertex. */
const OUTLINE_WIDTH = { litScale: 0.65, shadowGain: 0.7, smoothing: 0.2 };
const WIDTH_VARIATION = { coarse: 0.34, fine: 0.16 };

function resamplePolyline(points: Vector3[]): Vector3[] {
  const resampled = [points[0]];
  for (const point of points) {
    const previous = resampled[resampled.length - 1];
    const stepCount = Math.round(previous.distanceTo(point) / VERTEX_SPACING);
    for (let step = 1; step <= stepCount; step++) resampled.push(previous.clone().lerp(point, step / stepCount));
  }
  return resampled;
}

/** An outline lies on a depth discontinuity, so it passes the depth test if any adjacent sample does. */
function isOutlineVisible({ depth, size, scale }: FrameBuffer, sample: number, z: number): boolean {
  for (let row = -1; row <= 1; row++) {
    for (let column = -1; column <= 1; column++) {
      if (depth[sample + row * size + column] <= z + OUTLINE_DEPTH_BIAS / scale) return true;
    }
  }
  return false;
}

function isLineVisible(buffer: FrameBuffer, sample: number, z: number, meshIndex: number | undefined): boolean {
  const isClipped = meshIndex !== undefined && buffer.meshIndex[sample] !== meshIndex;
  return !isClipped && buffer.depth[sample] <= z + LINE_DEPTH_BIAS;
}

function computeWidthVariation(index: number, noiseOffset: number): number {
  const { coarse, fine } = WIDTH_VARIATION;
  return 1 + coarse * sampleNoise(index / 30, noiseOffset) + fine * sampleNoise(index / 5, noiseOffset);
}

function createVertex({ x, y }: Vector3, width: number, scale: number): StrokeVertex | undefined {
  if (width < MINIMUM_WIDTH) return undefined;
  const noiseX = x / JITTER_WAVELENGTH;
  const noiseY = y / JITTER_WAVELENGTH;
  return {
    x: (x + JITTER_AMPLITUDE * sampleNoise(noiseX, noiseY)) * scale,
    y: (y + JITTER_AMPLITUDE * sampleNoise(noiseY + 40, noiseX)) * scale,
    width: width * scale,
  };
}

/** The returned function smooths outline widths along the stroke, so it must be called in vertex order. */
function createWidthScaler(
  buffer: FrameBuffer,
  stroke: Stroke,
  meshIndex: number | undefined,
  vertexCount: number,
  noiseOffset: number,
): (sample: number, index: number) => number {
  const shadowSideOffset = (buffer.scale + 1) * (buffer.size + 1);
  let shadowSideWeight = 0.5;

  return (sample, index) => {
    if (stroke.kind === "line") return 1 - (LINE_TAPER * index) / vertexCount;
    if (stroke.kind === "hatch") {
      const excess = buffer.tone[sample] - (stroke.minimumTone ?? DEFAULT_MINIMUM_TONE);
      return computeSmoothstep(
        0,
        HATCH_TONE_RANGE,
        excess + HATCH_TONE_JITTER * sampleNoise(index / 14, noiseOffset * 3),
      );
    }
    const isShadowSide = buffer.meshIndex[sample + shadowSideOffset] !== meshIndex;
    shadowSideWeight += OUTLINE_WIDTH.smoothing * (Number(isShadowSide) - shadowSideWeight);
    return OUTLINE_WIDTH.litScale + OUTLINE_WIDTH.shadowGain * shadowSideWeight;
  };
}

/** Resamples `stroke` and computes its varying width; occluded vertices are undefined. */
export function createStrokeVertices(
  buffer: FrameBuffer,
  stroke: Stroke,
  meshIndex: number | undefined,
): (StrokeVertex | undefined)[] {
  const { scale, size } = buffer;
  const points = resamplePolyline(stroke.points);
  const noiseOffset = sampleNoiseOffset(createRandom(points[0], points.length));
  const computeWidthScale = createWidthScaler(buffer, stroke, meshIndex, points.length, noiseOffset);
  const isVisible = stroke.kind === "outline" ? isOutlineVisible : isLineVisible;
  return points.map((point, index) => {
    const sample = Math.floor(point.y * scale) * size + Math.floor(point.x * scale);
    if (!isVisible(buffer, sample, point.z, meshIndex)) return undefined;
    const variation = computeWidthVariation(index, noiseOffset);
    return createVertex(point, stroke.width * variation * computeWidthScale(sample, index), scale);
  });
}
