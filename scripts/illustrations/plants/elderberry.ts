import { Vector3 } from "three";
import { createDirection, offsetPoint } from "../geometry/frame";
import { sampleNoise } from "../geometry/noise";
import { createRandom } from "../geometry/random";
import { tiltTowardsViewer } from "../organs/attachment";
import { addCyme } from "../organs/cyme";
import { addElderLeaf, addElderTwig } from "../organs/elder";
import { addBerry } from "../organs/fruit";
import { type BerrySectionOptions, addBerrySection } from "../organs/fruitSection";
import { addRingOutline } from "../organs/markings";
import * as palette from "../organs/palette";
import { addStem } from "../organs/stem";
import { createRamp, mixRamps } from "../rendering/color";
import { type PlantIllustration, type Scene, addSurface } from "../rendering/scene";

const STALK_RAMP = createRamp("#e0acac #bc6476 #923654 #64203e #3c1024");
const BERRY_RAMP = createRamp("#a498b8 #54446a #2e203e #1a1024 #0f0914");
const BERRY = { ramp: BERRY_RAMP, gloss: 0.85, outline: { color: "#140a16", width: 0.9 }, shadowStrength: 0.5 };
const SECTION: BerrySectionOptions = {
  center: new Vector3(265, 1090, 0),
  axis: createDirection(70),
  radius: 58,
  isTransverse: true,
  layers: [
    { extent: 0.9, ramp: STALK_RAMP, tone: 0.72 },
    { extent: 1, ramp: BERRY_RAMP, tone: 0.6 },
  ],
  seedRings: [{ count: 3, extent: 0.42 }],
  seedRadius: 12,
  seedElongation: 1.5,
  seedRamp: palette.BROWN_RAMP,
};

function addFruitHead(scene: Scene, origin: Vector3): void {
  const head = { origin, center: new Vector3(772, 858, 280), axis: createDirection(170, -0.06), radius: 352 };
  const stalk = { ramp: STALK_RAMP, outline: { ...palette.RED_OUTLINE, width: 0.8 } };
  const tips = addCyme(scene, {
    ...head,
    stalk,
    tipCount: 210,
    branchCount: 5,
    pedicelRadius: 1.5,
    convexity: 0.62,
    axialJitter: 52,
  });
  for (const tip of tips) {
    const getRandom = createRandom(tip.origin);
    const ramp = mixRamps(BERRY_RAMP, palette.PURPLE_RAMP, getRandom() ** 4 * 0.6);
    addBerry(scene, { ...BERRY, ...tiltTowardsViewer(tip, 0.7), ramp, radius: getRandom(16, 20) });
  }
}

function addTwigDetail(scene: Scene): void {
  const twig = addElderTwig(scene, { path: "104,950 116,1144", radii: [42, 42], roughness: 0.02 });
  const pith = addSurface(scene, {
    uCount: 4,
    vCount: 32,
    getPoint: (u, v) => offsetPoint(twig.getPoint(0).lerp(twig.surface.getPoint(0, v), u * 0.62), 0, 0, 2),
    shadeFragment: ({ x, y }) => ({ color: palette.WHITE_RAMP(0.25 + 0.2 * sampleNoise(x / 3, y / 3)), tone: 0 }),
  });
  addRingOutline(scene, pith, 1, palette.FINE_OUTLINE);
}

function composeScene(scene: Scene): void {
  const twig = addElderTwig(scene, { path: "70,300 200,262 350,262 520,315", radii: [21, 18, 15, 11], hasNodes: true });
  const peduncle = addStem(scene, {
    path: [twig.getPoint(0.98), "600,365,40 690,470,140 738,610,260"],
    radii: [11, 8, 7],
    secondaryRamp: STALK_RAMP,
    secondaryWeights: [0.3, 0.8, 1, 1],
  });
  addElderLeaf(scene, [twig.getPoint(0.99), "710,215,-10 945,265,-10"], 205, 3);
  addElderLeaf(scene, [twig.getPoint(0.99), "495,470,-40 505,635,-70"], 205, 2);
  addElderLeaf(scene, [twig.getNode(2), "250,410,30 205,620,40"], 205, 2);
  addElderLeaf(scene, [twig.getNode(2), "385,190,-110 470,150,-200"], 118, 2);
  addFruitHead(scene, peduncle.getPoint(0.99));
  addTwigDetail(scene);
  addBerrySection(scene, SECTION);
}

export default { composeScene, thumbnailRegion: { left: 440, top: 490, size: 700 } } satisfies PlantIllustration;
