import { MathUtils, type Vector3 } from "three";
import { type Curve, type PathInput, createCurve, getPolylineTangent, parsePath } from "../../geometry/curve";
import { offsetPoint, transformPoint } from "../../geometry/frame";
import { computeSmoothstep, interpolateValues } from "../../geometry/interpolation";
import { sampleNoise } from "../../geometry/noise";
import { createRandom } from "../../geometry/random";
import { type Scene, type Stroke, type Surface, addSurface } from "../../rendering/scene";
import { type BladeMaterial, createBladeMaterial, shadeBlade } from "./bladeShader";
import type { BladeStyle } from "./bladeStyle";
import { type FlatBlade, type TaperedLine, createFlatBlade, getLineRadius } from "./flatBlade";
import { type Venation, createVenation } from "./venation";

export type BladeOptions = BladeStyle & {
  midrib: PathInput;
  /** Direction of the upper face; defaults to the viewer. */
  normal?: Vector3;
  /** Translation along z, which prevents intersections without changing the projection. */
  depthOffset?: number;
  /** Degrees about the midrib, from base to tip; the underside shows beyond 90. */
  roll?: number[];
};

/** The midrib curve and the surface around it. */
export type Blade = Curve & {
  surface: Surface;
  /** The edge of the blade on side `sign`, from the base at t = 0 to the tip at t = 1. */
  getMarginPoint(t: number, sign: number): Vector3;
};

const MESH_SPACING = 3.5;
const HATCH_WIDTH = 0.66;

/** Maps a point of the flat blade onto the folded surface around `midrib`. */
function mapToSurface(blade: FlatBlade, midrib: Curve, roll: number[], x: number, y: number): Vector3 {
  const { halfWidth, noiseOffset } = blade;
  const { fold = 0.35, arch = 0.25, undulation = 0.1 } = blade.style;
  const t = x / blade.length;
  const lateral = Math.abs(y) / halfWidth;
  const marginWave = lateral * sampleNoise(t * 3.6, noiseOffset + Math.sign(y) * 5);
  const surfaceWave = 0.6 * sampleNoise(t * 1.7 + noiseOffset, y / halfWidth / 1.4);
  const height = Math.abs(y) * (fold - arch * lateral + undulation * (marginWave + surfaceWave));
  return transformPoint(midrib.getPoint(t), midrib.getFrame(t, interpolateValues(roll, t)), 0, y, height);
}

/** Offsets a vein to the edge on side `sign`, so that its stroke leaves the pale center visible. */
function getVeinEdge(vein: TaperedLine, sign: number): Vector3[] {
  return vein.points.map((point, index) => {
    const tangent = getPolylineTangent(vein.points, index).multiplyScalar(sign * (0.4 + getLineRadius(vein, index)));
    return offsetPoint(point, -tangent.y, tangent.x);
  });
}

function createFlatStrokes(blade: FlatBlade, { veins, hatches }: Venation, veinSign: number): Stroke[] {
  const { outline, veinStrokeOpacity = 0.65, hatchOpacity = 0.46, toneOffset = 0 } = blade.style;
  const { color } = outline;
  const outlineWidth = outline.width * (1 + 0.3 * computeSmoothstep(80, 350, blade.length));
  const veinStrokes = veins.map((vein, index): Stroke => {
    const width = outline.width * (index === 0 ? 1 : 0.7);
    return { kind: "line", color, width, opacity: veinStrokeOpacity, points: getVeinEdge(vein, veinSign) };
  });
  const hatchStyle = { color, width: HATCH_WIDTH, opacity: hatchOpacity, minimumTone: 0.4 + toneOffset };
  const hatchStrokes = hatches.map((points): Stroke => ({ ...hatchStyle, kind: "hatch", points }));
  return [{ ...outline, kind: "outline", width: outlineWidth, points: blade.outline }, ...veinStrokes, ...hatchStrokes];
}

function createBladeSurface(material: BladeMaterial, midrib: Curve, roll: number[]): Surface {
  const { blade } = material;
  const { min, max } = blade.bounds;
  return {
    uCount: Math.ceil((max.x - min.x) / MESH_SPACING),
    vCount: 2 * Math.ceil(max.y / MESH_SPACING),
    getPoint: (u, v) =>
      mapToSurface(blade, midrib, roll, MathUtils.lerp(min.x, max.x, u), MathUtils.lerp(min.y, max.y, v)),
    containsPoint: (u, v) => blade.mask.getValue(MathUtils.lerp(min.x, max.x, u), MathUtils.lerp(min.y, max.y, v)) > 0,
    shadeFragment: (fragment) => shadeBlade(material, fragment),
    outline: blade.style.outline,
    shadowStrength: blade.style.shadowStrength,
    mottleStrength: blade.style.venation === "parallel" ? 0.35 : 1,
  };
}

export function addBlade(scene: Scene, options: BladeOptions): Blade {
  const { roll = [0], depthOffset = 0 } = options;
  const controlPoints = parsePath(options.midrib);
  const getRandom = createRandom(...controlPoints);
  const midrib = createCurve(
    controlPoints.map((point) => offsetPoint(point, 0, 0, depthOffset)),
    options.normal,
  );
  const blade = createFlatBlade(options, midrib.length, getRandom);
  const venation = createVenation(blade, getRandom);
  const material = createBladeMaterial(blade, venation.veins, getRandom);
  const surface = addSurface(scene, createBladeSurface(material, midrib, roll));
  const { side } = midrib.getFrame(0.5);
  for (const stroke of createFlatStrokes(blade, venation, side.x + side.y > 0 ? -1 : 1)) {
    const points = stroke.points.map(({ x, y }) => mapToSurface(blade, midrib, roll, x, y));
    scene.strokes.push({ ...stroke, surface, points });
  }
  const getMarginPoint = (t: number, sign: number): Vector3 => {
    const { toothed } = blade.halves[sign > 0 ? 0 : 1];
    const { x, y } = toothed[Math.round(MathUtils.clamp(t, 0, 1) * (toothed.length - 1))];
    return mapToSurface(blade, midrib, roll, x, y);
  };
  return { ...midrib, surface, getMarginPoint };
}
