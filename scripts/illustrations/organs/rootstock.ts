import type { Color, Vector3 } from "three";
import { offsetPoint } from "../geometry/frame";
import { computeSmoothstep, interpolateValues } from "../geometry/interpolation";
import { sampleNoise } from "../geometry/noise";
import { quantizeTone } from "../rendering/lighting";
import { type Fragment, type Scene, type Surface, addSurface } from "../rendering/scene";
import { addEdgeOutlines, addRingOutline } from "./markings";
import { BROWN_OUTLINE, BROWN_RAMP, IVORY_RAMP, YELLOW_RAMP } from "./palette";

type RootstockOptions = {
  /** Center of the upper end. */
  origin: Vector3;
  length: number;
  /** Evenly spaced from the upper end to the lower end. */
  halfWidths: number[];
  chamberCount: number;
};

const CHAMBER_START = 0.14;
const CHAMBER_END = 0.86;
const CHAMBER_WIDTH_RATIO = 0.62;
const RIND_START = 0.92;

/** Returns the superellipse distance from the nearest chamber's center (1 on its wall) and the vertical offset. */
function locateChamber({ u, v }: Fragment, chamberCount: number): { distance: number; vertical: number } {
  const lateral = 2 * v - 1;
  const t =
    (u - CHAMBER_START) / (CHAMBER_END - CHAMBER_START) + 0.05 * lateral ** 2 + 0.014 * sampleNoise(v * 4, u * 7);
  if (t < 0 || t > 1) return { distance: Infinity, vertical: 0 };
  const position = chamberCount * t * (0.7 + 0.3 * t);
  const vertical = ((position % 1) - 0.5) / 0.36;
  const width = CHAMBER_WIDTH_RATIO + 0.06 * sampleNoise(Math.floor(position) * 1.7, Math.sign(lateral));
  return { distance: Math.cbrt(Math.abs(vertical) ** 3 + Math.abs(lateral / width) ** 6), vertical };
}

function computeColor(fragment: Fragment, chamberCount: number): Color {
  const { u, v, x, y } = fragment;
  const lateral = Math.abs(2 * v - 1);
  const texture = 0.06 * sampleNoise(u * 6, v * 50);
  if (lateral > RIND_START) return BROWN_RAMP(0.25 + 0.25 * v + texture);
  const { distance, vertical } = locateChamber(fragment, chamberCount);
  const cavity = BROWN_RAMP(0.5 - 0.34 * vertical + 0.3 * computeSmoothstep(0.8, 1, distance) + texture);
  const flesh = IVORY_RAMP(quantizeTone(fragment, 0.16 + 0.2 * lateral ** 3 + texture));
  const sapWeight = computeSmoothstep(-0.2, 0.8, sampleNoise(x / 20, y / 34)) * lateral;
  return flesh.lerp(YELLOW_RAMP(0.35), 0.8 * sapWeight).lerp(cavity, computeSmoothstep(1.08, 0.94, distance));
}

/** Adds the longitudinal cut face of a rootstock with transverse air chambers. u runs downwards and v rightwards. */
export function addChamberedRootstock(scene: Scene, options: RootstockOptions): Surface {
  const { origin, length, halfWidths, chamberCount } = options;
  const surface = addSurface(scene, {
    uCount: 160,
    vCount: 16,
    getPoint(u, v) {
      const halfWidth = interpolateValues(halfWidths, u) * (1 + 0.035 * sampleNoise(u * 11, v * 2));
      return offsetPoint(origin, (2 * v - 1) * halfWidth * (0.01 + Math.sin(u * Math.PI)) ** 0.45, u * length);
    },
    shadeFragment: (fragment) => ({ color: computeColor(fragment, chamberCount), tone: 0 }),
  });
  addEdgeOutlines(scene, surface, BROWN_OUTLINE);
  for (const u of [0, 1]) addRingOutline(scene, surface, u, BROWN_OUTLINE);
  return surface;
}
