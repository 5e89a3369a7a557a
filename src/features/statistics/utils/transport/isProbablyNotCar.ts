import { convertKmhToMps } from '../../../../../common/units';
import type { TrackPoint } from '../../../../shared/types/drive';
import type { ActivitySample } from '../../../../shared/types/sensorSample';
import { splitTrack } from '../route/splitTrack';
import { computeTopSpeedMps } from '../speed/computeTopSpeed';

const MAX_BICYCLE_SPEED_MPS = convertKmhToMps(40);

/** Returns true if an automatic drive shows positive evidence of another mode of transport. */
export function isProbablyNotCar(
  trackPoints: readonly TrackPoint[],
  activitySamples: readonly ActivitySample[],
): boolean {
  const topSpeedMps = computeTopSpeedMps(splitTrack(trackPoints).segments) ?? 0;
  return (
    topSpeedMps < MAX_BICYCLE_SPEED_MPS &&
    activitySamples.some(sample => sample.activity === 'cycling')
  );
}
