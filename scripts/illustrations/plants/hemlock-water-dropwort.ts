import { Vector3 } from "three";
import type { PathInput } from "../geometry/curve";
import { createDirection } from "../geometry/frame";
import { createRandom } from "../geometry/random";
import { getTipAttachment, tiltTowardsViewer } from "../organs/attachment";
import type { BladeStyle } from "../organs/blade/bladeStyle";
import { BASE_LEAF, GREEN_SEPAL } from "../organs/blade/presets";
import { addDividedLeaf } from "../organs/compoundLeaf";
import { addAntherRing, addFloret } from "../organs/floret";
import { type UmbelStyle, addUmbel } from "../organs/inflorescence";
import * as palette from "../organs/palette";
import { type Stem, type StemStyle, addStem } from "../organs/stem";
import { addTuberCluster } from "../organs/tuberCluster";
import { PALE_FLORET_OUTLINE, addLeafSheath, addSchizocarp } from "../organs/umbellifer";
import { createRamp } from "../rendering/color";
import type { PlantIllustration, Scene } from "../rendering/scene";

const STEM: StemStyle = { outline: palette.GREEN_OUTLINE, ridgeCount: 8, grooveCount: 16, hatchOpacity: 0.3 };
const SHEATH: StemStyle = {
  ...STEM,
  secondaryRamp: palette.IVORY_RAMP,
  secondaryWeights: [0.7, 0.55, 0],
  toneOffset: -0.08,
};
const SEGMENT: BladeStyle = {
  ...BASE_LEAF,
  profile:
    "0,0.012 0.16,0.05 0.34,0.26 0.52,0.4*! 0.54,0.28! 0.7,0.33! 0.66,0.2 0.56,0.09! 0.72,0.17 0.86,0.18*! 0.84,0.08! 0.93,0.06 1,0",
  lobeVeinAngle: 36,
  veinCount: 0,
  cellSize: undefined,
  ramp: createRamp("#e4eeb4 #9cc068 #5c9444 #346a34 #1a3c22"),
  secondaryRamp: palette.BRIGHT_LEAF_RAMP,
  outline: palette.FINE_OUTLINE,
  relief: 0.2,
  gloss: 0.12,
  veinStrokeOpacity: 0.35,
  shadowStrength: 0.6,
};
const TUBERS = [
  { degrees: 124, tilt: -0.2, length: 185 },
  { degrees: 146, tilt: 0.25, length: 250 },
  { degrees: 167, tilt: -0.25, length: 225 },
  { degrees: 186, tilt: 0.4, length: 245 },
  { degrees: 208, tilt: -0.1, length: 205 },
  { degrees: 226, tilt: 0.2, length: 245 },
];

function addDropwortLeaf(scene: Scene, path: PathInput, radius: number, pairCount: number): void {
  const stalk = addDividedLeaf(scene, {
    path,
    stalk: { outline: palette.GREEN_OUTLINE, radii: [radius, radius * 0.6, 1.3] },
    segment: SEGMENT,
    segmentLength: 68,
    pairCounts: [pairCount, 3, 1],
    petioleFraction: 0.38,
    branchRatios: [0.46, 0.28, 0.11],
    angle: 54,
  });
  addLeafSheath(scene, stalk, radius * 16, SHEATH);
}

function addFlowerHead(scene: Scene, peduncle: Stem, rayLength: number, rayCount: number): void {
  const bracts: UmbelStyle["bracts"] = {
    blade: { ...GREEN_SEPAL, aspectRatio: 0.14 },
    count: 5,
    length: 38,
    elevations: [-10, -45],
  };
  const rays = { rayCount, rayLength, rayRadius: 1.7, spread: 80, bracts };
  for (const ray of addUmbel(scene, { ...tiltTowardsViewer(getTipAttachment(peduncle), 0.35), ...rays })) {
    const tips = addUmbel(scene, {
      ...tiltTowardsViewer(ray, 0.8),
      rayCount: 22,
      rayLength: 23,
      rayRadius: 0.6,
      spread: 105,
    });
    for (const tip of tips) {
      const floret = tiltTowardsViewer(tip, 0.9);
      addFloret(scene, { ...floret, radius: 9.5, centerRamp: palette.IVORY_RAMP, outline: PALE_FLORET_OUTLINE });
      if (createRandom(tip.origin)() < 0.25) {
        addAntherRing(scene, { ...floret, radius: 8, antherRadius: 1.1, ramp: palette.CRIMSON_RAMP });
      }
    }
  }
}

function addDetails(scene: Scene): void {
  addStem(scene, {
    ...STEM,
    ridgeCount: 0,
    grooveCount: 26,
    path: "150,1000 162,1144",
    radii: [42, 42],
    cutBase: "hollow",
    roughness: 0.01,
  });
  addSchizocarp(scene, {
    origin: new Vector3(1040, 1120, 0),
    axis: createDirection(5),
    length: 125,
    profile: "0,0.02 0.07,0.17 0.3,0.22 0.7,0.22 0.93,0.19 1,0.08",
    ribs: { count: 10, depth: 0.1 },
    styleOffset: [58, 8],
  });
}

function composeScene(scene: Scene): void {
  const stem = addStem(scene, {
    ...STEM,
    path: "596,890 604,760 586,570 606,450 596,262",
    radii: [20, 16, 11, 5],
    hasNodes: true,
  });
  const branch = { ...STEM, grooveCount: 8, radii: [8, 5.5, 3.6] };
  addFlowerHead(scene, stem, 182, 19);
  addFlowerHead(scene, addStem(scene, { ...branch, path: [stem.getNode(2), "440,410,-50 262,300,-20"] }), 148, 13);
  addFlowerHead(scene, addStem(scene, { ...branch, path: [stem.getNode(3), "770,335,-50 955,270,-20"] }), 140, 12);
  addDropwortLeaf(scene, [stem.getPoint(0.02), "460,775,30 290,725,50 108,735,40"], 7, 4);
  addDropwortLeaf(scene, [stem.getNode(1), "740,705,30 920,705,50 1096,770,40"], 6.5, 4);
  addDropwortLeaf(scene, [stem.getNode(2), "450,535,30 240,480,20"], 6, 3);
  addDropwortLeaf(scene, [stem.getNode(3), "750,440,30 950,468,20"], 5.6, 3);
  addTuberCluster(scene, stem.getNode(0), TUBERS);
  addDetails(scene);
}

export default { composeScene, thumbnailRegion: { left: 215, top: 570, size: 590 } } satisfies PlantIllustration;
