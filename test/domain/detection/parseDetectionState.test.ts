import { migrateDatabase } from '../../../src/database/migrateDatabase';
import { getRecorderCheckpoint } from '../../../src/database/sampleRepository';
import { createDetectionState } from '../../../src/domain/detection/detectionState';
import { parseDetectionState } from '../../../src/domain/detection/parseDetectionState';
import { reduceSamples } from '../../../src/domain/detection/reduceSamples';
import { createReleasedPlatform } from '../../support/createReleasedPlatform';
import {
  buildSamples,
  createMonitoringSensor,
  getJournalSamples,
  holdSpeed,
} from '../../support/recordingScenarios';

it('returns the stored state after each sample of a drive', () => {
  const sensor = createMonitoringSensor();
  sensor.emitSamples(buildSamples([holdSpeed(50, 40), holdSpeed(0, 190)]));
  let state = createDetectionState();

  for (const sample of getJournalSamples(sensor)) {
    state = reduceSamples(state, [sample], true, true).state;

    expect(parseDetectionState(JSON.stringify(state))).toEqual(state);
  }
});

it('renames the fields that release 1.0.1 stored', async () => {
  const { database } = await createReleasedPlatform();
  await migrateDatabase(database);
  const { detectionState } = await getRecorderCheckpoint(database);

  expect(parseDetectionState(detectionState!)).toMatchObject({
    lastActivityAtMs: 1799343580060,
    movement: { hasVehicleActivity: true, drivingDurationMs: 211_000 },
    drive: { startMode: 'auto' },
  });
});

it('gives a missing field its initial value', () => {
  const json = JSON.stringify({
    ...createDetectionState(),
    fixLatencyMs: undefined,
  });

  expect(parseDetectionState(json).fixLatencyMs).toBe(0);
});

it.each(['{"timeMs":', 'null', '{"timeMs":"1"}', '{"drive":{}}'])(
  'throws for %s',
  json => {
    expect(() => parseDetectionState(json)).toThrow();
  },
);
