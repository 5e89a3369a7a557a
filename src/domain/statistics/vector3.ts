import type { Vector3 } from '../../shared/types/sensorSample';

export const ZERO_VECTOR: Vector3 = [0, 0, 0];

export function computeDotProduct(a: Vector3, b: Vector3): number {
  return a[0] * b[0] + a[1] * b[1] + a[2] * b[2];
}

export function computeCrossProduct(a: Vector3, b: Vector3): Vector3 {
  return [
    a[1] * b[2] - a[2] * b[1],
    a[2] * b[0] - a[0] * b[2],
    a[0] * b[1] - a[1] * b[0],
  ];
}

export function computeMagnitude(vector: Vector3): number {
  return Math.sqrt(computeDotProduct(vector, vector));
}

export function scaleVector(vector: Vector3, factor: number): Vector3 {
  return [vector[0] * factor, vector[1] * factor, vector[2] * factor];
}

/** Returns `base + addend * factor`. */
export function addScaledVector(
  base: Vector3,
  addend: Vector3,
  factor: number,
): Vector3 {
  return [
    base[0] + addend[0] * factor,
    base[1] + addend[1] * factor,
    base[2] + addend[2] * factor,
  ];
}

/** Returns the unit vector along `vector`, or the zero vector if `vector` is zero. */
export function normalizeVector(vector: Vector3): Vector3 {
  const magnitude = computeMagnitude(vector);
  return magnitude === 0 ? ZERO_VECTOR : scaleVector(vector, 1 / magnitude);
}

/** `vectors` must not be empty. */
export function computeMeanVector(vectors: readonly Vector3[]): Vector3 {
  let sumX = 0;
  let sumY = 0;
  let sumZ = 0;
  for (const vector of vectors) {
    sumX += vector[0];
    sumY += vector[1];
    sumZ += vector[2];
  }
  return scaleVector([sumX, sumY, sumZ], 1 / vectors.length);
}
