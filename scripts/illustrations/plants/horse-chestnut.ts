import { Vector3 } from "three";
import { createDirection, movePoint } from "../geometry/frame";
import { createRandom, jitterVector } from "../geometry/random";
import { getTipAttachment } from "../organs/attachment";
import type { BladeStyle } from "../organs/blade/bladeStyle";
import { BASE_LEAF, DRY_SEPAL } from "../organs/blade/presets";
import { addPalmateLeaf } from "../organs/compoundLeaf";
import { addWhorl } from "../organs/flower";
import { addBerry } from "../organs/fruit";
import { type HuskPlacement, type HuskStyle, addHusk } from "../organs/husk";
import { type NutStyle, addNut } from "../organs/nut";
import * as palette from "../organs/palette";
import { type Stem, addStem } from "../organs/stem";
import { createRamp } from "../rendering/color";
import type { PlantIllustration, Scene } from "../rendering/scene";

const LEAFLET: BladeStyle = {
  ...BASE_LEAF,
  profile: "0,0.03 0.2,0.3 0.45,0.72 0.68,1 0.84,0.76 0.93,0.22 1,0",
  aspectRatio: 0.41,
  margin: { type: "serrate", count: 40, depth: 0.011, irregularity: 0.7 },
  veinCount: 17,
  midribWidth: 5,
  marginColor: "#a8742c",
  relief: 0.45,
  fold: 0.22,
  toneOffset: 0.1,
  veinOpacity: 0.55,
};
const CONKER: NutStyle = {
  profile: "0,0 0.04,0.27 0.22,0.5 0.5,0.58 0.8,0.47 0.96,0.24 1,0",
  ramp: createRamp("#eaa868 #bc6430 #8a381a #581e12 #2e100a"),
  scarExtent: 0.24,
  thicknesses: [0.92, 0.92],
  gloss: 0.8,
  hatchOpacity: 0.2,
  shadowStrength: 0.5,
};
const HUSK_RAMP = createRamp("#f0f0b0 #c6d068 #92a840 #5e762c #36461c");
const HUSK: HuskStyle = {
  valveCount: 3,
  thickness: 0.2,
  exterior: { ramp: HUSK_RAMP, blotches: { ramp: palette.AUTUMN_RAMP, size: 3, coverage: 0.3 }, shadowStrength: 0.5 },
  lining: { ramp: palette.IVORY_RAMP, toneOffset: -0.22, shadowStrength: 0.6 },
  spinesPerValve: 19,
};
const LEAVES = [
  { path: "440,716,-10 570,620,-10 706,490", length: 465, leafletCount: 7, spread: 112 },
  { path: "276,660,-60 258,540,-130 262,410,-170", length: 345, leafletCount: 5, spread: 84 },
];

function addCapsule(scene: Scene, placement: HuskPlacement): void {
  const spike = { ramp: HUSK_RAMP, secondaryRamp: palette.BROWN_RAMP, secondaryWeights: [0, 0.2, 1], hatchOpacity: 0 };
  for (const { origin, axis } of addHusk(scene, { ...HUSK, ...placement })) {
    const getRandom = createRandom(origin);
    const tip = movePoint(origin, jitterVector(axis, 0.25, getRandom), getRandom(17, 26));
    addStem(scene, {
      ...spike,
      path: [movePoint(origin, axis, -2), tip],
      radii: [8, 3.2, 0.4],
      outline: palette.FINE_OUTLINE,
    });
  }
}

function addConker(scene: Scene, center: Vector3, axis: Vector3, length: number): void {
  addNut(scene, { ...CONKER, origin: movePoint(center, axis, -length / 2), axis, length });
}

function addTerminalBud(scene: Scene, twig: Stem): void {
  const tip = getTipAttachment(twig);
  const blade = { ...DRY_SEPAL, ramp: palette.RED_BARK_RAMP, aspectRatio: 0.7, toneOffset: 0.2 };
  addBerry(scene, { ...tip, ramp: CONKER.ramp, gloss: 0.7, radius: 17, elongation: 1.8, radiusScales: [1.3, 1, 0.5] });
  addWhorl(scene, { ...tip, blade, count: 4, length: 34, baseRadius: 12, elevations: [66, 92] });
}

function addLeaves(scene: Scene, twig: Stem): void {
  for (const { path, length, ...layout } of LEAVES) {
    const leaflet = { blade: LEAFLET, length, twist: 16, droop: 0.08 };
    addPalmateLeaf(scene, {
      ...layout,
      leaflet,
      path: [twig.getPoint(0.96), path],
      stalk: { radii: [7, 5, 5], baseFlare: 0.7 },
      scales: [1, 0.9, 0.58],
      petioleRatios: [0],
    });
  }
}

function composeScene(scene: Scene): void {
  const bark = { ramp: palette.GRAY_BARK_RAMP, blotches: { ramp: palette.IVORY_RAMP, size: 4, coverage: 0.04 } };
  const twig = addStem(scene, {
    ...bark,
    path: "70,1040 180,890 312,770",
    radii: [18, 16, 13],
    hasNodes: true,
    cutBase: "solid",
  });
  addTerminalBud(scene, twig);
  addLeaves(scene, twig);
  addStem(scene, { ramp: palette.BROWN_RAMP, path: [twig.getPoint(0.94), "346,820,30 356,920,40"], radii: [8, 7, 11] });
  addCapsule(scene, {
    center: new Vector3(356, 1000, 50),
    axis: createDirection(176, 0.2),
    radius: 104,
    opening: 0,
    phase: 0.3,
  });
  const center = new Vector3(720, 968, 120);
  addCapsule(scene, { center, axis: createDirection(-20, 2.4), radius: 116, opening: 30, phase: 0.1 });
  addConker(scene, center, createDirection(-110, -0.05), 166);
  addConker(scene, new Vector3(1050, 1020, 0), createDirection(-55, -1.1), 156);
}

export default { composeScene, thumbnailRegion: { left: 525, top: 770, size: 385 } } satisfies PlantIllustration;
