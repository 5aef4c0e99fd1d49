import type { ColorRamp } from "../../rendering/color";
import type { StrokeStyle } from "../../rendering/scene";

export type MarginStyle = {
  /** Teeth that point at the nearest tip, symmetrical teeth, or rounded teeth. */
  type: "serrate" | "dentate" | "crenate";
  /** Teeth on each half of the blade. */
  count: number;
  /** Fraction of the midrib length. */
  depth: number;
  irregularity?: number;
};

/** Style of any flat organ: leaf, leaflet, petal, sepal, bract or needle. */
export type BladeStyle = {
  /**
   * Half outline from base to tip as "x,y" points. x is a fraction of the midrib, and negative values form basal
   * lobes. The suffix "!" makes a sharp corner; the suffix "*" marks a lobe tip, which receives a main vein.
   */
  profile: string;
  /** Full width at y = 1, divided by the midrib length. When omitted, y is in midrib lengths like x. */
  aspectRatio?: number;
  /** Omitted for an entire margin. */
  margin?: MarginStyle;
  /**
   * "net" is pinnate with loops between the side veins, and "bordered" is pinnate with one continuous vein inside the
   * whole margin. "palmate" needs lobe tips, and "radial" suits petals.
   */
  venation: "pinnate" | "net" | "bordered" | "palmate" | "parallel" | "radial";
  /** Secondary veins on each side of the midrib. */
  veinCount: number;
  /** Degrees between the midrib and the main vein of each pinnate lobe. */
  lobeVeinAngle?: number;
  veinColor?: string;
  /** Opacity of the `veinColor` fill. */
  veinOpacity?: number;
  /** Opacity of the dark line beside each vein. */
  veinStrokeOpacity?: number;
  midribWidth?: number;
  /** Size in pixels of the tertiary vein cells; omitted for none. */
  cellSize?: number;
  cellRelief?: number;
  cellVeinOpacity?: number;
  /** Width in pixels of the tertiary veins. */
  cellVeinWidth?: number;
  ramp: ColorRamp;
  /** Blended into `ramp` by noise. */
  secondaryRamp?: ColorRamp;
  backRamp?: ColorRamp;
  /** Replaces `ramp` at the base and fades out at midrib fraction `extent`. */
  baseTint?: { ramp: ColorRamp; extent: number };
  marginColor?: string;
  marginOpacity?: number;
  spots?: { count: number; radius: number; color: string };
  outline: StrokeStyle;
  /** V-shaped fold along the midrib. */
  fold?: number;
  /** Curvature of each half; negative values cup the blade. */
  arch?: number;
  undulation?: number;
  /** Depth of the veins' bump map. */
  relief?: number;
  gloss?: number;
  /** Positive values darken. */
  toneOffset?: number;
  hatchOpacity?: number;
  shadowStrength?: number;
};
