import type { FakeDeviceState } from '../../../dev/fakes/FakeDriveSensor';
import { omitFixes, type Leg } from '../../../dev/simulation/legs';
import {
  buildFixes,
  buildSamples,
  createActivitySample,
  createMonitoringSensor,
  detectJournalDrives,
  getTimestampMs,
  holdSpeed,
} from '../../support/recordingScenarios';

/** Both have their last fix at 300 s. */
const MOVING_LEGS = [holdSpeed(50, 300)];
const STOPPED_LEGS = [holdSpeed(50, 270), holdSpeed(0, 30)];
const ARRIVAL_S = 1080;
/** The tests decide when the fixes stop, as the screen's timeout does on a phone. */
const BATTERY_SAVER = {
  isBatterySaverOn: true,
  doesBatterySaverStopFixes: false,
};
const DEVICE_CHANGES = [
  ['battery_saver', { isBatterySaverOn: true }],
  ['location_disabled', { isLocationEnabled: false }],
  ['permission_revoked', { hasLocationPermission: false }],
] as const;

async function captureLegs(
  legs: Leg[],
  device: Partial<FakeDeviceState> = {},
  trigger: 'automatic' | 'manual' = 'automatic',
) {
  const sensor = createMonitoringSensor();
  sensor.setDeviceState(device);
  await sensor.startCapture(trigger);
  sensor.emitSamples(buildSamples(legs));
  return sensor;
}

type Sensor = Awaited<ReturnType<typeof captureLegs>>;

async function tapStop(sensor: Sensor, elapsedS: number) {
  sensor.emitHeartbeatsUntil(getTimestampMs(elapsedS));
  await sensor.stopCapture('user');
}

async function reportWalking(sensor: Sensor, elapsedS: number) {
  sensor.emitSamples([createActivitySample(elapsedS, 'walking')]);
  sensor.emitHeartbeatsUntil(getTimestampMs(elapsedS + 70));
}

function listEndReasons(sensor: Sensor) {
  return detectJournalDrives(sensor).map(drive => drive.endReason);
}

describe.each([
  ['user_stopped', tapStop],
  ['walking', reportWalking],
])('an end by %s', (ordinaryReason, endDrive) => {
  it.each([
    ['at driving speed', MOVING_LEGS],
    ['at a red light', STOPPED_LEGS],
  ])('is battery_saver if it stopped the fixes %s', async (_, legs) => {
    const sensor = await captureLegs(legs, BATTERY_SAVER);

    await endDrive(sensor, ARRIVAL_S);

    expect(listEndReasons(sensor)).toEqual(['battery_saver']);
  });

  it('is battery_saver if the fixes resume only on arrival', async () => {
    const sensor = await captureLegs(
      [...MOVING_LEGS, omitFixes(holdSpeed(50, 770)), holdSpeed(0, 10)],
      BATTERY_SAVER,
    );

    await endDrive(sensor, ARRIVAL_S);

    expect(listEndReasons(sensor)).toEqual(['battery_saver']);
  });

  it('is ordinary with battery saver on if the car drove on after a tunnel', async () => {
    const sensor = await captureLegs(
      [...MOVING_LEGS, omitFixes(holdSpeed(50, 480)), ...STOPPED_LEGS],
      BATTERY_SAVER,
    );

    await endDrive(sensor, ARRIVAL_S);

    expect(listEndReasons(sensor)).toEqual([ordinaryReason]);
  });

  it('is ordinary with battery saver on if it follows the last fix within 3 minutes', async () => {
    const sensor = await captureLegs(STOPPED_LEGS, BATTERY_SAVER);

    await endDrive(sensor, 470);

    expect(listEndReasons(sensor)).toEqual([ordinaryReason]);
  });

  it.each([
    { endS: 590, expectedReason: ordinaryReason },
    { endS: 610, expectedReason: 'signal_lost' },
  ])(
    'at $endS s is $expectedReason if the fixes of a moving car stopped at 300 s',
    async ({ endS, expectedReason }) => {
      const sensor = await captureLegs(MOVING_LEGS);

      await endDrive(sensor, endS);

      expect(listEndReasons(sensor)).toEqual([expectedReason]);
    },
  );

  it('is process_death if the capture resumed only on arrival', async () => {
    const sensor = await captureLegs(MOVING_LEGS);
    const timestampMs = getTimestampMs(ARRIVAL_S);
    sensor.emitSamples([
      { type: 'capture_started', timestampMs, trigger: 'recovery' },
    ]);

    await endDrive(sensor, ARRIVAL_S);

    expect(listEndReasons(sensor)).toEqual(['process_death']);
  });
});

