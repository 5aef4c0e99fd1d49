import { renderFillLayer } from "./fillLayer";
import { createMesh } from "./mesh";
import { type FrameBuffer, createFrameBuffer, rasterizeMesh } from "./rasterizer";
import type { Scene } from "./scene";
import { extractSilhouettes } from "./silhouettes";
import { renderStrokeLayer } from "./strokeLayer";

/** Renders `scene` with `scale` samples per output pixel along each axis. */
export function renderScene(scene: Scene, scale: number): FrameBuffer {
  const buffer = createFrameBuffer(scale);
  const meshes = scene.surfaces.map(createMesh);
  meshes.forEach((mesh, index) => rasterizeMesh(buffer, mesh, index));
  renderFillLayer(buffer, meshes);
  renderStrokeLayer(buffer, [...scene.strokes, ...meshes.flatMap(extractSilhouettes)], scene.surfaces);
  return buffer;
}

/** Returns the transparent margin on each side, in output pixels. */
export function measureMargins({ rgba, size, scale }: FrameBuffer): Record<string, number> {
  const margins = { left: size, top: size, right: size, bottom: size };
  for (let sample = 0; sample < size * size; sample++) {
    if (rgba[sample * 4 + 3] === 0) continue;
    const column = sample % size;
    const row = Math.floor(sample / size);
    margins.left = Math.min(margins.left, column);
    margins.top = Math.min(margins.top, row);
    margins.right = Math.min(margins.right, size - 1 - column);
    margins.bottom = Math.min(margins.bottom, size - 1 - row);
  }
  return Object.fromEntries(Object.entries(margins).map(([side, margin]) => [side, Math.round(margin / scale)]));
}
