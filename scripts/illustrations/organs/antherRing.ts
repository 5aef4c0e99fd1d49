import { FULL_TURN, createFrame, getElevatedVector, movePoint } from "../geometry/frame";
import { createRandom } from "../geometry/random";
import type { ColorRamp } from "../rendering/color";
import type { Scene, StrokeStyle } from "../rendering/scene";
import type { Attachment } from "./attachment";
import { addOvoid } from "./fruit";

export type AntherRingOptions = Attachment & {
  radius: number;
  antherRadius: number;
  ramp: ColorRamp;
};

const ANTHER_COUNT = 5;
const OUTLINE: StrokeStyle = { color: "#6b5420", width: 0.3, opacity: 0.4 };

/** Adds five anthers without filaments above a floret that is too small for `addStamens`. */
export function addAntherRing(scene: Scene, { origin, axis, radius, antherRadius, ramp }: AntherRingOptions): void {
  const frame = createFrame(axis);
  const phase = createRandom(origin)();
  for (let index = 0; index < ANTHER_COUNT; index++) {
    const center = movePoint(
      origin,
      getElevatedVector(frame, ((index + phase) / ANTHER_COUNT) * FULL_TURN, 30),
      radius,
    );
    addOvoid(scene, { center, ramp, radius: antherRadius, outline: OUTLINE, toneOffset: -0.2, shadowStrength: 0.1 });
  }
}
