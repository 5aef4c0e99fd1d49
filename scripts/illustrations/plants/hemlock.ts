import { Vector3 } from "three";
import type { PathInput } from "../geometry/curve";
import { createDirection } from "../geometry/frame";
import { type OrderedAttachment, getTipAttachment, tiltTowardsViewer } from "../organs/attachment";
import type { BladeStyle } from "../organs/blade/bladeStyle";
import { BASE_LEAF, GREEN_SEPAL } from "../organs/blade/presets";
import { createPinnatifidProfile } from "../organs/blade/profiles";
import { addDividedLeaf } from "../organs/compoundLeaf";
import { addFloret } from "../organs/floret";
import { addBerry } from "../organs/fruit";
import { type UmbelStyle, addCompoundUmbel } from "../organs/inflorescence";
import * as palette from "../organs/palette";
import { type Stem, type StemStyle, addStem } from "../organs/stem";
import { addSchizocarp } from "../organs/umbellifer";
import { createRamp } from "../rendering/color";
import type { PlantIllustration, Scene } from "../rendering/scene";

const BLOTCHES = { ramp: createRamp("#c088a0 #97486e #742c52 #4c1a38 #2a0e20"), size: 6, coverage: 0.4 };
const STEM: StemStyle = {
  ramp: createRamp("#e6edcc #b8cc9c #88a674 #587650 #31472f"),
  blotches: BLOTCHES,
  outline: palette.GREEN_OUTLINE,
  hatchOpacity: 0.3,
};
const SEGMENT: BladeStyle = {
  ...BASE_LEAF,
  profile: createPinnatifidProfile({
    pairCount: 4,
    sinusDepth: 0.72,
    halfWidths: [0.26, 0.22, 0.12],
    sweep: 0.85,
    terminalLength: 0.24,
  }),
  veinCount: 0,
  cellSize: undefined,
  ramp: palette.BRIGHT_LEAF_RAMP,
  outline: palette.FINE_OUTLINE,
  relief: 0.15,
  veinOpacity: 0.3,
  veinStrokeOpacity: 0.3,
  toneOffset: 0.06,
  shadowStrength: 0.6,
};
const BRACT = { ...GREEN_SEPAL, aspectRatio: 0.28 };

function addHemlockLeaf(scene: Scene, path: PathInput, radius: number, roll: number): void {
  addDividedLeaf(scene, {
    path,
    roll,
    stalk: {
      ...STEM,
      blotches: { ...BLOTCHES, size: 4, coverage: 0.3 },
      radii: [radius, radius * 0.55, 1.2],
      baseFlare: 1,
    },
    segment: SEGMENT,
    segmentLength: 62,
    pairCounts: [5, 5, 3],
    petioleFraction: 0.33,
    branchRatios: [0.46, 0.27, 0.11],
  });
}

function addUmbelRays(scene: Scene, peduncle: Stem, rayLength: number, rayCount: number): OrderedAttachment[] {
  const bracts: UmbelStyle["bracts"] = { blade: BRACT, count: 5, length: 30, elevations: [-25, -60] };
  const levels: UmbelStyle[] = [
    { rayCount, rayLength, rayRadius: 1.7, spread: 68, flatness: 0.3, bracts },
    { rayCount: 12, rayLength: 26, rayRadius: 0.7, spread: 74, bracts: { ...bracts, count: 3, length: 12 } },
  ];
  return addCompoundUmbel(scene, { ...tiltTowardsViewer(getTipAttachment(peduncle), 0.3), levels });
}

function addDetails(scene: Scene): void {
  const blotches = { ...BLOTCHES, size: 11 };
  addStem(scene, { ...STEM, blotches, path: "770,1004 760,1138", radii: [44, 44], cutBase: "hollow", roughness: 0.01 });
  addSchizocarp(scene, {
    origin: new Vector3(1060, 1116, 0),
    axis: createDirection(4),
    length: 130,
    profile: "0,0.02 0.08,0.25 0.38,0.41 0.75,0.31 1,0.08",
    ribs: { count: 10, depth: 0.13, waviness: 0.02 },
    styleOffset: [16, 22],
  });
}

function composeScene(scene: Scene): void {
  const path = "590,1136 596,1000 612,810 590,590 604,460 590,230";
  const stem = addStem(scene, { ...STEM, path, radii: [21, 18, 15, 10, 4], hasNodes: true, cutBase: "hollow" });
  const branch = { ...STEM, radii: [9, 6, 3.4], baseFlare: 0.3 };
  const leftBranch = addStem(scene, { ...branch, path: [stem.getNode(3), "430,440,20 290,270,30"] });
  const rightBranch = addStem(scene, {
    ...branch,
    radii: [7, 5, 3.4],
    path: [stem.getNode(4), "770,360,10 900,240,20"],
  });
  for (const tip of [...addUmbelRays(scene, stem, 172, 17), ...addUmbelRays(scene, leftBranch, 150, 14)]) {
    addFloret(scene, { ...tiltTowardsViewer(tip, 1.2), radius: 9.5 });
  }
  for (const tip of addUmbelRays(scene, rightBranch, 150, 12)) {
    addBerry(scene, { ...tip, radius: 4.8, elongation: 1.2, outline: palette.FINE_OUTLINE, shadowStrength: 0.4 });
  }
  addHemlockLeaf(scene, [stem.getNode(1), "430,925,30 255,866,40 84,826,30"], 7.5, 8);
  addHemlockLeaf(scene, [stem.getNode(3), "400,520,-50 190,466,-90"], 4.5, -8);
  addHemlockLeaf(scene, [stem.getNode(4), "780,432,-50 950,420,-90"], 3.5, 8);
  addHemlockLeaf(scene, [stem.getNode(2), "770,760,30 945,726,40 1112,706,30"], 6.5, 6);

  addDetails(scene);
}

export default { composeScene, thumbnailRegion: { left: 530, top: 510, size: 440 } } satisfies PlantIllustration;
