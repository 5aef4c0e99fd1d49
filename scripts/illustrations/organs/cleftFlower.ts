import { movePoint } from "../geometry/frame";
import type { Scene } from "../rendering/scene";
import type { Attachment } from "./attachment";
import type { BladeStyle } from "./blade/bladeStyle";
import { GREEN_SEPAL, WHITE_PETAL } from "./blade/presets";
import { PROFILES } from "./blade/profiles";
import { addStamens, addWhorl } from "./flower";
import { addOvoid } from "./fruit";
import { CRIMSON_RAMP, FINE_OUTLINE, WHITE_RAMP } from "./palette";

/** The midrib ends at the base of the cleft, so both lobes extend to four midrib lengths. */
const CLEFT_PETAL: BladeStyle = {
  ...WHITE_PETAL,
  profile: "0,0.14 1.2,0.56 2.7,1.12 3.6,1.2 4,0.82 3.6,0.36 2.3,0.13 1,0",
  aspectRatio: undefined,
  veinCount: 0,
  undulation: 0.05,
  shadowStrength: 0.3,
};

/** Adds a chickweed flower: five deeply cleft petals, five sepals, five stamens and three styles. */
export function addCleftFlower(scene: Scene, { origin, axis }: Attachment, radius: number): void {
  const ring = { origin, axis, count: 5, baseRadius: radius * 0.1, jitter: 3 };
  const calyx = {
    origin: movePoint(origin, axis, -radius * 0.1),
    blade: { ...GREEN_SEPAL, profile: PROFILES.elliptic, aspectRatio: 0.4, toneOffset: 0.1 },
  };
  addWhorl(scene, { ...ring, ...calyx, length: radius * 0.92, elevations: [4, 0], phase: 0.5 });
  addWhorl(scene, { ...ring, blade: CLEFT_PETAL, length: radius * 0.21, elevations: [14, 12] });
  addOvoid(scene, { center: origin, axis, radius: radius * 0.17, outline: FINE_OUTLINE, toneOffset: -0.15 });
  const anther = { antherRamp: CRIMSON_RAMP, antherRadius: radius * 0.045 };
  addStamens(scene, { ...ring, ...anther, length: radius * 0.5, elevations: [35, 50], phase: 0.5 });
  const style = { antherRamp: WHITE_RAMP, antherRadius: radius * 0.024, count: 3, baseRadius: 0 };
  const ovaryApex = movePoint(origin, axis, radius * 0.17);
  addStamens(scene, { ...style, origin: ovaryApex, axis, length: radius * 0.16, elevations: [30, 40] });
}
