import fc from 'fast-check';
import { SECOND_MS } from '../../../common/units';
import { FakeTriggers } from '../../../dev/fakes/FakeTriggers';
import { playThroughTriggers } from '../../../dev/traces/playThroughTriggers';
import { listDrivesByStatus } from '../../../src/database/driveQueries';
import type {
  ActivitySample,
  SensorSample,
} from '../../../src/shared/types/sensorSample';
import {
  buildFixes,
  buildSamples,
  createActivitySample,
  holdSpeed,
  splitSamples,
} from '../../support/recordingScenarios';
import { startTestRecorder } from '../../support/startTestRecorder';

type Stage = [
  activity: ActivitySample['activity'],
  speedKmh: number,
  durationS: number,
];

const ACTIVITY_LATENCY_S = 45;
const MAX_HOURLY_CAPTURE_S = 600;
const FIVE_KM_DRIVE: Stage = ['in_vehicle', 36, 500];
const PARKING: Stage = ['still', 0, 240];

function buildJourney(stages: Stage[]): SensorSample[] {
  let startS = 0;
  const activitySamples = stages.map(([activity, , durationS]) => {
    startS += durationS;
    return createActivitySample(
      startS - durationS + ACTIVITY_LATENCY_S,
      activity,
    );
  });
  return buildSamples(
    stages.map(([, speedKmh, durationS]) => holdSpeed(speedKmh, durationS)),
    activitySamples,
  );
}

describe.each(['android', 'ios'] as const)(
  'a locked %s phone',
  operatingSystem => {
    async function startLockedPhone() {
      const { database, driveSensor, recorder } = await startTestRecorder();
      await recorder.setInitialPosition(buildFixes([holdSpeed(0, 1)])[0]!);
      const triggers = new FakeTriggers(driveSensor, operatingSystem);
      return {
        recorder,
        playSamples: (samples: SensorSample[]) =>
          playThroughTriggers(triggers, recorder, samples),
        getCaptureS: () => triggers.captureDurationMs / SECOND_MS,
        async listDistancesM() {
          const drives = await listDrivesByStatus(database, 'done');
          return drives.map(drive => drive.distanceM);
        },
      };
    }

    async function playJourney(...stages: Stage[]) {
      const phone = await startLockedPhone();
      await phone.playSamples(buildJourney(stages));
      return phone;
    }

    it.each([
      ['walking', 5],
      ['running', 11],
      ['cycling', 30],
      ['unknown', 20],
    ] as const)(
      'captures at most 10 minutes of an hour of %s at %i km/h',
      async (activity, speedKmh) => {
        const phone = await playJourney([activity, speedKmh, 3600]);

        expect(phone.getCaptureS()).toBeLessThanOrEqual(MAX_HOURLY_CAPTURE_S);
      },
    );

    it('captures at most 10 minutes of any hour without a vehicle', async () => {
      const stage = fc.tuple(
        fc.constantFrom('walking', 'running', 'cycling', 'still', 'unknown'),
        fc.nat(39),
        fc.constant(600),
      );
      await fc.assert(
        fc.asyncProperty(
          fc.array(stage, { minLength: 6, maxLength: 6 }),
          async stages => {
            const phone = await playJourney(...stages);
            expect(phone.getCaptureS()).toBeLessThanOrEqual(
              MAX_HOURLY_CAPTURE_S,
            );
          },
        ),
        { seed: 15, numRuns: 5 },
      );
    });

    it('ends the check of a short walk after 30 s', async () => {
      const phone = await playJourney(['walking', 5, 300], ['still', 0, 600]);

      expect(phone.getCaptureS()).toBeGreaterThanOrEqual(30);
      expect(phone.getCaptureS()).toBeLessThanOrEqual(40);
    });

    it('stops capturing a bicycle after a fast descent', async () => {
      const phone = await playJourney(
        ['cycling', 25, 120],
        ['cycling', 55, 60],
        ['cycling', 25, 1620],
      );

      expect(phone.getCaptureS()).toBeLessThanOrEqual(MAX_HOURLY_CAPTURE_S);
    });

    it.each([1200, 1270, 1340])(
      'records a drive that follows a walk of %i s',
      async durationS => {
        const phone = await playJourney(
          ['walking', 5, durationS],
          FIVE_KM_DRIVE,
          PARKING,
        );

        expect(await phone.listDistancesM()).toEqual([
          expect.closeTo(5000, -3),
        ]);
      },
    );

    it.each([1200, 1300, 1400])(
      'starts a drive near the place where a bicycle ride of %i s ended',
      async durationS => {
        const phone = await playJourney(
          ['cycling', 20, durationS],
          ['still', 0, 120],
          FIVE_KM_DRIVE,
          PARKING,
        );

        const [distanceM = 0] = await phone.listDistancesM();
        expect(Math.abs(distanceM - 5000)).toBeLessThan(160);
      },
    );

    it('records the whole of a fast drive whose in_vehicle sample is 10 minutes late', async () => {
      const phone = await playJourney(
        ['unknown', 60, 120],
        ['unknown', 30, 480],
        FIVE_KM_DRIVE,
        PARKING,
      );

      expect(await phone.listDistancesM()).toEqual([
        expect.closeTo(11_000, -2),
      ]);
    });

    it('records the whole drive that starts 2 minutes after Stop in a parked car', async () => {
      const phone = await startLockedPhone();
      const [before, after] = splitSamples(
        buildJourney([
          FIVE_KM_DRIVE,
          ['still', 0, 150],
          FIVE_KM_DRIVE,
          PARKING,
        ]),
        530,
      );
      await phone.playSamples(before);

      await phone.recorder.stopDrive();
      await phone.playSamples(after);

      expect(await phone.listDistancesM()).toEqual([
        expect.closeTo(5000, -2),
        expect.closeTo(5000, -2),
      ]);
    });

    describe('after Stop in a moving car', () => {
      async function playStoppedDrive(...stages: Stage[]) {
        const phone = await startLockedPhone();
        const [before, after] = splitSamples(
          buildJourney([FIVE_KM_DRIVE, ...stages]),
          400,
        );
        await phone.playSamples(before);
        await phone.recorder.stopDrive();
        const recordedS = phone.getCaptureS();
        await phone.playSamples(after);
        return {
          captureS: phone.getCaptureS() - recordedS,
          distancesM: await phone.listDistancesM(),
        };
      }

      it('captures at most 10 minutes of the next hour', async () => {
        const { captureS } = await playStoppedDrive(['in_vehicle', 90, 3500]);

        expect(captureS).toBeLessThanOrEqual(MAX_HOURLY_CAPTURE_S);
      });

      it('records no second drive while the trip continues', async () => {
        const { distancesM } = await playStoppedDrive(
          ['in_vehicle', 50, 900],
          ['still', 0, 90],
          ['in_vehicle', 50, 900],
          PARKING,
        );

        expect(distancesM).toHaveLength(1);
      });

      it.each<Stage>([
        ['walking', 5, 150],
        ['still', 0, 600],
      ])('records the drive that follows a period of %s', async (...stage) => {
        const { distancesM } = await playStoppedDrive(
          ['in_vehicle', 50, 900],
          stage,
          FIVE_KM_DRIVE,
          PARKING,
        );

        expect(distancesM[1]).toBeCloseTo(5000, -3);
      });
    });
  },
);
