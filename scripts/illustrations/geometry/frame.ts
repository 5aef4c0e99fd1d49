import { MathUtils, Vector3 } from "three";

/** Orthonormal basis. */
export type Frame = {
  forward: Vector3;
  side: Vector3;
  normal: Vector3;
};

export const FULL_TURN = 2 * Math.PI;
export const GOLDEN_ANGLE = Math.PI * (3 - Math.sqrt(5));
export const VIEW_AXIS = new Vector3(0, 0, 1);

/** Keeps the projection non-zero when the normal hint is parallel to the direction. */
const HINT_PERTURBATION = new Vector3(1e-6, 2e-6, 0);

export function createFrame(direction: Vector3, normalHint: Vector3 = VIEW_AXIS, rollDegrees: number = 0): Frame {
  const forward = direction.clone().normalize();
  const normal = normalHint.clone().add(HINT_PERTURBATION).projectOnPlane(forward).normalize();
  if (rollDegrees) normal.applyAxisAngle(forward, MathUtils.degToRad(rollDegrees));
  return { forward, normal, side: normal.clone().cross(forward) };
}

/** Rotates `frame` about its normal; positive `degrees` turn towards `frame.side` (clockwise on screen). */
export function rotateFrame(frame: Frame, degrees: number): Frame {
  return createFrame(frame.forward.clone().applyAxisAngle(frame.normal, MathUtils.degToRad(degrees)), frame.normal);
}

/** Unit vector `degrees` clockwise from screen-up, tilted towards the viewer by `z`. */
export function createDirection(degrees: number, z: number = 0): Vector3 {
  const radians = MathUtils.degToRad(degrees);
  return new Vector3(Math.sin(radians), -Math.cos(radians), z).normalize();
}

export function movePoint(point: Vector3, direction: Vector3, distance: number): Vector3 {
  return point.clone().addScaledVector(direction, distance);
}

export function offsetPoint(point: Vector3, x: number, y: number, z: number = 0): Vector3 {
  return new Vector3(point.x + x, point.y + y, point.z + z);
}

export function transformPoint(origin: Vector3, frame: Frame, forward: number, side: number, normal: number): Vector3 {
  return movePoint(origin, frame.forward, forward)
    .addScaledVector(frame.side, side)
    .addScaledVector(frame.normal, normal);
}

/** Unit vector perpendicular to `frame.forward`; `azimuth` is in radians, and pi gives `frame.normal`. */
export function getRadialVector(frame: Frame, azimuth: number): Vector3 {
  return frame.normal.clone().multiplyScalar(-Math.cos(azimuth)).addScaledVector(frame.side, -Math.sin(azimuth));
}

/** The radial vector at `azimuth`, raised towards `frame.forward` by `elevationDegrees`. */
export function getElevatedVector(frame: Frame, azimuth: number, elevationDegrees: number): Vector3 {
  const elevation = MathUtils.degToRad(elevationDegrees);
  return getRadialVector(frame, azimuth)
    .multiplyScalar(Math.cos(elevation))
    .addScaledVector(frame.forward, Math.sin(elevation));
}

/** Point `index` of a Fibonacci lattice that covers a sphere evenly; u runs between the poles and v around them. */
export function sampleSphereLattice(index: number, count: number): { u: number; v: number } {
  return { u: Math.acos(1 - (2 * index + 1) / count) / Math.PI, v: ((index * GOLDEN_ANGLE) / FULL_TURN) % 1 };
}
