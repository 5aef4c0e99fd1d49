import { MathUtils } from "three";
import { createCurve, parsePath } from "../../geometry/curve";
import { transformPoint } from "../../geometry/frame";
import { sampleRange } from "../../geometry/interpolation";
import { formatProfilePoint, parseProfilePoint } from "./profiles";

type ToothedProfileOptions = {
  /** Untoothed half outline as "x,y" points in midrib lengths. */
  outline: string;
  toothCount: number;
  /** Outline fractions between which the teeth lie. */
  range: [number, number];
  /** One tooth in profile syntax: x is a fraction of the tooth spacing, and y is its height in midrib lengths. */
  tooth: string;
  /** Number of basal teeth that receive no side vein. */
  veinlessCount?: number;
};

/** `createCurve` samples in pixels, so the unit outline is enlarged by this factor. */
const CURVE_SCALE = 600;
const BASE_SEGMENT_COUNT = 5;

/** Profile whose side veins each end in a tooth (craspedodromous), for `venation: "pinnate"` without `aspectRatio`. */
export function createToothedProfile(options: ToothedProfileOptions): string {
  const { outline, toothCount, range, tooth, veinlessCount = 0 } = options;
  const curve = createCurve(parsePath(outline).map((point) => point.multiplyScalar(CURVE_SCALE)));
  const formatMarginPoint = (t: number, height: number): string => {
    const point = transformPoint(curve.getPoint(t).divideScalar(CURVE_SCALE), curve.getFrame(t), 0, height, 0);
    return formatProfilePoint(point.x, point.y);
  };
  const base = sampleRange(BASE_SEGMENT_COUNT, (fraction) => formatMarginPoint(fraction * range[0], 0));
  const teeth = sampleRange(toothCount - 1, (_, index) =>
    (index < veinlessCount ? tooth.replace("*", "") : tooth).split(" ").map((token) => {
      const { x, y, suffix } = parseProfilePoint(token);
      return formatMarginPoint(MathUtils.lerp(...range, (index + x) / toothCount), y) + suffix;
    }),
  );
  return [...base, ...teeth.flat(), "1,0"].join(" ");
}
