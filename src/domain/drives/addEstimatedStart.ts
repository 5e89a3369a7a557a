import { findStartCity } from '../../../common/cities';
import { computeDistanceM } from '../../../common/geo';
import { SECOND_MS } from '../../../common/units';
import type { Drive, DriveResult } from '../../shared/types/drive';
import { computeRouteCells } from '../geometry/computeRouteCells';
import { computeRouteThumbnail } from '../geometry/computeRouteThumbnail';
import { getRoutePath } from '../geometry/routePath';

/** Extends the result of the measured track back to the estimated start of `drive`, if it has one. */
export async function addEstimatedStart(
  result: DriveResult,
  drive: Pick<Drive, 'estimatedStart' | 'startedAtMs'>,
): Promise<DriveResult> {
  const { summary, route } = result;
  const [firstPoint] = route.trackPoints;
  if (!drive.estimatedStart || !firstPoint) {
    return result;
  }
  // Finalization can drop the track point to which detection measured the line.
  const distanceM = computeDistanceM(drive.estimatedStart, firstPoint);
  const durationS = Math.round(
    (firstPoint.timestampMs - drive.startedAtMs) / SECOND_MS,
  );
  const estimatedStart = { ...drive.estimatedStart, distanceM, durationS };
  const city = await findStartCity(estimatedStart);
  const lineCellIds = computeRouteCells([estimatedStart, firstPoint]);
  return {
    summary: {
      ...summary,
      estimatedStart,
      distanceM: summary.distanceM + distanceM,
      durationS: summary.durationS + durationS,
      movingS: summary.movingS + durationS,
      startPlace: city?.name ?? null,
      cityId: city?.id ?? null,
      thumbnail: computeRouteThumbnail(
        getRoutePath({ ...route, estimatedStart }),
      ),
    },
    route: {
      ...route,
      cellIds: [...new Set([...lineCellIds, ...route.cellIds])],
      elevationProfile: route.elevationProfile.map(point => ({
        ...point,
        distanceM: point.distanceM + distanceM,
      })),
    },
  };
}
