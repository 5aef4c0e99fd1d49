import { Vector3 } from "three";
import { FULL_TURN, GOLDEN_ANGLE, createFrame, getRadialVector, movePoint, transformPoint } from "../geometry/frame";
import { computeSmoothstep, interpolateValues } from "../geometry/interpolation";
import { sampleNoise } from "../geometry/noise";
import { createRandom, jitterVector, sampleNoiseOffset } from "../geometry/random";
import { type ColorRamp, mixRamps } from "../rendering/color";
import { computeShade } from "../rendering/lighting";
import { type Scene, type StrokeStyle, type Surface, addSurface } from "../rendering/scene";
import type { Attachment } from "./attachment";
import { BROWN_OUTLINE } from "./palette";
import { type GlossyStyle, addSolidHatching, shadeSolid } from "./solidShader";

export type OvoidStyle = GlossyStyle & {
  radius: number;
  /** Axial radius divided by `radius`. */
  elongation?: number;
  /** Radius multipliers from base to apex. */
  radiusScales?: number[];
};

export type Ovoid = {
  surface: Surface;
  center: Vector3;
  /** The end opposite the stalk, where a calyx attaches. */
  apex: Attachment;
};

type AggregateFruitOptions = Attachment & {
  radius: number;
  ramp: ColorRamp;
  apexRamp?: ColorRamp;
};

const DEFAULT_AXIS = new Vector3(0.1, 1, 0);
const DRUPELET_OUTLINE: StrokeStyle = { color: "#241014", width: 0.9 };
const STYLE_REMNANT_STROKE: StrokeStyle = { color: "#8a6238", width: 1 };
const CORE_RADIUS_RATIO = 0.78;

/** Adds an ovoid around `center`: anther, ovary, seed or bud. */
export function addOvoid(scene: Scene, options: OvoidStyle & { center: Vector3; axis?: Vector3 }): Ovoid {
  const { center, radius, axis = DEFAULT_AXIS, elongation = 1, radiusScales = [1] } = options;
  const frame = createFrame(axis);
  const noiseOffset = sampleNoiseOffset(createRandom(center, radius));
  const segmentCount = Math.ceil(7 + radius);
  const surface = addSurface(scene, {
    uCount: segmentCount,
    vCount: segmentCount,
    getPoint(u, v) {
      const axial = -Math.cos(u * Math.PI);
      const radial = getRadialVector(frame, v * FULL_TURN);
      const variation = 0.05 * sampleNoise(noiseOffset + radial.x * 0.8 + axial * 0.6, radial.y * 0.8 + radial.z * 0.7);
      const scale = Math.sin(u * Math.PI) * interpolateValues(radiusScales, (axial + 1) / 2) * (1 + variation);
      return movePoint(center, frame.forward, axial * radius * elongation).addScaledVector(
        radial,
        0.01 + radius * scale,
      );
    },
    shadeFragment: (fragment) => shadeSolid(options, radius, fragment),
    outline: options.outline ?? BROWN_OUTLINE,
    shadowStrength: options.shadowStrength,
  });
  addSolidHatching(scene, surface, options, radius);
  const apex = { origin: movePoint(center, frame.forward, radius * elongation * 0.96), axis: frame.forward };
  return { surface, center, apex };
}

/** Adds an ovoid whose base is at `origin`: berry, drupe, hip or pome. `apexScar` is the remnant of the style. */
export function addBerry(scene: Scene, options: OvoidStyle & Attachment & { apexScar?: OvoidStyle }): Ovoid {
  const { origin, axis, radius, apexScar, elongation = 1 } = options;
  const center = movePoint(origin, axis.clone().normalize(), radius * elongation * 0.94);
  const berry = addOvoid(scene, { ...options, center });
  if (apexScar) addOvoid(scene, { ...apexScar, center: berry.apex.origin });
  return berry;
}

/** Adds two ovoids side by side; `offset` locates each center in radii, along `axis` and then across it. */
export function addTwinFruit(scene: Scene, options: OvoidStyle & Attachment & { offset: [number, number] }): Ovoid[] {
  const { origin, axis, radius } = options;
  const [axial, lateral] = options.offset;
  return [-1, 1].map((sign) => {
    const center = transformPoint(origin, createFrame(axis), radius * axial, sign * radius * lateral, 0);
    return addOvoid(scene, { ...options, center });
  });
}

function addDrupelet(scene: Scene, center: Vector3, outward: Vector3, radius: number, ramp: ColorRamp): void {
  const getRandom = createRandom(center);
  const shade = computeShade(outward);
  addOvoid(scene, {
    center,
    radius,
    ramp,
    axis: jitterVector(new Vector3(), 1, getRandom),
    elongation: getRandom(0.95, 1.14),
    gloss: Math.max(0.2, 1.15 - shade * 0.8) * getRandom(0.65, 1),
    toneOffset: (shade - 0.45) * 0.34 + getRandom(-0.05, 0.05),
    outline: DRUPELET_OUTLINE,
    shadowStrength: 0.7,
  });
  if (getRandom() > 0.55) return;
  const base = movePoint(center, outward, radius);
  const tip = jitterVector(movePoint(base, outward, 4.5), 2, getRandom);
  scene.strokes.push({ ...STYLE_REMNANT_STROKE, kind: "line", points: [base, tip] });
}

/** Adds drupelets on a jittered Fibonacci lattice. */
export function addAggregateFruit(scene: Scene, options: AggregateFruitOptions): void {
  const { origin, axis, radius, ramp, apexRamp = ramp } = options;
  const getRandom = createRandom(origin, radius);
  const frame = createFrame(axis);
  const elongation = getRandom(1.15, 1.32);
  const count = Math.round(32 + radius * 0.46);
  const center = movePoint(origin, frame.forward, radius * elongation * 0.92);
  const coreRadius = radius * CORE_RADIUS_RATIO;
  addOvoid(scene, { center, axis, radius: coreRadius, elongation, ramp, toneOffset: 0.5 });
  for (let index = 0; index < count; index++) {
    const axial = 1 - (2 * index + 1) / count;
    const offset = getRadialVector(frame, index * GOLDEN_ANGLE + getRandom(-0.11, 0.11));
    offset.multiplyScalar(Math.sqrt(1 - axial * axial)).addScaledVector(frame.forward, axial * elongation);
    if (offset.z < -0.45) continue;
    const position = movePoint(center, offset, coreRadius * getRandom(0.94, 1.07));
    const apexWeight = computeSmoothstep(-0.5, 0.8, axial + getRandom(-0.6, 0.6));
    const drupeletRadius = ((coreRadius * 2.35) / Math.sqrt(count)) * getRandom(0.84, 1.17);
    addDrupelet(scene, position, offset.normalize(), drupeletRadius, mixRamps(ramp, apexRamp, apexWeight));
  }
}
