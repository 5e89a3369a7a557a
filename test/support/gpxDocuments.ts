import { HOUR_MS } from '../../common/units';
import { buildDrive } from '../../dev/simulation/buildDrive';
import { driveCurve, driveStraight, type Leg } from '../../dev/simulation/legs';
import type { ImportErrorCode } from '../../src/domain/gpx/ImportError';
import {
  MAX_ELEMENT_DEPTH,
  MAX_HISTORY_ENTRY_COUNT,
  MAX_TEXT_LENGTH,
  MAX_TRACK_POINT_COUNT,
} from '../../src/domain/gpx/transferLimits';
import type { TrackPoint } from '../../src/shared/types/drive';

export const TRACK_START_MS = Date.UTC(2025, 5, 1, 10);

const STREET = driveStraight({ distanceM: 1000, speedKmh: 45, gradePct: 2 });

/** Returns 1 Hz points from `startHours` after TRACK_START_MS. The default is 2 km with one turn. */
export function buildTrackPoints(
  startHours = 0,
  legs: Leg[] = [STREET, driveCurve({ angleDeg: 90 }), STREET],
): TrackPoint[] {
  return buildDrive(legs, { startMs: TRACK_START_MS + startHours * HOUR_MS })
    .trackPoints;
}

/** Returns a `trk` element as another app writes it. `formatChildren` adds to each point. */
export function buildGpxTrack(
  points: readonly TrackPoint[] = buildTrackPoints(),
  formatChildren: (point: TrackPoint) => string = () => '',
): string {
  const pointElements = points.map(
    point =>
      `<trkpt lat="${point.latitude.toFixed(6)}" lon="${point.longitude.toFixed(6)}">` +
      `<ele>${point.altitudeM?.toFixed(1)}</ele>` +
      `<time>${new Date(point.timestampMs).toISOString()}</time>` +
      `${formatChildren(point)}</trkpt>`,
  );
  return [
    '<trk><name>Café run</name><trkseg>',
    ...pointElements,
    '</trkseg></trk>',
  ].join('\n');
}

/** Puts the first of `children` on line 3. */
export function buildGpxDocument(...children: string[]): string {
  return [
    '<?xml version="1.0" encoding="UTF-8"?>',
    '<gpx version="1.1" creator="Test" xmlns="http://www.topografix.com/GPX/1/1">',
    ...children,
    '</gpx>\n',
  ].join('\n');
}

/** Each document that starts as GPX has a valid track before its fault. */
export const INVALID_DOCUMENT_BUILDERS = {
  empty: () => '',
  notGpx: () => '<kml><Document/></kml>',
  noTracks: () =>
    buildGpxDocument(
      '<wpt lat="1" lon="1"/>',
      '<rte><rtept lat="1" lon="1"/></rte>',
      '<trk><trkseg/></trk>',
    ),
  truncated: () =>
    buildGpxDocument(buildGpxTrack(), buildGpxTrack()).slice(0, -1000),
  malformed: () => buildGpxDocument(buildGpxTrack(), '<trk></trkseg>'),
  tooDeep: () =>
    buildGpxDocument(
      buildGpxTrack(),
      '<a>'.repeat(MAX_ELEMENT_DEPTH) + '</a>'.repeat(MAX_ELEMENT_DEPTH),
    ),
  textTooLong: () =>
    buildGpxDocument(
      buildGpxTrack(),
      `<desc>${'a'.repeat(1.01 * MAX_TEXT_LENGTH)}</desc>`,
    ),
  trackTooLong: () =>
    buildGpxDocument(
      buildGpxTrack(),
      `<trk>${'<trkpt/>'.repeat(MAX_TRACK_POINT_COUNT + 1)}</trk>`,
    ),
  historyTooLong: () =>
    buildGpxDocument(
      buildGpxTrack(),
      '<history xmlns="urn:hexmile:gpx">',
      JSON.stringify({
        trips: Array(MAX_HISTORY_ENTRY_COUNT + 1).fill({
          id: 'a',
          name: null,
          driveIds: [],
        }),
      }),
      '</history>',
    ),
  wrongEncoding: () =>
    buildGpxDocument(buildGpxTrack()).replace('UTF-8', 'UTF-9'),
  newerVersion: () =>
    buildGpxDocument(
      buildGpxTrack(),
      '<trk><extensions><drive xmlns="urn:hexmile:gpx" version="3"/></extensions></trk>',
    ),
} satisfies Partial<Record<ImportErrorCode, () => string>>;
