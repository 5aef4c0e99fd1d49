import { createDirection, movePoint } from "../geometry/frame";
import { interpolateValues } from "../geometry/interpolation";
import type { Scene } from "../rendering/scene";
import { type Attachment, getTipAttachment } from "./attachment";
import { addRaceme } from "./inflorescence";
import { arrangeAlongStem } from "./shoot";
import { addStem } from "./stem";

const BRANCH_RATIOS = [0.42, 0.3, 0.1];

/** Adds a conical panicle with opposite branches, and returns the tips of its pedicels. */
export function addPanicle(scene: Scene, { origin, axis }: Attachment, length: number): Attachment[] {
  const tip = movePoint(movePoint(origin, axis, length * 0.8), createDirection(0), length * 0.2);
  const rachis = addStem(scene, { path: [origin, movePoint(origin, axis, length / 2), tip], radii: [4.5, 2] });
  const nodes = arrangeAlongStem(rachis, {
    arrangement: "decussate",
    nodeCount: 4,
    range: [0.22, 0.86],
    angles: [62, 52],
  });
  const tips = nodes.flatMap((node) => {
    const end = movePoint(node.origin, node.axis, length * interpolateValues(BRANCH_RATIOS, node.fraction));
    const branch = addStem(scene, { path: [node.origin, end], radii: [2.6, 1.8] });
    if (node.fraction === 1) return [getTipAttachment(branch)];
    const pedicels = {
      pedicelLengths: [length * 0.07],
      pedicelRadius: 1.6,
      angles: [70],
      nodeCount: node.fraction < 0.5 ? 4 : 2,
    };
    return [
      getTipAttachment(branch),
      ...addRaceme(scene, branch, { ...pedicels, arrangement: "spiral", range: [0.35, 0.85], rotation: 60 }),
    ];
  });
  return [...tips, getTipAttachment(rachis)];
}
