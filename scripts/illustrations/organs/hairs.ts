import { movePoint } from "../geometry/frame";
import { createRandom } from "../geometry/random";
import type { Scene, StrokeStyle, Surface } from "../rendering/scene";

export interface HairOptions extends Partial<StrokeStyle> {
  count: number;
  length: number;
  /** Slant towards the organ's tip; negative values slant towards its base. */
  slant?: number;
}

const HAIR_STYLE: StrokeStyle = { color: "#54452f", width: 0.55, opacity: 0.65 };
const DERIVATIVE_STEP = 0.002;

/** Scatters hairs or bristles over a stem, blade, berry or surface of revolution. */
export function addHairs(scene: Scene, { surface }: { surface: Surface }, options: HairOptions): void {
  const { count, length, slant = 0, ...style } = options;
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
    scene.strokes.push({ ...HAIR_STYLE, ...style, kind: "line", points: [base, tip] });
  }
}
