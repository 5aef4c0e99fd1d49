import type { Color, Vector3 } from "three";
import { type Curve, createCurve, parsePath } from "../geometry/curve";
import { type Frame, FULL_TURN, createFrame, getRadialVector, transformPoint } from "../geometry/frame";
import { sampleNoise } from "../geometry/noise";
import { type Fragment, type Scene, type ShadedFragment, type Surface, addSurface } from "../rendering/scene";
import type { Attachment } from "./attachment";
import { addLongitudinalStrokes, addRingOutline } from "./markings";
import { BROWN_OUTLINE } from "./palette";
import { type GlossyStyle, addSolidHatching, shadeSolid } from "./solidShader";

export type RevolvedStyle = GlossyStyle & {
  /** "axial,radius" points from base to tip, in units of `length`. A last radius above 0 leaves an open mouth. */
  profile: string;
  /** Style of the inner face of an open shape. */
  interior?: GlossyStyle;
  /** Cuts the rim into lobes; `depth` is a fraction of the profile's arc length. */
  lobes?: { count: number; depth: number; isPointed?: boolean };
  /** Lengthwise ridges; `depth` is a fraction of the radius, and negative values make furrows. */
  ribs?: { count: number; depth: number; waviness?: number };
  /** Shortens the side that faces the viewer by this fraction, which exposes the inside of the mouth. */
  mouthSlant?: number;
  /** Sideways displacement of the tip as a fraction of `length`. */
  bend?: number;
  roughness?: number;
};

export type RevolvedOptions = RevolvedStyle &
  Attachment & {
    length: number;
    /** Mutates the shaded color of each fragment on the inner face. */
    applyInteriorPattern?(color: Color, fragment: Fragment): void;
  };

const MESH_SPACING = 2;
const RIB_WAVE_FREQUENCY = 55;

/** Returns the fraction of the profile that the meridian at `v` covers. */
function computeRimExtent({ lobes, mouthSlant = 0 }: RevolvedStyle, v: number): number {
  const extent = 1 - mouthSlant * Math.sin(v * Math.PI) ** 2;
  if (!lobes) return extent;
  const tipDistance = Math.abs(2 * ((v * lobes.count) % 1) - 1);
  return extent * (1 - lobes.depth * tipDistance ** (lobes.isPointed ? 1.1 : 2.8));
}

function computeSurfacePoint(options: RevolvedOptions, profile: Curve, frame: Frame, u: number, v: number): Vector3 {
  const { origin, length, ribs, bend = 0, roughness = 0.025 } = options;
  const { x: axial, y: radius } = profile.getPoint(u * computeRimExtent(options, v));
  const wave = (ribs?.waviness ?? 0) * Math.sin(u * RIB_WAVE_FREQUENCY + 2 * Math.sin(v * FULL_TURN * 3));
  const radial = getRadialVector(frame, v * FULL_TURN + wave);
  const rib = ribs ? (ribs.depth + wave) * Math.cos(v * Math.PI * ribs.count) ** 6 : 0;
  const variation = roughness * sampleNoise(origin.x + radial.x * 0.8 + axial / 50, radial.y * 0.8 + radial.z * 0.7);
  const center = transformPoint(origin, frame, axial, (bend * axial * axial) / length, 0);
  return center.addScaledVector(radial, Math.max(0.01, radius * (1 + rib + variation)));
}

function shadeFace(options: RevolvedOptions, radius: number, fragment: Fragment): ShadedFragment {
  if (!fragment.isBackFace) return shadeSolid(options, radius, fragment);
  const shaded = shadeSolid(options.interior ?? options, radius, fragment);
  options.applyInteriorPattern?.(shaded.color, fragment);
  return shaded;
}

/** Revolves `profile` about `axis`: bell, tube, cup, bud, bulb, taproot, capsule or nut. */
export function addRevolvedSurface(scene: Scene, options: RevolvedOptions): { surface: Surface } {
  const { outline = BROWN_OUTLINE, ribs, lobes } = options;
  const controlPoints = parsePath(options.profile).map((point) => point.multiplyScalar(options.length));
  const profile = createCurve(controlPoints);
  const radius = Math.max(...controlPoints.map(({ y }) => y));
  const frame = createFrame(options.axis);
  const sectorCount = 2 * (lobes?.count ?? ribs?.count ?? 2);
  const surface = addSurface(scene, {
    uCount: Math.max(12, Math.ceil(profile.length / MESH_SPACING)),
    vCount: sectorCount * Math.max(3, Math.ceil((radius * 2) / sectorCount)),
    getPoint: (u, v) => computeSurfacePoint(options, profile, frame, u, v),
    shadeFragment: (fragment) => shadeFace(options, radius, fragment),
    outline,
    shadowStrength: options.shadowStrength,
  });
  for (const u of [0, 1]) addRingOutline(scene, surface, u, outline);
  addSolidHatching(scene, surface, options, radius);
  addLongitudinalStrokes(scene, surface, ribs?.count ?? 0, {
    ...outline,
    kind: "hatch",
    opacity: 0.5,
    minimumTone: -1,
  });
  return { surface };
}
