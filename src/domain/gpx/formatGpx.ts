import { MINUTE_MS } from '../../../common/units';
import type { Drive, DriveRoute, TrackPoint } from '../../shared/types/drive';
import { splitTrack } from '../geometry/splitTrack';
import { buildDriveExtension, type ExportScope } from './driveExtension';
import {
  EXTENSION_NAMESPACE,
  EXTENSION_VERSION,
  type HistoryPage,
} from './extensionSchemas';
import { HISTORY_PAGE_SIZE } from './transferLimits';

const GPX_NAMESPACE = 'http://www.topografix.com/GPX/1/1';
const POINTS_PER_CHUNK = 2000;

/** XML 1.0 cannot represent these, even as character references. Unpaired surrogates match too. */
const INVALID_XML_CHARACTER_PATTERN =
  /[^\t\n\r -\uD7FF\uE000-\uFFFD\u{10000}-\u{10FFFF}]/gu;

export const GPX_HEADER = `<?xml version="1.0" encoding="UTF-8"?>
<gpx version="1.1" creator="Hexmile" xmlns="${GPX_NAMESPACE}" xmlns:hexmile="${EXTENSION_NAMESPACE}" xmlns:xsi="http://www.w3.org/2001/XMLSchema-instance" xsi:schemaLocation="${GPX_NAMESPACE} ${GPX_NAMESPACE}/gpx.xsd">
`;

export const GPX_FOOTER = '</gpx>\n';

/** The GPX schema allows the root's extensions only after all tracks. */
export const HISTORY_HEADER = '<extensions>\n';
export const HISTORY_FOOTER = '</extensions>\n';

function escapeXmlText(text: string): string {
  return text
    .replaceAll('&', '&amp;')
    .replaceAll('<', '&lt;')
    .replaceAll('>', '&gt;');
}

/** Returns the local start time as YYYY-MM-DD HH:MM. */
export function formatLocalStartTime({
  startedAtMs,
  utcOffsetMinutes,
}: Drive): string {
  return new Date(startedAtMs + utcOffsetMinutes * MINUTE_MS)
    .toISOString()
    .slice(0, 'YYYY-MM-DD HH:MM'.length)
    .replace('T', ' ');
}

function formatExtension(
  localName: 'drive' | 'history',
  content: object,
): string {
  const json = JSON.stringify(content).replace(
    INVALID_XML_CHARACTER_PATTERN,
    // JSON.stringify has escaped the control characters, so each code unit here has 4 digits.
    character => `\\u${character.charCodeAt(0).toString(16)}`,
  );
  return `<hexmile:${localName} version="${EXTENSION_VERSION}">${escapeXmlText(json)}</hexmile:${localName}>`;
}

function formatTrackHeader(
  drive: Drive,
  route: DriveRoute,
  scope: ExportScope,
): string {
  const name = (drive.name ?? formatLocalStartTime(drive)).replace(
    INVALID_XML_CHARACTER_PATTERN,
    '',
  );
  return `<trk>
<name>${escapeXmlText(name)}</name>
<type>driving</type>
<extensions>${formatExtension('drive', buildDriveExtension(drive, route, scope))}</extensions>
`;
}

/** Stored values are multiples of 1e-6, which JavaScript prints without an exponent. */
function formatTrackPoint({
  timestampMs,
  latitude,
  longitude,
  altitudeM,
}: TrackPoint): string {
  // The GPX schema excludes the longitude 180.
  const gpxLongitude = longitude === 180 ? -180 : longitude;
  const elevation = altitudeM === null ? '' : `<ele>${altitudeM}</ele>`;
  const time = new Date(timestampMs).toISOString();
  return `<trkpt lat="${latitude}" lon="${gpxLongitude}">${elevation}<time>${time}</time></trkpt>\n`;
}

/** Yields the drive's `trk` element in chunks. Each GPS gap starts a new segment. */
export function* formatTrack(
  drive: Drive,
  route: DriveRoute,
  scope: ExportScope,
): Generator<string> {
  yield formatTrackHeader(drive, route, scope);
  for (const points of splitTrack(route.trackPoints, route.gapThresholdMs)
    .segments) {
    yield '<trkseg>\n';
    for (let index = 0; index < points.length; index += POINTS_PER_CHUNK) {
      yield points
        .slice(index, index + POINTS_PER_CHUNK)
        .map(formatTrackPoint)
        .join('');
    }
    yield '</trkseg>\n';
  }
  yield '</trk>\n';
}

/** Yields one `history` element for each HISTORY_PAGE_SIZE of `entries`. */
export function* formatHistoryPages<Key extends keyof HistoryPage>(
  key: Key,
  entries: HistoryPage[Key],
): Generator<string> {
  for (let index = 0; index < entries.length; index += HISTORY_PAGE_SIZE) {
    const page = { [key]: entries.slice(index, index + HISTORY_PAGE_SIZE) };
    yield `${formatExtension('history', page)}\n`;
  }
}
