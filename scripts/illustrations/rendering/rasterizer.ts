import type { Vector3 } from "three";
import type { SurfaceMesh } from "./mesh";
import { CANVAS_SIZE } from "./scene";

export const NO_MESH = -1;
const EDGE_TOLERANCE = 1e-6;

/** Deferred-shading buffers with `scale` samples per canvas unit along each axis. */
export type FrameBuffer = {
  scale: number;
  size: number;
  depth: Float32Array;
  meshIndex: Int32Array;
  u: Float32Array;
  v: Float32Array;
  tone: Float32Array;
  /** Straight (not premultiplied) alpha. */
  rgba: Uint8ClampedArray;
};

type SampleBounds = { left: number; right: number; top: number; bottom: number };

export function createFrameBuffer(scale: number): FrameBuffer {
  const size = CANVAS_SIZE * scale;
  const sampleCount = size * size;
  return {
    scale,
    size,
    depth: new Float32Array(sampleCount).fill(-Infinity),
    meshIndex: new Int32Array(sampleCount).fill(NO_MESH),
    u: new Float32Array(sampleCount),
    v: new Float32Array(sampleCount),
    tone: new Float32Array(sampleCount),
    rgba: new Uint8ClampedArray(sampleCount * 4),
  };
}

function computeSampleBounds({ scale, size }: FrameBuffer, a: Vector3, b: Vector3, c: Vector3): SampleBounds {
  const left = Math.max(0, Math.round(Math.min(a.x, b.x, c.x) * scale - EDGE_TOLERANCE));
  const right = Math.min(size, Math.round(Math.max(a.x, b.x, c.x) * scale));
  const top = Math.max(0, Math.round(Math.min(a.y, b.y, c.y) * scale - EDGE_TOLERANCE));
  const bottom = Math.min(size, Math.round(Math.max(a.y, b.y, c.y) * scale));
  return { left, right, top, bottom };
}

/** Rasterizes the triangle between vertex (`uIndex`, `vIndex`) and its two neighbours in direction `step`. */
function rasterizeTriangle(
  buffer: FrameBuffer,
  mesh: SurfaceMesh,
  meshIndex: number,
  uIndex: number,
  vIndex: number,
  step: number,
): void {
  const { scale, size } = buffer;
  const { points, surface } = mesh;
  const stride = surface.uCount + 1;
  const a = points[vIndex * stride + uIndex];
  const b = points[vIndex * stride + uIndex + step];
  const c = points[(vIndex + step) * stride + uIndex];
  const determinant = (b.x - a.x) * (c.y - a.y) - (c.x - a.x) * (b.y - a.y);
  if (!determinant) return;
  const { left, right, top, bottom } = computeSampleBounds(buffer, a, b, c);
  for (let row = top; row < bottom; row++) {
    for (let column = left; column < right; column++) {
      const dx = (column + 0.5) / scale - a.x;
      const dy = (row + 0.5) / scale - a.y;
      const weightB = (dx * (c.y - a.y) - dy * (c.x - a.x)) / determinant;
      const weightC = (dy * (b.x - a.x) - dx * (b.y - a.y)) / determinant;
      if (Math.min(weightB, weightC, 1 - weightB - weightC) < -EDGE_TOLERANCE) continue;
      const z = a.z + weightB * (b.z - a.z) + weightC * (c.z - a.z);
      const sample = row * size + column;
      const u = (uIndex + weightB * step) / surface.uCount;
      const v = (vIndex + weightC * step) / surface.vCount;
      if (z <= buffer.depth[sample] || surface.containsPoint?.(u, v) === false) continue;
      buffer.depth[sample] = z;
      buffer.meshIndex[sample] = meshIndex;
      buffer.u[sample] = u;
      buffer.v[sample] = v;
    }
  }
}

export function rasterizeMesh(buffer: FrameBuffer, mesh: SurfaceMesh, meshIndex: number): void {
  for (let vIndex = 0; vIndex < mesh.surface.vCount; vIndex++) {
    for (let uIndex = 0; uIndex < mesh.surface.uCount; uIndex++) {
      rasterizeTriangle(buffer, mesh, meshIndex, uIndex, vIndex, 1);
      rasterizeTriangle(buffer, mesh, meshIndex, uIndex + 1, vIndex + 1, -1);
    }
  }
}
