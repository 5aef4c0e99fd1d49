import { Vector3 } from "three";
import type { PathInput } from "../geometry/curve";
import { createDirection, offsetPoint, rotateFrame, transformPoint } from "../geometry/frame";
import { sampleRange } from "../geometry/interpolation";
import { getTipAttachment, tiltTowardsViewer } from "../organs/attachment";
import type { BladeStyle } from "../organs/blade/bladeStyle";
import { BASE_LEAF, GREEN_SEPAL } from "../organs/blade/presets";
import { addPinnateLeaf } from "../organs/compoundLeaf";
import { addOvoid } from "../organs/fruit";
import { type UmbelStyle, addCompoundUmbel } from "../organs/inflorescence";
import * as palette from "../organs/palette";
import { addRoots } from "../organs/roots";
import { addChamberedRootstock } from "../organs/rootstock";
import { type Stem, type StemStyle, addStem } from "../organs/stem";
import { addLeafSheath, addSchizocarp, addUmbelFloret } from "../organs/umbellifer";
import { createRamp } from "../rendering/color";
import type { PlantIllustration, Scene } from "../rendering/scene";

const STEM: StemStyle = { outline: palette.GREEN_OUTLINE, grooveCount: 10, hatchOpacity: 0.3 };
const SHEATH_RAMP = createRamp("#f0dcd0 #d0a0a0 #a46c7c #70445a #402434");
const SEGMENT: BladeStyle = {
  ...BASE_LEAF,
  profile: "0,0.1 0.15,0.62 0.4,1 0.72,0.66 1,0",
  aspectRatio: 0.16,
  margin: { type: "serrate", count: 11, depth: 0.03 },
  veinCount: 7,
  cellSize: undefined,
  ramp: palette.BRIGHT_LEAF_RAMP,
  outline: { ...palette.FINE_OUTLINE, width: 0.9 },
  veinStrokeOpacity: 0.3,
  relief: 0.3,
  toneOffset: 0.12,
};
const BRACTEOLES: UmbelStyle["bracts"] = {
  blade: { ...GREEN_SEPAL, aspectRatio: 0.1 },
  count: 6,
  length: 24,
  elevations: [0, -25],
};
const PINNAE = [
  { t: 0.36, lengthRatio: 0.27, pairCount: 2 },
  { t: 0.68, lengthRatio: 0.13, pairCount: 1 },
];
const ROOT_TIERS = [
  { y: 125, spread: 74 },
  { y: 175, spread: 66 },
  { y: 220, spread: 40 },
];
const SAP_DROPS = [
  { u: 0.42, v: 0.88, radius: 4 },
  { u: 0.66, v: 0.11, radius: 4.6 },
  { u: 0.74, v: 0.87, radius: 3.4 },
];
const SAP_DROP = { elongation: 1.5, ramp: palette.YELLOW_RAMP, gloss: 0.7, outline: { color: "#8a6414", width: 0.6 } };

function addCowbaneLeaf(scene: Scene, path: PathInput, radius: number, length: number): void {
  const leaflet = { blade: SEGMENT, length, twist: 24, droop: 0.1 };
  const division = { leaflet, angles: [42, 32], scales: [0.9] };
  const stalk = addPinnateLeaf(scene, {
    ...division,
    path,
    pairCount: 2,
    range: [0.86, 0.99],
    stalk: { ...STEM, grooveCount: 0, radii: [radius, radius * 0.65, 1.6] },
  });
  addLeafSheath(scene, stalk, radius * 14, { ...STEM, secondaryRamp: SHEATH_RAMP });
  for (const { t, lengthRatio, pairCount } of PINNAE) {
    const origin = stalk.getPoint(t);
    for (const sign of [-1, 1]) {
      const frame = rotateFrame(stalk.getFrame(t), sign * (40 + 18 * pairCount));
      const pinnaLength = stalk.length * lengthRatio;
      const pinnaPath = sampleRange(2, (u) =>
        transformPoint(origin, frame, u * pinnaLength, -sign * u * u * pinnaLength * 0.12, u * 12 * pairCount),
      );
      addPinnateLeaf(scene, {
        ...division,
        path: pinnaPath,
        pairCount,
        range: [0.48, 0.97],
        stalk: { radii: [radius * 0.45, 1.4] },
      });
    }
  }
}

function addFlowerHead(scene: Scene, peduncle: Stem, rayLength: number, rayCount: number): void {
  const levels: UmbelStyle[] = [
    { rayCount, rayLength, rayRadius: 1.5, spread: 66, flatness: 0.12 },
    { rayCount: 20, rayLength: 30, rayRadius: 0.55, spread: 78, bracts: BRACTEOLES },
  ];
  const tips = addCompoundUmbel(scene, { ...tiltTowardsViewer(getTipAttachment(peduncle), 0.08), levels });
  for (const tip of tips) addUmbelFloret(scene, tip, 9, 1.2);
}

/** Adds the rootstock in longitudinal section, with its air chambers and drops of sap. */
function addRootstock(scene: Scene, origin: Vector3): void {
  const section = addChamberedRootstock(scene, {
    origin,
    length: 255,
    halfWidths: [62, 70, 84, 82, 66],
    chamberCount: 8,
  });
  for (const { u, v, radius } of SAP_DROPS) {
    addOvoid(scene, { ...SAP_DROP, center: section.getPoint(u, v), radius });
  }
  for (const { y, spread } of ROOT_TIERS) {
    addRoots(scene, { origin: offsetPoint(origin, 0, y, -60), count: 10, length: 92, spread, radius: 4 });
  }
}

function composeScene(scene: Scene): void {
  const tint = { secondaryRamp: SHEATH_RAMP, secondaryWeights: [0.9, 0.25, 0, 0, 0] };
  const stem = addStem(scene, {
    ...STEM,
    ...tint,
    path: "570,890 570,820 584,690 560,520 505,285",
    radii: [38, 18, 14, 11, 8, 5],
    hasNodes: true,
  });
  const branch = addStem(scene, { ...STEM, path: [stem.getNode(2), "790,500,-20 915,295"], radii: [9, 6, 3.6] });
  addFlowerHead(scene, stem, 205, 22);
  addFlowerHead(scene, branch, 180, 17);
  addCowbaneLeaf(scene, [stem.getNode(1), "450,765,30 310,775,40 182,840,40"], 7, 142);
  addCowbaneLeaf(scene, [stem.getNode(2), "720,675,30 870,705,40 1008,775,40"], 7, 152);
  addCowbaneLeaf(scene, [stem.getNode(3), "380,475,-50 185,440,-110"], 4.5, 112);
  addRootstock(scene, new Vector3(570, 832, 60));
  addSchizocarp(scene, {
    origin: new Vector3(1060, 1120, 0),
    axis: createDirection(4),
    length: 96,
    profile: "0,0.03 0.1,0.36 0.48,0.55 0.86,0.39 1,0.1",
    ribs: { count: 10, depth: -0.08 },
    styleOffset: [20, 34],
  });
}

export default { composeScene, thumbnailRegion: { left: 430, top: 530, size: 580 } } satisfies PlantIllustration;
