import { FULL_TURN, createFrame, getElevatedVector, movePoint } from "../geometry/frame";
import { computeSmoothstep } from "../geometry/interpolation";
import { createRandom, jitterVector } from "../geometry/random";
import type { ColorRamp } from "../rendering/color";
import { type LightingWeights, computeLighting } from "../rendering/lighting";
import { type Scene, type StrokeStyle, addSurface } from "../rendering/scene";
import type { Attachment } from "./attachment";
import { addOvoid } from "./fruit";
import { addRingOutline } from "./markings";
import { STEM_RAMP, WHITE_RAMP } from "./palette";

export type FloretOptions = Attachment & {
  radius: number;
  petalCount?: number;
  hasPointedPetals?: boolean;
  ramp?: ColorRamp;
  centerRamp?: ColorRamp;
  outline?: StrokeStyle;
};

type AntherRingOptions = Attachment & {
  radius: number;
  antherRadius: number;
  ramp: ColorRamp;
};

const FLORET_OUTLINE: StrokeStyle = { color: "#46523a", width: 0.6, opacity: 0.8 };
const ANTHER_OUTLINE: StrokeStyle = { color: "#6b5420", width: 0.3, opacity: 0.4 };
const ANTHER_COUNT = 5;
const LIGHTING: LightingWeights = { base: 0.08, shade: 0.3, shadow: 0.36 };

/** Radius fraction of a floret's outline; `position` counts petals, and whole numbers fall between them. */
function computePetalExtent(position: number, isPointed: boolean = false): number {
  if (isPointed) return 1 - 0.68 * Math.abs(2 * (position % 1) - 1);
  return 0.36 + 0.64 * Math.abs(Math.sin(position * Math.PI)) ** 0.6;
}

/** Adds a tiny flower as one surface, cheap enough to draw in hundreds. Suits a radius of 4 to 25 pixels. */
export function addFloret(scene: Scene, options: FloretOptions): void {
  const { origin, radius, petalCount = 5, ramp = WHITE_RAMP, centerRamp = STEM_RAMP } = options;
  const getRandom = createRandom(origin);
  const frame = createFrame(jitterVector(options.axis, 0.2, getRandom));
  const phase = getRandom(0, FULL_TURN);
  const surface = addSurface(scene, {
    uCount: 2,
    vCount: petalCount * 8,
    getPoint(u, v) {
      const extent = computePetalExtent(v * petalCount, options.hasPointedPetals);
      return movePoint(origin, getElevatedVector(frame, v * FULL_TURN + phase, 12), 0.01 + u * radius * extent);
    },
    shadeFragment(fragment) {
      const tone = computeLighting(fragment, LIGHTING);
      return { color: ramp(tone).lerp(centerRamp(tone + 0.1), computeSmoothstep(0.36, 0.22, fragment.u)), tone };
    },
  });
  addRingOutline(scene, surface, 1, options.outline ?? FLORET_OUTLINE);
}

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
    addOvoid(scene, {
      center,
      ramp,
      radius: antherRadius,
      outline: ANTHER_OUTLINE,
      toneOffset: -0.2,
      shadowStrength: 0.1,
    });
  }
}
