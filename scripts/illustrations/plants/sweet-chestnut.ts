import { Vector3 } from "three";
import { FULL_TURN, createDirection, createFrame, getElevatedVector, movePoint, offsetPoint } from "../geometry/frame";
import { createRandom } from "../geometry/random";
import type { BladeStyle } from "../organs/blade/bladeStyle";
import { BASE_LEAF } from "../organs/blade/presets";
import { createToothedProfile } from "../organs/blade/toothedProfile";
import { type HuskPlacement, type HuskStyle, addHusk } from "../organs/husk";
import { addUmbel } from "../organs/inflorescence";
import { type NutOptions, type NutStyle, addNut } from "../organs/nut";
import * as palette from "../organs/palette";
import { addStalkedLeaf } from "../organs/stalkedLeaf";
import { addStem } from "../organs/stem";
import { type ColorRamp, createRamp } from "../rendering/color";
import { computeShade } from "../rendering/lighting";
import type { PlantIllustration, Scene, StrokeStyle } from "../rendering/scene";

const BLADE: BladeStyle = {
  ...BASE_LEAF,
  profile: createToothedProfile({
    outline: "0,0 0.05,0.065 0.22,0.135 0.45,0.152 0.7,0.112 0.88,0.042 1,0",
    toothCount: 18,
    range: [0.09, 0.95],
    tooth: "0.5,0.005 0.96,0.021*! 0.9,0.005 1.05,-0.002!",
  }),
  ramp: palette.BRIGHT_LEAF_RAMP,
  outline: { ...palette.GREEN_OUTLINE, width: 1 },
  lobeVeinAngle: 54,
  veinCount: 0,
  midribWidth: 4.6,
  veinOpacity: 0.65,
  hatchOpacity: 0.15,
  relief: 0.4,
  fold: 0.25,
  gloss: 0.14,
  toneOffset: 0.14,
};
const NUT: NutStyle = {
  profile: "0,0 0.03,0.3 0.2,0.48 0.45,0.49 0.72,0.3 0.89,0.08 1,0.015",
  ramp: createRamp("#e2a870 #b06434 #7e3a1e #502214 #2a120c"),
  secondaryRamp: palette.IVORY_RAMP,
  secondaryWeights: [0, 0, 0, 0, 0, 0, 0, 0.1, 1],
  scarExtent: 0.3,
  thicknesses: [0.65, 0.2],
  gloss: 0.6,
  shadowStrength: 0.4,
};
const HUSK: HuskStyle = {
  valveCount: 4,
  thickness: 0.1,
  exterior: { ramp: palette.STEM_RAMP, outline: { color: "#39421a", width: 0.6, opacity: 0.3 } },
  lining: { ramp: createRamp("#fdf5dc #eedcae #cfb27c #9c7e50 #64502e"), toneOffset: -0.2, shadowStrength: 0.6 },
  spinesPerValve: 64,
};
const SPINE_OUTLINE: StrokeStyle = { color: "#39421a", width: 0.5, opacity: 0.75 };
const STYLE_OUTLINE: StrokeStyle = { color: "#6a5236", width: 0.5 };
const SPINES_PER_TUFT = 5;
const LEAVES = [
  { nodeIndex: 1, midrib: "196,290,-20 150,490,-10 160,750,-40", roll: [-10, 22] },
  { nodeIndex: 2, midrib: "360,212,-20 560,138,-10 830,116,-50", roll: [20, 34] },
  { nodeIndex: 3, midrib: "436,370,-90 390,580,-100 420,830,-150", roll: [5, -20] },
  { nodeIndex: 4, midrib: "640,316,-40 880,270,-30 1146,320,-60", roll: [5, -18] },
  { nodeIndex: 5, midrib: "760,440,-50 960,580,-40 1110,830,-70", roll: [-10, 18] },
];

function addChestnut(scene: Scene, placement: Omit<NutOptions, "profile" | "scarExtent">): void {
  const tip = addNut(scene, { ...NUT, ...placement });
  const styles = { rayCount: 7, rayLength: placement.length * 0.17, rayRadius: 1.9, spread: 38 };
  addUmbel(scene, { ...tip, ...styles, stalk: { ramp: palette.IVORY_RAMP, toneOffset: -0.2, outline: STYLE_OUTLINE } });
}

function addSpinyHusk(scene: Scene, placement: HuskPlacement, ramp: ColorRamp): void {
  for (const { origin, axis } of addHusk(scene, { ...HUSK, ...placement })) {
    if (axis.z < -0.7) continue;
    const getRandom = createRandom(origin);
    const spine = { ramp, outline: SPINE_OUTLINE, shadowStrength: 0.25, toneOffset: computeShade(axis) * 0.3 - 0.38 };
    // Tufts that face the viewer are foreshortened, so they need more spines for the same coverage.
    const spineCount = SPINES_PER_TUFT * (axis.z > 0.7 ? 2 : 1);
    for (let index = 0; index < spineCount; index++) {
      const direction = getElevatedVector(createFrame(axis), getRandom(0, FULL_TURN), getRandom(42, 72));
      const tip = movePoint(origin, direction, getRandom(36, 56));
      addStem(scene, { ...spine, path: [origin, tip], radii: [1.9, 0.4] });
    }
  }
}

function addOpenHusk(scene: Scene, center: Vector3): void {
  addSpinyHusk(
    scene,
    { center, axis: createDirection(10, 2.2), radius: 122, opening: 35, phase: 0.12 },
    palette.AUTUMN_RAMP,
  );
  for (const side of [-1, 0, 1]) {
    const origin = offsetPoint(center, side * 36 - 14, 84 + side * 6, side ? -44 : -4);
    addChestnut(scene, {
      origin,
      axis: createDirection(10 + side * 15, 0.45),
      length: 162,
      roll: side ? side * 30 : -25,
    });
  }
}

function composeScene(scene: Scene): void {
  const bark = { ramp: palette.RED_BARK_RAMP, secondaryRamp: palette.GRAY_BARK_RAMP };
  const path = "62,190 206,240 322,250 450,314 590,340 720,410";
  const twig = addStem(scene, {
    ...bark,
    path,
    radii: [14, 11, 6],
    hasNodes: true,
    hasRoundedTip: true,
    cutBase: "solid",
  });
  for (const { nodeIndex, ...leaf } of LEAVES) {
    addStalkedLeaf(scene, {
      ...BLADE,
      ...leaf,
      petiolePath: [twig.getNode(nodeIndex)],
      petiole: { radii: [5, 3.4, 2] },
    });
  }
  addStem(scene, { ...bark, path: [twig.getNode(4), "620,400,50 640,480,70"], radii: [7, 6] });
  addSpinyHusk(
    scene,
    { center: new Vector3(650, 540, 80), axis: createDirection(170), radius: 92, opening: 0 },
    palette.STEM_RAMP,
  );
  addOpenHusk(scene, new Vector3(740, 935, 100));
  addChestnut(scene, { origin: new Vector3(156, 1120, 0), axis: createDirection(-12, -0.25), length: 165 });
  addChestnut(scene, { origin: new Vector3(320, 1130, 0), axis: createDirection(14, -0.15), length: 160, roll: 125 });
}

export default { composeScene, thumbnailRegion: { left: 523, top: 715, size: 440 } } satisfies PlantIllustration;
