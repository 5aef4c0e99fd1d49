import { MathUtils } from "three";
import { movePoint } from "../geometry/frame";
import { createRamp } from "../rendering/color";
import type { Scene } from "../rendering/scene";
import type { Attachment } from "./attachment";
import type { BladeStyle } from "./blade/bladeStyle";
import { WHITE_PETAL } from "./blade/presets";
import { addWhorl } from "./flower";
import { COOL_LEAF_RAMP, GREEN_OUTLINE } from "./palette";
import { addRevolvedSurface } from "./revolvedSurface";

const GOLD_RAMP = createRamp("#fff7a8 #fde040 #f4bc1c #cf8a12 #8a5410");
const LIGULE: BladeStyle = {
  ...WHITE_PETAL,
  profile: "0,0.4 0.5,0.9 0.85,1 0.99,0.85! 0.965,0.62! 1,0.42! 0.97,0.2! 1,0",
  veinCount: 1,
  ramp: GOLD_RAMP,
  backRamp: createRamp("#fff7a8 #fde65c #f6d030 #dcae20 #a88420"),
  outline: { color: "#8a5c12", width: 0.75 },
  toneOffset: 0,
  shadowStrength: 0.4,
};
const INVOLUCRE = { ramp: COOL_LEAF_RAMP, ribs: { count: 14, depth: 0.06 }, outline: GREEN_OUTLINE };
const LIGULE_COUNTS = [38, 34, 29, 24, 18, 12];

/** Adds a dandelion head; `elevation` is the angle in degrees of the outermost strap-shaped florets. */
export function addLigulateHead(scene: Scene, { origin, axis }: Attachment, radius: number, elevation: number): void {
  addRevolvedSurface(scene, { ...INVOLUCRE, origin, axis, length: 48, profile: "0,0.14 0.15,0.44 0.6,0.5 1,0.62" });
  LIGULE_COUNTS.forEach((count, index) => {
    const fraction = index / LIGULE_COUNTS.length;
    const baseElevation = MathUtils.lerp(elevation, 72, fraction);
    addWhorl(scene, {
      origin: movePoint(origin, axis, 46 + 3 * index),
      axis,
      count,
      blade: { ...LIGULE, aspectRatio: 0.15 + 0.1 * fraction, toneOffset: 0.2 * fraction - 0.04 },
      length: radius * (1 - 0.85 * fraction),
      baseRadius: 26 * (1 - fraction) - 2,
      elevations: [baseElevation, baseElevation - 20],
      phase: index * 0.37,
      jitter: 6,
    });
  });
}

export function addLigulateBud(scene: Scene, attachment: Attachment): void {
  addRevolvedSurface(scene, {
    ...INVOLUCRE,
    ...attachment,
    length: 72,
    profile: "0,0.1 0.16,0.29 0.5,0.28 0.88,0.17 1,0",
    secondaryRamp: GOLD_RAMP,
    secondaryWeights: [0, 0, 0, 0.1, 1],
  });
}
