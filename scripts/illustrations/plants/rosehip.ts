import { Vector3 } from "three";
import { type PathInput, parsePath } from "../geometry/curve";
import { createDirection, createFrame, offsetPoint, transformPoint } from "../geometry/frame";
import { createRandom } from "../geometry/random";
import { addStalk, getTipAttachment, tiltTowardsViewer } from "../organs/attachment";
import { addBlade } from "../organs/blade/blade";
import type { BladeStyle } from "../organs/blade/bladeStyle";
import { BASE_LEAF, GREEN_SEPAL, WHITE_PETAL } from "../organs/blade/presets";
import { PROFILES } from "../organs/blade/profiles";
import { addPinnateLeaf } from "../organs/compoundLeaf";
import { type FlowerStyle, addFlower } from "../organs/flower";
import { addBerry, addOvoid } from "../organs/fruit";
import * as palette from "../organs/palette";
import { addPrickles } from "../organs/prickles";
import { addSection } from "../organs/section";
import { addStem } from "../organs/stem";
import { createRamp } from "../rendering/color";
import type { PlantIllustration, Scene } from "../rendering/scene";

const LEAFLET: BladeStyle = {
  ...BASE_LEAF,
  profile: PROFILES.elliptic,
  aspectRatio: 0.57,
  margin: { type: "serrate", count: 18, depth: 0.03 },
  relief: 0.3,
  marginColor: "#9a5a2c",
  outline: { ...palette.GREEN_OUTLINE, width: 1.05 },
};
const PETAL_RAMP = createRamp("#fffafa #fbdfe4 #efb8c8 #cc8aa4 #96607c");
const FLOWER: FlowerStyle = {
  petalCount: 5,
  petal: {
    ...WHITE_PETAL,
    profile: PROFILES.obcordate,
    aspectRatio: 0.98,
    outline: { color: "#5e3f48", width: 1.1 },
    ramp: PETAL_RAMP,
    baseTint: { ramp: palette.WHITE_RAMP, extent: 0.7 },
  },
  stamens: { count: 50, lengthRatio: 0.32, antherRatio: 0.022, antherRamp: palette.YELLOW_RAMP },
};
const HIP = { elongation: 1.52, radiusScales: [0.8, 0.97, 1, 0.92, 0.76], outline: palette.RED_OUTLINE };
const DISC = { elongation: 0.42, ramp: palette.BROWN_RAMP, toneOffset: 0.3 };
const SEED = { radius: 12, elongation: 1.65, radiusScales: [1.1, 1, 0.7], ramp: palette.IVORY_RAMP };
const SEED_POSITIONS = "-50,0 -30,-22 -27,23 -12,0 6,-26 8,25 24,1 40,-16 42,16";
const SECTION_LAYERS = [
  { extent: 0.72, ramp: palette.BROWN_RAMP, tone: 0.4 },
  { extent: 0.93, ramp: palette.ORANGE_RAMP, tone: 0.42 },
  { extent: 1, ramp: palette.SCARLET_RAMP, tone: 0.58 },
];

function addRoseLeaf(scene: Scene, path: PathInput, length: number, pairCount: number, roll: number): void {
  const stalk = { secondaryRamp: palette.RED_BARK_RAMP, radii: [4, 3, 2.4, 1.6], outline: palette.FINE_OUTLINE };
  const leaflet = { blade: LEAFLET, length, petioleRatio: 0.04 };
  const range: [number, number] = [pairCount === 3 ? 0.4 : 0.54, 0.87];
  const rachis = addPinnateLeaf(scene, { path, stalk, leaflet, pairCount, roll, range });
  addPrickles(scene, rachis, { count: 4, length: 8, curvature: 0.7 });
  for (const sign of [1, -1]) {
    const midrib = parsePath("10,4 46,6 72,18").map(({ x, y }) =>
      transformPoint(rachis.getPoint(x / rachis.length), rachis.getFrame(x / rachis.length), 0, sign * y, -3),
    );
    addBlade(scene, { ...GREEN_SEPAL, profile: "0,0.4 0.3,0.8 0.65,1 0.85,0.5 1,0", aspectRatio: 0.18, midrib });
  }
}

