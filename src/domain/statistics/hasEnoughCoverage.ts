const MIN_COVERAGE_FRACTION = 0.5;

/** A statistic counts as measured only if its sensor covers most of the drive's time or distance. */
export function hasEnoughCoverage(covered: number, total: number): boolean {
  return covered > total * MIN_COVERAGE_FRACTION;
}
