import { MathUtils } from "three";
import type { Curve } from "../geometry/curve";
import { GOLDEN_ANGLE, createFrame, getElevatedVector, movePoint, offsetPoint } from "../geometry/frame";
import { interpolateValues } from "../geometry/interpolation";
import { createRandom } from "../geometry/random";
import type { Scene } from "../rendering/scene";
import { type Attachment, type OrderedAttachment, getTipAttachment } from "./attachment";
import { type WhorlOptions, addWhorl } from "./flower";
import { type NodeLayout, arrangeAlongStem } from "./shoot";
import { type StemStyle, addStem } from "./stem";

export type UmbelStyle = {
  rayCount: number;
  rayLength: number;
  rayRadius: number;
  /** Degrees between the axis and the outermost rays; above 90 the umbel approaches a sphere. */
  spread: number;
  /** From 0 (equal rays: a dome) to 1 (shorter inner rays: a flat-topped corymb). */
  flatness?: number;
  stalk?: StemStyle;
  bracts?: Pick<WhorlOptions, "blade" | "count" | "length" | "elevations">;
};

type RacemeOptions = NodeLayout & {
  /** From the lowest pedicel to the highest. */
  pedicelLengths: number[];
  pedicelRadius: number;
  /** Downward bends as fractions of the pedicel length, from the lowest to the highest. */
  droops?: number[];
  stalk?: StemStyle;
};

const RAY_CURVATURE_DEGREES = 9;
const MAXIMUM_FLAT_SPREAD = 72;

function computeRayLength({ rayLength, spread, flatness = 0 }: UmbelStyle, degrees: number): number {
  const getCosine = (angle: number): number => Math.cos(MathUtils.degToRad(Math.min(angle, MAXIMUM_FLAT_SPREAD)));
  return rayLength * MathUtils.lerp(1, getCosine(spread) / getCosine(degrees), flatness);
}

/** Adds the rays of an umbel or corymb, and returns their tips for flowers or fruit. */
export function addUmbel(scene: Scene, options: UmbelStyle & Attachment): OrderedAttachment[] {
  const { origin, axis, rayCount, rayRadius, bracts } = options;
  const getRandom = createRandom(origin, rayCount);
  const frame = createFrame(axis);
  const phase = getRandom(0, Math.PI);
  const outline = { color: "#2c381c", width: MathUtils.clamp(rayRadius * 0.55, 0.4, 0.9) };
  const ray = { outline, shadowStrength: 0.3, ...options.stalk, radii: [rayRadius * 1.15, rayRadius * 0.9, rayRadius] };
  if (bracts) addWhorl(scene, { ...bracts, origin, axis, baseRadius: rayRadius });
  return Array.from({ length: rayCount }, (_, index) => {
    const fraction = Math.sqrt((index + 0.3) / rayCount);
    const degrees = options.spread * fraction;
    const azimuth = phase + index * GOLDEN_ANGLE;
    const length = computeRayLength(options, degrees) * getRandom(0.94, 1.06);
    const middleDirection = getElevatedVector(frame, azimuth, 90 - degrees - RAY_CURVATURE_DEGREES * fraction);
    const tip = movePoint(origin, getElevatedVector(frame, azimuth, 90 - degrees), length);
    const stem = addStem(scene, { ...ray, path: [origin, movePoint(origin, middleDirection, length / 2), tip] });
    return { ...getTipAttachment(stem), fraction };
  });
}

/** Adds an umbel of umbels, one order of branching per entry of `levels`, and returns the outermost tips. */
export function addCompoundUmbel(scene: Scene, options: Attachment & { levels: UmbelStyle[] }): OrderedAttachment[] {
  const [level, ...levels] = options.levels;
  const axis = options.axis.clone().normalize();
  const tips = addUmbel(scene, { ...level, origin: options.origin, axis });
  if (levels.length === 0) return tips;
  return tips.flatMap((tip) =>
    addCompoundUmbel(scene, { levels, origin: tip.origin, axis: movePoint(tip.axis, axis, 1) }),
  );
}

/** Adds pedicels along `stem`, and returns their tips for flowers or fruit. Short pedicels make a spike. */
export function addRaceme(scene: Scene, stem: Curve, options: RacemeOptions): OrderedAttachment[] {
  const { pedicelLengths, pedicelRadius, droops = [0] } = options;
  return arrangeAlongStem(stem, options).map(({ origin, axis, fraction }) => {
    const length = interpolateValues(pedicelLengths, fraction);
    const tip = offsetPoint(movePoint(origin, axis, length), 0, length * interpolateValues(droops, fraction));
    const path = [origin, movePoint(origin, axis, length * 0.55), tip];
    const pedicel = addStem(scene, { ...options.stalk, path, radii: [pedicelRadius * 1.2, pedicelRadius] });
    return { ...getTipAttachment(pedicel), fraction };
  });
}