function addHips(scene: Scene, start: Vector3, ends: string): void {
  const skin = { ramp: palette.SCARLET_RAMP, secondaryRamp: palette.ORANGE_RAMP, gloss: 0.85, toneOffset: 0.04 };
  for (const end of parsePath(ends)) {
    const getRandom = createRandom(end);
    const pedicel = addStalk(scene, { start, end, radii: [4.4, 3.4, 3.2, 5], secondaryRamp: palette.RED_BARK_RAMP });
    const axis = getTipAttachment(pedicel).axis.setZ(0).normalize().setZ(getRandom(0.25, 0.55));
    const { apex } = addBerry(scene, { ...HIP, ...skin, origin: end, axis, radius: getRandom(49, 58) });
    addOvoid(scene, { ...DISC, center: apex.origin, axis, radius: 18 });
    addBerry(scene, { ...apex, radius: 6, ramp: palette.BROWN_RAMP });
  }
}

function addHipSection(scene: Scene, center: Vector3): void {
  const axis = createDirection(14);
  const getRandom = createRandom(center);
  const face = addSection(scene, { ...HIP, center, axis, radius: 66, layers: SECTION_LAYERS });
  for (const { x, y } of parsePath(SEED_POSITIONS)) {
    addOvoid(scene, { ...SEED, axis, center: transformPoint(center, createFrame(axis), x, y, 1) });
  }
  for (let index = 0; index < 170; index++) {
    const start = offsetPoint(face.getPoint(getRandom(0.5, 0.73), getRandom()), 0, 0, 8);
    const end = start.clone().lerp(center, getRandom(0.1, 0.3)).addScaledVector(axis, getRandom(4, 12));
    scene.strokes.push({ kind: "line", color: "#fffbea", width: 0.8, points: [start, end] });
  }
  addOvoid(scene, { ...DISC, center: face.getPoint(0.98, 0), axis, radius: 19 });
  addStem(scene, { path: [face.getPoint(0.97, 0.5), face.getPoint(1.36, 0.51)], radii: [5.5, 3.6, 3.4] });
}

function composeScene(scene: Scene): void {
  const bark = { ramp: palette.RED_BARK_RAMP, secondaryRamp: palette.STEM_RAMP, secondaryWeights: [0, 0.35, 0.2, 0.5] };
  const path = "1136,176 990,222 826,306 650,346,10 484,424,20 350,470,40 262,560,70";
  const branch = addStem(scene, { ...bark, path, radii: [14, 12.5, 10.5, 8, 5.5], hasNodes: true, cutBase: "solid" });
  const shootPath = [branch.getNode(2), "756,420,50 722,540,80 652,660,110"];
  const shoot = addStem(scene, { ...bark, path: shootPath, radii: [8, 6.5, 6], hasNodes: true, baseFlare: 0.6 });
  addPrickles(scene, branch, { count: 12, length: 43, curvature: 0.85 });
  addPrickles(scene, shoot, { count: 4, length: 28, curvature: 0.85 });
  addRoseLeaf(scene, [branch.getNode(1), "900,170,-90 810,152,-150 730,156,-170"], 122, 2, 16);
  addRoseLeaf(scene, [branch.getNode(2), "930,450,30 992,660,30"], 165, 3, -8);
  addRoseLeaf(scene, [branch.getNode(3), "490,232,20 268,182,20"], 156, 3, -14);
  addRoseLeaf(scene, [branch.getNode(4), "462,520,-110 446,690,-190 450,900,-220"], 150, 3, 10);
  addRoseLeaf(scene, [branch.getNode(5), "276,430,-20 184,426,-40"], 122, 2, 22);
  addRoseLeaf(scene, [shoot.getNode(2), "748,660,-20 770,820,-50 750,980,-60"], 155, 3, 8);
  addHips(scene, shoot.getPoint(0.99), "560,722,130 622,810,200 710,742,120");
  addHips(scene, branch.getPoint(0.995), "272,660,130 176,620,70");
  addHipSection(scene, new Vector3(1066, 1016, 0));
  const flowerStalk = addStem(scene, { path: "250,1150,-30 216,1090,-30 184,1010,-10", radii: [4, 3.6, 5] });
  addFlower(scene, { ...FLOWER, ...tiltTowardsViewer(getTipAttachment(flowerStalk), 4), radius: 116 });
}

export default { composeScene, thumbnailRegion: { left: 380, top: 560, size: 470 } } satisfies PlantIllustration;
