import {
  BROWN_OUTLINE,
  BROWN_RAMP,
  COOL_LEAF_RAMP,
  FINE_OUTLINE,
  GREEN_OUTLINE,
  LEAF_RAMP,
  STEM_RAMP,
  UNDERSIDE_RAMP,
  WHITE_RAMP,
} from "../palette";
import type { BladeStyle } from "./bladeStyle";
import { PROFILES } from "./profiles";

/** Leaf colors and texture without a shape: add `profile`, and `aspectRatio` for one of PROFILES. */
export const BASE_LEAF: Omit<BladeStyle, "profile"> = {
  venation: "pinnate",
  veinCount: 7,
  cellSize: 9,
  ramp: LEAF_RAMP,
  secondaryRamp: COOL_LEAF_RAMP,
  backRamp: UNDERSIDE_RAMP,
  outline: GREEN_OUTLINE,
  undulation: 0.15,
  toneOffset: 0.07,
};

export const WHITE_PETAL: BladeStyle = {
  profile: PROFILES.obovate,
  aspectRatio: 0.76,
  venation: "radial",
  veinCount: 3,
  veinOpacity: 0,
  veinStrokeOpacity: 0.18,
  hatchOpacity: 0.16,
  ramp: WHITE_RAMP,
  outline: { color: "#414a38", width: 1 },
  fold: 0,
  arch: -0.2,
  undulation: 0.2,
  relief: 0.2,
  shadowStrength: 0.5,
  toneOffset: -0.09,
};

export const GREEN_SEPAL: BladeStyle = {
  profile: PROFILES.lanceolate,
  aspectRatio: 0.46,
  venation: "parallel",
  veinCount: 1,
  veinOpacity: 0.1,
  veinStrokeOpacity: 0.35,
  ramp: STEM_RAMP,
  outline: { ...FINE_OUTLINE, width: 0.9 },
  relief: 0.2,
  shadowStrength: 0.5,
  toneOffset: -0.06,
};

export const DRY_SEPAL: BladeStyle = {
  ...GREEN_SEPAL,
  aspectRatio: 0.36,
  veinOpacity: 0,
  hatchOpacity: 0.2,
  ramp: BROWN_RAMP,
  outline: { ...BROWN_OUTLINE, width: 0.9 },
  undulation: 0.3,
  toneOffset: -0.15,
};
