import { offsetCoordinate } from '../../../common/geo';
import { MINUTE_MS } from '../../../common/units';
import { createLeg, omitFixes, type Leg } from '../../../dev/simulation/legs';
import { createRandom } from '../../../dev/simulation/random';
import type {
  ActivitySample,
  SensorSample,
} from '../../../src/shared/types/sensorSample';
import {
  addActivitySamples,
  buildFixes,
  buildSamples,
  createActivitySample,
  detectDrives,
  holdSpeed,
} from '../../support/recordingScenarios';

/** The car comes to rest at 100 s. */
const LEGS_TO_STOP = [holdSpeed(50, 98), createLeg(2, 4, 0)];
const OPEN_DRIVE = { startMode: 'auto', startS: 0 };

function detectAfterStop(legs: Leg[], activitySamples: ActivitySample[] = []) {
  return detectDrives(
    buildSamples(
      [...LEGS_TO_STOP, ...legs],
      [createActivitySample(0, 'in_vehicle'), ...activitySamples],
    ),
  );
}

describe('parking', () => {
  it('ends the drive at the start of a 3-minute stop', () => {
    expect(detectAfterStop([holdSpeed(0, 182)])).toMatchObject([
      { endS: 100, endReason: 'parked' },
    ]);
  });

  it('continues after a stop of 170 s', () => {
    expect(detectAfterStop([holdSpeed(0, 170), holdSpeed(50, 60)])).toEqual([
      OPEN_DRIVE,
    ]);
  });

  it('treats 2.9 km/h as stationary', () => {
    expect(detectAfterStop([holdSpeed(2.9, 200)])).toMatchObject([
      { endReason: 'parked' },
    ]);
  });

  it('continues at 3.5 km/h', () => {
    expect(detectAfterStop([holdSpeed(3.5, 400)])).toEqual([OPEN_DRIVE]);
  });

  it('keeps stop-and-go traffic before parking', () => {
    const trafficLegs = [holdSpeed(0, 100), holdSpeed(5, 15)];

    expect(
      detectAfterStop([...trafficLegs, ...trafficLegs, holdSpeed(0, 200)]),
    ).toMatchObject([{ endS: 330 }]);
  });

  it('ends despite drift in position and speed', () => {
    const random = createRandom(2);
    const fixes = buildFixes([...LEGS_TO_STOP, holdSpeed(0, 200)]).map(
      (fix, index) =>
        index <= 100
          ? fix
          : {
              ...fix,
              ...offsetCoordinate(
                fix,
                random.sampleUniform(-20, 20),
                random.sampleUniform(-20, 20),
              ),
              accuracyM: 15,
              speedMps: index % 20 === 0 ? 2.5 : null,
            },
    );

    expect(detectDrives(addActivitySamples(fixes))).toMatchObject([
      { endS: 100, endReason: 'parked' },
    ]);
  });

  it('starts a second drive without a new activity sample if in_vehicle is still the latest', () => {
    expect(
      detectAfterStop([holdSpeed(0, 400), holdSpeed(50, 60)]),
    ).toMatchObject([{ endS: 100 }, { startS: 500 }]);
  });
});

