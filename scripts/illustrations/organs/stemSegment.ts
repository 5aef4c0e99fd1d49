import type { Vector3 } from "three";
import { type CrossSection, SQUARE_CORNER_COUNT, sampleCrossSection } from "../geometry/crossSection";
import { createFrame, getRadialVector, movePoint } from "../geometry/frame";
import { computeSmoothstep } from "../geometry/interpolation";
import { sampleNoise } from "../geometry/noise";
import { type Scene, type Surface, addSurface } from "../rendering/scene";
import type { Attachment } from "./attachment";
import { type SolidStyle, addLongitudinalStrokes, addRingOutline } from "./markings";
import { GREEN_OUTLINE, STEM_RAMP } from "./palette";
import { addSolidHatching, shadeSolid } from "./solidShader";

type StemSegmentOptions = Attachment &
  SolidStyle & {
    length: number;
    radius: number;
    crossSection: CrossSection;
  };

function computeSurfacePoint(options: StemSegmentOptions, u: number, v: number): Vector3 {
  const frame = createFrame(options.axis);
  const { azimuth, scale } = sampleCrossSection(options.crossSection, v);
  const center = movePoint(options.origin, frame.forward, u * options.length);
  return movePoint(center, getRadialVector(frame, azimuth), options.radius * scale);
}

function addEndFace(scene: Scene, wall: Surface, center: Vector3): void {
  const face = addSurface(scene, {
    uCount: 6,
    vCount: wall.vCount,
    getPoint: (u, v) => center.clone().lerp(wall.getPoint(1, v), u),
    shadeFragment({ u, x, y }) {
      const tone = 0.05 + 0.4 * computeSmoothstep(0.62, 0.9, u) + 0.06 * sampleNoise(x / 3, y / 3);
      return { color: STEM_RAMP(tone), tone };
    },
  });
  addRingOutline(scene, face, 1, GREEN_OUTLINE);
}

/** Adds a magnified stem piece with a transverse cut at its tip. Square corners are at v = 0, 0.25, 0.5 and 0.75. */
export function addStemSegment(scene: Scene, options: StemSegmentOptions): { surface: Surface; tip: Vector3 } {
  const style = { outline: GREEN_OUTLINE, ...options };
  const surface = addSurface(scene, {
    uCount: 40,
    vCount: 64,
    getPoint: (u, v) => computeSurfacePoint(options, u, v),
    shadeFragment: (fragment) => shadeSolid(style, options.radius, fragment),
    outline: style.outline,
  });
  const tip = movePoint(options.origin, options.axis.clone().normalize(), options.length);
  addEndFace(scene, surface, tip);
  addRingOutline(scene, surface, 0, style.outline);
  addSolidHatching(scene, surface, style, options.radius);
  if (options.crossSection === "square") {
    addLongitudinalStrokes(scene, surface, SQUARE_CORNER_COUNT, { ...style.outline, kind: "outline" });
  }
  return { surface, tip };
}
