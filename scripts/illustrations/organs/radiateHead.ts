import type { Vector3 } from "three";
import { createDirection, movePoint, offsetPoint } from "../geometry/frame";
import { createRamp } from "../rendering/color";
import type { Scene } from "../rendering/scene";
import { type Attachment, tiltTowardsViewer } from "./attachment";
import type { BladeStyle } from "./blade/bladeStyle";
import { WHITE_PETAL } from "./blade/presets";
import { addFloret } from "./floret";
import { addFlower, addWhorl } from "./flower";
import { addOvoid } from "./fruit";
import { addUmbel } from "./inflorescence";
import type { SolidStyle } from "./markings";
import { BROWN_RAMP, FINE_OUTLINE, YELLOW_RAMP } from "./palette";
import { addRevolvedSurface } from "./revolvedSurface";

const RAY: BladeStyle = {
  ...WHITE_PETAL,
  profile: "0,0.25 0.25,0.78 0.6,1 0.88,0.84 0.97,0.56 0.9,0.32! 0.98,0.18 1,0",
  aspectRatio: 1.05,
};
const DISC_RAMP = createRamp("#fffce4 #f6ebb4 #dfcc84 #b09c58 #74643a");
const BRACT_TIER = {
  secondaryRamp: BROWN_RAMP,
  secondaryWeights: [0, 0, 0, 0.1, 0.7],
  hatchOpacity: 0.2,
  roughness: 0,
};
/** From the innermost tier outwards; each is wider than the last, so that they do not intersect. */
const BRACT_PROFILES = [
  "0,0.04 0.25,0.22 0.6,0.28 1.1,0.27",
  "-0.02,0.05 0.22,0.25 0.5,0.31 0.74,0.32",
  "-0.04,0.06 0.06,0.19 0.22,0.29 0.42,0.34",
];

/** Adds a magnified yarrow head with its bracts and disc florets, and returns the base of its involucre. */
export function addRadiateHeadDetail(scene: Scene, origin: Vector3): Vector3 {
  const axis = createDirection(8, 1.1);
  const involucre = { origin: offsetPoint(origin, -14, 125, -90), axis: createDirection(7), length: 100 };
  BRACT_PROFILES.forEach((profile, index) => {
    addRevolvedSurface(scene, { ...BRACT_TIER, ...involucre, profile, lobes: { count: 9 - index, depth: 0.45 } });
  });
  addWhorl(scene, { origin, axis, blade: RAY, count: 5, length: 68, baseRadius: 22, elevations: [8, -6], phase: 0.02 });
  const disc = { rayCount: 14, rayLength: 30, rayRadius: 4, spread: 58, stalk: { ramp: DISC_RAMP } };
  for (const tip of addUmbel(scene, { ...disc, origin: movePoint(origin, axis, -8), axis })) {
    addFloret(scene, { ...tiltTowardsViewer(tip, 0.6), radius: 10, ramp: DISC_RAMP, centerRamp: YELLOW_RAMP });
  }
  return involucre.origin;
}

/** Adds a small head of five white rays around a cream disc. */
export function addRadiateHead(scene: Scene, tip: Attachment, involucre: SolidStyle): void {
  addOvoid(scene, {
    ...involucre,
    center: offsetPoint(tip.origin, 0, 11, -10),
    radius: 6.5,
    elongation: 1.8,
    outline: FINE_OUTLINE,
  });
  const petal = { ...RAY, veinCount: 1, outline: { ...RAY.outline, width: 0.65 } };
  addFlower(scene, {
    ...tiltTowardsViewer(tip, 0.7),
    petal,
    petalCount: 5,
    radius: 21.5,
    centerRatio: 0.28,
    centerRamp: DISC_RAMP,
    elevations: [8, -4],
  });
}
