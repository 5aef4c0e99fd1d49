import type { PathInput } from "../geometry/curve";
import { movePoint, offsetPoint, transformPoint } from "../geometry/frame";
import { sampleRange } from "../geometry/interpolation";
import type { Scene } from "../rendering/scene";
import type { Attachment } from "./attachment";
import { addBlade } from "./blade/blade";
import { GREEN_SEPAL } from "./blade/presets";
import { PROFILES } from "./blade/profiles";
import { addOvoid } from "./fruit";
import { BROWN_RAMP, FINE_OUTLINE, UNDERSIDE_RAMP } from "./palette";
import { type StemOptions, type StemStyle, addStem } from "./stem";

const SEED_COUNT = 22;
const SEED_SPACING = 0.037;

/** Adds the slender pod of a crucifer, which curves upwards by `rise` times its `length`. */
export function addSilique(
  scene: Scene,
  options: Omit<StemOptions, "path"> & Attachment & { length: number; rise: number },
): void {
  const { origin, axis, length, rise, ...style } = options;
  const path = sampleRange(3, (t) => offsetPoint(movePoint(origin, axis, t * length), 0, -rise * length * t ** 1.5));
  addStem(scene, { ...style, path, outline: FINE_OUTLINE });
}

/** Adds an opened pod with its two rows of seeds. */
export function addOpenSilique(scene: Scene, midrib: PathInput, stalk: StemStyle): void {
  const valve = addBlade(scene, {
    ...GREEN_SEPAL,
    midrib,
    profile: PROFILES.linear,
    aspectRatio: 0.19,
    ramp: UNDERSIDE_RAMP,
    fold: 0,
    arch: 0,
    marginColor: "#5e8440",
    marginOpacity: 0.9,
  });
  addStem(scene, { ...stalk, path: [valve.getPoint(0.01), valve.getPoint(-0.16)], radii: [4.5, 3] });
  addStem(scene, { ...stalk, path: [valve.getPoint(0.99), valve.getPoint(1.06)], radii: [3, 2] });
  for (let index = 0; index < SEED_COUNT; index++) {
    const t = 0.1 + index * SEED_SPACING;
    const center = transformPoint(valve.getPoint(t), valve.getFrame(t), 0, index % 2 ? 7 : -7, 3);
    addOvoid(scene, { center, radius: 5.2, ramp: BROWN_RAMP, outline: FINE_OUTLINE });
  }
}
