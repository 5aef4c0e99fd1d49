import { computeSmoothstep } from "../geometry/interpolation";
import { createRandom } from "../geometry/random";
import { parseColor } from "../rendering/color";
import type { Scene } from "../rendering/scene";
import { type RevolvedOptions, addRevolvedSurface } from "./revolvedSurface";

const SPOT_COLOR = parseColor("#6c1844");
const HALO_COLOR = parseColor("#fff8f2");
const THROAT_SHADE = 0.8;
const SPOT_COUNT = 26;
const SPOT_RADIUS_RATIO = 0.0115;
/** Successive multiples of this value, modulo 1, are evenly distributed. */
const GOLDEN_FRACTION = (Math.sqrt(5) - 1) / 2;

/** Adds a tubular corolla with dark, white-ringed spots inside its lower lip. */
export function addSpottedCorolla(scene: Scene, options: RevolvedOptions): void {
  const { surface } = addRevolvedSurface(scene, options);
  const getRandom = createRandom(options.origin);
  const spots = Array.from({ length: SPOT_COUNT }, (_, index) => ({
    center: surface.getPoint(0.66 + (0.3 * index) / SPOT_COUNT, (0.87 + 0.26 * ((index * GOLDEN_FRACTION) % 1)) % 1),
    radius: options.length * SPOT_RADIUS_RATIO * getRandom(0.65, 1.25),
  }));
  const shadeUnspotted = surface.shadeFragment;
  surface.shadeFragment = (fragment) => {
    const shaded = shadeUnspotted(fragment);
    if (!fragment.isBackFace) return shaded;
    const { x, y } = surface.getPoint(fragment.u, fragment.v);
    const distance = Math.min(...spots.map(({ center, radius }) => Math.hypot(x - center.x, y - center.y) / radius));
    shaded.color.lerp(HALO_COLOR, 0.85 * computeSmoothstep(2.6, 1.7, distance));
    shaded.color.lerp(SPOT_COLOR, computeSmoothstep(1.15, 0.85, distance));
    shaded.color.lerp(SPOT_COLOR, THROAT_SHADE * computeSmoothstep(0.86, 0.6, fragment.u));
    return shaded;
  };
}
