import { Vector3 } from "three";
import { GOLDEN_ANGLE, createFrame, getRadialVector, movePoint } from "../geometry/frame";
import { sampleNoise } from "../geometry/noise";
import { createRandom, jitterVector, sampleNoiseOffset } from "../geometry/random";
import type { Scene } from "../rendering/scene";
import type { Attachment } from "./attachment";
import { type StemStyle, addStem } from "./stem";

type CymeOptions = Attachment & {
  /** Center of the disc that the tips cover; `axis` is the disc's normal. */
  center: Vector3;
  radius: number;
  tipCount: number;
  /** Branches that start at `origin`. */
  branchCount: number;
  pedicelRadius: number;
  /** Height of the disc's center above its rim, as a fraction of `radius`. */
  convexity?: number;
  /** Fraction by which the tips contract towards their centroid at each fork. */
  contraction?: number;
  /** Largest random displacement of a tip along `axis`, in pixels. */
  axialJitter?: number;
  stalk?: StemStyle;
};

const CLUSTERING_ITERATIONS = 4;
/** A branch's radius is proportional to its tip count raised to this power. */
const RADIUS_EXPONENT = 0.3;

function computeCentroid(points: Vector3[]): Vector3 {
  return points.reduce((sum, point) => sum.add(point), new Vector3()).divideScalar(points.length);
}

/** Partitions `points` into at most `count` clusters by k-means. */
function clusterPoints(points: Vector3[], count: number): Vector3[][] {
  let clusters = points.slice(-count).map((point) => [point]);
  for (let iteration = 0; iteration < CLUSTERING_ITERATIONS; iteration++) {
    const centroids = clusters.map(computeCentroid);
    const members = centroids.map((): Vector3[] => []);
    for (const point of points) {
      const distances = centroids.map((centroid) => centroid.distanceTo(point));
      members[distances.indexOf(Math.min(...distances))].push(point);
    }
    clusters = members.filter((cluster) => cluster.length > 0);
  }
  return clusters;
}

/** Samples a jittered Fibonacci lattice on a convex disc with an irregular rim. */
function createTips({ center, axis, radius, tipCount, convexity = 0.2, axialJitter = 0 }: CymeOptions): Vector3[] {
  const getRandom = createRandom(center, tipCount);
  const noiseOffset = sampleNoiseOffset(getRandom);
  const frame = createFrame(axis);
  return Array.from({ length: tipCount }, (_, index) => {
    const areaFraction = (index + 0.5) / tipCount;
    const radial = getRadialVector(frame, index * GOLDEN_ANGLE);
    const rimRadius = radius * (1 + 0.1 * sampleNoise(radial.x * 1.5 + noiseOffset, (radial.y + radial.z) * 1.5));
    const tip = movePoint(center, radial, rimRadius * Math.sqrt(areaFraction));
    tip.addScaledVector(frame.forward, radius * convexity * (1 - areaFraction) + getRandom(-axialJitter, axialJitter));
    return jitterVector(tip, (0.35 * radius) / Math.sqrt(tipCount), getRandom);
  });
}

function addBranch(scene: Scene, options: CymeOptions, start: Vector3, tips: Vector3[]): Attachment[] {
  const { axis, pedicelRadius, contraction = 0.07 } = options;
  const centroid = computeCentroid(tips);
  const isPedicel = tips.length === 1;
  const end = isPedicel ? centroid : start.clone().lerp(centroid, createRandom(centroid)(0.38, 0.56));
  const middle = movePoint(start.clone().lerp(end, 0.5), axis, -0.07 * start.distanceTo(end));
  const radius = pedicelRadius * tips.length ** RADIUS_EXPONENT;
  addStem(scene, { shadowStrength: 0.3, ...options.stalk, path: [start, middle, end], radii: [radius * 1.1, radius] });
  if (isPedicel) return [{ origin: end, axis: end.clone().sub(start).normalize().add(axis).normalize() }];
  const contractedTips = tips.map((tip) => tip.clone().lerp(centroid, contraction));
  return clusterPoints(contractedTips, 3).flatMap((cluster) => addBranch(scene, options, end, cluster));
}

/** Adds the repeatedly forking stalks of a flat-topped head, and returns their tips for flowers or fruit. */
export function addCyme(scene: Scene, options: CymeOptions): Attachment[] {
  const clusters = clusterPoints(createTips(options), options.branchCount);
  return clusters.flatMap((cluster) => addBranch(scene, options, options.origin, cluster));
}
