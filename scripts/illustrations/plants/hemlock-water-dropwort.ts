import { Vector3 } from "three";
import type { PathInput } from "../geometry/curve";
import { createDirection, movePoint, offsetPoint } from "../geometry/frame";
import { sampleRange } from "../geometry/interpolation";
import { createRandom } from "../geometry/random";
import { addAntherRing } from "../organs/antherRing";
import { getTipAttachment, tiltTowardsViewer } from "../organs/attachment";
import type { BladeStyle } from "../organs/blade/bladeStyle";
import { BASE_LEAF, GREEN_SEPAL } from "../organs/blade/presets";
import { addDividedLeaf } from "../organs/compoundLeaf";
import { addFloret } from "../organs/flower";
import { addHairs } from "../organs/hairs";
import { type UmbelStyle, addUmbel } from "../organs/inflorescence";
import * as palette from "../organs/palette";
import { addRoots } from "../organs/roots";
import { type Stem, type StemStyle, addStem } from "../organs/stem";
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
const TUBER_RAMP = createRamp("#fff9e4 #f0dfb4 #d4b884 #a08254 #5e4a30");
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
/** Direction in degrees, tilt towards the viewer and length of each tuber. */
const TUBERS = [
  [124, -0.2, 185],
  [146, 0.25, 250],
  [167, -0.25, 225],
  [186, 0.4, 245],
  [208, -0.1, 205],
  [226, 0.2, 245],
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
    for (const tip of addUmbel(scene, {
      ...tiltTowardsViewer(ray, 0.8),
      rayCount: 22,
      rayLength: 23,
      rayRadius: 0.6,
      spread: 105,
    })) {
      const floret = tiltTowardsViewer(tip, 0.9);
      addFloret(scene, { ...floret, radius: 9.5, centerRamp: palette.IVORY_RAMP, outline: PALE_FLORET_OUTLINE });
      if (createRandom(tip.origin)() < 0.25)
        addAntherRing(scene, { ...floret, radius: 8, antherRadius: 1.1, ramp: palette.CRIMSON_RAMP });
    }
  }
}

function addTubers(scene: Scene, crown: Vector3): void {
  addStem(scene, {
    path: [offsetPoint(crown, 5, -62), offsetPoint(crown, 0, 28)],
    radii: [16, 24, 30, 26],
    secondaryRamp: TUBER_RAMP,
    secondaryWeights: [0, 0.8, 1, 1],
    grooveCount: 16,
    roughness: 0.08,
    hasRoundedTip: true,
  });
  addRoots(scene, { origin: offsetPoint(crown, 0, 0, -50), count: 8, length: 150, spread: 26, radius: 2 });
  for (const [degrees, tilt, length] of TUBERS) {
    const direction = createDirection(degrees, tilt);
    const path = sampleRange(3, (t) =>
      offsetPoint(movePoint(crown, direction, t * length), direction.x * 34 * Math.sin(t * Math.PI), 0),
    );
    const tuber = addStem(scene, { path, radii: [10, 11, 18, 23, 24, 21, 13, 2.4], ramp: TUBER_RAMP, roughness: 0.08 });
    addHairs(scene, tuber, { count: 30, length: 10, slant: 0.6 });
    addStem(scene, {
      path: [tuber.getPoint(0.99), tuber.getPoint(1.07), offsetPoint(tuber.getPoint(1.15), 8, 2)],
      radii: [2.6, 0.6],
      ramp: TUBER_RAMP,
    });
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
  addTubers(scene, stem.getNode(0));
  addDetails(scene);
}

export default { composeScene, thumbnailRegion: { left: 215, top: 570, size: 590 } } satisfies PlantIllustration;
