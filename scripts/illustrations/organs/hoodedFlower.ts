import { MathUtils, Vector3 } from "three";
import { createCurve, parsePath } from "../geometry/curve";
import { VIEW_AXIS } from "../geometry/frame";
import { interpolateValues } from "../geometry/interpolation";
import type { ColorRamp } from "../rendering/color";
import { type Scene, type StrokeStyle, addSurface } from "../rendering/scene";
import { addBlade } from "./blade/blade";
import { WHITE_PETAL } from "./blade/presets";
import { PROFILES } from "./blade/profiles";
import { addStamens } from "./flower";
import { addEdgeOutlines, addLongitudinalStrokes } from "./markings";
import { BLACK_RAMP, IVORY_RAMP } from "./palette";
import { shadeSolid } from "./solidShader";

type HoodedFlowerOptions = {
  origin: Vector3;
  /** Distance in pixels from the receptacle to the top of the hood. */
  height: number;
  /** Degrees about the vertical: 0 faces the viewer and 90 faces right. */
  yaw: number;
  /** Clockwise rotation on screen, in degrees. */
  lean?: number;
  ramp: ColorRamp;
  outline: StrokeStyle;
};

/** Maps flower space (x forwards, y down, z lateral, in units of `height`) to the canvas. */
type PointTransform = (point: Vector3) => Vector3;

const VERTICAL_AXIS = new Vector3(0, 1, 0);
const HOOD_CREST = createCurve("-0.02,-0.04 -0.14,-0.4 -0.08,-0.8 0.17,-1 0.43,-0.88 0.56,-0.6 0.76,-0.42");
const HOOD_RIM = createCurve("-0.01,-0.03 0.16,-0.27 0.44,-0.41 0.76,-0.41");
const HOOD_HALF_WIDTHS = [0.03, 0.2, 0.29, 0.3, 0.25, 0.14, 0.005];
const SEPALS = [
  { midrib: "0,0,0.04 0.27,-0.11,0.19 0.56,-0.15,0.21", profile: PROFILES.obovate, aspectRatio: 0.9, arch: 0.4 },
  { midrib: "0,0.02,0.02 0.17,0.22,0.1 0.36,0.46,0.18", profile: PROFILES.elliptic, aspectRatio: 0.32, arch: 0.3 },
];

function addHood(scene: Scene, { ramp, outline, height }: HoodedFlowerOptions, transform: PointTransform): void {
  const surface = addSurface(scene, {
    uCount: 64,
    vCount: 40,
    getPoint(u, v) {
      const point = HOOD_RIM.getPoint(u).lerp(HOOD_CREST.getPoint(u), Math.sin(v * Math.PI));
      return transform(point.setZ(interpolateValues(HOOD_HALF_WIDTHS, u) * Math.cos(v * Math.PI)));
    },
    shadeFragment: (fragment) => shadeSolid({ ramp, gloss: 0.15, toneOffset: -0.04 }, height / 2, fragment),
    outline,
  });
  addEdgeOutlines(scene, surface, outline);
  addLongitudinalStrokes(scene, surface, 22, { ...outline, kind: "line", width: 0.8, opacity: 0.45 });
}

/** Adds an aconite flower: a hood, two rounded lateral sepals, two narrow lower sepals and dark stamens. */
export function addHoodedFlower(scene: Scene, options: HoodedFlowerOptions): void {
  const { origin, height, yaw, lean = 0, ramp, outline } = options;
  const rotateVector = (vector: Vector3): Vector3 =>
    vector
      .applyAxisAngle(VERTICAL_AXIS, MathUtils.degToRad(yaw - 90))
      .applyAxisAngle(VIEW_AXIS, MathUtils.degToRad(lean));
  const transform: PointTransform = (point) => rotateVector(point).multiplyScalar(height).add(origin);
  const style = { ...WHITE_PETAL, ramp, outline, veinCount: 5, veinStrokeOpacity: 0.4, toneOffset: 0.12 };
  const backRamp: ColorRamp = (tone) => ramp(tone + 0.45);
  addHood(scene, options, transform);
  for (const sign of [1, -1]) {
    const normal = rotateVector(new Vector3(0, 0, sign));
    for (const sepal of SEPALS) {
      const midrib = parsePath(sepal.midrib).map((point) => transform(point.setZ(point.z * sign)));
      addBlade(scene, { ...style, ...sepal, midrib, normal, backRamp });
    }
  }
  addStamens(scene, {
    origin,
    axis: rotateVector(new Vector3(1, 0.2, 0)),
    count: 22,
    length: height * 0.42,
    baseRadius: height * 0.03,
    elevations: [76, 90],
    antherRadius: height * 0.026,
    antherRamp: IVORY_RAMP,
    filamentRamp: BLACK_RAMP,
  });
}
