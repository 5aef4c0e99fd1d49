import type { Vector3 } from "three";
import { FULL_TURN, getRadialVector, movePoint } from "../geometry/frame";
import { computeSmoothstep } from "../geometry/interpolation";
import { createRandom } from "../geometry/random";
import { createRamp } from "../rendering/color";
import { type LightingWeights, computeLighting } from "../rendering/lighting";
import { type Scene, addSurface } from "../rendering/scene";
import { BROWN_OUTLINE } from "./palette";
import type { Stem } from "./stem";

type PrickleOptions = {
  count: number;
  length: number;
  /** From 0 (straight) to 1 (hooked towards the base of the stem). */
  curvature: number;
};

const PRICKLE_RAMP = createRamp("#f6e6b8 #dfb77e #b9784f #7c402e");
const THICKNESS_RATIO = 0.36;
const LIGHTING: LightingWeights = { base: 0.15, shade: 0.6, shadow: 0.3 };

function addPrickle(
  scene: Scene,
  stem: Stem,
  t: number,
  outward: Vector3,
  { length, curvature }: PrickleOptions,
): void {
  const { forward } = stem.getFrame(t);
  const across = forward.clone().cross(outward);
  const base = movePoint(stem.getPoint(t), outward, stem.getRadius(t) * 0.8);
  addSurface(scene, {
    uCount: 12,
    vCount: 12,
    getPoint(u, v) {
      const width = length * (0.33 * (1 - u) ** 5 + 0.23 * (1 - u)) + 0.03;
      const angle = v * FULL_TURN + 1;
      const lengthwise = width * Math.cos(angle);
      const height = length * (u * 1.1 - 0.36 * curvature * u ** 3) + lengthwise * u * curvature * 1.3;
      return movePoint(base, outward, height)
        .addScaledVector(forward, lengthwise - curvature * length * u ** 2.4)
        .addScaledVector(across, width * THICKNESS_RATIO * Math.sin(angle));
    },
    shadeFragment(fragment) {
      const tone = computeLighting(fragment, LIGHTING);
      return {
        color: stem.getColor(tone, t).lerp(PRICKLE_RAMP(tone), computeSmoothstep(0.05, 0.65, fragment.u)),
        tone,
      };
    },
    outline: { ...BROWN_OUTLINE, width: length > 16 ? 1.05 : 0.7 },
    shadowStrength: 0.4,
  });
}

/** Scatters laterally compressed, broad-based prickles along `stem`. */
export function addPrickles(scene: Scene, stem: Stem, options: PrickleOptions): void {
  const getRandom = createRandom(stem.getPoint(0.5), options.count);
  for (let index = 0; index < options.count; index++) {
    const t = 0.04 + (0.92 * (index + getRandom())) / options.count;
    const azimuth = (index % 2 ? 1 : -1) * getRandom(1.5, index % 3 ? 2 : 2.8);
    const length = options.length * getRandom(0.6, 1.18) * Math.sqrt(stem.getRadius(t) / stem.getRadius(0.25));
    addPrickle(scene, stem, t, getRadialVector(stem.getFrame(t), azimuth), { ...options, length });
  }
}
