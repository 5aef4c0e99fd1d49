import type { Color } from "three";
import { computeSmoothstep } from "../geometry/interpolation";
import { createRandom } from "../geometry/random";
import { createRamp, parseColor } from "../rendering/color";
import type { Fragment, Scene } from "../rendering/scene";
import type { Attachment } from "./attachment";
import { IVORY_RAMP, UNDERSIDE_RAMP } from "./palette";
import { type RevolvedStyle, addRevolvedSurface } from "./revolvedSurface";

const PINK_RAMP = createRamp("#fbe2ec #eaa6c8 #cc6aa2 #9a4078 #5e244c");
const COROLLA: RevolvedStyle = {
  profile: "0,0.05 0.14,0.075 0.36,0.16 0.62,0.195 0.84,0.205 1,0.26",
  ramp: PINK_RAMP,
  secondaryRamp: IVORY_RAMP,
  secondaryWeights: [0.7, 0.1, 0, 0],
  interior: { ramp: PINK_RAMP, toneOffset: -0.3 },
  lobes: { count: 5, depth: 0.035 },
  outline: { color: "#4c1c3a", width: 1.15 },
  mouthSlant: 0.2,
  hatchOpacity: 0.3,
  toneOffset: -0.06,
  shadowStrength: 0.7,
};
const SPOT_COLOR = parseColor("#6c1844");
const HALO_COLOR = parseColor("#fff8f2");
const THROAT_SHADE = 0.8;
const SPOT_COUNT = 26;
const SPOT_RADIUS_RATIO = 0.0115;
/** Successive multiples of this value, modulo 1, are evenly distributed. */
const GOLDEN_FRACTION = (Math.sqrt(5) - 1) / 2;

/** Adds a tubular corolla with dark, white-ringed spots inside its lower lip. */
export function addSpottedCorolla(scene: Scene, attachment: Attachment, length: number): void {
  const { surface } = addRevolvedSurface(scene, { ...COROLLA, ...attachment, length, applyInteriorPattern });
  const getRandom = createRandom(attachment.origin);
  const spots = Array.from({ length: SPOT_COUNT }, (_, index) => ({
    center: surface.getPoint(0.66 + (0.3 * index) / SPOT_COUNT, (0.87 + 0.26 * ((index * GOLDEN_FRACTION) % 1)) % 1),
    radius: length * SPOT_RADIUS_RATIO * getRandom(0.65, 1.25),
  }));

  function applyInteriorPattern(color: Color, { u, v }: Fragment): void {
    const { x, y } = surface.getPoint(u, v);
    const distance = Math.min(...spots.map(({ center, radius }) => Math.hypot(x - center.x, y - center.y) / radius));
    color.lerp(HALO_COLOR, 0.85 * computeSmoothstep(2.6, 1.7, distance));
    color.lerp(SPOT_COLOR, computeSmoothstep(1.15, 0.85, distance));
    color.lerp(SPOT_COLOR, THROAT_SHADE * computeSmoothstep(0.86, 0.6, u));
  }
}

/** Adds the same corolla unopened; `greenWeight` runs from 0 (pink) to 1 (pale green). */
export function addCorollaBud(scene: Scene, attachment: Attachment, length: number, greenWeight: number): void {
  const shape = { profile: "0,0.08 0.3,0.17 0.7,0.22 0.93,0.14 1,0", lobes: undefined, mouthSlant: 0, length };
  const tint = { secondaryRamp: UNDERSIDE_RAMP, secondaryWeights: [greenWeight] };
  addRevolvedSurface(scene, { ...COROLLA, ...attachment, ...shape, ...tint });
}
