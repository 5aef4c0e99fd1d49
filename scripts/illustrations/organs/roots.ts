import type { Vector3 } from "three";
import { offsetPoint } from "../geometry/frame";
import { sampleRange } from "../geometry/interpolation";
import { sampleNoise } from "../geometry/noise";
import { createRandom, sampleNoiseOffset } from "../geometry/random";
import type { ColorRamp } from "../rendering/color";
import type { Scene } from "../rendering/scene";
import { IVORY_RAMP } from "./palette";
import { addStem } from "./stem";

type RootOptions = {
  origin: Vector3;
  count: number;
  length: number;
  /** Half-width of the area from which the roots emerge. */
  spread: number;
  radius?: number;
  ramp?: ColorRamp;
};

const SEGMENT_COUNT = 7;
const RADIUS_SCALES = [1, 0.85, 0.6, 0.18];
const ROOT_OUTLINE = { color: "#4d3c27", width: 0.85 };

function createRootPath({ origin, length, spread }: RootOptions, lateral: number): Vector3[] {
  const getRandom = createRandom(origin, lateral * length);
  const noiseOffset = sampleNoiseOffset(getRandom);
  const step = (length * getRandom(0.55, 1.1) * (1 + 0.5 * Math.abs(lateral))) / SEGMENT_COUNT;
  const depthStep = step * getRandom(-0.3, 0.3);
  const path = [offsetPoint(origin, lateral * spread, getRandom(-4, 4), getRandom(-8, 8))];
  for (let index = 0; index < SEGMENT_COUNT; index++) {
    const angle = lateral * (1.3 - index * 0.08) + 0.55 * sampleNoise(index / 3, noiseOffset);
    path.push(offsetPoint(path[index], Math.sin(angle) * step, Math.cos(angle) * step, depthStep));
  }
  return path;
}

/** Adds a downward fan of fibrous roots. */
export function addRoots(scene: Scene, options: RootOptions): void {
  const { count, radius = 2.8, ramp = IVORY_RAMP } = options;
  const radii = RADIUS_SCALES.map((scale) => scale * radius);
  for (const path of sampleRange(count - 1, (t) => createRootPath(options, 2 * t - 1))) {
    addStem(scene, { path, radii, ramp, outline: ROOT_OUTLINE, shadowStrength: 0.4 });
  }
}
