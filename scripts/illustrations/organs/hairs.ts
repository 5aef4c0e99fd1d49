import type { Vector3 } from "three";
import { createCurve } from "../geometry/curve";
import { movePoint } from "../geometry/frame";
import { sampleRange } from "../geometry/interpolation";
import { type RandomSampler, createRandom, jitterVector } from "../geometry/random";
import type { Scene, StrokeStyle, Surface } from "../rendering/scene";
import type { Blade } from "./blade/blade";
import { type Stem, type StemOptions, addStem } from "./stem";

type HairOptions = Partial<StrokeStyle> & {
  count: number;
  length: number;
  /** Slant towards the organ's tip; negative values slant towards its base. */
  slant?: number;
  /** Random waviness as a fraction of `length`, for wool; omitted for straight hairs. */
  curl?: number;
};

/** `density` is in hairs per pixel of stem length. */
type HairLayer = Omit<HairOptions, "count"> & { density: number };

const HAIR_STYLE: StrokeStyle = { color: "#54452f", width: 0.55, opacity: 0.65 };
const DERIVATIVE_STEP = 0.002;
const CURL_SEGMENT_COUNT = 10;
/** Marginal hairs point away from a lower point of the midrib, which slants them towards the tip. */
const FRINGE_ORIGIN_SCALE = 0.92;

function createCurledPath(base: Vector3, tip: Vector3, amplitude: number, getRandom: RandomSampler): Vector3[] {
  const controlPoints = [1 / 3, 2 / 3, 1].map((t) => jitterVector(base.clone().lerp(tip, t), amplitude, getRandom));
  return sampleRange(CURL_SEGMENT_COUNT, createCurve([base, ...controlPoints]).getPoint);
}

/** Scatters hairs or bristles over a stem, blade, berry or surface of revolution. */
export function addHairs(scene: Scene, { surface }: { surface: Surface }, options: HairOptions): void {
  const { count, length, slant = 0, curl, ...style } = options;
  const getRandom = createRandom(surface.getPoint(0.5, 0.5), count, length);
  for (let index = 0; index < count; index++) {
    const u = getRandom(0, 1 - DERIVATIVE_STEP);
    const v = getRandom();
    if (surface.containsPoint?.(u, v) === false) continue;
    const base = surface.getPoint(u, v);
    const tangent = surface
      .getPoint(u + DERIVATIVE_STEP, v)
      .sub(base)
      .normalize();
    const normal = tangent
      .clone()
      .cross(surface.getPoint(u, v + DERIVATIVE_STEP).sub(base))
      .normalize();
    const tip = movePoint(base, normal, length * getRandom(0.5, 1.2));
    tip.addScaledVector(tangent, length * (slant + getRandom(-0.4, 0.4)));
    const points = curl ? createCurledPath(base, tip, curl * length, getRandom) : [base, tip];
    scene.strokes.push({ ...HAIR_STYLE, ...style, kind: "line", points });
  }
}

export function addHairyStem(scene: Scene, options: StemOptions, layers: HairLayer[]): Stem {
  const stem = addStem(scene, options);
  for (const { density, ...layer } of layers) {
    addHairs(scene, stem, { ...layer, count: Math.round(stem.length * density) });
  }
  return stem;
}

/** Adds a fringe of hairs that project from the edge of `blade`. */
export function addMarginHairs(scene: Scene, blade: Blade, options: Omit<HairOptions, "slant" | "curl">): void {
  const { count, length, ...style } = options;
  const getRandom = createRandom(blade.getPoint(1), count);
  for (let index = 0; index < count; index++) {
    const t = getRandom();
    const base = blade.getMarginPoint(t, index % 2 ? 1 : -1);
    const midribPoint = blade.getPoint(FRINGE_ORIGIN_SCALE * t);
    const outward = jitterVector(base.clone().sub(midribPoint).normalize(), 0.4, getRandom);
    const points = [base, movePoint(base, outward, length * getRandom(0.5, 1.2))];
    scene.strokes.push({ ...HAIR_STYLE, ...style, kind: "line", points });
  }
}