describe('walking', () => {
  const WALK_LEGS = [holdSpeed(0, 25), holdSpeed(5, 150)];

  it.each(['walking', 'running'] as const)(
    'ends the drive where the car stopped on a %s sample',
    activity => {
      expect(
        detectAfterStop(WALK_LEGS, [createActivitySample(170, activity)]),
      ).toMatchObject([{ endS: 100, endReason: 'walking' }]);
    },
  );

  it('excludes a walk that pauses before the walking sample arrives', () => {
    const legs = [
      holdSpeed(0, 25),
      holdSpeed(5, 40),
      holdSpeed(0, 3),
      holdSpeed(5, 100),
    ];

    expect(
      detectAfterStop(legs, [createActivitySample(185, 'walking')]),
    ).toMatchObject([{ endS: 100, endReason: 'walking' }]);
  });

  it('ignores medium confidence', () => {
    expect(
      detectAfterStop(WALK_LEGS, [
        createActivitySample(130, 'walking', 'medium'),
      ]),
    ).toEqual([OPEN_DRIVE]);
  });

  it.each([
    [55, undefined],
    [65, 'walking'],
  ])(
    'with driving speed %i s after the activity sample, sets endReason to %p',
    (delayS, expectedReason) => {
      const [drive] = detectAfterStop(
        [holdSpeed(0, 10 + delayS), holdSpeed(20, 20)],
        [createActivitySample(110, 'walking')],
      );

      expect(drive?.endReason).toBe(expectedReason);
    },
  );

  it('is not contradicted by a short burst of inaccurate speed indoors', () => {
    const fixes = buildFixes([
      ...LEGS_TO_STOP,
      holdSpeed(0, 50),
      holdSpeed(20, 5),
      holdSpeed(4, 60),
    ]).map((fix, index) => (index > 140 ? { ...fix, accuracyM: 50 } : fix));
    const activitySamples = [
      createActivitySample(0, 'in_vehicle'),
      createActivitySample(120, 'walking'),
    ];

    expect(
      detectDrives(addActivitySamples(fixes, activitySamples)),
    ).toMatchObject([{ endS: 100, endReason: 'walking' }]);
  });

  it('ignores an activity sample that is delivered after the car has driven off', () => {
    const samples = buildSamples([holdSpeed(50, 200)]);

    expect(
      detectDrives(
        samples.toSpliced(150, 0, createActivitySample(-20, 'walking')),
      ),
    ).toEqual([OPEN_DRIVE]);
  });

  it('waits for fixes that are delivered 3 minutes after the activity samples', () => {
    const activitySamples = Array.from({ length: 70 }, (_, index) =>
      createActivitySample(10 * index, index < 32 ? 'in_vehicle' : 'walking'),
    );
    const getDeliveryTimeMs = ({ type, timestampMs }: SensorSample) =>
      timestampMs + (type === 'location' ? 3 * MINUTE_MS : 0);
    // FakeDriveSensor advances its clock only when two consecutive samples agree on the time.
    const samples = [
      ...activitySamples,
      ...activitySamples,
      ...buildFixes([holdSpeed(50, 200), ...LEGS_TO_STOP, ...WALK_LEGS]),
    ].sort((a, b) => getDeliveryTimeMs(a) - getDeliveryTimeMs(b));

    expect(detectDrives(samples)).toMatchObject([
      { endS: 300, endReason: 'walking' },
    ]);
  });

  it('excludes a short walk without a walking sample from a drive that ends by parking', () => {
    const drives = detectAfterStop(
      [...WALK_LEGS, holdSpeed(0, 200)],
      [createActivitySample(110, 'unknown', 'low')],
    );

    expect(drives).toMatchObject([{ endS: 100, endReason: 'parked' }]);
  });

  it('does not apply an in_vehicle sample to the walk that is delivered after it', () => {
    const samples = buildSamples(
      [...LEGS_TO_STOP, ...WALK_LEGS, holdSpeed(0, 200)],
      [
        createActivitySample(0, 'in_vehicle'),
        createActivitySample(110, 'unknown', 'low'),
      ],
    );

    const drives = detectDrives(
      samples.toSpliced(260, 0, createActivitySample(290, 'in_vehicle')),
    );

    expect(drives).toMatchObject([{ endS: 100 }]);
  });

  it('keeps over 5 minutes at walking speed without a walking sample', () => {
    const drives = detectAfterStop(
      [holdSpeed(6, 400), holdSpeed(0, 200)],
      [createActivitySample(110, 'unknown', 'low')],
    );

    expect(drives).toMatchObject([{ endS: 500 }]);
  });
});

describe('missing fixes', () => {
  it('continues through a 25-minute tunnel', () => {
    const samples = buildSamples([
      holdSpeed(60, 100),
      omitFixes(holdSpeed(60, 1500)),
      holdSpeed(60, 20),
    ]);

    expect(detectDrives(samples)).toEqual([OPEN_DRIVE]);
  });

  it('continues through a tunnel that is entered from a standstill', () => {
    expect(
      detectAfterStop([omitFixes(holdSpeed(20, 300)), holdSpeed(0, 20)]),
    ).toEqual([OPEN_DRIVE]);
  });

  it('continues if an in_vehicle sample follows a walking sample in a tunnel', () => {
    const samples = buildSamples(
      [holdSpeed(60, 100), omitFixes(holdSpeed(60, 300)), holdSpeed(60, 20)],
      [
        createActivitySample(0, 'in_vehicle'),
        createActivitySample(150, 'walking'),
        createActivitySample(170, 'in_vehicle'),
      ],
    );

    expect(detectDrives(samples)).toEqual([OPEN_DRIVE]);
  });

  it('ends at the last point after 30 minutes', () => {
    const samples = buildSamples([holdSpeed(50, 100)]);

    expect(detectDrives(samples, 1890)).toEqual([OPEN_DRIVE]);
    expect(detectDrives(samples, 1900)).toMatchObject([
      { endS: 100, endReason: 'signal_lost' },
    ]);
  });

  it('ends at the last point on walking in a garage', () => {
    const samples = buildSamples(
      [holdSpeed(50, 100)],
      [
        createActivitySample(0, 'in_vehicle'),
        createActivitySample(200, 'walking'),
      ],
    );

    expect(detectDrives(samples, 260)).toMatchObject([
      { endS: 100, endReason: 'walking' },
    ]);
  });

  it('ends when fixes resume at the same position after 3 minutes', () => {
    const samples = buildSamples([
      holdSpeed(50, 95),
      holdSpeed(10, 5),
      omitFixes(holdSpeed(0, 200)),
      holdSpeed(10, 5),
    ]);

    expect(detectDrives(samples)).toMatchObject([
      { endS: 100, endReason: 'parked' },
    ]);
  });
});
