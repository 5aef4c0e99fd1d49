import { Vector3 } from "three";
import { createDirection, movePoint } from "../geometry/frame";
import { createRandom } from "../geometry/random";
import { type Attachment, getTipAttachment, tiltTowardsViewer } from "../organs/attachment";
import { BASE_LEAF, WHITE_PETAL } from "../organs/blade/presets";
import { addFloret } from "../organs/floret";
import { addStamens, addWhorl } from "../organs/flower";
import { addBerry } from "../organs/fruit";
import type { LeafStyle } from "../organs/leaf";
import * as palette from "../organs/palette";
import { addPanicle } from "../organs/panicle";
import { addRevolvedSurface } from "../organs/revolvedSurface";
import { type LeafyShootOptions, addLeafyShoot } from "../organs/shoot";
import { type StemOptions, type StemStyle, addStem } from "../organs/stem";
import type { PlantIllustration, Scene } from "../rendering/scene";

const BARK: StemStyle = {
  ramp: palette.GRAY_BARK_RAMP,
  secondaryRamp: palette.STEM_RAMP,
  secondaryWeights: [0, 0.1, 0.6],
};
const LEAF: LeafStyle = {
  length: 255,
  petioleRatio: 0.08,
  droop: 0.16,
  blade: {
    ...BASE_LEAF,
    profile: "0,0.04 0.1,0.46 0.3,0.92 0.52,1 0.76,0.72 0.93,0.26 1,0",
    aspectRatio: 0.3,
    ramp: palette.BRIGHT_LEAF_RAMP,
    cellSize: undefined,
    veinCount: 5,
    veinOpacity: 0.4,
    veinStrokeOpacity: 0.3,
    relief: 0.16,
    gloss: 0.1,
    toneOffset: 0.27,
  },
};
const SHOOT: Omit<LeafyShootOptions, "stem" | "nodeCount"> = {
  leaf: LEAF,
  arrangement: "decussate",
  angles: [56, 54, 66],
  scales: [1, 0.95, 0.75],
};
const SIDE_SHOOTS = [
  { t: 0.345, path: "660,744,110 820,650,150 905,545,150", nodeCount: 3 },
  { t: 0.55, path: "380,650,-90 270,570,-90 216,480,-40", nodeCount: 2 },
];
const BERRY = {
  ramp: palette.BLACK_RAMP,
  gloss: 0.95,
  shadowStrength: 0.6,
  apexScar: { radius: 1.8, ramp: palette.BROWN_RAMP, outline: palette.FINE_OUTLINE },
};
const MINIMUM_BERRY_SPACING = 27;

function addBerryCluster(scene: Scene, attachment: Attachment, length: number): void {
  const centers: Vector3[] = [];
  for (const tip of addPanicle(scene, attachment, length)) {
    const radius = createRandom(tip.origin)(18, 23);
    const center = movePoint(tip.origin, tip.axis, radius);
    if (centers.some((other) => other.distanceTo(center) < MINIMUM_BERRY_SPACING)) continue;
    centers.push(center);
    addBerry(scene, { ...BERRY, ...tip, radius });
  }
}

function addFlowerDetail(scene: Scene, base: Vector3): void {
  const axis = createDirection(12, 1.2);
  const tube = {
    ramp: palette.WHITE_RAMP,
    secondaryRamp: palette.STEM_RAMP,
    secondaryWeights: [1, 1, 0, 0, 0],
    hatchOpacity: 0.1,
  };
  addRevolvedSurface(scene, { ...tube, origin: base, axis, length: 130, profile: "0,0.03 0.2,0.04 0.35,0.1 1,0.13" });
  const mouth = { origin: movePoint(base, axis, 128), axis, phase: 0.5 };
  const blade = { ...WHITE_PETAL, profile: "0,0.65 0.35,1 0.75,0.7 1,0", aspectRatio: 0.6, undulation: 0.05 };
  addWhorl(scene, { ...mouth, blade, count: 4, length: 70, baseRadius: 13, elevations: [20, 4], jitter: 2 });
  addStamens(scene, {
    ...mouth,
    count: 2,
    length: 30,
    baseRadius: 8,
    elevations: [70, 78],
    antherRadius: 6,
    antherRamp: palette.YELLOW_RAMP,
  });
}

function addFloweringSprig(scene: Scene): void {
  const stem: StemOptions = { ...BARK, path: "950,1146 962,1090 976,1030", radii: [6, 4.5], cutBase: "solid" };
  const sprig = addLeafyShoot(scene, { ...SHOOT, stem, nodeCount: 1, range: [0.6, 1], angles: [70], scales: [0.62] });
  for (const tip of addPanicle(scene, getTipAttachment(sprig), 190)) {
    const tube = addStem(scene, {
      path: [tip.origin, movePoint(tip.origin, tip.axis, 14)],
      radii: [2, 3],
      ramp: palette.WHITE_RAMP,
    });
    addFloret(scene, {
      ...tiltTowardsViewer(getTipAttachment(tube), 1.6),
      radius: 16,
      petalCount: 4,
      centerRamp: palette.AUTUMN_RAMP,
      outline: palette.FINE_OUTLINE,
    });
  }
}

function composeScene(scene: Scene): void {
  const stem = addLeafyShoot(scene, {
    ...SHOOT,
    stem: { ...BARK, path: "400,1144 470,880 530,600 560,370", radii: [12, 9, 4.5], cutBase: "solid" },
    nodeCount: 5,
    range: [0.14, 0.96],
    angles: [74, 62, 48, 62],
  });
  addBerryCluster(scene, getTipAttachment(stem), 275);
  for (const { t, path, nodeCount } of SIDE_SHOOTS) {
    const twig = { ...BARK, path: [stem.getPoint(t), path], radii: [7, 4.5] };
    const shoot = addLeafyShoot(scene, { ...SHOOT, stem: twig, nodeCount, range: [0.52, 0.96], scales: [0.8, 0.68] });
    addBerryCluster(scene, getTipAttachment(shoot), 245);
  }
  addFloweringSprig(scene);
  addFlowerDetail(scene, new Vector3(104, 1150, 0));
}

export default { composeScene, thumbnailRegion: { left: 365, top: 30, size: 400 } } satisfies PlantIllustration;
