import { movePoint } from "../geometry/frame";
import { createRamp } from "../rendering/color";
import type { Scene } from "../rendering/scene";
import type { Attachment } from "./attachment";
import { addOvoid } from "./fruit";
import { GRAY_BARK_RAMP } from "./palette";
import { type RevolvedStyle, addRevolvedSurface } from "./revolvedSurface";

const BERRY: RevolvedStyle = {
  profile: "0,0 0.07,0.28 0.3,0.52 0.56,0.57 0.84,0.46 0.98,0.27",
  ramp: createRamp("#d4dce8 #8f9cb6 #505a7c #292c46 #141422"),
  outline: { color: "#15142a", width: 1.2 },
  gloss: 0.12,
  toneOffset: 0.06,
};
const CALYX_SCAR: RevolvedStyle = { ...BERRY, profile: "0.96,0.28 1.02,0.265 1.02,0.225 0.96,0.2", toneOffset: -0.16 };

/** Adds a bloomed bilberry with the ring-shaped calyx scar at its apex. */
export function addRingedBerry(scene: Scene, attachment: Attachment, length: number): void {
  const { origin, axis } = attachment;
  const center = movePoint(origin, axis, length * 0.96);
  addRevolvedSurface(scene, { ...BERRY, ...attachment, length });
  addRevolvedSurface(scene, { ...CALYX_SCAR, ...attachment, length });
  addOvoid(scene, {
    center,
    axis,
    radius: length * 0.23,
    elongation: 0.1,
    ramp: BERRY.ramp,
    outline: BERRY.outline,
    hatchOpacity: 0,
    shadowStrength: 0.3,
  });
  addOvoid(scene, { center, axis, radius: length * 0.04, elongation: 2, ramp: GRAY_BARK_RAMP });
}
