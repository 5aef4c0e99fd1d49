import type { Curve } from "../geometry/curve";
import { createDirection, movePoint, offsetPoint } from "../geometry/frame";
import { interpolateValues } from "../geometry/interpolation";
import { createRandom } from "../geometry/random";
import type { ColorRamp } from "../rendering/color";
import type { Scene, StrokeStyle } from "../rendering/scene";
import { type OrderedAttachment, tiltTowardsViewer } from "./attachment";
import { type FloretOptions, addFloret } from "./floret";
import { addOvoid } from "./fruit";
import { arrangeAlongStem } from "./shoot";

export type ClusteredSpikeStyle = {
  /** Distance in pixels between adjacent clusters. */
  spacing: number;
  /** Axis fraction of the first cluster. */
  startFraction: number;
  clusterSize: number;
  /** From the first cluster to the last. */
  budRadii: number[];
  ramp: ColorRamp;
  /** Each cluster below spike fraction `extent` has one open flower. */
  floret?: Pick<FloretOptions, "petalCount" | "centerRamp"> & { extent: number };
};

const BUD_OUTLINE: StrokeStyle = { color: "#2f3d1c", width: 0.65 };
const FLORET_RADIUS_RATIO = 1.5;
/** Compensates for the light tones of `addFloret`, which suit white petals. */
const FLORET_TONE_OFFSET = 0.2;

/** Adds stalkless clusters of tiny petalless flowers along `axis`: an interrupted spike or a panicle branch. */
export function addSpikeClusters(scene: Scene, axis: Curve, style: ClusteredSpikeStyle): OrderedAttachment[] {
  const { startFraction, ramp, floret } = style;
  const nodeCount = Math.ceil((axis.length * (1 - startFraction)) / style.spacing) + 1;
  const nodes = arrangeAlongStem(axis, { arrangement: "alternate", nodeCount, range: [startFraction, 1] });
  const bud = { ramp, outline: BUD_OUTLINE, toneOffset: -0.12, shadowStrength: 0.45 };
  for (const node of nodes) {
    const getRandom = createRandom(node.origin);
    const radius = interpolateValues(style.budRadii, node.fraction);
    const origin = offsetPoint(movePoint(node.origin, node.axis, radius), 0, 0, radius / 2);
    const phase = getRandom(0, 360);
    for (let index = 0; index < style.clusterSize; index++) {
      const direction = createDirection(phase + (360 * index) / style.clusterSize, getRandom(-0.7, 0.7));
      addOvoid(scene, { ...bud, center: movePoint(origin, direction, radius), radius: radius * getRandom(0.75, 1.1) });
    }
    if (!floret || node.fraction > floret.extent) continue;
    const attachment = tiltTowardsViewer({ axis: node.axis, origin: offsetPoint(origin, 0, 0, 2 * radius) }, 2);
    addFloret(scene, {
      ...floret,
      ...attachment,
      ramp: (tone) => ramp(tone + FLORET_TONE_OFFSET),
      outline: BUD_OUTLINE,
      radius: radius * FLORET_RADIUS_RATIO,
    });
  }
  return nodes;
}
