import type { Coordinate } from '../../../common/geo';
import type { Drive, DriveRoute } from '../../shared/types/drive';
import type { LocationSample } from '../../shared/types/sensorSample';
import { driveExtensionSchema, type DriveExtension } from './extensionSchemas';
import type { ParsedDrive } from './transferTypes';

/** A single drive may go to a friend, so it has no links to places or trips. */
export type ExportScope = 'full' | 'singleDrive';

const MICRODEGREES_PER_DEGREE = 1e6;
/** A full turn, so that the longitudes 180 and -180 have the same checksum. */
const CHECKSUM_MODULUS = 360 * MICRODEGREES_PER_DEGREE;

function computeChecksum(
  points: readonly (Coordinate & { timestampMs: number })[],
): number {
  return points.reduce(
    (checksum, { timestampMs, latitude, longitude }) =>
      (checksum +
        timestampMs +
        Math.round((latitude + longitude + 360) * MICRODEGREES_PER_DEGREE)) %
      CHECKSUM_MODULUS,
    0,
  );
}

/** Returns what GPX has no element for. Parsing drops the other fields, such as the account. */
export function buildDriveExtension(
  drive: Drive,
  { trackPoints, newCellIds, cellIds, events, elevationProfile }: DriveRoute,
  scope: ExportScope,
): DriveExtension {
  const { shape } = driveExtensionSchema;
  return {
    drive: shape.drive.decode(drive),
    links: scope === 'full' ? shape.links.decode(drive) : undefined,
    summary: shape.summary.decode(drive),
    route: { cellIds, events, elevationProfile },
    newCellIds,
    points: {
      checksum: computeChecksum(trackPoints),
      speedMps: trackPoints.map(point => point.speedMps),
      isSpeedDerived: trackPoints.map(point => (point.isSpeedDerived ? 1 : 0)),
      headingDeg: trackPoints.map(point => point.headingDeg),
      accuracyM: trackPoints.map(point => point.accuracyM),
    },
  };
}

/** Returns null if another program changed `samples`, so that `extension` no longer describes them. */
export function restoreDrive(
  { drive, links, summary, route, newCellIds, points }: DriveExtension,
  samples: readonly LocationSample[],
): ParsedDrive | null {
  if (
    samples.length !== points.speedMps.length ||
    computeChecksum(samples) !== points.checksum
  ) {
    return null;
  }
  const cellIds = new Set(route.cellIds);
  return {
    drive,
    links,
    trackPoints: samples.map((sample, index) => ({
      timestampMs: sample.timestampMs,
      latitude: sample.latitude,
      longitude: sample.longitude,
      altitudeM: sample.altitudeM,
      speedMps: points.speedMps[index]!,
      isSpeedDerived: points.isSpeedDerived[index] === 1,
      headingDeg: points.headingDeg[index] ?? null,
      accuracyM: points.accuracyM[index] ?? null,
    })),
    exportedResult: {
      summary,
      route,
      originalNewCellIds: newCellIds.filter(cellId => cellIds.has(cellId)),
    },
    isOtherTransport: summary.needsConfirmation,
    followsDrive: false,
  };
}
