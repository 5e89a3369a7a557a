import {
  interpolatePoint,
  type Point,
} from '../../../domain/geometry/mercator';

/** Returns points along `lines`, at most `stepPx` apart unless that would exceed `maxCount`. */
export function sampleLines(
  lines: readonly Point[][],
  stepPx: number,
  maxCount = Infinity,
): Point[] {
  const samples = lines.flatMap(line =>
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
  const stride = Math.max(1, Math.ceil(samples.length / maxCount));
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
