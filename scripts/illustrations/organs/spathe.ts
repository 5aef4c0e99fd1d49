import type { Vector3 } from "three";
import { offsetPoint } from "../geometry/frame";
import { computeSmoothstep, interpolateValues } from "../geometry/interpolation";
import { sampleNoise } from "../geometry/noise";
import { createRamp, parseColor } from "../rendering/color";
import { type LightingWeights, computeLighting, quantizeTone } from "../rendering/lighting";
import { type Fragment, type Scene, type ShadedFragment, addSurface } from "../rendering/scene";
import { addEdgeOutlines, addLongitudinalStrokes } from "./markings";
import { BROWN_OUTLINE, GREEN_OUTLINE } from "./palette";

const INNER_RAMP = createRamp("#fbfae4 #e9ecbe #c8d392 #96a868 #5e7044");
const OUTER_RAMP = createRamp("#f0f2c6 #c8d88c #98b45e #628440 #3a5429");
const MARGIN_COLOR = parseColor("#7a3a54");
const LIGHTING: LightingWeights = { base: 0.1, shade: 0.52, shadow: 0.3 };
const VEIN_STROKE = { color: "#45562a", opacity: 0.45 };

/** Cross-sections from base to tip: arc radius in pixels, arc half-angle in radians, and forward offset. */
const RADII = [10, 39, 38, 23, 44, 80, 102, 108, 100, 80, 51, 22, 0.5];
const HALF_ANGLES = [3.5, 3.5, 3.5, 3.45, 2.6, 2, 1.7, 1.55, 1.5, 1.45, 1.45, 1.45, 1.4];
const AXIS_OFFSETS = [0, 0, 0, 0, 6, 20, 30, 34, 36, 36, 38, 48, 78];

function computeSpathePoint(origin: Vector3, height: number, u: number, v: number): Vector3 {
  const lateral = 2 * v - 1;
  const yaw = 0.42 + 0.5 * u ** 3;
  const angle = lateral * interpolateValues(HALF_ANGLES, u);
  const marginWave = 0.06 * lateral ** 4 * sampleNoise(u * 9, lateral) * computeSmoothstep(0.25, 0.4, u);
  const radius = interpolateValues(RADII, u) * (1 + 0.05 * lateral + marginWave + 0.009 * sampleNoise(u * 2, v * 13));
  const x = radius * Math.sin(angle);
  const z = interpolateValues(AXIS_OFFSETS, u) - radius * Math.cos(angle);
  const bend = 16 * u ** 8 - 22 * Math.sin(u * 2.6);
  return offsetPoint(
    origin,
    x * Math.cos(yaw) + z * Math.sin(yaw) + bend,
    -u * height,
    z * Math.cos(yaw) - x * Math.sin(yaw),
  );
}

function shadeSpathe(fragment: Fragment): ShadedFragment {
  const { u, v, isBackFace } = fragment;
  const throatShade = isBackFace ? 0 : 0.4 * computeSmoothstep(0.52, 0.26, u);
  const lighting = computeLighting(fragment, LIGHTING);
  const tone = quantizeTone(fragment, lighting + throatShade + 0.05 * sampleNoise(u * 4, v * 45));
  const lateral = Math.abs(2 * v - 1) + 0.07 * sampleNoise(u * 9, v * 30) + 0.4 * computeSmoothstep(0.85, 1, u);
  const marginWeight = computeSmoothstep(0.72, 1.04, lateral) * computeSmoothstep(0.15, 0.34, u);
  return { color: (isBackFace ? OUTER_RAMP : INNER_RAMP)(tone).lerp(MARGIN_COLOR, 0.7 * marginWeight), tone };
}

/** Adds an upright arum spathe: closed around the floral chamber and open above it. */
export function addSpathe(scene: Scene, origin: Vector3, height: number): void {
  const surface = addSurface(scene, {
    uCount: 200,
    vCount: 120,
    getPoint: (u, v) => computeSpathePoint(origin, height, u, v),
    shadeFragment: shadeSpathe,
    outline: GREEN_OUTLINE,
  });
  addEdgeOutlines(scene, surface, BROWN_OUTLINE);
  addLongitudinalStrokes(scene, surface, 18, { ...VEIN_STROKE, kind: "line", width: 1 });
  addLongitudinalStrokes(scene, surface, 90, { ...VEIN_STROKE, kind: "hatch", width: 0.55, minimumTone: 0.36 });
}
