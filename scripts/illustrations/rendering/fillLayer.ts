import { type SurfaceMesh, sampleAttribute } from "./mesh";
import { type FrameBuffer, NO_MESH } from "./rasterizer";
import type { Fragment } from "./scene";
import {
  type TapOffsets,
  applyDensityTexture,
  applyDepthFade,
  computeCastShadow,
  computeEdgeWeight,
  createTapOffsets,
} from "./screenSpaceEffects";

function createFragment(buffer: FrameBuffer, mesh: SurfaceMesh, sample: number, shadow: number): Fragment {
  const u = buffer.u[sample];
  const v = buffer.v[sample];
  const x = (sample % buffer.size) / buffer.scale;
  const y = Math.floor(sample / buffer.size) / buffer.scale;
  const tangentU = sampleAttribute(mesh.surface, mesh.tangentsU, u, v);
  const tangentV = sampleAttribute(mesh.surface, mesh.tangentsV, u, v);
  const normal = tangentU.clone().cross(tangentV).normalize();
  const isBackFace = normal.z < 0;
  if (isBackFace) normal.negate();
  return { u, v, x, y, tangentU, tangentV, normal, isBackFace, shadow, noiseOffset: mesh.noiseOffset };
}

function shadeSample(buffer: FrameBuffer, mesh: SurfaceMesh, taps: TapOffsets, sample: number): void {
  const { surface } = mesh;
  const shadow = computeCastShadow(buffer, taps.shadow, sample) * (surface.shadowStrength ?? 1);
  const fragment = createFragment(buffer, mesh, sample, shadow);
  const { color, tone } = surface.shadeFragment(fragment);
  applyDepthFade(color, buffer.depth[sample]);
  applyDensityTexture(color, fragment, computeEdgeWeight(buffer, taps.edge, sample), surface.mottleStrength ?? 1);
  buffer.rgba[sample * 4] = color.r * 255;
  buffer.rgba[sample * 4 + 1] = color.g * 255;
  buffer.rgba[sample * 4 + 2] = color.b * 255;
  buffer.rgba[sample * 4 + 3] = 255;
  buffer.tone[sample] = tone;
}

/** Returns an earlier sample of the same mesh within the same output pixel, or `sample` if there is none. */
function findShadedSample({ meshIndex, scale, size }: FrameBuffer, sample: number): number {
  if (sample % scale && meshIndex[sample - 1] === meshIndex[sample]) return sample - 1;
  if (Math.floor(sample / size) % scale && meshIndex[sample - size] === meshIndex[sample]) return sample - size;
  return sample;
}

/** Shades each mesh once per output pixel, as in multisample anti-aliasing. */
export function renderFillLayer(buffer: FrameBuffer, meshes: SurfaceMesh[]): void {
  const taps = createTapOffsets(buffer);
  for (let sample = 0; sample < buffer.meshIndex.length; sample++) {
    if (buffer.meshIndex[sample] === NO_MESH) continue;
    const source = findShadedSample(buffer, sample);
    if (source === sample) {
      shadeSample(buffer, meshes[buffer.meshIndex[sample]], taps, sample);
      continue;
    }
    for (let channel = 0; channel < 4; channel++) buffer.rgba[sample * 4 + channel] = buffer.rgba[source * 4 + channel];
    buffer.tone[sample] = buffer.tone[source];
  }
}
