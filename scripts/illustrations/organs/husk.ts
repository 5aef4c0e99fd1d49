import { MathUtils, type Vector3 } from "three";
import {
  FULL_TURN,
  createFrame,
  getElevatedVector,
  getRadialVector,
  movePoint,
  sampleSphereLattice,
} from "../geometry/frame";
import { type Scene, type Surface, addSurface } from "../rendering/scene";
import type { Attachment } from "./attachment";
import { addEdgeOutlines } from "./markings";
import { BROWN_OUTLINE } from "./palette";
import { type GlossyStyle, shadeSolid } from "./solidShader";

export type HuskStyle = {
  valveCount: number;
  /** Wall thickness as a fraction of the radius. */
  thickness: number;
  exterior: GlossyStyle;
  lining: GlossyStyle;
  spinesPerValve: number;
};

export type HuskPlacement = {
  center: Vector3;
  axis: Vector3;
  radius: number;
  /** Degrees by which the apex of each valve bends outwards about the base; 0 is closed. */
  opening: number;
  /** Rotation about `axis`, in valves. */
  phase?: number;
};

/** u runs from base to apex, v across the valve, and `depth` from the outer face (0) to the inner face (1). */
type ValveMapping = (u: number, v: number, depth: number) => Vector3;

const SEGMENT_COUNT = 40;
const SPINELESS_BORDER = 0.04;

function createValveMapping(options: HuskStyle & HuskPlacement, index: number): ValveMapping {
  const { center, radius, valveCount, thickness, opening, phase = 0 } = options;
  const frame = createFrame(options.axis);
  const base = movePoint(center, frame.forward, -radius);
  const getAzimuth = (v: number): number => ((index + phase + v) / valveCount) * FULL_TURN;
  const hinge = frame.forward.clone().cross(getRadialVector(frame, getAzimuth(0.5)));
  return (u, v, depth) => {
    const direction = getElevatedVector(frame, getAzimuth(v), MathUtils.lerp(-89.5, 89.5, u));
    const point = movePoint(center, direction, radius * (1 - thickness * depth));
    return point
      .sub(base)
      .applyAxisAngle(hinge, MathUtils.degToRad(opening * u))
      .add(base);
  };
}

function addValveFace(scene: Scene, style: GlossyStyle, radius: number, getPoint: Surface["getPoint"]): void {
  const { outline = BROWN_OUTLINE, shadowStrength } = style;
  const surface = addSurface(scene, {
    uCount: SEGMENT_COUNT,
    vCount: SEGMENT_COUNT,
    getPoint,
    shadeFragment: (fragment) => shadeSolid(style, radius, fragment),
    outline,
    shadowStrength,
  });
  addEdgeOutlines(scene, surface, outline);
}

function listSpineAttachments(mapPoint: ValveMapping, count: number): Attachment[] {
  return Array.from({ length: count }, (_, index) => {
    const lattice = sampleSphereLattice(index, count);
    const v = MathUtils.lerp(SPINELESS_BORDER, 1 - SPINELESS_BORDER, lattice.v);
    const origin = mapPoint(lattice.u, v, 0);
    const innerPoint = mapPoint(lattice.u, v, 1);
    return { origin, axis: origin.clone().sub(innerPoint).normalize() };
  });
}

/** Adds a spherical husk that splits into valves, and returns evenly spread attachments for its spines. */
export function addHusk(scene: Scene, options: HuskStyle & HuskPlacement): Attachment[] {
  const { radius, exterior, lining } = options;
  const valves = Array.from({ length: options.valveCount }, (_, index) => createValveMapping(options, index));
  for (const mapPoint of valves) {
    addValveFace(scene, exterior, radius, (u, v) => mapPoint(u, v, 0));
    if (options.opening === 0) continue;
    addValveFace(scene, lining, radius, (u, v) => mapPoint(u, v, 1));
    for (const edge of [0, 1]) addValveFace(scene, lining, radius, (u, depth) => mapPoint(u, edge, depth));
  }
  return valves.flatMap((mapPoint) => listSpineAttachments(mapPoint, options.spinesPerValve));
}
