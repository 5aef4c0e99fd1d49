import { randomLcg } from "d3-random";
import { MathUtils, type Vector3 } from "three";

/** Samples [minimum, maximum), which defaults to [0, 1). */
export type RandomSampler = (minimum?: number, maximum?: number) => number;

const HASH_MULTIPLIER = 0x9e3779b1;
const KEY_PRECISION = 8;
const NOISE_OFFSET_RANGE = 99;

function combineHash(hash: number, value: number): number {
  const product = Math.imul(hash ^ Math.round(value * KEY_PRECISION), HASH_MULTIPLIER);
  return product ^ (product >>> 15);
}

/** Seeds a generator from an organ's own geometry, so that it does not depend on any other organ. */
export function createRandom(...keys: (Vector3 | number)[]): RandomSampler {
  const values = keys.flatMap((key) => (typeof key === "number" ? [key] : key.toArray()));
  const sampleUnit = randomLcg(values.reduce(combineHash, 1) >>> 0);
  return (minimum = 0, maximum = 1) => MathUtils.lerp(minimum, maximum, sampleUnit());
}

/** Returns a coordinate offset that selects an uncorrelated region of the noise field. */
export function sampleNoiseOffset(getRandom: RandomSampler): number {
  return getRandom(0, NOISE_OFFSET_RANGE);
}

export function jitterVector(vector: Vector3, amount: number, getRandom: RandomSampler): Vector3 {
  return vector.clone().add({ x: getRandom(-amount, amount), y: getRandom(-amount, amount), z: 0 });
}