describe('a car that has stopped', () => {
  it.each(DEVICE_CHANGES)('has parked despite %s', async (_, changes) => {
    const sensor = await captureLegs(STOPPED_LEGS);

    sensor.setDeviceState(changes);
    sensor.emitHeartbeatsUntil(getTimestampMs(460));

    expect(detectJournalDrives(sensor)).toMatchObject([
      { endS: 270, endReason: 'parked' },
    ]);
  });

  it.each(DEVICE_CHANGES)(
    'ends with %s if the phone keeps reporting in_vehicle',
    async (expectedReason, changes) => {
      const sensor = await captureLegs(STOPPED_LEGS);

      sensor.setDeviceState(changes);
      sensor.emitSamples([createActivitySample(430, 'in_vehicle')]);
      sensor.emitHeartbeatsUntil(getTimestampMs(460));

      expect(listEndReasons(sensor)).toEqual([expectedReason]);
    },
  );

  it('has parked despite process death', async () => {
    const sensor = await captureLegs(STOPPED_LEGS);

    await sensor.stopCapture('interrupted');

    expect(listEndReasons(sensor)).toEqual(['parked']);
  });

  it('has parked if no fix follows for 30 minutes', async () => {
    const sensor = await captureLegs(STOPPED_LEGS);

    sensor.emitHeartbeatsUntil(getTimestampMs(2110));

    expect(listEndReasons(sensor)).toEqual(['parked']);
  });
});

it('ends as parked if the phone lies still in a garage without fixes', async () => {
  const sensor = await captureLegs(MOVING_LEGS);

  sensor.emitSamples([createActivitySample(400, 'still')]);
  sensor.emitHeartbeatsUntil(getTimestampMs(2110));

  expect(listEndReasons(sensor)).toEqual(['parked']);
});

describe('a manual drive without usable fixes', () => {
  it.each([
    { untilS: 860, expectedReason: undefined },
    { untilS: 880, expectedReason: 'parked' },
  ])(
    'has endReason $expectedReason at $untilS s if it stopped at 270 s',
    async ({ untilS, expectedReason }) => {
      const sensor = await captureLegs(STOPPED_LEGS, {}, 'manual');

      sensor.emitHeartbeatsUntil(getTimestampMs(untilS));

      expect(listEndReasons(sensor)).toEqual([expectedReason]);
    },
  );

  it('ends after 10 minutes of fixes with an accuracy of 65 m', async () => {
    const sensor = await captureLegs(STOPPED_LEGS, {}, 'manual');

    sensor.emitSamples(
      buildFixes([...STOPPED_LEGS, holdSpeed(0, 580)])
        .slice(301)
        .map(fix => ({ ...fix, accuracyM: 65 })),
    );

    expect(detectJournalDrives(sensor)).toMatchObject([
      { endS: 270, endReason: 'parked' },
    ]);
  });

  it('ends 10 minutes after the user left the car in a garage', async () => {
    const sensor = await captureLegs(MOVING_LEGS, {}, 'manual');

    await reportWalking(sensor, 400);
    sensor.emitHeartbeatsUntil(getTimestampMs(1010));

    expect(listEndReasons(sensor)).toEqual(['parked']);
  });

  it('continues while the phone reports in_vehicle', async () => {
    const sensor = await captureLegs(STOPPED_LEGS, {}, 'manual');

    sensor.emitSamples([createActivitySample(600, 'in_vehicle')]);
    sensor.emitHeartbeatsUntil(getTimestampMs(1500));

    expect(listEndReasons(sensor)).toEqual([undefined]);
  });

  it('continues if auto-detect is off', async () => {
    const sensor = await captureLegs(STOPPED_LEGS, {}, 'manual');

    sensor.emitHeartbeatsUntil(getTimestampMs(3600));

    expect(detectJournalDrives(sensor, false)).toEqual([
      { startMode: 'manual', startS: 0 },
    ]);
  });

  it('ends with battery_saver on Stop if it has fixes only before departure and on arrival', async () => {
    const sensor = await captureLegs([], BATTERY_SAVER, 'manual');
    const fixes = buildFixes([
      holdSpeed(0, 40),
      holdSpeed(50, 990),
      holdSpeed(0, 50),
    ]);
    sensor.emitSamples([
      ...fixes.slice(0, 30),
      createActivitySample(300, 'in_vehicle'),
      ...fixes.slice(-45),
    ]);

    await tapStop(sensor, ARRIVAL_S);

    expect(listEndReasons(sensor)).toEqual(['battery_saver']);
  });

  it('ends with signal_lost on Stop if it never had a fix', async () => {
    const sensor = await captureLegs([], {}, 'manual');

    await tapStop(sensor, 200);

    expect(listEndReasons(sensor)).toEqual(['signal_lost']);
  });
});
