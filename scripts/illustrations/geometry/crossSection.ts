import { FULL_TURN } from "./frame";

export type CrossSection = "round" | "square";

export const SQUARE_CORNER_COUNT = 4;
/** Radians about the axis, so that the two visible faces differ in width. */
const CORNER_ROTATION = 0.25;
/** Superellipse exponent: 1 is a square with its corners on the axes, and 2 is a circle. */
const SQUARE_EXPONENT = 1.04;

/** Polar coordinates of the perimeter at `v` in [0, 1]. Square corners have a `scale` of 1, at multiples of 0.25. */
export function sampleCrossSection(crossSection: CrossSection, v: number): { azimuth: number; scale: number } {
  const azimuth = v * FULL_TURN;
  if (crossSection === "round") return { azimuth, scale: 1 };
  const powerSum = Math.abs(Math.cos(azimuth)) ** SQUARE_EXPONENT + Math.abs(Math.sin(azimuth)) ** SQUARE_EXPONENT;
  return { azimuth: azimuth + CORNER_ROTATION, scale: powerSum ** (-1 / SQUARE_EXPONENT) };
}
