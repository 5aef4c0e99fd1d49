import { CubicBezierCurve3, type Vector3 } from "three";
import { type Curve, type PathInput, createCurve, parsePath } from "../geometry/curve";
import { movePoint, offsetPoint } from "../geometry/frame";
import { computeSmoothstep, interpolateValues, sampleRange } from "../geometry/interpolation";
import type { Scene } from "../rendering/scene";
import { type Blade, type BladeOptions, addBlade } from "./blade/blade";
import type { BladeStyle } from "./blade/bladeStyle";
import { type Stem, type StemStyle, addStem } from "./stem";

type StalkedLeafOptions = BladeOptions & {
  /** Points of the petiole before the blade; it continues into the midrib. */
  petiolePath: PathInput;
  petiole: StemStyle & { radii: number[] };
};

export type LeafPlacement = Partial<BladeOptions> & {
  midrib: PathInput;
  /** Index of the stem's control point that bears the leaf; defaults to 0. */
  nodeIndex?: number;
};

type StalkedLeavesOptions = {
  blade: BladeStyle;
  placements: LeafPlacement[];
  /** Radii from the node to the base of the blade, as fractions of the blade length. */
  petioleRadiusRatios: number[];
  petiole?: StemStyle;
  /** Stops each petiole at the base of its blade; by default it continues a short way along the midrib. */
  endsAtBlade?: boolean;
};

type StalkedLeaf = {
  blade: Blade;
  petiole: Stem;
};

const START_RISE_RATIO = 0.17;
const END_HANDLE_RATIO = 0.3;
const PETIOLE_SEGMENT_COUNT = 4;
const RADIUS_SEGMENT_COUNT = 40;
const MIDRIB_OVERLAP = 0.18;
const OVERLAP_TAPER = 0.6;

/** Returns a path that rises from `node`, is tangent to the midrib at the base of `blade` and sinks into it at `overlap`. */
function createPetiolePath(node: Vector3, blade: Blade, overlap: number): Vector3[] {
  const base = blade.getPoint(0);
  const distance = node.distanceTo(base);
  const startHandle = offsetPoint(node.clone().lerp(base, 0.2), 0, -START_RISE_RATIO * distance);
  const endHandle = movePoint(base, blade.getFrame(0).forward, -END_HANDLE_RATIO * distance);
  const points = new CubicBezierCurve3(node, startHandle, endHandle, base).getPoints(PETIOLE_SEGMENT_COUNT);
  if (overlap === 0) return points;
  return [...points, blade.getPoint(overlap / 2), offsetPoint(blade.getPoint(overlap), 0, 0, -4)];
}

/** Interpolates `radiusRatios` up to the base of the blade, and tapers the part that overlaps the midrib. */
function computePetioleRadii(
  radiusRatios: number[],
  pathLength: number,
  bladeLength: number,
  overlap: number,
): number[] {
  const baseFraction = 1 - (overlap * bladeLength) / pathLength;
  return sampleRange(RADIUS_SEGMENT_COUNT, (t) => {
    const taper = t > baseFraction ? 1 - OVERLAP_TAPER * computeSmoothstep(baseFraction, 1, t) : 1;
    return interpolateValues(radiusRatios, t / baseFraction) * bladeLength * taper;
  });
}

/** Adds blades along explicit midribs, and joins each one to a node of `stem` with a curved petiole. */
export function addStalkedLeaves(scene: Scene, stem: Curve, options: StalkedLeavesOptions): StalkedLeaf[] {
  const overlap = options.endsAtBlade ? 0 : MIDRIB_OVERLAP;
  return options.placements.map(({ nodeIndex = 0, ...placement }) => {
    const blade = addBlade(scene, { ...options.blade, ...placement });
    const path = createPetiolePath(stem.getNode(nodeIndex), blade, overlap);
    const radii = computePetioleRadii(options.petioleRadiusRatios, createCurve(path).length, blade.length, overlap);
    return { blade, petiole: addStem(scene, { ...options.petiole, path, radii }) };
  });
}

/** Adds a leaf whose petiole and midrib both follow explicit paths. */
export function addStalkedLeaf(scene: Scene, options: StalkedLeafOptions): StalkedLeaf {
  const blade = addBlade(scene, options);
  const overlap = [blade.getPoint(0), blade.getPoint(0.09), offsetPoint(blade.getPoint(0.2), 0, 0, -4)];
  return {
    blade,
    petiole: addStem(scene, { ...options.petiole, path: [...parsePath(options.petiolePath), ...overlap] }),
  };
}
