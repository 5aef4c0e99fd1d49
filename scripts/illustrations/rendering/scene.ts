import type { Color, Vector3 } from "three";

/** Width and height of the canvas. x points right, y down and z at the viewer; 1 unit is 1 output pixel. */
export const CANVAS_SIZE = 1200;

export type Fragment = {
  u: number;
  v: number;
  x: number;
  y: number;
  /** Always faces the viewer. */
  normal: Vector3;
  tangentU: Vector3;
  tangentV: Vector3;
  isBackFace: boolean;
  /** Cast shadow in [0, 1]. */
  shadow: number;
  noiseOffset: number;
};

export type ShadedFragment = {
  color: Color;
  /** Sets the width of hatch strokes at this pixel. */
  tone: number;
};

export type StrokeStyle = {
  color: string;
  width: number;
  opacity?: number;
};

/** Parametric surface over (u, v) in [0, 1], tessellated into `uCount` by `vCount` quads. */
export type Surface = {
  uCount: number;
  vCount: number;
  getPoint(u: number, v: number): Vector3;
  containsPoint?(u: number, v: number): boolean;
  shadeFragment(fragment: Fragment): ShadedFragment;
  /** Style of the automatically extracted silhouettes. */
  outline?: StrokeStyle;
  shadowStrength?: number;
  mottleStrength?: number;
};

export type Stroke = StrokeStyle & {
  points: Vector3[];
  /** An outline thickens on the shadow side, a line tapers, and a hatch widens with the tone below it. */
  kind: "outline" | "line" | "hatch";
  /** Lines and hatches are clipped to this surface. */
  surface?: Surface;
  /** A hatch has zero width where the tone is below this value. */
  minimumTone?: number;
};

export type Scene = {
  surfaces: Surface[];
  strokes: Stroke[];
};

export type CropRegion = {
  left: number;
  top: number;
  size: number;
};

/** The default export of each file in plants/. */
export type PlantIllustration = {
  thumbnailRegion: CropRegion;
  composeScene(scene: Scene): void;
};

export function addSurface(scene: Scene, surface: Surface): Surface {
  scene.surfaces.push(surface);
  return surface;
}
