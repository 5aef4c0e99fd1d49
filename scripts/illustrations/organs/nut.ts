import { createCurve, parsePath } from "../geometry/curve";
import { FULL_TURN, VIEW_AXIS, createFrame, transformPoint } from "../geometry/frame";
import { sampleNoise } from "../geometry/noise";
import { createRamp } from "../rendering/color";
import { type Scene, addSurface } from "../rendering/scene";
import type { Attachment } from "./attachment";
import { BROWN_OUTLINE } from "./palette";
import { type GlossyStyle, addSolidHatching, shadeSolid } from "./solidShader";

export type NutStyle = GlossyStyle & {
  /** "axial,radius" points from base to tip, in units of `length`. */
  profile: string;
  /** Fraction of the profile's arc length that the pale basal scar covers. */
  scarExtent: number;
  /** Thickness multipliers of the front and the back half; a value near 0 makes a flat side. */
  thicknesses?: [number, number];
};

export type NutOptions = NutStyle &
  Attachment & {
    length: number;
    /** Degrees about `axis`. */
    roll?: number;
  };

const SCAR: GlossyStyle = { ramp: createRamp("#f8eed4 #e6d2a8 #c8ac7e #9a7e58 #64503a"), toneOffset: -0.14 };
const SEGMENT_COUNT = 72;

/** Adds a nut with a matt scar at its base, and returns its tip. */
export function addNut(scene: Scene, options: NutOptions): Attachment {
  const { origin, length, scarExtent, thicknesses = [1, 1] } = options;
  const points = parsePath(options.profile).map((point) => point.multiplyScalar(length));
  const radius = Math.max(...points.map(({ y }) => y));
  const meridian = createCurve(points);
  const frame = createFrame(options.axis, VIEW_AXIS, options.roll);
  const surface = addSurface(scene, {
    uCount: SEGMENT_COUNT,
    vCount: SEGMENT_COUNT,
    getPoint(u, v) {
      const { x, y } = meridian.getPoint(u);
      const distance = Math.max(0.01, y);
      const depth = -Math.cos(v * FULL_TURN) * distance;
      return transformPoint(
        origin,
        frame,
        x,
        -Math.sin(v * FULL_TURN) * distance,
        depth * thicknesses[depth > 0 ? 0 : 1],
      );
    },
    shadeFragment(fragment) {
      const isScar = fragment.u < scarExtent + 0.008 * sampleNoise(fragment.x / 30, fragment.y / 30);
      return shadeSolid(isScar ? SCAR : options, radius, fragment);
    },
    outline: BROWN_OUTLINE,
    shadowStrength: options.shadowStrength,
  });
  addSolidHatching(scene, surface, options, radius);
  return { origin: surface.getPoint(1, 0), axis: frame.forward };
}
