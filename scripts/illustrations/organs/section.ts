import type { Vector3 } from "three";
import { FULL_TURN, createFrame, transformPoint } from "../geometry/frame";
import { interpolateValues } from "../geometry/interpolation";
import { sampleNoise } from "../geometry/noise";
import type { ColorRamp } from "../rendering/color";
import { quantizeTone } from "../rendering/lighting";
import { type Scene, type Surface, addSurface } from "../rendering/scene";
import type { OvoidStyle } from "./fruit";
import { addRingOutline } from "./markings";
import { BROWN_OUTLINE } from "./palette";

export type SectionOptions = Pick<OvoidStyle, "radius" | "elongation" | "radiusScales" | "outline"> & {
  center: Vector3;
  axis: Vector3;
  /** Concentric layers from the center outwards; `extent` is a fraction of the radius. */
  layers: { extent: number; ramp: ColorRamp; tone: number }[];
};

/** Adds the flat cut face of a fruit or root. On the returned surface, u is radial and v = 0 is the apex. */
export function addSection(scene: Scene, options: SectionOptions): Surface {
  const { center, radius, layers, elongation = 1, radiusScales = [1], outline = BROWN_OUTLINE } = options;
  const frame = createFrame(options.axis);
  const surface = addSurface(scene, {
    uCount: 8,
    vCount: 80,
    getPoint(u, v) {
      const axial = Math.cos(v * FULL_TURN);
      const lateral = Math.sin(v * FULL_TURN) * interpolateValues(radiusScales, (axial + 1) / 2);
      return transformPoint(center, frame, axial * u * radius * elongation, lateral * u * radius, 0);
    },
    shadeFragment(fragment) {
      const { u, v, shadow } = fragment;
      const layer = layers.find(({ extent }) => u <= extent) ?? layers[layers.length - 1];
      const texture = 0.06 * sampleNoise(u * 4, v * 70) + 0.4 * (u - layer.extent);
      const tone = quantizeTone(fragment, layer.tone + texture + shadow * 0.4);
      return { color: layer.ramp(tone), tone };
    },
  });
  addRingOutline(scene, surface, 1, outline);
  return surface;
}
