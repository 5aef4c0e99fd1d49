import { movePoint, offsetPoint } from "../geometry/frame";
import { sampleRange } from "../geometry/interpolation";
import { type RandomSampler, createRandom, jitterVector } from "../geometry/random";
import type { Scene, StrokeStyle } from "../rendering/scene";
import { DRY_SEPAL } from "./blade/presets";
import { addWhorl } from "./flower";
import { BROWN_RAMP } from "./palette";
import { type NodeLayout, arrangeAlongStem } from "./shoot";
import { type Stem, type StemOptions, addStem } from "./stem";

type TaprootOptions = StemOptions & {
  lateralCount: number;
  lateralLength: number;
};

const WRINKLE_SPACING = 7;
const WRINKLE_STROKE: StrokeStyle = { color: "#3d2a18", width: 1.3, opacity: 0.6 };
const LATERAL_OUTLINE: StrokeStyle = { color: "#4d3c27", width: 0.75 };

function addWrinkles(scene: Scene, { surface, length }: Stem, getRandom: RandomSampler): void {
  for (let distance = 0; distance < length - WRINKLE_SPACING; distance += WRINKLE_SPACING) {
    const u = (distance + getRandom(0, WRINKLE_SPACING / 2)) / length;
    const start = getRandom(0.22, 0.6);
    const extent = getRandom(0.1, 0.3);
    const points = sampleRange(8, (t) =>
      surface.getPoint(u + (2 * Math.sin(t * Math.PI)) / length, start + t * extent),
    );
    scene.strokes.push({ ...WRINKLE_STROKE, kind: "line", surface, points });
  }
}

/** Dry leaf bases, which cover the join between the crown and the petioles. */
function addLeafRemnants(scene: Scene, root: Stem): void {
  const radius = root.getRadius(0);
  const axis = root.getFrame(0).forward.negate();
  const blade = { ...DRY_SEPAL, aspectRatio: 0.6, toneOffset: 0.05 };
  const origin = movePoint(root.getPoint(0), axis, -0.2 * radius);
  addWhorl(scene, {
    origin,
    axis,
    blade,
    count: 11,
    length: radius * 1.1,
    baseRadius: radius * 0.96,
    elevations: [84, 74],
    jitter: 12,
  });
}

/** Adds a wrinkled taproot with thin lateral roots; `path` starts at the crown. */
export function addTaproot(scene: Scene, { lateralCount, lateralLength, ...options }: TaprootOptions): Stem {
  const root = addStem(scene, { ramp: BROWN_RAMP, roughness: 0.1, hatchOpacity: 0.3, ...options });
  const getRandom = createRandom(root.getPoint(0));
  addWrinkles(scene, root, getRandom);
  addLeafRemnants(scene, root);
  const layout: NodeLayout = { arrangement: "alternate", nodeCount: lateralCount, range: [0.16, 0.66] };
  for (const { origin, axis, fraction } of arrangeAlongStem(root, layout)) {
    const length = lateralLength * getRandom(0.7, 1.1) * (1 - fraction / 2);
    const path = sampleRange(4, (t) => {
      const point = offsetPoint(movePoint(origin, axis, t * length), 0, 0.3 * length * t * t);
      return jitterVector(point, 0.07 * length * t, getRandom);
    });
    addStem(scene, { path, radii: [3.2, 1.8, 0.5], ramp: BROWN_RAMP, toneOffset: -0.15, outline: LATERAL_OUTLINE });
  }
  return root;
}
