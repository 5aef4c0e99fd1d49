import { Vector3 } from "three";
import { createDirection, offsetPoint } from "../geometry/frame";
import { createRandom } from "../geometry/random";
import { tiltTowardsViewer } from "../organs/attachment";
import type { BladeStyle } from "../organs/blade/bladeStyle";
import { BASE_LEAF, WHITE_PETAL } from "../organs/blade/presets";
import { addPinnateLeaf } from "../organs/compoundLeaf";
import { addCyme } from "../organs/cyme";
import { addAntherRing, addFloret } from "../organs/floret";
import { addStamens, addWhorl } from "../organs/flower";
import { addBerry, addOvoid } from "../organs/fruit";
import { addLeaf } from "../organs/leaf";
import * as palette from "../organs/palette";
import { type StemStyle, addStem } from "../organs/stem";
import { createRamp } from "../rendering/color";
import type { PlantIllustration, Scene } from "../rendering/scene";

const STEM: StemStyle = { outline: palette.GREEN_OUTLINE, ridgeCount: 8, grooveCount: 14 };
const ANTHER_RAMP = createRamp("#d8789c #b03c6c #86204e #5a1436 #340a20");
const PINK_RAMP = createRamp("#fff6f8 #f8dce4 #e6aec2 #c47c9a #8c5070");
const APEX_SCAR = { radius: 2.4, ramp: palette.PURPLE_RAMP, outline: palette.FINE_OUTLINE };
const BUD_FRACTION = 0.18;
const LEAFLET: BladeStyle = {
  ...BASE_LEAF,
  profile: "0,0 0.05,0.5 0.3,1 0.6,0.78 0.85,0.28 1,0",
  aspectRatio: 0.26,
  margin: { type: "serrate", count: 26, depth: 0.017 },
  veinCount: 10,
  ramp: palette.COOL_LEAF_RAMP,
  secondaryRamp: palette.BRIGHT_LEAF_RAMP,
  toneOffset: 0.12,
};
const STIPULE: BladeStyle = {
  ...LEAFLET,
  aspectRatio: 0.55,
  veinCount: 5,
  margin: { type: "serrate", count: 11, depth: 0.04 },
  toneOffset: -0.05,
};
const PETAL: BladeStyle = {
  ...WHITE_PETAL,
  profile: "0,0.5 0.35,1 0.7,0.72 1,0",
  aspectRatio: 0.62,
  marginColor: "#dc8cae",
  marginOpacity: 0.6,
};

function addLeafPair(scene: Scene, node: Vector3, paths: string[], length: number, pairCount: number): void {
  for (const path of paths) {
    addPinnateLeaf(scene, {
      path: [node, path],
      pairCount,
      stalk: { radii: [5.5, 3.6, 2], baseFlare: 0.6, outline: palette.GREEN_OUTLINE },
      leaflet: { blade: LEAFLET, length, twist: 40, droop: 0.2 },
      range: [0.3, 0.93],
      angles: [52, 30],
      scales: [0.85, 1, 0.95],
      terminalScale: 0.95,
    });
  }
  for (const degrees of [-128, -78, 84, 134]) {
    addLeaf(scene, {
      origin: offsetPoint(node, Math.sign(degrees) * 7, 0, 18),
      axis: createDirection(degrees, 0.3),
      blade: STIPULE,
      length: length * 0.44,
    });
  }
}

function addFruitHead(scene: Scene, origin: Vector3): void {
  const head = { origin, center: new Vector3(450, 165, 150), axis: createDirection(-8, 0.25), radius: 240 };
  const stalk = { secondaryRamp: ANTHER_RAMP, secondaryWeights: [0.1] };
  const tips = addCyme(scene, { ...head, stalk, tipCount: 115, axialJitter: 14, branchCount: 3, pedicelRadius: 1.5 });
  for (const tip of tips) {
    const radius = createRandom(tip.origin)(11, 13.5);
    addBerry(scene, { ...tip, radius, ramp: palette.BLACK_RAMP, gloss: 0.8, shadowStrength: 0.5, apexScar: APEX_SCAR });
  }
}

function addFlowerHead(scene: Scene, origin: Vector3): void {
  const head = { origin, center: new Vector3(925, 190, 190), axis: createDirection(16, 0.45), radius: 195 };
  for (const tip of addCyme(scene, { ...head, tipCount: 62, branchCount: 3, pedicelRadius: 1.3 })) {
    const floret = tiltTowardsViewer(tip, 1.4);
    if (createRandom(tip.origin)() < BUD_FRACTION) {
      addBerry(scene, { ...floret, radius: 7, ramp: PINK_RAMP, outline: palette.FINE_OUTLINE });
      continue;
    }
    addFloret(scene, {
      ...floret,
      radius: 25,
      hasPointedPetals: true,
      centerRamp: PINK_RAMP,
      outline: palette.FINE_OUTLINE,
    });
    addAntherRing(scene, { ...floret, radius: 9, antherRadius: 2.1, ramp: ANTHER_RAMP });
  }
}

function addFlowerDetail(scene: Scene, origin: Vector3): void {
  const ring = { origin, axis: createDirection(15, 2), count: 5, baseRadius: 10 };
  addWhorl(scene, { ...ring, blade: PETAL, length: 82, elevations: [18, -6], jitter: 3 });
  addStamens(scene, {
    ...ring,
    phase: 0.5,
    length: 52,
    elevations: [40, 48],
    antherRadius: 9,
    antherRamp: ANTHER_RAMP,
  });
  addOvoid(scene, { center: origin, radius: 13, ramp: PINK_RAMP, outline: palette.FINE_OUTLINE });
}

function composeScene(scene: Scene): void {
  const path = "560,1134 590,975 570,670 484,360,120";
  const stem = addStem(scene, { ...STEM, path, radii: [17, 15, 12, 6.5], hasNodes: true, cutBase: "fleshy" });
  const branch = addStem(scene, { ...STEM, path: [stem.getNode(2), "760,500,120 868,345,170"], radii: [7, 5.5, 4.5] });
  addLeafPair(scene, stem.getNode(1), ["410,885,20 205,925,20", "770,860,20 980,820,20"], 186, 4);
  addLeafPair(scene, stem.getNode(2), ["385,585,-10 185,450,-20", "780,595,-50 1000,490,-100"], 165, 5);
  addFruitHead(scene, stem.getPoint(0.997));
  addFlowerHead(scene, branch.getPoint(0.995));
  addFlowerDetail(scene, new Vector3(1055, 1066, 60));
}

export default { composeScene, thumbnailRegion: { left: 90, top: 40, size: 640 } } satisfies PlantIllustration;
