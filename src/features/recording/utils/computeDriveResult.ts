import { findStartCity } from '../../../../common/cities';
import type { DriveResult } from '../../../database/driveCompletion';
import type { DriveSamples } from '../../../database/sampleRepository';
import type { StartMode } from '../../../shared/types/drive';
import { analyzeDrive } from '../../statistics/utils/analyzeDrive';
import { computeRouteCells } from '../../statistics/utils/route/computeRouteCells';
import { computeRouteThumbnail } from '../../statistics/utils/route/computeRouteThumbnail';
import { isProbablyNotCar } from '../../statistics/utils/transport/isProbablyNotCar';

/** Computes everything that a done drive stores. `trackPoints` span exactly the drive. */
export async function computeDriveResult(
  { trackPoints, motionSamples, activitySamples }: DriveSamples,
  startMode: StartMode,
): Promise<DriveResult> {
  const [startPoint] = trackPoints;
  const city = startPoint && (await findStartCity(startPoint));
  const { statistics, events, elevationProfile } = analyzeDrive(
    trackPoints,
    motionSamples,
  );
  return {
    summary: {
      ...statistics,
      needsConfirmation:
        startMode === 'auto' && isProbablyNotCar(trackPoints, activitySamples),
      startPlace: city?.name ?? null,
      cityId: city?.id ?? null,
      thumbnail: computeRouteThumbnail(trackPoints),
    },
    route: {
      trackPoints,
      cellIds: computeRouteCells(trackPoints),
      events,
      elevationProfile,
    },
  };
}
