import { movePoint } from "../geometry/frame";
import { createRamp } from "../rendering/color";
import type { Scene } from "../rendering/scene";
import { type Attachment, tiltTowardsViewer } from "./attachment";
import type { BladeStyle } from "./blade/bladeStyle";
import { GREEN_SEPAL, WHITE_PETAL } from "./blade/presets";
import { PROFILES } from "./blade/profiles";
import { addWhorl } from "./flower";
import { addBerry } from "./fruit";
import { STEM_RAMP, YELLOW_RAMP } from "./palette";
import { type RevolvedStyle, addRevolvedSurface } from "./revolvedSurface";

const VIOLET_RAMP = createRamp("#e6d4f2 #ae88d4 #7e52b0 #54307e #2e1a4a");
const PETAL: BladeStyle = {
  ...WHITE_PETAL,
  profile: PROFILES.lanceolate,
  aspectRatio: 0.42,
  venation: "parallel",
  veinCount: 1,
  veinStrokeOpacity: 0.45,
  ramp: VIOLET_RAMP,
  outline: { color: "#2a1840", width: 1 },
  fold: 0.15,
  toneOffset: -0.08,
};
const ANTHER_CONE: RevolvedStyle = {
  profile: "0,0.14 0.3,0.22 0.7,0.15 1,0.04 1.05,0.02 1.25,0.015",
  ramp: YELLOW_RAMP,
  ribs: { count: 5, depth: -0.14 },
  toneOffset: -0.2,
};

/** Adds five reflexed violet petals with green basal spots around a yellow anther cone. */
export function addSolanumFlower(scene: Scene, tip: Attachment): void {
  const { origin, axis } = tiltTowardsViewer(tip, 1.6);
  const ring = { origin, axis, count: 5, baseRadius: 6 };
  const spot = {
    ...GREEN_SEPAL,
    profile: PROFILES.orbicular,
    aspectRatio: 0.8,
    outline: { color: "#f4f6e0", width: 1 },
  };
  addWhorl(scene, { ...ring, blade: PETAL, length: 72, elevations: [-2, -30], phase: 0.5, jitter: 4 });
  addWhorl(scene, {
    ...ring,
    origin: movePoint(origin, axis, 6),
    blade: spot,
    count: 10,
    baseRadius: 10,
    length: 9,
    elevations: [0, 0],
  });
  addRevolvedSurface(scene, { ...ANTHER_CONE, origin, axis, length: 54 });
}

export function addSolanumBud(scene: Scene, tip: Attachment): void {
  addBerry(scene, {
    ...tip,
    radius: 12,
    elongation: 1.6,
    ramp: VIOLET_RAMP,
    secondaryRamp: STEM_RAMP,
    secondaryWeights: [1, 0.8, 0, 0, 0],
  });
}
