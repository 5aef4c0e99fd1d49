import { CubicBezierCurve3, type Vector3 } from "three";
import { type Curve, type PathInput, createCurve } from "../geometry/curve";
import { movePoint, offsetPoint } from "../geometry/frame";
import { computeSmoothstep, interpolateValues, sampleRange } from "../geometry/interpolation";
import { type Blade, type BladeOptions, addBlade } from "./blade/blade";
import type { BladeStyle } from "./blade/bladeStyle";
import { type Stem, type StemStyle, addStem } from "./stem";
import type { Scene } from "../rendering/scene";

export interface LeafPlacement extends Partial<BladeOptions> {
  midrib: PathInput;
  /** Index of the stem's control point that bears the leaf; defaults to 0. */
  nodeIndex?: number;
}

export interface PlacedLeavesOptions {
  blade: BladeStyle;
  placements: LeafPlacement[];
  /** Radii from the node to the base of the blade, as fractions of the blade length. */
  petioleRadiusRatios: number[];
  petiole?: StemStyle;
}

export interface PlacedLeaf {
  blade: Blade;
  petiole: Stem;
}

const START_RISE_RATIO = 0.17;
const END_HANDLE_RATIO = 0.3;
const PETIOLE_SEGMENT_COUNT = 4;
const RADIUS_SEGMENT_COUNT = 40;
const MIDRIB_OVERLAP = 0.18;
const OVERLAP_TAPER = 0.6;

/** Returns a path that rises from `node`, is tangent to the midrib at the base of `blade` and then sinks into it. */
function createPetiolePath(node: Vector3, blade: Blade): Vector3[] {
  const base = blade.getPoint(0);
  const distance = node.distanceTo(base);
  const startHandle = offsetPoint(node.clone().lerp(base, 0.2), 0, -START_RISE_RATIO * distance);
  const endHandle = movePoint(base, blade.getFrame(0).forward, -END_HANDLE_RATIO * distance);
  const points = new CubicBezierCurve3(node, startHandle, endHandle, base).getPoints(PETIOLE_SEGMENT_COUNT);
  return [...points, blade.getPoint(MIDRIB_OVERLAP / 2), offsetPoint(blade.getPoint(MIDRIB_OVERLAP), 0, 0, -4)];
}

/** Interpolates `radiusRatios` up to the base of the blade, and tapers the part that overlaps the midrib. */
function computePetioleRadii(radiusRatios: number[], pathLength: number, bladeLength: number): number[] {
  const baseFraction = 1 - (MIDRIB_OVERLAP * bladeLength) / pathLength;
  return sampleRange(RADIUS_SEGMENT_COUNT, (t) => {
    const taper = 1 - OVERLAP_TAPER * computeSmoothstep(baseFraction, 1, t);
    return interpolateValues(radiusRatios, t / baseFraction) * bladeLength * taper;
  });
}

/** Adds blades along explicit midribs, and joins each one to a node of `stem` with a curved petiole. */
export function addPlacedLeaves(scene: Scene, stem: Curve, options: PlacedLeavesOptions): PlacedLeaf[] {
  return options.placements.map(({ nodeIndex = 0, ...placement }) => {
    const blade = addBlade(scene, { ...options.blade, ...placement });
    const path = createPetiolePath(stem.getNode(nodeIndex), blade);
    const radii = computePetioleRadii(options.petioleRadiusRatios, createCurve(path).length, blade.length);
    return { blade, petiole: addStem(scene, { ...options.petiole, path, radii }) };
  });
}
