import { MathUtils, type Vector3 } from "three";
import { parsePath } from "../geometry/curve";
import { type Frame, GOLDEN_ANGLE, createFrame, getElevatedVector, movePoint } from "../geometry/frame";
import { type ColorRamp, createRamp } from "../rendering/color";
import type { Scene } from "../rendering/scene";
import { type Attachment, getTipAttachment, tiltTowardsViewer } from "./attachment";
import { addFloret } from "./floret";
import { addBerry } from "./fruit";
import { addUmbel } from "./inflorescence";
import { AUTUMN_RAMP, FINE_OUTLINE, PURPLE_RAMP } from "./palette";
import { type Stem, addStem } from "./stem";

const FLORET_RAMP = createRamp("#f8d8ee #dc8cc8 #b452a0 #7e2e74 #481844");
const BRACT_COUNT = 190;
const FLORET_COUNT = 34;
/** x is the distance from the center in radii, and y is the added elevation in degrees. */
const BRACT_PATH = "0.9,-5 1.3,0 1.6,1 1.66,4 1.56,6";

function addHookedBracts(scene: Scene, center: Vector3, frame: Frame, radius: number, ramp: ColorRamp): void {
  const radii = [0.085, 0.032, 0.018, 0.011].map((ratio) => ratio * radius);
  const bract = {
    radii,
    ramp,
    secondaryRamp: AUTUMN_RAMP,
    secondaryWeights: [0, 0, 0.7],
    toneOffset: -0.18,
    shadowStrength: 0.25,
    outline: { ...FINE_OUTLINE, width: 0.45 },
  };
  for (let index = 0; index < BRACT_COUNT; index++) {
    const elevation = MathUtils.radToDeg(Math.asin((1.88 * index) / BRACT_COUNT - 0.92));
    const path = parsePath(BRACT_PATH).map(({ x, y }) =>
      movePoint(center, getElevatedVector(frame, index * GOLDEN_ANGLE, elevation + y), x * radius),
    );
    if (path[0].z > center.z - radius * 0.4) addStem(scene, { ...bract, path });
  }
}

/** Adds a globe of hooked bracts at the tip of `stalk`, and returns its apex. */
export function addBur(scene: Scene, stalk: Stem, radius: number, ramp: ColorRamp): Attachment {
  const attachment = tiltTowardsViewer(getTipAttachment(stalk), 0.3);
  const { center, apex } = addBerry(scene, { ...attachment, radius, ramp, outline: FINE_OUTLINE });
  addHookedBracts(scene, center, createFrame(apex.axis), radius, ramp);
  return apex;
}

/** Adds purple tubular florets at the apex of a bur of `radius`. */
export function addFloretTuft(scene: Scene, { origin, axis }: Attachment, radius: number): void {
  const outline = { color: "#481844", width: 0.55 };
  const tuft = { axis, rayCount: FLORET_COUNT, rayLength: radius * 1.55, rayRadius: 2.2, spread: 27 };
  const tips = addUmbel(scene, {
    ...tuft,
    origin: movePoint(origin, axis, -0.7 * radius),
    stalk: { ramp: FLORET_RAMP, outline, toneOffset: -0.2 },
  });
  for (const tip of tips) {
    addFloret(scene, { ...tip, radius: 5, ramp: FLORET_RAMP, centerRamp: PURPLE_RAMP, outline });
    addStem(scene, {
      path: [tip.origin, movePoint(tip.origin, tip.axis, 9)],
      radii: [1.2, 0.7],
      ramp: FLORET_RAMP,
      outline,
    });
  }
}
