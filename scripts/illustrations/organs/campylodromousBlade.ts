import type { Vector3 } from "three";
import type { Frame } from "../geometry/frame";
import { type Scene, addSurface } from "../rendering/scene";
import { type BladeOptions, addBlade } from "./blade/blade";

type CampylodromousBladeOptions = Omit<BladeOptions, "profile" | "venation">;

const OVATE_PROFILE = "0,0 0.012,0.3 0.08,0.72 0.26,1 0.5,0.8 0.72,0.36 0.87,0.1 1,0";
/** Additional rotation in radians of a point that lies perpendicular to the midrib at its base. */
const LOBE_ROTATION = 1.15;

function rotateAboutBase(point: Vector3, base: Vector3, frame: Frame): Vector3 {
  const offset = point.clone().sub(base);
  const fraction = Math.atan2(offset.dot(frame.side), Math.max(0, offset.dot(frame.forward))) / (Math.PI / 2);
  return offset.applyAxisAngle(frame.normal, LOBE_ROTATION * fraction ** 3).add(base);
}

/**
 * Adds a cordate blade whose main veins curve from the base to the tip. It deforms an ovate, parallel-veined blade,
 * because parallel veins on a cordate profile cross the basal sinus.
 */
export function addCampylodromousBlade(scene: Scene, options: CampylodromousBladeOptions): void {
  const source: Scene = { surfaces: [], strokes: [] };
  const blade = addBlade(source, { ...options, profile: OVATE_PROFILE, venation: "parallel" });
  const base = blade.getPoint(0);
  const frame = blade.getFrame(0, options.roll?.[0]);
  const deformPoint = (point: Vector3): Vector3 => rotateAboutBase(point, base, frame);
  const surface = addSurface(scene, {
    ...blade.surface,
    getPoint: (u, v) => deformPoint(blade.surface.getPoint(u, v)),
  });
  for (const stroke of source.strokes) {
    scene.strokes.push({ ...stroke, surface, points: stroke.points.map(deformPoint) });
  }
}
