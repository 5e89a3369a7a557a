import { buildDrive } from '../../dev/simulation/buildDrive';
import { driveStraight, standStill } from '../../dev/simulation/legs';
import type { TestPlatform } from './createTestPlatform';
import { recordSamples } from './renderApp';

/** Makes the running app record an automatic drive of 3 km that starts now. */
export function recordTestDrive({ clock }: TestPlatform): Promise<void> {
  const legs = [
    driveStraight({ distanceM: 3000, speedKmh: 50 }),
    standStill({ durationS: 240 }),
  ];
  return recordSamples(buildDrive(legs, { startMs: clock.timeMs }).samples);
}
