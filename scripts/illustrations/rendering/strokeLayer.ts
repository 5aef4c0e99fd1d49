import { type Color, MathUtils } from "three";
import { computeSegmentDistance } from "../geometry/scalarField";
import { parseColor } from "./color";
import { computeDepthFade } from "./lighting";
import type { FrameBuffer } from "./rasterizer";
import type { Stroke, Surface } from "./scene";
import { type StrokeVertex, createStrokeVertices } from "./strokeVertices";

const DEFAULT_OPACITY = 0.9;

/** Coverage of one stroke, accumulated before blending so that overlapping segments do not darken. */
type CoverageMask = {
  values: Float32Array;
  coveredSamples: number[];
};

function rasterizeSegment(mask: CoverageMask, size: number, start: StrokeVertex, end: StrokeVertex): void {
  const width = (start.width + end.width) / 2;
  const radius = Math.max(width, 1) / 2 + 0.5;
  const left = Math.max(0, Math.round(Math.min(start.x, end.x) - radius));
  const right = Math.min(size, Math.round(Math.max(start.x, end.x) + radius));
  const top = Math.max(0, Math.round(Math.min(start.y, end.y) - radius));
  const bottom = Math.min(size, Math.round(Math.max(start.y, end.y) + radius));
  for (let row = top; row < bottom; row++) {
    for (let column = left; column < right; column++) {
      const distance = computeSegmentDistance(column + 0.5, row + 0.5, start, end);
      const coverage = Math.min(radius - distance, 1) * Math.min(width, 1);
      const sample = row * size + column;
      if (coverage <= mask.values[sample]) continue;
      if (mask.values[sample] === 0) mask.coveredSamples.push(sample);
      mask.values[sample] = coverage;
    }
  }
}

/** Source-over compositing with straight alpha. */
function blendSample(rgba: Uint8ClampedArray, sample: number, color: Color, alpha: number): void {
  const offset = sample * 4;
  const resultAlpha = alpha + (rgba[offset + 3] / 255) * (1 - alpha);
  const weight = alpha / resultAlpha;
  rgba[offset] = MathUtils.lerp(rgba[offset], color.r * 255, weight);
  rgba[offset + 1] = MathUtils.lerp(rgba[offset + 1], color.g * 255, weight);
  rgba[offset + 2] = MathUtils.lerp(rgba[offset + 2], color.b * 255, weight);
  rgba[offset + 3] = resultAlpha * 255;
}

function flushMask(buffer: FrameBuffer, mask: CoverageMask, stroke: Stroke): void {
  const color = parseColor(stroke.color);
  const midpoint = stroke.points[Math.floor(stroke.points.length / 2)];
  const opacity = (stroke.opacity ?? DEFAULT_OPACITY) * (1 - computeDepthFade(midpoint.z));
  for (const sample of mask.coveredSamples) {
    blendSample(buffer.rgba, sample, color, mask.values[sample] * opacity);
    mask.values[sample] = 0;
  }
  mask.coveredSamples = [];
}

export function renderStrokeLayer(buffer: FrameBuffer, strokes: Stroke[], surfaces: Surface[]): void {
  const meshIndices = new Map(surfaces.map((surface, index) => [surface, index]));
  const mask: CoverageMask = { values: new Float32Array(buffer.size ** 2), coveredSamples: [] };
  for (const stroke of strokes) {
    if (stroke.opacity === 0 || stroke.points.length < 2) continue;
    const vertices = createStrokeVertices(buffer, stroke, stroke.surface && meshIndices.get(stroke.surface));
    for (let index = 1; index < vertices.length; index++) {
      const start = vertices[index - 1];
      const end = vertices[index];
      if (start && end) rasterizeSegment(mask, buffer.size, start, end);
    }
    flushMask(buffer, mask, stroke);
  }
}
