import { Vector3 } from "three";
import { createDirection, offsetPoint } from "../geometry/frame";
import { createRandom } from "../geometry/random";
import { tiltTowardsViewer } from "../organs/attachment";
import type { BladeStyle } from "../organs/blade/bladeStyle";
import { WHITE_PETAL } from "../organs/blade/presets";
import { addCyme } from "../organs/cyme";
import { addElderLeaf, addElderTwig } from "../organs/elder";
import { addAntherRing, addFloret } from "../organs/floret";
import { addStamens, addWhorl } from "../organs/flower";
import { addBerry, addOvoid } from "../organs/fruit";
import * as palette from "../organs/palette";
import { addSection } from "../organs/section";
import { addStem } from "../organs/stem";
import { createRamp } from "../rendering/color";
import type { PlantIllustration, Scene, StrokeStyle } from "../rendering/scene";

const CREAM_RAMP = createRamp("#fffffa #fffdea #f6f0cc #d6ce9e #999064");
const PETAL: BladeStyle = {
  ...WHITE_PETAL,
  profile: "0,0.42 0.2,0.78 0.52,1 0.86,0.7 1,0",
  aspectRatio: 0.72,
  ramp: CREAM_RAMP,
};
const OVARY_RAMP = createRamp("#fffbd8 #f0eeb0 #d4d884 #a4ae5c #6c7a3c");
const ANTHER_RAMP = createRamp("#fffbd0 #fcf09c #f0dc6c #ccb048 #8c762c");
const FLORET_OUTLINE: StrokeStyle = { color: "#55542e", width: 0.65, opacity: 0.9 };
const BUD_FRACTION = 0.08;

function addFlowerHead(scene: Scene, origin: Vector3): void {
  const head = { origin, center: new Vector3(655, 280, 300), axis: createDirection(12, 0.5), radius: 415 };
  const tips = addCyme(scene, {
    ...head,
    tipCount: 600,
    branchCount: 5,
    pedicelRadius: 1,
    contraction: 0.05,
    stalk: { toneOffset: -0.15 },
  });
  for (const tip of tips) {
    const getRandom = createRandom(tip.origin, 1);
    const floret = { ...tiltTowardsViewer(tip, getRandom(0.3, 1.6)), ramp: CREAM_RAMP, outline: FLORET_OUTLINE };
    if (getRandom() < BUD_FRACTION) {
      addBerry(scene, { ...floret, radius: 5.5 });
      continue;
    }
    addFloret(scene, { ...floret, radius: getRandom(14, 17.5), centerRamp: OVARY_RAMP });
    addAntherRing(scene, { ...floret, radius: 10, antherRadius: 2, ramp: ANTHER_RAMP });
  }
}

function addFlowerDetail(scene: Scene, origin: Vector3): void {
  const axis = createDirection(-20, 8);
  const center = offsetPoint(origin, 0, 0, 16);
  const ring = { origin, axis, count: 5, baseRadius: 12 };
  addWhorl(scene, { ...ring, blade: PETAL, length: 96, elevations: [12, 0], jitter: 1 });
  // The unoutlined disc hides the petal edges, which fuses the lobes at their base.
  addSection(scene, {
    center: offsetPoint(origin, 0, 0, 15),
    axis: createDirection(0),
    radius: 40,
    layers: [{ extent: 1, ramp: CREAM_RAMP, tone: 0.25 }],
    outline: { ...FLORET_OUTLINE, opacity: 0 },
  });
  addStamens(scene, {
    ...ring,
    origin: center,
    phase: 0.5,
    length: 88,
    elevations: [26, 30],
    antherRadius: 9,
    antherRamp: ANTHER_RAMP,
  });
  const { apex } = addOvoid(scene, {
    center,
    axis,
    radius: 18,
    ramp: OVARY_RAMP,
    outline: palette.FINE_OUTLINE,
    hatchOpacity: 0,
  });
  addFloret(scene, { ...tiltTowardsViewer(apex, 1), radius: 9, petalCount: 3, ramp: CREAM_RAMP });
}

function composeScene(scene: Scene): void {
  const twig = addElderTwig(scene, {
    path: "330,1128 420,1060 490,960 528,858",
    radii: [21, 18, 15, 12],
    hasNodes: true,
    secondaryRamp: palette.STEM_RAMP,
    secondaryWeights: [0, 0, 0, 0, 0.8],
  });
  const path = [twig.getPoint(0.97), "556,745,30 592,595,170"];
  const shoot = addStem(scene, { path, radii: [12, 10, 7], hasNodes: true, outline: palette.GREEN_OUTLINE });
  addElderLeaf(scene, [twig.getPoint(0.98), "395,800,10 248,825,20"], 205, 2);
  addElderLeaf(scene, [twig.getPoint(0.98), "730,790,10 945,760,10"], 190, 3);
  addElderLeaf(scene, [shoot.getNode(1), "410,610,-10 270,420,-30"], 235, 2);
  addElderLeaf(scene, [shoot.getNode(1), "760,590,-50 950,415,-70"], 225, 2);
  addFlowerHead(scene, shoot.getPoint(0.99));
  addFlowerDetail(scene, new Vector3(1045, 1050, 0));
}

export default { composeScene, thumbnailRegion: { left: 430, top: 80, size: 680 } } satisfies PlantIllustration;
