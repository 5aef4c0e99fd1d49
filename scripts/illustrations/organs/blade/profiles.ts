import { MathUtils } from "three";
import { parsePoint } from "../../geometry/curve";
import { interpolateValues } from "../../geometry/interpolation";

/** Half outlines whose widest point has y = 1; `aspectRatio` sets the width. */
export const PROFILES = {
  ovate: "0,0 0.02,0.36 0.18,0.8 0.42,1 0.67,0.74 0.86,0.21 1,0",
  elliptic: "0,0 0.06,0.42 0.22,0.86 0.44,1 0.7,0.72 0.88,0.28 1,0",
  attenuate: "0,0.052 0.09,0.17 0.26,0.7 0.49,1 0.72,0.76 0.9,0.25 1,0",
  lanceolate: "0,0.5 0.25,1 0.55,0.72 0.8,0.25 1,0",
  obovate: "0,0.1 0.15,0.3 0.4,0.86 0.66,1 0.92,0.6 1,0",
  orbicular: "0,0.12 0.14,0.62 0.5,1 0.86,0.72 1,0",
  linear: "0,0.4 0.1,0.92 0.45,1 0.85,0.85 1,0",
  obcordate: "0,0.04 0.3,0.42 0.66,0.92 0.96,0.96 1.13,0.58 1.1,0.22 1,0",
  sagittate: "0,0 -0.1,0.12 -0.27,0.28 -0.38,0.56 -0.36,0.8* -0.2,1 0.04,0.98 0.3,0.92 0.6,0.67 0.86,0.25 1,0",
};

type PalmateProfileOptions = {
  /** Odd number of lobes. */
  lobeCount: number;
  /** Degrees between the midrib and the outermost lobe, up to about 140. */
  spread: number;
  /** Fraction of the radius that each sinus removes. */
  sinusDepth: number;
  /** Length of the outermost lobe as a fraction of the midrib. */
  outerLobeScale?: number;
  isPointed?: boolean;
};

type PinnatifidProfileOptions = {
  pairCount: number;
  /** Fraction of the half-width that each sinus removes. */
  sinusDepth: number;
  /** Half-widths in midrib lengths, from the basal lobe to the apical lobe. */
  halfWidths: number[];
  /** Forward shear of the lobes; negative values point them at the base. */
  sweep: number;
  /** Fraction of the midrib that the terminal lobe occupies. */
  terminalLength?: number;
};

/** Splits one point of a profile into its coordinates and its "!" and "*" suffix. */
export function parseProfilePoint(token: string): { x: number; y: number; suffix: string } {
  const coordinates = token.replace(/[!*]/g, "");
  const { x, y } = parsePoint(coordinates);
  return { x, y, suffix: token.slice(coordinates.length) };
}

export function formatProfilePoint(x: number, y: number, suffix: string = ""): string {
  return `${x.toFixed(4)},${y.toFixed(4)}${suffix}`;
}

function formatPolarPoint(degrees: number, radius: number, suffix: string = ""): string {
  const radians = MathUtils.degToRad(degrees);
  return formatProfilePoint(radius * Math.cos(radians), radius * Math.sin(radians), suffix);
}

/** Palmately lobed profile, for `venation: "palmate"` without `aspectRatio`. */
export function createPalmateProfile(options: PalmateProfileOptions): string {
  const { lobeCount, spread, sinusDepth, outerLobeScale = 0.7, isPointed = false } = options;
  const pairCount = (lobeCount - 1) / 2;
  const step = spread / pairCount;
  const shoulderAngle = step * (isPointed ? 0.3 : 0.34);
  const shoulderScale = 1 - Math.min(sinusDepth, 0.6) * (isPointed ? 0.55 : 0.35);
  const getRadius = (index: number): number => MathUtils.lerp(1, outerLobeScale, (index / pairCount) ** 1.4);
  const points = [
    "0,0",
    formatPolarPoint(Math.min(spread + step * 0.55, 168), outerLobeScale * (1 - sinusDepth) * 0.7),
  ];
  for (let index = pairCount; index > 0; index--) {
    points.push(
      formatPolarPoint(index * step + shoulderAngle, getRadius(index) * shoulderScale),
      formatPolarPoint(index * step, getRadius(index), isPointed ? "*!" : "*"),
      formatPolarPoint(index * step - shoulderAngle, getRadius(index) * shoulderScale),
      formatPolarPoint((index - 0.5) * step, getRadius(index - 0.5) * (1 - sinusDepth), "!"),
    );
  }
  return [...points, formatPolarPoint(shoulderAngle, shoulderScale), "1,0"].join(" ");
}

/** Pinnately lobed profile, for `venation: "pinnate"` without `aspectRatio`. */
export function createPinnatifidProfile(options: PinnatifidProfileOptions): string {
  const { pairCount, sinusDepth, halfWidths, sweep, terminalLength = 0.25 } = options;
  const step = (1 - terminalLength) / pairCount;
  const formatSheared = (x: number, y: number, suffix?: string): string => formatProfilePoint(x + y * sweep, y, suffix);
  const points = ["0,0.012"];
  for (let index = 0; index < pairCount; index++) {
    const halfWidth = interpolateValues(halfWidths, index / Math.max(pairCount - 1, 1));
    const shoulderWidth = halfWidth * (1 - sinusDepth * 0.5);
    points.push(
      formatSheared((index + 0.16) * step, shoulderWidth),
      formatSheared((index + 0.55) * step, halfWidth, "*!"),
      formatSheared((index + 0.88) * step, shoulderWidth),
      formatSheared((index + 1) * step, halfWidth * (1 - sinusDepth), "!"),
    );
  }
  const terminalWidth = Math.min(halfWidths[halfWidths.length - 1], terminalLength * 0.5);
  return [...points, formatSheared(1 - terminalLength * 0.62, terminalWidth * (sweep > 0 ? 0.5 : 1)), "1,0"].join(" ");
}
