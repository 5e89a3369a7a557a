// The code under test of checkOnHermes.ts, which runs it on both JavaScript engines.
import { createDetectionState } from '../../src/domain/detection/detectionState';
import { reduceSamples } from '../../src/domain/detection/reduceSamples';
import { removeFalseRuns } from '../../src/domain/detection/removeFalseRuns';
import { computeRouteCells } from '../../src/domain/geometry/computeRouteCells';
import { computeRouteThumbnail } from '../../src/domain/geometry/computeRouteThumbnail';
import { analyzeDrive } from '../../src/domain/statistics/analyzeDrive';
import { MotionAnalyzer } from '../../src/domain/statistics/motion/MotionAnalyzer';
import { isProbablyNotCar } from '../../src/domain/statistics/transport/isProbablyNotCar';
import type { SensorSample } from '../../src/shared/types/sensorSample';

export function processSamples(samples: readonly SensorSample[]) {
  const { events } = reduceSamples(createDetectionState(), samples, true, true);
  const batches = events.flatMap(event =>
    event.type === 'samples_buffered' ? [event.samples] : [],
  );
  const trackPoints = removeFalseRuns(
    batches.flatMap(batch => batch.trackPoints),
  );
  const activitySamples = batches.flatMap(batch => batch.activitySamples);
  const motionAnalyzer = new MotionAnalyzer(trackPoints);
  batches.forEach(batch => motionAnalyzer.addSamples(batch.motionSamples));
  return {
    ...analyzeDrive(trackPoints, motionAnalyzer.finishAnalysis()),
    detectionEvents: events.filter(event => event.type !== 'samples_buffered'),
    cellIds: computeRouteCells(trackPoints),
    thumbnail: computeRouteThumbnail(trackPoints),
    needsConfirmation: isProbablyNotCar(trackPoints, activitySamples),
  };
}
