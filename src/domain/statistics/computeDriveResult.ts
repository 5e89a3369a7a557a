import { findStartCity } from '../../../common/cities';
import type {
  DriveResult,
  DriveSamples,
  StartMode,
} from '../../shared/types/drive';
import { computeRouteCells } from '../geometry/computeRouteCells';
import { computeRouteThumbnail } from '../geometry/computeRouteThumbnail';
import { analyzeDrive } from './analyzeDrive';
import type { DriveOrigin } from './transport/isProbablyBus';
import { isProbablyNotCar } from './transport/isProbablyNotCar';

/** Computes everything that a done drive stores. `trackPoints` span exactly the drive. */
export async function computeDriveResult(
  { trackPoints, motionSamples, activitySamples }: DriveSamples,
  startMode: StartMode,
  origin?: DriveOrigin,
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
      needsConfirmation: isProbablyNotCar(
        trackPoints,
        activitySamples,
        startMode,
        origin,
      ),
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
