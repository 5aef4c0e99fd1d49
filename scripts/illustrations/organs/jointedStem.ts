import { type Curve, parsePath } from "../geometry/curve";
import { interpolateValues } from "../geometry/interpolation";
import { createRandom } from "../geometry/random";
import { type ColorRamp, createRamp } from "../rendering/color";
import type { Scene, Surface } from "../rendering/scene";
import { type RevolvedStyle, addRevolvedSurface } from "./revolvedSurface";

type JointedStemOptions = {
  curve: Curve;
  segmentCount: number;
  radius: number;
  ramp?: ColorRamp;
};

const GREEN_RAMP = createRamp("#eaf5c0 #a9d070 #6aa648 #3a7638 #1c4426");
const SEGMENT: Omit<RevolvedStyle, "profile"> = {
  secondaryRamp: createRamp("#fbf8cc #e2e490 #b8c460 #7c9440 #44602a"),
  secondaryWeights: [0, 0, 0.05, 0.2, 0.9],
  outline: { color: "#22361a", width: 1.1 },
  gloss: 0.4,
  hatchOpacity: 0.25,
  shadowStrength: 0.7,
};
/** x is the axial fraction and y is a multiplier of the radius. */
const SEGMENT_PROFILE = "0,0.62 0.25,0.86 0.6,1 0.84,1.02 1,0.82";
const TIP_PROFILE = "0,0.66 0.3,0.96 0.65,0.86 0.92,0.46 1,0";
const SEGMENT_OVERLAP = 1.22;
const RADIUS_SCALES = [0.9, 1, 1, 0.8];

/** Adds a succulent stem as overlapping segments along `curve`, and returns their surfaces. */
export function addJointedStem(
  scene: Scene,
  { curve, segmentCount, radius, ramp = GREEN_RAMP }: JointedStemOptions,
): Surface[] {
  return Array.from({ length: segmentCount }, (_, index) => {
    const origin = curve.getPoint(index / segmentCount);
    const axis = curve.getPoint((index + 1) / segmentCount).sub(origin);
    const length = axis.length() * SEGMENT_OVERLAP;
    const isTip = index === segmentCount - 1;
    const radiusRatio = (radius * interpolateValues(RADIUS_SCALES, index / (segmentCount - 1))) / length;
    const profile = parsePath(isTip ? TIP_PROFILE : SEGMENT_PROFILE)
      .map(({ x, y }) => `${x},${y * radiusRatio}`)
      .join(" ");
    const lobes = isTip ? undefined : { count: 2, depth: 0.15, isPointed: true };
    const toneOffset = createRandom(origin)(-0.03, 0.03) + 0.06 - (0.12 * index) / segmentCount;
    return addRevolvedSurface(scene, { ...SEGMENT, origin, axis, length, profile, lobes, ramp, toneOffset }).surface;
  });
}
