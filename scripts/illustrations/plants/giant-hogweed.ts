import { Vector3 } from "three";
import type { PathInput } from "../geometry/curve";
import { createDirection, offsetPoint, rotateFrame } from "../geometry/frame";
import { getTipAttachment, tiltTowardsViewer } from "../organs/attachment";
import type { BladeStyle } from "../organs/blade/bladeStyle";
import { BASE_LEAF } from "../organs/blade/presets";
import { addHairs, addHairyStem } from "../organs/hairs";
import { type UmbelStyle, addCompoundUmbel } from "../organs/inflorescence";
import { addLeaf } from "../organs/leaf";
import * as palette from "../organs/palette";
import { addSection } from "../organs/section";
import { type Stem, type StemOptions, type StemStyle, addStem } from "../organs/stem";
import { addLeafSheath, addUmbelFloret } from "../organs/umbellifer";
import { createRamp } from "../rendering/color";
import type { PlantIllustration, Scene } from "../rendering/scene";

const BLOTCHES = { ramp: createRamp("#c8808c #a4445c #7e2a46 #541a32 #2e0e1c"), size: 8, coverage: 0.4 };
const STEM: StemStyle = { blotches: BLOTCHES, outline: palette.GREEN_OUTLINE, grooveCount: 18, hatchOpacity: 0.3 };
const BRISTLE = { color: "#fffef4", width: 1.1, opacity: 1 };
const LEAFLET: BladeStyle = {
  ...BASE_LEAF,
  profile: [
    "0,0.01 0.04,0.12 0.05,0.26! 0.13,0.22! 0.17,0.38! 0.23,0.32! 0.38,0.5*! 0.36,0.3! 0.43,0.29! 0.33,0.16 0.29,0.06!",
    "0.4,0.13 0.49,0.27! 0.53,0.22! 0.7,0.35*! 0.65,0.2! 0.71,0.18! 0.62,0.11 0.57,0.05!",
    "0.7,0.1 0.87,0.18*! 0.8,0.06! 0.9,0.065! 0.9,0.035! 1,0",
  ].join(" "),
  margin: { type: "serrate", count: 64, depth: 0.018 },
  lobeVeinAngle: 54,
  veinCount: 9,
  ramp: palette.BRIGHT_LEAF_RAMP,
  outline: { ...palette.GREEN_OUTLINE, width: 1 },
  fold: 0.2,
  toneOffset: 0.1,
};
const FRUIT_RAMP = createRamp("#faf0cc #e6d29c #c4a86c #927848 #584628");
const BRANCHES = [
  { path: "330,560,-40 225,425,-40", rayLength: 158 },
  { path: "860,540,-40 972,400,-40", rayLength: 160 },
];

function addBristlyStem(scene: Scene, options: StemOptions): Stem {
  const length = 5 + options.radii[0] * 0.24;
  return addHairyStem(scene, { ...STEM, ...options }, [
    { density: 1.2, length, width: 0.8 },
    { ...BRISTLE, density: options.radii[0] / 26, length },
  ]);
}

function addHogweedLeaf(scene: Scene, path: PathInput, length: number): void {
  const stalk = addBristlyStem(scene, { path, radii: [length / 28, length / 36, length / 60], grooveCount: 8 });
  addLeafSheath(scene, stalk, length * 0.32, STEM);
  for (const degrees of [-72, 0, 72]) {
    const axis = rotateFrame(stalk.getFrame(1), degrees).forward;
    const size =
      degrees === 0
        ? { length, petioleRatio: 0.2, depthOffset: 30 }
        : { length: length * 0.8, petioleRatio: 0.05, depthOffset: -14 };
    addLeaf(scene, { ...size, origin: stalk.getPoint(0.99), axis, blade: LEAFLET, twist: 24 });
  }
}

function addFlowerHead(scene: Scene, peduncle: Stem, rayLength: number, rayCount: number): void {
  const levels: UmbelStyle[] = [
    { rayCount, rayLength, rayRadius: 1.7, spread: 68, flatness: 0.5, stalk: { toneOffset: -0.15 } },
    { rayCount: 13, rayLength: 16 + rayLength / 22, rayRadius: 0.6, spread: 72, flatness: 0.5 },
  ];
  for (const tip of addCompoundUmbel(scene, { ...tiltTowardsViewer(getTipAttachment(peduncle), 0.12), levels })) {
    addUmbelFloret(scene, tip, 7 + 4.5 * tip.fraction ** 2, 1.1);
  }
}

function addBristleRing(scene: Scene, stem: Stem, t: number): void {
  const radius = stem.getRadius(t) + 1;
  const ring = addStem(scene, {
    path: [stem.getPoint(t - 0.006), stem.getPoint(t + 0.006)],
    radii: [radius],
    outline: palette.FINE_OUTLINE,
  });
  addHairs(scene, ring, { count: 90, length: 20, slant: -0.5 });
  addHairs(scene, ring, { ...BRISTLE, count: 150, length: 19, slant: -0.6 });
}

/** Adds the flat, winged fruit with its four club-shaped oil ducts. */
function addFruitDetail(scene: Scene, center: Vector3): void {
  const layers = [
    { extent: 0.8, ramp: FRUIT_RAMP, tone: 0.42 },
    { extent: 1, ramp: FRUIT_RAMP, tone: 0.22 },
  ];
  addSection(scene, { center, axis: createDirection(0), radius: 48, elongation: 1.45, layers });
  for (const x of [-27, -10, 10, 27]) {
    const path = [
      offsetPoint(center, x * 0.25, -54, 2),
      offsetPoint(center, x * 0.9, -18, 2),
      offsetPoint(center, x * 0.9, 30, 2),
    ];
    addStem(scene, {
      path,
      radii: [1, 2.2, 5],
      ramp: palette.RED_BARK_RAMP,
      hasRoundedTip: true,
      toneOffset: 0.2,
      outline: palette.FINE_OUTLINE,
    });
  }
}

function composeScene(scene: Scene): void {
  const stem = addBristlyStem(scene, {
    path: "640,1112 636,975 612,810 604,640 580,335",
    radii: [38, 33, 25, 13],
    hasNodes: true,
    cutBase: "hollow",
  });
  const branch = { radii: [12, 9, 6], grooveCount: 8 };
  addFlowerHead(scene, stem, 365, 84);
  for (const { path, rayLength } of BRANCHES) {
    addFlowerHead(scene, addBristlyStem(scene, { ...branch, path: [stem.getNode(3), path] }), rayLength, 30);
  }
  for (const t of stem.nodeParameters.slice(1, 4)) addBristleRing(scene, stem, t);
  addHogweedLeaf(scene, [stem.getNode(1), "550,905,10 455,878,20"], 345);
  addHogweedLeaf(scene, [stem.getNode(2), "700,765,10 795,770,20"], 312);
  addFruitDetail(scene, new Vector3(1080, 1080, 0));
}

export default { composeScene, thumbnailRegion: { left: 215, top: 30, size: 710 } } satisfies PlantIllustration;
