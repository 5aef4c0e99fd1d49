import { FULL_TURN, createFrame, getRadialVector, movePoint, offsetPoint } from "../geometry/frame";
import { sampleRange } from "../geometry/interpolation";
import { createRandom } from "../geometry/random";
import { createRamp } from "../rendering/color";
import type { Scene, StrokeStyle, Surface } from "../rendering/scene";
import type { Attachment } from "./attachment";
import type { BladeStyle } from "./blade/bladeStyle";
import { GREEN_SEPAL, WHITE_PETAL } from "./blade/presets";
import { addStamens, addWhorl } from "./flower";
import { addOvoid } from "./fruit";
import { COOL_LEAF_RAMP, FINE_OUTLINE, WHITE_RAMP } from "./palette";
import { addRevolvedSurface } from "./revolvedSurface";
import { addStem } from "./stem";

const MAUVE_RAMP = createRamp("#fbecf6 #e8badc #cc88c0 #9e569a #623064");
const PETAL: BladeStyle = {
  ...WHITE_PETAL,
  profile: "0,0.12 0.25,0.3 0.6,0.82 0.92,1 1.1,0.72 1.1,0.3 1,0",
  aspectRatio: 0.68,
  veinCount: 0,
  ramp: MAUVE_RAMP,
  outline: { color: "#5c2458", width: 1 },
  toneOffset: 0.03,
  undulation: 0.1,
  relief: 0.05,
};
const PETAL_VEIN: StrokeStyle = { color: "#721c6c", width: 3, opacity: 0.8 };
const SEPAL: BladeStyle = { ...GREEN_SEPAL, aspectRatio: 0.8, toneOffset: 0.08 };
const NUTLET_COUNT = 10;

function addPetalVeins(scene: Scene, surface: Surface): void {
  for (const spread of [-0.33, -0.17, 0, 0.17, 0.33]) {
    const points = sampleRange(14, (t) =>
      surface.getPoint(0.04 + t * (spread ? 0.84 : 0.74), 0.5 + spread * t ** 1.25),
    );
    scene.strokes.push({ ...PETAL_VEIN, kind: "line", surface, points });
  }
}

function addStamenColumn(scene: Scene, { origin, axis }: Attachment): void {
  const column = addStem(scene, {
    path: [origin, offsetPoint(movePoint(origin, axis, 40), 0, -16)],
    radii: [8, 5.5],
    ramp: MAUVE_RAMP,
    toneOffset: -0.4,
    outline: PETAL.outline,
  });
  for (const t of [0.75, 1]) {
    addStamens(scene, {
      origin: column.getPoint(t),
      axis,
      count: 11,
      length: 14,
      baseRadius: 3,
      elevations: [0, 85 * t],
      antherRamp: WHITE_RAMP,
      antherRadius: 3,
    });
  }
}

export function addMallowFlower(scene: Scene, { origin, axis }: Attachment, length: number): void {
  const ring = { axis, count: 5, baseRadius: 6, phase: createRandom(origin)(), jitter: 4 };
  const petals = addWhorl(scene, { ...ring, origin, blade: PETAL, length, elevations: [28, 6] });
  for (const { surface } of petals) addPetalVeins(scene, surface);
  addWhorl(scene, {
    ...ring,
    origin: movePoint(origin, axis, -4),
    blade: SEPAL,
    length: length * 0.3,
    elevations: [10, 0],
    phase: ring.phase + 0.5,
  });
  addStamenColumn(scene, { origin, axis });
}

export function addMallowBud(scene: Scene, attachment: Attachment): void {
  addRevolvedSurface(scene, {
    ...attachment,
    length: createRandom(attachment.origin)(42, 58),
    profile: "0,0.05 0.3,0.22 0.7,0.21 1,0",
    ramp: MAUVE_RAMP,
    ribs: { count: 7, depth: 0.08 },
    outline: PETAL.outline,
  });
  addRevolvedSurface(scene, {
    ...attachment,
    length: 32,
    profile: "-0.05,0.1 0.2,0.42 0.6,0.5 1,0.48",
    lobes: { count: 5, depth: 0.45, isPointed: true },
    outline: FINE_OUTLINE,
  });
  addWhorl(scene, { ...attachment, blade: GREEN_SEPAL, count: 3, length: 22, baseRadius: 3, elevations: [0, 30] });
}

/** Adds the schizocarp: a ring of wedge-shaped nutlets inside the calyx. */
export function addMallowFruit(scene: Scene, { origin, axis }: Attachment, radius: number): void {
  addWhorl(scene, {
    origin,
    axis,
    blade: { ...SEPAL, ramp: COOL_LEAF_RAMP, aspectRatio: 1 },
    count: 5,
    length: radius * 1.4,
    baseRadius: radius * 0.3,
    elevations: [5, 36],
  });
  const center = movePoint(origin, axis, radius * 0.45);
  const style = { outline: FINE_OUTLINE, toneOffset: -0.2, hatchOpacity: 0.2, shadowStrength: 0.4 };
  for (let index = 0; index < NUTLET_COUNT; index++) {
    const radial = getRadialVector(createFrame(axis), (index / NUTLET_COUNT) * FULL_TURN);
    addRevolvedSurface(scene, {
      ...style,
      origin: center,
      axis: radial,
      length: radius,
      profile: "0.1,0.02 0.5,0.16 0.84,0.26 0.97,0.19 1,0",
    });
  }
  addOvoid(scene, {
    ...style,
    center: movePoint(center, axis, radius * 0.1),
    axis,
    radius: radius * 0.28,
    elongation: 0.5,
  });
}
