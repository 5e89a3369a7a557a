import { MINUTE_MS } from '../../../common/units';
import type { Drive, DriveRoute, TrackPoint } from '../../shared/types/drive';
import { splitTrack } from '../geometry/splitTrack';
import { buildDriveExtension } from './driveExtension';
import { EXTENSION_NAMESPACE, EXTENSION_VERSION } from './driveExtensionSchema';

const GPX_NAMESPACE = 'http://www.topografix.com/GPX/1/1';
const POINTS_PER_CHUNK = 2000;

/** XML 1.0 cannot represent these, even as character references. Unpaired surrogates match too. */
const INVALID_XML_CHARACTER_PATTERN =
  /[^\t\n\r -\uD7FF\uE000-\uFFFD\u{10000}-\u{10FFFF}]/gu;

export const GPX_HEADER = `<?xml version="1.0" encoding="UTF-8"?>
<gpx version="1.1" creator="Hexmile" xmlns="${GPX_NAMESPACE}" xmlns:hexmile="${EXTENSION_NAMESPACE}" xmlns:xsi="http://www.w3.org/2001/XMLSchema-instance" xsi:schemaLocation="${GPX_NAMESPACE} ${GPX_NAMESPACE}/gpx.xsd">
`;

export const GPX_FOOTER = '</gpx>\n';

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

function formatTrackHeader(drive: Drive, route: DriveRoute): string {
  const name = (drive.name ?? formatLocalStartTime(drive)).replace(
    INVALID_XML_CHARACTER_PATTERN,
    '',
  );
  const json = JSON.stringify(buildDriveExtension(drive, route)).replace(
    INVALID_XML_CHARACTER_PATTERN,
    // JSON.stringify has escaped the control characters, so each code unit here has 4 digits.
    character => `\\u${character.charCodeAt(0).toString(16)}`,
  );
  return `<trk>
<name>${escapeXmlText(name)}</name>
<type>driving</type>
<extensions><hexmile:drive version="${EXTENSION_VERSION}">${escapeXmlText(json)}</hexmile:drive></extensions>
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
): Generator<string> {
  yield formatTrackHeader(drive, route);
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
