import type { Curve, PathInput } from "../geometry/curve";
import { movePoint, rotateFrame } from "../geometry/frame";
import { addBlade } from "../organs/blade/blade";
import type { BladeStyle } from "../organs/blade/bladeStyle";
import { type ClusteredSpikeStyle, addSpikeClusters } from "../organs/clusteredSpike";
import { addPairedShoot } from "../organs/pairedShoot";
import * as palette from "../organs/palette";
import { addStem } from "../organs/stem";
import { createRamp, mixRamps } from "../rendering/color";
import type { PlantIllustration, Scene } from "../rendering/scene";

const SILVER_RAMP = createRamp("#f2f5ea #c6d2c0 #96ab98 #647e70 #384c46");
const SHOOT_RAMP = createRamp("#f4f1dc #d4d4b4 #a8ac8c #747c62 #444c3c");
const BLADE: BladeStyle = {
  profile: "0,0.11 0.13,0.14 0.3,0.56 0.52,0.95 0.72,0.96 0.92,0.56 1,0",
  aspectRatio: 0.35,
  venation: "pinnate",
  veinCount: 0,
  veinColor: "#e4ead8",
  veinOpacity: 0.6,
  veinStrokeOpacity: 0.35,
  ramp: SILVER_RAMP,
  secondaryRamp: createRamp("#f0f2de #c8d0b8 #9caa92 #687c68 #38493a"),
  marginColor: "#eef2e6",
  spots: { count: 520, radius: 0.7, color: "#d5dfd2" },
  outline: { color: "#2c3a32", width: 1.4 },
  fold: 0.3,
  arch: 0.4,
  relief: 0.15,
  undulation: 0.04,
  toneOffset: 0.16,
  hatchOpacity: 0.18,
};
const FRUIT_BRACT: BladeStyle = {
  ...BLADE,
  profile: "0,0.04 0.3,0.2 0.62,0.42 0.86,0.52 0.95,0.4 0.84,0.17! 0.96,0.1 1,0",
  aspectRatio: undefined,
  secondaryRamp: SHOOT_RAMP,
  veinOpacity: 0,
  veinStrokeOpacity: 0.1,
  fold: 0,
};
const SPIKE: ClusteredSpikeStyle = {
  spacing: 11,
  startFraction: 0.34,
  clusterSize: 5,
  budRadii: [5, 4.6, 3.4],
  ramp: mixRamps(palette.YELLOW_RAMP, palette.BROWN_RAMP, 0.45),
};
/** `t` is the fraction of the woody stem at which each shoot starts; `spike` continues from the shoot's tip. */
const SHOOTS = [
  { t: 0.2, path: "220,920,20 184,770,20 164,630,20 176,510,20", length: 150 },
  { t: 0.26, path: "310,760,-150 280,560,-160 226,400,-160 190,280,-160", length: 146 },
  { t: 0.32, path: "410,870,-10 430,690,-20 400,520,-20 396,370,-20", length: 168, spike: "396,250,30 372,110,30" },
  { t: 0.52, path: "580,850,70 630,670,70 630,490,70 650,330,70", length: 186, spike: "676,200,120 726,60,120" },
  { t: 0.66, path: "720,800,-150 780,610,-160 816,440,-160 856,300,-160", length: 146 },
  { t: 0.78, path: "800,860,-30 890,700,-30 940,540,-30 996,420,-30", length: 172 },
  { t: 0.95, path: "900,936,40 990,860,60 1036,770,60", length: 142 },
];

function addSpike(scene: Scene, path: PathInput): Curve {
  const rachis = addStem(scene, { path, radii: [3, 1.6], ramp: SHOOT_RAMP });
  addSpikeClusters(scene, rachis, SPIKE);
  return rachis;
}

function addPanicle(scene: Scene, path: PathInput): void {
  const rachis = addSpike(scene, path);
  [0.28, 0.38, 0.52, 0.64].forEach((t, index) => {
    const sign = index % 2 ? 1 : -1;
    const halfLength = 80 * (1 - t);
    const middle = movePoint(rachis.getPoint(t), rotateFrame(rachis.getFrame(t), sign * 50).forward, halfLength);
    const tip = movePoint(middle, rotateFrame(rachis.getFrame(t), sign * 30).forward, halfLength);
    addSpike(scene, [rachis.getPoint(t), middle, tip]);
  });
}

function composeScene(scene: Scene): void {
  const bark = {
    ramp: palette.GRAY_BARK_RAMP,
    secondaryRamp: palette.BROWN_RAMP,
    grooveCount: 12,
    roughness: 0.12,
    hasNodes: true,
  };
  const woodyPath = "70,1128 200,1072 340,1056 480,1016 630,1016 780,980";
  const woodyStem = addStem(scene, { ...bark, path: woodyPath, radii: [18, 14, 6], cutBase: "solid" });
  const style = {
    ramp: SHOOT_RAMP,
    secondaryRamp: palette.BROWN_RAMP,
    secondaryWeights: [1, 0.3, 0, 0],
    radii: [8.5, 6, 3.6],
  };
  for (const { t, path, length, spike } of SHOOTS) {
    const stem = addPairedShoot(scene, {
      stem: { ...style, path: [woodyStem.getPoint(t), path] },
      leaf: { blade: BLADE, length, droop: -0.1, twist: 38 },
      scales: [0.9, 1.04, 1, spike ? 0.62 : 0.8],
      angles: [68, 60, 50],
      axillaryScale: 0.42,
    });
    if (spike) addPanicle(scene, [stem.getPoint(1), spike]);
  }
  const spots = { count: 2200, radius: 0.9, color: "#dde6da" };
  addBlade(scene, { ...BLADE, spots, midrib: "660,1136 820,1104,10 980,1090" });
  addBlade(scene, { ...FRUIT_BRACT, midrib: "1084,1148 1088,1094,14 1092,1040" });
}

export default { composeScene, thumbnailRegion: { left: 485, top: 90, size: 440 } } satisfies PlantIllustration;
