import { FakeTriggers } from '../../../dev/fakes/FakeTriggers';
import type { SensorSample } from '../../../src/shared/types/sensorSample';
import {
  buildSamples,
  createActivitySample,
  createMonitoringSensor,
  getTimestampMs,
  holdSpeed,
} from '../../support/recordingScenarios';

/** Leaves the geofence at 16 s and reports `in_vehicle` at 40 s. */
const DRIVE = buildSamples(
  [holdSpeed(36, 100), holdSpeed(0, 700)],
  [createActivitySample(40, 'in_vehicle')],
);

async function journalSamples(
  triggers: FakeTriggers,
  type: SensorSample['type'],
) {
  for (const sample of DRIVE) {
    await triggers.advanceTime(sample.timestampMs);
    await triggers.deliverSample(sample);
  }
  return triggers.sensor.state.journal
    .map(record => record.sample)
    .filter(sample => sample?.type === type);
}

it.each([
  ['ios', 76],
  ['android', 40],
] as const)(
  'journals the first fix on %s at %i s',
  async (operatingSystem, expectedS) => {
    const triggers = new FakeTriggers(
      createMonitoringSensor(),
      operatingSystem,
    );

    const [firstFix] = await journalSamples(triggers, 'location');

    expect(firstFix?.timestampMs).toBe(getTimestampMs(expectedS));
  },
);

it('stops an automatic capture 600 s after the last fix above 15 km/h', async () => {
  const triggers = new FakeTriggers(createMonitoringSensor(), 'ios');

  expect(await journalSamples(triggers, 'capture_stopped')).toMatchObject([
    { reason: 'timeout', timestampMs: getTimestampMs(99 + 600) },
  ]);
});

it('applies no timeout to a manual capture', async () => {
  const triggers = new FakeTriggers(createMonitoringSensor(), 'ios');
  await triggers.sensor.startCapture();

  await journalSamples(triggers, 'location');

  expect(triggers.captureDurationMs).toBe(800_000);
});

it('starts no capture while monitoring is off', async () => {
  const triggers = new FakeTriggers(createMonitoringSensor(), 'android');
  triggers.sensor.state.isMonitoringEnabled = false;

  expect(await journalSamples(triggers, 'capture_started')).toEqual([]);
});
