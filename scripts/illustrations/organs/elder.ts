import type { PathInput } from "../geometry/curve";
import { createRandom } from "../geometry/random";
import { createRamp } from "../rendering/color";
import type { Scene } from "../rendering/scene";
import type { BladeStyle } from "./blade/bladeStyle";
import { BASE_LEAF } from "./blade/presets";
import { addPinnateLeaf } from "./compoundLeaf";
import { addOvoid } from "./fruit";
import { BROWN_OUTLINE, GRAY_BARK_RAMP, GREEN_OUTLINE } from "./palette";
import { type Stem, type StemOptions, addStem } from "./stem";

const LEAFLET: BladeStyle = {
  ...BASE_LEAF,
  profile: "0,0 0.05,0.4 0.2,0.84 0.42,1 0.68,0.72 0.87,0.2 1,0",
  aspectRatio: 0.46,
  margin: { type: "serrate", count: 28, depth: 0.016 },
  ramp: createRamp("#e8ecb8 #a9be6e #6c9046 #3e6234 #1e3620"),
};
const LENTICEL = {
  ramp: createRamp("#f4e6c8 #dcc49c #b4966c #7c6244 #483624"),
  outline: { ...BROWN_OUTLINE, width: 0.7 },
  elongation: 1.6,
  shadowStrength: 0.4,
};
const LENTICEL_SPACING = 5;

/** Adds a pinnate leaf of Sambucus nigra. */
export function addElderLeaf(scene: Scene, path: PathInput, leafletLength: number, pairCount: number): void {
  addPinnateLeaf(scene, {
    path,
    pairCount,
    stalk: { radii: [5.5, 4, 2.4], baseFlare: 0.6, outline: GREEN_OUTLINE },
    leaflet: { blade: LEAFLET, length: leafletLength, petioleRatio: 0.05 },
    range: [pairCount > 2 ? 0.32 : 0.46, 0.88],
    angles: [62, 48],
    scales: [0.86, 0.96],
  });
}

/** Adds a cut woody twig with raised lenticels. */
export function addElderTwig(scene: Scene, options: StemOptions): Stem {
  const twig = addStem(scene, { ramp: GRAY_BARK_RAMP, grooveCount: 9, roughness: 0.06, cutBase: "solid", ...options });
  const getRandom = createRandom(twig.getPoint(0));
  for (let distance = 12; distance < twig.length - 8; distance += LENTICEL_SPACING) {
    const t = distance / twig.length;
    const center = twig.surface.getPoint(t, getRandom(0.22, 0.78));
    const radius = Math.sqrt(twig.getRadius(t)) * getRandom(0.45, 0.8);
    addOvoid(scene, { ...LENTICEL, center, radius, axis: twig.getFrame(t).forward });
  }
  return twig;
}
