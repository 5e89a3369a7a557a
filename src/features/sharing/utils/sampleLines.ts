import {
  interpolatePoint,
  type Point,
} from '../../../domain/geometry/mercator';

/** Returns points along `lines`, at most `stepPx` apart. */
export function sampleLines(
  lines: readonly Point[][],
  stepPx: number,
): Point[] {
  return lines.flatMap(line =>
    line.slice(1).flatMap((to, index) => {
      const from = line[index]!;
      const stepCount = Math.ceil(
        Math.hypot(to.x - from.x, to.y - from.y) / stepPx,
      );
      return Array.from({ length: stepCount }, (_, step) =>
        interpolatePoint(from, to, (step + 0.5) / stepCount),
      );
    }),
  );
}

/** Keeps at most `maxCount` evenly spaced entries of `samples`. */
export function downsamplePoints<Sample>(
  samples: readonly Sample[],
  maxCount: number,
): Sample[] {
  const stride = Math.ceil(samples.length / maxCount);
  return samples.filter((_, index) => index % stride === 0);
}

/** Returns Infinity if `samples` is empty. */
export function computeMinDistancePx(
  point: Point,
  samples: readonly Point[],
): number {
  return Math.min(
    ...samples.map(({ x, y }) => Math.hypot(x - point.x, y - point.y)),
  );
}
