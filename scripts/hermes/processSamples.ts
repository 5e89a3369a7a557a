// The code under test of checkOnHermes.ts, which runs it on both JavaScript engines.
import { createDetectionState } from '../../src/features/recording/utils/detection/detectionState';
import { reduceSamples } from '../../src/features/recording/utils/detection/reduceSamples';
import { analyzeDrive } from '../../src/features/statistics/utils/analyzeDrive';
import { computeRouteCells } from '../../src/features/statistics/utils/route/computeRouteCells';
import { computeRouteThumbnail } from '../../src/features/statistics/utils/route/computeRouteThumbnail';
import { isProbablyNotCar } from '../../src/features/statistics/utils/transport/isProbablyNotCar';
import type { SensorSample } from '../../src/shared/types/sensorSample';

export function processSamples(samples: readonly SensorSample[]) {
  const { events } = reduceSamples(createDetectionState(), samples, true);
  const batches = events.flatMap(event =>
    event.type === 'samples_buffered' ? [event.samples] : [],
  );
  const trackPoints = batches.flatMap(batch => batch.trackPoints);
  const motionSamples = batches.flatMap(batch => batch.motionSamples);
  const activitySamples = batches.flatMap(batch => batch.activitySamples);
  return {
    ...analyzeDrive(trackPoints, motionSamples),
    detectionEvents: events.filter(event => event.type !== 'samples_buffered'),
    cellIds: computeRouteCells(trackPoints),
    thumbnail: computeRouteThumbnail(trackPoints),
    needsConfirmation: isProbablyNotCar(trackPoints, activitySamples),
  };
}
