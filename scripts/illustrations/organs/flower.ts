import { MathUtils, Vector3 } from "three";
import { FULL_TURN, createFrame, getElevatedVector, getRadialVector, movePoint } from "../geometry/frame";
import { createRandom, jitterVector } from "../geometry/random";
import type { ColorRamp } from "../rendering/color";
import type { Scene, StrokeStyle } from "../rendering/scene";
import type { Attachment } from "./attachment";
import { type Blade, addBlade } from "./blade/blade";
import type { BladeStyle } from "./blade/bladeStyle";
import { addOvoid } from "./fruit";
import { FINE_OUTLINE, IVORY_RAMP, STEM_RAMP } from "./palette";
import { addStem } from "./stem";

type RingOptions = Attachment & {
  count: number;
  length: number;
  baseRadius: number;
  /** Degrees above the plane perpendicular to `axis`; negative values are reflexed. */
  elevations: [number, number];
  /** Rotation about `axis`, in steps between adjacent parts. */
  phase?: number;
};

export type WhorlOptions = RingOptions & {
  blade: BladeStyle;
  /** Random variation in degrees. */
  jitter?: number;
};

type StamenOptions = RingOptions & {
  antherRamp: ColorRamp;
  antherRadius: number;
  filamentRamp?: ColorRamp;
};

/** A radially symmetrical flower. Each `…Ratio` is a fraction of the flower's radius. */
export type FlowerStyle = {
  petal: BladeStyle;
  petalCount: number;
  elevations?: [number, number];
  sepals?: { blade: BladeStyle; lengthRatio: number };
  stamens?: { count: number; lengthRatio: number; antherRatio: number; antherRamp: ColorRamp };
  centerRatio?: number;
  centerRamp?: ColorRamp;
  /** Number of styles (pistil stalks) in the center. */
  styleCount?: number;
};

/** Degrees by which each blade of a whorl is pitched, so that neighbours overlap without intersecting. */
const OVERLAP_ROLL = 11;
const AZIMUTH_JITTER_RATIO = 0.8;
const FILAMENT_OUTLINE: StrokeStyle = { color: "#5d5538", width: 0.5, opacity: 0.7 };
const ANTHER_OUTLINE: StrokeStyle = { color: "#4b3818", width: 0.6 };

/** Adds a ring of petals, sepals or bracts; `elevations` apply to the basal and apical half of each blade. */
export function addWhorl(scene: Scene, options: WhorlOptions): Blade[] {
  const { origin, count, length, elevations, phase = 0, jitter = 7 } = options;
  const getRandom = createRandom(origin, length, count);
  const frame = createFrame(options.axis);
  return Array.from({ length: count }, (_, index) => {
    const azimuth = ((index + phase) / count) * FULL_TURN;
    const midrib = [movePoint(origin, getRadialVector(frame, azimuth), options.baseRadius)];
    elevations.forEach((elevation, halfIndex) => {
      const azimuthJitter = MathUtils.degToRad(getRandom(-jitter, jitter) * AZIMUTH_JITTER_RATIO);
      const direction = getElevatedVector(frame, azimuth + azimuthJitter, elevation + getRandom(-jitter, jitter));
      midrib.push(movePoint(midrib[halfIndex], direction, length * getRandom(0.46, 0.54)));
    });
    const normal = getElevatedVector(frame, azimuth, elevations[0] + 90);
    const roll = [OVERLAP_ROLL, OVERLAP_ROLL + getRandom(-2, 2) * jitter];
    return addBlade(scene, { ...options.blade, midrib, normal, roll });
  });
}

/** Adds a ring of stamens; `elevations` is the range of filament angles. */
export function addStamens(scene: Scene, options: StamenOptions): void {
  const { origin, count, antherRadius, antherRamp, filamentRamp = IVORY_RAMP, phase = 0 } = options;
  const getRandom = createRandom(origin, count);
  const frame = createFrame(options.axis);
  const filament = { ramp: filamentRamp, outline: FILAMENT_OUTLINE, toneOffset: -0.25, shadowStrength: 0.2 };
  const anther = {
    radius: antherRadius,
    elongation: 1.5,
    ramp: antherRamp,
    outline: ANTHER_OUTLINE,
    shadowStrength: 0.2,
  };
  for (let index = 0; index < count; index++) {
    const azimuth = ((index + phase) / count) * FULL_TURN + getRandom(-0.1, 0.1);
    const elevation = getRandom(...options.elevations);
    const length = options.length * getRandom(count > 10 ? 0.6 : 0.9, 1.1);
    const base = movePoint(origin, getRadialVector(frame, azimuth), options.baseRadius).addScaledVector(
      frame.forward,
      2,
    );
    const middle = movePoint(base, getElevatedVector(frame, azimuth, elevation - 6), length / 2);
    const tip = movePoint(base, getElevatedVector(frame, azimuth + getRandom(-0.08, 0.08), elevation), length);
    addStem(scene, { ...filament, path: [base, middle, tip], radii: [antherRadius * 0.45, antherRadius * 0.26] });
    addOvoid(scene, { ...anther, center: tip, axis: jitterVector(new Vector3(), 1, getRandom) });
  }
}

function addPistil(scene: Scene, options: FlowerStyle & Attachment, radius: number): void {
  const { origin, axis, centerRamp = STEM_RAMP, styleCount = 0 } = options;
  const ovary = { ramp: centerRamp, outline: FINE_OUTLINE, toneOffset: -0.12, shadowStrength: 0.3 };
  addOvoid(scene, { ...ovary, center: origin, axis, radius, elongation: 0.8 });
  const elevations: [number, number] = styleCount > 1 ? [55, 85] : [86, 90];
  const stigma = {
    antherRamp: STEM_RAMP,
    filamentRamp: STEM_RAMP,
    antherRadius: radius * (styleCount > 5 ? 0.12 : 0.22),
  };
  const length = radius * (styleCount > 5 ? 1.4 : 2.8);
  addStamens(scene, { ...stigma, origin, axis, count: styleCount, length, baseRadius: 0, elevations });
}

export function addFlower(scene: Scene, options: FlowerStyle & Attachment & { radius: number }): void {
  const { origin, radius, sepals, stamens, elevations = [22, 6], centerRatio = 0.14 } = options;
  const axis = options.axis.clone().normalize();
  const phase = createRandom(origin)();
  const baseRadius = radius * centerRatio * 0.8;
  const ring = { origin, axis, count: options.petalCount, baseRadius, phase };
  addWhorl(scene, { ...ring, blade: options.petal, length: radius - baseRadius, elevations, jitter: 4 });
  addPistil(scene, options, radius * centerRatio);
  if (sepals) {
    const calyx = { ...ring, origin: movePoint(origin, axis, -radius * 0.06), blade: sepals.blade, phase: phase + 0.5 };
    addWhorl(scene, {
      ...calyx,
      length: radius * sepals.lengthRatio,
      elevations: [elevations[0] - 22, elevations[1] - 16],
    });
  }
  if (stamens) {
    const size = { length: radius * stamens.lengthRatio, antherRadius: radius * stamens.antherRatio };
    addStamens(scene, { ...ring, ...stamens, ...size, elevations: [elevations[0] + 10, elevations[0] + 36] });
  }
}
